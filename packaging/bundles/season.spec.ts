import { expect } from '@playwright/test';
import { open, test } from './fixtures';

test('squads are pasted from a spreadsheet and from a chat', async ({
  phone,
  league: { owner, group },
  picture,
}) => {
  await open(phone, `groups/${group.id}`);
  await phone.tap('Athletes', 'tab');
  for (const list of [
    'Squads;;\r\nCLUB;Player;No.\r\nÁguias;"Quim; Jr";07\r\naguias;Xana Ó;9',
    '⚽ *Friday 20h*\n1️⃣ Ulisses (GK) 🧤\n2 – Yara 👍🏽\n3. xana o\n4.',
  ]) {
    await phone.tap('Paste a list');
    await phone.type('List', list);
    picture('paste a list');
    await phone.tap('Add 2 athletes');
  }

  const { teams, athletes } = await owner.pull();
  const [eagles, ...others] = teams.filter(team => team.name === 'Águias');
  expect(others).toEqual([]);
  expect(athletes).toEqual(
    expect.arrayContaining(
      [
        { name: 'Quim; Jr', number: 7, teamId: eagles.id },
        { name: 'Xana Ó', number: 9, teamId: eagles.id },
        { name: 'Ulisses', number: null, position: 'GK' },
        { name: 'Yara', number: null, teamId: null },
      ].map(expect.objectContaining),
    ),
  );
});

test('fixtures complete a season, home and away', async ({
  phone,
  league: { owner, championship },
  picture,
}) => {
  await owner.save('championships', {
    id: championship.id,
    groupId: championship.groupId,
    format: 'league',
    updatedAt: new Date().toISOString(),
  });
  await phone.launch();
  await open(phone, `championships/${championship.id}`);
  await phone.tap('Matches', 'tab');
  await phone.tap('Add fixtures');
  await phone.tap('Home and away', 'radio');
  await phone.type('Time', '15');
  picture('add fixtures');
  await phone.tap(/^Add \d+ fixtures/);

  const pairings = (await owner.pull()).matches
    .filter(match => match.championshipId === championship.id)
    .filter(match => match.status !== 'cancelled')
    .map(match => match.homeTeamId + match.awayTeamId);
  const teams = championship.teamIds.length;
  expect(pairings).toHaveLength(teams * (teams - 1));
  expect(new Set(pairings).size).toBe(pairings.length);
});
