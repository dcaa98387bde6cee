import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { newId } from './records';

const CLIENT_ID = 'org.example.league';

/** What Apple would say of a new user who signed in with `rawNonce`. */
export const appleClaims = (rawNonce, fields = {}) => ({
  iss: 'https://appleid.apple.com',
  aud: CLIENT_ID,
  sub: newId(),
  exp: Math.floor(Date.now() / 1000) + 600,
  nonce: createHash('sha256').update(rawNonce).digest('hex'),
  ...fields,
});

/** Stands in for Apple: serves a key set on loopback and signs tokens with it. */
export const startAppleKeys = async () => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'one' }];
  const server = createServer(({ url }, response) => {
    response.statusCode = url === '/keys' ? 200 : 500;
    response.end(JSON.stringify({ keys }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    /** The settings that make a server trust these keys. */
    settings: {
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_KEYS_URL: `http://127.0.0.1:${server.address().port}/keys`,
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
