import { refuse, type SessionReply } from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { fingerprint, randomToken } from '../access/secrets';
import { endSessions } from '../access/sessions';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { resetLetter } from '../mail/letters';
import { sendLetter } from '../mail/mailer';
import {
  countAttempt,
  forgetAttempts,
  LONGEST_WAIT,
  passwordCounters,
  type Counter,
} from './attempts';
import { checkCode, dropCodes, issueCode, spendCode } from './codes';
import type { CodeSlot } from './codes';
import { hashPassword } from './passwords';
import { findAccount, openSession, passwordAuthId } from './users';

/**
 * A stranger can use up a code's tries and the address's requests. A letter's link cannot be
 * guessed, so nothing limits or replaces it, and it outlasts the wait for the next letter: the
 * owner can always either get a letter or use the last one.
 */
const LINK_LIFE = 2 * LONGEST_WAIT;

const requestCounter = (email: string): Counter => ({
  action: 'reset code',
  email,
  advice: 'The link in the last e-mail still works.',
});

const linkGone = (): ApiError =>
  new ApiError(
    422,
    refuse(
      'wrong_link',
      'This link was already used or is too old. Ask for a new one with "Forgot password?".',
    ),
  );

export const sendResetLetter = async (
  app: FastifyInstance,
  email: string,
): Promise<void> => {
  const token = randomToken();
  const code = await inTransaction(app.database, async transaction => {
    await countAttempt(transaction, requestCounter(email));
    const account = await findAccount(transaction, passwordAuthId(email));
    if (!account || account.unconfirmed) {
      return null;
    }
    await transaction
      .insertInto('resetLinks')
      .values({
        tokenHash: fingerprint(token),
        userId: account.id,
        expiresAt: Date.now() + LINK_LIFE,
      })
      .execute();
    return issueCode(transaction, { userId: account.id, purpose: 'reset' });
  });
  if (code) {
    const link = `${app.publicUrl()}/reset/${token}`;
    // Not awaited: a slower reply would tell that the address has an account.
    sendLetter(app, resetLetter(email, code, link));
  }
};

export const checkResetCode = async (
  database: Database,
  email: string,
  code: string,
): Promise<CodeSlot> => {
  const account = await findAccount(database, passwordAuthId(email));
  const slot = { userId: account?.id ?? '', purpose: 'reset' } as const;
  await checkCode(database, slot, code);
  return slot;
};

export const forgetOldResetLinks = async (
  database: Database,
): Promise<void> => {
  await database
    .deleteFrom('resetLinks')
    .where('expiresAt', '<=', Date.now())
    .execute();
};

interface NewPassword {
  password: string;
  /** The caller's network. */
  ip: string;
}

/** Ends every session, code and link, and starts a new session. `spend` throws if its proof is gone. */
const setPassword = async (
  database: Database,
  { id, email }: Record<'id' | 'email', string>,
  { password, ip }: NewPassword,
  spend: (transaction: Database) => Promise<unknown>,
): Promise<SessionReply> => {
  const passwordHash = await hashPassword(password);
  return inTransaction(database, async transaction => {
    await forgetAttempts(transaction, [
      ...passwordCounters(email, ip),
      requestCounter(email),
    ]);
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', id)
      .execute();
    await spend(transaction);
    await dropCodes(transaction, id);
    await transaction
      .deleteFrom('resetLinks')
      .where('userId', '=', id)
      .execute();
    await endSessions(transaction, { userId: id });
    return openSession(transaction, passwordAuthId(email));
  });
};

export const resetWithCode = async (
  database: Database,
  request: NewPassword & Record<'email' | 'code', string>,
): Promise<SessionReply> => {
  const { email, code } = request;
  const slot = await checkResetCode(database, email, code);
  const account = { id: slot.userId, email };
  return setPassword(database, account, request, transaction =>
    spendCode(transaction, slot, code),
  );
};

export const resetWithLink = async (
  database: Database,
  request: NewPassword & { token: string },
): Promise<SessionReply> => {
  const holder = (source: Database): Promise<Record<'id' | 'email', string>> =>
    source
      .selectFrom('resetLinks')
      .innerJoin('users', 'users.id', 'resetLinks.userId')
      .select(['id', 'email'])
      .where('tokenHash', '=', fingerprint(request.token))
      .where('expiresAt', '>', Date.now())
      .executeTakeFirstOrThrow(linkGone);
  return setPassword(database, await holder(database), request, holder);
};
