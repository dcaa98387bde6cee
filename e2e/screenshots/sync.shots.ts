import { test } from '../editor/fixtures';
import { anEvent, expect } from '../support';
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
