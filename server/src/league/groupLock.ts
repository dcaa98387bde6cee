import { randomUUID } from 'node:crypto';
import type { Tier } from '@league/rules';
import { noAccess } from '../access/roles';
import { signedOut } from '../access/sessions';
import { precompile } from '../database/precompile';
import { hasOneWriter } from '../database/sqlite';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';

// One lock covers all the groups of an owner: their row in `users`. Tier limits span those
// groups, and with one lock to take there is no order to get wrong. An update that changes
// nothing is the row lock that both databases have.

export interface LockedGroup {
  transaction: Database;
  id: string;
  ownerId: string;
  /** The owner's. */
  tier: Tier;
  /** The revision for one changed row. Each row needs its own, or a page of a pull could skip it. */
  nextRevision(): number;
  /** Names the group's state as of now, which no other state of any group shares. */
  head(): string;
}

/** Locks a user and the groups they own until the transaction ends, and gives their tier. */
export const lockAccount = async (
  transaction: Database,
  userId: string,
): Promise<Tier> => {
  const { tier } = await transaction
    .updateTable('users')
    .set(row => ({ tier: row.ref('tier') }))
    .where('id', '=', userId)
    .returning('tier')
    .executeTakeFirstOrThrow(signedOut);
  return tier;
};

const lockOwner = precompile((database, args: { id: string }) =>
  database
    .updateTable('users')
    .set(row => ({ tier: row.ref('tier') }))
    .where(
      'id',
      '=',
      database.selectFrom('groups').select('ownerId').where('id', '=', args.id),
    ),
);

const selectHead = precompile((database, args: { id: string }) =>
  database
    .selectFrom('groups')
    .innerJoin('users', 'users.id', 'groups.ownerId')
    .select(['ownerId', 'tier', 'lastRevision', 'lastCommit'])
    .where('groups.id', '=', args.id),
);

const updateHead = precompile(
  (database, args: { id: string; lastRevision: number; lastCommit: string }) =>
    database
      .updateTable('groups')
      .set({ lastRevision: args.lastRevision, lastCommit: args.lastCommit })
      .where('id', '=', args.id),
);

const insertCommit = precompile(
  (database, args: { groupId: string; id: string }) =>
    database.insertInto('commits').values(args),
);

export const revisionAt = (milliseconds: number): number => milliseconds * 1000;

/**
 * Runs `work` in a transaction under the group's lock, so that revisions rise in the order of
 * commits. 404 if there is no such group. It does not check who is calling, and must not be
 * nested for one group.
 */
export const changeGroup = <T>(
  database: Database,
  id: string,
  work: (group: LockedGroup) => Promise<T>,
): Promise<T> =>
  inTransaction(database, async transaction => {
    if (!hasOneWriter(transaction)) {
      await lockOwner(transaction, { id });
    }
    const [group] = await selectHead(transaction, { id });
    if (!group) {
      throw noAccess();
    }
    let { lastRevision } = group;
    const salt = randomUUID().slice(0, 8);
    // Starting with the revision, a commit's id goes at the end of its index.
    const commit = (): string | null =>
      lastRevision === group.lastRevision
        ? group.lastCommit
        : lastRevision.toString(36) + salt;
    const result = await work({
      transaction,
      id,
      ownerId: group.ownerId,
      tier: group.tier,
      head: () => id + (commit() ?? salt),
      // Never the first of its millisecond, so `since` as a timestamp includes that millisecond.
      nextRevision: () =>
        (lastRevision = Math.max(lastRevision, revisionAt(Date.now())) + 1),
    });
    const lastCommit = commit();
    if (lastCommit && lastCommit !== group.lastCommit) {
      await updateHead(transaction, { id, lastRevision, lastCommit });
      await insertCommit(transaction, { groupId: id, id: lastCommit });
    }
    return result;
  });
