// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import type { Locator, Page } from '@playwright/test';

const GAP_MS = 120;

/** Resolves once a tap on the spot of the last one would count again. */
export const afterDoubleTap = (page: Page) =>
  page.evaluate(async () => {
    // The spot is covered once the tap is painted.
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => setTimeout(resolve));
    await Promise.allSettled(
      document
        .getElementById('double-tap-shield')
        ?.getAnimations()
        .map(cover => cover.finished) ?? [],
    );
  });

/** Two touches on one spot, whatever is there by the second. `x` is a share of the width. */
export const doubleTap = async (target: Locator, { x = 0.5 } = {}) => {
  const page = target.page();
  await afterDoubleTap(page);
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  const tap = () =>
    page.touchscreen.tap(box.x + box.width * x, box.y + box.height / 2);
  // Timed apart from each other, so that a busy machine cannot make them two slow taps.
  await Promise.all([tap(), page.waitForTimeout(GAP_MS).then(tap)]);
  await afterDoubleTap(page);
};
