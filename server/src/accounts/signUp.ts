import {
  refuse,
  type registrationSchema,
  type SessionReply,
} from '@league/rules';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { inTransaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { emailTaken, prepareAddressCode, takeAddressFrom } from './addresses';
import { checkCode } from './codes';
import { hashPassword } from './passwords';
import {
  createAccount,
  findAccount,
  openSession,
  passwordAuthId,
} from './users';

const HELD_UNCONFIRMED = refuse(
  'email_unconfirmed',
  'This e-mail address already has an account, which never confirmed it. Sign in if that account is yours. To start a new one in its place, enter the code that was just mailed to the address.',
);

/**
 * With a mail server the new account is unconfirmed. No reset reaches such an account, so whoever
 * reads its address's mail must be able to sign up in spite of it: they do so with a `code`.
 */
export const signUp = async (
  app: FastifyInstance,
  { email, password, displayName, code }: z.output<typeof registrationSchema>,
): Promise<SessionReply> => {
  const { database, settings } = app;
  const authId = passwordAuthId(email);
  const holder = await findAccount(database, authId);
  if (holder) {
    if (!holder.unconfirmed) {
      throw emailTaken();
    }
    if (!code) {
      const send = await inTransaction(database, transaction =>
        prepareAddressCode(transaction, holder, 'claim'),
      );
      send(app);
      throw new ApiError(422, HELD_UNCONFIRMED);
    }
    await checkCode(database, { userId: holder.id, purpose: 'claim' }, code);
  }

  const passwordHash = await hashPassword(password);
  const unconfirmed = settings.SMTP_URL && !holder ? 1 : 0;
  const { session, send } = await inTransaction(database, async transaction => {
    if (holder && code) {
      await takeAddressFrom(transaction, holder.id, code);
    }
    const fields = { authId, email, displayName, passwordHash };
    const created = await createAccount(transaction, {
      ...fields,
      unconfirmed,
    });
    if (!created) {
      throw emailTaken();
    }
    return {
      session: await openSession(transaction, authId),
      send: unconfirmed
        ? await prepareAddressCode(
            transaction,
            { ...created, email },
            'confirm',
          )
        : undefined,
    };
  });
  send?.(app);
  return session;
};
