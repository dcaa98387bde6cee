import type { Sides } from '../match/report';
import type {
  Championship,
  Match,
  RecordKind,
  Role,
  Team,
} from '../records/types';
import { refuse, type Refusal } from '../refusal';

export const checkTeam = (
  team: Pick<Team, 'deleted'>,
  facts: { hasMatches: boolean },
): Refusal | null =>
  team.deleted && facts.hasMatches
    ? refuse(
        'team_has_matches',
        'This team has matches, so it cannot be deleted. Archive it instead.',
      )
    : null;

export const checkChampionship = (
  { deleted, teamIds }: Pick<Championship, 'deleted' | 'teamIds'>,
  facts: { matches: readonly (Sides & Pick<Match, 'status'>)[] },
): Refusal | null => {
  if (deleted) {
    return facts.matches.some(match => match.status !== 'cancelled')
      ? refuse(
          'championship_has_matches',
          'This championship has matches. Cancel them before deleting it.',
        )
      : null;
  }
  const kept = new Set(teamIds);
  return facts.matches.some(
    match => !kept.has(match.homeTeamId) || !kept.has(match.awayTeamId),
  )
    ? refuse(
        'team_has_matches',
        'A team with matches in this championship cannot be taken out of it.',
      )
    : null;
};

interface MatchFacts {
  stored: (Sides & Pick<Match, 'championshipId'>) | undefined;
  championship: Pick<Championship, 'id' | 'teamIds' | 'deleted'>;
  hasEvents: boolean;
}

/** Checks a match as merged, against the championship that the write names. */
export const checkMatch = (
  match: Sides,
  { stored, championship, hasEvents }: MatchFacts,
): Refusal | null => {
  if (championship.deleted) {
    return refuse('championship_deleted', 'This championship was deleted.');
  }
  if (stored && stored.championshipId !== championship.id) {
    return refuse(
      'match_moved',
      'A match cannot move to another championship.',
    );
  }
  if (match.homeTeamId === match.awayTeamId) {
    return refuse('same_team', 'Home and away must be different teams.');
  }
  if (
    ![match.homeTeamId, match.awayTeamId].every(teamId =>
      championship.teamIds.includes(teamId),
    )
  ) {
    return refuse(
      'team_not_in_championship',
      'Both teams must be in the championship.',
    );
  }
  const changesTeams =
    stored &&
    (stored.homeTeamId !== match.homeTeamId ||
      stored.awayTeamId !== match.awayTeamId);
  return changesTeams && hasEvents
    ? refuse(
        'teams_locked',
        'The teams cannot change once the match has events.',
      )
    : null;
};

/** A co-organizer records matches, and may create athletes to use as guests. */
export const checkRole = (
  role: Role,
  kind: RecordKind,
  isNew: boolean,
): Refusal | null =>
  role === 'owner' ||
  kind === 'matches' ||
  kind === 'attendance' ||
  kind === 'events' ||
  (kind === 'athletes' && isNew)
    ? null
    : refuse(
        'owner_only',
        `Only the group's owner can change ${kind === 'groups' ? 'the group' : kind}.`,
      );
