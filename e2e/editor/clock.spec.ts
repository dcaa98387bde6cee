import { expect } from '../support';
import { test } from './fixtures';

const MINUTE = 60_000;

test('the clock fills in the minute, through a restart, a pause and a new half', async ({
  page,
  report,
}) => {
  const kickoff = Date.now();
  const at = (minutes: number) =>
    page.clock.setFixedTime(kickoff + minutes * MINUTE);
  await at(0);
  await page.reload();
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
