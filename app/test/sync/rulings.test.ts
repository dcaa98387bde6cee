import { awardMatch, readLineUp, takeAwardBack } from '@league/rules';
import {
  anAdjustment,
  anAthlete,
  anEvent,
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
  },
);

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
