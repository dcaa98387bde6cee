import { isolated } from '../text/direction';
import { clip, packLines, textWidth, type Font } from '../text/measure';
import { drawnAthleteName } from '../text/names';
import type { Run } from '../text/write';
import { cardTexts } from '../texts';
import tokens from '../tokens.json';
import {
  creditFigures,
  type Credit,
  type CreditKind,
  type CreditSection,
} from './credits';

const { colors } = tokens;

const COLUMN_WIDTH = 394;
const LEAST_SECTION_HEIGHT = 92;

interface Density {
  size: number;
  /** A line per athlete, with minutes; otherwise the names run on, with counts. */
  listed: boolean;
  shortNames?: boolean;
  mostNames?: number;
}

/** From a quiet 1–0 to a 12–9 with every athlete booked. The first that fits is used. */
const DENSITIES: Density[] = [
  ...[38, 34, 31, 28, 26].map(size => ({ size, listed: true })),
  ...[28, 26, 24].map(size => ({ size, listed: false })),
  ...[Infinity, 12, 10, 8, 6, 5, 4, 3, 2].map(mostNames => ({
    size: 24,
    listed: false,
    shortNames: true,
    mostNames,
  })),
];
const TIGHTEST: Density = {
  size: 24,
  listed: false,
  shortNames: true,
  mostNames: 1,
};

export interface LaidSection extends Pick<CreditSection, 'kind' | 'label'> {
  home: Run[][];
  away: Run[][];
  height: number;
}

export interface CreditLayout {
  font: Font;
  lineHeight: number;
  sections: LaidSection[];
  height: number;
}

const fontOf = ({ size }: Density): Font => ({ face: 'semibold', size });

const creditWords = (
  kind: CreditKind,
  credit: Credit,
  density: Density,
): Run[] => {
  const font = fontOf(density);
  const widest = density.shortNames
    ? COLUMN_WIDTH * 0.6
    : COLUMN_WIDTH - font.size;
  const name = (
    density.shortNames ? credit.shortName : drawnAthleteName(credit)
  )
    .split(' ')
    .map(word => clip(word, font, widest))
    .join(' ');
  return [
    ...isolated(name)
      .split(' ')
      .map(text => ({ text, fill: colors.ink })),
    ...creditFigures(kind, credit, density.listed).map(text => ({
      text,
      fill: colors.gold,
    })),
    ...(credit.isOwnGoal
      ? [{ text: cardTexts.ownGoal, fill: colors.danger }]
      : []),
  ];
};

const withComma = (words: Run[]): Run[] =>
  words.map((word, index) =>
    index === words.length - 1 ? { ...word, text: `${word.text},` } : word,
  );

const columnLines = (
  kind: CreditKind,
  credits: readonly Credit[],
  density: Density,
): Run[][] => {
  const font = fontOf(density);
  const widthOf = (words: Run[]): number =>
    textWidth(words.map(word => word.text).join(' '), font);
  const pack = (pieces: Run[][]): Run[][] =>
    packLines(pieces, widthOf, textWidth(' ', font), COLUMN_WIDTH).map(line =>
      line.flat(),
    );
  // An athlete stays on one line, unless they are wider than the column.
  const pieces = (words: Run[]): Run[][] =>
    widthOf(words) <= COLUMN_WIDTH ? [words] : words.map(word => [word]);

  // Scorers are the last to be left out.
  const most = (density.mostNames ?? Infinity) * (kind === 'goal' ? 3 : 1);
  const entries = credits
    .slice(0, most)
    .map(credit => creditWords(kind, credit, density));
  if (credits.length > most) {
    const text = cardTexts.more(credits.length - most);
    entries.push([{ text, fill: colors.muted }]);
  }
  return density.listed
    ? entries.flatMap(words => pack(pieces(words)))
    : pack(
        entries.flatMap((words, index) =>
          pieces(index < entries.length - 1 ? withComma(words) : words),
        ),
      );
};

const layOutAt = (
  sections: readonly CreditSection[],
  density: Density,
): CreditLayout => {
  const lineHeight = density.size * (density.listed ? 1.42 : 1.28);
  const laid = sections.map(({ kind, label, ...sides }) => {
    const home = columnLines(kind, sides.home, density);
    const away = columnLines(kind, sides.away, density);
    const lines = Math.max(home.length, away.length);
    const height = Math.max(
      LEAST_SECTION_HEIGHT,
      density.size * 3.2,
      lines * lineHeight + density.size,
    );
    return { kind, label, home, away, height };
  });
  return {
    font: fontOf(density),
    lineHeight,
    sections: laid,
    height: laid.reduce((sum, section) => sum + section.height, 0),
  };
};

/** The roomiest layout that is no higher than `room`. */
export const layOutCredits = (
  sections: readonly CreditSection[],
  room: number,
): CreditLayout =>
  layOutAt(
    sections,
    DENSITIES.find(density => layOutAt(sections, density).height <= room) ??
      TIGHTEST,
  );
