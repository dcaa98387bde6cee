import { generateKeyPair, UnsecuredJWT } from 'jose';
import { appleClaims, startAppleKeys } from '../support/apple';
import { clientOf } from '../support/client';
import { newEmail } from '../support/members';
import { newId } from '../support/records';
import { startServer } from '../support/server';
import { register, signIn } from './support';

const NONCE = 'the raw nonce';

let apple;
let otherKeys;
let server;

beforeAll(async () => {
  apple = await startAppleKeys();
  otherKeys = await generateKeyPair('RS256');
  server = await startServer(apple.settings);
}, 60_000);

afterAll(async () => {
  await server.stop();
  apple.stop();
});

const aToken = (fields = {}, header = {}) =>
  apple.sign(appleClaims(NONCE, fields), header);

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
  ['no signature', () => new UnsecuredJWT(appleClaims(NONCE)).encode()],
  ['no form at all', () => 'not a token'],
])('a token with %s is refused', async (_, token) => {
  const { status, body } = await present(token());
  expect([status, body.code]).toEqual([401, 'apple_refused']);
});

test.each([
  [
    'its keys cannot be fetched',
    () => ({ APPLE_KEYS_URL: `${apple.settings.APPLE_KEYS_URL}/down` }),
    [503, 'apple_unreachable'],
  ],
  ['it has no client id', () => ({ APPLE_CLIENT_ID: '' }), [422, 'apple_off']],
])('the server says so when %s', async (_, change, answer) => {
  const other = await startServer({ ...apple.settings, ...change() });
  const reply = await present(aToken(), {}, other).finally(other.stop);
  expect([reply.status, reply.body.code]).toEqual(answer);
});
