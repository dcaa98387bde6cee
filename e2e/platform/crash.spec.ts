import { playedLeague } from '../share/sharePage';
import { expect, test } from '../support';

test('a screen that cannot be drawn says that the data is safe, and can be tried again', async ({
  page,
  context,
  owner,
}) => {
  const { played } = await playedLeague(owner);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.route(`/m/${played.shareToken}`, route =>
    route.fulfill({ json: {} }),
  );
  await page.goto(`/app/m/${played.shareToken}`);
  await expect(page.getByText('What you recorded is safe')).toBeVisible();

  await page.getByRole('button', { name: 'Copy the details' }).click();
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toMatch(/TypeError/);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('img', { name: /A 2.1 B/ })).toBeVisible();
});
