import { afterDoubleTap, expect } from '../support';
import { test } from './fixtures';

test('a finger records one event for each tap', async ({ report }) => {
  await report.button('Goal').tap();
  await report.athlete('Nando').tap();
  await report.button('No assist').tap();
  await expect(report.score).toHaveText('1–0');
  await expect(report.rows).toHaveCount(1);
});

test('a key dims under a finger, and one that slides off presses nothing', async ({
  page,
  report,
}) => {
  await report.button('Goal').tap();
  await afterDoubleTap(page);
  const { x, y } = await report.athlete('Nando').boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 10, y: y + 10 });
  expect(
    await report
      .athlete('Nando')
      .evaluate(key => getComputedStyle(key).opacity),
  ).toBe('0.6');
  await touch('touchMove', { x: x + 10, y: y + 90 });
  await touch('touchEnd');
  await report.button('Close').tap();
  await expect(report.panel).toBeHidden();
  await expect(report.score).toHaveText('0–0');
});

test('a tap on a key takes the focus from the minute', async ({ report }) => {
  await report.button('Goal').tap();
  await report.minute.fill('12');
  await report.panel.getByRole('button', { name: /later/i }).tap();
  await expect(report.minute).toHaveValue('13');
  await expect(report.minute).not.toBeFocused();
});

test('a finger changes a tab and a tick once, and a double tap no more', async ({
  page,
  report,
}) => {
  await page.getByRole('tab', { name: 'Attendance' }).tap();
  const nando = page.getByRole('checkbox', { name: /Nando/ });
  await expect(nando).toBeChecked();
  const { x, y } = await nando.boundingBox();
  await page.touchscreen.tap(x + 10, y + 10);
  await page.touchscreen.tap(x + 10, y + 10);
  await expect(nando).not.toBeChecked();
  await report.undo.tap();
  await expect(nando).toBeChecked();
  await expect(report.undo).toBeDisabled();
});
