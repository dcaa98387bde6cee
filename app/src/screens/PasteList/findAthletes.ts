import type { Athlete } from '@league/rules';
import type { Details } from './checkEntry';
import { nameKey } from './nameKey';

/** `teamId` stands for a team that does not exist yet, too. */
export type Listed = Details & { teamId: string | null };

export type Finding =
  | { is: 'new' | 'listedTwice' | 'oneOfSeveral' }
  | { is: 'found'; athlete: Athlete };

const TELLING = ['teamId', 'number', 'birthYear'] as const;

type Telling = Pick<Athlete, (typeof TELLING)[number]>;

const differIn = (a: Telling, b: Telling, field: keyof Telling): boolean =>
  a[field] !== null && b[field] !== null && a[field] !== b[field];

const differ = (a: Telling, b: Telling): boolean =>
  TELLING.some(field => differIn(a, b, field));

/** Each detail in common counts for more than not being archived. */
const likeness = (listed: Listed, athlete: Athlete): number =>
  TELLING.filter(
    field => listed[field] !== null && listed[field] === athlete[field],
  ).length *
    2 +
  Number(!athlete.archived);

const byKey = <T>(
  items: readonly T[],
  nameOf: (item: T) => string | null,
): Map<string, T[]> => {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const name = nameKey(nameOf(item) ?? '');
    const group = groups.get(name) ?? [];
    group.push(item);
    groups.set(name, group);
  }
  return groups;
};

/**
 * Says of each row whether the group has that athlete, by name or else by nickname. A new shirt or
 * team alone does not make someone else: only another birth year, or both being on the list.
 */
export const findAthletes = (
  list: readonly Listed[],
  athletes: readonly Athlete[],
): Map<Listed, Finding> => {
  const byName = byKey(athletes, athlete => athlete.name);
  const byNickname = byKey(athletes, athlete => athlete.nickname);
  const findings = new Map<Listed, Finding>();
  const taken = new Set<Athlete>();

  const find = (listed: Listed, name: string, isAlone: boolean): Finding => {
    const candidates = (byName.get(name) ?? byNickname.get(name) ?? []).filter(
      athlete =>
        isAlone
          ? !differIn(listed, athlete, 'birthYear')
          : !differ(listed, athlete) && !taken.has(athlete),
    );
    const [athlete, runnerUp] = candidates.sort(
      (a, b) => likeness(listed, b) - likeness(listed, a),
    );
    if (!athlete) {
      return { is: 'new' };
    }
    if (runnerUp && likeness(listed, runnerUp) === likeness(listed, athlete)) {
      return { is: 'oneOfSeveral' };
    }
    if (taken.has(athlete)) {
      return { is: 'listedTwice' };
    }
    taken.add(athlete);
    return { is: 'found', athlete };
  };

  byKey(list, listed => listed.name).forEach((namesakes, name) => {
    const distinct: Listed[] = [];
    for (const listed of namesakes) {
      if (distinct.every(other => differ(listed, other))) {
        distinct.push(listed);
      } else {
        findings.set(listed, { is: 'listedTwice' });
      }
    }
    for (const listed of distinct) {
      findings.set(listed, find(listed, name, distinct.length === 1));
    }
  });
  return findings;
};
