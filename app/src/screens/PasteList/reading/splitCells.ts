import Papa from 'papaparse';

export const SEPARATORS = ['\t', ';', '|', ','];

/** Far longer than any athlete's row. The rest is cut, so that no pattern is slow on it. */
export const LONGEST_LINE = 300;

const PLACEHOLDER = /^([-–—?]+|#?n\/a|null|none)$/i;

const tidy = (cell: string): string =>
  cell
    .trim()
    .slice(0, LONGEST_LINE)
    .replace(/^"([^"]*)"$/, '$1')
    .replace(PLACEHOLDER, '');

export const filled = (cells: readonly string[]): string[] =>
  cells.filter(cell => cell !== '');

interface Cells {
  /** Those that hold anything. */
  rows: string[][];
  /** The text from a quotation mark that would swallow the rows after it. */
  strayQuote: string | undefined;
}

export const splitCells = (text: string, delimiter: string): Cells => {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
  });
  const at = errors[0]?.index;
  return {
    rows: data
      .map(cells => cells.map(tidy))
      .filter(cells => filled(cells).length > 0),
    strayQuote: at === undefined ? at : text.slice(at, at + 30).split('\n')[0],
  };
};
