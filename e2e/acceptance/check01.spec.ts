import { setupPage } from '../setup/setupPage';
import { expect, expectAccessible, signIn, test } from '../support';

test('check 1: a new account sees the empty state and the create button', async ({
  page,
  server,
}) => {
  const setup = setupPage(page);
  await signIn(page, await server.signUp({ tier: 'free' }));

  await expect(setup.heading('Create your first group')).toBeVisible();
  await expect(setup.button('New group')).toBeVisible();
  await expectAccessible(page);
});
