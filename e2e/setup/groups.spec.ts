import { addCoorganizer } from '../../server/test/support/members';
import { reportPage } from '../editor/reportPage';
import {
  aGroup,
  anEvent,
  createLeague,
  expect,
  signIn,
  test,
} from '../support';
import { expectStored, setupPage } from './setupPage';

test('a group needs a name of 2 to 40 characters, and shows its modality', async ({
  page,
  owner,
}) => {
  const setup = setupPage(page);
  await signIn(page, owner);
  await setup.tap('New group');

  await setup.fill({ Name: '  x ' });
  await setup.tap('Save');
  await expect(
    setup.errors.filter({ hasText: 'Name must have 2 to 40 characters.' }),
  ).toBeVisible();
  await setup.fill({ Name: 'x'.repeat(41) });
  await expect(setup.alert('at most 40 characters')).toBeVisible();
  await setup.fill({ Name: '  Thursday   <b>five</b> ' });
  await setup.radio('Society').click();
  await setup.tap('Save');
  await setup.tap('Back');

  await expect(setup.row('Thursday <b>five</b>')).toContainText('Society');
  await expectStored(owner, 'groups', {
    name: 'Thursday <b>five</b>',
    modality: 'society',
  });
});

test('a changed form asks before it is left, by button or by the browser', async ({
  page,
  owner,
}) => {
  const setup = setupPage(page);
  await signIn(page, owner);
  await setup.tap('New group');
  await setup.fill({ Name: 'Half typed' });

  await page.goBack();
  await setup.answer('Keep editing');
  await expect(setup.field('Name')).toHaveValue('Half typed');
  await setup.tap('Back');
  await setup.answer('Discard');

  await expect(setup.heading('Create your first group')).toBeVisible();
});

test('the owner renames a group, and deletes it after a question', async ({
  page,
  owner,
}) => {
  const setup = setupPage(page);
  const { group } = await createLeague(owner);
  await signIn(page, owner);
  await setup.row('Sunday League').click();
  await setup.tap('Edit group');
  await setup.fill({ Name: 'Saturday League' });
  await setup.tap('Save');
  await expect(setup.heading('Saturday League')).toBeVisible();

  await setup.tap('Edit group');
  await setup.tap('Delete group');
  await setup.answer('Cancel');
  await expectStored(owner, 'groups', {
    name: 'Saturday League',
    deleted: false,
  });
  await setup.tap('Delete group');
  await setup.answer('Delete');

  await expect(setup.heading('Create your first group')).toBeVisible();
  await expect.poll(async () => (await owner.pull()).groupIds).toEqual([]);
  await page.goto(`/app/groups/${group.id}`);
  await expect(setup.heading('This is not on your phone')).toBeVisible();
  await setup.tap('Back');
  await expect(setup.heading('Groups')).toBeVisible();
});

test('a second group on the Free tier opens Subscription, not the form', async ({
  page,
  server,
}) => {
  const setup = setupPage(page);
  const owner = await server.signUp({ tier: 'free' });
  await owner.save('groups', aGroup());
  await signIn(page, owner);
  await expect(setup.row('Sunday League')).toBeVisible();

  await setup.tap('New group');

  await expect(setup.heading('Subscription')).toBeVisible();
});

test('a match in progress is one tap from Groups, which is left alone while it is recorded', async ({
  page,
  owner,
}) => {
  const report = reportPage(page);
  const { match, a1 } = await createLeague(owner);
  await owner.save('events', anEvent(match, 'goal', a1));
  await signIn(page, owner);
  const row = page.getByTestId('match-row');

  await row.click();
  await report.record('goal', 'B1');
  await expect(report.score).toHaveText('1–1');

  await expect(row).toHaveText(/A1–0.*B$/);
  await setupPage(page).tap('Back');
  await expect(row).toHaveText(/A1–1.*B$/);
});

test('a co-organizer is offered matches and guests, and nothing of the owner’s', async ({
  page,
  owner,
  server,
}) => {
  const setup = setupPage(page);
  const { group, championship, a1 } = await createLeague(owner);
  const helper = await server.signUp({ tier: 'free' });
  await addCoorganizer(owner, group, helper);
  await signIn(page, helper);
  const ownersActions = setup.button(
    /^(Edit |New team|New championship|Save|Delete|Archive)/,
  );

  await setup.row('Co-organizer').click();
  await expect(setup.row('Spring Cup')).toBeVisible();
  await expect(ownersActions).toHaveCount(0);
  await setup.tab('Teams');
  await expect(ownersActions).toHaveCount(0);
  await setup.row('3 athletes').first().click();
  await expect(setup.row('A2')).toBeVisible();
  await expect(ownersActions).toHaveCount(0);
  await setup.tap('Add athletes');
  await setup.fill({ Name: 'Guest' });
  await setup.tap('Save');
  await expectStored(owner, 'athletes', { name: 'Guest' });

  await setup.tap('Back');
  await setup.tab('Championships');
  await setup.row('Spring Cup').click();
  await expect(setup.button('New match')).toBeVisible();
  await expect(ownersActions).toHaveCount(0);

  for (const editor of [
    `group-editor?groupId=${group.id}`,
    `groups/${group.id}/athlete?athleteId=${a1.id}`,
    `groups/${group.id}/championship?championshipId=${championship.id}`,
  ]) {
    await page.goto(`/app/${editor}`);
    await expect(setup.heading('Not available')).toBeVisible();
  }
});
