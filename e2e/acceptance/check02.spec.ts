import { reportPage } from '../editor/reportPage';
import { expectTable } from '../setup/championshipPage';
import { expectStored, setupPage } from '../setup/setupPage';
import { expect, signIn, test } from '../support';

test('check 2: goals by A, A and B finish 2–1 and fill the table', async ({
  page,
  server,
}) => {
  const owner = await server.signUp({ tier: 'free' });
  const setup = setupPage(page);
  const report = reportPage(page);
  await signIn(page, owner);
  await setup.addGroup('Sunday League');
  await setup.addTeam('A', [{ name: 'Ana', number: 9 }]);
  await setup.addTeam('B', [{ name: 'Bia', number: 7 }]);
  await setup.addChampionship('Spring Cup');
  await setup.addMatch('A', 'B');

  await report.record('goal', 'Ana');
  await report.record('goal', 'Ana');
  await report.record('goal', 'Bia');
  await report.finish();

  await expect(report.score).toHaveText('2–1');
  await setup.tap('Back');
  await expect(setup.heading('Spring Cup')).toBeVisible();
  await expectTable(page, [
    [1, 'A', 1, 1, 0, 0, 2, 1, '+1', 3],
    [2, 'B', 1, 0, 0, 1, 1, 2, '−1', 0],
  ]);
  await expectStored(owner, 'matches', {
    status: 'finished',
    homeGoals: 2,
    awayGoals: 1,
  });
});
