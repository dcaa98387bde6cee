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
