import { createLeague } from '../../../server/test/support/league';
import { addCoorganizer } from '../../../server/test/support/members';
import { aMatch, anEvent, edited } from '../../../server/test/support/records';
import { save } from '../../src/store/actions/save';
import { forgetAccount } from '../../src/store/actions/session';
import { readAthleteCareer, readSheets } from '../../src/store/actions/sheets';
import {
  selectGroups,
  selectMatches,
  selectMatchesInProgress,
  selectRole,
  selectStandings,
} from '../../src/store/selectors';
import { standInForTests } from '../support/network';
import { DAY, Phone, settle } from '../support/phone';
import { twoPhones } from './twoPhones';

const server = standInForTests();

describe('a history of three pages', () => {
  const MATCHES = 100;
  let owner, league, matches;

  // Each match is 2–0, but its first goal was corrected last, so it comes pages after the match.
  beforeAll(async () => {
    owner = await server.signUp();
    league = await createLeague(owner);
    const { championship, teamA, teamB, a1, a2, b1 } = league;
    matches = Array.from({ length: MATCHES }, () =>
      aMatch(championship, teamA, teamB),
    );
    const goals = matches.map(match => anEvent(match, 'goal', a1));
    await owner.saveAll({
      matches,
      events: [...goals, ...matches.map(match => anEvent(match, 'goal', a2))],
    });
    await owner.saveAll({
      events: matches.flatMap(match =>
        Array.from({ length: 40 }, () => anEvent(match, 'foul', b1)),
      ),
    });
    await owner.saveAll({
      events: goals.map(goal => edited(goal, { minute: 5 })),
    });
  });

  const stopAfter = async pages => {
    const phone = new Phone(server);
    let left = pages;
    phone.network.onRequest = () => {
      phone.network.mode = left-- > 0 ? 'online' : 'offline';
    };
    await phone.start();
    await phone.signIn(owner);
    await phone.sync();
    phone.network.onRequest = () => {};
    return phone;
  };

  test('shows its progress and resumes where it stopped', async () => {
    const phone = await stopAfter(2);
    await phone.start();
    expect(phone.status.hasSynced).toBe(false);
    expect(phone.status.progress).toBeGreaterThan(0.8);
    expect(phone.status.progress).toBeLessThan(1);

    phone.network.mode = 'online';
    phone.network.log = [];
    await phone.sync();
    expect(phone.network.log).toEqual(['GET /sync']);
    expect(phone.status).toMatchObject({ hasSynced: true, progress: null });
    for (const { id } of matches) {
      const [{ match, events }] = await phone.dispatch(readSheets([id]));
      expect([match.homeGoals, events.length]).toEqual([2, 42]);
    }
  });

  test('never shows a match whose events do not yet give its score', async () => {
    const phone = await stopAfter(1);
    const shown = phone.select(selectMatches, league.championship.id);
    expect(shown.map(match => match.id)).toEqual([league.match.id]);
  });

  test('does not hold up a write', async () => {
    const phone = await stopAfter(1);
    await phone.open(league.match);
    const stop = phone.save('events', anEvent(league.match, 'save', league.a1));
    phone.network.mode = 'online';
    await settle();
    phone.network.log = [];
    await phone.sync();
    expect(phone.network.log[0]).toBe('POST /writes');
    expect(phone.sheet(league.match).events).toMatchObject([{ id: stop.id }]);
  });

  test('is not read to open one match, or to record in it', async () => {
    const phone = await Phone.of(server, owner);
    await phone.goOffline();
    const sheetsRead = [];
    phone.disk.onRead = (table, rows) =>
      table === 'sheets' && sheetsRead.push(...rows.map(row => row.id));
    await phone.start();
    await phone.open(matches[7]);
    const { historyVersion } = phone.store.getState().replica;
    phone.save('events', anEvent(matches[7], 'goal', league.b1));
    await settle();

    expect(phone.report(matches[7]).timeline).toHaveLength(43);
    expect(sheetsRead).toEqual([matches[7].id]);
    expect(phone.store.getState().replica.historyVersion).toBe(historyVersion);
  });
});

test('a pull that brings nothing writes nothing and redraws nothing', async () => {
  const { first } = await twoPhones(server);
  const before = first.store.getState();
  first.disk.onWrite = jest.fn();
  await first.sync();
  expect(first.disk.onWrite).not.toHaveBeenCalled();
  expect(first.store.getState()).toBe(before);
});

test('a pull does not hide a newer pending change', async () => {
  const { first, second, match, a1, a2, ...both } = await twoPhones(server);
  const goal = first.save('events', anEvent(match, 'goal', a1));
  await both.bothOnline();
  first.save('events', { ...goal, minute: 3 });
  await first.sync();

  second.network.mode = 'slow';
  second.sync();
  await settle();
  second.clockError = DAY; // Makes the next write the later one, however fast the test runs.
  second.save('events', { ...goal, athleteId: a2.id });
  const [pull] = second.network.held;
  second.network.mode = 'offline';
  await pull.answer();
  await second.sync();
  expect(second.sheet(match).events).toMatchObject([{ athleteId: a2.id }]);
});

describe('a co-organizer', () => {
  const join = async () => {
    const { first, owner, ...league } = await twoPhones(server);
    first.save('events', anEvent(league.match, 'goal', league.a1));
    await first.setStatus(league.match, 'finished');
    await first.sync();
    const member = await server.signUp({ tier: 'free' });
    const phone = await Phone.of(server, member);
    const membership = await addCoorganizer(owner, league.group, member);
    await phone.sync();
    return { ...league, first, owner, phone, membership };
  };

  test("gets the group's whole history on a phone that synced before joining", async () => {
    const { first, phone, group, championship, teamA, a1 } = await join();
    expect(phone.select(selectRole, group.id)).toBe('coorganizer');
    expect(phone.select(selectStandings, championship.id)).toEqual(
      first.select(selectStandings, championship.id),
    );
    expect(
      (await phone.dispatch(readAthleteCareer(a1.id))).totals,
    ).toMatchObject({ played: 1, scorers: 1 });
    expect(phone.dispatch(save('teams', teamA)).code).toBe('owner_only');
  });

  test('loses it when removed, and keeps their unsent change under Needs attention', async () => {
    const { owner, phone, membership, match, a1, b1 } = await join();
    await phone.open(match);
    await phone.goOffline();
    phone.save('events', anEvent(match, 'goal', b1));
    await owner.must('DELETE', membership);
    await phone.goOnline();

    const expectLoss = async () => {
      expect(phone.select(selectGroups)).toEqual([]);
      expect(phone.select(selectMatchesInProgress)).toEqual([]);
      expect(await phone.dispatch(readAthleteCareer(a1.id))).toMatchObject({
        years: [],
      });
      expect(phone.status).toMatchObject({ pending: 0, attention: 1 });
    };
    await expectLoss();
    await phone.start();
    await expectLoss();
    await phone.sync();
  });
});

test('a queued write cannot bring a deleted group back', async () => {
  const { first, second, group, ...both } = await twoPhones(server);
  await second.goOffline();
  first.save('groups', { ...group, deleted: true });
  second.save('groups', { ...group, name: 'Renamed' });
  await both.bothOnline();
  expect(first.select(selectGroups)).toEqual([]);
  expect(second.select(selectGroups)).toEqual([]);
  expect(second.status.attention).toBe(1);
});

test('forgetting a deleted account erases its data and its queue', async () => {
  const { first, owner, match, a1 } = await twoPhones(server);
  await first.goOffline();
  first.save('events', anEvent(match, 'goal', a1));
  await first.dispatch(forgetAccount());
  await first.signIn(owner);
  expect(first.select(selectGroups)).toEqual([]);
  expect(first.status).toMatchObject({ pending: 0, hasSynced: false });
});
