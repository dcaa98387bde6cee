import { LIMITS } from '../limits';
import type { Sides } from '../match/report';
import type { Championship, Match } from '../records/types';
import { refuse, type Refusal } from '../refusal';
import { ask } from '../writes/facts';
import { appears, OF_GROUP, type Kind } from './kind';

/** Cancelled matches hold neither the championship nor its teams. */
export const checkChampionship = (
  { deleted, teamIds }: Pick<Championship, 'deleted' | 'teamIds'>,
  matches: readonly (Sides & Pick<Match, 'status'>)[],
): Refusal | null => {
  const standing = matches.filter(match => match.status !== 'cancelled');
  if (deleted) {
    return standing.length > 0
      ? refuse(
          'championship_has_matches',
          'This championship has matches. Cancel them before deleting it.',
        )
      : null;
  }
  const kept = new Set(teamIds);
  return standing.some(
    match => !kept.has(match.homeTeamId) || !kept.has(match.awayTeamId),
  )
    ? refuse(
        'team_has_matches',
        'A team with matches in this championship cannot be taken out of it. Cancel them first.',
      )
    : null;
};

export const championships: Kind<'championships'> = {
  noun: 'championship',
  key: ['id'],
  parent: OF_GROUP,
  replaces: 'fields',
  coorganizerMay: 'nothing',
  references: ({ teamIds }) => ({ teams: teamIds }),
  additions: ({ next, stored }) => [
    appears(next, stored) && { kind: 'championship', groupId: next.groupId },
  ],
  *check({ next, stored }) {
    const refusal = checkChampionship(
      next,
      yield* ask(facts => facts.matchesOf(next.id)),
    );
    if (refusal || !stored || next.deleted || next.teamIds === stored.teamIds) {
      return refusal;
    }
    // A deleted team stays in the list, and comes back only if it is newly chosen.
    const teams = yield* ask(facts => facts.inGroup('teams', next.groupId));
    const gone = teams.filter(
      ({ id, deleted }) =>
        deleted && next.teamIds.includes(id) && stored.teamIds.includes(id),
    );
    const { min } = LIMITS.teamsPerChampionship;
    return next.teamIds.length - gone.length < min
      ? refuse(
          'too_few_teams',
          `Choose at least ${min} teams that were not deleted.`,
        )
      : null;
  },
};

export const CHAMPIONSHIP_DELETED = refuse(
  'championship_deleted',
  'This championship was deleted.',
);
