import { PAGE_SIZE } from '../../server/src/sync/pull';
import { test } from '../editor/fixtures';
import { anAthlete, expect, expectAccessible, signIn } from '../support';
import { offlineBanner } from './banner';

const API = /\/(writes|sync|health)\b/;

const button = (page, name) => page.getByRole('button', { name, exact: true });
const status = (page, hasText) =>
  page.getByRole('status').filter({ hasText, visible: true });

const FAILURES = {
  Offline: route => route.abort(),
  'Server problem': route =>
    route.fulfill({ status: 502, body: 'Bad gateway' }),
};

for (const [banner, fail] of Object.entries(FAILURES)) {
  test(`a first sync that ends in "${banner}" does not pass for an empty account`, async ({
    page,
    owner,
    league,
  }) => {
    const notLoaded = page.getByRole('heading', {
      name: 'Your groups have not loaded',
    });
    await page.route(API, fail);
    await signIn(page, owner);
    await expect(notLoaded).toBeVisible();
    await expect(status(page, banner)).toHaveText(banner);
    await expect(page.getByText('Create your first group')).toHaveCount(0);
    await expectAccessible(page);

    await page.goto(`/app/matches/${league.match.id}`);
    await expect(notLoaded).toBeVisible();
    await page.unroute(API);
    await expect(page.getByTestId('score')).toHaveText('0–0');
    await expect(status(page, banner)).toHaveCount(0);
  });
}

test('a first sync that stops half way says that the history is incomplete', async ({
  page,
  owner,
  league,
}) => {
  await owner.saveAll({
    athletes: Array.from({ length: PAGE_SIZE }, () => anAthlete(league.home)),
  });
  await page.route(/\/health|since=/, route => route.abort());
  await signIn(page, owner);
  const incomplete = status(page, /^History incomplete – 9\d% downloaded/);
  await expect(incomplete).toBeVisible();
  await page.unrouteAll();
  await expect(incomplete).toHaveCount(0);
});

// The waits here end before the 30 s that a request is given.
test('a hanging connection shows the banner, which goes when the connection is back', async ({
  page,
  owner,
  report,
}) => {
  let isHanging = true;
  await page.route(API, route => (isHanging ? undefined : route.continue()));
  await report.record('goal', 'Nando');
  await expect(offlineBanner(page)).toHaveText('Offline – 1 change pending');

  isHanging = false;
  await expect(offlineBanner(page)).toHaveCount(0, { timeout: 20_000 });
  expect((await owner.pull()).events).toHaveLength(1);
});

test('signing in again as another user warns of unsent changes', async ({
  page,
  server,
  owner,
  report,
}) => {
  const other = await server.signUp();
  const request = await page.waitForRequest('**/sync*');
  const headers = { authorization: await request.headerValue('authorization') };
  await page.request.post('/auth/signout', { headers });
  await report.record('goal', 'Nando');

  await button(page, 'Sign in again – 1 change pending').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(other.email);
  await page.getByLabel('Password', { exact: true }).fill(other.password);
  await button(page, 'Sign in').click();
  const warning = page.getByRole('dialog', {
    name: '1 change has not been sent',
  });
  await expect(warning).toContainText(owner.email);
  await button(warning, 'Cancel').click();
  expect(await page.evaluate('localStorage.user')).toContain(owner.user.id);

  await button(page, 'Sign in').click();
  await button(warning, 'Switch account anyway').click();
  await expect(page.getByText('Create your first group')).toBeVisible();

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await signIn(page, owner);
  await expect.poll(async () => (await owner.pull()).events.length).toBe(1);
});
