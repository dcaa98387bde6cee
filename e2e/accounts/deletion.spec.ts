import type { Page, Route } from '@playwright/test';
import { aGroup, expect, signIn } from '../support';
import { accountPage, test } from './fixtures';

const FIELD = 'Type DELETE to confirm';

/** All that the app keeps in this browser, as text. */
const keptOnPhone = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

const startDeleting = async (page: Page, owner) => {
  const group = await owner.save('groups', aGroup());
  const app = accountPage(page);
  await signIn(page, owner);
  await expect(app.row(group.name)).toBeVisible();
  await app.tap('Settings');
  await app.tap('Delete account');
  await app.fill({ [FIELD]: 'DELETE' });
  return { app, group };
};

const expectErased = async (page: Page, owner, group) => {
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  const kept = await keptOnPhone(page);
  expect(kept).not.toContain(group.name);
  expect(kept).not.toContain(owner.email);
};

test('a deletion that fails removes nothing; one that the server confirms empties the phone', async ({
  page,
  owner,
}) => {
  const { app, group } = await startDeleting(page, owner);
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
  await expectErased(page, owner, group);
  await expect(app.button('Sign in')).toBeVisible();
  expect((await owner.get('/me')).status).toBe(401);
});

test('a deletion that is under way cannot be cancelled', async ({
  page,
  owner,
}) => {
  const { app, group } = await startDeleting(page, owner);
  const held = new Promise<Route>(hold => page.route('**/account', hold));
  await app.answer('Delete');
  const route = await held;
  await expect(app.button('Cancel')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(app.field(FIELD)).toBeVisible();
  await route.continue();
  await expectErased(page, owner, group);
});

test('a deletion whose reply is lost is not called a failure, and empties the phone once it connects', async ({
  page,
  context,
  owner,
}) => {
  const { app, group } = await startDeleting(page, owner);
  await page.route('**/account', async route => {
    await route.fetch();
    await context.setOffline(true);
    await route.abort();
  });
  await app.answer('Delete');
  await expect(app.alert('may or may not be deleted')).toBeVisible();
  await context.setOffline(false);
  await expectErased(page, owner, group);
});

test("the account's other phone says that it is gone, and erases its copy", async ({
  page,
  owner,
  newPhone,
}) => {
  const { app, group } = await startDeleting(page, owner);
  const other = await newPhone();
  await signIn(other, owner);
  await expect(accountPage(other).row(group.name)).toBeVisible();
  await app.answer('Delete');
  await expectErased(page, owner, group);
  await other.reload();
  await expectErased(other, owner, group);
});
