import { expectRanking } from '../setup/championshipPage';
import { play, setupPage } from '../setup/setupPage';
import { aChampionship, createLeague, signIn, test } from '../support';

test('check 6: each season shows its own goals, and the year their sum', async ({
  page,
  owner,
}) => {
  const { teamA, teamB, a1, championship: spring } = await createLeague(owner);
  const teams = [teamA, teamB];
  const autumn = await owner.save(
    'championships',
    aChampionship(teams, { name: 'Autumn Cup', seasonLabel: 'Autumn' }),
  );
  await play(owner, spring, teams, [a1, a1]);
  await play(owner, autumn, teams, [a1, a1, a1]);
  await signIn(page, owner);

  for (const [season, goals] of [
    [spring, 2],
    [autumn, 3],
  ]) {
    await page.goto(`/app/championships/${season.id}`);
    await expectRanking(page, 'Scorers', [`1. A1, ${goals}`]);
    await setupPage(page).radio('Whole year').click();
    await expectRanking(page, 'Scorers', ['1. A1, 5']);
  }
});
