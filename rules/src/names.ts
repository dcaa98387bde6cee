import deburr from 'lodash-es/deburr.js';

/** A name without its case, accents and spare spaces. */
export const foldName = (name: string): string =>
  deburr(name.normalize('NFD')).toLowerCase().replace(/\s+/g, ' ').trim();

/** Orders by code unit: `localeCompare` differs between engines and locales. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);

export interface Named {
  id: string;
  name: string;
}

export const sortByName = <T extends Named>(items: readonly T[]): T[] =>
  items
    .map(item => ({ item, folded: foldName(item.name) }))
    .sort(
      (a, b) =>
        compareText(a.folded, b.folded) || compareText(a.item.id, b.item.id),
    )
    .map(({ item }) => item);

/** Another item whose name differs from this one only by case or accents. */
export const findNamesake = <T extends Named>(
  name: string,
  others: readonly T[],
): T | undefined => {
  const folded = foldName(name);
  return others.find(other => foldName(other.name) === folded);
};

/** What an athlete is called at the pitch. */
export const calledName = (athlete: {
  name: string;
  nickname: string | null;
}): string => athlete.nickname ?? athlete.name;
