import { isLater } from '../time';
import type { Match, MatchEvent, Written } from './types';

interface Version {
  updatedAt: string;
  createdAt: string | null;
}

/** The latest `updatedAt` wins; at equal times the stored copy stays. */
export const supersedes = (
  write: Pick<Version, 'updatedAt'>,
  stored: Pick<Version, 'updatedAt'> | undefined,
): boolean => !stored || isLater(write.updatedAt, stored.updatedAt);

/** The record to keep once `write` supersedes `stored`: it never changes when it was created. */
export const nextVersion = <T extends Version>(
  write: T,
  stored: Version | undefined,
): T & { createdAt: string } => ({
  ...write,
  createdAt: stored?.createdAt ?? write.createdAt ?? write.updatedAt,
});

/** A correction keeps the name of whoever entered the event. */
export const nextEventVersion = (
  write: Written<'events'>,
  stored: MatchEvent | undefined,
  origin: Pick<MatchEvent, 'groupId' | 'authorId'>,
): MatchEvent => ({
  ...nextVersion(write, stored),
  groupId: origin.groupId,
  authorId: stored ? stored.authorId : origin.authorId,
  deviceId: stored ? stored.deviceId : write.deviceId,
  relatedEventId: write.type === 'assist' ? write.relatedEventId : null,
});

/**
 * Merges a match's details by `updatedAt` and its status by `statusAt`, so that a stale venue
 * edit cannot undo a finish. Gives `stored` itself when the write brings nothing newer.
 * Pass the result through `fixLineUp` and `deriveMatch`.
 */
export const mergeMatch = (
  write: Written<'matches'>,
  stored: Match | undefined,
  groupId: string,
): Match => {
  const declaredStatus = write.deleted ? 'cancelled' : write.status;
  const statusAt = write.deleted
    ? write.updatedAt
    : (write.statusAt ?? write.updatedAt);
  const status = { status: declaredStatus, declaredStatus, statusAt };
  const { homeTeamId, awayTeamId, kickoff, venue, length, award, updatedAt } =
    write;
  const details = {
    homeTeamId,
    awayTeamId,
    kickoff,
    venue,
    length,
    award,
    updatedAt,
  };

  if (!stored) {
    return {
      id: write.id,
      groupId,
      championshipId: write.championshipId,
      shareToken: write.shareToken,
      createdAt: write.createdAt ?? updatedAt,
      lineUpFixed: false,
      homeGoals: 0,
      awayGoals: 0,
      ...details,
      ...status,
    };
  }

  let merged = stored;
  if (supersedes(write, stored)) {
    const keepsTeams = [stored.homeTeamId, stored.awayTeamId].every(
      teamId => teamId === homeTeamId || teamId === awayTeamId,
    );
    merged = {
      ...merged,
      ...details,
      lineUpFixed: stored.lineUpFixed && keepsTeams,
    };
  }
  return isLater(statusAt, stored.statusAt) ? { ...merged, ...status } : merged;
};

/** The write that would leave a match as it is: the base for any change to it. */
export const matchAsWritten = (match: Match): Written<'matches'> => ({
  id: match.id,
  championshipId: match.championshipId,
  homeTeamId: match.homeTeamId,
  awayTeamId: match.awayTeamId,
  kickoff: match.kickoff,
  venue: match.venue,
  length: match.length,
  award: match.award,
  status: match.declaredStatus,
  statusAt: match.statusAt,
  shareToken: match.shareToken,
  createdAt: match.createdAt,
  updatedAt: match.updatedAt,
  lineUp: null,
  deleted: false,
});

/** An athlete with history is archived in place of being deleted. */
export const archiveInstead = <
  T extends { deleted: boolean; archived: boolean },
>(
  record: T,
): T => ({ ...record, deleted: false, archived: true });
