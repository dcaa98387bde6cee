import {
  answer,
  decideWrite,
  groupIdOf,
  type Change,
  type Refusal,
  type Write,
  type WriteResult,
} from '@league/rules';
import groupBy from 'lodash-es/groupBy.js';
import type { Database } from '../database/tables';
import { statusOf } from '../http/errors';
import { withGroupFacts, type GroupFacts } from '../league/groupFacts';
import { changeGroup, type LockedGroup } from '../league/groupLock';
import { deleteGroup, storeGroup } from '../league/groups';
import { storeRecord } from '../league/records';
import { storePictured } from '../media/release';

/** A write as read from a request, or why it could not be read. */
export type ReadWrite = Write | Refusal;

export const resultOf = (decision: Change[] | Refusal): WriteResult =>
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

/** A request's writes that are still to be applied, the first of which is to `groupId`. */
export interface Run {
  userId: string;
  groupId: string;
  writes: readonly [Write, ...ReadWrite[]];
}

/** SQLite answers nobody else during a commit, so a long one ends early and leaves the rest to the next. */
const LONGEST_COMMIT_MS = 50;

/** Applies the first write, and those straight after it that are for the same group. */
const applyRun = async (
  group: LockedGroup,
  facts: GroupFacts,
  { userId, groupId, writes }: Run,
  isOverdue: () => boolean,
): Promise<WriteResult[]> => {
  const { ownerId, tier } = group;
  const role = await facts.roleOf(userId);
  const writer = role && { userId, role, groupId, ownerId, tier };
  const results: WriteResult[] = [];
  for (const write of writes) {
    if (
      'code' in write ||
      (results.length > 0 &&
        (isOverdue() ||
          write.kind === 'groups' ||
          (await answer(groupIdOf(write), facts)) !== groupId))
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
};

/** Takes each group's lock once for all the runs that are for it. */
export const applyRuns = async (
  transaction: Database,
  runs: readonly Run[],
): Promise<Map<Run, WriteResult[]>> => {
  const results = new Map<Run, WriteResult[]>();
  const deadline = performance.now() + LONGEST_COMMIT_MS;
  const isOverdue = (): boolean => performance.now() > deadline;
  for (const [groupId, ofGroup] of Object.entries(groupBy(runs, 'groupId'))) {
    if (results.size > 0 && isOverdue()) {
      break;
    }
    await changeGroup(transaction, groupId, group =>
      withGroupFacts(group, async facts => {
        for (const run of ofGroup) {
          if (results.size === 0 || !isOverdue()) {
            results.set(run, await applyRun(group, facts, run, isOverdue));
          }
        }
      }),
    );
  }
  return results;
};
