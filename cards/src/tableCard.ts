import type { PointsChange, PublicTeam, StandingRow } from '@league/rules';
import { colorDisc } from './badge';
import { frame, heading, type Card } from './frame';
import { drawList, MOST_ROWS, type Note, type RowPlace } from './list';
import type { Markup } from './svg';
import { keepApart } from './text/keepApart';
import type { Room } from './text/measure';
import { drawnTeamName } from './text/names';
import { write, writeFitted } from './text/write';
import { adjustmentText, cardTexts, dotted, figureText } from './texts';
import tokens from './tokens.json';

const { colors } = tokens;

export interface TableCardRow extends StandingRow {
  team: Pick<PublicTeam, 'name' | 'shortName' | 'color'>;
}

export interface TableCardData {
  championshipName: string;
  season: string;
  rows: readonly TableCardRow[];
  adjustments?: readonly (PointsChange & { reason: string })[];
  /** Why the table may not be the whole story, such as a match that is not counted. */
  warnings?: readonly string[];
  showsFooter: boolean;
}

const MOST_FOOTNOTES = 6;
const NAME_X = 164;
const FIGURES_END = 996;

/** Each figure's width. */
const WIDTHS = [
  ['played', 48],
  ['won', 48],
  ['drawn', 48],
  ['lost', 48],
  ['goalsFor', 56],
  ['goalsAgainst', 56],
  ['goalDifference', 64],
  ['points', 60],
] as const;

interface Layout {
  roomy: boolean;
  nameRoom: Room;
  columns: { key: (typeof WIDTHS)[number][0]; x: number; width: number }[];
}

/** With few teams a name can take two lines, which leaves more width for the figures. */
const layOut = (teams: number): Layout => {
  const roomy = teams <= 12;
  const stretch = roomy ? 1.2 : 1;
  const start =
    FIGURES_END - WIDTHS.reduce((sum, [, width]) => sum + width * stretch, 0);
  let end = start;
  return {
    roomy,
    nameRoom: { width: start - NAME_X, lines: roomy ? 2 : 1, smallest: 22 },
    columns: WIDTHS.map(([key, narrow]) => {
      const width = narrow * stretch;
      end += width;
      return { key, x: end - width / 2, width: width - 6 };
    }),
  };
};

const drawRow = (
  row: TableCardRow & { name: string; isAdjusted: boolean },
  { y, height }: RowPlace,
  { roomy, nameRoom, columns }: Layout,
): Markup => {
  const size = Math.floor(
    Math.min(roomy ? 34 : 27, height * (roomy ? 0.43 : 0.8)),
  );
  const figure = { y, size: size - 2, anchor: 'middle' } as const;
  return [
    write(row.position, { ...figure, x: 100, face: 'semibold' }),
    colorDisc(row.team.color, { cx: 140, cy: y, r: 10 }),
    writeFitted(row.name, { x: NAME_X, y, face: 'semibold', size }, nameRoom),
    ...columns.map(({ key, x, width }) =>
      writeFitted(
        figureText(row, key),
        key === 'points'
          ? { ...figure, x, size, face: 'bold', fill: colors.amber }
          : { ...figure, x, face: 'regular' },
        { width, smallest: 12 },
      ),
    ),
    row.isAdjusted
      ? write('*', {
          ...figure,
          x: FIGURES_END + 4,
          face: 'bold',
          fill: colors.amber,
        })
      : '',
  ].join('');
};

/** In the table's order. */
const footnotes = (
  rows: readonly TableCardRow[],
  adjustments: NonNullable<TableCardData['adjustments']>,
): string[] => {
  const all = rows.flatMap(({ teamId, team }) =>
    adjustments
      .filter(adjustment => adjustment.teamId === teamId)
      .map(adjustment => adjustmentText(drawnTeamName(team), adjustment)),
  );
  const kept = MOST_FOOTNOTES - 1;
  return all.length > MOST_FOOTNOTES
    ? [...all.slice(0, kept), cardTexts.moreAdjustments(all.length - kept)]
    : all;
};

export const drawTableCard = (data: TableCardData): Card => {
  const { adjustments = [], warnings = [] } = data;
  const layout = layOut(data.rows.length);
  const rows = data.rows.slice(0, MOST_ROWS).map(row => ({
    ...row,
    name: drawnTeamName(row.team),
    isAdjusted: adjustments.some(({ teamId }) => teamId === row.teamId),
  }));
  const notes: Note[] = [
    ...(rows.length < data.rows.length
      ? [{ text: cardTexts.firstOf(rows.length, data.rows.length) }]
      : []),
    ...warnings.map(text => ({ text, isWarning: true })),
    ...footnotes(rows, adjustments).map(text => ({ text })),
  ];
  return {
    title: dotted(data.championshipName, cardTexts.table),
    description: [
      ...rows.map(
        row => `${row.position}. ${row.name}, ${cardTexts.points(row.points)}`,
      ),
      ...notes.map(note => note.text),
    ].join('; '),
    svg: frame(
      data.showsFooter,
      heading(data.championshipName, dotted(cardTexts.table, data.season)),
      drawList({
        rows: keepApart(rows, 'semibold', layout.nameRoom),
        notes,
        titles: [
          { text: cardTexts.team, x: NAME_X },
          ...layout.columns.map(({ key, x }) => ({
            text: cardTexts.columns[key],
            x,
            anchor: 'middle' as const,
          })),
        ],
        isLeader: row => row.position === 1 && row.played > 0,
        drawRow: (row, place) => drawRow(row, place, layout),
      }),
    ),
  };
};
