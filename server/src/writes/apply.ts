import {
  answer,
  decideWrite,
  NO_ACCESS,
  type Write,
  type WriteResult,
} from '@league/rules';
import { SharedCommits } from '../database/sharedCommits';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { StoredFacts } from '../league/facts';
import { lockAccount } from '../league/groupLock';
import { createGroup } from '../league/groups';
import { findGroupId, findRecord } from '../league/records';
import { applyRuns, resultOf, type ReadWrite, type Run } from './runs';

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
      new StoredFacts(transaction),
    );
    for (const { kind, record } of 'code' in decision ? [] : decision) {
      if (kind === 'groups' && !record.deleted) {
        await createGroup(transaction, record);
      }
    }
    return resultOf(decision);
  });

const refused = (error: unknown): WriteResult[] => {
  if (error instanceof ApiError) {
    return [{ ok: false, status: error.status, ...error.refusal }];
  }
  throw error;
};

export type ApplyWrites = (
  userId: string,
  writes: readonly ReadWrite[],
) => Promise<WriteResult[]>;

/** Applies writes in order. A refused one changes nothing and does not stop the rest. */
export const writerTo = (database: Database): ApplyWrites => {
  const commits = new SharedCommits(database, applyRuns);

  /** The results of the first writes: at least one. */
  const applySome: ApplyWrites = async (
    userId,
    [first = NO_ACCESS, ...rest],
  ) => {
    if ('code' in first) {
      return [resultOf(first)];
    }
    const groupId = await findGroupId(database, first);
    if (!groupId) {
      return [resultOf(NO_ACCESS)];
    }
    if (first.kind !== 'groups') {
      return commits.add(
        { userId, groupId, writes: [first, ...rest] },
        groupId,
      );
    }
    // A write to the group itself may create or delete it, so it has a commit of its own.
    const created = await applyToNewGroup(database, userId, groupId, first);
    const run: Run = { userId, groupId, writes: [first] };
    return created
      ? [created]
      : ((await applyRuns(database, [run])).get(run) ?? []);
  };

  return async (userId, writes) => {
    const results: WriteResult[] = [];
    while (results.length < writes.length) {
      results.push(
        ...(await applySome(userId, writes.slice(results.length)).catch(
          refused,
        )),
      );
    }
    return results;
  };
};
