import { contrast, readableTextOn } from './color';
import { element, type Markup } from './svg';
import { drawable } from './text/names';
import { writeFitted } from './text/write';
import tokens from './tokens.json';

const { colors } = tokens;

export type Circle = Record<'cx' | 'cy' | 'r', number>;
type Box = Record<'x' | 'y' | 'width' | 'height', number>;

/** A colour as dark as the card gets a light rim, or it would vanish. */
export const colorDisc = (color: string, circle: Circle): Markup =>
  element('circle', {
    ...circle,
    fill: color,
    stroke: contrast(color, colors.card) < 1.6 ? colors.muted : color,
    strokeWidth: 2,
  });

export const lettersBadge = (
  letters: string,
  color: string,
  circle: Circle,
): Markup =>
  colorDisc(color, circle) +
  writeFitted(
    drawable(letters) || '?',
    {
      x: circle.cx,
      y: circle.cy,
      anchor: 'middle',
      face: 'bold',
      size: Math.round(circle.r * 0.66),
      fill: readableTextOn(color),
    },
    { width: circle.r * 1.56, smallest: 16 },
  );

/** A crest of any shape, whole, on a grey that shows white and black alike. It fills the circle's square. */
export const crestPlate = (
  crest: string,
  color: string,
  { cx, cy, r }: Circle,
): Markup => {
  const square = (half: number): Box => ({
    x: cx - half,
    y: cy - half,
    width: half * 2,
    height: half * 2,
  });
  return (
    element('rect', {
      ...square(r - 3),
      rx: r * 0.3,
      fill: colors.crestPlate,
      stroke: color,
      strokeWidth: 6,
    }) +
    element('image', {
      ...square(r * 0.84),
      preserveAspectRatio: 'xMidYMid meet',
      href: crest,
    })
  );
};

/** An upright frame. What does not fit is cut from the bottom and the sides, never from the head. */
export const photoFrame = (photo: string, color: string, box: Box): Markup => {
  const outline = { ...box, rx: 32 };
  return [
    element(
      'defs',
      {},
      element('clipPath', { id: 'photo' }, element('rect', outline)),
    ),
    element('rect', {
      ...outline,
      fill: color,
      stroke: color,
      strokeWidth: 14,
    }),
    element('image', {
      ...box,
      preserveAspectRatio: 'xMidYMin slice',
      clipPath: 'url(#photo)',
      href: photo,
    }),
  ].join('');
};
