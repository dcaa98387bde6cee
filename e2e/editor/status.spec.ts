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
  await report.button('Match options').click();
  await report.button('Cancel match').click();
  await expect(report.button('Keep it')).toBeVisible();
  await report.button('Cancel match').click();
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
