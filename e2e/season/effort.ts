import type { Page } from '@playwright/test';

/** From now on, counts what really reaches the page: taps with keys, and pastes. */
export const countEffort = async (page: Page) => {
  const effort = await page.evaluateHandle(() => {
    const counts = { taps: 0, pastes: 0 };
    addEventListener('pointerdown', () => (counts.taps += 1), true);
    addEventListener('paste', () => (counts.pastes += 1), true);
    addEventListener(
      'keydown',
      event => (counts.taps += Number(!event.ctrlKey && !event.metaKey)),
      true,
    );
    return counts;
  });
  return () => effort.jsonValue();
};

/** Through the clipboard, into whatever has the focus. */
export const paste = async (page: Page, text: string) => {
  await page.context().grantPermissions(['clipboard-write']);
  await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+v');
};
