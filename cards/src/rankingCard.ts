import type { PublicTeam, RankingCategory } from '@league/rules';
import { colorDisc } from './badge';
import { AREA, frame, heading, type Card } from './frame';
import { drawList, type RowPlace } from './list';
import type { Markup } from './svg';
import { write, writeFitted } from './text/write';
import { cardTexts, dotted, TOTAL_NAMES } from './texts';
import tokens from './tokens.json';

const { colors } = tokens;

export interface RankingCardRow {
  rank: number;
  name: string;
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

const MOST_ROWS = 15;
const NAME_X = 160;
const TEAM_X = 756;
const COUNT_X = 988;

const drawRow = (row: RankingCardRow, { y, height }: RowPlace): Markup => {
  const roomy = height >= 92;
  const size = roomy ? 40 : 32;
  const face = 'semibold';
  return [
    write(row.rank, { x: 112, y, size, face, anchor: 'middle' }),
    writeFitted(
      row.name,
      { x: NAME_X, y, size, face },
      { width: 580, lines: roomy ? 2 : 1, smallest: 24 },
    ),
    row.team
      ? colorDisc(row.team.color, { cx: TEAM_X + 10, cy: y, r: 10 }) +
        writeFitted(
          row.team.shortName,
          { x: TEAM_X + 32, y, size: 26, face, fill: colors.muted },
          { width: 96, smallest: 20 },
        )
      : '',
    writeFitted(
      String(row.count),
      {
        x: COUNT_X,
        y,
        size: size + 6,
        face: 'bold',
        anchor: 'end',
        fill: colors.amber,
      },
      { width: 96, smallest: 20 },
    ),
  ].join('');
};

export const drawRankingCard = (data: RankingCardData): Card => {
  const { category, rows } = data;
  const name =
    category === 'scorers' ? cardTexts.topScorers : TOTAL_NAMES[category];
  const list = rows.length
    ? drawList({
        rows,
        mostRows: MOST_ROWS,
        titles: [
          { text: cardTexts.athlete, x: NAME_X },
          { text: TOTAL_NAMES[category], x: COUNT_X, anchor: 'end' },
        ],
        isLeader: row => row.rank === 1,
        drawRow,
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
      rows
        .slice(0, MOST_ROWS)
        .map(row => `${row.rank}. ${row.name}, ${row.count}`)
        .join('; ') || cardTexts.nobodyRanked,
    svg: frame(data.showsFooter, heading(name, data.scopeName), list),
  };
};
