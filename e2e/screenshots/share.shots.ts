import { reportPage } from '../editor/reportPage';
import { setupPage } from '../setup/setupPage';
import { shownCard } from '../share/sharePage';
import { expect, newId, signIn, test } from '../support';
import { seedDemoLeague, shoot } from './shoot';

test('profiles, share images and links', async ({ page, owner }) => {
  const { championship, finished } = await seedDemoLeague(owner);
  const app = setupPage(page);
  const shootCard = async (name, description) => {
    await expect(shownCard(page, description).locator('svg')).toBeVisible();
    await shoot(page, name);
  };

  await page.goto(`/m/${finished.shareToken}`);
  await shoot(page, 'link-page');
  await page.goto(`/app/m/${finished.shareToken}`);
  await shootCard('link-signed-out', 'Full time');
  await page.goto(`/app/m/${newId()}`);
  await expect(app.heading('Match unavailable')).toBeVisible();
  await shoot(page, 'link-unavailable');

  await signIn(page, owner);
  await reportPage(page).open(finished);
  await app.tap('Share result card');
  await shootCard('share-result', 'Full time');

  await page.goto(`/app/championships/${championship.id}`);
  await app.tap('Share');
  await shootCard('share-table', 'Table');
  await app.tap('Back');
  await app.tab('Rankings');
  await app.tap('Share');
  await shootCard('share-ranking', 'Top scorers');
  await app.tap('Back');
  await page.getByTestId('ranking-row').first().click();
  await expect(app.heading('Year by year')).toBeVisible();
  await shoot(page, 'athlete-profile');
  await app.tap('Share player card');
  await shootCard('share-player', 'Matches');
});
