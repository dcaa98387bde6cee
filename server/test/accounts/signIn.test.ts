import { clientOf } from '../support/client';
import { newEmail } from '../support/members';
import { serverForTests, startServer } from '../support/server';
import {
  movableClock,
  PASSWORD,
  register,
  signIn,
  statusCounts,
  times,
} from './support';

const server = serverForTests();
const clock = movableClock();

describe('sign-up', () => {
  test('gives a session and a Free user with only the public fields', async () => {
    const account = await register(server, {
      email: '  Zoë.Silva@Example.COM '.normalize('NFD'),
      displayName: ' Zoë  Silva ',
      tier: 'premium',
    });
    expect((await account.get('/me')).body.user).toEqual({
      id: expect.stringMatching(/^[a-z\d]{16,40}$/i),
      authId: expect.any(String),
      email: 'zoë.silva@example.com',
      displayName: 'Zoë Silva',
      tier: 'free',
      createdAt: account.user.createdAt,
    });
  });

  test.each([
    [{ email: 'sam' }, 'Enter an e-mail address'],
    [{ email: 'a@example.com\r\nBcc: b@example.com' }, 'Enter an e-mail'],
    [{ password: 'short' }, 'at least 8 characters'],
    [{ password: 'x'.repeat(201) }, 'at most 200 characters'],
    [{ displayName: '   ' }, 'Your name is required'],
  ])('names the fault in %j', async (fields, message) => {
    await expect(register(server, fields)).rejects.toThrow(
      new RegExp(`400 .*${message}`),
    );
  });

  test('makes one account when an address signs up several times at once', async () => {
    const email = newEmail();
    const replies = await times(4, index =>
      server.nobody.post('/auth/signup', {
        email: index % 2 ? email.toUpperCase() : email,
        password: PASSWORD,
        displayName: 'Sam',
      }),
    );
    expect(statusCounts(replies)).toEqual({ 200: 1, 422: 3 });
  });

  test('stores neither the password nor the token', async () => {
    const { token } = await register(server);
    const stored = JSON.stringify([
      await server.database.selectFrom('users').selectAll().execute(),
      await server.database.selectFrom('sessions').selectAll().execute(),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(token);
  });
});

describe('sign-in', () => {
  test('ignores the case of the address and how accents were typed', async () => {
    const password = 'coração valente';
    const { email, user } = await register(server, { password });
    const reply = await signIn(
      server,
      ` ${email.toUpperCase()} `,
      password.normalize('NFD'),
    );
    expect(reply.body.user).toEqual(user);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await register(server);
    const wrong = await signIn(server, email, 'not the password');
    const unknown = await signIn(server, newEmail());
    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(unknown.body).toEqual(wrong.body);
  });

  test('sign-out ends that session only', async () => {
    const first = await register(server);
    const { body } = await signIn(server, first.email);
    await first.must('POST', '/auth/signout');
    expect((await first.get('/me')).status).toBe(401);
    expect((await clientOf(server.url, body.token).get('/me')).status).toBe(
      200,
    );
  });
});

describe('repeated wrong passwords', () => {
  const guess = (email, count, target = server) =>
    times(count, () => signIn(target, email, 'a wrong guess'));

  test('get five answers even when sent at once, then a wait that doubles', async () => {
    const { email } = await register(server);
    expect(statusCounts(await guess(email, 8))).toEqual({ 401: 5, 429: 3 });
    expect((await signIn(server, email)).body.message).toBe(
      'Too many attempts. Try again in a minute.',
    );

    clock.passMinutes(1);
    expect(statusCounts(await guess(email, 2))).toEqual({ 401: 1, 429: 1 });
    expect((await signIn(server, email)).body.message).toContain('2 minutes');

    clock.passMinutes(2);
    expect((await signIn(server, email)).status).toBe(200);
    expect(statusCounts(await guess(email, 5))).toEqual({ 401: 5 });
  });

  test('slow an address with no account alike, and no other address', async () => {
    const { email } = await register(server);
    expect(statusCounts(await guess(newEmail(), 6))).toEqual({
      401: 5,
      429: 1,
    });
    expect((await signIn(server, email)).status).toBe(200);
  });

  test('are counted together by two servers on one database', async () => {
    const { DATA_DIR, DATABASE_URL } = server.settings;
    const { email } = await register(server);
    const second = await startServer({ DATA_DIR, DATABASE_URL });
    try {
      await guess(email, 3);
      await guess(email, 2, second);
      expect((await signIn(server, email)).status).toBe(429);
      expect((await signIn(second, email)).status).toBe(429);
    } finally {
      await second.stop();
    }
  });

  test('are forgotten after a day', async () => {
    const email = newEmail();
    await guess(email, 5);
    clock.passMinutes(24 * 60 + 1);
    expect(statusCounts(await guess(email, 6))).toEqual({ 401: 5, 429: 1 });
  });

  test('do not include right ones, however many come at once', async () => {
    const { email } = await register(server);
    const replies = await times(8, () => signIn(server, email));
    expect(statusCounts(replies)).toEqual({ 200: 8 });
  });
});

test('a reported tier is kept, and an unknown one is refused', async () => {
  const account = await register(server);
  const { user } = await account.must('POST', '/me/tier', { tier: 'pro' });
  expect(user.tier).toBe('pro');
  expect((await account.post('/me/tier', { tier: 'gold' })).status).toBe(400);
  expect((await account.get('/me')).body.user).toEqual(user);
});
