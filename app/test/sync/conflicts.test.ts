import { readLineUp } from '@league/rules';
import {
  aChampionship,
  aGroup,
  aMark,
  aMatch,
  anAthlete,
  anEvent,
  aTeam,
} from '../../../server/test/support/records';
import { signOut } from '../../src/store/actions/session';
import { readAthleteTotals } from '../../src/store/actions/history';
import {
  selectAthlete,
  selectGroups,
  selectMatch,
  selectSessionPhase,
  selectStandings,
  selectStuckWrites,
} from '../../src/store/selectors';
import { holdTheClock, letTimePass } from '../support/clock';
import { standInForTests } from '../support/network';
import { DAY, Phone, settle } from '../support/phone';
import { everywhere, expireSessions, twoPhones } from './twoPhones';

holdTheClock();
const server = standInForTests();

test('a goal whose reply is lost counts once', async () => {
  const { first, second, owner, match, a1, results } = await twoPhones(server);
  first.network.mode = 'slow';
  first.save('events', anEvent(match, 'goal', a1));
  await settle();
  const [request] = first.network.held;
  await request.arrive();
  request.lose();
  await settle();
  expect(first.status.pending).toBe(1);
  expect((await owner.pull()).events).toHaveLength(1);

  await first.goOnline();
  await second.sync();
  expect(first.status.pending).toBe(0);
  expect(await results()).toEqual(everywhere('1–0 in_progress'));
});

test('events that meet an expired session are sent after sign-in', async () => {
  const { first, owner, match, a1, a2, b1 } = await twoPhones(server);
  await first.goOffline();
  [a1, a2, b1].forEach(by => first.save('events', anEvent(match, 'goal', by)));
  await expireSessions(server, owner);
  await first.goOnline();
  expect(first.select(selectSessionPhase)).toBe('expired');

  await first.start();
  await first.sync();
  expect(first.status).toMatchObject({ pending: 3, attention: 0 });

  await first.signIn(owner);
  await first.sync();
  expect(first.select(selectSessionPhase)).toBe('active');
  expect(first.status.pending).toBe(0);
  expect((await Phone.of(server, owner)).result(match)).toBe('2–1 in_progress');
});

test('a goal on each offline phone ends 1–1', async () => {
  const { first, second, match, a1, b1, ...both } = await twoPhones(server);
  await both.bothOffline();
  first.save('events', anEvent(match, 'goal', a1));
  second.save('events', anEvent(match, 'goal', b1));
  await both.bothOnline();
  expect(await both.results()).toEqual(everywhere('1–1 in_progress'));
});

test('of two reds for one athlete, the second needs attention', async () => {
  const { first, second, owner, match, a1, ...both } = await twoPhones(server);
  await both.bothOffline();
  const red = first.save('events', anEvent(match, 'red', a1));
  second.save('events', anEvent(match, 'red', a1));
  await both.bothOnline();

  expect((await owner.pull()).events).toMatchObject([{ id: red.id }]);
  expect(second.sheet(match).events).toMatchObject([{ id: red.id }]);
  expect(second.select(selectStuckWrites)).toMatchObject([
    { refusal: { code: 'second_red' } },
  ]);
  expect(second.status).toMatchObject({ pending: 0, attention: 1 });
});

test.each([
  ['right', 0],
  ['a day fast', DAY],
])(
  'a late goal from a phone whose clock is %s leaves the match finished',
  async (_, clockError) => {
    const { first, second, match, b1, ...both } = await twoPhones(server, {
      clockError,
    });
    await second.goOffline();
    // The offset must survive a restart with no connection.
    await second.start();
    await second.open(match);
    second.save('events', anEvent(match, 'goal', b1));
    letTimePass();
    await first.setStatus(match, 'finished');
    await both.bothOnline();
    expect(await both.results()).toEqual(everywhere('0–1 finished'));
  },
);

test('an absence marked offline survives the finish on another phone', async () => {
  const { first, second, match, a1, a3, ...both } = await twoPhones(server);
  await second.goOffline();
  second.save('attendance', aMark(match, a3, false));
  letTimePass();
  await first.setStatus(match, 'finished');
  await both.bothOnline();

  expect(await both.results()).toEqual(everywhere('0–0 finished'));
  for (const phone of [first, second]) {
    const lineUp = readLineUp(phone.sheet(match), []);
    expect(lineUp.size).toBe(6);
    expect(lineUp.get(a3.id).present).toBe(false);
    expect(lineUp.get(a1.id).present).toBe(true);
  }
});

test.each(['before its last sync', 'since its last sync'])(
  'a correction wins though the clock went a day slow %s',
  async when => {
    const { first, second, match, a1, a2, ...both } = await twoPhones(server, {
      clockError: when.startsWith('before') ? -DAY : 0,
    });
    const goal = first.save('events', anEvent(match, 'goal', a1));
    await first.setStatus(match, 'finished');
    await both.bothOnline();

    await second.goOffline();
    second.clockError = -DAY;
    second.save('events', { ...goal, athleteId: a2.id });
    await both.bothOnline();
    expect(first.sheet(match).events).toMatchObject([{ athleteId: a2.id }]);
    expect(await both.results()).toEqual(everywhere('1–0 in_progress'));
  },
);

test('an assist for a goal removed elsewhere counts nowhere and is not stuck', async () => {
  const { first, second, match, a1, a2, ...both } = await twoPhones(server);
  const goal = first.save('events', anEvent(match, 'goal', a1));
  await both.bothOnline();
  await second.goOffline();
  first.save('events', { ...goal, deleted: true });
  second.save(
    'events',
    anEvent(match, 'assist', a2, { relatedEventId: goal.id }),
  );
  await both.bothOnline();

  for (const phone of [first, second]) {
    expect(phone.report(match).totals.home).toMatchObject({
      goal: 0,
      assist: 0,
    });
    expect(phone.status).toMatchObject({ pending: 0, attention: 0 });
  }
});

test('a league made wholly offline arrives', async () => {
  const owner = await server.signUp();
  const phone = await Phone.of(server, owner);
  await phone.goOffline();
  const group = phone.save('groups', aGroup());
  const teams = ['A', 'B'].map(name =>
    phone.save('teams', aTeam(group, { name })),
  );
  const [a1, b1] = teams.map(team => phone.save('athletes', anAthlete(team)));
  const championship = phone.save('championships', aChampionship(teams));
  const match = phone.save('matches', aMatch(championship, teams[0], teams[1]));
  [a1, a1, b1].forEach(by => phone.save('events', anEvent(match, 'goal', by)));
  await phone.setStatus(match, 'finished');
  await phone.start();

  const scope = { championshipId: championship.id };
  const seenOn = async each => ({
    table: each.select(selectStandings, championship.id),
    totals: await each.dispatch(readAthleteTotals(group.id, scope)),
  });
  const offline = await seenOn(phone);
  expect(phone.status.pending).toBe(11);
  expect(offline.table[0]).toMatchObject({ teamId: teams[0].id, points: 3 });
  expect(offline.totals.get(a1.id)).toMatchObject({ scorers: 2, played: 1 });

  await phone.goOnline();
  expect(phone.status).toMatchObject({ pending: 0, attention: 0 });
  expect(await seenOn(phone)).toEqual(offline);
  expect(await seenOn(await Phone.of(server, owner))).toEqual(offline);
});

test('pending changes wait for their own user', async () => {
  const { first, owner, match, a1 } = await twoPhones(server);
  await first.goOffline();
  first.save('events', anEvent(match, 'goal', a1));
  await first.dispatch(signOut());
  expect(first.select(selectGroups)).toEqual([]);

  first.network.mode = 'online';
  first.network.log = [];
  await first.signIn(await server.signUp());
  await first.start();
  await first.sync();
  expect(first.select(selectGroups)).toEqual([]);
  expect(first.status).toMatchObject({ pending: 0, attention: 0 });
  expect(first.network.log).not.toContain('POST /writes');

  await first.dispatch(signOut());
  await first.signIn(owner);
  expect(first.result(match)).toBe('1–0 in_progress');
  await first.sync();
  expect((await owner.pull()).events).toHaveLength(1);
});

test.each(['finished', 'cancelled'])(
  'a stale venue edit leaves the match %s',
  async status => {
    const { first, second, match, ...both } = await twoPhones(server);
    await second.goOffline();
    await first.setStatus(match, status);
    letTimePass();
    second.edit('matches', match, { venue: 'North pitch' });
    await both.bothOnline();
    expect(await both.results()).toEqual(everywhere(`0–0 ${status}`));
    expect(first.select(selectMatch, match.id).venue).toBe('North pitch');
  },
);

test('an athlete deleted elsewhere comes back archived with their goal', async () => {
  const { first, second, match, a1, ...both } = await twoPhones(server);
  await second.goOffline();
  first.save('athletes', { ...a1, deleted: true });
  await first.sync();
  expect(first.select(selectAthlete, a1.id)).toBeUndefined();
  second.save('events', anEvent(match, 'goal', a1));
  await both.bothOnline();

  expect(await both.results()).toEqual(everywhere('1–0 in_progress'));
  for (const phone of [first, second]) {
    expect(phone.select(selectAthlete, a1.id).archived).toBe(true);
  }
});

test("a refused correction falls back to the server's version", async () => {
  const { first, second, match, a1, a2, ...both } = await twoPhones(server);
  const card = first.save('events', anEvent(match, 'yellow', a1));
  await both.bothOnline();
  await second.goOffline();
  first.save('events', { ...card, minute: 12 });
  first.save('events', anEvent(match, 'red', a2));
  letTimePass();
  second.save('events', { ...card, type: 'red', athleteId: a2.id });
  await both.bothOnline();

  expect(second.status.attention).toBe(1);
  for (const phone of [first, second]) {
    expect(
      phone.sheet(match).events.find(event => event.id === card.id),
    ).toMatchObject({ type: 'yellow', athleteId: a1.id, minute: 12 });
  }
});
