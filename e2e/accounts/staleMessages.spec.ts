import { invite, newEmail } from '../../server/test/support/members';
import {
  aChampionship,
  aMatch,
  edited,
} from '../../server/test/support/records';
import { expectStored } from '../setup/setupPage';
import { createLeague, expect, signIn } from '../support';
import { accountPage, test } from './fixtures';

test('a refusal for want of a session or a connection goes when that is back', async ({
  page,
  context,
  owner,
}) => {
  const { group } = await createLeague(owner);
  const app = accountPage(page);
  await signIn(page, owner);
  await app.openMembers(group);
  await expect(app.text('Sam (you)')).toBeVisible();
  await app.fill({ 'Invite by e-mail': newEmail() });

  await context.setOffline(true);
  await app.tap('Send invite');
  await expect(app.alert('The server cannot be reached')).toBeVisible();
  await context.setOffline(false);
  await expect(app.alert('The server cannot be reached')).toHaveCount(0);

  const token = await page.evaluate(() => localStorage.getItem('token'));
  await owner.send('POST', '/auth/signout', undefined, {
    authorization: `Bearer ${token}`,
  });
  await app.tap('Send invite');
  await expect(app.alert('Sign in to continue')).toBeVisible();
  await app.button(/^Sign in again/).click();
  await app.fill({ Password: owner.password });
  await app.tap('Sign in');
  await expect(app.button('Send invite')).toBeVisible();
  await expect(app.alert('Sign in to continue')).toHaveCount(0);
});

test('after a downgrade on another phone, Settings shows the tier and sending an invite again opens Subscription', async ({
  page,
  owner,
}) => {
  const { group } = await createLeague(owner);
  await invite(owner, group);
  const app = accountPage(page);
  await signIn(page, owner);
  await expect(app.row(group.name)).toBeVisible();
  await owner.must('POST', '/me/tier', { tier: 'pro' });
  await app.tap('Settings');
  await expect(app.text('Current tier: Pro')).toBeVisible();

  await app.openMembers(group);
  await app.row('Tap to send again').click();
  await owner.must('POST', '/me/tier', { tier: 'free' });
  await app.answer('Send again');
  await expect(
    app.text('The Free tier includes no co-organizers'),
  ).toBeVisible();
  await expect(app.text('Current tier: Free')).toBeVisible();
});

test('a refused deletion stops blaming matches once they are cancelled', async ({
  page,
  context,
  owner,
}) => {
  const { group, teamA, teamB } = await createLeague(owner);
  const cup = await owner.save(
    'championships',
    aChampionship([teamA, teamB], { name: 'Cup' }),
  );
  const app = accountPage(page);
  await signIn(page, owner);
  await page.goto(
    `/app/groups/${group.id}/championship?championshipId=${cup.id}`,
  );
  await expect(app.button('Delete championship')).toBeVisible();
  await context.setOffline(true);
  const match = await owner.save('matches', aMatch(cup, teamA, teamB));
  await app.tap('Delete championship');
  await app.answer('Delete');
  await context.setOffline(false);
  await app.button(/needs attention/).click();
  await expect(app.text('This championship has matches')).toBeVisible();

  await owner.save('matches', edited(match, { status: 'cancelled' }));
  await page.reload();
  await expect(app.text('no longer stands in its way')).toBeVisible();
  await expect(app.text('This championship has matches')).toHaveCount(0);
  await app.tap('Retry');
  await expect(app.button('Retry')).toHaveCount(0);
  await expectStored(owner, 'championships', { id: cup.id, deleted: true });
});
