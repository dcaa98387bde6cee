import { pasteTexts } from '../../../texts/pasteList';
import { readChat } from './readChat';
import { readTable, TITLE_ROWS } from './readTable';
import type { IsTeam, ListRow, Reading } from './rows';
import { saysOut } from './words';

const MOST_ROWS = 2000;
const MOST_CHARACTERS = MOST_ROWS * 500;

const TOO_LONG = { refusal: pasteTexts.refusals.tooLong(MOST_ROWS) };

const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// eslint-disable-next-line no-control-regex -- Each starts with Escape.
const TERMINAL_COLOURS = /\u001B\[[\d;:]*[mK]/g;
/** What a chat app puts before each message that is copied with others. */
const SENDER = /^\[[^\]]{0,20}\d:\d\d[^\]]{0,20}\][^:]{1,40}:/gm;

/** A heading puts the athletes below it in the team that it names, or says that they are out. */
const underHeadings = (rows: readonly ListRow[], isTeam: IsTeam): ListRow[] => {
  let team = '';
  let areOut = false;
  return rows.map((row): ListRow => {
    if (row.kind === 'heading') {
      const names = [row.text, row.text.replace(/^team /i, '')];
      team = names.find(isTeam) ?? '';
      areOut = !team && saysOut(row.text);
    } else if (areOut) {
      const cause = pasteTexts.causes.markedOut;
      return { kind: 'problem', source: row.source, cause };
    }
    return row.kind === 'entry' && !row.entry.team
      ? { ...row, entry: { ...row.entry, team } }
      : row;
  });
};

/** Reads whatever was pasted into rows, or refuses the whole with the cause. */
export const readList = (pasted: string, isTeam: IsTeam): Reading => {
  if (pasted.length > MOST_CHARACTERS) {
    return TOO_LONG;
  }
  const text = pasted
    .replace(INVISIBLE, '')
    .replace(TERMINAL_COLOURS, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(SENDER, '')
    // A word processor puts a tab after each item's number.
    .replace(/^(\d+[.)]|•)\t/gm, '$1 ');
  const lines = text.match(/[^\s,;|].*/g) ?? [];
  if (
    lines.length > MOST_ROWS + TITLE_ROWS ||
    lines.some(line => line.split(/[\t,;|]+/).length > MOST_ROWS + 1)
  ) {
    return TOO_LONG;
  }
  const reading = readTable(text, isTeam) ?? readChat(text, isTeam);
  if ('refusal' in reading) {
    return reading;
  }
  return reading.rows.filter(row => row.kind !== 'heading').length > MOST_ROWS
    ? TOO_LONG
    : { ...reading, rows: underHeadings(reading.rows, isTeam) };
};
