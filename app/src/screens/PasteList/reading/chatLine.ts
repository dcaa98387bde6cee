import { pasteTexts } from '../../../texts/pasteList';
import type { Entry, ListRow } from './rows';
import { readPosition, saysOut } from './words';

export interface ChatLine {
  source: string;
  /** Without its number or bullet, emoji and formatting. */
  text: string;
  leading: string | undefined;
  /** It has a number or a bullet. */
  isItem: boolean;
  isBold: boolean;
}

const PICTURES =
  /[\p{So}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\uFE0F|\u200D/gu;
const BULLET = /^([-–—•·●▪◦+>]+|\*(?=\s))\s*/;
/** Not the start of "20:30", "12/03", "20h", "8pm" or "5-a-side". */
const PLACE =
  /^\(?(\d{1,4})(?!\d|[:./]\d|(?:h\d*|\s?[ap]m)\b|.a.side)[\s.):,;|º°–—-]*/i;
/** "(paid)", " - GK", "+1" and the like. */
const ASIDE = /[([]([^)\]]*)[)\]]?|\s[-–—]\s([^([]*)|\+\s?\d.*/g;
const SHIRT = /(?:^|\s)#\s?(\d+)\b|[\s,;|](\d{1,2})$/;
const LAST_WORD_POSITION = /\s(GK|DEF|MID|FWD)$/i;
const MARKED_OUT = /~.+~|❌|🚫/u;

const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const readChatLine = (source: string): ChatLine => {
  const bare = tidy(
    source
      .replace(/\uFE0F?\u20E3/g, '')
      .replace(/🔟/u, '10')
      .replace(/^[●▪]/, '•')
      .replace(PICTURES, ' '),
  );
  const plain = tidy(bare.replace(BULLET, '').replace(/[*_~]|\B@/g, ''));
  const leading = PLACE.exec(plain)?.[1];
  return {
    source: tidy(source),
    text: plain.replace(PLACE, '').replace(/^"([^"]*)"$/, '$1'),
    leading,
    isItem: leading !== undefined || BULLET.test(bare),
    isBold: /^([*_]).*\1$/.test(bare),
  };
};

export const withoutAsides = (text: string): string =>
  tidy(text.replace(ASIDE, ' '));

export const isDetail = (part: string): boolean =>
  /^#?\d{0,2}$/.test(part) || readPosition(part) !== undefined;

/** A shirt number or a position beside the name is kept. Any other remark is dropped. */
export const asAthlete = ({ source, text, leading }: ChatLine): ListRow => {
  const [named = '', ...afterComma] = withoutAsides(text).split(/\s*[,;|]\s*/);
  const asides = [...text.matchAll(ASIDE)].flatMap(([, inside, after]) =>
    (inside ?? after ?? '').split(/,|\s-\s/).map(tidy),
  );
  const isOut = MARKED_OUT.test(source) || asides.some(saysOut);
  if (isOut || !afterComma.every(isDetail)) {
    const { markedOut, twoNames } = pasteTexts.causes;
    const cause = isOut ? markedOut : twoNames;
    return { kind: 'problem', source, cause };
  }
  const numbered = named.replace(LAST_WORD_POSITION, '');
  const shirt = SHIRT.exec(numbered);
  const details = [
    ...afterComma,
    ...asides,
    LAST_WORD_POSITION.exec(named)?.[1] ?? '',
  ];
  const entry: Entry = {
    name: numbered.replace(SHIRT, ' ').replace(/^[\s.–—-]+|[\s:!?–—-]+$/g, ''),
    leading,
    number:
      shirt?.[1] ?? shirt?.[2] ?? details.find(part => /^#?\d\d?$/.test(part)),
    position: details.find(part => part.length > 1 && readPosition(part)),
  };
  return { kind: 'entry', source, entry };
};
