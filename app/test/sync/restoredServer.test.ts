import { snapshotOfGroup } from '../../../server/test/support/history';
import { addCoorganizer } from '../../../server/test/support/members';
import {
  aChampionship,
  aDay,
  aGroup,
  aMark,
  aMatch,
  anAdjustment,
  anAthlete,
  anEvent,
  aTeam,
  newId,
} from '../../../server/test/support/records';
import {
  selectGroups,
  selectStandings,
  selectTeam,
} from '../../src/store/selectors';
import { holdTheClock, letTimePass } from '../support/clock';
import { standInForTests } from '../support/network';
import { DAY, Phone, resultOf } from '../support/phone';
import { everywhere, twoPhones } from './twoPhones';

holdTheClock();
const server = standInForTests();

const backedUp = async () => {
  const scene = await twoPhones(server);
  letTimePass();
  return {
    ...scene,
    restore: await snapshotOfGroup(server.database, scene.group),
  };
};

const loseGroup = ({ id }) =>
  server.database.deleteFrom('groups').where('id', '=', id).execute();

const ALL_SENT = { pending: 0, attention: 0, fault: null };

/** A group with one finished match, made on the phone. */
const playInNewGroup = async phone => {
  const group = phone.save('groups', aGroup({ name: 'Fridays' }));
  const teams = [1, 2].map(() => phone.save('teams', aTeam(group)));
  const [scorer, absent] = teams.map(team =>
    phone.save('athletes', anAthlete(team)),
  );
  const cup = phone.save('championships', aChampionship(teams));
  const match = phone.save('matches', aMatch(cup, ...teams));
  phone.save('events', anEvent(match, 'goal', scorer));
  phone.save('attendance', aMark(match, absent, false));
  await phone.setStatus(match, 'finished');
  await phone.sync();
  return { group, match };
};

test.each([
  ['right', 0],
  ['a day behind', -DAY],
])(
  'goals since the backup come back, on a host whose clock is %s',
  async (_, shift) => {
    const { first, second, match, teamA, championship, a1, b1, ...scene } =
      await backedUp();
    first.save('events', anEvent(match, 'goal', a1));
    first.save('events', anEvent(match, 'goal', a1));
    await scene.bothOnline();
    await scene.restore();
    letTimePass(60_000 + shift);

    first.save('events', anEvent(match, 'goal', b1));
    await first.setStatus(match, 'finished');
    await scene.bothOnline();
    expect(await scene.results()).toEqual(everywhere('2–1 finished'));
    for (const phone of [first, second]) {
      expect(phone.select(selectStandings, championship.id)[0]).toMatchObject({
        teamId: teamA.id,
        points: 3,
      });
      expect(phone.sheet(match).match.needsCheck).toBe(false);
      expect(phone.status).toMatchObject(ALL_SENT);
    }
    letTimePass(DAY);
  },
);

test('a goal that was accepted but not yet pulled is sent again', async () => {
  const { first, match, a1, ...scene } = await backedUp();
  first.network.onRequest = ({ url }) => {
    first.network.mode = url === '/sync' ? 'offline' : 'online';
  };
  first.save('events', anEvent(match, 'goal', a1));
  await first.sync();
  await scene.restore();
  first.network.onRequest = () => {};
  await scene.bothOnline();
  expect(await scene.results()).toEqual(everywhere('1–0 in_progress'));
});

test('giving back undoes no edit that the server has taken since', async () => {
  const { first, owner, teamA, ...scene } = await backedUp();
  first.edit('teams', teamA, { name: 'Lions', shortName: 'LIO' });
  await first.sync();
  await scene.restore();
  letTimePass();
  const newPhone = await Phone.of(server, owner);
  newPhone.edit('teams', teamA, { name: 'Tigers' });
  await newPhone.sync();
  await first.sync();
  await newPhone.sync();
  for (const phone of [first, newPhone]) {
    expect(phone.select(selectTeam, teamA.id)).toMatchObject({
      name: 'Tigers',
      shortName: 'LIO',
    });
  }
});

test("the day's teams come back, merged with the draw that the backup had", async () => {
  const { first, owner, group, championship, a1, a2, teamB } =
    await twoPhones(server);
  const move = ({ id }) =>
    first.save('dayTeams', {
      championshipId: championship.id,
      day: '2026-05-03',
      places: [{ athleteId: id, teamId: teamB.id }],
    });
  move(a1);
  await first.sync();
  const restore = await snapshotOfGroup(server.database, group);
  move(a2);
  await first.sync();
  await restore();
  await first.sync();
  expect((await owner.pull()).dayTeams).toMatchObject([
    { places: [{ athleteId: a1.id }, { athleteId: a2.id }] },
  ]);
});

test('a group made since the backup stays on the phone throughout, and comes back whole', async () => {
  const owner = await server.signUp();
  const phone = await Phone.of(server, owner);
  const { group, match } = await playInNewGroup(phone);
  const before = await owner.pull();
  await loseGroup(group);
  const shown = new Set();
  phone.store.subscribe(() => shown.add(phone.result(match)));
  await phone.sync();

  expect([...shown]).toEqual(['1–0 finished']);
  expect(phone.status).toMatchObject(ALL_SENT);
  const after = await owner.pull();
  for (const kind of [
    'groups',
    'teams',
    'athletes',
    'championships',
    'events',
    'attendance',
  ]) {
    expect(new Set(after[kind])).toEqual(new Set(before[kind]));
  }
  expect(after.matches).toMatchObject([
    { status: 'finished', needsCheck: false },
  ]);
});

test('someone whose account was lost finds their data by signing up with the same address', async () => {
  const owner = await server.signUp();
  const phone = await Phone.of(server, owner);
  await playInNewGroup(phone);
  await server.database
    .deleteFrom('users')
    .where('id', '=', owner.user.id)
    .execute();
  await phone.sync();

  const user = { ...owner.user, id: newId() };
  await server.database.insertInto('users').values(user).execute();
  await phone.signIn({ user });
  await phone.sync();
  const newPhone = await Phone.of(server, { user });
  expect(newPhone.select(selectGroups)).toMatchObject([
    { name: 'Fridays', ownerId: user.id },
  ]);
  expect(phone.status).toMatchObject(ALL_SENT);
});

test('what was deleted since the backup stays deleted, and holds back nothing that named it', async () => {
  const { first, owner, group, championship, teamA, teamB, a1, b1, restore } =
    await backedUp();
  const bears = first.save('teams', aTeam(group));
  const guest = first.save('athletes', anAthlete(teamA));
  const bear = first.save('athletes', anAthlete(bears));
  const cup = first.save('championships', aChampionship([teamA, teamB, bears]));
  first.save('adjustments', anAdjustment(cup, bears));
  first.save(
    'dayTeams',
    aDay(championship, [
      [a1, teamB],
      [b1, teamA],
      [guest, teamA],
    ]),
  );
  letTimePass();
  first.edit('teams', bears, { deleted: true });
  first.edit('athletes', guest, { deleted: true });
  first.edit('athletes', b1, { deleted: true });
  await first.sync();
  await restore();

  await first.sync();
  expect(first.status).toMatchObject(ALL_SENT);
  const { teams, athletes, championships, dayTeams } = await owner.pull();
  const deleted = [...teams, ...athletes].filter(each => each.deleted);
  expect(deleted.map(({ id }) => id)).toEqual([bears.id, b1.id]);
  expect(athletes.map(({ id }) => id)).toContain(bear.id);
  expect(championships.map(({ id }) => id)).toContain(cup.id);
  expect(dayTeams).toMatchObject([
    { places: [{ athleteId: a1.id, teamId: teamB.id }] },
  ]);
});

describe('a co-organizer', () => {
  test('gives back a newer match once its owner has given back the team in it', async () => {
    const { first, owner, group, championship, teamA, a1 } =
      await twoPhones(server);
    const member = await server.signUp();
    await addCoorganizer(owner, group, member);
    const restore = await snapshotOfGroup(server.database, group);
    letTimePass();
    const bears = first.save('teams', aTeam(group));
    first.edit('championships', championship, {
      teamIds: [...championship.teamIds, bears.id],
    });
    await first.sync();
    const phone = await Phone.of(server, member);
    const match = phone.save('matches', aMatch(championship, teamA, bears));
    phone.save('events', anEvent(match, 'goal', a1));
    await phone.sync();
    await restore();

    await phone.open(match);
    phone.save('events', anEvent(match, 'goal', a1));
    await phone.sync();
    expect(phone.status.attention).toBeGreaterThan(0);
    for (const each of [first, phone, first]) {
      await each.sync();
    }
    expect(phone.status).toMatchObject(ALL_SENT);
    expect(first.result(match)).toBe('2–0 in_progress');
  });

  test('who joined since the backup keeps the group, and gives it back when invited again', async () => {
    const { owner, group, match, a1, restore } = await backedUp();
    const member = await server.signUp();
    await addCoorganizer(owner, group, member);
    const phone = await Phone.of(server, member);
    await phone.open(match);
    phone.save('events', anEvent(match, 'goal', a1));
    await phone.sync();
    await restore();
    phone.save('events', anEvent(match, 'goal', a1));
    await phone.sync();
    await phone.start();
    await phone.sync();
    expect(phone.select(selectGroups)).toHaveLength(1);
    expect(phone.result(match)).toBe('1–0 in_progress');

    await addCoorganizer(owner, group, member);
    await phone.sync();
    expect(phone.status).toMatchObject(ALL_SENT);
    expect(resultOf((await owner.pull()).matches[0])).toBe('2–0 in_progress');
  });
});
