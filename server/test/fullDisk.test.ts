import { execFileSync, spawnSync } from 'node:child_process';
import { openDatabase } from '../src/database/open';
import { register } from './support/client';
import { createLeague, refusal } from './support/league';
import { launch } from './support/process';
import { anEvent } from './support/records';
import { limitPages } from './support/room';
import { serverForTests } from './support/server';
import { storesForTests } from './support/storage';

const ON_SQLITE = { LOG_LEVEL: 'silent', DATABASE_URL: '' };
const DISK_FULL = refusal(507, 'disk_full');

const server = serverForTests(ON_SQLITE);
const newStore = storesForTests();

test('a database that cannot grow says so to writers and on /health, until it can', async () => {
  const owner = await server.signUp();
  const { match, a1 } = await createLeague(owner);
  const writes = Array.from({ length: 200 }, () => ({
    kind: 'events',
    record: anEvent(match, 'foul', a1),
  }));
  expect((await server.nobody.get('/health')).status).toBe(200);

  const makeRoom = await limitPages(server.database);
  expect(await owner.post('/writes', { writes })).toMatchObject(DISK_FULL);
  expect(await server.nobody.get('/health')).toMatchObject(DISK_FULL);
  expect((await owner.pull()).events).toEqual([]);

  await makeRoom();
  expect((await server.nobody.get('/health')).status).toBe(200);
  await owner.must('POST', '/writes', { writes });
  expect((await owner.pull()).events).toHaveLength(200);
});

// The system's limit on one process's files fails every write, also one that needs no new page.
(spawnSync('prlimit', ['--version']).error ? test.skip : test)(
  'a server that can write nothing fails /health unasked, and still answers every read',
  async () => {
    const environment = { ...(await newStore()), ...ON_SQLITE };
    const { url, pid, halt } = await launch(environment);
    const limitFiles = size =>
      execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${size}:`]);
    try {
      const owner = await register(url);
      const { group, championship, match, a1 } = await createLeague(owner);
      // A session that is due to be extended, as each is once a day.
      const database = await openDatabase(environment);
      await database
        .updateTable('sessions')
        .set({ expiresAt: Date.now() + 3_600_000 })
        .execute();
      await database.destroy();

      limitFiles(0);
      expect(await owner.get('/health')).toMatchObject(DISK_FULL);
      for (const path of [
        '/sync',
        '/me',
        `/championships/${championship.id}/standings`,
        `/groups/${group.id}/rankings?category=scorers&year=2026`,
        `/m/${match.shareToken}`,
      ]) {
        expect([path, (await owner.get(path)).status]).toEqual([path, 200]);
      }
      const goal = anEvent(match, 'goal', a1);
      expect(await owner.post('/events', goal)).toMatchObject(DISK_FULL);

      limitFiles('unlimited');
      expect((await owner.get('/health')).status).toBe(200);
      await owner.save('events', goal);
      expect((await owner.pull()).matches).toMatchObject([{ homeGoals: 1 }]);
    } finally {
      await halt();
    }
  },
  60_000,
);
