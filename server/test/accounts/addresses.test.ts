import { newEmail } from '../support/members';
import { aGroup } from '../support/records';
import { startServer } from '../support/server';
import {
  PASSWORD,
  register,
  serverWithMailbox,
  signIn,
  signUp,
  statusCounts,
  times,
} from './support';

const server = serverWithMailbox();

const confirm = (account, code) => account.post('/me/email/confirm', { code });
const another = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
const reset = body => server.nobody.post('/auth/reset', body);

test('whoever holds a mistyped address gets no reset, and the account moves to the right one', async () => {
  const account = await signUp(server);
  const { email: mistyped } = account;
  expect(account.user.emailUnconfirmed).toBe(true);
  const strayCode = await server.mailbox.codeFor(mistyped);

  expect((await reset({ email: mistyped })).body).toEqual({ ok: true });
  const password = 'not my account';
  const taking = await reset({ email: mistyped, code: strayCode, password });
  expect(taking.status).toBe(422);

  const email = newEmail();
  await account.must('POST', '/me/email', { email: ` ${email.toUpperCase()}` });
  const code = await server.mailbox.codeFor(email);
  expect(server.mailbox.unread).toEqual([]);
  expect((await confirm(account, strayCode)).status).toBe(422);
  const { user } = (await confirm(account, code)).body;
  expect(user).toEqual({
    ...account.user,
    email,
    authId: expect.any(String),
    emailUnconfirmed: undefined,
  });
  expect((await confirm(account, code)).body.user).toEqual(user);

  expect((await signIn(server, email)).body.user).toEqual(user);
  expect((await signIn(server, mistyped)).status).toBe(401);
  await reset({ email });
  expect((await server.mailbox.nextFor(email)).subject).toContain('reset');
});

test('a code allows five wrong tries, and asking for more is slowed', async () => {
  const account = await signUp(server);
  const { email } = account;
  const code = await server.mailbox.codeFor(email);
  await times(5, () => confirm(account, another(code)));
  expect((await confirm(account, code)).status).toBe(422);

  const replies = await times(5, () => account.post('/me/email', { email }));
  expect(statusCounts(replies)).toEqual({ 200: 4, 429: 1 });
});

test("a correction cannot take another account's address, nor change a confirmed one", async () => {
  const [confirmed, account] = [await register(server), await signUp(server)];
  const taken = await account.post('/me/email', { email: confirmed.email });
  const fixed = await confirmed.post('/me/email', { email: newEmail() });
  expect([taken.body.code, fixed.body.code]).toEqual([
    'email_taken',
    'already_confirmed',
  ]);
});

test('the holder of an address that someone else gave signs up with a code, and gets nothing of theirs', async () => {
  const earlier = await signUp(server);
  const { email } = earlier;
  const group = await earlier.save('groups', aGroup());
  const strayCode = await server.mailbox.codeFor(email);

  await expect(signUp(server, { email })).rejects.toThrow('email_unconfirmed');
  const code = await server.mailbox.codeFor(email);
  await expect(signUp(server, { email, code: another(code) })).rejects.toThrow(
    'wrong_code',
  );
  const holder = await signUp(server, { email, code });
  expect(holder.user.emailUnconfirmed).toBeUndefined();
  expect((await holder.pull()).groupIds).toEqual([]);
  expect((await signIn(server, email)).body.user).toEqual(holder.user);

  expect((await confirm(earlier, strayCode)).status).toBe(422);
  expect(await earlier.pull()).toMatchObject({
    groupIds: [group.id],
    user: { email: '', emailUnconfirmed: true },
  });
  const own = newEmail();
  await earlier.must('POST', '/me/email', { email: own });
  expect((await signIn(server, own)).body.user.id).toBe(earlier.user.id);
});

test('with no mail server sign-up is one step, and that account counts as confirmed later', async () => {
  const { DATA_DIR, DATABASE_URL } = server.settings;
  const plain = await startServer({ DATA_DIR, DATABASE_URL });
  const { email, user } = await signUp(plain).finally(plain.stop);
  expect(user).not.toHaveProperty('emailUnconfirmed');

  await reset({ email });
  const code = await server.mailbox.codeFor(email);
  const { body } = await reset({ email, code, password: PASSWORD });
  expect(body.user).toEqual(user);
});
