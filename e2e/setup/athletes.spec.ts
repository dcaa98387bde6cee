import { anAthlete, createLeague, expect, signIn, test } from '../support';
import { expectRanking } from './championshipPage';
import { expectStored, play, setupPage } from './setupPage';

const openAthletes = async (page, owner) => {
  const setup = setupPage(page);
  await signIn(page, owner);
  await setup.row('Sunday League').click();
  await setup.tab('Athletes');
  return setup;
};

test('an athlete keeps every field, and a value out of range is named', async ({
  page,
  owner,
}) => {
  const { teamB } = await createLeague(owner);
  const setup = await openAthletes(page, owner);
  await setup.tap('New athlete');
  await setup.fill({ Name: 'Fernando Dias', Nickname: 'Nando' });

  for (const typed of ['100', '-1', '7.5', '1e1']) {
    await setup.fill({ 'Shirt number': typed });
    await expect(setup.alert('from 0 to 99')).toBeVisible();
    await setup.fill({ 'Shirt number': ' 0 ' });
    await expect(setup.alert('from 0 to 99')).toHaveCount(0);
  }
  await setup.fill({ 'Birth year': 2199 });
  await setup.tap('Save');
  await expect(
    setup.errors.filter({ hasText: 'cannot be in the future' }),
  ).toBeVisible();
  await setup.fill({ 'Birth year': 1998 });
  await setup.radio('GK').click();
  await setup.chooseTeam('Team', 'B');
  await setup.tap('Save');
  const { id } = await expectStored(owner, 'athletes', {
    name: 'Fernando Dias',
    nickname: 'Nando',
    number: 0,
    birthYear: 1998,
    position: 'GK',
    teamId: teamB.id,
  });

  await setup.tap('Edit Fernando Dias');
  await expect(setup.field('Shirt number')).toHaveValue('0');
  await setup.fill({ Nickname: '', 'Shirt number': '', 'Birth year': '' });
  await setup.radio('None').click();
  await setup.chooseTeam('Team', 'No team');
  await setup.tap('Save');
  await expectStored(owner, 'athletes', {
    id,
    nickname: null,
    number: null,
    birthYear: null,
    position: null,
    teamId: null,
  });
});

test('case and accents hide a name from neither the search nor the namesake question', async ({
  page,
  owner,
}) => {
  const { teamA } = await createLeague(owner);
  await owner.save('athletes', anAthlete(teamA, { name: 'João Sá' }));
  const setup = await openAthletes(page, owner);
  const listed = setup.button(/^Edit (?!group)/);

  await setup.fill({ 'Search athletes': 'nobody' });
  await expect(setup.heading('No athlete matches that search')).toBeVisible();
  await setup.fill({ 'Search athletes': ' SA  joao' });
  await expect(listed).toHaveCount(1);

  await setup.tap('New athlete');
  await setup.fill({ Name: 'joao sa' });
  await setup.tap('Save');
  await expect(setup.dialog).toContainText('an athlete called João Sá');
  await setup.answer('Cancel');
  await setup.tap('Save');
  await setup.answer('Save anyway');
  await expect(listed).toHaveCount(2);
});

test('an athlete with goals is archived and keeps them, and one without is deleted', async ({
  page,
  owner,
}) => {
  const { championship, teamA, teamB, a1 } = await createLeague(owner);
  await play(owner, championship, [teamA, teamB], [a1]);
  const newcomer = await owner.save('athletes', anAthlete(teamA));
  const setup = await openAthletes(page, owner);

  await setup.tap('Edit Alex');
  await setup.tap('Delete');
  await setup.answer('Delete');
  await expectStored(owner, 'athletes', { id: newcomer.id, deleted: true });
  await setup.tap('Edit A1');
  await setup.tap('Delete');
  await setup.answer('Archive');
  await setup.tap('Back');

  await expect(setup.row('A1')).toContainText('Archived');
  await expectStored(owner, 'athletes', { id: a1.id, archived: true });
  await setup.tab('Championships');
  await setup.row('Spring Cup').click();
  await expectRanking(page, 'Scorers', ['1. A1, 1']);
});
