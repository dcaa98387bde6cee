import {
  addCoorganizer,
  invite,
  newEmail,
} from '../../server/test/support/members';
import { reportPage } from '../editor/reportPage';
import { expectStored } from '../setup/setupPage';
import { anEvent, createLeague, expect, signIn } from '../support';
import { accountPage, test } from './fixtures';

test('an invited newcomer signs up, gets the history, records, and is removed', async ({
  page,
  owner,
  mailbox,
  newPhone,
}) => {
  const { group, match, a1 } = await createLeague(owner);
  await owner.save('events', anEvent(match, 'goal', a1));
  const email = newEmail();
  const app = accountPage(page);
  await signIn(page, owner);
  await app.openMembers(group);
  await app.fill({ 'Invite by e-mail': email });
  await app.tap('Send invite');
  const link = await mailbox.linkFor(email);
  await expect(app.dialog).toContainText('Invite sent');
  await expect(app.dialog).toContainText(link);
  await app.answer('Close');
  await expect(app.row(email)).toContainText('Invited');

  const phone = await newPhone();
  const guest = accountPage(phone);
  await phone.goto(link);
  await phone.getByRole('link', { name: 'Open in the browser' }).click();
  await guest.tap('Create an account');
  await guest.fill({
    'Your name': 'Caio',
    'E-mail': email,
    Password: 'long enough',
  });
  await guest.tap('Create account');
  await guest.fill({ 'Six-digit code': await mailbox.codeFor(email) });
  await guest.tap('Continue');
  await guest.tap('Accept invite');
  await expect(guest.heading(group.name)).toBeVisible();

  await guest.tab('Members');
  await expect(guest.text('Caio (you)')).toBeVisible();
  await expect(guest.field('Invite by e-mail')).toHaveCount(0);
  await expect(guest.button(/^Remove|Edit group/)).toHaveCount(0);

  await phone.goto(`/app/athletes/${a1.id}`);
  await expect(guest.button('Share player card')).toBeVisible();
  await expect(guest.button('Edit athlete')).toHaveCount(0);

  const report = reportPage(phone);
  await report.open(match);
  await expect(report.score).toHaveText('1–0');
  await report.record('goal', 'B1');
  await expectStored(owner, 'matches', { homeGoals: 1, awayGoals: 1 });

  await app.openMembers(group);
  await app.tap('Remove Caio');
  await app.answer('Remove');
  await expect(app.text('Caio')).toHaveCount(0);
  await expect(guest.heading('This is not on your phone')).toBeVisible();
  await guest.tap('Back');
  await expect(guest.heading('Create your first group')).toBeVisible();
});

test('an invite survives a sign-in, and its member can leave', async ({
  page,
  server,
  owner,
}) => {
  const { group } = await createLeague(owner);
  const member = await server.signUp({ tier: 'free' });
  const { token } = await invite(owner, group);
  const app = accountPage(page);
  await page.goto(`/app/invite/${token}`);
  await expect(app.heading('Join Sunday League')).toBeVisible();
  await app.tap('Sign in to accept');
  await app.fill({ 'E-mail': member.email, Password: member.password });
  await app.tap('Sign in');
  await app.tap('Accept invite');

  await app.tab('Members');
  await app.tap('Leave group');
  await app.answer('Leave');
  await expect(app.heading('Create your first group')).toBeVisible();
  expect((await member.pull()).groupIds).toEqual([]);

  await page.goto(`/app/invite/${token}`);
  await expect(app.heading('Invite unavailable')).toBeVisible();
});

test('the owner shares a fresh link and withdraws the invite', async ({
  page,
  context,
  server,
  owner,
}) => {
  const { group } = await createLeague(owner);
  const email = newEmail();
  const first = await invite(owner, group, email);
  const opens = async link =>
    (await server.nobody.get(new URL(link).pathname)).status === 200;
  const app = accountPage(page);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, owner);
  await app.openMembers(group);

  await app.row('Tap to send again').click();
  await app.answer('Send again');
  await app.answer('Share link');
  await expect(app.text('Link copied.')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect([await opens(first.link), await opens(link)]).toEqual([false, true]);

  await app.answer('Close');
  await app.tap(`Remove ${email}`);
  await app.answer('Withdraw');
  await expect(app.row(email)).toHaveCount(0);
  expect(await opens(link)).toBe(false);
});

test('an invite that cannot be sent says why and keeps the address', async ({
  page,
  context,
  server,
  owner,
}) => {
  const { group } = await createLeague(owner);
  const member = await server.signUp({ displayName: 'Caio' });
  await addCoorganizer(owner, group, member);
  const app = accountPage(page);
  await signIn(page, owner);
  await app.openMembers(group);
  await app.fill({ 'Invite by e-mail': member.email });
  await app.tap('Send invite');
  await expect(app.alert('already a member')).toBeVisible();

  await context.setOffline(true);
  await app.tap('Send invite');
  await expect(app.alert('The server cannot be reached')).toBeVisible();
  await expect(app.field('Invite by e-mail')).toHaveValue(member.email);
});

test('Groups and Members both call the owner Organizer', async ({
  page,
  owner,
}) => {
  const { group } = await createLeague(owner);
  const app = accountPage(page);
  await signIn(page, owner);
  await app.row('Organizer').click();
  await expect(app.heading(group.name)).toBeVisible();
  await app.tab('Members');
  await expect(page.getByRole('main')).toContainText('(you)Organizer');
});
