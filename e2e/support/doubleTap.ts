import { expect, type Locator, type Page } from '@playwright/test';

const GAP_MS = 120;

/** Resolves once a tap on the spot of the last one would count again. */
export const afterDoubleTap = (page: Page) =>
  expect(page.locator('#double-tap-shield')).toHaveCount(0);

/** Two touches on one spot, whatever is there by the second. */
export const doubleTap = async (target: Locator) => {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  // Timed apart from each other, so that a busy machine cannot make them two slow taps.
  await Promise.all([tap(), page.waitForTimeout(GAP_MS).then(tap)]);
  await afterDoubleTap(page);
};
