import { aTeam, createLeague, expect, signIn, test } from '../support';
import { expectStored, setupPage } from './setupPage';

const openTeams = async (page, owner) => {
  const setup = setupPage(page);
  await signIn(page, owner);
  await setup.row('Sunday League').click();
  await setup.tab('Teams');
  return setup;
};

test('a team’s short name follows its name until it is typed, and its colour can be a code', async ({
  page,
  owner,
}) => {
  await createLeague(owner);
  const setup = await openTeams(page, owner);
  await setup.tap('New team');

  await setup.tap('Save');
  await expect(setup.alert(/^Name is required/)).toBeVisible();
  await setup.fill({ Name: 'Vila Nova' });
  await expect(setup.field('Short name')).toHaveValue('VIN');
  await expect(setup.alert('required')).toHaveCount(0);
  await setup.fill({ 'Short name': 'VNOVA', 'Color code': 'green' });
  await expect(setup.alert('at most 4 characters')).toBeVisible();
  await expect(setup.alert('hex code')).toBeVisible();
  await setup.fill({
    'Short name': 'VNFC',
    Name: 'Vila Nova FC',
    'Color code': ' 2c5',
  });
  await setup.tap('Add another');

  await expectStored(owner, 'teams', {
    name: 'Vila Nova FC',
    shortName: 'VNFC',
    color: '#22cc55',
  });
  await setup.fill({ Name: 'Praia' });
  await setup.radio('Black').click();
  await setup.tap('Save');
  await expect(setup.row('Praia')).toContainText('0 athletes');
  await expectStored(owner, 'teams', { shortName: 'PRA', color: '#000000' });
});

test('a team named after a colour wears it, until another is chosen', async ({
  page,
  owner,
}) => {
  await createLeague(owner);
  const setup = await openTeams(page, owner);
  await setup.tap('New team');
  await setup.fill({ Name: 'The Blues' });
  await expect(setup.radio('Blue')).toBeChecked();
  await setup.fill({ Name: 'sky blue' });
  await expect(setup.radio('Sky blue')).toBeChecked();
  await setup.radio('Black').click();
  await setup.fill({ Name: 'Red Lion' });
  await setup.tap('Save');
  await expectStored(owner, 'teams', { name: 'Red Lion', color: '#000000' });
});

test('a team with matches is offered the archive, and one without is deleted', async ({
  page,
  owner,
}) => {
  const { group, teamA } = await createLeague(owner);
  const spare = await owner.save('teams', aTeam(group, { name: 'Spare' }));
  const setup = await openTeams(page, owner);

  await setup.row('3 athletes').first().click();
  await setup.tap('Delete');
  await expect(setup.dialog).toContainText('This team has matches');
  await setup.answer('Archive');
  await expectStored(owner, 'teams', {
    id: teamA.id,
    archived: true,
    deleted: false,
  });
  await setup.tap('Restore from archive');
  await expectStored(owner, 'teams', { id: teamA.id, archived: false });
  await setup.tap('Back');

  await setup.row('Spare').click();
  await setup.tap('Delete');
  await setup.answer('Delete');
  await expect(setup.row('3 athletes')).toHaveCount(2);
  await expect(setup.row('Spare')).toHaveCount(0);
  await expectStored(owner, 'teams', { id: spare.id, deleted: true });
});

test('a ninth team on the Free tier opens Subscription, and what was typed is kept', async ({
  page,
  server,
}) => {
  const owner = await server.signUp({ tier: 'free' });
  const { group } = await createLeague(owner);
  await owner.saveAll({
    teams: [3, 4, 5, 6, 7].map(n => aTeam(group, { name: `Team ${n}` })),
  });
  const setup = await openTeams(page, owner);
  await setup.tap('New team');
  await setup.fill({ Name: 'Eighth' });
  await setup.tap('Add another');
  await expect(setup.field('Name')).toHaveValue('');

  await setup.fill({ Name: 'Ninth' });
  await setup.tap('Save');

  await expect(setup.heading('Subscription')).toBeVisible();
  await setup.tap('Back');
  await expect(setup.field('Name')).toHaveValue('Ninth');
});
