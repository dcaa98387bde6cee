import countBy from 'lodash-es/countBy.js';
import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import { foldName } from './names';
import type { Athlete } from './records/types';

export type NameFacts = Pick<
  Athlete,
  'id' | 'name' | 'nickname' | 'number' | 'createdAt'
>;

/** What `nameAthletes` puts after a namesake's name. */
const TAG = / (#\d+|\([^()]*\))$/;

const calledName = ({ nickname, name }: NameFacts): string => nickname ?? name;

const wordsOf = (name: string): string[] => name.split(' ');

/** The shirt number, and the initial of a surname that a nickname hides: links are public. */
const tagsOf = (athlete: NameFacts): string[] => {
  const surname = wordsOf(athlete.name).pop() ?? '';
  const isNews = !foldName(calledName(athlete)).includes(foldName(surname));
  return [
    ...(athlete.number === null ? [] : [`#${athlete.number}`]),
    ...(isNews ? [`(${[...surname][0]}.)`] : []),
  ];
};

/**
 * The name to show for each athlete of a group, by id: what they are called, and after it what
 * tells them from a namesake, as in "Paulinho #9". At worst that is the order of registration.
 */
export const nameAthletes = (
  athletes: readonly NameFacts[],
): Map<string, string> => {
  const names = new Map(athletes.map(each => [each.id, calledName(each)]));
  const alike = groupBy(athletes, each => foldName(calledName(each)));
  for (const found of Object.values(alike).filter(all => all.length > 1)) {
    const namesakes = sortBy(found, ['createdAt', 'id']);
    const tags = namesakes.map(tagsOf);
    const uses = countBy(tags.flat(), foldName);
    namesakes.forEach((athlete, index) => {
      const own = tags[index]?.find(tag => uses[foldName(tag)] === 1);
      names.set(
        athlete.id,
        `${calledName(athlete)} ${own ?? `(${index + 1})`}`,
      );
    });
  }
  return names;
};

const initialed = (name: string): string => {
  const [first = '', ...rest] = wordsOf(name);
  return rest.length ? `${[...first][0]}. ${rest.pop()}` : name;
};

/** The first name, the surname, and those between. A "da", an initial or a figure tells little. */
const tellingWords = (name: string): string[] => {
  const [first = '', ...rest] = wordsOf(name);
  const last = rest.splice(-1);
  return [first, ...last, ...rest.filter(word => word.length > 3)].filter(
    word => /\p{L}$/u.test(word),
  );
};

const SHORT_FORMS = {
  initial: (name: string) => [initialed(name), ...tellingWords(name)],
  word: tellingWords,
};

/**
 * Shortens the `names` that are shown together, to "A. Souza" or to one word, but never to
 * something that another of them also answers to.
 */
export const nameShortener = (
  names: readonly string[],
  style: keyof typeof SHORT_FORMS,
): ((name: string) => string) => {
  const formsOf = SHORT_FORMS[style];
  const untagged = new Set(names.map(name => foldName(name.replace(TAG, ''))));
  const uses = countBy(
    [...untagged].flatMap(name => [...new Set([name, ...formsOf(name)])]),
  );
  return name => {
    const whole = name.replace(TAG, '');
    const short = formsOf(whole).find(form => uses[foldName(form)] === 1);
    return (short ?? whole) + name.slice(whole.length);
  };
};
