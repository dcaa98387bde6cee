import type { PublicTeam, StandingRow } from '@league/rules';
import { colorDisc } from './badge';
import { frame, heading, type Card } from './frame';
import { drawList } from './list';
import type { Markup } from './svg';
import { write, writeFitted } from './text/write';
import { cardTexts, dotted, signed } from './texts';
import tokens from './tokens.json';

const { colors } = tokens;

export interface TableCardRow extends StandingRow {
  team: Pick<PublicTeam, 'name' | 'color'>;
}

export interface TableCardData {
  championshipName: string;
  season: string;
  rows: readonly TableCardRow[];
  showsFooter: boolean;
}

const MOST_ROWS = 24;
const NAME_X = 164;
const FIGURES_END = 1006;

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
  nameWidth: number;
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
    nameWidth: start - NAME_X,
    columns: WIDTHS.map(([key, narrow]) => {
      const width = narrow * stretch;
      end += width;
      return { key, x: end - width / 2, width: width - 6 };
    }),
  };
};

const drawRow = (
  row: TableCardRow,
  y: number,
  { roomy, nameWidth, columns }: Layout,
): Markup => {
  const size = roomy ? 34 : 27;
  const figure = { y, size: size - 2, anchor: 'middle' } as const;
  return [
    write(row.position, { ...figure, x: 100, face: 'semibold' }),
    colorDisc(row.team.color, { cx: 140, cy: y, r: 10 }),
    writeFitted(
      row.team.name,
      { x: NAME_X, y, face: 'semibold', size },
      { width: nameWidth, lines: roomy ? 2 : 1, smallest: 22 },
    ),
    ...columns.map(({ key, x, width }) =>
      writeFitted(
        key === 'goalDifference' ? signed(row[key]) : String(row[key]),
        key === 'points'
          ? { ...figure, x, size, face: 'bold', fill: colors.amber }
          : { ...figure, x, face: 'regular' },
        { width, smallest: 12 },
      ),
    ),
  ].join('');
};

export const drawTableCard = (data: TableCardData): Card => {
  const layout = layOut(data.rows.length);
  return {
    title: dotted(data.championshipName, cardTexts.table),
    description: data.rows
      .slice(0, MOST_ROWS)
      .map(
        row =>
          `${row.position}. ${row.team.name}, ${cardTexts.points(row.points)}`,
      )
      .join('; '),
    svg: frame(
      data.showsFooter,
      heading(data.championshipName, dotted(cardTexts.table, data.season)),
      drawList({
        rows: data.rows,
        mostRows: MOST_ROWS,
        titles: [
          { text: cardTexts.team, x: NAME_X },
          ...layout.columns.map(({ key, x }) => ({
            text: cardTexts.columns[key],
            x,
            anchor: 'middle' as const,
          })),
        ],
        isLeader: row => row.position === 1 && row.played > 0,
        drawRow: (row, { y }) => drawRow(row, y, layout),
      }),
    ),
  };
};
