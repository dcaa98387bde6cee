import { serverForTests } from './support/server';

const server = serverForTests();

const AS_JSON = { 'content-type': 'application/json' };

test.each(['/auth/signin', '/me/tier', '/groups'])(
  'POST %s says what it wants in place of a missing or non-object body',
  async path => {
    const account = await server.signUp();
    for (const body of [undefined, null, 7, 'text', []]) {
      expect(await account.send('POST', path, body, AS_JSON)).toMatchObject({
        status: 400,
        body: { message: 'Send the fields as a JSON object.' },
      });
    }
  },
);

test('signing out needs no body, whatever the content type says', async () => {
  const account = await server.signUp();
  const reply = await account.send('POST', '/auth/signout', undefined, AS_JSON);
  expect(reply.status).toBe(200);
  expect((await account.get('/me')).status).toBe(401);
});
