import { element, type Markup } from './svg';
import { write, writeFitted } from './text/write';
import { cardTexts } from './texts';
import tokens from './tokens.json';

const { colors } = tokens;

export const CARD_SIZE = { width: 1080, height: 1350 } as const;

/** The edges of the content. The footer sits below `bottom`. */
export const AREA = {
  left: 56,
  right: 1024,
  width: 968,
  middle: 540,
  bottom: 1262,
} as const;

export interface Card {
  title: string;
  /** What the image says, for screen readers and link previews. */
  description: string;
  svg: string;
}

/** A soft light that fades to nothing at the edge of its ellipse. */
export const glow = (
  id: string,
  color: string,
  opacity: number,
  ellipse: Record<'cx' | 'cy' | 'rx' | 'ry', number>,
): Markup =>
  element(
    'defs',
    {},
    element(
      'radialGradient',
      { id },
      element('stop', { offset: 0, stopColor: color, stopOpacity: opacity }),
      element('stop', { offset: 1, stopColor: color, stopOpacity: 0 }),
    ),
  ) + element('ellipse', { ...ellipse, fill: `url(#${id})` });

export const panel = (
  box: { y: number; height: number; x?: number; width?: number },
  stroke: string = colors.line,
): Markup =>
  element('rect', {
    x: AREA.left,
    width: AREA.width,
    ...box,
    rx: 36,
    fill: colors.card,
    stroke,
    strokeWidth: 3,
  });

/** A divider across a panel. */
export const divider = (y: number): Markup =>
  element('rect', {
    x: AREA.left + 28,
    y: y - 1,
    width: AREA.width - 56,
    height: 2,
    fill: colors.line,
  });

export const heading = (title: string, subtitle: string): Markup => {
  const centred = { x: AREA.middle, anchor: 'middle' } as const;
  return (
    writeFitted(
      title,
      { ...centred, y: 82, face: 'bold', size: 52 },
      { width: AREA.width, smallest: 32 },
    ) +
    writeFitted(
      subtitle,
      { ...centred, y: 142, face: 'semibold', size: 30, fill: colors.gold },
      { width: AREA.width, smallest: 24 },
    )
  );
};

export const frame = (showsFooter: boolean, ...content: Markup[]): string =>
  element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      ...CARD_SIZE,
      viewBox: `0 0 ${CARD_SIZE.width} ${CARD_SIZE.height}`,
    },
    element('rect', { ...CARD_SIZE, fill: colors.screen }),
    glow('top', colors.action, 0.55, { cx: 540, cy: 0, rx: 860, ry: 520 }),
    ...content,
    showsFooter
      ? write(cardTexts.footer, {
          x: AREA.middle,
          y: 1306,
          anchor: 'middle',
          face: 'semibold',
          size: 24,
          fill: colors.muted,
        })
      : '',
  );
