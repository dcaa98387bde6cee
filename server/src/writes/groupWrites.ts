import {
  checkRole,
  nextVersion,
  supersedes,
  type Written,
} from '@league/rules';
import { noAccess, requireRole } from '../access/roles';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { enforce } from '../http/errors';
import { changeGroup, lockAccount } from '../league/groupLock';
import {
  createGroup,
  deleteGroup,
  storeGroup,
  wasDeleted,
} from '../league/groups';
import { findRecord } from '../league/records';
import { enforceTier } from '../league/tiers';

/** False if the group turns out to exist, which is known for sure only under the lock. */
const writeNewGroup = (
  database: Database,
  ownerId: string,
  record: Written<'groups'>,
): Promise<boolean> =>
  inTransaction(database, async transaction => {
    const { id } = record;
    const tier = await lockAccount(transaction, ownerId);
    if (await findRecord(transaction, 'groups', id)) {
      return false;
    }
    if (record.deleted) {
      await deleteGroup(transaction, id);
    } else if (await wasDeleted(transaction, id)) {
      throw noAccess();
    } else {
      await enforceTier({ transaction, id, ownerId, tier }, [
        { kind: 'group' },
      ]);
      await createGroup(transaction, {
        ...nextVersion(record, undefined),
        ownerId,
        tier,
      });
    }
    return true;
  });

export const writeGroup = async (
  database: Database,
  userId: string,
  record: Written<'groups'>,
): Promise<void> => {
  if (await writeNewGroup(database, userId, record)) {
    return;
  }
  await changeGroup(database, record.id, async group => {
    const { transaction, id, ownerId, tier } = group;
    const role = await requireRole(transaction, id, userId);
    const stored = await findRecord(transaction, 'groups', id);
    if (!supersedes(record, stored)) {
      return;
    }
    enforce(checkRole(role, 'groups', false), 403);
    await (record.deleted
      ? deleteGroup(transaction, id)
      : storeGroup(group, { ...nextVersion(record, stored), ownerId, tier }));
  });
};
