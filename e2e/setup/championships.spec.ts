import {
  aGroup,
  anEvent,
  aTeam,
  createLeague,
  edited,
  expect,
  signIn,
  test,
} from '../support';
import { expectRanking, expectTable } from './championshipPage';
import { expectStored, play, setupPage } from './setupPage';

const openChampionship = async (page, owner) => {
  const setup = setupPage(page);
  await signIn(page, owner);
  await setup.row('Organizer').click();
  await setup.row('Spring Cup').click();
  return setup;
};

test('a championship needs two teams, which can be added without leaving its form', async ({
  page,
  owner,
}) => {
  const setup = setupPage(page);
  const group = await owner.save('groups', aGroup());
  await owner.save('teams', aTeam(group));
  await signIn(page, owner);
  await setup.row('Sunday League').click();
  await setup.tap('New championship');

  await setup.fill({ Name: 'Cup', Year: '27', 'Win points': '' });
  await setup.tap('Save');
  await expect(setup.errors).toHaveText([
    'Year must be a whole number from 1850 to 2200.',
    'Enter the points, or 0.',
    'Choose at least 2 teams.',
  ]);
  await expect(page.getByText('Not saved yet. Year must be')).toBeVisible();
  await setup.fill({ Year: 2027, 'Win points': 2, 'Season label': 'Autumn' });
  await setup.radio('Single round-robin').click();
  await setup.tap('New team');
  await expect(setup.heading('New team')).toBeVisible();
  await setup.fill({ Name: 'United' });
  await setup.tap('Save');
  await expect(setup.checkbox('United')).toBeChecked();
  await setup.tap('Save');

  await expectStored(owner, 'championships', {
    name: 'Cup',
    year: 2027,
    seasonLabel: 'Autumn',
    format: 'single_round_robin',
    ptsWin: 2,
    ptsDraw: 1,
    ptsLoss: 0,
  });
  await setup.tap('Edit championship');
  await setup.tap('Delete championship');
  await setup.answer('Delete');
  await expect(setup.heading('No championships yet')).toBeVisible();
});

test('new points recompute the table, and what has matches cannot be taken away', async ({
  page,
  owner,
}) => {
  const { group, championship, teamA, teamB, a1 } = await createLeague(owner);
  await owner.save('teams', aTeam(group, { name: 'C' }));
  await play(owner, championship, [teamA, teamB], [a1]);
  const setup = await openChampionship(page, owner);
  await setup.tap('Edit championship');

  await setup.tap('Delete championship');
  await expect(setup.alert('Cancel them before deleting it')).toBeVisible();
  await setup.checkbox('C').click();
  await setup.checkbox('B').click();
  await expect(setup.alert('cannot be taken out')).toBeVisible();
  await setup.checkbox('B').click();
  await setup.fill({ 'Win points': 5, 'Loss points': 1 });
  await setup.tap('Save');

  await expectTable(page, [
    [1, 'A', 1, 1, 0, 0, 1, 0, '+1', 5],
    [2, 'B', 1, 0, 0, 1, 0, 1, '−1', 1],
    [3, 'C', 0, 0, 0, 0, 0, 0, 0, 0],
  ]);
});

test('the table names the matches that it leaves out', async ({
  page,
  owner,
}) => {
  const { championship, teamA, teamB, a1, match } = await createLeague(owner);
  const reopened = await play(owner, championship, [teamB, teamA], [a1], {
    kickoff: '2026-06-01T10:00:00Z',
  });
  await owner.saveAll({
    events: [anEvent(match, 'goal', a1), anEvent(reopened, 'foul', a1)],
  });
  await openChampionship(page, owner);

  await expectTable(page, [
    [1, 'A', 0, 0, 0, 0, 0, 0, 0, 0],
    [2, 'B', 0, 0, 0, 0, 0, 0, 0, 0],
  ]);
  await expect(
    page.getByTestId('match-row').filter({ visible: true }),
  ).toHaveText([/In progress/, /Reopened/]);
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a goal counts in the year where it was scored, and ties share a rank', async ({
    page,
    owner,
  }) => {
    const { championship, teamA, teamB, a1, a2, b1, b2 } =
      await createLeague(owner);
    const teams = [teamA, teamB];
    await play(owner, championship, teams, [a1], {
      kickoff: '2026-12-31T22:00:00-03:00',
    });
    await play(owner, championship, teams, [b2, b2, b2, b1, b1, a2, a2], {
      kickoff: '2027-01-03T10:00:00-03:00',
    });
    const setup = await openChampionship(page, owner);

    await expectRanking(page, 'Assists', []);
    await expectRanking(page, 'Scorers', [
      '1. B2, 3',
      '2. A2, 2',
      '2. B1, 2',
      '4. A1, 1',
    ]);
    await setup.radio('Whole year').click();
    await expectRanking(page, 'Scorers', ['1. B2, 3', '2. A2, 2', '2. B1, 2']);
    await setup.radio('2026').click();
    await expectRanking(page, 'Scorers', ['1. A1, 1']);

    await page.getByTestId('ranking-row').click();
    await expect(setup.button('Share player card')).toBeVisible();
  });
});

test('a team that another phone creates does not join the championship being edited', async ({
  page,
  owner,
}) => {
  const { group } = await createLeague(owner);
  const setup = await openChampionship(page, owner);
  await setup.tap('Edit championship');
  await setup.tap('New team');
  await owner.save('teams', aTeam(group, { name: 'Elsewhere' }));
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('Elsewhere')).toBeAttached();
  await setup.fill({ Name: 'Here' });
  await setup.tap('Save');
  await expect(setup.checkbox('Here')).toBeChecked();
  await expect(setup.checkbox('Elsewhere')).not.toBeChecked();
});

test('a long team name stays inside its chip on a small phone', async ({
  page,
  owner,
}) => {
  const name = 'Associação Atlética São João da Boa Vista';
  const { teamA } = await createLeague(owner);
  await owner.save('teams', edited(teamA, { name }));
  await page.setViewportSize({ width: 320, height: 568 });
  const setup = await openChampionship(page, owner);
  await setup.tap('New match');
  const { x, width } = await setup.radio(name).first().boundingBox();
  expect(x + width).toBeLessThanOrEqual(320 - x);
});
