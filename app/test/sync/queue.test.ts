import {
  aChampionship,
  aMatch,
  anAthlete,
  anEvent,
  aTeam,
} from '../../../server/test/support/records';
import { discardWrite, retryWrites } from '../../src/store/actions/queue';
import { save, saveAll } from '../../src/store/actions/save';
import { signOut } from '../../src/store/actions/session';
import {
  selectIsMatchSynced,
  selectStuckWrites,
  selectToast,
} from '../../src/store/selectors';
import { PROBE_REST_MS } from '../../src/sync/watchdog';
import { standInForTests } from '../support/network';
import { settle } from '../support/phone';
import { everywhere, queueFouls, twoPhones } from './twoPhones';

const server = standInForTests();

describe('a tap', () => {
  test('shows before anything is awaited, and survives a kill', async () => {
    const { first, match, a1 } = await twoPhones(server);
    await first.goOffline();
    first.save('events', anEvent(match, 'goal', a1));
    expect(first.result(match)).toBe('1–0 in_progress');
    await first.start();
    expect(first.result(match)).toBe('1–0 in_progress');
    expect(first.select(selectIsMatchSynced, match.id)).toBe(false);
  });

  test('that cannot be stored is taken back, said and never sent', async () => {
    const { first, match, a1, results } = await twoPhones(server);
    first.disk.isFull = true;
    first.save('events', anEvent(match, 'goal', a1));
    await first.sync();
    expect(await results()).toEqual(everywhere('0–0 scheduled'));
    expect(first.select(selectToast).text).toContain('taken back');
    expect(first.status.pending).toBe(0);
  });

  test('that breaks a rule or a schema is refused on the phone', async () => {
    const { first, match, a1 } = await twoPhones(server);
    await first.goOffline();
    const late = anEvent(match, 'goal', a1, { minute: 131 });
    expect(first.dispatch(save('events', late)).message).toContain('0 to 130');
    const reds = [1, 2].map(() => ({
      kind: 'events',
      record: anEvent(match, 'red', a1),
    }));
    expect(first.dispatch(saveAll(reds)).code).toBe('second_red');
    expect(first.sheet(match).events).toEqual([]);
  });

  test('is one pending change, though it also starts the match', async () => {
    const { first, match, a1 } = await twoPhones(server);
    await first.goOffline();
    for (const type of ['goal', 'yellow', 'yellow']) {
      first.save('events', anEvent(match, type, a1));
    }
    expect(first.status).toMatchObject({ online: false, pending: 3 });
  });

  test('stays on screen between its acceptance and the pull that brings it', async () => {
    const { first, match, a1 } = await twoPhones(server);
    first.network.mode = 'slow';
    first.sync();
    await settle();
    const [olderPull] = first.network.held;
    await olderPull.arrive();
    first.save('events', anEvent(match, 'goal', a1));
    const shown = new Set();
    first.store.subscribe(() => shown.add(first.result(match)));

    first.network.mode = 'online';
    first.network.onRequest = ({ url }) => {
      first.network.mode = url === '/sync' ? 'offline' : 'online';
    };
    await olderPull.answer();
    await first.sync();
    expect(first.status.pending).toBe(0);
    expect([...shown]).toEqual(['1–0 in_progress']);
    await first.start();
    expect(first.result(match)).toBe('1–0 in_progress');
  });
});

describe('retrying', () => {
  const nextDelay = phone =>
    [...phone.timers]
      .map(timer => timer.delay)
      .filter(delay => delay !== PROBE_REST_MS);

  test.each([0, 429, 500, 503])(
    'after status %i waits 2, 4, 8 s and so on up to 5 minutes',
    async status => {
      const { first, match, a1 } = await twoPhones(server);
      first.network.mode = status ? 'refusing' : 'offline';
      first.network.refusal.status = status;
      first.save('events', anEvent(match, 'goal', a1));
      await settle();
      const delays = [];
      for (let attempt = 0; attempt < 10; attempt++) {
        delays.push(...nextDelay(first));
        await first.fireTimers();
      }
      expect(delays.map(delay => delay / 1000)).toEqual([
        2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
      ]);
      expect(first.status).toMatchObject({ pending: 1, attention: 0 });
      expect(first.store.getState().replica.live[0].attempts).toBe(11);
    },
  );

  test.each(['reconnect', 'returnToApp'])(
    'is at once on %s, and not on a further tap',
    async occasion => {
      const { first, match, a1 } = await twoPhones(server);
      first.network.mode = 'refusing';
      await first.sync();
      first.network.log = [];
      first.save('events', anEvent(match, 'goal', a1));
      await settle();
      expect(first.network.log).toEqual([]);
      first[occasion]();
      await settle();
      expect(first.network.log).toEqual(['POST /writes']);
      await first.sync();
    },
  );

  test('polls often only while a match is open', async () => {
    const { first, match } = await twoPhones(server);
    await first.start();
    await first.sync();
    expect(nextDelay(first)).toEqual([30_000]);
    await first.open(match);
    await first.sync();
    expect(nextDelay(first)).toEqual([1500]);
  });

  test("takes a Wi-Fi portal's page for no answer", async () => {
    const { first, match, a1 } = await twoPhones(server);
    first.network.adapter = async config => ({
      status: 200,
      data: '<html>Log in to the club Wi-Fi</html>',
      headers: {},
      config,
    });
    await first.sync();
    first.save('events', anEvent(match, 'goal', a1));
    await first.sync();
    expect(first.status).toMatchObject({ online: false, pending: 1 });
    expect(first.result(match)).toBe('1–0 in_progress');
  });
});

describe('a long queue', () => {
  const readyToSend = async count => {
    const scene = await queueFouls(server, count);
    scene.first.network.log = [];
    scene.first.network.mode = 'online';
    return scene;
  };

  test('of 500 writes drains in four requests', async () => {
    const { first, owner } = await readyToSend(500);
    await first.sync();
    expect(first.network.log).toHaveLength(4);
    expect(first.store.getState().replica.live).toEqual([]);
    expect((await owner.pull()).events).toHaveLength(500);
  });

  test('is split where a proxy finds it too large', async () => {
    const { first, owner } = await readyToSend(9);
    first.network.refusal.status = 413;
    first.network.onRequest = ({ data = '' }) => {
      first.network.mode = data.length > 1500 ? 'refusing' : 'online';
    };
    await first.sync();
    expect((await owner.pull()).events).toHaveLength(9);
  });
});

describe('a refused write', () => {
  /** Offline, the second phone makes a match of a championship that the first deletes. */
  const refuseAMatch = async () => {
    const scene = await twoPhones(server);
    const { first, second, teamA, teamB, a1, a2 } = scene;
    const cup = first.save('championships', aChampionship([teamA, teamB]));
    await scene.bothOnline();
    await second.goOffline();
    first.save('championships', { ...cup, deleted: true });

    const final = second.save('matches', aMatch(cup, teamA, teamB));
    const goal = second.save('events', anEvent(final, 'goal', a1));
    second.save(
      'events',
      anEvent(final, 'assist', a2, { relatedEventId: goal.id }),
    );
    await second.setStatus(final, 'finished');
    second.save('events', anEvent(scene.match, 'goal', a1));
    await scene.bothOnline();
    return { ...scene, cup, final };
  };

  test('takes what depends on it along, blocks nothing and survives a restart', async () => {
    const { second, final, results } = await refuseAMatch();
    await second.start();
    const [stuck, ...others] = second.select(selectStuckWrites);
    expect(others).toEqual([]);
    expect(stuck.refusal.message).toBe('This championship was deleted.');
    expect(stuck.dependents.map(write => write.kind)).toEqual([
      'events',
      'events',
      'matches',
    ]);
    expect(second.result(final)).toBeUndefined();
    expect(await results()).toEqual(everywhere('1–0 in_progress'));
  });

  test('goes through with all of that when it is retried', async () => {
    const { first, second, cup, final } = await refuseAMatch();
    const retry = () =>
      second.dispatch(retryWrites(second.select(selectStuckWrites)));
    await retry();
    expect(second.select(selectToast).text).toContain('refused it again');
    expect(second.status.attention).toBe(4);

    first.edit('championships', cup, { deleted: false });
    await first.sync();
    await retry();
    await first.sync();
    expect(second.status).toMatchObject({ pending: 0, attention: 0 });
    expect(first.result(final)).toBe('1–0 finished');
  });

  test('is gone for good, with all of that, when it is discarded', async () => {
    const { second } = await refuseAMatch();
    await second.dispatch(discardWrite(second.select(selectStuckWrites)[0]));
    await second.start();
    expect(second.status).toMatchObject({ pending: 0, attention: 0 });
  });

  test('holds back a dependent that was made while it was on its way', async () => {
    const { first, owner, group, match, teamA } = await twoPhones(server, {
      tier: 'free',
    });
    await owner.saveAll({ teams: [1, 2, 3, 4, 5, 6].map(() => aTeam(group)) });
    first.network.mode = 'slow';
    const ninth = first.save('teams', aTeam(group));
    await settle();
    first.save('athletes', anAthlete(ninth));
    first.save('events', anEvent(match, 'goal', teamA));
    first.network.mode = 'online';
    await first.network.held[0].answer();
    await first.sync();

    expect(first.select(selectStuckWrites)).toMatchObject([
      { refusal: { limit: 'teams' }, dependents: [{ attempts: 0 }] },
    ]);
    expect((await owner.pull()).events).toHaveLength(1);
  });

  test('is not what a swap of home and away becomes when a goal arrived first', async () => {
    const { first, second, match, a1, ...scene } = await twoPhones(server);
    await second.goOffline();
    first.save('events', anEvent(match, 'goal', a1));
    await first.sync();
    second.edit('matches', match, {
      homeTeamId: match.awayTeamId,
      awayTeamId: match.homeTeamId,
    });
    await second.setStatus(match, 'finished');
    await scene.bothOnline();
    expect(second.status.attention).toBe(0);
    expect(await scene.results()).toEqual(everywhere('0–1 finished'));
  });
});

test("a reply that comes after a sign-out does not reach the next user's screens", async () => {
  const { first, match, a1 } = await twoPhones(server);
  first.network.mode = 'slow';
  first.save('events', anEvent(match, 'goal', a1));
  await settle();
  const [request] = first.network.held;
  first.network.mode = 'online';
  await first.dispatch(signOut());
  await first.signIn(await server.signUp());
  await request.answer();
  await first.sync();
  expect(first.result(match)).toBeUndefined();
  expect(first.status).toMatchObject({ online: true, pending: 0 });
});
