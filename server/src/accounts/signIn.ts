import {
  refuse,
  type credentialsSchema,
  type SessionReply,
} from '@league/rules';
import type { z } from 'zod';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { countAttempt, forgetAttempts, passwordCounters } from './attempts';
import { passwordMatches } from './passwords';
import { findAccount, openSession, passwordAuthId } from './users';

const WRONG_CREDENTIALS = refuse(
  'wrong_credentials',
  'The e-mail address or the password is wrong.',
);

export const signIn = async (
  database: Database,
  { email, password }: z.output<typeof credentialsSchema>,
  ip: string,
): Promise<SessionReply> => {
  const authId = passwordAuthId(email);
  const storedHash = async (source: Database): Promise<string | undefined> =>
    (await findAccount(source, authId))?.passwordHash ?? undefined;
  const checkedHash = await storedHash(database);
  const matches = await passwordMatches(password, checkedHash);

  // Hashing is slow, so it comes before the lock; a reset may have changed the password since.
  const session = await inTransaction(database, async transaction => {
    const counters = passwordCounters(email, ip);
    for (const counter of counters) {
      await countAttempt(transaction, counter);
    }
    if (!matches || (await storedHash(transaction)) !== checkedHash) {
      return null;
    }
    await forgetAttempts(transaction, counters);
    return openSession(transaction, authId);
  });
  if (!session) {
    throw new ApiError(401, WRONG_CREDENTIALS);
  }
  return session;
};
