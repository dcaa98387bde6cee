import {
  additionsOf,
  archiveInstead,
  checkRole,
  refuse,
  type Role,
  type StoredRecords,
  type Write,
} from '@league/rules';
import { ApiError, enforce } from '../http/errors';
import type { LockedGroup } from '../league/groupLock';
import { findRecord, storeRecord, type ChildKind } from '../league/records';
import { enforceTier } from '../league/tiers';

/**
 * A member writing to a locked group. A batch shares one transaction, so whatever applies a
 * write must make all its checks before it stores anything.
 */
export interface Writer {
  group: LockedGroup;
  userId: string;
  role: Role;
}

/** The version that a write would replace. An id in use in another group is refused. */
export const findReplaced = async <K extends Exclude<ChildKind, 'attendance'>>(
  { group }: Writer,
  kind: K,
  id: string,
): Promise<StoredRecords[K] | undefined> => {
  const stored = await findRecord(group.transaction, kind, id);
  if (stored && stored.groupId !== group.id) {
    throw new ApiError(
      403,
      refuse('id_taken', 'That id belongs to a record of another group.'),
    );
  }
  return stored;
};

/** Throws unless both the writer's role and the owner's tier allow the write. */
export const enforceAllowance = (
  { group, role }: Writer,
  write: Write,
  stored: Parameters<typeof additionsOf>[1],
): Promise<void> => {
  enforce(checkRole(role, write.kind, !stored), 403);
  return enforceTier(group, additionsOf(write, stored, group.id));
};

type Referable = 'teams' | 'athletes';

const UNKNOWN = {
  teams: refuse('unknown_team', 'That team is not in this group.'),
  athletes: refuse('unknown_athlete', 'That athlete is not in this group.'),
};

/**
 * The last check of a write: all that it newly refers to must be in the group. Those that were
 * deleted meanwhile come back archived, so that an offline report is never stranded.
 */
export const referTo = async (
  { group }: Writer,
  kind: Referable,
  ids: readonly (string | null)[],
): Promise<void> => {
  const deleted: StoredRecords[Referable][] = [];
  for (const id of ids.filter(each => each !== null)) {
    const record = await findRecord(group.transaction, kind, id);
    if (record?.groupId !== group.id) {
      throw new ApiError(422, UNKNOWN[kind]);
    }
    if (record.deleted) {
      deleted.push(record);
    }
  }
  for (const record of deleted) {
    await storeRecord(group, kind, archiveInstead(record));
  }
};
