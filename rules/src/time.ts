import { compareText } from './names';

/** The time of a default, which any real write beats. */
export const DEFAULT_TIME = '1970-01-01T00:00:00.000Z';

export const isLater = (time: string, than: string): boolean =>
  Date.parse(time) > Date.parse(than);

/** The time to put on a write: now, unless something already seen is as late. */
export const writeTime = (now: number, seen: readonly string[]): string =>
  new Date(
    seen.reduce((time, other) => Math.max(time, Date.parse(other) + 1), now),
  ).toISOString();

/** A kickoff carries its UTC offset, so its own digits give the year where it was played. */
export const kickoffYear = (kickoff: string): number =>
  Number(kickoff.slice(0, 4));

/** The day where it was played, as `YYYY-MM-DD`. */
export const kickoffDay = (kickoff: string): string => kickoff.slice(0, 10);

export type Timed = Record<'id' | 'kickoff' | 'createdAt', string>;

/**
 * By the day and time as shown, which an offset left from before a clock change cannot upset.
 * Games given one kickoff time were played in the order they were entered.
 */
export const byKickoff = (a: Timed, b: Timed): number =>
  compareText(a.kickoff, b.kickoff) ||
  Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
  compareText(a.id, b.id);

export const shiftTime = (time: string, milliseconds: number): string =>
  new Date(Date.parse(time) + milliseconds).toISOString();
