import { openLeague, refusal } from './support/league';
import { aDay, aMark, aMatch, edited, newId } from './support/records';
import { serverForTests } from './support/server';

const server = serverForTests();

const openDay = async () => {
  const league = await openLeague(server);
  const { owner, championship, teamA, teamB } = league;
  /** Starts an A v B, and gives it with its line-up, in which `B:A1` plays for B. */
  const start = async (time, day = '2026-05-03') => {
    const kickoff = `${day}T${time}:00-03:00`;
    const match = await owner.save(
      'matches',
      aMatch(championship, teamA, teamB, { kickoff, status: 'in_progress' }),
    );
    return { ...match, squad: await lineUp(match) };
  };
  const lineUp = async match => {
    const { attendance, athletes, teams } = await owner.pull();
    const name = id =>
      [...athletes, ...teams].find(each => each.id === id).name;
    return attendance
      .filter(mark => mark.matchId === match.id)
      .map(mark => `${name(mark.teamId)}:${name(mark.athleteId)}`)
      .sort()
      .join(' ');
  };
  const draw = (places, fields = {}) =>
    owner.save('dayTeams', aDay(championship, places, fields));
  return { ...league, start, lineUp, draw };
};

const ROSTERS = 'A:A1 A:A2 A:A3 B:B1 B:B2 B:B3';

test('the day’s teams overrule the rosters in that day’s games that have not started', async () => {
  const { start, lineUp, draw, finish, pulled, a1, b1, teamA, teamB } =
    await openDay();
  const running = await start('09:00');
  await draw([[a1, teamB], [b1]]);

  expect((await start('11:00')).squad).toBe('A:A2 A:A3 B:A1 B:B2 B:B3');
  expect((await start('11:00', '2026-05-04')).squad).toBe(ROSTERS);
  await finish(running);
  expect(await lineUp(running)).toBe(ROSTERS);
  expect((await pulled('athletes', a1.id)).teamId).toBe(teamA.id);
});

test('an absence lasts through a stale redraw, until the athlete is put back', async () => {
  const { owner, start, draw, match, a1, teamB } = await openDay();
  await owner.save('attendance', aMark(match, a1, false));
  const without = 'A:A2 A:A3 B:B1 B:B2 B:B3';
  expect((await start('09:00')).squad).toBe(ROSTERS);
  expect((await start('11:00')).squad).toBe(without);
  await draw([[a1, teamB]]);
  expect((await start('12:00')).squad).toBe(without);

  await draw([], { places: [{ athleteId: a1.id, backFrom: match.id }] });
  await draw([[a1, teamB]]);
  expect((await start('13:00')).squad).toContain('B:A1');
});

test.each([
  ['an event', ({ record, a1 }) => record('goal', a1)],
  [
    'its correction',
    ({ owner, match, a1 }) => owner.save('attendance', aMark(match, a1, true)),
  ],
  [
    'cancelling its match',
    ({ owner, match }) =>
      owner.save('matches', edited(match, { status: 'cancelled' })),
  ],
])('an absence that %s took away leaves nobody out', async (_, takeAway) => {
  const day = await openDay();
  await day.owner.save('attendance', aMark(day.match, day.a1, false));
  await takeAway(day);
  expect((await day.start('11:00')).squad).toBe(ROSTERS);
});

test('a draw sent twice changes nothing, and a bad one is refused with its cause', async () => {
  const { owner, championship, draw, a1, teamB } = await openDay();
  const sent = await draw([[a1, teamB]]);
  const { cursor } = await owner.pull();
  await owner.save('dayTeams', sent);
  expect((await owner.pull(cursor)).dayTeams).toEqual([]);

  const attempt = (places, fields = {}) =>
    owner.post('/dayTeams', aDay(championship, places, fields));
  expect(await attempt([[{ id: newId() }, teamB]])).toMatchObject(
    refusal(422, 'unknown_athlete'),
  );
  expect(await attempt([[a1, { id: newId() }]])).toMatchObject(
    refusal(422, 'unknown_team'),
  );
  expect((await attempt([], { day: '2026-02-30' })).body.message).toContain(
    'must be a date',
  );
  const crowd = Array.from({ length: 2001 }, () => [{ id: newId() }]);
  expect(await attempt(crowd)).toMatchObject(refusal(422, 'too_many_athletes'));
});
