import { newEmail } from '../../server/test/support/members';
import { expect, signIn, reloadAt } from '../support';
import { accountPage, test } from './fixtures';

const password = 'long enough';

const signUp = async (page, email) => {
  const app = accountPage(page);
  await page.goto('/app/sign-up');
  await app.fill({ 'Your name': 'Olga', 'E-mail': email, Password: password });
  await app.tap('Create account');
  return app;
};

test('a mistyped address is shown, can wait, and is corrected from Settings', async ({
  page,
  mailbox,
  newPhone,
}) => {
  const [mistyped, email] = [newEmail(), newEmail()];
  const app = await signUp(page, mistyped);
  await expect(app.text(`sent to ${mistyped}`)).toBeVisible();
  await app.tap('Later');
  await reloadAt(page, 'groups');
  await app.tap('Settings');
  await app.row('Confirm your e-mail').click();
  await app.tap('Correct the address');
  await app.fill({ 'E-mail': email });
  await app.tap('Send code');

  await expect(app.text(`sent to ${email}`)).toBeVisible();
  await app.fill({ 'Six-digit code': await mailbox.codeFor(mistyped) });
  await app.tap('Continue');
  await expect(app.alert('That code is wrong')).toBeVisible();
  await app.fill({ 'Six-digit code': await mailbox.codeFor(email) });
  await app.tap('Continue');
  await expect(app.heading('Settings')).toBeVisible();
  await expect(app.text(email)).toBeVisible();
  await expect(app.row('Confirm your e-mail')).toHaveCount(0);
  await signIn(await newPhone(), { email, password });
});

test('an address that someone else gave goes to its holder, and they are asked for their own', async ({
  page,
  mailbox,
  newPhone,
}) => {
  const email = newEmail();
  const earlier = await signUp(await newPhone(), email);
  await earlier.tap('Later');
  await mailbox.nextFor(email);
  const app = await signUp(page, email);
  await expect(app.alert('never confirmed it')).toBeVisible();
  await app.fill({ 'Six-digit code': await mailbox.codeFor(email) });
  await app.tap('Create account');
  await expect(app.heading('Create your first group')).toBeVisible();

  await earlier.tap('Settings');
  await expect(earlier.text('No e-mail address')).toBeVisible();
  await earlier.row('Sign out').click();
  await expect(earlier.text('Give your own before you sign out')).toBeVisible();
});
