import { reportPage } from '../editor/reportPage';
import {
  competitionFiles,
  expect,
  readCompetition,
  signIn,
  test,
} from '../support';
import { expectTable } from './championshipPage';
import { setupPage } from './setupPage';

const FILE = 'world-cup-1994.json';

const signed = (goals: number) =>
  goals > 0 ? `+${goals}` : String(goals).replace('-', '−');

// Three of its teams end on six points, and head-to-head decides second place.
test('Group D of the 1994 World Cup, entered through the screens, gives the published table', async ({
  page,
  owner,
}) => {
  test.skip(
    !competitionFiles.includes(FILE),
    'The real competitions are absent.',
  );
  test.setTimeout(300_000);
  const file = readCompetition(FILE);
  const group = file.championships.find(({ name }) => name === 'Group D');
  const events = group.matches.flatMap(match => match.events);
  const nameOf = key =>
    [...file.teams, ...file.athletes].find(item => item.key === key).name;
  const setup = setupPage(page);
  const report = reportPage(page);

  await signIn(page, owner);
  await setup.addGroup('World Cup');
  await setup.tab('Teams');
  for (const team of group.teams) {
    const involved = file.athletes.filter(({ key }) =>
      events.some(event => event.team === team && event.athlete === key),
    );
    await setup.addTeam(nameOf(team), involved);
  }
  await setup.addChampionship(group.name, { Year: group.year });

  for (const match of group.matches) {
    await setup.addMatch(nameOf(match.home), nameOf(match.away), {
      Date: match.kickoff.slice(0, 10),
      Time: match.kickoff.slice(11, 16),
    });
    for (const { type, athlete, minute } of match.events) {
      await report.record(type, nameOf(athlete), { minute });
    }
    await report.finish();
    const { homeGoals, awayGoals } = match.expected;
    await expect(report.score).toHaveText(`${homeGoals}–${awayGoals}`);
    await setup.tap('Back');
  }

  await expectTable(
    page,
    group.expected.table.map(row => [
      row.position,
      nameOf(row.team),
      row.played,
      row.won,
      row.drawn,
      row.lost,
      row.goalsFor,
      row.goalsAgainst,
      signed(row.goalDifference),
      row.points,
    ]),
  );
  await expect(
    page.getByText('Bulgaria is above Argentina on head-to-head points.'),
  ).toBeVisible();
});
