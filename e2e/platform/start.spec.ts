import { expect, expectAccessible, test } from '../support';

test('the app starts in its own typeface', async ({ page }) => {
  await page.goto('/');
  const heading = page.getByRole('heading').first();
  await expect(heading).toHaveCSS('font-family', /^Inter-/);
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(f => f.status)))
    .toContain('loaded');
  await expectAccessible(page);
});
