import { LIMITS } from '@league/rules';
import { pasteTexts as texts } from '../../../texts/pasteList';
import {
  guessKinds,
  looksLikeHeader,
  mostly,
  namedColumns,
  type Columns,
} from './columns';
import { countsUp, type IsTeam, type ListRow, type Reading } from './rows';
import { filled, SEPARATORS, splitCells } from './splitCells';
import { asWord } from './words';

/** How far down a header is looked for. */
export const TITLE_ROWS = 20;

const sourceOf = (cells: readonly string[]): string =>
  filled(cells).join(' · ');

const isWide = (cells: readonly string[]): boolean => filled(cells).length > 1;

const isTotal = (cell: string): boolean => /^totals?\b[\s\d:]*$/i.test(cell);

const asHeading = (cells: readonly string[]): ListRow => ({
  kind: 'heading',
  source: sourceOf(cells),
  text: sourceOf(cells),
});

const asEntry = (cells: readonly string[], columns: Columns): ListRow => {
  const cell = (field: keyof Columns): string =>
    cells[columns[field] ?? -1] ?? '';
  const given = cell('name') || cell('firstName');
  const surname = given.endsWith(cell('lastName')) ? '' : cell('lastName');
  return {
    kind: 'entry',
    source: sourceOf(cells),
    entry: {
      name: `${given} ${surname}`,
      nickname: cell('nickname'),
      number: cell('number'),
      position: cell('position'),
      birthYear: cell('birthYear'),
      team: cell('team'),
    },
  };
};

/** A column that runs 1, 2, 3 may only count the rows. */
const withNumbering = (rows: ListRow[], likelyShirts: boolean): Reading => {
  const entries = rows.flatMap(row => (row.kind === 'entry' ? row.entry : []));
  const numbers = entries.map(entry => Number(entry.number || NaN));
  if (numbers.length < 2 || !countsUp(numbers)) {
    return { rows };
  }
  const areShirts =
    likelyShirts && !numbers.includes(LIMITS.shirtNumber.max + 1);
  return {
    numbering: areShirts ? 'shirts' : 'places',
    rows: rows.map(row =>
      row.kind === 'entry'
        ? {
            ...row,
            entry: { ...row.entry, number: '', leading: row.entry.number },
          }
        : row,
    ),
  };
};

/** Merged cells copy with the team beside its squad's first row only. */
const withTeamsCarriedDown = (rows: ListRow[]): ListRow[] => {
  const teams = rows.flatMap(row =>
    row.kind === 'entry' ? [row.entry.team] : [],
  );
  const named = teams.filter(Boolean);
  const areMerged =
    teams[0] &&
    named.length > 1 &&
    new Set(named).size === named.length &&
    teams.every((team, at) => !team || teams[at + 1] === '');
  let team: string | undefined;
  return rows.map(row => {
    if (!areMerged || row.kind !== 'entry') {
      return row;
    }
    team = row.entry.team || team;
    return { ...row, entry: { ...row.entry, team } };
  });
};

const readUnderHeader = (
  rows: readonly string[][],
  isTeam: IsTeam,
): Reading | undefined => {
  const at = rows.slice(0, TITLE_ROWS).findIndex(namedColumns);
  const header = rows[at] ?? [];
  const columns = namedColumns(header);
  const used = Object.values(columns ?? {}).filter(index => index >= 0);
  const body = rows.slice(at + 1);
  // "Players, please confirm" above a chat's list is no header.
  if (!columns || (used.length < 2 && !body.some(cells => cells.length > 1))) {
    return undefined;
  }
  const nameAt = columns.name ?? columns.firstName ?? 0;
  const nameWord = asWord(header[nameAt] ?? '');
  if (header.filter(cell => asWord(cell) === nameWord).length > 1) {
    return { refusal: texts.refusals.twoNameColumns };
  }
  const isHeader = (cells: readonly string[] = []): boolean =>
    cells[nameAt] === header[nameAt];
  const read = (cells: string[], index: number): ListRow | [] => {
    const ownCells = used.map(column => cells[column] ?? '');
    if (isHeader(cells) || !/[\p{L}\p{N}]/u.test(ownCells.join())) {
      return [];
    }
    if (filled(cells.slice(header.length)).length > 0) {
      const cause = texts.causes.extraCells;
      return { kind: 'problem', source: sourceOf(cells), cause };
    }
    // Squads under each other, each below its team's name.
    const isAbove =
      !isWide(cells) && (isTeam(sourceOf(cells)) || isHeader(body[index + 1]));
    return isAbove || ownCells.some(isTotal)
      ? asHeading(cells)
      : asEntry(cells, columns);
  };
  const unread = sourceOf(header.filter((_, index) => !used.includes(index)));
  const unreadNote: ListRow[] = unread
    ? [{ kind: 'heading', source: unread, text: '', note: texts.unreadColumns }]
    : [];
  return withNumbering(
    [
      ...unreadNote,
      ...rows.slice(0, at).map(asHeading),
      ...withTeamsCarriedDown(body.flatMap(read)),
    ],
    true,
  );
};

/** A column for each team, with its name on top. */
const readSideBySide = ([teams = [], ...body]: string[][]): ListRow[] =>
  teams.flatMap((team, column) =>
    filled(body.map(cells => cells[column] ?? '')).map((name): ListRow => ({
      kind: 'entry',
      source: name,
      entry: { name, team },
    })),
  );

const readWithoutHeader = (
  rows: readonly string[][],
  separator: string,
  isTeam: IsTeam,
): Reading | undefined => {
  const isChat = mostly(rows, ([first = '']) => /^\d+\W+\p{L}/u.test(first));
  if (isChat || !mostly(rows, isWide)) {
    return undefined;
  }
  const at = rows.findIndex(isWide);
  const titles = rows.slice(0, at).map(asHeading);
  const body = rows.slice(at);
  if (looksLikeHeader(body[0] ?? [])) {
    return { refusal: texts.refusals.noNameColumn };
  }
  const kinds = guessKinds(body, isTeam);
  const known = kinds.filter(Boolean);

  if (known.every(kind => kind === 'name') && known.length > 1) {
    const top = filled(body[0] ?? []);
    if (body.length === 1 || (separator !== '\t' && !top.every(isTeam))) {
      return undefined;
    }
    return top.length > 2 || top.every(isTeam)
      ? { rows: [...titles, ...readSideBySide(body)] }
      : { refusal: texts.refusals.needsHeader };
  }
  if (!known.includes('name') || new Set(known).size < known.length) {
    return body.length > 1
      ? { refusal: texts.refusals.needsHeader }
      : undefined;
  }
  const columns: Columns = Object.fromEntries(
    kinds.flatMap((kind, index) => (kind ? [[kind, index]] : [])),
  );
  return withNumbering(
    [...titles, ...body.map(cells => asEntry(cells, columns))],
    known.includes('team'),
  );
};

/** Reads a spreadsheet's cells, or gives nothing if the text has no columns. */
export const readTable = (
  text: string,
  isTeam: IsTeam,
): Reading | undefined => {
  const splits = SEPARATORS.filter(separator => text.includes(separator)).map(
    separator => ({ separator, ...splitCells(text, separator) }),
  );
  for (const hasHeader of [true, false]) {
    for (const { separator, rows, strayQuote } of splits) {
      const reading = hasHeader
        ? readUnderHeader(rows, isTeam)
        : readWithoutHeader(rows, separator, isTeam);
      if (reading) {
        return strayQuote === undefined
          ? reading
          : { refusal: texts.refusals.quote(strayQuote) };
      }
    }
  }
  return undefined;
};
