import { refuse } from '@league/rules';
import { fingerprint } from '../access/secrets';
import type { Database } from '../database/tables';
import { ApiError } from '../http/errors';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
export const LONGEST_WAIT = 60 * MINUTE;

/** Something that is counted for an e-mail address, whether or not it has an account. */
export interface Counter {
  action: string;
  email: string;
  /** How many attempts need no wait. */
  free?: number;
  /** What else the caller can do while they must wait. */
  advice?: string;
}

const keyOf = ({ action, email }: Counter): string =>
  fingerprint(`${action} ${email}`);

const tooSoon = (wait: number, advice: string): ApiError => {
  const minutes = Math.ceil(wait / MINUTE);
  const time = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  const message = `Too many attempts. Try again in ${time}. ${advice}`;
  return new ApiError(429, refuse('too_many_attempts', message.trim()));
};

/**
 * Counts one attempt, or throws a 429 during the wait: a minute after the last free attempt, then
 * twice as long each time. The row stays locked until the transaction ends, so requests to several
 * server processes are counted one by one.
 */
export const countAttempt = async (
  transaction: Database,
  counter: Counter,
): Promise<void> => {
  const { free = 5, advice = '' } = counter;
  const key = keyOf(counter);
  const { count, lastAt } = await transaction
    .insertInto('attempts')
    .values({ key, count: 0, lastAt: 0 })
    .onConflict(conflict => conflict.column('key').doUpdateSet({ key }))
    .returning(['count', 'lastAt'])
    .executeTakeFirstOrThrow();
  const now = Date.now();
  const wait =
    lastAt + Math.min(MINUTE * 2 ** (count - free), LONGEST_WAIT) - now;
  if (count >= free && wait > 0) {
    throw tooSoon(wait, advice);
  }
  await transaction
    .updateTable('attempts')
    .set({ count: now - lastAt > DAY ? 1 : count + 1, lastAt: now })
    .where('key', '=', key)
    .execute();
};

/** One by one, in the order in which they are counted, so that no two requests deadlock. */
export const forgetAttempts = async (
  database: Database,
  counters: readonly Counter[],
): Promise<void> => {
  for (const key of counters.map(keyOf)) {
    await database.deleteFrom('attempts').where('key', '=', key).execute();
  }
};

/** Keeps the table from growing with every address that anyone ever typed. */
export const forgetOldAttempts = async (database: Database): Promise<void> => {
  await database
    .deleteFrom('attempts')
    .where('lastAt', '<', Date.now() - DAY)
    .execute();
};

/**
 * Wrong passwords slow the network that they come from, which cannot use up the day's count by
 * itself. Only guesses from many networks slow the owner too.
 */
export const passwordCounters = (email: string, ip: string): Counter[] => [
  { action: `wrong password from ${ip}`, email },
  {
    action: `wrong password on day ${Math.floor(Date.now() / DAY)}`,
    email,
    free: 100,
    advice: 'Resetting the password works now.',
  },
];
