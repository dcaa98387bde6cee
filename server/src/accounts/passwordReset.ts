import { randomInt } from 'node:crypto';
import { refuse, type SessionReply } from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { fingerprint } from '../access/secrets';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { resetLetter } from '../mail/letters';
import { sendLetter } from '../mail/mailer';
import { countAttempt, forgetAttempts } from './attempts';
import { hashPassword } from './passwords';
import { findAccount, openSession, passwordAuthId } from './users';

const CODE_MINUTES = 15;
const CODE_TRIES = 5;

/** One answer for every cause, so that it does not tell who has an account. */
const wrongCode = (): ApiError =>
  new ApiError(
    422,
    refuse(
      'wrong_code',
      'That code is wrong or no longer works. Check it, or ask for a new one.',
    ),
  );

export const sendResetCode = async (
  app: FastifyInstance,
  email: string,
): Promise<void> => {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    codeHash: fingerprint(code),
    expiresAt: Date.now() + CODE_MINUTES * 60_000,
    tries: 0,
  };
  const hasAccount = await inTransaction(app.database, async transaction => {
    await countAttempt(transaction, 'reset code', email);
    const account = await findAccount(transaction, passwordAuthId(email));
    if (account) {
      await transaction
        .insertInto('resetCodes')
        .values({ userId: account.id, ...row })
        .onConflict(conflict => conflict.column('userId').doUpdateSet(row))
        .execute();
    }
    return account !== undefined;
  });
  if (hasAccount) {
    // Not awaited: a slower reply would tell that the address has an account.
    sendLetter(app, resetLetter(email, code, CODE_MINUTES));
  }
};

/** Gives the account's id for the right code. One statement checks and counts, so tries cannot race. */
export const checkResetCode = async (
  database: Database,
  email: string,
  code: string,
): Promise<string> => {
  const codeHash = fingerprint(code);
  const account = await findAccount(database, passwordAuthId(email));
  const stored = await database
    .updateTable('resetCodes')
    .set(row => ({
      tries: row
        .case()
        .when('codeHash', '=', codeHash)
        .then(row.ref('tries'))
        .else(row('tries', '+', 1))
        .end(),
    }))
    .where('userId', '=', account?.id ?? '')
    .where('tries', '<', CODE_TRIES)
    .where('expiresAt', '>', Date.now())
    .returning(['userId', 'codeHash'])
    .executeTakeFirst();
  if (stored?.codeHash !== codeHash) {
    throw wrongCode();
  }
  return stored.userId;
};

/** Spends the code, ends every session and starts a new one. */
export const resetPassword = async (
  database: Database,
  { email, code, password }: Record<'email' | 'code' | 'password', string>,
): Promise<SessionReply> => {
  const userId = await checkResetCode(database, email, code);
  const passwordHash = await hashPassword(password);
  return inTransaction(database, async transaction => {
    await forgetAttempts(transaction, 'wrong password', email);
    await forgetAttempts(transaction, 'reset code', email);
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .execute();
    await transaction
      .deleteFrom('resetCodes')
      .where('userId', '=', userId)
      .where('codeHash', '=', fingerprint(code))
      .returning('userId')
      .executeTakeFirstOrThrow(wrongCode);
    await transaction
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .execute();
    return openSession(transaction, passwordAuthId(email));
  });
};
