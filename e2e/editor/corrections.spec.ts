import { anEvent, edited, expect } from '../support';
import { test } from './fixtures';

test('removing the first yellow takes the automatic red with it', async ({
  report,
}) => {
  await report.record('yellow', 'Duda', { minute: 10 });
  await report.record('yellow', 'Duda', { minute: 20 });
  await report.remove(report.row(/10'/));
  await report.expectTimeline(["Yellow card · Duda · 20' · Vila Nova"]);
});

test('a goal’s assist goes with it, and Undo brings both back', async ({
  report,
}) => {
  await report.record('goal', 'Nando', { assist: 'Tico' });
  await report.remove(report.rows);
  await expect(report.score).toHaveText('0–0');
  await report.expectTimeline([]);
  await report.undo.click();
  await report.expectTimeline(['Goal · Nando · 1–0 · assist Tico · Vila Nova']);
});

test('an event’s type, minute, athlete and assist can each be changed', async ({
  report,
}) => {
  await report.record('save', 'Rafa', { minute: 5 });
  await report.rows.click();
  await report.panel.getByRole('radio', { name: 'Goal', exact: true }).click();
  await report.button('One minute later').click();
  await report.button('Save changes').click();
  await report.expectTimeline(["Goal · Rafa · 6' · 0–1 · Praia FC"]);

  await report.rows.click();
  await report.minute.fill('');
  await report.button(/Change athlete/).click();
  await report.athlete('Nando').click();
  await report.rows.click();
  await report.button(/Add assist/).click();
  await report.athlete('Tico').click();
  await report.rows.click();
  await report.button(/Change assist/).click();
  await report.athlete('Caio').click();
  await report.expectTimeline(['Goal · Nando · 1–0 · assist Caio · Vila Nova']);

  await report.rows.click();
  await report.button(/Change assist/).click();
  await report.button('Remove assist').click();
  await report.expectTimeline(['Goal · Nando · 1–0 · Vila Nova']);
});

test('a correction that breaks the assist says so, removes it, and is one Undo', async ({
  page,
  report,
}) => {
  await report.record('goal', 'Nando', { assist: 'Tico' });
  await report.rows.click();
  await report.button(/Change athlete/).click();
  await report.athlete('Tico').click();
  await expect(page.getByText(/assist by Tico .* was removed/)).toBeVisible();
  await report.expectTimeline(['Goal · Tico · 1–0 · Vila Nova']);
  await report.undo.click();
  await report.expectTimeline(['Goal · Nando · 1–0 · assist Tico · Vila Nova']);
});

test('Undo goes back action by action, and Redo forward', async ({
  report,
}) => {
  await expect(report.undo).toBeDisabled();
  await report.record('goal', 'Nando');
  await report.record('goal', 'Didi');
  await expect(report.undo).toHaveAccessibleName('Undo: Goal · Didi');
  await report.undo.click();
  await report.undo.click();
  await expect(report.score).toHaveText('0–0');
  await expect(report.scoreboard).toContainText('Scheduled');
  await report.redo.click();
  await report.expectTimeline(['Goal · Nando · 1–0 · Vila Nova']);
  await report.record('foul', 'Rafa');
  await expect(report.redo).toBeHidden();
});

test('an event that another phone removes closes its open panel', async ({
  owner,
  league,
  report,
}) => {
  const goal = await owner.save(
    'events',
    anEvent(league.match, 'goal', league.named.Nando),
  );
  await report.rows.click();
  await owner.save('events', edited(goal, { deleted: true }));
  await expect(report.panel).toBeHidden();
  await expect(report.score).toHaveText('0–0');
});

test('naming the scorer of an Unknown goal offers that team alone, and then the assist', async ({
  report,
}) => {
  await report.record('goal', 'Nando');
  await report.record('goal', null, { team: 'Praia FC' });
  await report.row(/Unknown/).click();
  await report.button(/Change athlete/).click();
  await expect(report.panel).toContainText('Praia FCthis goal is theirs');
  await expect(report.athlete('Nando')).toHaveCount(0);
  await report.athlete('Didi').click();
  await report.assister('Nino').click();
  await report.expectTimeline([/^Goal · Didi · 1–1 · assist Nino/, /Nando/]);
});

test('a correction that gives a goal to the other team says so', async ({
  page,
  report,
}) => {
  await report.record('goal', null, { team: 'Praia FC' });
  await report.rows.click();
  await report.button(/Change athlete/).click();
  await report.button('Other team').click();
  await expect(report.panel).toContainText('Vila Novachanges the score');
  await report.athlete('Nando').click();
  await expect(page.getByText('now counts for Vila Nova')).toBeVisible();
  await expect(report.score).toHaveText('1–0');
});

test('picking the same scorer or assister again leaves a match finished', async ({
  report,
}) => {
  await report.record('goal', 'Nando', { minute: '45+2', assist: 'Tico' });
  await report.finish();
  for (const [change, name] of [
    [/Change athlete/, 'Nando'],
    [/Change assist/, 'Tico'],
  ] as const) {
    await report.rows.click();
    await report.button(change).click();
    await report.athlete(name).click();
    await expect(report.panel).toBeHidden();
    await expect(report.scoreboard).toContainText('Finished');
  }
});

test('moving the first of two yellows announces no red', async ({
  page,
  owner,
  league,
  report,
}) => {
  for (const minute of [10, 20]) {
    const { match, named } = league;
    await owner.save(
      'events',
      anEvent(match, 'yellow', named.Duda, { minute }),
    );
  }
  await expect(report.rows).toHaveCount(3);
  await report.row(/10'/).click();
  await report.button('One minute later').click();
  await report.button('One minute later').click();
  await report.button('Save changes').click();
  await expect(report.row(/12'/)).toBeVisible();
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('the minute’s error goes as a valid one is typed', async ({ report }) => {
  const error = report.panel.getByRole('alert');
  await report.record('goal', 'Nando', { minute: 131 });
  await expect(error).toBeVisible();
  await report.minute.fill('31');
  await expect(error).toBeHidden();
  await report.athlete('Nando').click();

  await report.rows.click();
  await report.minute.fill('45+31');
  await report.button('Save changes').click();
  await expect(error).toBeVisible();
  await report.minute.fill('45+3');
  await expect(error).toBeHidden();
});
