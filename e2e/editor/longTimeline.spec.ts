import times from 'lodash-es/times.js';
import { anEvent, expect, newId } from '../support';
import { test } from './fixtures';

const FOULS = 120;

test('a long timeline draws its rows as they are scrolled to, and returns to its top only for an event of this phone', async ({
  page,
  owner,
  league,
  report,
}) => {
  await owner.saveAll({
    events: times(FOULS, index =>
      anEvent(league.match, 'foul', league.named.Caio, { minute: index + 1 }),
    ),
  });
  await expect(report.row(/ 120'/)).toBeInViewport();
  expect(await report.rows.count()).toBeLessThan(FOULS / 4);

  await report.rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(report.row(/ 1'/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(report.rows).toHaveCount(FOULS);

  await owner.save(
    'events',
    anEvent(league.match, 'goal', league.named.Didi, {
      minute: 121,
      deviceId: newId(),
    }),
  );
  await expect(report.row(/^Goal/)).toBeAttached();
  await expect(report.row(/ 3'/)).toBeInViewport();

  await report.record('save', 'Gato', { minute: 122 });
  await expect(report.row(/^Save/)).toBeInViewport();
  await expect.poll(() => report.rows.count()).toBeLessThan(FOULS / 4);
});
