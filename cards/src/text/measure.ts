import deburr from 'lodash-es/deburr.js';
import type tokens from '../tokens.json';
import { LEFT_TO_RIGHT_MARK } from './direction';
import letterWidths from './letterWidths.json';

export interface Font {
  face: keyof typeof tokens.fonts;
  size: number;
}

const FIRST_LISTED = ' '.charCodeAt(0);

const NARROW_SCRIPTS = /[α-ωа-я\u05D0-\u05EA\u0621-\u064A]/;

/** Signs that the cards use, and a listed letter that is at least as wide. */
const STAND_INS: Record<string, string> = {
  '·': ':',
  '’': ':',
  '–': '0',
  '−': '+',
  '×': '+',
};

/** Hundredths of the font size. Unlisted letters are taken to be wide, so that they never overlap. */
const letterWidth = (letter: string, face: Font['face']): number => {
  if (letter === LEFT_TO_RIGHT_MARK) {
    return 0;
  }
  const code = (STAND_INS[letter] ?? letter).charCodeAt(0);
  return (
    letterWidths[face][code - FIRST_LISTED] ??
    (NARROW_SCRIPTS.test(letter) ? 72 : 104)
  );
};

/** From the fonts' own advance widths, because no engine can be asked while drawing. */
export const textWidth = (text: string, { face, size }: Font): number =>
  ([...deburr(text.normalize('NFD'))].reduce(
    (sum, letter) => sum + letterWidth(letter, face),
    0,
  ) *
    size) /
  100;

/** The text, cut with an ellipsis if it is wider than `width`. */
export const clip = (text: string, font: Font, width: number): string => {
  if (textWidth(text, font) <= width) {
    return text;
  }
  let used = 0;
  let kept = '';
  const room = width - textWidth('…', font);
  for (const letter of text) {
    used += textWidth(letter, font);
    if (used > room) {
      break;
    }
    kept += letter;
  }
  return `${kept.trimEnd()}…`;
};

/** Fills lines of `width` with pieces in order. A piece is never split. */
export const packLines = <T>(
  pieces: readonly T[],
  widthOf: (piece: T) => number,
  gap: number,
  width: number,
): T[][] => {
  const lines: T[][] = [];
  let used = 0;
  for (const piece of pieces) {
    const line = lines[lines.length - 1];
    used += gap + widthOf(piece);
    if (line && used <= width) {
      line.push(piece);
    } else {
      lines.push([piece]);
      used = widthOf(piece);
    }
  }
  return lines;
};

export interface Room {
  width: number;
  lines: number;
  /** The smallest font size to try before cutting the text. */
  smallest: number;
}

const wrap = (text: string, font: Font, width: number): string[] =>
  packLines(
    text.split(' '),
    word => textWidth(word, font),
    textWidth(' ', font),
    width,
  ).map(words => words.join(' '));

/** Whether the text fits with no word split or left out. */
export const fitsWhole = (
  text: string,
  font: Font,
  room: Omit<Room, 'smallest'>,
): boolean => {
  const lines = wrap(text, font, room.width);
  return (
    lines.length <= room.lines &&
    lines.every(line => textWidth(line, font) <= room.width)
  );
};

/** The largest size at which the text fits its room, and its lines at that size. */
export const fitText = (
  text: string,
  font: Font,
  room: Room,
): { lines: string[]; size: number } => {
  if (text && textWidth(text, font) <= room.width) {
    return { lines: [text], size: font.size };
  }
  if (font.size > room.smallest && !fitsWhole(text, font, room)) {
    return fitText(text, { ...font, size: font.size - 1 }, room);
  }
  const lines = wrap(text, font, room.width);
  const rest = lines.splice(room.lines - 1).join(' ');
  return {
    lines: [...lines, rest]
      .filter(Boolean)
      .map(line => clip(line, font, room.width)),
    size: font.size,
  };
};
