import { test } from '../editor/fixtures';
import { reportPage } from '../editor/reportPage';
import {
  expect,
  expectAccessible,
  signIn,
  waitForOfflineCopy,
} from '../support';
import { offlineBanner } from './banner';

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a match is recorded and finished from a cold start with no connection', async ({
    page,
    context,
    owner,
    league,
    report,
  }) => {
    await report.record('goal', 'Nando');
    await expect.poll(async () => (await owner.pull()).events.length).toBe(1);
    await waitForOfflineCopy(page);
    await context.setOffline(true);

    await report.open(league.match);
    await expect(offlineBanner(page)).toBeVisible();
    await report.record('goal', 'Tico');
    await report.finish();
    await page.goto(`/app/championships/${league.championship.id}`);
    await expect(page.getByRole('row').nth(1)).toContainText(
      /Vila Nova.*\+2.*3/,
    );
    await expect(offlineBanner(page)).toHaveText('Offline – 2 changes pending');

    await context.setOffline(false);
    await expect(offlineBanner(page)).toHaveCount(0);
    expect((await owner.pull()).matches).toMatchObject([
      { homeGoals: 2, status: 'finished' },
    ]);
  });
});

test('a second tab takes over, and the first can take back with nothing lost', async ({
  page,
  context,
  league,
  report,
}) => {
  await context.route('**/writes', route => route.abort());
  await report.record('goal', 'Nando');

  const secondTab = await context.newPage();
  const second = reportPage(secondTab);
  await second.open(league.match);
  await expect(
    page.getByRole('heading', { name: 'Open in another tab' }),
  ).toBeVisible();
  await expect(report.pad).toHaveCount(0);
  await expectAccessible(page);
  await second.record('goal', 'Didi');
  await expect(second.score).toHaveText('1–1');

  await page.getByRole('button', { name: 'Use it here' }).click();
  await expect(report.score).toHaveText('1–1');
  await expect(
    secondTab.getByRole('button', { name: 'Use it here' }),
  ).toBeVisible();
});

test('a goal that the browser cannot store is taken back, with a message', async ({
  page,
  owner,
  report,
}) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await report.record('goal', 'Nando');
  await expect(
    page.getByText(/could not be saved on this phone/),
  ).toBeVisible();
  await expect(report.score).toHaveText('0–0');
  await expect(report.undo).toBeDisabled();
  await page.reload();
  await expect(report.score).toHaveText('0–0');
  expect((await owner.pull()).events).toEqual([]);
});

test('signing out warns of pending changes, which wait for their user', async ({
  page,
  server,
  owner,
  report,
}) => {
  const button = name => page.getByRole('button', { name, exact: true });
  await page.route('**/writes', route => route.abort());
  await report.record('goal', 'Nando');
  await page.goto('/app/settings');
  await expect(
    page.getByText('1 change pending', { exact: true }),
  ).toBeVisible();
  await button('Sign out').click();
  await expect(page.getByText('1 change has not been sent')).toBeVisible();
  await button('Sign out anyway').click();
  await page.unroute('**/writes');

  await signIn(page, await server.signUp());
  await expect(page.getByText('Create your first group')).toBeVisible();
  await page.goto('/app/settings');
  await expect(page.getByText('No changes pending')).toBeVisible();
  await button('Sign out').click();
  expect((await owner.pull()).events).toEqual([]);

  await signIn(page, owner);
  await expect.poll(async () => (await owner.pull()).events.length).toBe(1);
});
