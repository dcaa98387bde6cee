import { contrast, readableTextOn } from './color';
import { element, type Markup } from './svg';
import { writeFitted } from './text/write';
import tokens from './tokens.json';

const { colors } = tokens;

export type Circle = Record<'cx' | 'cy' | 'r', number>;

/** A colour as dark as the card gets a light rim, or it would vanish. */
export const colorDisc = (color: string, circle: Circle): Markup =>
  element('circle', {
    ...circle,
    fill: color,
    stroke: contrast(color, colors.card) < 1.6 ? colors.muted : color,
    strokeWidth: 2,
  });

export interface Badge {
  /** Unique within the card. */
  id: string;
  color: string;
  letters: string;
  /** A `data:` address of a JPEG or PNG, shown in place of the letters. */
  picture?: string | null;
}

export const badge = (
  { id, color, letters, picture }: Badge,
  circle: Circle,
): Markup => {
  const { cx, cy, r } = circle;
  const inner = r - 7;
  const face = picture
    ? element(
        'defs',
        {},
        element('clipPath', { id }, element('circle', { cx, cy, r: inner })),
      ) +
      element('image', {
        x: cx - inner,
        y: cy - inner,
        width: inner * 2,
        height: inner * 2,
        preserveAspectRatio: 'xMidYMid slice',
        clipPath: `url(#${id})`,
        href: picture,
      })
    : writeFitted(
        letters,
        {
          x: cx,
          y: cy,
          anchor: 'middle',
          face: 'bold',
          size: Math.round(r * 0.66),
          fill: readableTextOn(color),
        },
        { width: r * 1.56, smallest: 16 },
      );
  return colorDisc(color, circle) + face;
};
