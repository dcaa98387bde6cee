import { LIMITS } from '../limits';
import type { MatchEvent } from '../records/types';

/** When something happened: 45+3 is the minute 45 with 3 of added time. */
export type MatchTime = Pick<MatchEvent, 'minute' | 'addedTime'>;

export const NO_TIME: MatchTime = { minute: null, addedTime: null };

/** Reads a time as people type it: `34`, `34'`, `45+2`, or nothing. */
export const readMinute = (typed: string): MatchTime | { error: string } => {
  const text = typed.normalize('NFKC').trim();
  if (text === '') {
    return NO_TIME;
  }
  const parts = /^(\d+)\s*['’′]?\s*(?:\+\s*(\d+)\s*['’′]?)?$/.exec(text);
  const { min, max } = LIMITS.minute;
  if (!parts || Number(parts[1]) > max) {
    return {
      error: `Enter a minute from ${min} to ${max}, such as 34 or 45+2, or leave it empty.`,
    };
  }
  const addedTime = Number(parts[2]) || null;
  return addedTime && addedTime > LIMITS.addedTime.max
    ? { error: `Added time can be at most ${LIMITS.addedTime.max} minutes.` }
    : { minute: Number(parts[1]), addedTime };
};

/** As it is typed: `34`, `45+2`, or nothing. */
export const writeMinute = ({ minute, addedTime }: MatchTime): string =>
  minute !== null && addedTime ? `${minute}+${addedTime}` : `${minute ?? ''}`;

/** Sorts in the order of play, where 45+3 is after 45 and before 46. Null without a minute. */
export const placeInPlay = ({ minute, addedTime }: MatchTime): number | null =>
  minute === null
    ? null
    : minute + (addedTime ?? 0) / (LIMITS.addedTime.max + 1);

/** What a watch would show, by which one recorder's 45+3 is another's 48. */
export const minutesPlayed = ({
  minute,
  addedTime,
}: MatchTime): number | null =>
  minute === null ? null : minute + (addedTime ?? 0);
