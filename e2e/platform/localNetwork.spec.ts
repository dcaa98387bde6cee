import { networkInterfaces } from 'node:os';
import { findBrowser } from '../../scripts/findBrowser';
import { reportPage } from '../editor/reportPage';
import { playedLeague } from '../share/sharePage';
import { expect, signIn, test } from '../support';

const ownAddresses = Object.values(networkInterfaces())
  .flat()
  .filter(({ internal, family }) => !internal && family === 'IPv4')
  .map(({ address }) => address);
const LACKS = /cannot start without a connection/;

test.skip(ownAddresses.length === 0, 'This machine is on no network.');
test.use({
  serverSettings: { HOST: '0.0.0.0' },
  launchOptions: {
    executablePath: findBrowser(),
    args: [
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${['127.0.0.1', ...ownAddresses].join(', EXCLUDE ')}`,
    ],
  },
});

const pasted = async page => {
  await page.evaluate(
    'document.body.appendChild(document.createElement("textarea")).focus()',
  );
  await page.keyboard.press('ControlOrMeta+V');
  return page.evaluate('document.activeElement.value');
};

test('over plain http the app says what it lacks, and a card is saved and its link copied', async ({
  browser,
  server,
  owner,
}) => {
  const { played } = await playedLeague(owner);
  const baseURL = server.url.replace('127.0.0.1', ownAddresses[0]);
  const page = await browser.newPage({ baseURL });
  await page.goto('/');
  await expect.soft(page.getByText(LACKS)).toBeVisible();
  await signIn(page, owner);

  const report = reportPage(page);
  await report.open(played);
  await report.button('Share result card').click();
  const downloading = page.waitForEvent('download');
  await report.button('Share').click();
  expect((await downloading).suggestedFilename()).toBe('a-2-1-b.png');
  await expect(page.getByText('and link copied')).toBeVisible();
  expect(await pasted(page)).toBe(`${baseURL}/m/${played.shareToken}`);
  await page.close();
});

test("links made on the server's own machine start with its address on the network", async ({
  page,
  server,
  owner,
}) => {
  const { played } = await playedLeague(owner);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText(LACKS)).toBeHidden();
  await signIn(page, owner);

  const report = reportPage(page);
  await report.open(played);
  await report.button('Share result card').click();
  await report.button('Link only').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await pasted(page);
  expect(ownAddresses).toContain(new URL(link).hostname);
  const { body } = await server.nobody.get(new URL(link).pathname);
  expect(body).toContain(`content="${link}"`);
});
