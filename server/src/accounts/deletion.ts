import uniq from 'lodash-es/uniq.js';
import { markSessionsDeleted } from '../access/sessions';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { changeGroup } from '../league/groupLock';
import { deleteGroup, listOwnedGroups } from '../league/groups';
import { endMembership } from '../members/removal';

/** Other people's groups that the user is in, or once was. */
const listJoinedGroups = (
  database: Database,
  userId: string,
): Promise<{ membershipId: string; groupId: string; ownerId: string }[]> =>
  database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .select(['memberships.id as membershipId', 'groupId', 'ownerId'])
    .where('userId', '=', userId)
    .where('ownerId', '!=', userId)
    .execute();

/** In one order, so that two people in each other's groups can leave at the same moment. */
const lockInOrder = async (
  transaction: Database,
  userIds: readonly string[],
): Promise<void> => {
  for (const id of uniq(userIds).sort()) {
    await transaction
      .updateTable('users')
      .set(row => ({ tier: row.ref('tier') }))
      .where('id', '=', id)
      .execute();
  }
};

/** Erases the account and its groups. What it recorded in other groups stays, without a name. */
export const deleteAccount = (
  database: Database,
  userId: string,
): Promise<void> =>
  inTransaction(database, async transaction => {
    const hosts = await listJoinedGroups(transaction, userId);
    await lockInOrder(transaction, [userId, ...hosts.map(row => row.ownerId)]);

    // Read again: a group may have gone while the locks were awaited.
    const joined = await listJoinedGroups(transaction, userId);
    for (const { groupId, membershipId } of joined) {
      await changeGroup(transaction, groupId, group =>
        endMembership(group, membershipId),
      );
    }
    for (const { id } of await listOwnedGroups(transaction, userId)) {
      await deleteGroup(transaction, id);
    }
    await markSessionsDeleted(transaction, userId);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
