/** An athlete as the list spells them. Nothing is checked yet. */
export interface Entry {
  name: string;
  nickname?: string;
  number?: string;
  /** A number that is either a shirt's or a place in the list. */
  leading?: string;
  position?: string;
  birthYear?: string;
  team?: string;
}

/** `source` is the row as it was pasted. */
export type ListRow = { source: string } & (
  | { kind: 'entry'; entry: Entry }
  | { kind: 'heading'; text: string; note?: string }
  | { kind: 'problem'; cause: string }
);

export type Numbering = 'places' | 'shirts';

/** `numbering` is a guess at what the leading numbers are, if there are any. */
export type Reading =
  { rows: ListRow[]; numbering?: Numbering } | { refusal: string };

export type IsTeam = (name: string) => boolean;

/** 1, 2, 3, perhaps starting again under a heading, or with a number typed twice. */
export const countsUp = (numbers: readonly number[]): boolean =>
  numbers.length > 0 &&
  numbers.every((number, index) => {
    const previous = numbers[index - 1] ?? 0;
    return number === 1 || number === previous + 1 || number === previous;
  });
