import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { readSettings } from '../src/settings';
import { clientOf, register } from './support/client';
import { createLeague, refusal } from './support/league';
import { invite } from './support/members';
import { launch, runCommand } from './support/process';
import { aGroup } from './support/records';
import { WEB_DIR } from './support/routeTable';
import { serverForTests, startServer } from './support/server';
import { storesForTests } from './support/storage';

const server = serverForTests({ WEB_DIR });
const newStore = storesForTests();

describe('settings', () => {
  test('by default it listens on loopback only, and blanks count as unset', () => {
    expect(readSettings({ HOST: ' ', PORT: '' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
    });
  });

  test.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'league.example.com'],
    ['PUBLIC_URL', 'https://example.com/league'],
    ['DATABASE_URL', 'mysql://localhost/league'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'loud'],
  ])('%s=%s is refused by name', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name} must`);
  });

  test('a bad setting stops the start without repeating its value', async () => {
    expect(
      await runCommand([], { DATABASE_URL: 'mysql://me:hunter2@localhost' }),
    ).toEqual({
      code: 1,
      stdout: '',
      stderr: 'DATABASE_URL must start with postgres://.\n',
    });
  });

  test('a port in use stops the start with the reason', async () => {
    const PORT = new URL(server.url).port;
    expect(await runCommand([], { ...(await newStore()), PORT })).toMatchObject(
      {
        code: 1,
        stderr: expect.stringContaining('address already in use'),
      },
    );
  });
});

test('--help names the commands, and an unknown one fails with the same help', async () => {
  const help = await runCommand(['--help']);
  expect(help).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('backup FILE'),
  });
  expect(await runCommand(['bakcup'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(help.stdout),
  });
});

test('SIGTERM stops the server although a connection stays open and silent', async () => {
  const running = await launch(await newStore());
  const { hostname, port } = new URL(running.url);
  const silent = connect(Number(port), hostname).on('error', () => {});
  await once(silent, 'connect');
  silent.write('GET /health');
  await fetch(`${running.url}/health`);
  expect(await running.halt()).toBe(0);
});

test('SIGTERM lets a write in flight finish, and the log holds no secret', async () => {
  const environment = await newStore();
  const log = [];
  const running = await launch({ ...environment, LOG_LEVEL: 'debug' }, line =>
    log.push(line),
  );
  const owner = await register(running.url);
  const { group, match } = await createLeague(owner);
  const { token } = await invite(owner, group);
  await owner.must('GET', `/invite/${token}`);
  await owner.must('GET', `/m/${match.shareToken}`);

  const slow = request(`${running.url}/groups`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const halted = running.halt();
  while ((await fetch(`${running.url}/health`).catch(() => null))?.ok) {}
  const [response] = await once(slow.end(JSON.stringify(aGroup())), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await halted).toBe(0);

  expect(log.join()).toContain('/invite/:token');
  for (const secret of [
    owner.token,
    owner.password,
    owner.email,
    token,
    match.shareToken,
  ]) {
    expect(log.join()).not.toContain(secret);
  }
  const again = await launch(environment);
  const pulled = await clientOf(again.url, owner.token)
    .pull()
    .finally(again.halt);
  expect(pulled.groups).toHaveLength(2);
});

test('a browser that goes away during a download is no error in the log', async () => {
  const environment = await newStore();
  const folder = environment.DATA_DIR;
  await writeFile(join(folder, 'large.js'), randomBytes(30_000_000));
  const log = [];
  const running = await launch({ ...environment, WEB_DIR: folder }, line =>
    log.push(line),
  );
  const download = request(`${running.url}/large.js`, {
    headers: { 'accept-encoding': 'gzip' },
  });
  const [response] = await once(download.end(), 'response');
  expect(response.headers['content-encoding']).toBe('gzip');
  response.destroy();
  await fetch(`${running.url}/health`);
  await running.halt();
  expect(log).toEqual([]);
});

test.each(['/health', '/', '/sync', '/nothing'])(
  "%s has security headers and the server's time",
  async path => {
    const { headers } = await server.nobody.get(path);
    expect(headers.get('content-security-policy')).toContain(
      "default-src 'self'",
    );
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(
      Math.abs(Date.parse(headers.get('x-server-time')) - Date.now()),
    ).toBeLessThan(60_000);
  },
);

test('a signed-in reply can be neither cached nor framed', async () => {
  const { headers } = await (await server.signUp()).get('/sync');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining(
      "frame-ancestors 'none'",
    ),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test("the app's page is at its own addresses, and only its assets are cached for good", async () => {
  const page = await server.nobody.get('/app/matches/any');
  expect(page.body).toContain('League Manager');
  expect(page.headers.get('cache-control')).toContain('max-age=0');
  expect(
    (await server.nobody.get('/assets/page.css')).headers.get('cache-control'),
  ).toContain('immutable');
  expect(await server.nobody.get('/assets/gone.js')).toMatchObject(
    refusal(404, 'not_found'),
  );
});

describe('limits', () => {
  const openPath = '/.well-known/assetlinks.json';

  /** The statuses of requests that a proxy on loopback says are from these addresses. */
  const statusesFrom = async (addresses, environment) => {
    const limited = await startServer({
      ADDRESS_RATE_LIMIT: '1',
      ...environment,
    });
    const statuses = [];
    for (const address of addresses) {
      statuses.push(
        (await limited.nobody.get(openPath, { 'x-forwarded-for': address }))
          .status,
      );
    }
    await limited.stop();
    return statuses;
  };

  test('a forwarded address counts only when it comes from a trusted proxy', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];
    expect(await statusesFrom(addresses, { TRUST_PROXY: '127.0.0.1' })).toEqual(
      [200, 200, 429],
    );
    expect(await statusesFrom(addresses, {})).toEqual([200, 429, 429]);
  });

  test("an account's rate is its own, over all routes", async () => {
    const limited = await startServer({ ACCOUNT_RATE_LIMIT: '2' });
    const [busy, calm] = [await limited.signUp(), await limited.signUp()];
    const replies = [
      await busy.get('/me'),
      await busy.get('/sync'),
      await busy.get('/me'),
      await calm.get('/me'),
    ];
    await limited.stop();
    expect(replies).toMatchObject([
      { status: 200 },
      { status: 200 },
      refusal(429, 'too_fast'),
      { status: 200 },
    ]);
    expect(replies[2].headers.get('retry-after')).toMatch(/^\d+$/);
  });

  test('a body that is too large is refused by its stated length', async () => {
    const owner = await server.signUp();
    const huge = request(`${server.url}/writes`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${owner.token}`,
        'content-type': 'application/json',
        'content-length': 3 * 1024 * 1024,
      },
    });
    huge.flushHeaders();
    const [response] = await once(huge, 'response');
    const body = JSON.parse((await response.toArray()).join(''));
    huge.destroy();
    expect({ status: response.statusCode, body }).toMatchObject(
      refusal(413, 'too_large'),
    );
  });

  test('text that is too long is refused with its limit', async () => {
    const owner = await server.signUp();
    expect(
      await owner.post('/groups', aGroup({ name: 'x'.repeat(41) })),
    ).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('40') },
    });
  });
});
