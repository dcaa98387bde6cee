import { aMark, anEvent, edited, expect } from '../support';
import { test } from './fixtures';

/** Nando has scored, and Duda is absent, so any event for Duda asks first. */
const withGoal = async (owner, { match, named }, report) => {
  const goal = anEvent(match, 'goal', named.Nando);
  await owner.saveAll({
    attendance: [aMark(match, named.Duda, false)],
    events: [goal],
  });
  await expect(report.score).toHaveText('1–0');
  return goal;
};

const standing = async owner =>
  (await owner.pull()).events.filter(event => !event.deleted);

const question = page => page.getByText('Duda is marked absent');

test('a question about a goal goes when another phone removes that goal', async ({
  page,
  owner,
  league,
  report,
}) => {
  const goal = await withGoal(owner, league, report);
  await report.rows.click();
  await report.panel.getByRole('button', { name: /Change athlete/ }).click();
  await report.athlete('Duda').click();
  await expect(question(page)).toBeVisible();

  await owner.save('events', edited(goal, { deleted: true }));
  await expect(report.score).toHaveText('0–0');
  await expect(report.panel).toHaveCount(0);
  expect(await standing(owner)).toEqual([]);
});

test('a question about an event goes when another phone cancels the match', async ({
  page,
  owner,
  league,
  report,
}) => {
  await withGoal(owner, league, report);
  await report.record('goal', 'Duda');
  await expect(question(page)).toBeVisible();

  await owner.save('matches', edited(league.match, { status: 'cancelled' }));
  await expect(report.scoreboard).toContainText('Cancelled');
  await expect(report.panel).toHaveCount(0);
  await expect(report.score).toHaveText('1–0');
});

test('a question about an assist goes with its goal', async ({
  page,
  owner,
  league,
  report,
}) => {
  await withGoal(owner, league, report);
  await report.record('goal', 'Zeca', { assist: 'Duda' });
  await expect(question(page)).toBeVisible();

  await expect.poll(() => standing(owner)).toHaveLength(2);
  const { id, updatedAt } = (await standing(owner)).find(
    event => event.athleteId === league.named.Zeca.id,
  );
  const goal = anEvent(league.match, 'goal', league.named.Zeca, { id });
  await owner.save('events', {
    ...goal,
    deleted: true,
    updatedAt: new Date(Date.parse(updatedAt) + 1).toISOString(),
  });
  await expect(question(page)).toBeHidden();
  await expect(report.offer).toBeHidden();
  await expect(report.undo).toHaveAccessibleName(/Goal · Zeca/);
});

test('an answer takes in what another phone did while the question waited', async ({
  page,
  owner,
  league,
  report,
}) => {
  const goal = await withGoal(owner, league, report);
  await report.rows.click();
  await report.panel.getByRole('button', { name: /Change athlete/ }).click();
  await report.athlete('Duda').click();
  await expect(question(page)).toBeVisible();

  await owner.save(
    'events',
    anEvent(league.match, 'assist', league.named.Duda, {
      relatedEventId: goal.id,
    }),
  );
  await expect(report.row(/assist Duda/)).toBeAttached();
  await report.button('Mark present').click();
  await report.expectTimeline([/^Goal · Duda · 1–0/]);
  await expect
    .poll(async () => (await standing(owner)).map(event => event.type))
    .toEqual(['goal']);
});

test('Escape closes a question and leaves the picker under it', async ({
  page,
  owner,
  league,
  report,
}) => {
  await withGoal(owner, league, report);
  await report.record('foul', 'Duda', { minute: 17 });
  await expect(question(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(question(page)).toBeHidden();
  await expect(report.minute).toHaveValue('17');
});

test('changing an athlete does not undo a correction that another phone made meanwhile', async ({
  owner,
  league,
  report,
}) => {
  const goal = await withGoal(owner, league, report);
  await report.rows.click();
  await report.button(/Change athlete/).click();
  await expect(report.athlete('Zeca')).toBeVisible();

  await owner.save('events', edited(goal, { type: 'foul', minute: 55 }));
  await expect(report.panel).toHaveCount(0);
  await report.rows.click();
  await report.button(/Change athlete/).click();
  await report.athlete('Zeca').click();
  await report.expectTimeline([/^Foul · Zeca · 55'/]);
});

test('leaving a reopened match asks no more once another phone has finished it', async ({
  owner,
  league,
  report,
}) => {
  await report.record('foul', 'Nando');
  await report.finish();
  await report.record('foul', 'Zeca');
  await expect.poll(() => standing(owner)).toHaveLength(2);
  await report.button('Back').click();
  await expect(report.button('Leave it open')).toBeVisible();

  await owner.save('matches', edited(league.match, { status: 'finished' }));
  await expect(report.scoreboard).toContainText('Finished');
  await expect(report.panel).toHaveCount(0);
});
