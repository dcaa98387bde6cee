import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { fingerprint } from '../../src/access/secrets';
import firstRelease from '../fixtures/first-release.json';
import { clientOf } from '../support/client';
import { newEmail } from '../support/members';
import { startServer } from '../support/server';
import { storesForTests } from '../support/storage';
import {
  movableClock,
  register,
  serverWithMailbox,
  signIn,
  statusCounts,
  times,
} from './support';

const server = serverWithMailbox({ MAIL_FROM: 'Club <club@example.org>' });
const newStore = storesForTests();
const clock = movableClock();

const NEW_PASSWORD = 'a brand new password';

const reset = body => server.nobody.post('/auth/reset', body);

const askForCode = async email => {
  await reset({ email });
  return server.mailbox.codeFor(email);
};

const another = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('a mailed code sets the password once and ends every session', async () => {
  const account = await register(server);
  const { email } = account;
  await reset({ email: ` ${email.toUpperCase()}` });
  const letter = await server.mailbox.nextFor(email);
  expect(letter.from.address).toBe('club@example.org');
  const [code] = /\d{6}/.exec(letter.text);

  const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
  expect((await reset({ email, code: spaced })).body).toEqual({ ok: true });
  expect((await account.get('/me')).status).toBe(200);

  const replies = await times(2, () =>
    reset({ email, code, password: NEW_PASSWORD }),
  );
  expect(statusCounts(replies)).toEqual({ 200: 1, 422: 1 });
  const { token } = replies.find(({ status }) => status === 200).body;
  const renewed = await clientOf(server.url, token).get('/me');
  expect(renewed.body.user).toEqual(account.user);
  expect((await account.get('/me')).status).toBe(401);
  expect((await signIn(server, email)).status).toBe(401);
  expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
});

test('no reply tells whether an address has an account', async () => {
  const { email } = await register(server);
  const stranger = newEmail();
  const answers = async fields =>
    (
      await Promise.all([
        reset({ email: stranger, ...fields }),
        reset({ email, ...fields }),
      ])
    ).map(({ status, body }) => ({ status, body }));

  const ok = { status: 200, body: { ok: true } };
  expect(await answers({})).toEqual([ok, ok]);
  const code = another(await server.mailbox.codeFor(email));
  const [unknown, known] = await answers({ code });
  expect(known.status).toBe(422);
  expect(unknown).toEqual(known);
  expect(server.mailbox.unread).toEqual([]);
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong tries the right code gives %i', async (tries, status) => {
  const { email } = await register(server);
  const code = await askForCode(email);
  await times(tries, () => reset({ email, code: another(code) }));
  expect((await reset({ email, code })).status).toBe(status);
  const last = await reset({ email, code, password: NEW_PASSWORD });
  expect(last.status).toBe(status);
});

test('a code lasts 15 minutes', async () => {
  const { email } = await register(server);
  const code = await askForCode(email);
  clock.passMinutes(14);
  expect((await reset({ email, code })).status).toBe(200);
  clock.passMinutes(1);
  expect((await reset({ email, code })).status).toBe(422);
});

test('a new code has five tries of its own, and asking too often is slowed', async () => {
  const { email } = await register(server);
  const first = await askForCode(email);
  await times(5, () => reset({ email, code: another(first) }));
  const code = await askForCode(email);
  expect((await reset({ email, code })).status).toBe(200);

  expect(statusCounts(await times(4, () => reset({ email })))).toEqual({
    200: 3,
    429: 1,
  });
  await times(3, () => server.mailbox.nextFor(email));
});

test('a password without a code, or too short, changes nothing', async () => {
  const { email } = await register(server);
  const code = await askForCode(email);
  expect((await reset({ email, password: NEW_PASSWORD })).status).toBe(400);
  expect((await reset({ email, code, password: 'short' })).status).toBe(400);
  expect((await signIn(server, email)).status).toBe(200);
  expect((await reset({ email, code })).status).toBe(200);
});

test("a reset lets the owner in while someone else's guesses keep sign-in slowed", async () => {
  const { email } = await register(server);
  await times(5, () => signIn(server, email, 'a wrong guess'));
  await reset({ email, code: await askForCode(email), password: NEW_PASSWORD });
  expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
});

test('an account of the first release counts as confirmed, and keeps the code that it was sent', async () => {
  const { DATA_DIR } = await newStore();
  const file = join(DATA_DIR, 'league.sqlite');
  copyFileSync(join(__dirname, '../fixtures/first-release.sqlite'), file);
  const old = new Sqlite(file);
  old
    .prepare('insert or replace into resetCodes select id, ?, ?, 0 from users')
    .run(fingerprint('123456'), Date.now() + 600_000);
  old.close();

  const upgraded = await startServer({ DATA_DIR, DATABASE_URL: '' });
  const { user } = await upgraded.nobody
    .must('POST', '/auth/reset', {
      email: firstRelease.email,
      code: '123456',
      password: NEW_PASSWORD,
    })
    .finally(upgraded.stop);
  expect(user.email).toBe(firstRelease.email);
  expect(user).not.toHaveProperty('emailUnconfirmed');
});
