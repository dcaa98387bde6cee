import { setupPage } from '../setup/setupPage';
import { aMatch, anEvent, edited, expect } from '../support';
import { test } from './fixtures';

const statusOn = (owner, { id }) =>
  expect.poll(
    async () =>
      (await owner.pull()).matches.find(match => match.id === id).status,
  );

test('the table inside the editor follows every event and shows who moves', async ({
  page,
  owner,
  league,
  report,
}) => {
  const [, , unidos, ferro] = league.teams;
  const played = await owner.save(
    'matches',
    aMatch(league.championship, unidos, ferro),
  );
  await owner.save('events', anEvent(played, 'goal', unidos));
  await owner.save('matches', edited(played, { status: 'finished' }));
  const rows = page.getByRole('table').getByRole('row');

  await report.tab('Table');
  await expect(rows).toHaveText([
    /Team/,
    /Unidos/,
    /Praia FC/,
    /Vila Nova/,
    /Ferro/,
  ]);
  await report.record('own_goal', 'Rafa');
  await report.record('own_goal', 'Rafa');
  await expect(rows).toHaveText([
    /Team/,
    /Vila Nova.*\+23$/,
    /Unidos/,
    /Ferro/,
    /Praia FC.*−20$/,
  ]);
  await expect(rows.nth(1).getByLabel('Up 2')).toBeVisible();
  await expect(rows.nth(4).getByLabel('Down 2')).toBeVisible();
});

test('finishing shows the result first, and looking afterwards changes nothing', async ({
  page,
  owner,
  league,
  report,
}) => {
  await report.record('goal', 'Nando', { minute: 12 });
  await report.button('Finish match').click();
  await expect(report.panel).toContainText("Vila NovaNando 12'1");
  await report.button('Confirm result').click();
  await report.rows.click();
  await report.button('Save changes').click();
  await report.tab('Attendance');
  await report.tab('Table');
  await expect(report.scoreboard).toContainText('Finished');
  await report.button('Back').click();
  await expect(
    page.getByRole('heading', { name: 'Groups', exact: true }),
  ).toBeVisible();
  await statusOn(owner, league.match).toBe('finished');
});

test('an edit reopens a finished match, and leaving asks to finish it again', async ({
  page,
  owner,
  league,
  report,
}) => {
  await report.finish();
  await report.record('goal', 'Didi');
  await expect(
    page.getByText('Out of the table until you finish it again.'),
  ).toBeVisible();
  await report.button('Back').click();
  await expect(report.panel).toHaveAccessibleName('Finish again?');
  await report.button('Leave it open').click();
  await statusOn(owner, league.match).toBe('in_progress');

  // One tap from Groups.
  await page.getByRole('button', { name: /Vila Nova.*Praia FC/ }).click();
  await expect(report.score).toHaveText('0–1');
  await report.button('Back').click();
  await report.button('Confirm result').click();
  await expect(
    page.getByRole('heading', { name: 'Groups', exact: true }),
  ).toBeVisible();
  await statusOn(owner, league.match).toBe('finished');
});

test('a cancelled match keeps its events and can be restored', async ({
  owner,
  league,
  report,
}) => {
  await report.record('goal', 'Nando');
  await report.cancel();
  await expect(report.pad).toBeHidden();
  await statusOn(owner, league.match).toBe('cancelled');
  await report.button('Restore match').click();
  await expect(report.scoreboard).toContainText('In progress');
  await expect(report.score).toHaveText('1–0');
});

test('keeping both of a possible duplicate leaves a finished match finished', async ({
  page,
  owner,
  league,
  report,
}) => {
  for (const deviceId of ['firstPhone000001', 'secondPhone00002']) {
    await owner.save(
      'events',
      anEvent(league.match, 'goal', league.named.Nando, {
        minute: 8,
        deviceId,
      }),
    );
  }
  await expect(report.score).toHaveText('2–0');
  await report.finish();
  await report.button('Keep both').click();
  await expect(page.getByText('Possible duplicate')).toBeHidden();
  await expect
    .poll(async () =>
      (await owner.pull()).events.some(event => event.notDuplicate),
    )
    .toBe(true);
  await statusOn(owner, league.match).toBe('finished');
});

test('a finished 0–0 that is cancelled comes back finished', async ({
  owner,
  league,
  report,
}) => {
  await report.finish();
  await report.cancel();
  await report.button('Restore match').click();
  await expect(report.scoreboard).toContainText('Finished');
  await statusOn(owner, league.match).toBe('finished');
});

test('restoring a round-robin match that was replayed asks first', async ({
  page,
  owner,
  league,
  report,
}) => {
  const { championship, home, away } = league;
  await report.cancel();
  await owner.saveAll({
    championships: [edited(championship, { format: 'single_round_robin' })],
    matches: [aMatch(championship, away, home, { status: 'finished' })],
  });
  await report.tab('Table');
  await expect(page.getByRole('row').nth(1)).toHaveText(/1$/);

  await report.button('Restore match').click();
  await expect(page.getByText('both will count')).toBeVisible();
  await report.button('Leave it cancelled').click();
  await expect(report.scoreboard).toContainText('Cancelled');
  await report.button('Restore match').click();
  await report.button('Restore it too').click();
  await expect(report.scoreboard).toContainText('Scheduled');
});

test('a start by mistake is taken back, until there is an event', async ({
  owner,
  league,
  report,
}) => {
  await report.button('Start clock').click();
  await statusOn(owner, league.match).toBe('in_progress');
  await report.button('Match options').click();
  await report.button('Take back the start').click();
  await expect(report.scoreboard).toContainText('Scheduled');
  await expect(report.button('Set clock, now 00:00')).toBeVisible();
  await statusOn(owner, league.match).toBe('scheduled');

  await report.button('Kick off').click();
  await report.record('foul', 'Rafa');
  await report.button('Match options').click();
  await expect(report.button('Cancel match')).toBeVisible();
  await expect(report.button('Take back the start')).toBeHidden();
});

test('home and away swap with their goals, and the match stays finished', async ({
  owner,
  league,
  report,
}) => {
  await report.record('goal', 'Nando');
  await report.finish();
  await report.button('Match options').click();
  await report.button('Swap home and away').click();
  await expect(report.score).toHaveAccessibleName('Praia FC 0, Vila Nova 1');
  await expect
    .poll(async () => (await owner.pull()).matches)
    .toMatchObject([
      { homeTeamId: league.away.id, awayGoals: 1, status: 'finished' },
    ]);
});

test('a team of a finished 0–0 cannot be changed', async ({ page, report }) => {
  await report.finish();
  await report.button('Match options').click();
  await report.button('Edit match details').click();
  await setupPage(page).choose('Away team', 'Unidos');
  await report.button('Save').click();
  await expect(
    setupPage(page).errors.filter({ hasText: 'can only swap home and away' }),
  ).toBeVisible();
});

test('a finished report leads with Share, and keeps the pad behind Edit', async ({
  report,
}) => {
  await report.finish();
  await expect(report.button('Share result card')).toBeVisible();
  await expect(report.pad).toBeHidden();
  await report.button('Edit').click();
  await expect(report.pad).toBeVisible();
  await report.button('Done').click();
  await expect(report.pad).toBeHidden();
  await expect(report.scoreboard).toContainText('Finished');
});
