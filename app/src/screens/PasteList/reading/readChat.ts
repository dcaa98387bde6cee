import { pasteTexts } from '../../../texts/pasteList';
import {
  asAthlete,
  isDetail,
  readChatLine,
  withoutAsides,
  type ChatLine,
} from './chatLine';
import { countsUp, type IsTeam, type ListRow, type Reading } from './rows';
import { filled, LONGEST_LINE, SEPARATORS, splitCells } from './splitCells';
import { saysOut, soundsLikeHeading } from './words';

const MOST_WORDS = 7;

/** A label, a question, a link, a time, a date or a price. */
const NOTICE = /^#(?!\s?\d)|[:?!@$€£]|\d[/.]\d|\d(h\d*|\s?[ap]m)\b|\d.a.side/i;

/** A number or a position stays with the name before it. */
const namesAcross = (line: string): string[] => {
  const separator = SEPARATORS.find(mark => line.includes(mark));
  if (!separator) {
    return [line];
  }
  const [cells = []] = splitCells(line, separator).rows;
  const names: string[] = [];
  for (const cell of filled(cells)) {
    names.push(isDetail(cell) ? `${names.pop() ?? ''} (${cell})` : cell);
  }
  return names;
};

/** "1. Ivo 2. Rui", as a list reads once its line breaks are lost. */
const numberedAcross = (line: string): string[] =>
  /(^|\s)1[.)]\D+\s2[.)]\D/.test(line.slice(0, LONGEST_LINE))
    ? line.split(/[\s,;](?=\d+[.)]\D)/).map(item => item.replace(/[,;]$/, ''))
    : [line];

/** "Tonight: Kiko, Juca and Didi" becomes a heading and a line for each name. */
const oneNameALine = (lines: readonly string[]): string[] => {
  const isAlone = filled(lines).length === 1;
  const runsAcross = (line: string): boolean =>
    isAlone || !readChatLine(line.slice(0, LONGEST_LINE)).isItem;
  const hasRuns =
    isAlone ||
    lines.some(line => namesAcross(line).length > 2 && runsAcross(line));
  return lines.flatMap(line => {
    const label = /^[^,;|\t]*?:(?!\d)/.exec(line)?.[0] ?? '';
    const isRun = hasRuns && runsAcross(line) && namesAcross(line).length > 1;
    if (!isRun && !saysOut(label)) {
      return line;
    }
    const names = namesAcross(line.slice(label.length));
    const last = names.pop()?.replace(/\.$/, '') ?? '';
    const all = filled([...names, ...last.split(/(?:^| )(?:and|&) /)]);
    // "Out: Gil" speaks of its own line only.
    return saysOut(label) && all.length > 0
      ? all.map(name => `${name} (out)`)
      : [...filled([label]), ...all];
  });
};

const looksLikeHeading = (text: string): boolean => {
  const words = withoutAsides(text);
  return (
    NOTICE.test(words) ||
    words.split(' ').length > MOST_WORDS ||
    soundsLikeHeading(words)
  );
};

/** The dash of "- Sunday" may only say that it is a name. */
const startsList = ({ isItem, leading, text }: ChatLine): boolean =>
  leading !== undefined || (isItem && !looksLikeHeading(text));

/** Reads names as people write them in a message: numbered or not, among titles and remarks. */
export const readChat = (text: string, isTeam: IsTeam): Reading => {
  const pasted = text
    .trim()
    .split('\n')
    .flatMap(numberedAcross)
    .map(line => line.trim());
  const lines = filled(oneNameALine(pasted)).map(line =>
    readChatLine(line.slice(0, LONGEST_LINE)),
  );
  const numbers = lines.flatMap(({ leading }) =>
    leading === undefined ? [] : Number(leading),
  );
  const numbering = countsUp(numbers) ? 'places' : 'shirts';
  // A squad may mix names with and without a shirt number. Other lists start at their first item.
  const isSquad = numbers.length > 0 && numbering === 'shirts';
  const firstItem = isSquad ? 0 : lines.findIndex(startsList);
  const isAllBold = lines.every(line => line.isBold);
  const titleStandsApart =
    pasted[1] === '' && pasted.some((line, at) => line && pasted[at + 1]);

  const rows = lines.flatMap((line, index): ListRow | [] => {
    const { source } = line;
    if (!/[\p{L}\p{N}]/u.test(line.text)) {
      return [];
    }
    const isHeading =
      !line.isItem &&
      (index < firstItem ||
        (index === 0 && titleStandsApart && pasted[0] === source) ||
        lines[index + 1]?.leading === '1' ||
        (line.isBold && !isAllBold) ||
        looksLikeHeading(line.text) ||
        isTeam(line.text));
    if (isHeading) {
      const heading = withoutAsides(line.text).replace(/:$/, '');
      return { kind: 'heading', source, text: heading };
    }
    return source.length < LONGEST_LINE
      ? asAthlete(line)
      : { kind: 'problem', source, cause: pasteTexts.causes.longLine };
  });
  return { rows, numbering: numbers.length > 0 ? numbering : undefined };
};
