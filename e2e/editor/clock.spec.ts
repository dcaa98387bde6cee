import type { Page } from '@playwright/test';
import { aMatch, edited, expect, signIn } from '../support';
import { test } from './fixtures';
import { reportPage } from './reportPage';

const MINUTE = 60_000;

/** Stops the phone's time, and gives a way to move it to so many minutes from now. */
const holdTime = async (page: Page) => {
  const start = Date.now();
  const at = (minutes: number) =>
    page.clock.setFixedTime(start + minutes * MINUTE);
  await at(0);
  await page.reload();
  return at;
};

test('the clock fills in the minute, through a restart, a pause and a new half', async ({
  page,
  report,
}) => {
  const at = await holdTime(page);
  await report.button('Start clock').click();
  await expect(report.scoreboard).toContainText('In progress');

  await at(12.5);
  await page.reload();
  await expect(report.scoreboard).toContainText('12:30');
  await report.chooseType('goal');
  // The minute is the event's, not that of finding the scorer in the list.
  await at(13.5);
  await report.athlete('Nando').click();

  await report.button('Pause clock').click();
  await at(20);
  await report.record('foul', 'Rafa');
  await report.button(/^Set clock/).click();
  await report.button('25:00').click();
  await report.button('Start clock').click();
  await at(23);
  await report.record('save', 'Gato');

  // Left running overnight, it fills in nothing.
  await at(600);
  await report.record('yellow', 'Beto');
  await report.expectTimeline([
    'Yellow card · Beto · Praia FC',
    /^Save.*29'/,
    /^Foul.*14'/,
    /^Goal.*13'/,
  ]);
});

test('the screen stays awake only while the clock runs', async ({
  page,
  report,
}) => {
  await page.evaluate(() => {
    (window as any).locks = 0;
    navigator.wakeLock.request = async () => {
      (window as any).locks += 1;
      return { release: async () => ((window as any).locks -= 1) } as any;
    };
  });
  const locks = () => page.evaluate(() => (window as any).locks);
  await report.button('Start clock').click();
  await expect.poll(locks).toBe(1);
  await report.button('Pause clock').click();
  await expect.poll(locks).toBe(0);
});

test('a match of two halves: a buzz, added time, half-time and the second half', async ({
  page,
  owner,
  league,
  report,
}) => {
  const at = await holdTime(page);
  await page.evaluate(() => {
    (window as any).buzzes = [];
    navigator.vibrate = ms => Boolean((window as any).buzzes.push(ms));
  });
  const longBuzzes = () =>
    page.evaluate(() => (window as any).buzzes.filter(ms => ms > 100).length);

  await report.button('Match length').click();
  await page.getByRole('radio', { name: '2 × 25 min' }).click();
  await report.button('Kick off').click();
  await at(0.5);
  await report.record('foul', 'Rafa');
  await at(24.9);
  await expect(report.scoreboard).toContainText('24:54');
  expect(await longBuzzes()).toBe(0);
  await at(27.5);
  await expect(report.scoreboard).toContainText('25+2:30');
  await report.record('goal', 'Nando');

  await report.button('Half-time').click();
  expect(await longBuzzes()).toBe(1);
  await at(40);
  await report.button('Second half').click();
  await at(41.5);
  await report.record('goal', 'Didi');
  await at(65.5);
  await expect(report.scoreboard).toContainText('50+0:30');
  await report.record('yellow', 'Duda');
  expect(await longBuzzes()).toBe(2);
  await report.expectTimeline([
    /^Yellow card · Duda · 50\+1'/,
    /^Goal · Didi · 27' · 1–1/,
    /^Goal · Nando · 25\+3' · 1–0/,
    /^Foul · Rafa · 1'/,
  ]);

  await report.button('Finish match').click();
  await expect(report.panel).toContainText("Nando 25+3'");
  await report.button('Confirm result').click();
  const link = () => page.request.get(`/m/${league.match.shareToken}`);
  await expect.poll(async () => (await link()).text()).toContain('Nando 25+3’');
  expect((await owner.pull()).events).toContainEqual(
    expect.objectContaining({ type: 'goal', minute: 25, addedTime: 3 }),
  );
});

test('a half-time tapped too soon is taken back, and a first half can be the last', async ({
  page,
  report,
}) => {
  const at = await holdTime(page);
  await report.button('Match length').click();
  await page.getByRole('textbox').fill('70');
  await expect(report.panel.getByRole('alert')).toContainText('1 to 65');
  await page.getByRole('textbox').fill('12');
  await report.button('Set length').click();
  await report.button('Kick off').click();
  await at(5);
  await report.button('Half-time').click();
  await report.button(/^Set clock/).click();
  await report.button('Back to the first half').click();
  await at(13);
  await expect(report.scoreboard).toContainText('12+1:00');
  await report.button('Match options').click();
  await report.finish();
});

test('the next match takes the length of the one before it at its kick-off', async ({
  owner,
  league,
  report,
}) => {
  const { championship, home, away, match } = league;
  const length = { periods: 1, minutes: 8 };
  await owner.save('matches', edited(match, { length }));
  const next = await owner.save(
    'matches',
    aMatch(championship, away, home, { kickoff: '2030-01-01T10:00:00Z' }),
  );
  await expect(report.button('Match length, 8 min')).toBeVisible();
  await report.open(next);
  await expect(report.button('Match length, 8 min')).toBeVisible();
  await report.button('Kick off').click();
  await expect
    .poll(async () => (await owner.pull()).matches)
    .toContainEqual(
      expect.objectContaining({ id: next.id, status: 'in_progress', length }),
    );
});

test('a clock kept by the first release runs on', async ({
  page,
  league,
  report,
}) => {
  const at = await holdTime(page);
  await page.evaluate(
    ([id, elapsed]) =>
      localStorage.setItem(
        `clock.${id}`,
        JSON.stringify({ elapsed, runningSince: Date.now() }),
      ),
    [league.match.id, 45 * MINUTE],
  );
  await at(10.5);
  await page.reload();
  await expect(report.scoreboard).toContainText('55:30');
  await report.record('goal', 'Nando');
  await report.expectTimeline([/Nando · 56'/]);
});

test('a finish on another phone ends this phone’s paused clock', async ({
  owner,
  league,
  newPhone,
  report,
}) => {
  const other = await newPhone();
  await signIn(other, owner);
  const finisher = reportPage(other);
  await finisher.open(league.match);
  await report.button('Kick off').click();
  await report.button('Pause clock').click();
  await expect(finisher.scoreboard).toContainText('In progress');

  await finisher.finish();
  await expect(report.scoreboard).toContainText('Finished');
  await report.record('goal', 'Nando');
  await report.expectTimeline(['Goal · Nando · 1–0 · Vila Nova']);
});
