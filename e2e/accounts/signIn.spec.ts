import { clientOf } from '../../server/test/support/client';
import { newEmail } from '../../server/test/support/members';
import { reportPage } from '../editor/reportPage';
import { expectStored } from '../setup/setupPage';
import { createLeague, expect, signIn, reloadAt } from '../support';
import { accountPage, test } from './fixtures';

test('a newcomer signs up, confirms, stays signed in after a restart, and signs out', async ({
  page,
  server,
  mailbox,
}) => {
  const app = accountPage(page);
  const email = newEmail();
  await page.goto('/');
  await app.tap('New here? Create an account');
  await app.fill({ 'E-mail': 'olga', Password: 'short' });
  await app.tap('Create account');
  await expect(page.getByRole('alert')).toHaveText([
    'Your name is required.',
    'Enter an e-mail address, such as name@example.com.',
    'Password must have at least 8 characters.',
  ]);

  await app.fill({
    'Your name': 'Olga',
    'E-mail': ` ${email.toUpperCase()} `,
    Password: 'long enough',
  });
  await page.keyboard.press('Enter');
  await app.fill({ 'Six-digit code': await mailbox.codeFor(email) });
  await app.tap('Continue');
  await expect(app.heading('Create your first group')).toBeVisible();

  await reloadAt(page, 'groups');
  await app.tap('Settings');
  await expect(app.text(email)).toBeVisible();
  await expect(app.row('Confirm your e-mail')).toHaveCount(0);
  const ended = page.waitForResponse('**/auth/signout');
  await app.tap('Sign out');
  const { authorization } = (await ended).request().headers();
  expect((await server.nobody.get('/me', { authorization })).status).toBe(401);
  await page.reload();
  await expect(app.button('Sign in')).toBeVisible();
});

test('each refusal shows in the form, which keeps what was typed', async ({
  page,
  context,
  owner,
}) => {
  const app = accountPage(page);
  await page.goto('/');
  await app.fill({ 'E-mail': owner.email });
  await page.keyboard.press('Enter');
  await expect(app.field('Password')).toBeFocused();
  await page.keyboard.insertText('not the password');
  await page.keyboard.press('Enter');
  await expect(app.alert('or the password is wrong')).toBeVisible();

  await context.setOffline(true);
  await app.tap('Sign in');
  await expect(app.alert('The server cannot be reached')).toBeVisible();
  await expect(app.field('E-mail')).toHaveValue(owner.email);
  await context.setOffline(false);

  await app.tap('New here? Create an account');
  await app.fill({
    'Your name': 'Sam',
    'E-mail': owner.email,
    Password: 'long enough',
  });
  await app.tap('Create account');
  await expect(app.alert('already has an account')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({
  page,
  owner,
  mailbox,
  newPhone,
}) => {
  const app = accountPage(page);
  const password = 'a brand new password';
  await page.goto('/');
  await app.fill({ 'E-mail': owner.email });
  await app.tap('Forgot password?');
  await app.tap('Send code');
  const first = await mailbox.codeFor(owner.email);

  await app.fill({
    'Six-digit code': first === '000000' ? '000001' : '000000',
  });
  await app.tap('Continue');
  await expect(app.alert('That code is wrong')).toBeVisible();
  await app.tap('Send a new code');
  await app.fill({ 'Six-digit code': await mailbox.codeFor(owner.email) });
  await app.tap('Continue');
  await app.fill({ 'New password': password });
  await app.tap('Save and sign in');

  await expect(app.heading('Groups')).toBeVisible();
  expect((await owner.get('/me')).status).toBe(401);
  await signIn(await newPhone(), { email: owner.email, password });
});

test('a code is still good after Back, and after a restart', async ({
  page,
  owner,
  mailbox,
}) => {
  const app = accountPage(page);
  await page.goto('/');
  await app.fill({ 'E-mail': owner.email });
  await app.tap('Forgot password?');
  await app.tap('Send code');
  const code = await mailbox.codeFor(owner.email);
  await expect(app.field('Six-digit code')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Reset password')).toBeVisible();
  await reloadAt(page, 'password-reset');
  await app.tap('I already have a code');
  await app.fill({ 'Six-digit code': code });
  await app.tap('Continue');
  await expect(app.field('New password')).toBeVisible();
});

for (const where of ['signed out', 'signed in as someone else']) {
  test(`the e-mail's link resets the password on a phone that is ${where}`, async ({
    page,
    server,
    owner,
    mailbox,
  }) => {
    const app = accountPage(page);
    const { group } = await createLeague(owner);
    if (where !== 'signed out') {
      await signIn(page, await server.signUp());
    }
    await server.nobody.must('POST', '/auth/reset', { email: owner.email });
    await page.goto(await mailbox.linkFor(owner.email));
    await page.getByRole('link', { name: 'Open in the browser' }).click();
    await app.fill({ 'New password': 'a brand new password' });
    await app.tap('Save and sign in');
    await expect(app.row(group.name)).toBeVisible();
  });
}

test('an ended session keeps recording, and signing in again sends the queue', async ({
  page,
  server,
  owner,
  mailbox,
}) => {
  const app = accountPage(page);
  const report = reportPage(page);
  const { email } = owner;
  const password = 'set on another phone';
  const { match } = await createLeague(owner);
  await signIn(page, owner);
  await report.open(match);

  await server.nobody.must('POST', '/auth/reset', { email });
  const code = await mailbox.codeFor(email);
  const { token } = await server.nobody.must('POST', '/auth/reset', {
    email,
    code,
    password,
  });
  await expect(app.button('Sign in again')).toBeVisible();
  await report.record('goal', 'A1');
  await page.reload();
  await expect(report.score).toHaveText('1–0');

  await app.tap('Sign in again – 1 change pending');
  await app.fill({ Password: owner.password });
  await app.tap('Sign in');
  await expect(app.alert('or the password is wrong')).toBeVisible();
  await app.fill({ Password: password });
  await app.tap('Sign in');

  await expect(report.score).toBeVisible();
  await expectStored(clientOf(server.url, token), 'matches', { homeGoals: 1 });
  await expect(app.button(/Sign in again/)).toHaveCount(0);
});
