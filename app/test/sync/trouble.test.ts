import { anEvent } from '../../../server/test/support/records';
import { limitPages } from '../../../server/test/support/room';
import { openMigrated } from '../../../server/src/database/open';
import { sqliteDialect } from '../../../server/src/database/sqlite';
import { serverForTests } from '../../../server/test/support/server';
import { discardWrite } from '../../src/store/actions/queue';
import { selectStuckWrites, selectToast } from '../../src/store/selectors';
import { PROBE_REST_MS, SILENCE_MS } from '../../src/sync/watchdog';
import { settle } from '../support/phone';
import { queueFouls, twoPhones } from './twoPhones';

const server = serverForTests({ LOG_LEVEL: 'silent' }, () =>
  openMigrated(sqliteDialect(':memory:')),
);

/** Fires the timers of one length, and waits for the request that each starts. */
const fire = async (phone, delay) => {
  const due = [...phone.timers].filter(timer => timer.delay === delay);
  expect(due).not.toEqual([]);
  due.forEach(timer => phone.timers.delete(timer));
  await Promise.all(due.map(timer => timer.task()));
};

const until = async condition => {
  while (!condition()) {
    await settle();
  }
};

describe('a full phone', () => {
  test('sends all of 500 writes, and names its storage as the trouble', async () => {
    const { first, owner, match } = await queueFouls(server, 500);
    first.disk.isFull = true;
    await first.goOnline();
    expect((await owner.pull()).events).toHaveLength(500);
    expect(first.status).toMatchObject({
      online: true,
      fault: 'storage',
      pending: 0,
    });
    expect(first.sheet(match).events).toHaveLength(500);

    first.disk.isFull = false;
    await first.sync();
    expect(first.status.fault).toBeNull();
    await first.start();
    expect(first.store.getState().replica.live).toEqual([]);
    expect((await owner.pull()).events).toHaveLength(500);
  });

  test('shows a refusal, but not a discard that it could not store', async () => {
    const { first, owner, match, a1 } = await twoPhones(server);
    await first.goOffline();
    first.save('events', anEvent(match, 'red', a1));
    await owner.save('events', anEvent(match, 'red', a1));
    first.disk.isFull = true;
    await first.goOnline();
    await first.dispatch(discardWrite(first.select(selectStuckWrites)[0]));
    expect(first.status.attention).toBe(1);
    expect(first.select(selectToast).text).toContain('Free some storage');
  });
});

test('an exception in the app is logged and shown, and not as being offline', async () => {
  const { first, owner, match, a1 } = await twoPhones(server);
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const bug = new TypeError('undefined is not a function');
  await owner.save('events', anEvent(match, 'goal', a1));
  first.network.onRequest = () => {
    throw bug;
  };
  await first.sync();
  expect(first.status).toMatchObject({ online: true, fault: 'unexpected' });
  expect(log).toHaveBeenCalledWith(bug);
  log.mockRestore();

  first.network.onRequest = () => {};
  await first.sync();
  expect(first.status.fault).toBeNull();
  expect(first.result(match)).toBe('1–0 in_progress');
});

test("with the server's disk full a phone says so, still pulls, and sends once there is room", async () => {
  const { first, owner, match, b1 } = await queueFouls(server, 200);
  await owner.save('events', anEvent(match, 'goal', b1));
  const makeRoom = await limitPages(server.database);
  await first.goOnline();
  await fire(first, PROBE_REST_MS);
  await makeRoom();
  expect(first.status).toMatchObject({
    online: true,
    fault: 'serverFull',
    pending: 200,
    attention: 0,
  });
  expect(first.result(match)).toBe('0–1 in_progress');

  await fire(first, PROBE_REST_MS);
  await until(() => first.status.fault === null);
  expect((await owner.pull()).events).toHaveLength(201);
});

describe('a hanging connection', () => {
  const abandoned = phone =>
    phone.network.held.map(({ config }) => config.signal.aborted);

  const hang = async () => {
    const scene = await twoPhones(server);
    const { first, match, a1 } = scene;
    await first.sync();
    first.network.mode = 'slow';
    first.save('events', anEvent(match, 'goal', a1));
    await settle();
    expect(first.status.online).toBe(true);
    await fire(first, SILENCE_MS);
    return scene;
  };

  test('shows as offline after 5 s, and is given up once a probe is answered', async () => {
    const { first, owner } = await hang();
    expect(first.status).toMatchObject({ online: false, pending: 1 });

    first.network.mode = 'online';
    await fire(first, PROBE_REST_MS);
    await until(() => first.status.online);
    expect(abandoned(first)).toEqual([true]);
    expect((await owner.pull()).events).toHaveLength(1);
  });

  test('that is only slow is given up once, and then waited for', async () => {
    const { first, owner } = await hang();
    first.network.onRequest = ({ url }) => {
      first.network.mode = url === '/writes' ? 'slow' : 'online';
    };
    await fire(first, PROBE_REST_MS);
    await settle();
    const [, again] = first.network.held;
    await fire(first, SILENCE_MS);
    await fire(first, PROBE_REST_MS);
    expect(abandoned(first)).toEqual([true, false]);

    await again.answer();
    await until(() => first.status.online);
    expect((await owner.pull()).events).toHaveLength(1);
  });
});

test('a connection that comes back unannounced is used without waiting out the backoff', async () => {
  const { first, owner } = await queueFouls(server, 1);
  for (let attempt = 0; attempt < 9; attempt++) {
    await first.sync();
  }
  await fire(first, PROBE_REST_MS);
  first.network.mode = 'online';
  await fire(first, PROBE_REST_MS);
  await until(() => first.status.online);
  expect((await owner.pull()).events).toHaveLength(1);
  await first.sync();
  expect([...first.timers].map(timer => timer.delay)).toEqual([1500]);
});
