import {
  accountDeletionSchema,
  addressSchema,
  codeSchema,
  credentialsSchema,
  newPasswordSchema,
  refuse,
  registrationSchema,
  resetSchema,
  tierSchema,
} from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { endSessions, sessionKey } from '../access/sessions';
import { ApiError, readInput } from '../http/errors';
import { changeTier } from '../league/tiers';
import { sendPage } from '../links/page';
import { removeLetters } from '../mail/mailer';
import { confirmAddress, setAddress } from './addresses';
import { createAppleSignIn } from './apple';
import { revokeAppleTokens } from './appleTokens';
import { forgetOldAttempts } from './attempts';
import { deleteAccount } from './deletion';
import {
  checkResetCode,
  forgetOldResetLinks,
  resetWithCode,
  resetWithLink,
  sendResetLetter,
} from './passwordReset';
import { resetPage } from './resetPage';
import { signIn } from './signIn';
import { signUp } from './signUp';

const OPEN = { config: { open: true } };
const DONE = { ok: true };
const HOUR = 60 * 60 * 1000;

/** For each account. Every correction is mail to an address of the caller's choice. */
const CORRECTION_RATE = {
  config: { rateLimit: { max: 20, timeWindow: '1 hour' } },
};

const linkParams = z.object({ token: z.string() });

const CODE_MISSING = refuse(
  'invalid_input',
  'A new password needs the code from the e-mail.',
);

export const accountRoutes = async (app: FastifyInstance): Promise<void> => {
  const { database } = app;
  const signInWithApple = createAppleSignIn(app);

  const sweep = setInterval(() => {
    Promise.all([
      forgetOldAttempts(database),
      forgetOldResetLinks(database),
      revokeAppleTokens(app),
    ]).catch(({ stack }: Error) =>
      app.log.error({ stack }, 'The hourly clean-up failed'),
    );
  }, HOUR).unref();
  app.addHook('onClose', async () => clearInterval(sweep));

  app.post('/auth/signup', OPEN, ({ body }) =>
    signUp(app, readInput(registrationSchema, body)),
  );

  app.post('/auth/signin', OPEN, ({ body, ip }) =>
    signIn(database, readInput(credentialsSchema, body), ip),
  );

  app.post('/auth/apple', OPEN, ({ body }) => signInWithApple(body));

  app.post('/auth/reset', OPEN, async ({ body, ip }) => {
    const { email, code, password } = readInput(resetSchema, body);
    if (password) {
      if (!code) {
        throw new ApiError(400, CODE_MISSING);
      }
      return resetWithCode(database, { email, code, password, ip });
    }
    await (code
      ? checkResetCode(database, email, code)
      : sendResetLetter(app, email));
    return DONE;
  });

  app.get('/reset/:token', OPEN, ({ params }, reply) =>
    sendPage(reply, resetPage(readInput(linkParams, params).token)),
  );

  app.post('/auth/reset/:token', OPEN, ({ params, body, ip }) =>
    resetWithLink(database, {
      ...readInput(linkParams, params),
      ...readInput(newPasswordSchema, body),
      ip,
    }),
  );

  app.post('/auth/signout', async ({ headers }) => {
    await endSessions(database, {
      tokenHash: sessionKey(headers.authorization),
    });
    return DONE;
  });

  app.get('/me', async ({ user }) => ({ user }));

  app.post('/me/email', CORRECTION_RATE, async ({ user, body }) => {
    const { email } = readInput(addressSchema, body);
    return { user: await setAddress(app, user.id, email) };
  });

  app.post('/me/email/confirm', async ({ user, body }) => {
    const { code } = readInput(codeSchema, body);
    return { user: await confirmAddress(database, user, code) };
  });

  app.post('/me/tier', async ({ user, body }) => {
    const { tier } = readInput(tierSchema, body);
    await changeTier(database, user.id, tier);
    return { user: { ...user, tier } };
  });

  app.delete('/account', async ({ user, body }) => {
    readInput(accountDeletionSchema, body ?? {});
    await removeLetters(app.settings, user.email);
    await deleteAccount(database, user.id);
    await revokeAppleTokens(app);
    return DONE;
  });
};
