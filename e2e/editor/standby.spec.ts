import { afterDoubleTap, anEvent, edited, expect } from '../support';
import { CROWDED, seedMatch, test } from './fixtures';

const openCrowded = async (owner, report) => {
  await owner.post('/me/tier', { tier: 'pro' });
  await report.open((await seedMatch(owner, CROWDED)).match);
};

test('the keys that wait out of sight take no focus and have no name', async ({
  page,
  report,
}) => {
  const nando = { name: '9 Nando', exact: true };
  await expect(
    page.getByRole('button', { ...nando, includeHidden: true }),
  ).toHaveCount(2);
  await expect(page.getByRole('button', nando)).toHaveCount(0);

  const reached = new Set();
  for (let stop = 0; stop < 40; stop += 1) {
    await page.keyboard.press('Tab');
    reached.add(
      await page.evaluate(() => document.activeElement.ariaLabel ?? ''),
    );
  }
  expect(reached).toContain('Goal');
  expect([...reached].join()).not.toMatch(/Nando|Minute|Close/);
  await expect(report.panel).toBeHidden();
});

test('the picker keeps no minute, message or focus from the last time', async ({
  page,
  report,
}) => {
  await report.chooseType('goal');
  await report.minute.fill('999');
  await report.athlete('Nando').click();
  await expect(report.panel).toContainText('130');
  await report.minute.focus();
  await page.keyboard.press('Escape');
  await expect(report.panel).toBeHidden();

  await report.chooseType('goal');
  await expect(report.minute).toHaveValue('');
  await expect(report.minute).not.toBeFocused();
  await expect(report.panel).not.toContainText('130');
  await report.athlete('Nando').click();
  await report.expectTimeline(['Goal · Nando · 1–0 · Vila Nova']);
});

test("each goal's offer refuses its own scorer and gives its own assist", async ({
  report,
}) => {
  await report.record('goal', 'Nando', { minute: 5 });
  await report.assister('Nando').click();
  await expect(report.offer.getByRole('alert')).toBeVisible();

  await report.record('goal', 'Tico', { minute: 9 });
  await expect(report.assister('Tico')).toHaveAccessibleName(/scorer/);
  await expect(report.offer.getByRole('alert')).toBeHidden();
  await report.assister('Nando').click();
  await report.record('goal', 'Zeca', { minute: 20, assist: 'Tico' });
  await report.record('goal', 'Didi', { minute: 30, assist: 'Nino' });
  await report.expectTimeline([
    /Didi · 30' · 3–1 · assist Nino/,
    /Zeca · 20' · 3–0 · assist Tico/,
    /Tico · 9' · 2–0 · assist Nando/,
    /Nando · 5' · 1–0 · Vila Nova/,
  ]);
});

test('a card from another phone is on the keys when they next show', async ({
  owner,
  league,
  report,
}) => {
  await report.record('save', 'Gato');
  await owner.save('events', anEvent(league.match, 'red', league.named.Duda));
  await expect(report.row(/^Red card · Duda/)).toBeVisible();

  await report.chooseType('goal');
  await expect(report.athlete('Duda')).toHaveAccessibleName(/sent off/);
  await report.athlete('Nando').click();
  await expect(report.assister('Duda')).toHaveAccessibleName(/sent off/);
});

test('a picker that was scrolled opens at its top again', async ({
  page,
  owner,
  report,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCrowded(owner, report);
  await report.chooseType('foul');
  await report.athlete('Zé 17').scrollIntoViewIfNeeded();
  await expect(report.athlete('Caio')).not.toBeInViewport();
  await report.athlete('Zé 17').click();

  await report.chooseType('foul');
  await expect(report.athlete('Caio')).toBeInViewport();
});

test('a press that ends after its keys have gone records nothing', async ({
  page,
  report,
}) => {
  await report.chooseType('foul');
  const fouler = await report.athlete('Tico').elementHandle();
  await page.keyboard.press('Escape');
  await expect(report.panel).toBeHidden();
  await fouler.dispatchEvent('click');

  await report.record('save', 'Gato');
  await report.expectTimeline([/^Save · Gato/]);
});

test('a message from the last event does not lie over the picker', async ({
  page,
  report,
}) => {
  await report.record('yellow', 'Beto');
  await report.record('yellow', 'Beto');
  await expect(page.getByRole('alert')).toContainText('a red card was added');
  await report.chooseType('goal');
  await expect(report.panel).toBeVisible();
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('the picker closes when another phone cancels the match', async ({
  owner,
  league,
  report,
}) => {
  await report.chooseType('goal');
  await owner.save('matches', edited(league.match, { status: 'cancelled' }));
  await expect(report.scoreboard).toContainText('Cancelled');
  await expect(report.panel).toBeHidden();
});

test('no key of the offer moves when the first goal takes the kick-off bar away', async ({
  page,
  owner,
  report,
}) => {
  await openCrowded(owner, report);
  await report.chooseType('goal');
  const places = await page.evaluateHandle(() => {
    const seen = new Set();
    const look = () => {
      const key = document.querySelector(
        ':not([aria-hidden=true]) > [aria-label="Assist?"] [aria-label="3 Caio"]',
      );
      if (key) {
        seen.add(JSON.stringify(key.getBoundingClientRect()));
      }
      requestAnimationFrame(look);
    };
    look();
    return seen;
  });
  await report.athlete('Nando').click();
  await expect(report.offer).toBeVisible();
  await afterDoubleTap(page);
  expect(await places.evaluate(seen => [...seen])).toHaveLength(1);
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
  [844, 390],
]) {
  test(`an error shows above the picker, at ${width}×${height}`, async ({
    page,
    report,
  }) => {
    await page.setViewportSize({ width, height });
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('No room', 'QuotaExceededError');
      };
    });
    await report.record('foul', 'Nando');
    const error = page.getByRole('alert');
    await expect(error).toContainText('could not be saved');

    await report.chooseType('goal');
    await expect(report.panel).toBeVisible();
    await expect(error).toBeInViewport({ ratio: 0.99 });
    const [shown, close] = await Promise.all(
      [error, report.button('Close')].map(each => each.boundingBox()),
    );
    expect(shown.y + shown.height).toBeLessThan(close.y);

    await report.button('Close').click();
    await expect(report.panel).toBeHidden();
    await expect(error).toContainText('could not be saved');
  });
}
