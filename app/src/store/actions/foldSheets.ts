import { kickoffDay, type Match, type MatchSheet } from '@league/rules';
import sumBy from 'lodash-es/sumBy.js';
import type { StoreThunk } from '../createStore';
import { readOnce } from './readOnce';
import { readSheets } from './sheets';

/** Before any tells how large they are. */
const FIRST_MATCHES = 8;
/** What a match costs to read, besides its rows. */
const ROWS_PER_MATCH = 5;

interface Fold<T> {
  /** Before any match. It stands for the question too, so each `add` needs its own. */
  first: T;
  /** Gets whole days, and leaves `earlier` as it is. */
  add: (sheets: MatchSheet[], earlier: T) => T;
  /** About how many events and marks a tap may have to wait behind. Each pause costs a little. */
  rowsAtATime: number;
}

interface Progress<T> {
  value: T;
  nextCount: number;
}

/** At least `count` matches, and the rest of the last one's day. */
const wholeDays = (
  matches: readonly Match[],
  start: number,
  count: number,
): Match[] => {
  const dayAt = (index: number): string =>
    kickoffDay(matches[index]?.kickoff ?? '');
  let end = start + count;
  while (end < matches.length && dayAt(end) === dayAt(end - 1)) {
    end += 1;
  }
  return matches.slice(start, end);
};

/** How many matches like these make the `wanted` rows. */
const countAfter = (sheets: readonly MatchSheet[], wanted: number): number => {
  const rows = sumBy(
    sheets,
    ({ events, attendance }) =>
      ROWS_PER_MATCH + events.length + attendance.length,
  );
  return Math.ceil((wanted * sheets.length) / rows) || FIRST_MATCHES;
};

/**
 * Adds up finished `matches`, which are by kickoff, a few days at a time. Each step is remembered,
 * so a new result reads only the last days again, and readers at the same time share the work.
 */
export const foldSheets =
  <T extends object>(
    matches: readonly Match[],
    { first, add, rowsAtATime }: Fold<T>,
  ): StoreThunk<Promise<T>> =>
  async dispatch => {
    // A finished match is a new object after any change to its sheet, so what was read still holds.
    const readOn = (earlier: T, some: Match[]): Promise<Progress<T>> =>
      readOnce([earlier, ...some], async forget => {
        // Set before the work, so that it lets taps in and adds no wait.
        const pause = new Promise<void>(resolve => setTimeout(resolve, 0));
        const sheets = await dispatch(readSheets(some.map(({ id }) => id)));
        if (some.some((match, at) => match !== sheets[at]?.match)) {
          forget();
        }
        const value = add(sheets, earlier);
        await pause;
        return { value, nextCount: countAfter(sheets, rowsAtATime) };
      });

    let progress: Progress<T> = { value: first, nextCount: FIRST_MATCHES };
    for (let start = 0; start < matches.length;) {
      const some = wholeDays(matches, start, progress.nextCount);
      progress = await readOn(progress.value, some);
      start += some.length;
    }
    return progress.value;
  };
