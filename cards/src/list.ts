import { AREA, divider, panel } from './frame';
import { element, type Markup } from './svg';
import { write, type TextStyle } from './text/write';
import { cardTexts } from './texts';
import tokens from './tokens.json';

const { colors } = tokens;

const TOP = 196;
const HEAD = 64;
const NOTE = 52;
const PADDING = 10;

export interface RowPlace {
  y: number;
  height: number;
}

export interface List<Row> {
  rows: readonly Row[];
  mostRows: number;
  /** Column titles, with their place across the card. */
  titles: readonly (Pick<TextStyle, 'x' | 'anchor'> & { text: string })[];
  isLeader: (row: Row) => boolean;
  drawRow: (row: Row, place: RowPlace) => Markup;
}

/** A panel of rows that share its height. It says so when rows are left out. */
export const drawList = <Row>(list: List<Row>): Markup => {
  const shown = list.rows.slice(0, list.mostRows);
  const noteHeight = shown.length < list.rows.length ? NOTE : 0;
  const chrome = HEAD + PADDING + noteHeight;
  const height = Math.min(136, (AREA.bottom - TOP - chrome) / shown.length);
  const total = chrome + height * shown.length;
  const top = TOP + (AREA.bottom - TOP - total) * 0.3;
  const quiet = { face: 'semibold', size: 24, fill: colors.muted } as const;
  const rowsEnd = top + HEAD + height * shown.length;

  const rows = shown.map((row, index) => {
    const rowTop = top + HEAD + height * index;
    const highlight = element('rect', {
      x: AREA.left + 12,
      y: rowTop + 2,
      width: AREA.width - 24,
      height: height - 4,
      rx: 18,
      fill: colors.raised,
    });
    return (
      (list.isLeader(row) ? highlight : divider(rowTop)) +
      list.drawRow(row, { y: rowTop + height / 2, height })
    );
  });

  return [
    panel({ y: top, height: total }, colors.lineStrong),
    ...list.titles.map(({ text, ...place }) =>
      write(text, { ...quiet, ...place, y: top + HEAD / 2 + 2 }),
    ),
    ...rows,
    noteHeight
      ? divider(rowsEnd) +
        write(cardTexts.firstOf(shown.length, list.rows.length), {
          ...quiet,
          x: AREA.middle,
          y: rowsEnd + (NOTE + PADDING) / 2,
          anchor: 'middle',
        })
      : '',
  ].join('');
};
