import type { Locator } from '@playwright/test';
import { afterDoubleTap, expect } from '../support';
import { test } from './fixtures';

/** A finger that rests before it lifts, so that only the distance counts. */
const dragDown = async (target: Locator, distance: number) => {
  const page = target.page();
  await afterDoubleTap(page);
  const { x, y } = await target.boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, down?: number) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: down === undefined ? [] : [{ x: x + 20, y: y + 10 + down }],
    });
  await touch('touchStart', 0);
  for (let down = 4; down <= distance; down += 4) {
    await touch('touchMove', down);
    await page.waitForTimeout(20);
  }
  const moved = (await target.boundingBox()).y - y;
  await touch('touchEnd');
  return moved;
};

test('a panel follows the finger down, and closes if it is dragged far enough', async ({
  report,
}) => {
  await report.chooseType('goal');
  const title = report.panel.getByRole('heading');
  const { y } = await title.boundingBox();
  expect(await dragDown(title, 48)).toBeGreaterThan(20);
  await expect
    .poll(async () => (await title.boundingBox()).y)
    .toBeCloseTo(y, 0);
  await dragDown(title, 160);
  await expect(report.panel).toBeHidden();
  await expect(report.score).toHaveText('0–0');
});

test('a toast covers neither the scoreboard nor the keys, and goes with its screen', async ({
  page,
  report,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await report.record('yellow', 'Duda');
  await report.record('yellow', 'Duda');
  const toast = page.getByRole('alert');
  await expect(toast).toContainText('a red card was added');
  const [board, shown, pad] = await Promise.all(
    [report.scoreboard, toast, report.pad].map(each => each.boundingBox()),
  );
  expect(shown.y).toBeGreaterThan(board.y + board.height);
  expect(shown.y + shown.height).toBeLessThan(pad.y);

  await report.button('Back').click();
  await expect(
    page.getByRole('heading', { name: 'Groups', exact: true }),
  ).toBeVisible();
  expect(await toast.count()).toBe(0);
});

/** The names of what `key` reaches in a long round, or 'outside' for anything not in `dialog`. */
const reachedBy = async (key: string, dialog: Locator) => {
  const reached = new Set<string>();
  for (let stop = 0; stop < 30; stop += 1) {
    await dialog.page().keyboard.press(key);
    reached.add(
      await dialog.evaluate(within => {
        const focused = document.activeElement;
        return within.contains(focused)
          ? (focused.ariaLabel ?? focused.textContent)
          : 'outside';
      }),
    );
  }
  return [...reached];
};

for (const [opener, inside] of [
  ['Foul', '9 Nando'],
  ['Match options', 'Cancel match'],
]) {
  test(`the keyboard stays in the panel that ${opener} opens`, async ({
    page,
    report,
  }) => {
    await report.record('save', 'Gato');
    await expect(report.undo).toBeEnabled();
    for (const key of ['Tab', 'Shift+Tab']) {
      await report.button(opener).press('Enter');
      await expect(report.panel).toBeVisible();
      const reached = await reachedBy(key, report.panel);
      expect(reached).not.toContain('outside');
      expect(reached).toEqual(expect.arrayContaining(['Close', inside]));
      await page.keyboard.press('Escape');
    }
    await report.undo.press('Enter');
    await report.expectTimeline([]);
  });
}

test('a key that had the focus as the picker covered it cannot be pressed', async ({
  page,
  report,
}) => {
  await report.record('save', 'Gato');
  await expect(report.undo).toBeEnabled();
  await report.undo.focus();
  await report.button('Foul').tap();
  await expect(report.panel).toBeVisible();
  await expect(report.undo).toBeFocused();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Space');

  await report.athlete('Nando').press('Enter');
  await report.expectTimeline([/^Foul · Nando/, /^Save · Gato/]);
});

test('a question over a panel takes the keyboard, and gives it back', async ({
  page,
  report,
}) => {
  await report.record('red', 'Duda', { minute: 10 });
  await report.chooseType('foul');
  await report.minute.fill('20');
  await report.athlete('Duda').press('Enter');
  const question = page.getByRole('dialog', { name: /Duda was sent off/ });
  await expect(question).toBeVisible();
  expect((await reachedBy('Tab', question)).sort()).toEqual([
    'Cancel',
    'Record it',
  ]);
  await report.button('Cancel').press('Enter');
  await expect(question).toBeHidden();
  expect(await reachedBy('Tab', report.panel)).not.toContain('outside');

  await report.athlete('Duda').press('Enter');
  await report.button('Record it').press('Space');
  await report.expectTimeline([/^Foul · Duda/, /^Red card · Duda/]);
});

test('Tab goes on from the key that opened the picker', async ({
  page,
  report,
}) => {
  await report.button('Foul').press('Enter');
  await page.keyboard.press('Tab');
  await report.athlete('Nando').press('Enter');
  await expect(report.panel).toBeHidden();
  await expect(page.locator('body')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(report.button('Own goal')).toBeFocused();
});
