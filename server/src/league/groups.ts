import type { Group } from '@league/rules';
import { fingerprint, randomToken } from '../access/secrets';
import type { Database } from '../database/tables';
import { changeGroup, type LockedGroup } from './groupLock';
import { parseBodies } from './records';

export const listOwnedGroups = async (
  database: Database,
  ownerId: string,
): Promise<Group[]> =>
  parseBodies(
    'groups',
    await database
      .selectFrom('groups')
      .select('body')
      .where('ownerId', '=', ownerId)
      .execute(),
  );

export const storeGroup = async (
  group: LockedGroup,
  record: Group,
): Promise<void> => {
  await group.transaction
    .updateTable('groups')
    .set({ revision: group.nextRevision(), body: JSON.stringify(record) })
    .where('id', '=', group.id)
    .execute();
};

/** Call it with the owner's account locked. */
export const createGroup = async (
  transaction: Database,
  record: Group,
): Promise<void> => {
  const { id, ownerId } = record;
  await transaction
    .insertInto('groups')
    .values({ id, ownerId, lastRevision: 0, revision: 0, body: '' })
    .execute();
  await changeGroup(transaction, id, async group => {
    await storeGroup(group, record);
    await transaction
      .insertInto('memberships')
      .values({
        id: randomToken(),
        groupId: id,
        userId: ownerId,
        role: 'owner',
        status: 'active',
        deleted: 0,
        revision: group.nextRevision(),
      })
      .execute();
  });
};

/**
 * Erases a group with all its records, members and media. A hash of its id stays, so that a
 * queued write cannot create it again. Call it with the group or its owner's account locked.
 */
export const deleteGroup = async (
  transaction: Database,
  id: string,
): Promise<void> => {
  await transaction.deleteFrom('groups').where('id', '=', id).execute();
  await transaction
    .insertInto('deletedGroups')
    .values({ idHash: fingerprint(id) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
};

export const wasDeleted = async (
  database: Database,
  id: string,
): Promise<boolean> =>
  (await database
    .selectFrom('deletedGroups')
    .select('idHash')
    .where('idHash', '=', fingerprint(id))
    .executeTakeFirst()) !== undefined;
