import {
  accountDeletionSchema,
  credentialsSchema,
  refuse,
  registrationSchema,
  resetSchema,
  tierSchema,
} from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { sessionKey } from '../access/sessions';
import { ApiError, readInput } from '../http/errors';
import { changeTier } from '../league/tiers';
import { removeLetters } from '../mail/mailer';
import { createAppleSignIn } from './apple';
import { forgetOldAttempts } from './attempts';
import { deleteAccount } from './deletion';
import { checkResetCode, resetPassword, sendResetCode } from './passwordReset';
import { signIn, signUp } from './signIn';

const OPEN = { config: { open: true } };
const DONE = { ok: true };
const HOUR = 60 * 60 * 1000;

const CODE_MISSING = refuse(
  'invalid_input',
  'A new password needs the code from the e-mail.',
);

export const accountRoutes = async (app: FastifyInstance): Promise<void> => {
  const { database } = app;
  const signInWithApple = createAppleSignIn(app);

  const sweep = setInterval(() => {
    forgetOldAttempts(database).catch(({ stack }: Error) =>
      app.log.error({ stack }, 'Old attempts could not be removed'),
    );
  }, HOUR).unref();
  app.addHook('onClose', async () => clearInterval(sweep));

  app.post('/auth/signup', OPEN, ({ body }) =>
    signUp(database, readInput(registrationSchema, body)),
  );

  app.post('/auth/signin', OPEN, ({ body }) =>
    signIn(database, readInput(credentialsSchema, body)),
  );

  app.post('/auth/apple', OPEN, ({ body }) => signInWithApple(body));

  app.post('/auth/reset', OPEN, async ({ body }) => {
    const { email, code, password } = readInput(resetSchema, body);
    if (password) {
      if (!code) {
        throw new ApiError(400, CODE_MISSING);
      }
      return resetPassword(database, { email, code, password });
    }
    await (code
      ? checkResetCode(database, email, code)
      : sendResetCode(app, email));
    return DONE;
  });

  app.post('/auth/signout', async ({ headers }) => {
    await database
      .deleteFrom('sessions')
      .where('tokenHash', '=', sessionKey(headers.authorization))
      .execute();
    return DONE;
  });

  app.get('/me', async ({ user }) => ({ user }));

  app.post('/me/tier', async ({ user, body }) => {
    const { tier } = readInput(tierSchema, body);
    await changeTier(database, user.id, tier);
    return { user: { ...user, tier } };
  });

  app.delete('/account', async ({ user, body }) => {
    readInput(accountDeletionSchema, body ?? {});
    await removeLetters(app.settings, user.email);
    await deleteAccount(database, user.id);
    return DONE;
  });
};
