import { LIMITS } from '../limits';
import { sideOf } from '../match/report';
import { sortByName } from '../names';
import type { Team } from '../records/types';
import { refuse, type Refusal } from '../refusal';
import { ask, type Deciding } from '../writes/facts';
import { newPhoto, OF_GROUP, type Kind } from './kind';

function* checkDeletion({ id, groupId }: Team): Deciding<Refusal | null> {
  const championships = sortByName(
    yield* ask(facts => facts.inGroup('championships', groupId)),
  ).filter(championship => !championship.deleted);
  for (const championship of championships) {
    const matches = yield* ask(facts => facts.matchesOf(championship.id));
    if (matches.some(match => sideOf(match, id))) {
      return refuse(
        'team_has_matches',
        'This team has matches, so it cannot be deleted. Archive it instead.',
      );
    }
  }
  const others = (yield* ask(facts => facts.inGroup('teams', groupId))).filter(
    team => team.id !== id && !team.deleted,
  );
  const { min } = LIMITS.teamsPerChampionship;
  const needing = championships.find(
    ({ teamIds }) =>
      teamIds.includes(id) &&
      others.filter(team => teamIds.includes(team.id)).length < min,
  );
  return needing
    ? refuse(
        'championship_needs_team',
        `${needing.name} needs at least ${min} teams, so this one cannot be deleted. Add another team to it, or archive this one.`,
      )
    : null;
}

const isActive = (team: Team | undefined): boolean =>
  team !== undefined && !team.deleted && !team.archived;

export const teams: Kind<'teams'> = {
  noun: 'team',
  key: ['id'],
  parent: OF_GROUP,
  replaces: 'fields',
  coorganizerMay: 'nothing',
  additions: ({ next, stored }) => [
    isActive(next) &&
      !isActive(stored) && { kind: 'team', groupId: next.groupId },
    newPhoto(next.crestUrl, stored?.crestUrl, next),
  ],
  *revise({ next }) {
    return next.deleted ? { ...next, crestUrl: null } : next;
  },
  *check({ next, stored }) {
    return next.deleted && stored && !stored.deleted
      ? yield* checkDeletion(next)
      : null;
  },
};
