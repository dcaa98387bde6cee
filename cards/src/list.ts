import { AREA, divider, panel } from './frame';
import { element, type Markup } from './svg';
import { write, writeFitted, type TextStyle } from './text/write';
import tokens from './tokens.json';

const { colors } = tokens;

const TOP = 196;
const HEAD = 64;
const NOTE = 34;
const PADDING = 10;

/** As many as can be read in one column. */
export const MOST_ROWS = 24;

export interface RowPlace {
  y: number;
  height: number;
  /** The side of the panel, when the rows fill two. */
  half: 0 | 1;
}

export interface Note {
  text: string;
  isWarning?: boolean;
}

export interface List<Row> {
  /** More than `MOST_ROWS` run on in the right half. */
  rows: readonly Row[];
  /** Column titles, with their place across the card. */
  titles: readonly (Pick<TextStyle, 'x' | 'anchor'> & { text: string })[];
  /** A line each, under the rows. */
  notes: readonly Note[];
  isLeader: (row: Row) => boolean;
  drawRow: (row: Row, place: RowPlace) => Markup;
}

/** A panel of rows that share its height. */
export const drawList = <Row>({ rows, notes, ...list }: List<Row>): Markup => {
  const lines = Math.ceil(rows.length / (rows.length > MOST_ROWS ? 2 : 1));
  const chrome = HEAD + PADDING + (notes.length && notes.length * NOTE + 18);
  const height = Math.min(136, (AREA.bottom - TOP - chrome) / lines);
  const total = chrome + height * lines;
  const top = TOP + (AREA.bottom - TOP - total) * 0.3;
  const quiet = { face: 'semibold', size: 24, fill: colors.muted } as const;
  const topOf = (line: number): number => top + HEAD + height * line;

  const highlight = (line: number): Markup =>
    element('rect', {
      x: AREA.left + 12,
      y: topOf(line) + 2,
      width: AREA.width - 24,
      height: height - 4,
      rx: 18,
      fill: colors.raised,
    });

  return [
    panel({ y: top, height: total }, colors.lineStrong),
    ...list.titles.map(({ text, ...place }) =>
      write(text, { ...quiet, ...place, y: top + HEAD / 2 + 2 }),
    ),
    ...rows
      .slice(0, lines)
      .map((row, line) =>
        list.isLeader(row) ? highlight(line) : divider(topOf(line)),
      ),
    ...rows.map((row, index) =>
      list.drawRow(row, {
        y: topOf(index % lines) + height / 2,
        height,
        half: index < lines ? 0 : 1,
      }),
    ),
    notes.length ? divider(topOf(lines)) : '',
    ...notes.map(({ text, isWarning }, index) =>
      writeFitted(
        text,
        {
          ...quiet,
          size: 22,
          x: AREA.left + 32,
          y: topOf(lines) + 14 + (index + 0.5) * NOTE,
          fill: isWarning ? colors.amber : colors.muted,
        },
        { width: AREA.width - 64, smallest: 19 },
      ),
    ),
  ].join('');
};
