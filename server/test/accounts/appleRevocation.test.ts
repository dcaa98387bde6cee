import { readSettings } from '../../src/settings';
import { appleClaims, startAppleKeys } from '../support/apple';
import { clientOf } from '../support/client';
import { everythingStored } from '../support/history';
import { startServer } from '../support/server';

let apple;
let server;
let logged;

const start = async settings => {
  server = await startServer(settings);
  logged = jest.spyOn(server.app.log, 'error').mockImplementation();
};

beforeEach(async () => {
  apple = await startAppleKeys();
});

afterEach(async () => {
  await server?.stop();
  server = undefined;
  apple.stop();
});

const signIn = async (authorizationCode = apple.authorize()) => {
  const { token } = await server.nobody.must('POST', '/auth/apple', {
    identityToken: await apple.sign(appleClaims('nonce')),
    nonce: 'nonce',
    authorizationCode,
  });
  return clientOf(server.url, token);
};

const remove = account =>
  account.must('DELETE', '/account', { confirm: 'DELETE' });

test("deleting an account revokes its Apple token, and nobody else's", async () => {
  await start({ ...apple.settings, ...apple.publisherKey });
  const leaver = await signIn();
  await signIn();
  const [revoked, kept] = apple.validTokens;

  await remove(leaver);
  expect([...apple.validTokens]).toEqual([kept]);
  expect(await everythingStored(server.database)).not.toContain(revoked);
  expect(logged).not.toHaveBeenCalled();
});

test('an account is deleted while Apple is down, and its token is revoked later', async () => {
  await start({ ...apple.settings, ...apple.publisherKey });
  const leaver = await signIn();
  apple.setDown(true);
  await remove(leaver);
  expect(apple.validTokens.size).toBe(1);
  expect(logged).toHaveBeenCalledTimes(1);

  apple.setDown(false);
  await remove(await server.signUp());
  expect(apple.validTokens.size).toBe(0);
});

test.each([
  ['invalid_grant', {}, 'an old code'],
  ['invalid_client', { APPLE_KEY_ID: 'ANOTHERKEY' }, undefined],
])('%s is logged, and does not cost the sign-in', async (error, set, code) => {
  await start({ ...apple.settings, ...apple.publisherKey, ...set });
  await remove(await signIn(code));
  expect(logged.mock.calls).toEqual([
    [{ cause: expect.stringContaining(error) }, expect.any(String)],
  ]);
});

test("without the publisher's key no token is asked for", async () => {
  await start(apple.settings);
  await signIn();
  expect(apple.validTokens.size).toBe(0);
  expect(logged).not.toHaveBeenCalled();
});

test.each([
  [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'must be the text of the .p8 file'],
  [{ APPLE_TEAM_ID: '' }, 'needs APPLE_KEY_ID, APPLE_TEAM_ID'],
])('%j stops the start', (change, message) => {
  expect(() =>
    readSettings({ ...apple.settings, ...apple.publisherKey, ...change }),
  ).toThrow(`APPLE_PRIVATE_KEY ${message}`);
});
