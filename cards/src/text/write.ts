import { characters, element, type Markup } from '../svg';
import { cardTexts } from '../texts';
import tokens from '../tokens.json';
import { fitText, type Font, type Room } from './measure';
import { drawable } from './names';

export interface TextStyle extends Font {
  x: number;
  /** The middle of the capital letters: engines disagree about other baselines. */
  y: number;
  fill?: string;
  anchor?: 'start' | 'middle' | 'end';
}

export interface Run {
  text: string;
  fill: string;
}

export const FONT_WEIGHTS = { regular: 400, semibold: 600, bold: 800 } as const;

const HALF_CAPITAL = 0.364;

const textElement = (style: TextStyle, content: Markup): Markup =>
  element(
    'text',
    {
      x: style.x,
      y: style.y + style.size * HALF_CAPITAL,
      // Android finds a font by its file's name; resvg and iOS by family and weight.
      fontFamily: `${tokens.fonts[style.face]}, Inter`,
      fontWeight: FONT_WEIGHTS[style.face],
      fontSize: style.size,
      fill: style.fill ?? tokens.colors.ink,
      textAnchor: style.anchor ?? 'start',
    },
    content,
  );

/** The card's own short words and figures, which are known to fit. */
export const write = (text: string | number, style: TextStyle): Markup =>
  textElement(style, characters(String(text)));

/** One line in several colours. No-break spaces part the runs, since engines trim plain ones. */
export const writeRuns = (runs: readonly Run[], style: TextStyle): Markup =>
  textElement(
    style,
    runs
      .map(({ text, fill }, index) =>
        element('tspan', { fill }, characters(index ? `\u00A0${text}` : text)),
      )
      .join(''),
  );

/** Users' text: shrunk, wrapped and at last cut to its room, and centred on `style.y`. */
export const writeFitted = (
  text: string,
  style: TextStyle,
  room: Pick<Room, 'width'> & Partial<Room>,
): Markup => {
  const drawn = drawable(text) || (text && cardTexts.undrawable);
  const { lines, size } = fitText(drawn, style, {
    lines: 1,
    smallest: style.size,
    ...room,
  });
  return lines
    .map((line, index) =>
      write(line, {
        ...style,
        size,
        y: style.y + (index - (lines.length - 1) / 2) * size * 1.18,
      }),
    )
    .join('');
};
