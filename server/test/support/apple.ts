import { createHash, generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { newId } from './records';

const CLIENT_ID = 'org.example.league';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';
const SIX_MONTHS = 15_777_000;

/** What Apple would say of a new user who signed in with `rawNonce`. */
export const appleClaims = (rawNonce, fields = {}) => ({
  iss: 'https://appleid.apple.com',
  aud: CLIENT_ID,
  sub: newId(),
  exp: Math.floor(Date.now() / 1000) + 600,
  nonce: createHash('sha256').update(rawNonce).digest('hex'),
  ...fields,
});

/** Apple's documented demands on a client secret. */
const isClientSecret = (secret, publicKey) =>
  jwtVerify(secret, publicKey, {
    algorithms: ['ES256'],
    issuer: TEAM_ID,
    subject: CLIENT_ID,
    audience: 'https://appleid.apple.com',
    requiredClaims: ['iat', 'exp'],
  }).then(
    ({ payload, protectedHeader }) =>
      protectedHeader.kid === KEY_ID && payload.exp - payload.iat <= SIX_MONTHS,
    () => false,
  );

/** Stands in for Apple on loopback: signs tokens, and serves `keys`, `token` and `revoke`. */
export const startAppleKeys = async () => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'one' }];
  const publisher = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const codes = new Set();
  const validTokens = new Set();
  let isDown = false;

  const endpoints = {
    '/token': ({ grant_type, code }) => {
      if (grant_type !== 'authorization_code') {
        return [400, { error: 'unsupported_grant_type' }];
      }
      if (!codes.delete(code)) {
        return [400, { error: 'invalid_grant' }];
      }
      const refresh_token = newId();
      validTokens.add(refresh_token);
      const access = { access_token: newId(), token_type: 'Bearer' };
      return [200, { ...access, expires_in: 3600, refresh_token }];
    },
    '/revoke': ({ token, token_type_hint }) => {
      if (!token || token_type_hint !== 'refresh_token') {
        return [400, { error: 'invalid_request' }];
      }
      validTokens.delete(token);
      return [200];
    },
  };

  const answer = async request => {
    const { url, method, headers } = request;
    if (url === '/keys') {
      return [200, { keys }];
    }
    if (isDown || !endpoints[url]) {
      return [500];
    }
    if (method !== 'POST' || !/form-urlencoded/.test(headers['content-type'])) {
      return [400, { error: 'invalid_request' }];
    }
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    return form.client_id === CLIENT_ID &&
      (await isClientSecret(form.client_secret, publisher.publicKey))
      ? endpoints[url](form)
      : [400, { error: 'invalid_client' }];
  };

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request);
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    /** The settings that make a server trust these keys. */
    settings: {
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_KEYS_URL: `http://127.0.0.1:${server.address().port}/keys`,
    },
    /** The further settings that let a server get and revoke tokens. */
    publisherKey: {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: publisher.privateKey.export({
        type: 'pkcs8',
        format: 'pem',
      }),
    },
    /** A single-use code, as a phone gets at each sign-in. */
    authorize: () => {
      const code = newId();
      codes.add(code);
      return code;
    },
    validTokens,
    setDown: down => {
      isDown = down;
    },
    sign: (claims, { key = privateKey, ...header } = {}) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256', kid: 'one', ...header })
        .sign(key),
    stop: () => {
      server.closeAllConnections();
      server.close();
    },
  };
};
