import sortBy from 'lodash-es/sortBy.js';
import type { Athlete } from '../records/types';

/** Each athlete's team by a fair draw. Neither team sizes nor goalkeepers differ by more than one. */
export const shuffleTeams = (
  athletes: readonly Pick<Athlete, 'id' | 'position'>[],
  teamIds: readonly string[],
  random: () => number,
): Map<string, string | null> => {
  const teams = sortBy(teamIds, () => random());
  const dealt = sortBy(athletes, [
    ({ position }) => position !== 'GK',
    () => random(),
  ]);
  return new Map(
    dealt.map(({ id }, turn) => [id, teams[turn % teams.length] ?? null]),
  );
};
