import {
  copyFileSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import known from './fixtures/first-release.json';
import { clientOf } from './support/client';
import { edited } from './support/records';
import { startServer } from './support/server';
import { storesForTests } from './support/storage';

const newStore = storesForTests();

test('a database of the first release opens, with its account, records and cursors', async () => {
  const { DATA_DIR } = await newStore();
  copyFileSync(
    join(__dirname, 'fixtures/first-release.sqlite'),
    join(DATA_DIR, 'league.sqlite'),
  );
  const server = await startServer({ DATA_DIR, DATABASE_URL: '' });
  try {
    const { email, password, cursor, picture } = known;
    const { token } = await server.nobody.must('POST', '/auth/signin', {
      email,
      password,
    });
    const owner = clientOf(server.url, token);
    const pulled = await owner.pull();
    expect(pulled).toMatchObject({
      memberships: [{ role: 'owner' }, { status: 'invited' }],
      matches: [{ status: 'finished', homeGoals: 1, awayGoals: 0 }],
      events: [{ type: 'goal' }, { type: 'assist' }, { type: 'yellow' }],
      attendance: { length: 6 },
    });
    expect((await owner.get(picture)).status).toBe(200);

    await owner.save(
      'events',
      edited(pulled.events[0], {
        deleted: true,
        updatedAt: '2200-01-01T00:00:00Z',
      }),
    );
    expect(await owner.pull(cursor)).toMatchObject({
      events: [{ deleted: true }],
      matches: [{ homeGoals: 0 }],
    });
  } finally {
    await server.stop();
  }
});

const SERVERS = join(__dirname, 'fixtures/servers');
const releases = readdirSync(SERVERS).flatMap(
  name => /^(.*)\.json$/.exec(name)?.[1] ?? [],
);

test.each(releases)(
  'a database of release %s opens with every record, its table and its cursor',
  async release => {
    const read = ending => readFileSync(join(SERVERS, release + ending));
    const { email, password, pulled, rows } = JSON.parse(String(read('.json')));
    const { cursor, ...records } = pulled;
    const { DATA_DIR } = await newStore();
    writeFileSync(
      join(DATA_DIR, 'league.sqlite'),
      gunzipSync(read('.sqlite.gz')),
    );
    const server = await startServer({ DATA_DIR, DATABASE_URL: '' });
    try {
      const { token } = await server.nobody.must('POST', '/auth/signin', {
        email,
        password,
      });
      const owner = clientOf(server.url, token);
      expect(await owner.pull()).toMatchObject(records);
      expect(await owner.pull(cursor)).toMatchObject({
        events: [],
        rewoundGroupIds: [],
      });
      const table = `/championships/${records.championships[0].id}/standings`;
      expect(await owner.must('GET', table)).toMatchObject({ rows });
    } finally {
      await server.stop();
    }
  },
);
