import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  test as base,
  expect,
  startServer,
  waitForOfflineCopy,
  type Server,
} from '../support';

const test = base.extend<{ host: Server & { webDir: string } }>({
  serviceWorkers: 'allow',
  // A server that a test may stop or upgrade, and a page that has visited it once.
  host: async ({ page }, use) => {
    const webDir = mkdtempSync(join(tmpdir(), 'league-release-'));
    cpSync(process.env.WEB_DIR, webDir, { recursive: true });
    const server = await startServer({ WEB_DIR: webDir });
    await page.goto(server.url);
    await waitForOfflineCopy(page);
    await use({ ...server, webDir });
    await server.stop();
    rmSync(webDir, { recursive: true });
  },
});

const expectApp = page =>
  expect(page.getByRole('heading').first()).toBeVisible();

test('the app starts at any of its addresses with the server down', async ({
  page,
  host,
}) => {
  await host.halt();
  for (const path of ['/', '/app/sign-in']) {
    await page.goto(host.url + path);
    await expectApp(page);
  }
});

test('the app starts when the connection hangs', async ({ page, host }) => {
  await host.halt();
  const sockets = [];
  const silent = createServer(socket => sockets.push(socket));
  silent.listen(Number(new URL(host.url).port), '127.0.0.1');
  try {
    await page.reload();
    await expectApp(page);
    expect(sockets).not.toHaveLength(0);
  } finally {
    sockets.forEach(socket => socket.destroy());
    silent.close();
  }
});

test('links and API routes are left to the server', async ({ page, host }) => {
  const token = 'a'.repeat(22);
  for (const path of [
    `/m/${token}`,
    `/invite/${token}`,
    '/health',
    '/sync',
    '/apple',
  ]) {
    const reply = await page.goto(host.url + path);
    expect(reply.fromServiceWorker(), path).toBe(false);
  }
});

test('a new release shows at once and replaces the offline copy', async ({
  page,
  host,
}) => {
  const edit = (name, from, to) => {
    const file = join(host.webDir, name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
  };
  edit('index.html', '<head>', '<head><meta name="release" content="next">');
  edit('sw.js', /"version":"\w+"/, '"version":"next"');
  const release = page.locator('meta[name=release]');

  await page.reload();
  await expect(release).toBeAttached();
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(['next']);

  await host.halt();
  await page.reload();
  await expectApp(page);
  await expect(release).toBeAttached();
});
