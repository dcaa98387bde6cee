import {
  awardMatch,
  isReopened,
  isToCheck,
  readLineUp,
  takeAwardBack,
} from '@league/rules';
import { snapshotOfGroup } from '../../../server/test/support/history';
import {
  anAdjustment,
  anAthlete,
  anEvent,
  aTeam,
} from '../../../server/test/support/records';
import { readAthleteCareer } from '../../src/store/actions/sheets';
import { selectStandings } from '../../src/store/selectors';
import { holdTheClock, letTimePass } from '../support/clock';
import { standInForTests } from '../support/network';
import { everywhere, twoPhones } from './twoPhones';

holdTheClock();
const server = standInForTests();

const award = (phone, match, to) =>
  phone.save('matches', awardMatch(phone.sheet(match).match, { to, goals: 3 }));
const takeBack = (phone, match) =>
  phone.save('matches', takeAwardBack(phone.sheet(match)));

test.each([
  ['scheduled', 0],
  ['in_progress', 0],
  ['in_progress', 1],
  ['finished', 0],
  ['finished', 2],
])(
  'a match that was %s with %d goals is so again when another phone takes its award back',
  async (status, goals) => {
    const { first, second, match, a1, results, bothOnline } =
      await twoPhones(server);
    for (let goal = 0; goal < goals; goal += 1) {
      first.save('events', anEvent(match, 'goal', a1));
    }
    await first.setStatus(match, status);
    award(first, match, 'away');
    await bothOnline();
    expect(await results()).toEqual(everywhere('0–3 finished'));

    takeBack(second, match);
    await bothOnline();
    expect(await results()).toEqual(everywhere(`${goals}–0 ${status}`));
    expect(isReopened(first.sheet(match).match)).toBe(false);
  },
);

test('a reopened match is still reopened after an award is taken back', async () => {
  const { first, match } = await twoPhones(server);
  await first.setStatus(match, 'finished');
  await first.setStatus(match, 'in_progress');
  award(first, match, 'away');
  takeBack(first, match);
  expect(isReopened(first.sheet(match).match)).toBe(true);
});

const swap = (phone, match) =>
  phone.edit('matches', match, {
    homeTeamId: match.awayTeamId,
    awayTeamId: match.homeTeamId,
  });

describe.each(['first', 'second'])('when the %s phone is back first', name => {
  const reconnect = async scene => {
    await scene[name].goOnline();
    await scene[name].sync();
    await scene.bothOnline();
  };
  const apart = async steps => {
    const scene = await twoPhones(server);
    await scene.bothOffline();
    for (const step of steps) {
      letTimePass();
      await step(scene);
    }
    await reconnect(scene);
    return scene;
  };
  const awards = ({ first, match }) => award(first, match, 'home');
  const swaps = ({ second, match }) => swap(second, match);
  const finishes = ({ second, match, b1 }) => {
    second.save('events', anEvent(match, 'goal', b1));
    return second.setStatus(match, 'finished');
  };

  test.each([
    ['before', [awards, swaps]],
    ['after', [swaps, awards]],
  ])(
    'an award made %s a swap that it had not seen stays with its team',
    async (_, steps) => {
      const { results } = await apart(steps);
      expect(await results()).toEqual(everywhere('0–3 finished'));
    },
  );

  test.each([
    ['before', [awards, finishes]],
    ['after', [finishes, awards]],
  ])(
    'an award made %s a finish that it had not seen asks for a check',
    async (_, steps) => {
      const { first, second, match, results, bothOnline } = await apart(steps);
      expect(await results()).toEqual(everywhere('3–0 finished'));
      expect(isToCheck(second.sheet(match).match)).toBe(true);

      await second.setStatus(match, 'finished');
      await bothOnline();
      expect(isToCheck(first.sheet(match).match)).toBe(false);
    },
  );
});

test('an award is not applied to a match that other teams have played meanwhile', async () => {
  const { first, second, group, championship, match, results, bothOnline } =
    await twoPhones(server);
  await first.goOffline();
  award(first, match, 'home');
  letTimePass();
  const other = second.save('teams', aTeam(group));
  second.edit('championships', championship, {
    teamIds: [...championship.teamIds, other.id],
  });
  second.edit('matches', match, { awayTeamId: other.id });
  await second.setStatus(match, 'finished');
  await second.sync();
  await bothOnline();
  expect(await results()).toEqual(everywhere('0–0 finished'));
  expect(first.status.attention).toBe(1);
});

test('an award and a swap since a backup come back for the same team', async () => {
  const { first, group, match, results, bothOnline } = await twoPhones(server);
  letTimePass();
  const restore = await snapshotOfGroup(server.database, group);
  award(first, match, 'home');
  letTimePass();
  swap(first, match);
  await bothOnline();
  await restore();
  await bothOnline();
  expect(await results()).toEqual(everywhere('0–3 finished'));
  expect(isToCheck(first.sheet(match).match)).toBe(false);
});

test('a walkover credits no appearance, and taken back it follows the rosters again', async () => {
  const { first, match, teamA, teamB, a1 } = await twoPhones(server);
  await first.goOffline();
  award(first, match, 'home');
  expect((await first.dispatch(readAthleteCareer(a1.id))).years).toEqual([]);

  takeBack(first, match);
  first.edit('athletes', a1, { teamId: teamB.id });
  const signing = first.save('athletes', anAthlete(teamA));
  await first.setStatus(match, 'in_progress');
  const lineUp = readLineUp(first.sheet(match), []);
  expect([a1, signing].map(({ id }) => lineUp.get(id).teamId)).toEqual([
    teamB.id,
    teamA.id,
  ]);
});

test('offline, one phone awards a match while another deducts points and moves it, and all agree', async () => {
  const {
    first,
    second,
    owner,
    championship,
    match,
    teamA,
    teamB,
    bothOffline,
    bothOnline,
  } = await twoPhones(server);
  await bothOffline();
  award(first, match, 'home');
  letTimePass();
  second.save('adjustments', anAdjustment(championship, teamA, { points: -4 }));
  second.edit('matches', match, { venue: 'Park' });
  await bothOnline();

  const { rows } = await owner.must(
    'GET',
    `/championships/${championship.id}/standings`,
  );
  expect(rows).toMatchObject([
    { teamId: teamB.id, lost: 1, points: 0 },
    { teamId: teamA.id, won: 1, points: -1 },
  ]);
  for (const phone of [first, second]) {
    expect(phone.select(selectStandings, championship.id)).toMatchObject(rows);
  }
});
