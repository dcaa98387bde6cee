import tokens from './tokens.json';

const linearChannel = (hex: string, at: number): number => {
  const value = parseInt(hex.slice(at, at + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
};

const luminance = (hex: string): number =>
  0.2126 * linearChannel(hex, 1) +
  0.7152 * linearChannel(hex, 3) +
  0.0722 * linearChannel(hex, 5);

/** The WCAG contrast of two `#RRGGBB` colours, from 1 to 21. */
export const contrast = (first: string, second: string): number => {
  const a = luminance(first) + 0.05;
  const b = luminance(second) + 0.05;
  return Math.max(a / b, b / a);
};

/** Black or white, whichever reads better on `background`. It always reaches 4.5. */
export const readableTextOn = (background: string): string => {
  const { ink, inkDark } = tokens.colors;
  return contrast(ink, background) > contrast(inkDark, background)
    ? ink
    : inkDark;
};
