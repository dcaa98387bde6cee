import type { PublicTeam, RankingCategory } from '@league/rules';
import { colorDisc } from './badge';
import { AREA, frame, heading, type Card } from './frame';
import { drawList, MOST_ROWS, type Note, type RowPlace } from './list';
import type { Markup } from './svg';
import { keepApart } from './text/keepApart';
import type { Room } from './text/measure';
import { drawnAthleteName } from './text/names';
import { write, writeFitted } from './text/write';
import { cardTexts, dotted, TOTAL_NAMES } from './texts';
import tokens from './tokens.json';

const { colors } = tokens;

export interface RankingCardRow {
  rank: number;
  name: string;
  number?: number | null;
  team: Pick<PublicTeam, 'shortName' | 'color'> | null;
  count: number;
}

export interface RankingCardData {
  category: RankingCategory;
  /** The championship, or the group and the year. */
  scopeName: string;
  rows: readonly RankingCardRow[];
  showsFooter: boolean;
}

const LOWEST_RANK = 15;

/** Places across the card and sizes, for rows as wide as the panel and for those of its left half. */
const WIDE = {
  rank: 112,
  name: 160,
  team: 756,
  count: 988,
  figure: 96,
  size: 40,
  smallest: 24,
};
const HALF = {
  rank: 92,
  name: 114,
  team: 380,
  count: 530,
  figure: 58,
  size: 24,
  smallest: 18,
};
const HALF_WIDTH = 466;

type Layout = typeof WIDE;

const nameRoom = (at: Layout): Room => ({
  width: at.team - at.name - 12,
  lines: 1,
  smallest: at.smallest,
});

/** A tie is shown whole or not at all, except that joint leaders fill all the room there is. */
const rowsToShow = (rows: readonly RankingCardRow[]): RankingCardRow[] => {
  const crowdedRank = rows[MOST_ROWS]?.rank ?? Infinity;
  return rows
    .filter(
      ({ rank }) => rank === 1 || (rank <= LOWEST_RANK && rank < crowdedRank),
    )
    .slice(0, MOST_ROWS * 2);
};

const leftOutNote = (
  rows: readonly RankingCardRow[],
  shown: number,
): Note[] => {
  const next = rows[shown];
  if (!next) {
    return [];
  }
  const tied = rows.slice(shown).filter(row => row.rank === next.rank).length;
  return [
    {
      text:
        next.rank <= LOWEST_RANK
          ? cardTexts.tiedNext(tied, next.count)
          : cardTexts.firstOf(shown, rows.length),
    },
  ];
};

const drawRow = (
  row: RankingCardRow,
  { y, height, half }: RowPlace,
  at: Layout,
): Markup => {
  const roomy = height >= 92;
  const size = Math.floor(Math.min(at.size, roomy ? 40 : 32, height * 0.72));
  const style = { y, size, face: 'semibold' } as const;
  const shift = half * HALF_WIDTH;
  const figureRoom = { width: at.figure, smallest: 14 };
  return [
    write(row.rank, { ...style, x: at.rank + shift, anchor: 'middle' }),
    writeFitted(
      row.name,
      { ...style, x: at.name + shift },
      { ...nameRoom(at), lines: roomy ? 2 : 1 },
    ),
    row.team
      ? colorDisc(row.team.color, { cx: at.team + shift + 10, cy: y, r: 10 }) +
        writeFitted(
          row.team.shortName,
          {
            ...style,
            x: at.team + shift + 28,
            size: at.smallest + 2,
            fill: colors.muted,
          },
          figureRoom,
        )
      : '',
    writeFitted(
      String(row.count),
      {
        y,
        x: at.count + shift,
        size: size + 6,
        face: 'bold',
        anchor: 'end',
        fill: colors.amber,
      },
      figureRoom,
    ),
  ].join('');
};

export const drawRankingCard = (data: RankingCardData): Card => {
  const { category } = data;
  const name =
    category === 'scorers' ? cardTexts.topScorers : TOTAL_NAMES[category];
  const rows = rowsToShow(data.rows);
  const layout = rows.length > MOST_ROWS ? HALF : WIDE;
  const list = rows.length
    ? drawList({
        rows: keepApart(
          rows.map(row => ({ ...row, name: drawnAthleteName(row) })),
          'semibold',
          nameRoom(layout),
        ),
        titles: [
          { text: cardTexts.athlete, x: layout.name },
          { text: TOTAL_NAMES[category], x: WIDE.count, anchor: 'end' },
        ],
        notes: leftOutNote(data.rows, rows.length),
        isLeader: row => row.rank === 1,
        drawRow: (row, place) => drawRow(row, place, layout),
      })
    : write(cardTexts.nobodyRanked, {
        x: AREA.middle,
        y: 675,
        anchor: 'middle',
        face: 'semibold',
        size: 40,
        fill: colors.muted,
      });
  return {
    title: dotted(name, data.scopeName),
    description:
      rows.map(row => `${row.rank}. ${row.name}, ${row.count}`).join('; ') ||
      cardTexts.nobodyRanked,
    svg: frame(data.showsFooter, heading(name, data.scopeName), list),
  };
};
