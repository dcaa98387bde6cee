import { foldName } from '@league/rules';
import mapValues from 'lodash-es/mapValues.js';
import unzip from 'lodash-es/unzip.js';
import type { IsTeam } from './rows';
import { filled } from './splitCells';
import { asWord, COLUMN_WORDS, readPosition } from './words';

/** Where in a row each field is. */
export type Columns = Partial<Record<keyof typeof COLUMN_WORDS, number>>;

/** Nothing unless this row is a header, which takes a column of names. */
export const namedColumns = (cells: readonly string[]): Columns | undefined => {
  const header = cells.map(asWord);
  const columns = mapValues(COLUMN_WORDS, words =>
    words.map(word => header.indexOf(word)).find(index => index >= 0),
  );
  const hasNames = (columns.name ?? columns.firstName) !== undefined;
  return hasNames && filled(cells).length > 1 ? columns : undefined;
};

const ALL_COLUMN_WORDS = new Set(Object.values(COLUMN_WORDS).flat());

export const looksLikeHeader = (cells: readonly string[]): boolean =>
  cells.filter(cell => ALL_COLUMN_WORDS.has(asWord(cell))).length > 1;

export const mostly = <T>(
  items: readonly T[],
  test: (item: T) => unknown,
): boolean => items.filter(test).length * 2 > items.length;

const kindOf = (
  cells: readonly string[],
  isTeam: IsTeam,
): keyof Columns | undefined => {
  if (mostly(cells, cell => /^#?\d{1,3}$/.test(cell))) {
    return 'number';
  }
  if (mostly(cells, cell => /^\d{4}$|^\d+([/.-])\w+\1\d+$/.test(cell))) {
    return 'birthYear';
  }
  if (mostly(cells, readPosition)) {
    return 'position';
  }
  if (mostly(cells, cell => /^[^@]*\p{L}[^@]*$/u.test(cell))) {
    const repeats = new Set(cells.map(foldName)).size * 2 <= cells.length;
    return repeats || mostly(cells, isTeam) ? 'team' : 'name';
  }
  return undefined;
};

/** With no header, what each column holds is told from its cells. Words that repeat are teams. */
export const guessKinds = (
  rows: readonly string[][],
  isTeam: IsTeam,
): (keyof Columns | undefined)[] =>
  unzip(rows).map(cells => kindOf(cells.filter(Boolean), isTeam));
