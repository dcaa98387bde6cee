import { test } from '../editor/fixtures';
import { expectRanking } from '../setup/championshipPage';
import { expect } from '../support';

test('check 4: a second yellow adds a red, which the ranking counts', async ({
  page,
  league,
  report,
}) => {
  await report.record('yellow', 'Beto');
  await expect(report.scoreboard).toContainText('In progress');
  await report.record('yellow', 'Beto');
  await expect(report.rows.first()).toHaveAccessibleName(
    /^Red card · Beto.*automatic red/,
  );
  await report.finish();

  await page.goto(`/app/championships/${league.championship.id}`);
  await expectRanking(page, 'Red', ['1. Beto, 1']);
  await expectRanking(page, 'Yellow', ['1. Beto, 2']);
});
