import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { clientOf } from '../support/client';
import { newEmail } from '../support/members';
import { newId } from '../support/records';
import { startServer } from '../support/server';
import { register, signIn } from './support';

const CLIENT_ID = 'org.example.league';
const NONCE = 'the raw nonce';

let keys;
let otherKeys;
let keyServer;
let server;

/** Every server here gets its keys from loopback. */
const serverWith = (path, environment = { APPLE_CLIENT_ID: CLIENT_ID }) =>
  startServer({
    APPLE_KEYS_URL: `http://127.0.0.1:${keyServer.address().port}${path}`,
    ...environment,
  });

beforeAll(async () => {
  keys = await generateKeyPair('RS256');
  otherKeys = await generateKeyPair('RS256');
  const key = { ...(await exportJWK(keys.publicKey)), kid: 'one' };
  keyServer = createServer(({ url }, response) => {
    response.statusCode = url === '/keys' ? 200 : 500;
    response.end(JSON.stringify({ keys: [key] }));
  });
  await once(keyServer.listen(0, '127.0.0.1'), 'listening');
  server = await serverWith('/keys');
}, 60_000);

afterAll(async () => {
  await server.stop();
  keyServer.closeAllConnections();
  keyServer.close();
});

const claims = (fields = {}) => ({
  iss: 'https://appleid.apple.com',
  aud: CLIENT_ID,
  sub: newId(),
  exp: Math.floor(Date.now() / 1000) + 600,
  nonce: createHash('sha256').update(NONCE).digest('hex'),
  ...fields,
});

const aToken = (fields = {}, { key = keys.privateKey, ...header } = {}) =>
  new SignJWT(claims(fields))
    .setProtectedHeader({ alg: 'RS256', kid: 'one', ...header })
    .sign(key);

const present = async (token, fields = {}, target = server) =>
  target.nobody.post('/auth/apple', {
    identityToken: await token,
    nonce: NONCE,
    ...fields,
  });

test('the first sign-in makes the account, and later ones find it without name or e-mail', async () => {
  const sub = newId();
  const first = await present(
    aToken({ sub, email: 'Ana@Example.com', email_verified: 'true' }),
    { displayName: 'Ana Lima' },
  );
  expect(first.body.user).toMatchObject({
    email: 'ana@example.com',
    displayName: 'Ana Lima',
    tier: 'free',
  });
  const { body } = await present(aToken({ sub }));
  const me = await clientOf(server.url, body.token).get('/me');
  expect(me.body.user).toEqual(first.body.user);
});

test('an address counts only when Apple vouches for it', async () => {
  const email = newEmail();
  const replies = await Promise.all([
    present(aToken({ email, email_verified: true })),
    present(aToken({ email, email_verified: 'false' })),
    present(aToken(), { email }),
  ]);
  expect(replies.map(({ body }) => body.user.email)).toEqual([email, '', '']);
});

test('it is never joined to a password account with the same address', async () => {
  const { email, user } = await register(server);
  const { body } = await present(aToken({ email, email_verified: true }));
  expect(body.user.id).not.toBe(user.id);
  expect((await signIn(server, email)).body.user.id).toBe(user.id);
});

test.each([
  ['another issuer', () => aToken({ iss: 'https://example.com' })],
  ['another app', () => aToken({ aud: 'org.example.other' })],
  ['a past expiry', () => aToken({ exp: 1_000_000 })],
  ['no expiry', () => aToken({ exp: undefined })],
  ['no subject', () => aToken({ sub: undefined })],
  ['no nonce', () => aToken({ nonce: undefined })],
  ['the nonce unhashed', () => aToken({ nonce: NONCE })],
  ['an unknown key id', () => aToken({}, { kid: 'two' })],
  ['another signature', () => aToken({}, { key: otherKeys.privateKey })],
  [
    'a shared secret',
    () => aToken({}, { alg: 'HS256', key: Buffer.alloc(32) }),
  ],
  ['no signature', () => new UnsecuredJWT(claims()).encode()],
  ['no form at all', () => 'not a token'],
])('a token with %s is refused', async (_, token) => {
  const { status, body } = await present(token());
  expect([status, body.code]).toEqual([401, 'apple_refused']);
});

test.each([
  ['its keys cannot be fetched', ['/down'], 503, 'apple_unreachable'],
  ['it has no client id', ['/keys', {}], 422, 'apple_off'],
])('the server says so when %s', async (_, setup, status, code) => {
  const other = await serverWith(...setup);
  const reply = await present(aToken(), {}, other).finally(other.stop);
  expect([reply.status, reply.body.code]).toEqual([status, code]);
});
