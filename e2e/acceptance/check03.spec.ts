import { test } from '../editor/fixtures';
import { expectRanking } from '../setup/championshipPage';
import { expect } from '../support';

test('check 3: an own goal counts for the other team and not for its maker', async ({
  page,
  league,
  report,
}) => {
  await report.finish();
  await expect(report.score).toHaveText('0–0');
  await report.record('own_goal', 'Rafa');
  await expect(report.score).toHaveText('1–0');
  await report.finish();

  await page.goto(`/app/championships/${league.championship.id}`);
  await expect(page.getByRole('row').nth(1)).toHaveText(/Vila Nova.*\+13$/);
  await expectRanking(page, 'Scorers', []);
});
