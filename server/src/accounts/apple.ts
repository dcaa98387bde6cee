import {
  LIMITS,
  refuse,
  registrationSchema,
  type SessionReply,
} from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { fingerprint } from '../access/secrets';
import { ApiError, readInput } from '../http/errors';
import { APPLE_ISSUER, keepAppleToken } from './appleTokens';
import { appleAuthId, createAccount, openSession } from './users';

const DEFAULT_NAME = 'Organizer';

const incomplete = 'Apple did not send a complete sign-in. Try again.';
const requestSchema = z.object(
  {
    identityToken: z.string(incomplete).min(1, incomplete),
    nonce: z.string(incomplete).min(1, incomplete),
    authorizationCode: z.string(incomplete).nullish(),
    // Apple sends the name once only, so a bad one must not cost the sign-in.
    displayName: registrationSchema.shape.displayName.catch(DEFAULT_NAME),
  },
  incomplete,
);

const claimsSchema = z.object({
  sub: z.string().min(1).max(LIMITS.email),
  nonce: z.string(),
  email: registrationSchema.shape.email.catch(''),
  email_verified: z.literal([true, 'true']).optional().catch(undefined),
});

const notAccepted = (): ApiError =>
  new ApiError(
    401,
    refuse('apple_refused', 'Apple could not confirm this sign-in. Try again.'),
  );

const APPLE_OFF = refuse(
  'apple_off',
  'Sign in with Apple is not set up on this server. Use an e-mail address and a password.',
);

const APPLE_UNREACHABLE = refuse(
  'apple_unreachable',
  'Apple cannot be reached right now. Try again soon.',
);

/** The handler of `POST /auth/apple`. It keeps Apple's keys between requests. */
export const createAppleSignIn = (
  app: FastifyInstance,
): ((body: unknown) => Promise<SessionReply>) => {
  const { settings, database } = app;
  const keys = createRemoteJWKSet(new URL(settings.APPLE_KEYS_URL));

  // A key set that cannot be fetched is not the user's fault, unlike a key that it lacks.
  const findKey = (
    ...token: Parameters<typeof keys>
  ): ReturnType<typeof keys> =>
    keys(...token).catch(error => {
      throw error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
        ? error
        : new ApiError(503, APPLE_UNREACHABLE);
    });

  return async body => {
    const { identityToken, nonce, authorizationCode, displayName } = readInput(
      requestSchema,
      body,
    );
    if (!settings.APPLE_CLIENT_ID) {
      throw new ApiError(422, APPLE_OFF);
    }
    const { payload } = await jwtVerify(identityToken, findKey, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: settings.APPLE_CLIENT_ID,
      requiredClaims: ['exp'],
    }).catch(error => {
      throw error instanceof ApiError ? error : notAccepted();
    });
    const claims = claimsSchema.safeParse(payload).data;
    // The phone's library gives Apple the SHA-256 of the nonce.
    if (claims?.nonce !== fingerprint(nonce)) {
      throw notAccepted();
    }
    const authId = appleAuthId(claims.sub);
    await createAccount(database, {
      authId,
      email: claims.email_verified ? claims.email : '',
      displayName,
      passwordHash: null,
      unconfirmed: 0,
    });
    const session = await openSession(database, authId);
    if (authorizationCode && settings.APPLE_PRIVATE_KEY) {
      await keepAppleToken(app, session.user.id, authorizationCode);
    }
    return session;
  };
};
