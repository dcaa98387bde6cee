import { addCoorganizer, newEmail } from '../../server/test/support/members';
import { expectStored } from '../setup/setupPage';
import {
  aChampionship,
  aGroup,
  createLeague,
  expect,
  signIn,
} from '../support';
import { accountPage, test } from './fixtures';

const tierOf = async account => (await account.get('/me')).body.user.tier;

test('a write that the server refuses with 402 is kept, and goes through after an upgrade', async ({
  page,
  context,
  server,
}) => {
  const owner = await server.signUp({ tier: 'free' });
  const app = accountPage(page);
  await signIn(page, owner);
  await expect(app.heading('Create your first group')).toBeVisible();
  await context.setOffline(true);
  await app.addGroup('Made offline');
  await owner.save('groups', aGroup({ name: 'Made on another phone' }));
  await context.setOffline(false);

  await expect(app.text('The Free tier includes 1 group.')).toBeVisible();
  await expect(app.button('1 change needs attention')).toBeVisible();
  await app.tap('Choose Basic');
  await expectStored(owner, 'groups', { name: 'Made offline' });
  await expect(app.heading('Made offline')).toBeVisible();
  await expect(app.button(/needs attention/)).toHaveCount(0);
});

test('a limit opens Subscription offline too, where a purchase changes nothing until it can be reported', async ({
  page,
  context,
  server,
}) => {
  const owner = await server.signUp({ tier: 'basic' });
  const { group } = await createLeague(owner);
  const email = newEmail();
  const app = accountPage(page);
  await signIn(page, owner);
  await app.openMembers(group);
  await expect(app.text('Sam (you)')).toBeVisible();

  await context.setOffline(true);
  await app.fill({ 'Invite by e-mail': email });
  await app.tap('Send invite');
  await app.tap('Choose Pro');
  await expect(app.alert('The server cannot be reached')).toBeVisible();
  await expect(app.tier('Basic')).toContainText('Current');

  await context.setOffline(false);
  await app.tap('Choose Pro');
  await app.tap('Send invite');
  await expect(app.dialog).toContainText(email);
});

test("restore reads the account's tier and never lowers it; a downgrade asks first", async ({
  page,
  server,
}) => {
  const owner = await server.signUp({ tier: 'free' });
  const app = accountPage(page);
  await signIn(page, owner);
  await page.route('**/sync*', route => route.abort());
  await app.tap('Settings');
  await app.row('Current tier: Free').click();

  await owner.must('POST', '/me/tier', { tier: 'premium' });
  await app.tap('Restore purchases');
  await expect(app.tier('Premium')).toContainText('Current');
  expect(await tierOf(owner)).toBe('premium');
  await page.reload();
  await expect(app.tier('Premium')).toContainText('Current');

  await app.tier('Basic').click();
  await app.tap('Choose Basic');
  await app.answer('Change to Basic');
  await expect(app.tier('Basic')).toContainText('Current');
  expect(await tierOf(owner)).toBe('basic');
});

test("a co-organizer at the owner's limit is told who must upgrade, and can buy nothing", async ({
  page,
  server,
  owner,
}) => {
  const { group, teamA, teamB } = await createLeague(owner);
  const newest = await owner.save(
    'championships',
    aChampionship([teamA, teamB]),
  );
  const member = await server.signUp({ tier: 'premium' });
  await addCoorganizer(owner, group, member);
  await owner.must('POST', '/me/tier', { tier: 'free' });

  const app = accountPage(page);
  await signIn(page, member);
  await page.goto(`/app/championships/${newest.id}`);
  await app.tab('Matches');
  await app.tap('New match');
  await expect(app.heading("The group's owner must upgrade")).toBeVisible();
  await expect(app.button(/Choose|Restore/)).toHaveCount(0);
});
