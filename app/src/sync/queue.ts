import {
  keyOf,
  KINDS,
  NO_ACCESS,
  parentOf,
  referencesOf,
  TEAMS_CHANGED,
} from '@league/rules';
import type { QueueChange } from '../database/localDatabase';
import type { PendingWrite, QueuedWrite, Refused } from '../database/rows';
import type { Ledger } from './ledger';
import { findStored } from './localFacts';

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

export const matchIdOf = ({
  kind,
  record,
}: {
  kind: QueuedWrite['kind'];
  record: object;
}): string | null => {
  if (kind === 'photo') {
    return null;
  }
  const parent = parentOf(kind, record);
  if (parent?.kind === 'matches') {
    return parent.id;
  }
  return kind === 'matches' ? keyOf(kind, record) : null;
};

/** The keys of the records that must exist for the write to be accepted. */
const neededBy = (write: PendingWrite): string[] => {
  if (write.kind === 'photo') {
    return [write.record.id];
  }
  const { kind, record, verdict } = write;
  // A later whole version can succeed where the first was refused. An edit cannot.
  const needsItself =
    KINDS[kind].replaces === 'fields' || verdict.state === 'refused';
  return [
    ...[parentOf(kind, record), ...referencesOf(kind, record)].flatMap(
      needed => needed?.id ?? [],
    ),
    ...(needsItself ? [keyOf(kind, record)] : []),
  ];
};

/** The key of the record that the write would create, if the server has no such record. */
const createdBy = (write: QueuedWrite, copy: Ledger): string | null =>
  write.kind === 'photo' || findStored(copy, write.kind, write.record)
    ? null
    : keyOf(write.kind, write.record);

/** A report whose teams were changed under it, or whose group is gone, is one matter, however many writes it has. */
const displacedReport = (write: PendingWrite): string | null => {
  const { verdict } = write;
  const matchId =
    verdict.state === 'refused' &&
    [TEAMS_CHANGED.code, NO_ACCESS.code].includes(verdict.code) &&
    matchIdOf(write);
  return matchId ? `${verdict.code}.${matchId}` : null;
};

/**
 * Only the server's verdicts are stored. What a refusal takes along is worked out here, so it
 * follows by itself when the refused write is retried.
 */
export const sortQueue = (
  queue: readonly PendingWrite[],
  copy: Ledger,
): SortedQueue => {
  const live: PendingWrite[] = [];
  const stuck: StuckWrite[] = [];
  const comingIds = new Set<string>();
  const missingIds = new Map<string | null, StuckWrite>();

  for (const write of queue) {
    const { verdict } = write;
    const createdId = createdBy(write, copy);
    const report = displacedReport(write);
    let cause = [report, ...neededBy(write)]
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

    if (report && cause) {
      missingIds.set(report, cause);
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

export const WAITING = { state: 'waiting' } as const;

export const changedQueue = (
  queue: readonly PendingWrite[],
  { added = [], changed = [], removed = [] }: QueueChange,
): PendingWrite[] => {
  const versions = new Map(changed.map(write => [write.id, write]));
  const removedIds = new Set(removed.map(write => write.id));
  return [...queue, ...added]
    .sort((a, b) => a.position - b.position)
    .filter(write => !removedIds.has(write.id))
    .map(write => versions.get(write.id) ?? write);
};
