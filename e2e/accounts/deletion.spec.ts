import type { Page } from '@playwright/test';
import { aGroup, expect, signIn } from '../support';
import { accountPage, test } from './fixtures';

const FIELD = 'Type DELETE to confirm';

/** All that the app keeps in this browser, as text. */
const keptOnPhone = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('a deletion that fails removes nothing; one that the server confirms empties the phone', async ({
  page,
  owner,
}) => {
  const group = await owner.save('groups', aGroup());
  const app = accountPage(page);
  await signIn(page, owner);
  await expect(app.row(group.name)).toBeVisible();
  await app.tap('Settings');
  await app.tap('Delete account');
  await app.fill({ [FIELD]: 'DELET' });
  await expect(app.button('Delete')).toBeDisabled();

  await page.route('**/account', route => route.fulfill({ status: 503 }));
  await app.fill({ [FIELD]: 'DELETE ' });
  await app.answer('Delete');
  await expect(app.alert('The server could not do that')).toBeVisible();
  await app.answer('Cancel');
  expect(await keptOnPhone(page)).toContain(group.name);
  expect((await owner.pull()).groupIds).toEqual([group.id]);

  await page.unroute('**/account');
  await app.tap('Delete account');
  await app.fill({ [FIELD]: 'DELETE' });
  await app.answer('Delete');
  await expect(app.text('Your account was deleted.')).toBeVisible();
  await expect(app.button('Sign in')).toBeVisible();
  expect((await owner.get('/me')).status).toBe(401);
  const kept = await keptOnPhone(page);
  expect(kept).not.toContain(group.name);
  expect(kept).not.toContain(owner.email);
});
