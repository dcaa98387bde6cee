import {
  addCoorganizer,
  invite,
  newEmail,
} from '../../server/test/support/members';
import { accountPage, test } from '../accounts/fixtures';
import { createLeague, expect, signIn } from '../support';
import { shoot } from './shoot';

test('signing in', async ({ page, owner, mailbox }) => {
  const app = accountPage(page);
  await page.goto('/');
  await expect(app.button('Sign in')).toBeVisible();
  await shoot(page, 'sign-in');
  await app.fill({ 'E-mail': owner.email, Password: 'a wrong guess' });
  await app.tap('Sign in');
  await expect(app.alert('wrong')).toBeVisible();
  await shoot(page, 'sign-in-refused');
  await app.tap('New here? Create an account');
  await shoot(page, 'sign-up');
  await app.tap('Back');
  await app.tap('Forgot password?');
  await shoot(page, 'reset-address');
  await app.tap('Send code');
  await app.fill({ 'Six-digit code': await mailbox.codeFor(owner.email) });
  await shoot(page, 'reset-code');
  await app.tap('Continue');
  await expect(app.field('New password')).toBeVisible();
  await shoot(page, 'reset-password');
});

test('confirming an address', async ({ page, mailbox, newPhone }) => {
  const email = newEmail();
  const signUp = async (app: ReturnType<typeof accountPage>): Promise<void> => {
    await app.tap('New here? Create an account');
    await app.fill({
      'Your name': 'Olga',
      'E-mail': email,
      Password: 'long enough',
    });
    await app.tap('Create account');
    await mailbox.nextFor(email);
  };
  const app = accountPage(page);
  await page.goto('/');
  await signUp(app);
  await expect(app.heading('Confirm your e-mail')).toBeVisible();
  await shoot(page, 'confirm-address');
  await app.tap('Later');
  await app.tap('Settings');
  await shoot(page, 'settings-unconfirmed');

  const phone = await newPhone();
  await phone.goto('/');
  await signUp(accountPage(phone));
  await expect(accountPage(phone).field('Six-digit code')).toBeVisible();
  await shoot(phone, 'sign-up-held');
});

test('tiers, photos and settings', async ({ page, server }) => {
  const owner = await server.signUp({ tier: 'free' });
  const { group } = await createLeague(owner);
  const app = accountPage(page);
  await signIn(page, owner);
  await page.goto(`/app/groups/${group.id}/team`);
  await app.row('Add crest').click();
  await shoot(page, 'subscription-limit');
  await app.tap('Choose Pro');
  await app.choosePhoto('Add crest');
  await app.row('Change crest').scrollIntoViewIfNeeded();
  await shoot(page, 'photo-field');
  await page.goto('/app/subscription');
  await app.button('Restore purchases').scrollIntoViewIfNeeded();
  await shoot(page, 'subscription');
  await page.goto('/app/settings');
  await expect(app.heading('Settings')).toBeVisible();
  await shoot(page, 'settings');
  await app.tap('Delete account');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.button('Delete').click({ trial: true });
  await shoot(page, 'delete-account');
  await page.route('**/account', route => route.abort(), { times: 1 });
  await app.answer('Delete');
  await expect(app.alert('may or may not')).toBeVisible();
  await shoot(page, 'delete-unanswered');
  await app.answer('Delete');
  await expect(app.text('Your account was deleted.')).toBeVisible();
  await shoot(page, 'account-deleted');
});

test('members', async ({ page, server, owner, newPhone }) => {
  const { group } = await createLeague(owner);
  const member = await server.signUp({ displayName: 'Maria da Conceição' });
  await addCoorganizer(owner, group, member);
  const { link } = await invite(owner, group, 'joao.albuquerque@example.com');
  const app = accountPage(page);
  await signIn(page, owner);
  await app.openMembers(group);
  await shoot(page, 'members');
  await app.fill({ 'Invite by e-mail': 'ana@example.com' });
  await app.tap('Send invite');
  await expect(app.dialog).toBeVisible();
  await shoot(page, 'invite-sent');

  const phone = await newPhone();
  await phone.goto(link);
  await shoot(phone, 'invite-page');
  await phone.getByRole('link', { name: 'Open in the browser' }).click();
  await expect(accountPage(phone).button('Sign in to accept')).toBeVisible();
  await shoot(phone, 'invite');
  await signIn(phone, member);
  await accountPage(phone).openMembers(group);
  await shoot(phone, 'members-coorganizer');
});
