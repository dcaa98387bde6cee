import type { FastifyInstance } from 'fastify';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Settings } from '../settings';

export const APPLE_ISSUER = 'https://appleid.apple.com';

/** Sign-in and deletion wait for Apple, and must be answered before the phone gives up. */
const APPLE_TIMEOUT_MS = 5000;

const grantSchema = z.object({ refresh_token: z.string().min(1) });

/** Apple's `token` and `revoke` endpoints lie beside its `keys`. */
const callApple = async (
  settings: Settings,
  endpoint: 'token' | 'revoke',
  fields: Record<string, string>,
): Promise<Response> => {
  const { APPLE_CLIENT_ID = '', APPLE_PRIVATE_KEY } = settings;
  if (!APPLE_PRIVATE_KEY) {
    throw new Error('APPLE_PRIVATE_KEY is not set');
  }
  const secret = await new SignJWT({
    iss: settings.APPLE_TEAM_ID,
    sub: APPLE_CLIENT_ID,
    aud: APPLE_ISSUER,
  })
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(APPLE_PRIVATE_KEY);
  const response = await fetch(new URL(endpoint, settings.APPLE_KEYS_URL), {
    method: 'POST',
    body: new URLSearchParams({
      client_id: APPLE_CLIENT_ID,
      client_secret: secret,
      ...fields,
    }),
    signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
  });
  if (!response.ok) {
    const answer = (await response.text()).slice(0, 200);
    throw new Error(`Apple answered ${response.status} ${answer}`);
  }
  return response;
};

/** Trades a sign-in's code for the token to revoke one day. A failure does not cost the sign-in. */
export const keepAppleToken = async (
  { settings, database, log }: FastifyInstance,
  userId: string,
  code: string,
): Promise<void> => {
  try {
    const fields = { code, grant_type: 'authorization_code' };
    const response = await callApple(settings, 'token', fields);
    const token = grantSchema.parse(await response.json()).refresh_token;
    await database
      .insertInto('appleTokens')
      .values({ token, userId })
      .onConflict(conflict => conflict.column('userId').doUpdateSet({ token }))
      .execute();
  } catch (error) {
    log.error({ cause: String(error) }, 'Apple gave no token to revoke later');
  }
};

/** Revokes the tokens of deleted accounts. After a failure the rest wait for the next call. */
export const revokeAppleTokens = async ({
  settings,
  database,
  log,
}: FastifyInstance): Promise<void> => {
  try {
    const orphans = await database
      .selectFrom('appleTokens')
      .select('token')
      .where('userId', 'is', null)
      .execute();
    for (const { token } of orphans) {
      const fields = { token, token_type_hint: 'refresh_token' };
      await callApple(settings, 'revoke', fields);
      await database
        .deleteFrom('appleTokens')
        .where('token', '=', token)
        .execute();
    }
  } catch (error) {
    log.error({ cause: String(error) }, 'An Apple token is not revoked yet');
  }
};
