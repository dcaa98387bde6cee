import { setupPage } from '../setup/setupPage';
import { createLeague, expect, signIn, test } from '../support';

test('check 9: a second championship on the Free tier opens Subscription', async ({
  page,
  server,
}) => {
  const setup = setupPage(page);
  const owner = await server.signUp({ tier: 'free' });
  const { group } = await createLeague(owner);
  await signIn(page, owner);
  await setup.row(group.name).click();
  await setup.tap('New championship');

  await expect(setup.heading('Subscription')).toBeVisible();
  await expect(
    page.getByText('The Free tier includes 1 championship.'),
  ).toBeVisible();

  await setup.tap('Choose Basic');
  await setup.addChampionship('Autumn Cup');
});
