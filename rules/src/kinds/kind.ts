import type { Addition } from '../billing/tiers';
import type { Owner } from '../billing/usage';
import type {
  Change,
  Edit,
  RecordKind,
  Role,
  StoredRecords,
  Written,
} from '../records/types';
import type { Refusal } from '../refusal';
import type { Deciding } from '../writes/facts';

/** A member of a group. Whoever creates a group is its owner. */
export interface Writer extends Owner {
  userId: string;
  role: Role;
  groupId: string;
}

/** One write that brings something newer than what is stored. */
export interface Step<K extends RecordKind> {
  write: Edit<K>;
  stored: StoredRecords[K] | undefined;
  /** The record as merged. */
  next: StoredRecords[K];
  writer: Writer;
}

type Field<K extends RecordKind> = keyof Written<K> & string;

/** Ids that must exist before the record can. */
export type References = Partial<
  Record<RecordKind, readonly (string | null | undefined)[]>
>;

/** All that is particular to one kind of record. `decideWrite` does what they have in common. */
export interface Kind<K extends RecordKind> {
  /** What one record is called in a refusal. */
  noun: string;
  key: readonly Field<K>[];
  /** A record never changes its parent. */
  parent: { kind: RecordKind; field: Field<K> } | null;
  /** Whether a later write replaces the record, or only the fields that it names. */
  replaces: 'whole' | 'fields';
  /** Fields that creation sets for good, or that `revise` merges by a rule of its own. */
  unmerged?: readonly Field<K>[];
  /** What the rules add to a written record, as a new or older one has it. */
  derived?: Partial<StoredRecords[K]>;
  coorganizerMay: 'nothing' | 'create' | 'edit';
  references?(record: Partial<Written<K>>): References;
  /** What counts against the owner's tier. */
  additions?(step: Step<K>): (Addition | false)[];
  /** Completes the merged record. Giving back `stored` ignores the write. */
  revise?(step: Step<K>): Deciding<StoredRecords[K]>;
  check?(step: Step<K>): Deciding<Refusal | null>;
  /** The records to store, where that is more than `next`. */
  store?(step: Step<K>): Deciding<Change[]>;
}

export const OF_GROUP = { kind: 'groups', field: 'groupId' } as const;
export const OF_CHAMPIONSHIP = {
  kind: 'championships',
  field: 'championshipId',
} as const;
export const OF_MATCH = { kind: 'matches', field: 'matchId' } as const;

type Removable = { deleted: boolean };

/** Created, or brought back after a deletion. */
export const appears = (next: Removable, stored?: Removable): boolean =>
  !next.deleted && (stored?.deleted ?? true);

export const newPhoto = (
  url: string | null,
  before: string | null | undefined,
  { groupId, deleted }: Removable & { groupId: string },
): Addition | false =>
  !deleted && url !== null && url !== before && { kind: 'photo', groupId };
