import type { Operation, PendingWrite, Refused } from '../database/rows';
import { findMatch, type Ledger } from './ledger';

/** A write that the server refused, with the later ones that cannot stand without it. */
export interface StuckWrite {
  write: PendingWrite;
  refusal: Refused;
  dependents: PendingWrite[];
}

export interface SortedQueue {
  /** What counts on screen, in order: still to send, or accepted and not yet pulled. */
  live: readonly PendingWrite[];
  stuck: readonly StuckWrite[];
}

export const matchIdOf = ({ op, payload }: Operation): string | null => {
  if (op === 'matches') {
    return payload.id;
  }
  return 'matchId' in payload ? payload.matchId : null;
};

export const groupIdOf = (
  { op, payload }: Operation,
  ledger: Ledger,
): string | undefined => {
  switch (op) {
    case 'groups':
      return payload.id;
    case 'matches':
      return ledger.championships.get(payload.championshipId)?.groupId;
    case 'attendance':
    case 'events':
      return findMatch(ledger, payload.matchId)?.groupId;
    default:
      return payload.groupId;
  }
};

/** The ids of the records that must exist for the write to be accepted. */
const parentsOf = ({ op, payload }: Operation): (string | null)[] => {
  switch (op) {
    case 'groups':
      return [];
    case 'teams':
      return [payload.groupId];
    case 'athletes':
      return [payload.groupId, payload.teamId];
    case 'championships':
      return [payload.groupId, ...payload.teamIds];
    case 'matches':
      return [payload.championshipId, payload.homeTeamId, payload.awayTeamId];
    case 'attendance':
      return [payload.matchId, payload.athleteId];
    case 'events':
      return [payload.matchId, payload.athleteId, payload.relatedEventId];
    case 'photo':
      return [payload.id];
  }
};

/** The id of the record that the write would create, if the server has no such record. */
const createdBy = (
  { op, payload }: Operation,
  server: Ledger,
): string | null => {
  switch (op) {
    case 'attendance':
    case 'photo':
      return null;
    case 'events':
      return server.sheets
        .get(payload.matchId)
        ?.events.some(event => event.id === payload.id)
        ? null
        : payload.id;
    case 'matches':
      return findMatch(server, payload.id) ? null : payload.id;
    default:
      return server[op].has(payload.id) ? null : payload.id;
  }
};

/**
 * Only the server's verdicts are stored. What a refusal takes along is worked out here, so it
 * follows by itself when the refused write is retried.
 */
export const sortQueue = (
  queue: readonly PendingWrite[],
  server: Ledger,
): SortedQueue => {
  const live: PendingWrite[] = [];
  const stuck: StuckWrite[] = [];
  const comingIds = new Set<string>();
  const missingIds = new Map<string | null, StuckWrite>();

  for (const write of queue) {
    const { verdict } = write;
    const createdId = createdBy(write, server);
    const needed = parentsOf(write);
    let cause = [...needed, verdict.state === 'refused' ? createdId : null]
      .map(id => missingIds.get(id))
      .find(each => each && verdict.state !== 'accepted');

    if (cause) {
      cause.dependents.push(write);
    } else if (verdict.state === 'refused') {
      cause = { write, refusal: verdict, dependents: [] };
      stuck.push(cause);
    } else {
      live.push(write);
    }

    if (createdId && !cause) {
      comingIds.add(createdId);
      missingIds.delete(createdId);
    } else if (createdId && cause && !comingIds.has(createdId)) {
      missingIds.set(createdId, cause);
    }
  }
  return { live, stuck };
};

export const isWaiting = (write: PendingWrite): boolean =>
  write.verdict.state === 'waiting';

export const writesOf = ({ write, dependents }: StuckWrite): PendingWrite[] => [
  write,
  ...dependents,
];
