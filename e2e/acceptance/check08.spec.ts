import { test } from '../editor/fixtures';
import { expect } from '../support';
import { offlineBanner } from '../sync/banner';

test('check 8: three events offline are three pending changes, sent on reconnecting', async ({
  page,
  context,
  owner,
  report,
}) => {
  await context.setOffline(true);
  await report.record('goal', 'Nando');
  await expect(offlineBanner(page)).toHaveText('Offline – 1 change pending');
  await report.record('yellow', 'Beto');
  await report.record('foul', 'Juca');
  await expect(offlineBanner(page)).toHaveText('Offline – 3 changes pending');
  expect((await owner.pull()).events).toEqual([]);

  await context.setOffline(false);
  await expect(offlineBanner(page)).toHaveCount(0);
  const { events } = await owner.pull();
  expect(events.map(event => event.type)).toEqual(['goal', 'yellow', 'foul']);
});
