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

/** Each number is led by its length, so that "Team 2" comes before "Team 10". */
const sortKey = (name: string): string =>
  foldName(name).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(3, '0') + digits,
  );

export const sortByName = <T extends Named>(items: readonly T[]): T[] =>
  items
    .map(item => ({ item, key: sortKey(item.name) }))
    .sort(
      (a, b) => compareText(a.key, b.key) || compareText(a.item.id, b.item.id),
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
