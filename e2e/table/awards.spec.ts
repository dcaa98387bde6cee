import { test } from '../editor/fixtures';
import { reportPage } from '../editor/reportPage';
import { expectRanking, expectTable } from '../setup/championshipPage';
import { expectStored, setupPage } from '../setup/setupPage';
import { doubleTap, expect, expectAccessible, signIn } from '../support';

const openMenu = page => setupPage(page).tap('Match options');

test('a walkover takes four taps offline, shows everywhere, and is taken back to an unplayed fixture', async ({
  page,
  context,
  owner,
  league: { championship, match },
  report,
  newPhone,
}) => {
  const app = setupPage(page);
  await context.setOffline(true);
  await openMenu(page);
  await app.tap('Award match');
  await app.checkbox('Praia FC').click();
  await expectAccessible(page);
  await doubleTap(app.button('Award 3–0 to Vila Nova'));
  await expect(report.score).toHaveText('3–0');
  await expect(report.scoreboard).toContainText('Awarded');
  await expect(report.panel).toHaveCount(0);
  await expectAccessible(page);
  await context.setOffline(false);
  await expectStored(owner, 'matches', { status: 'finished', homeGoals: 3 });

  const other = await newPhone();
  await signIn(other, owner);
  await other.goto(`/app/m/${match.shareToken}`);
  await expect(reportPage(other).score).toHaveText('3–0');
  await expect(other.getByText('Awarded 3–0 to Vila Nova.')).toBeVisible();
  await other.goto(`/app/championships/${championship.id}`);
  await expectTable(other, [
    [1, 'Vila Nova', 1, 1, 0, 0, 3, 0, '+3', 3],
    [2, 'Ferro', 0, 0, 0, 0, 0, 0, 0, 0],
    [3, 'Unidos', 0, 0, 0, 0, 0, 0, 0, 0],
    [4, 'Praia FC', 1, 0, 0, 1, 0, 3, '−3', 0],
  ]);
  await setupPage(other).tab('Matches');
  await expect(other.getByTestId('match-row')).toContainText(/Awarded.*3–0/);

  await openMenu(page);
  await app.tap('Take back the award');
  await expect(report.scoreboard).toContainText('Scheduled');
  await expectStored(owner, 'matches', { status: 'scheduled', award: null });
});

test('a result overturned by another margin credits no scorer, until the award is taken back', async ({
  page,
  league: { championship, match },
  report,
}) => {
  const app = setupPage(page);
  const expectScorers = async lines => {
    await page.goto(`/app/championships/${championship.id}`);
    await expectRanking(page, 'Scorers', lines);
  };
  await report.record('goal', 'Nando');
  await report.finish();
  await openMenu(page);
  await app.tap('Award match');
  await app.checkbox('Vila Nova').click();
  await app.tap('Smaller margin');
  await app.tap('Award 2–0 to Praia FC');
  await expect(report.score).toHaveText('0–2');
  await expect(page.getByText('The recorded 1–0 does not count')).toBeVisible();
  await expectScorers([]);

  await report.open(match);
  await openMenu(page);
  await app.tap('Take back the award');
  await expect(report.score).toHaveText('1–0');
  await expect(report.scoreboard).toContainText('Finished');
  await expectScorers(['1. Nando, 1']);
});

test('when neither team shows, the live table gives each a loss', async ({
  page,
  report,
}) => {
  const app = setupPage(page);
  await openMenu(page);
  await app.tap('Award match');
  await app.checkbox('Vila Nova').click();
  await app.checkbox('Praia FC').click();
  await app.tap('Award a loss to both');
  await expectTable(page, [
    [1, 'Ferro', 0, 0, 0, 0, 0, 0, 0, 0],
    [2, 'Praia FC', 1, 0, 0, 1, 0, 0, 0, 0],
    [3, 'Unidos', 0, 0, 0, 0, 0, 0, 0, 0],
    [4, 'Vila Nova', 1, 0, 0, 1, 0, 0, 0, 0],
  ]);
  await expect(report.scoreboard).toContainText('Awarded');
});
