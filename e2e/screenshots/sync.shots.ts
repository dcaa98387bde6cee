import { test } from '../editor/fixtures';
import { anEvent, edited, expect, signIn } from '../support';
import { attentionBanner, offlineBanner } from '../sync/banner';
import { shoot } from './shoot';

test('changes that wait', async ({ page, context, owner, league, report }) => {
  const { match, named } = league;
  await context.setOffline(true);
  await report.record('goal', 'Nando', { minute: 9 });
  await report.record('red', 'Beto', { minute: 31 });
  await report.record('red', 'Juca');
  await expect(offlineBanner(page)).toContainText('3 changes');
  await shoot(page, 'sync-offline');

  await owner.saveAll({
    events: [named.Beto, named.Juca].map(by => anEvent(match, 'red', by)),
  });
  await context.setOffline(false);
  await expect(attentionBanner(page)).toBeVisible();
  await shoot(page, 'sync-refused');
  await attentionBanner(page).click();
  await shoot(page, 'needs-attention');

  await (await context.newPage()).goto('/');
  await expect(report.button('Use it here')).toBeVisible();
  await shoot(page, 'other-tab');
});

test('a lost group', async ({ page, context, owner, league, report }) => {
  await context.setOffline(true);
  await report.record('goal', 'Nando', { minute: 4, assist: 'Tico' });
  await report.record('yellow', 'Beto', { minute: 31 });
  await report.finish();
  await owner.save('groups', edited(league.group, { deleted: true }));
  await context.setOffline(false);
  await expect(report.score).toHaveCount(0);
  await attentionBanner(page).click();
  await shoot(page, 'stranded-report');
});

test('failing storage', async ({ page, owner, league }) => {
  await page.route('**/sync*', route => route.fulfill({ status: 502 }));
  await signIn(page, owner);
  await shoot(page, 'first-sync-failed');

  await page.evaluate('delete IDBObjectStore.prototype.put');
  await page.unroute('**/sync*');
  await expect(page.getByText(/^Cannot save/)).toBeVisible();
  await shoot(page, 'phone-full');

  await page.addInitScript('delete window.indexedDB');
  await page.goto(`/app/matches/${league.match.id}`);
  await expect(page.getByText('Your data cannot be opened')).toBeVisible();
  await shoot(page, 'data-unreadable');

  await page.addInitScript('delete window.localStorage');
  await page.reload();
  await expect(page.getByText('This browser cannot save')).toBeVisible();
  await shoot(page, 'storage-blocked');
});
