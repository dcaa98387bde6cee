import { checkAddition } from '../billing/usage';
import {
  keyOf,
  KINDS,
  mapKinds,
  mayWrite,
  parentOf,
  referencesOf,
  withDefaults,
  type Writer,
} from '../kinds';
import type { Step } from '../kinds/kind';
import { archiveInstead, mergeFields } from '../records/merge';
import { UNSTORED_FIELDS } from '../records/schemas';
import type {
  Change,
  Edit,
  RecordKind,
  StoredRecords,
  Write,
} from '../records/types';
import { NO_ACCESS, refuse, type Refusal } from '../refusal';
import { isLater } from '../time';
import { ask, type ChildKind, type Deciding } from './facts';
import { checkComplete, NAMING_FIELDS } from './readWrite';

/** The id of a write's group, where the write names it, or else the parent that knows it. */
export const groupOrParentOf = ({
  kind,
  record,
}: Write): string | { kind: ChildKind; id: string } => {
  const parent = parentOf(kind, record);
  return !parent || parent.kind === 'groups'
    ? (parent?.id ?? keyOf(kind, record))
    : { kind: parent.kind, id: parent.id };
};

/** The group that a write is for. Undefined if its parent is not to be found. */
export function* groupIdOf(write: Write): Deciding<string | undefined> {
  const parent = groupOrParentOf(write);
  if (typeof parent === 'string') {
    return parent;
  }
  const found = yield* ask(facts => facts.find(parent.kind, parent));
  return found && 'groupId' in found ? found.groupId : undefined;
}

const UNMERGED = mapKinds(kind => [
  ...NAMING_FIELDS[kind],
  ...(KINDS[kind].unmerged ?? []),
  ...(UNSTORED_FIELDS[kind] ?? []),
  'createdAt',
]);

const without = (
  record: object,
  fields: readonly string[] = [],
): Record<string, unknown> => {
  const rest: Record<string, unknown> = {};
  for (const field in record) {
    if (!fields.includes(field)) {
      rest[field] = record[field as keyof object];
    }
  }
  return rest;
};

/** The fields of a record or a write that an edit can change. */
export const editableFields = (
  kind: RecordKind,
  record: object,
): Record<string, unknown> => without(record, UNMERGED[kind]);

/** Gives `stored` itself if the write brings nothing newer. */
const merge = <K extends RecordKind>(
  kind: K,
  write: Edit<K>,
  stored: StoredRecords[K] | undefined,
  groupId: string,
): StoredRecords[K] => {
  const { updatedAt, createdAt } = write as Edit<'teams'>;
  if (stored && KINDS[kind].replaces === 'fields') {
    return mergeFields(stored, editableFields(kind, write), updatedAt);
  }
  if (stored && !isLater(updatedAt, stored.updatedAt)) {
    return stored;
  }
  const record = without(write, UNSTORED_FIELDS[kind]);
  if (kind !== 'groups') {
    record.groupId = groupId;
  }
  record.createdAt = stored?.createdAt ?? createdAt ?? updatedAt;
  return withDefaults(kind, record);
};

const checkPlace = (
  { kind, record }: Write,
  stored: StoredRecords[RecordKind],
  groupId: string,
): Refusal | null => {
  if ('groupId' in stored && stored.groupId !== groupId) {
    return refuse('id_taken', 'That id belongs to a record of another group.');
  }
  const parent = parentOf(kind, record);
  const { noun } = KINDS[kind];
  return parent && parent.id !== parentOf(kind, stored)?.id
    ? refuse(
        `${noun}_moved`,
        `This ${noun} cannot move to another ${KINDS[parent.kind].noun}.`,
      )
    : null;
};

/** The write merged into what is stored. Null if it changes nothing. */
function* readStep<K extends RecordKind>(
  write: Write<K>,
  writer: Writer,
): Deciding<Step<K> | Refusal | null> {
  const { kind, record } = write;
  const stored = yield* ask(facts => facts.find(kind, record));
  const refusal = stored
    ? checkPlace(write as Write, stored, writer.groupId)
    : checkComplete(write as Write);
  if (refusal) {
    // There is nothing to remove, as when a group's deletion is sent twice.
    return !stored && (record as Edit<'teams'>).deleted ? null : refusal;
  }
  if (stored && 'ifMissing' in record && record.ifMissing) {
    return null;
  }
  const { revise, unmerged } = KINDS[kind];
  const merged = merge(kind, record, stored, writer.groupId);
  const step = { write: record, stored, next: merged, writer };
  const next =
    revise && (merged !== stored || unmerged) ? yield* revise(step) : merged;
  return next === stored ? null : { ...step, next };
}

function* checkStep<K extends RecordKind>(
  kind: K,
  step: Step<K>,
): Deciding<Refusal | null> {
  const { check, additions } = KINDS[kind];
  if (!mayWrite(step.writer.role, kind, step.stored ? 'edit' : 'create')) {
    return refuse(
      'owner_only',
      `Only the group's owner can change ${kind === 'groups' ? 'the group' : kind}.`,
    );
  }
  let refusal = check ? yield* check(step) : null;
  for (const addition of additions?.(step) ?? []) {
    refusal ??= addition ? yield* checkAddition(addition, step.writer) : null;
  }
  return refusal;
}

const UNKNOWN = {
  teams: refuse('unknown_team', 'That team is not in this group.'),
  athletes: refuse('unknown_athlete', 'That athlete is not in this group.'),
};

/**
 * The teams and athletes that the changes newly refer to must be in the group. Those that were
 * deleted meanwhile come back archived, so that an offline report is never stranded.
 */
function* followReferences(
  changes: readonly Change[],
  known: readonly { id: string }[],
  groupId: string,
): Deciding<{ revived: Change[]; refusal: Refusal | null }> {
  const seen = new Set(known.map(({ id }) => id));
  const revived: Change[] = [];
  let refusal: Refusal | null = null;
  for (const change of changes) {
    for (const { kind, id } of referencesOf(change.kind, change.record)) {
      if ((kind === 'teams' || kind === 'athletes') && !seen.has(id)) {
        seen.add(id);
        const record = yield* ask(facts => facts.find(kind, { id }));
        if (record?.groupId !== groupId) {
          refusal ??= UNKNOWN[kind];
        } else if (record.deleted) {
          revived.push({ kind, record: archiveInstead(record) } as Change);
        }
      }
    }
  }
  return { revived, refusal };
}

function* decide<K extends RecordKind>(
  write: Write<K>,
  writer: Writer,
  isChecked: boolean,
): Deciding<Change[] | Refusal> {
  const { kind } = write;
  const step = yield* readStep(write, writer);
  if (!step || 'code' in step) {
    return step ?? [];
  }
  const broken = isChecked && (yield* checkStep(kind, step));
  if (broken) {
    return broken;
  }
  const { store } = KINDS[kind];
  const changes = store
    ? yield* store(step)
    : [{ kind, record: step.next } as Change];
  const { revived, refusal } = yield* followReferences(
    // A match that only follows its events refers to nothing new.
    changes.filter(
      change => change.kind === kind || change.kind === 'attendance',
    ),
    step.stored ? referencesOf(kind, step.stored) : [],
    writer.groupId,
  );
  return (isChecked && refusal) || [...revived, ...changes];
}

/**
 * The one verdict on a write, for phone and server: a refusal, or the records to store, which
 * are none if it brings nothing newer. `writer` is absent for someone outside the write's group.
 */
export function* decideWrite(
  write: Write,
  writer: Writer | undefined,
): Deciding<Change[] | Refusal> {
  return writer ? yield* decide(write, writer, true) : NO_ACCESS;
}

/** What a queued write will store if the server accepts it. Only the server may now refuse it. */
export function* replayWrite(
  write: Write,
  writer: Writer | undefined,
): Deciding<Change[]> {
  const decision = writer ? yield* decide(write, writer, false) : [];
  return 'code' in decision ? [] : decision;
}
