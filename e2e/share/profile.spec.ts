import { setupPage } from '../setup/setupPage';
import { anAthlete, expect, signIn, test } from '../support';
import { playedLeague } from './sharePage';

test('the year stays on one line on the narrowest phone', async ({
  page,
  owner,
}) => {
  const { a1 } = await playedLeague(owner);
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, owner);
  await page.goto(`/app/athletes/${a1.id}`);
  const lines = await page
    .getByRole('cell', { name: '2026' })
    .evaluate(cell => {
      const text = document.createRange();
      text.selectNodeContents(cell);
      return text.getClientRects().length;
    });
  expect(lines).toBe(1);
});

test('deleting an athlete from their profile goes back to the list', async ({
  page,
  owner,
}) => {
  const { group, teamA } = await playedLeague(owner);
  await owner.save(
    'athletes',
    anAthlete(teamA, { name: 'Zeca', teamId: null }),
  );
  const app = setupPage(page);
  await signIn(page, owner);
  await page.goto(`/app/groups/${group.id}`);
  await app.tab('Athletes');
  await app.row('Zeca').click();
  await app.tap('Edit athlete');
  await app.tap('Delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(app.row('A1')).toBeVisible();
  await expect(app.row('Zeca')).toBeHidden();
});
