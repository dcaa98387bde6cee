import { element, type Markup } from '../svg';
import tokens from '../tokens.json';
import type { CreditKind } from './credits';

const { colors } = tokens;

const outline = (d: string): Markup =>
  element('path', {
    d,
    fill: 'none',
    stroke: colors.amber,
    strokeWidth: 1.7,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  });

const refereeCard = (fill: string): Markup =>
  element('rect', {
    x: 4.5,
    y: 2,
    width: 15,
    height: 20,
    rx: 2.5,
    fill,
    transform: 'rotate(8 12 12)',
  });

/** On a grid of 24. The footprints and the hand are Lucide's, as in the match report. */
const ICONS: Record<CreditKind, () => Markup> = {
  goal: () =>
    outline(
      'M2 12a10 10 0 1 0 20 0a10 10 0 1 0 -20 0M12 7.5V2M16.3 10.6L21.5 8.9M14.6 15.6L17.9 20.1M9.4 15.6L6.1 20.1M7.7 10.6L2.5 8.9',
    ) +
    element('path', {
      d: 'M12 6.6L17.1 10.3L15.2 16.4H8.8L6.9 10.3Z',
      fill: colors.amber,
    }),
  assist: () =>
    outline(
      'M4 16v-2.38C4 11.5 2.97 10.5 3 8c.03-2.72 1.49-6 4.5-6C9.37 2 10 3.8 10 5.5c0 3.11-2 5.66-2 8.68V16a2 2 0 1 1-4 0M20 20v-2.38c0-2.12 1.03-3.12 1-5.62-.03-2.72-1.49-6-4.5-6C14.63 6 14 7.8 14 9.5c0 3.11 2 5.66 2 8.68V20a2 2 0 1 0 4 0M16 17h4M4 13h4',
    ),
  save: () =>
    outline(
      'M18 11V6a2 2 0 0 0-2-2 2 2 0 0 0-2 2M14 10V4a2 2 0 0 0-2-2 2 2 0 0 0-2 2v2M10 10.5V6a2 2 0 0 0-2-2 2 2 0 0 0-2 2v8M18 8a2 2 0 1 1 4 0v6a8 8 0 0 1-8 8h-2c-2.8 0-4.5-.86-5.99-2.34l-3.6-3.6a2 2 0 0 1 2.83-2.82L7 15',
    ),
  yellow: () => refereeCard(colors.yellowCard),
  red: () => refereeCard(colors.redCard),
};

const SCALE = 1.6;

export const creditIcon = (kind: CreditKind, x: number, y: number): Markup =>
  element(
    'g',
    {
      transform: `translate(${x - 12 * SCALE} ${y - 12 * SCALE}) scale(${SCALE})`,
    },
    ICONS[kind](),
  );
