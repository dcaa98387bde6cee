import type { LimitName, Tier, User, WriteResult } from '@league/rules';
import type { PendingWrite, QueuedWrite, Verdict } from '../database/rows';
import { ownerTier, type Ledger } from './ledger';
import { groupOf } from './localFacts';
import { isWaiting, WAITING, writesOf, type StuckWrite } from './queue';
import type { Replica } from './replica';

export interface ReachedLimit {
  limit: LimitName;
  /** Absent for the limit on groups. */
  groupId?: string;
}

/** The group whose owner's tier a write counts against. None for a group itself. */
export const billedGroup = (
  ledger: Ledger,
  write: QueuedWrite,
): string | undefined => {
  if (write.kind === 'photo') {
    return write.record.groupId;
  }
  return write.kind === 'groups' ? undefined : groupOf(ledger, write);
};

const billingOf = (
  write: PendingWrite,
  { snapshot: { ledger } }: Replica,
  user: User,
): { groupId?: string; tier: Tier } => {
  const groupId = billedGroup(ledger, write);
  return { groupId, tier: ownerTier(ledger, groupId, user) };
};

const verdictOf = (result: WriteResult | undefined, tier: Tier): Verdict => {
  if (!result || result.ok) {
    return { state: result ? 'accepted' : 'waiting' };
  }
  const { code, message, limit } = result;
  return { state: 'refused', code, message, limit, tier };
};

/**
 * Counts the attempt, also when `send` rejects, and stores the verdicts that it gives for the
 * first writes. Tells of a tier limit that one of them met.
 */
export const attemptWrites = async (
  replica: Replica,
  user: User,
  writes: readonly PendingWrite[],
  send: () => Promise<WriteResult[]>,
): Promise<ReachedLimit | undefined> => {
  // Read first: an upgrade while the request is under way must still bring a retry.
  const sent = writes.map(write => ({
    write,
    ...billingOf(write, replica, user),
  }));
  let results: WriteResult[] = [];
  try {
    results = await send();
  } finally {
    await replica.changeQueue({
      changed: sent.map(({ write, tier }, index) => ({
        ...write,
        timing: undefined,
        attempts: write.attempts + 1,
        verdict: verdictOf(results[index], tier),
      })),
    });
  }
  return results.flatMap((result, index) =>
    !result.ok && result.limit
      ? [{ limit: result.limit, groupId: sent[index]?.groupId }]
      : [],
  )[0];
};

/** The writes that were refused for a limit of a tier which has changed since. */
export const underNewTier = (replica: Replica, user: User): StuckWrite[] =>
  replica.snapshot.stuck.filter(
    ({ write, refusal }) =>
      refusal.limit && refusal.tier !== billingOf(write, replica, user).tier,
  );

export const requeue = async (
  replica: Replica,
  stuck: readonly StuckWrite[],
): Promise<void> => {
  const changed = stuck
    .flatMap(writesOf)
    .filter(write => !isWaiting(write))
    .map((write): PendingWrite => ({
      ...write,
      verdict: WAITING,
    }));
  if (changed.length > 0) {
    await replica.changeQueue({ changed });
  }
};
