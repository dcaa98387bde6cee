import {
  refuse,
  type credentialsSchema,
  type registrationSchema,
  type SessionReply,
} from '@league/rules';
import type { z } from 'zod';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { countAttempt, forgetAttempts } from './attempts';
import { hashPassword, passwordMatches } from './passwords';
import {
  createAccount,
  findAccount,
  openSession,
  passwordAuthId,
} from './users';

const EMAIL_TAKEN = refuse(
  'email_taken',
  'This e-mail address already has an account. Sign in, or reset its password.',
);

const WRONG_CREDENTIALS = refuse(
  'wrong_credentials',
  'The e-mail address or the password is wrong.',
);

export const signUp = async (
  database: Database,
  { email, password, displayName }: z.output<typeof registrationSchema>,
): Promise<SessionReply> => {
  const authId = passwordAuthId(email);
  const passwordHash = await hashPassword(password);
  const account = { authId, email, displayName, passwordHash };
  if (!(await createAccount(database, account))) {
    throw new ApiError(422, EMAIL_TAKEN);
  }
  return openSession(database, authId);
};

export const signIn = async (
  database: Database,
  { email, password }: z.output<typeof credentialsSchema>,
): Promise<SessionReply> => {
  const authId = passwordAuthId(email);
  const storedHash = async (source: Database): Promise<string | undefined> =>
    (await findAccount(source, authId))?.passwordHash ?? undefined;
  const checkedHash = await storedHash(database);
  const matches = await passwordMatches(password, checkedHash);

  // Hashing is slow, so it comes before the lock; a reset may have changed the password since.
  const session = await inTransaction(database, async transaction => {
    await countAttempt(transaction, 'wrong password', email);
    if (!matches || (await storedHash(transaction)) !== checkedHash) {
      return null;
    }
    await forgetAttempts(transaction, 'wrong password', email);
    return openSession(transaction, authId);
  });
  if (!session) {
    throw new ApiError(401, WRONG_CREDENTIALS);
  }
  return session;
};
