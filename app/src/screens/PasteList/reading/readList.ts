import { pasteTexts } from '../../../texts/pasteList';
import { readChat } from './readChat';
import { readTable, TITLE_ROWS } from './readTable';
import type { IsTeam, ListRow, Reading } from './rows';

const MOST_ROWS = 2000;
const MOST_CHARACTERS = MOST_ROWS * 500;

const TOO_LONG = { refusal: pasteTexts.refusals.tooLong(MOST_ROWS) };

const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** A heading that names one of the group's teams puts the athletes below it in that team. */
const underTeams = (rows: readonly ListRow[], isTeam: IsTeam): ListRow[] => {
  let team = '';
  return rows.map(row => {
    if (row.kind === 'heading') {
      const names = [row.text, row.text.replace(/^team /i, '')];
      team = names.find(isTeam) ?? '';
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
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    // A word processor puts a tab after each item's number.
    .replace(/^(\d+[.)]|•)\t/gm, '$1 ');
  const lineCount = text.match(/[^\s,;|].*/g)?.length ?? 0;
  if (lineCount > MOST_ROWS + TITLE_ROWS) {
    return TOO_LONG;
  }
  const reading = readTable(text, isTeam) ?? readChat(text, isTeam);
  if ('refusal' in reading) {
    return reading;
  }
  return reading.rows.filter(row => row.kind !== 'heading').length > MOST_ROWS
    ? TOO_LONG
    : { ...reading, rows: underTeams(reading.rows, isTeam) };
};
