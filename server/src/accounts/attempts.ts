import { refuse } from '@league/rules';
import { fingerprint } from '../access/secrets';
import type { Database } from '../database/tables';
import { ApiError } from '../http/errors';

const MINUTE = 60_000;
const FREE_ATTEMPTS = 5;
const LONGEST_WAIT = 60 * MINUTE;
const MEMORY = 24 * 60 * MINUTE;

/** What is counted for an e-mail address, whether or not it has an account. */
type Action = 'wrong password' | 'reset code' | `invite to ${string}`;

const keyOf = (action: Action, email: string): string =>
  fingerprint(`${action} ${email}`);

/** One minute after the fifth attempt, then twice as long each time. */
const waitAfter = (count: number): number =>
  Math.min(MINUTE * 2 ** (count - FREE_ATTEMPTS), LONGEST_WAIT);

const tooSoon = (wait: number): ApiError => {
  const minutes = Math.ceil(wait / MINUTE);
  const time = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new ApiError(
    429,
    refuse('too_many_attempts', `Too many attempts. Try again in ${time}.`),
  );
};

/**
 * Counts one attempt, or throws a 429 while the address must wait. The row stays locked until
 * the transaction ends, so requests to several server processes are counted one by one.
 */
export const countAttempt = async (
  transaction: Database,
  action: Action,
  email: string,
): Promise<void> => {
  const key = keyOf(action, email);
  const { count, lastAt } = await transaction
    .insertInto('attempts')
    .values({ key, count: 0, lastAt: 0 })
    .onConflict(conflict => conflict.column('key').doUpdateSet({ key }))
    .returning(['count', 'lastAt'])
    .executeTakeFirstOrThrow();
  const now = Date.now();
  const wait = lastAt + waitAfter(count) - now;
  if (count >= FREE_ATTEMPTS && wait > 0) {
    throw tooSoon(wait);
  }
  await transaction
    .updateTable('attempts')
    .set({ count: now - lastAt > MEMORY ? 1 : count + 1, lastAt: now })
    .where('key', '=', key)
    .execute();
};

export const forgetAttempts = async (
  database: Database,
  action: Action,
  email: string,
): Promise<void> => {
  await database
    .deleteFrom('attempts')
    .where('key', '=', keyOf(action, email))
    .execute();
};

/** Keeps the table from growing with every address that anyone ever typed. */
export const forgetOldAttempts = async (database: Database): Promise<void> => {
  await database
    .deleteFrom('attempts')
    .where('lastAt', '<', Date.now() - MEMORY)
    .execute();
};
