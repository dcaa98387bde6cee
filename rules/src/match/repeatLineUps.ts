import type { Match } from '../records/types';
import { isLater } from '../time';
import type { LineUpEntry } from './lineUp';
import { sideOf } from './report';

/** The match that a team last played before this one. */
export const previousMatchOf = (
  teamId: string,
  match: Match,
  matches: readonly Match[],
): Match | undefined =>
  matches.reduce<Match | undefined>(
    (latest, other) =>
      other.id !== match.id &&
      (other.status === 'finished' || other.status === 'in_progress') &&
      sideOf(other, teamId) &&
      !isLater(other.kickoff, match.kickoff) &&
      !(latest && isLater(latest.kickoff, other.kickoff))
        ? other
        : latest,
    undefined,
  );

/**
 * The marks that give each team in `earlier` that line-up again. Old absences are not carried
 * over, today's are kept, and whoever has an event today stays where they are.
 */
export const repeatLineUps = (
  current: ReadonlyMap<string, LineUpEntry>,
  earlier: ReadonlyMap<string, readonly string[]>,
  hasEvent: (athleteId: string) => boolean,
): (LineUpEntry & { deleted: boolean })[] => {
  const teamOf = new Map(
    [...earlier].flatMap(([teamId, ids]) =>
      ids.map(id => [id, teamId] as const),
    ),
  );
  const joining = [...teamOf]
    .filter(([athleteId, teamId]) => current.get(athleteId)?.teamId !== teamId)
    .map(([athleteId, teamId]) => ({
      athleteId,
      teamId,
      present: current.get(athleteId)?.present ?? true,
      deleted: false,
    }));
  const leaving = [...current.values()]
    .filter(
      entry =>
        entry.present &&
        earlier.has(entry.teamId) &&
        !teamOf.has(entry.athleteId),
    )
    .map(entry => ({ ...entry, deleted: true }));
  return [...joining, ...leaving].filter(mark => !hasEvent(mark.athleteId));
};
