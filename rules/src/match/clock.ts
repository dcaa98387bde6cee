import findLast from 'lodash-es/findLast.js';
import { LIMITS } from '../limits';
import type { Match } from '../records/types';
import { NO_TIME, type MatchTime } from './minute';

export const MINUTE_MS = 60_000;

export type MatchLength = NonNullable<Match['length']>;
export type Phase = 'firstHalf' | 'halfTime' | 'lastPeriod';

/** A starting point and not ticks, so that it runs on while the app does not. */
export interface Clock {
  elapsed: number;
  runningSince: number | null;
  /** Left out where `elapsed` says it. */
  phase?: Phase;
}

export interface ClockReading {
  elapsed: number;
  phase: Phase;
  /** False also once it has run past the last possible minute. */
  isRunning: boolean;
  /** How long the period has run past its end; null before that. */
  overrun: number | null;
  /** The time of an event now. A clock that has run out gives none. */
  time: MatchTime;
}

const phaseOf = (clock: Clock, length: MatchLength | null): Phase => {
  if (length?.periods !== 2) {
    return 'lastPeriod';
  }
  return (
    clock.phase ??
    (clock.elapsed < length.minutes * MINUTE_MS ? 'firstHalf' : 'lastPeriod')
  );
};

/** Counts as football does: 0:30 is in the 1st minute, and 45:30 of a first half is 45+1. */
export const readClock = (
  clock: Clock,
  length: MatchLength | null,
  now: number,
): ClockReading => {
  const phase = phaseOf(clock, length);
  const end =
    length && length.minutes * (phase === 'lastPeriod' ? length.periods : 1);
  const longest =
    (end ? end + LIMITS.addedTime.max : LIMITS.minute.max) * MINUTE_MS;
  const running = Math.max(0, now - (clock.runningSince ?? now));
  const elapsed = Math.min(longest, clock.elapsed + running);
  const minute = Math.floor(elapsed / MINUTE_MS) + 1;
  const isOver = end && minute > end;
  const time = isOver
    ? { minute: end, addedTime: minute - end }
    : { minute, addedTime: null };
  return {
    elapsed,
    phase,
    isRunning: clock.runningSince !== null && elapsed < longest,
    overrun: isOver ? elapsed - end * MINUTE_MS : null,
    time: elapsed < longest ? time : NO_TIME,
  };
};

export const pauseClock = (
  clock: Clock,
  length: MatchLength | null,
  now: number,
): Clock => {
  const { elapsed, phase } = readClock(clock, length, now);
  return {
    elapsed,
    runningSince: null,
    phase: length?.periods === 2 ? phase : undefined,
  };
};

/** From half-time it starts the second half, at the nominal end of the first. */
export const runClock = (
  clock: Clock,
  length: MatchLength | null,
  now: number,
): Clock => {
  const { phase, time } = readClock(clock, length, now);
  if (length && phase === 'halfTime') {
    return { elapsed: length.minutes * MINUTE_MS, runningSince: now };
  }
  return time.minute === null
    ? { elapsed: 0, runningSince: now }
    : { ...pauseClock(clock, length, now), runningSince: now };
};

/** A clock that shows so many minutes played. With added time, the period is still the same. */
export const clockAt = (
  { minute, addedTime }: MatchTime,
  length: MatchLength | null,
  runningSince: number | null,
): Clock => ({
  elapsed: ((minute ?? 0) + (addedTime ?? 0)) * MINUTE_MS,
  runningSince,
  phase: addedTime && minute === length?.minutes ? 'firstHalf' : undefined,
});

/** The length of the latest earlier match that has one. `matches` are a championship's, by kickoff. */
export const previousLength = (
  match: Pick<Match, 'kickoff'>,
  matches: readonly Pick<Match, 'kickoff' | 'length'>[],
): MatchLength | null =>
  findLast(
    matches,
    ({ kickoff, length }) => Boolean(length) && kickoff <= match.kickoff,
  )?.length ?? null;
