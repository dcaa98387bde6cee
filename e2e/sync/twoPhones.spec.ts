import { test } from '../editor/fixtures';
import { reportPage } from '../editor/reportPage';
import { anEvent, edited, expect, expectAccessible, signIn } from '../support';
import { attentionBanner } from './banner';

test("an open match shows the other phone's events, and who entered them", async ({
  owner,
  league,
  report,
  newPhone,
}) => {
  const otherPage = await newPhone();
  await signIn(otherPage, owner);
  const other = reportPage(otherPage);
  await other.open(league.match);

  await report.record('goal', 'Nando');
  await expect(other.score).toHaveText('1–0');
  await expect(other.rows).toContainText('entered by your other phone');
  await other.record('goal', 'Didi');
  await expect(report.score).toHaveText('1–1');
});

test('a refused red is listed with its reason, and can be retried or discarded', async ({
  page,
  context,
  owner,
  league: { match, named },
  report,
}) => {
  await context.setOffline(true);
  await report.record('red', 'Beto', { minute: 70 });
  await report.record('red', 'Juca');
  const red = await owner.save('events', anEvent(match, 'red', named.Beto));
  await owner.save('events', anEvent(match, 'red', named.Juca));
  await context.setOffline(false);

  await expect(attentionBanner(page)).toHaveText('2 changes need attention');
  await attentionBanner(page).click();
  const card = name => page.getByRole('group', { name });
  const tap = (name, action) =>
    card(name).getByRole('button', { name: action }).click();
  await expect(card("Red card · Beto · Praia FC · 70'")).toContainText(
    'Vila Nova v Praia FC',
  );
  await expect(card('Beto')).toContainText('already has a red card');
  await expectAccessible(page);

  await tap('Beto', 'Retry');
  await expect(page.getByText('The server refused it again.')).toBeVisible();
  await owner.save('events', edited(red, { deleted: true }));
  await tap('Beto', 'Retry');
  await expect(card('Beto')).toHaveCount(0);

  await tap('Juca', 'Discard');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Discard' })
    .click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(attentionBanner(page)).toHaveCount(0);
  await expect(report.row(/Beto/)).toContainText("70'");
  await expect(report.rows).toHaveCount(2);
});

test('the banner leads to a new sign-in, after which the queue is sent', async ({
  page,
  owner,
  report,
}) => {
  const request = await page.waitForRequest('**/sync*');
  const headers = { authorization: await request.headerValue('authorization') };
  await page.request.post('/auth/signout', { headers });
  await report.record('goal', 'Nando');

  await page
    .getByRole('button', { name: 'Sign in again – 1 change pending' })
    .click();
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(report.score).toHaveText('1–0');
  await expect.poll(async () => (await owner.pull()).events.length).toBe(1);
});
