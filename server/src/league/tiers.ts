import { answer, checkAddition, type Addition, type Tier } from '@league/rules';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { StoredFacts } from './facts';
import { changeGroup, lockAccount, type LockedGroup } from './groupLock';
import { listOwnedGroups, storeGroup } from './groups';

/** Throws a 402 unless the owner's tier allows each addition. The lock keeps the count true. */
export const enforceTier = async (
  group: LockedGroup,
  additions: readonly Addition[],
): Promise<void> => {
  for (const addition of additions) {
    const refusal = await answer(
      checkAddition(addition, group),
      new StoredFacts(group.transaction),
    );
    if (refusal) {
      throw new ApiError(402, refusal);
    }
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
