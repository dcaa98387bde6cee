import {
  checkTier,
  type Addition,
  type StoredRecords,
  type Tier,
  type TierUsage,
} from '@league/rules';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { enforce } from '../http/errors';
import { changeGroup, lockAccount, type LockedGroup } from './groupLock';
import { listOwnedGroups, storeGroup } from './groups';
import { listRecords } from './records';

type LockedScope = Omit<LockedGroup, 'nextRevision'>;

const loadTierUsage = async ({
  transaction,
  id,
  ownerId,
  tier,
}: LockedScope): Promise<TierUsage> => {
  const groups = await listOwnedGroups(transaction, ownerId);
  const owned = async <K extends 'teams' | 'championships'>(
    kind: K,
  ): Promise<StoredRecords[K][]> => {
    const lists = await Promise.all(
      groups.map(group => listRecords(transaction, kind, group.id)),
    );
    return lists.flatMap(list => list.filter(record => !record.deleted));
  };
  const coorganizers = await transaction
    .selectFrom('memberships')
    .select('id')
    .where('groupId', '=', id)
    .where('role', '=', 'coorganizer')
    .where('deleted', '=', 0)
    .execute();
  return {
    tier,
    groups,
    championships: await owned('championships'),
    activeTeams: (await owned('teams')).filter(team => !team.archived).length,
    coorganizers: coorganizers.length,
  };
};

/** Throws a 402 unless the owner's tier allows each addition. The lock keeps the count true. */
export const enforceTier = async (
  group: LockedScope,
  additions: readonly Addition[],
): Promise<void> => {
  if (additions.length > 0) {
    const usage = await loadTierUsage(group);
    additions.forEach(addition => enforce(checkTier(addition, usage)));
  }
};

/** Sets a user's tier, and sends their groups to every member's phone again with it. */
export const changeTier = (
  database: Database,
  userId: string,
  tier: Tier,
): Promise<void> =>
  inTransaction(database, async transaction => {
    if ((await lockAccount(transaction, userId)) === tier) {
      return;
    }
    await transaction
      .updateTable('users')
      .set({ tier })
      .where('id', '=', userId)
      .execute();
    for (const record of await listOwnedGroups(transaction, userId)) {
      await changeGroup(transaction, record.id, group =>
        storeGroup(group, { ...record, tier }),
      );
    }
  });
