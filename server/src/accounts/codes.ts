import { randomInt } from 'node:crypto';
import { refuse } from '@league/rules';
import { fingerprint } from '../access/secrets';
import type { Database, Tables } from '../database/tables';
import { ApiError } from '../http/errors';

export const CODE_MINUTES = 15;
const CODE_TRIES = 5;

/** An account has at most one code for each purpose. */
export type CodeSlot = Pick<Tables['mailedCodes'], 'userId' | 'purpose'>;

/** One answer for every cause, so that it does not tell who has an account. */
export const wrongCode = (): ApiError =>
  new ApiError(
    422,
    refuse(
      'wrong_code',
      'That code is wrong or no longer works. Check it, or ask for a new one.',
    ),
  );

/** Gives six digits to mail, which replace the slot's earlier ones. */
export const issueCode = async (
  database: Database,
  slot: CodeSlot,
): Promise<string> => {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    codeHash: fingerprint(code),
    expiresAt: Date.now() + CODE_MINUTES * 60_000,
    tries: 0,
  };
  await database
    .insertInto('mailedCodes')
    .values({ ...slot, ...row })
    .onConflict(conflict =>
      conflict.columns(['userId', 'purpose']).doUpdateSet(row),
    )
    .execute();
  return code;
};

/**
 * One statement checks and counts, so tries cannot race. Call it outside a transaction, whose
 * rollback would give the try back.
 */
export const checkCode = async (
  database: Database,
  slot: CodeSlot,
  code: string,
): Promise<void> => {
  const codeHash = fingerprint(code);
  const stored = await database
    .updateTable('mailedCodes')
    .set(row => ({
      tries: row
        .case()
        .when('codeHash', '=', codeHash)
        .then(row.ref('tries'))
        .else(row('tries', '+', 1))
        .end(),
    }))
    .where(row => row.and(slot))
    .where('tries', '<', CODE_TRIES)
    .where('expiresAt', '>', Date.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (stored?.codeHash !== codeHash) {
    throw wrongCode();
  }
};

/** Removes the account's codes. Throws if the checked one was spent or replaced meanwhile. */
export const spendCode = async (
  transaction: Database,
  { userId, purpose }: CodeSlot,
  code: string,
): Promise<void> => {
  const removed = await dropCodes(transaction, userId);
  const codeHash = fingerprint(code);
  if (
    !removed.some(row => row.purpose === purpose && row.codeHash === codeHash)
  ) {
    throw wrongCode();
  }
};

export const dropCodes = (
  database: Database,
  userId: string,
): Promise<Tables['mailedCodes'][]> =>
  database
    .deleteFrom('mailedCodes')
    .where('userId', '=', userId)
    .returningAll()
    .execute();
