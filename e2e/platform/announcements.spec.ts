import { reportPage } from '../editor/reportPage';
import { createLeague, expect, signIn, test } from '../support';

test('an announced score does not stay for screen readers on later screens', async ({
  page,
  owner,
}) => {
  const { match } = await createLeague(owner);
  const report = reportPage(page);
  const announcements = page.locator('#announcements');
  await signIn(page, owner);
  await report.open(match);
  await report.record('goal', 'A1');
  await expect(announcements).toHaveText('A 1, B 0');

  await report.button('Back').click();

  await expect(announcements).toBeEmpty();
});
