import { refuse, type User } from '@league/rules';
import type { FastifyInstance } from 'fastify';
import type { Database, Tables } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { ADDRESS_LETTERS } from '../mail/letters';
import { sendLetter } from '../mail/mailer';
import { countAttempt } from './attempts';
import { checkCode, dropCodes, issueCode, spendCode } from './codes';
import { findAccount, passwordAuthId, readUser } from './users';

export const emailTaken = (): ApiError =>
  new ApiError(
    422,
    refuse(
      'email_taken',
      'This e-mail address already has an account. Sign in, or reset its password.',
    ),
  );

const alreadyConfirmed = (): ApiError =>
  new ApiError(
    422,
    refuse('already_confirmed', 'Your e-mail address is already confirmed.'),
  );

/** Changes an account only while it is unconfirmed, and holds its lock. */
const changeUnconfirmed = (
  transaction: Database,
  userId: string,
  change: Partial<Pick<Tables['users'], 'authId' | 'email'>> & {
    unconfirmed?: 0 | 1;
  },
  refusal = alreadyConfirmed,
): Promise<unknown> =>
  transaction
    .updateTable('users')
    .set(change)
    .where('id', '=', userId)
    .where('unconfirmed', '=', 1)
    .returning('id')
    .executeTakeFirstOrThrow(refusal);

/** Gives a function that mails the code, to call once the transaction has ended. */
export const prepareAddressCode = async (
  transaction: Database,
  { id, email }: Pick<User, 'id' | 'email'>,
  purpose: keyof typeof ADDRESS_LETTERS,
): Promise<(app: FastifyInstance) => Promise<boolean>> => {
  await countAttempt(transaction, { action: `${purpose} code`, email });
  const code = await issueCode(transaction, { userId: id, purpose });
  return app => sendLetter(app, ADDRESS_LETTERS[purpose](email, code));
};

/** Corrects an unconfirmed address, or keeps it, and mails it a new code. */
export const setAddress = async (
  app: FastifyInstance,
  userId: string,
  email: string,
): Promise<User> => {
  const authId = passwordAuthId(email);
  const send = await inTransaction(app.database, async transaction => {
    await changeUnconfirmed(transaction, userId, { unconfirmed: 1 });
    const holder = await findAccount(transaction, authId);
    if (holder && holder.id !== userId) {
      throw emailTaken();
    }
    await changeUnconfirmed(transaction, userId, { authId, email });
    await dropCodes(transaction, userId);
    return prepareAddressCode(transaction, { id: userId, email }, 'confirm');
  });
  send(app);
  return readUser(app.database, authId);
};

export const confirmAddress = async (
  database: Database,
  { id, authId, emailUnconfirmed }: User,
  code: string,
): Promise<User> => {
  // Confirming twice, as after a lost reply, is no fault.
  if (emailUnconfirmed) {
    const slot = { userId: id, purpose: 'confirm' } as const;
    await checkCode(database, slot, code);
    await inTransaction(database, async transaction => {
      await changeUnconfirmed(transaction, id, { unconfirmed: 0 });
      await spendCode(transaction, slot, code);
    });
  }
  return readUser(database, authId);
};

/** The account keeps its data and sessions, and can be given another address. */
export const takeAddressFrom = async (
  transaction: Database,
  userId: string,
  code: string,
): Promise<void> => {
  const nameless = { authId: `none:${userId}`, email: '' };
  await changeUnconfirmed(transaction, userId, nameless, emailTaken);
  await spendCode(transaction, { userId, purpose: 'claim' }, code);
};
