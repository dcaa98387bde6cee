import {
  clockAt,
  isReopened,
  pauseClock,
  readClock,
  runClock,
  writeMinute,
  type Clock,
  type ClockReading,
  type Match,
  type MatchLength,
  type MatchTime,
  type Phase,
} from '@league/rules';
import { useEffect, useMemo, useState } from 'react';
import { useSetStatus } from '../Status/useSetStatus';
import { clearClock, loadClock, storeClock } from './storedClock';
import { useMatchLength } from './useMatchLength';

const UNSET: Clock = { elapsed: 0, runningSince: null };

export interface MatchClock {
  isSet: boolean;
  length: MatchLength | null;
  /** Without a clock there is no half-time to wait for. */
  phase: Phase;
  read: () => ClockReading;
  /** The minute to fill in, as it would be typed. */
  minute: () => string;
  /** Kicks off, goes on after a pause, or starts the second half. */
  start: () => void;
  pause: () => void;
  endFirstHalf: () => void;
  resumeFirstHalf: () => void;
  setTo: (time: MatchTime) => void;
  setLength: (length: MatchLength | null) => void;
  clear: () => void;
}

/** This phone's clock for a match. It ends with the match, whichever phone finishes that. */
export const useMatchClock = (match: Match): MatchClock => {
  const { id, status, statusAt } = match;
  const setStatus = useSetStatus(id);
  const [kept, setKept] = useState(() => loadClock(id));
  const isOutlived =
    status === 'finished' ||
    status === 'cancelled' ||
    (isReopened(match) && kept?.statusAt !== statusAt);
  const clock = isOutlived ? null : kept;
  const [length, setLength] = useMatchLength(match, clock !== null);

  useEffect(() => {
    if (isOutlived && kept) {
      clearClock(id);
      setKept(null);
    }
  }, [id, isOutlived, kept]);

  return useMemo(() => {
    const keep = (next: Clock): void => {
      storeClock(id, { ...next, statusAt });
      setKept({ ...next, statusAt });
      setLength(length);
    };
    const read = (): ClockReading =>
      readClock(clock ?? UNSET, length, Date.now());
    const paused = (): Clock => pauseClock(clock ?? UNSET, length, Date.now());
    return {
      isSet: clock !== null,
      length,
      phase: clock ? read().phase : 'lastPeriod',
      read,
      minute: () => (clock ? writeMinute(read().time) : ''),
      start: () => {
        keep(runClock(clock ?? UNSET, length, Date.now()));
        if (status === 'scheduled') {
          void setStatus('in_progress');
        }
      },
      pause: () => keep(paused()),
      endFirstHalf: () => keep({ ...paused(), phase: 'halfTime' }),
      resumeFirstHalf: () =>
        keep({ ...paused(), phase: 'firstHalf', runningSince: Date.now() }),
      setTo: time =>
        keep(clockAt(time, length, read().isRunning ? Date.now() : null)),
      setLength,
      clear: () => {
        clearClock(id);
        setKept(null);
      },
    };
  }, [clock, id, length, setLength, setStatus, status, statusAt]);
};
