import { figureText, fitsWhole } from '@league/cards';
import type { PublicTeam, StandingRow } from '@league/rules';
import mapValues from 'lodash-es/mapValues.js';
import sum from 'lodash-es/sum.js';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { standingsTexts as texts } from '../../texts/table';
import { useSidePadding, WIDEST_COLUMN } from '../Layout/Column';

type Figure = keyof typeof texts.columns;

export const FIGURES = Object.keys(texts.columns) as Figure[];

export const POSITION_WIDTH = 32;
export const MARK_WIDTH = 5;
export const NAME_SIZE = 15;
/** Ten columns leave no room for figures enlarged much further. */
export const LARGEST_TEXT = 1.15;

const ARROW_WIDTH = 14;
const DIGIT_WIDTH = 8.6;

export interface TableLayout {
  widths: Record<Figure, number>;
  /** Each name has a line of its own, above its figures. */
  isStacked: boolean;
}

type Rows = readonly (StandingRow & { moved?: number })[];

/** Names stand beside their figures only if all of them fit there whole. */
const layOut = (
  rows: Rows,
  teams: readonly PublicTeam[],
  room: number,
  fontScale: number,
): TableLayout => {
  const names = teams
    .filter(({ id }) => rows.some(row => row.teamId === id))
    .map(team => team.name);
  const least = mapValues(texts.columns, ([head], key) => {
    const figure = key as Figure;
    const digits = Math.max(
      head.length,
      1.5,
      ...rows.map(row => figureText(row, figure).length),
    );
    const scale = Math.min(fontScale, LARGEST_TEXT);
    return digits * DIGIT_WIDTH * scale + (figure === 'points' ? 7 : 4);
  });
  const spare = room - sum(Object.values(least));
  const fitBeside = (gap: number): boolean =>
    names.every(name =>
      fitsWhole(
        name,
        { face: 'semibold', size: NAME_SIZE * fontScale },
        {
          width:
            spare -
            gap * FIGURES.length -
            (rows.some(row => row.moved) ? ARROW_WIDTH : 0),
          lines: 2,
        },
      ),
    );
  const gap = [24, 4, 2, 0].find(fitBeside);
  // Stacked, the figures spread out as far as the "Team" heading lets them.
  const extra = gap ?? Math.max(0, Math.floor((spare - 36) / FIGURES.length));
  return {
    widths: mapValues(least, each => each + extra),
    isStacked: gap === undefined,
  };
};

export const useTableLayout = (
  rows: Rows,
  teams: readonly PublicTeam[],
): TableLayout => {
  const { width, fontScale } = useWindowDimensions();
  const room =
    Math.min(width, WIDEST_COLUMN) -
    2 * useSidePadding() -
    POSITION_WIDTH -
    MARK_WIDTH;
  return useMemo(
    () => layOut(rows, teams, room, fontScale),
    [fontScale, room, rows, teams],
  );
};
