import {
  answer,
  decideWrite,
  groupIdOf,
  NO_ACCESS,
  type Change,
  type Refusal,
  type Write,
  type WriteResult,
} from '@league/rules';
import { findRole } from '../access/roles';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { ApiError, statusOf } from '../http/errors';
import { factsIn } from '../league/facts';
import {
  changeGroup,
  lockAccount,
  type LockedGroup,
} from '../league/groupLock';
import { createGroup, deleteGroup, storeGroup } from '../league/groups';
import { findRecord, storeRecord } from '../league/records';
import { storePictured } from '../media/release';

/** A write as read from a request, or why it could not be read. */
export type ReadWrite = Write | Refusal;

const resultOf = (decision: Change[] | Refusal): WriteResult =>
  'code' in decision
    ? { ok: false, status: statusOf(decision), ...decision }
    : { ok: true };

const storeChange = (group: LockedGroup, change: Change): Promise<void> => {
  if (change.kind === 'teams' || change.kind === 'athletes') {
    return storePictured(group, change);
  }
  if (change.kind !== 'groups') {
    return storeRecord(group, change.kind, change.record);
  }
  return change.record.deleted
    ? deleteGroup(group.transaction, group.id)
    : storeGroup(group, change.record);
};

/** Null if the group turns out to exist, which is known for sure only under the lock. */
const applyToNewGroup = (
  database: Database,
  userId: string,
  groupId: string,
  write: Write,
): Promise<WriteResult | null> =>
  inTransaction(database, async transaction => {
    const tier = await lockAccount(transaction, userId);
    if (await findRecord(transaction, 'groups', groupId)) {
      return null;
    }
    const decision = await answer(
      decideWrite(write, {
        userId,
        role: 'owner',
        groupId,
        ownerId: userId,
        tier,
      }),
      factsIn(transaction),
    );
    for (const { kind, record } of 'code' in decision ? [] : decision) {
      if (kind === 'groups' && !record.deleted) {
        await createGroup(transaction, record);
      }
    }
    return resultOf(decision);
  });

/** Applies the first write, and those straight after it that are for the same group, in one commit. */
const applyRun = async (
  database: Database,
  userId: string,
  first: ReadWrite,
  rest: readonly ReadWrite[],
): Promise<WriteResult[]> => {
  if ('code' in first) {
    return [resultOf(first)];
  }
  const groupId = await answer(groupIdOf(first), factsIn(database));
  if (!groupId) {
    return [resultOf(NO_ACCESS)];
  }
  const created =
    first.kind === 'groups' &&
    (await applyToNewGroup(database, userId, groupId, first));
  if (created) {
    return [created];
  }
  return changeGroup(database, groupId, async group => {
    const { transaction, ownerId, tier } = group;
    const facts = factsIn(transaction);
    const role = await findRole(transaction, groupId, userId);
    const writer = role && { userId, role, groupId, ownerId, tier };
    const results: WriteResult[] = [];
    for (const write of [first, ...rest]) {
      if (
        write !== first &&
        // A write to the group itself may delete it, so it has a commit of its own.
        ('code' in write ||
          [first.kind, write.kind].includes('groups') ||
          (await answer(groupIdOf(write), facts)) !== groupId)
      ) {
        break;
      }
      const decision = await answer(decideWrite(write, writer), facts);
      for (const change of 'code' in decision ? [] : decision) {
        await storeChange(group, change);
        facts.learn(change);
      }
      results.push(resultOf(decision));
    }
    return results;
  });
};

const refused = (error: unknown): WriteResult[] => {
  if (error instanceof ApiError) {
    return [{ ok: false, status: error.status, ...error.refusal }];
  }
  throw error;
};

/** Applies writes in order. A refused one changes nothing and does not stop the rest. */
export const applyWrites = async (
  database: Database,
  userId: string,
  writes: readonly ReadWrite[],
): Promise<WriteResult[]> => {
  const results: WriteResult[] = [];
  for (const [index, write] of writes.entries()) {
    if (index === results.length) {
      const run = applyRun(database, userId, write, writes.slice(index + 1));
      results.push(...(await run.catch(refused)));
    }
  }
  return results;
};
