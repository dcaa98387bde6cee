import { openLeague, refusal } from './support/league';
import {
  aChampionship,
  aGroup,
  aMark,
  aMatch,
  anAthlete,
  anEvent,
  aTeam,
  edited,
} from './support/records';
import { serverForTests } from './support/server';

const server = serverForTests();

/** The order of the table after results such as "A 1-0 B". */
const orderAfter = async (names, results) => {
  const owner = await server.signUp();
  const group = aGroup();
  const teams = names.map(name => aTeam(group, { name }));
  const championship = aChampionship(teams);
  const matches = [];
  const events = [];
  for (const result of results) {
    const [homeName, homeGoals, awayGoals, awayName] = result.split(/[ -]/);
    const [home, away] = [homeName, awayName].map(
      name => teams[names.indexOf(name)],
    );
    const match = aMatch(championship, home, away);
    const goals = (team, length) =>
      Array.from({ length }, () => anEvent(match, 'goal', team));
    events.push(...goals(home, homeGoals), ...goals(away, awayGoals));
    matches.push(edited(match, { status: 'finished' }));
  }
  await owner.saveAll({
    groups: [group],
    teams,
    championships: [championship],
    matches,
    events,
  });
  const { rows } = await owner.must(
    'GET',
    `/championships/${championship.id}/standings`,
  );
  return rows.map(row => teams.find(({ id }) => id === row.teamId).name);
};

test('head-to-head is a mini-table of only the teams that are level', async () => {
  const wins = ['CA', 'CB', 'BA', 'BD', 'AD', 'AE', 'DC', 'EB', 'EC'];
  const results = wins.map(([winner, loser]) => `${winner} 1-0 ${loser}`);
  expect(await orderAfter([...'ABCDE'], results)).toEqual([...'ECBAD']);
});

test('goal difference comes before head-to-head', async () => {
  expect(await orderAfter([...'BAC'], ['B 1-0 A', 'A 4-0 C'])).toEqual([
    ...'ABC',
  ]);
});

test('wins come before goal difference', async () => {
  const results = [
    'A 1-0 C',
    'A 0-5 D',
    'A 0-5 E',
    'B 0-0 C',
    'B 0-0 D',
    'B 0-0 E',
  ];
  expect(await orderAfter([...'ABCDE'], results)).toEqual([...'DEABC']);
});

test('a circle of wins goes by name', async () => {
  expect(
    await orderAfter([...'CBA'], ['A 1-0 B', 'B 1-0 C', 'C 1-0 A']),
  ).toEqual([...'ABC']);
});

test('names sort without case and accents', async () => {
  expect(await orderAfter(['Zebra', 'bravo', 'Águia'], [])).toEqual([
    'Águia',
    'bravo',
    'Zebra',
  ]);
});

test('scheduled and cancelled matches count nowhere', async () => {
  const { owner, championship, teamA, teamB, match, a1, ...league } =
    await openLeague(server);
  await league.record('goal', a1);
  await league.record('goal', a1);
  await owner.saveAll({
    matches: [
      edited(match, { status: 'cancelled' }),
      aMatch(championship, teamA, teamB),
      aMatch(championship, teamA, teamB, { status: 'finished' }),
    ],
  });
  const drew = { played: 1, points: 1, goalsFor: 0 };
  expect(await league.table()).toMatchObject([drew, drew]);
  expect(await league.ranking('scorers')).toEqual({});
});

test('an own goal counts for the other team and not for its scorer', async () => {
  const { b1, record, finish, result, ranking } = await openLeague(server);
  await record('goal', b1);
  await record('own_goal', b1);
  await finish();
  expect(await result()).toBe('1-1 finished');
  expect(await ranking('scorers')).toEqual({ [b1.id]: 1 });
});

test('a corrected goal moves to its new scorer', async () => {
  const { owner, a1, a2, record, finish, result, ranking } =
    await openLeague(server);
  const goal = await record('goal', a1);
  await finish();
  await owner.save('events', edited(goal, { athleteId: a2.id }));
  expect(await result()).toBe('1-0 in_progress');
  expect(await ranking('scorers')).toEqual({});
  await finish();
  expect(await ranking('scorers')).toEqual({ [a2.id]: 1 });
});

test('a transfer changes no past match', async () => {
  const { owner, championship, teamA, teamB, match, a1, ...league } =
    await openLeague(server);
  await league.record('goal', a1);
  await league.record('goal', a1);
  await league.finish();
  const moved = await owner.save('athletes', edited(a1, { teamId: teamB.id }));
  const second = await owner.save(
    'matches',
    aMatch(championship, teamA, teamB),
  );
  await owner.save('events', anEvent(second, 'goal', moved));
  await league.finish(second);

  expect(await league.ranking('scorers')).toEqual({ [a1.id]: 3 });
  expect(await league.result()).toBe('2-0 finished');
  expect((await owner.pull()).attendance).toContainEqual(
    expect.objectContaining({
      matchId: match.id,
      athleteId: a1.id,
      teamId: teamA.id,
    }),
  );
});

test('a match counts in the year where it was played', async () => {
  const { match, a1, record, finish, ranking } = await openLeague(server);
  await record('goal', a1);
  await finish(match, { kickoff: '2027-06-01T10:00:00Z' });
  await finish(match, { kickoff: '2026-12-31T22:00:00-03:00' });
  expect(await ranking('scorers', 'year=2026')).toEqual({ [a1.id]: 1 });
  expect(await ranking('scorers', 'year=2027')).toEqual({});
});

test('removing an athlete with goals archives them', async () => {
  const { owner, a1, record, finish, result, pulled } =
    await openLeague(server);
  await record('goal', a1);
  await finish();
  await owner.save('athletes', edited(a1, { deleted: true }));
  expect(await pulled('athletes', a1.id)).toMatchObject({
    deleted: false,
    archived: true,
  });
  expect(await result()).toBe('1-0 finished');
});

test('a later signing is not in a finished match', async () => {
  const { owner, teamA, finish } = await openLeague(server);
  await finish();
  const signing = await owner.save('athletes', anAthlete(teamA));
  await finish();
  const { attendance } = await owner.pull();
  expect(attendance).toHaveLength(6);
  expect(attendance.map(mark => mark.athleteId)).not.toContain(signing.id);
});

test('a year adds up the championships of one group only', async () => {
  const { owner, teamA, teamB, a1, record, finish, ranking } =
    await openLeague(server);
  const autumn = await owner.save(
    'championships',
    aChampionship([teamA, teamB]),
  );
  const second = await owner.save('matches', aMatch(autumn, teamA, teamB));
  const elsewhere = await openLeague(server);
  await elsewhere.record('goal', elsewhere.a1);
  await elsewhere.finish();
  await record('goal', a1);
  await owner.save('events', anEvent(second, 'goal', a1));
  await finish();
  await finish(second);
  expect(await ranking('scorers')).toEqual({ [a1.id]: 1 });
  expect(await ranking('scorers', 'year=2026')).toEqual({ [a1.id]: 2 });
});

test('saves, fouls and absences are ranked', async () => {
  const { owner, match, a1, b1, b2, record, finish, ranking } =
    await openLeague(server);
  await record('save', a1);
  await record('foul', b1);
  await owner.save('attendance', aMark(match, b2, false));
  await finish();
  expect(await ranking('saves')).toEqual({ [a1.id]: 1 });
  expect(await ranking('fouls')).toEqual({ [b1.id]: 1 });
  expect(await ranking('absences')).toEqual({ [b2.id]: 1 });
});

test('changing the points recomputes the table', async () => {
  const { owner, championship, a1, record, finish, table } =
    await openLeague(server);
  await record('goal', a1);
  await finish();
  await owner.save(
    'championships',
    edited(championship, { ptsWin: 2, ptsLoss: 1 }),
  );
  expect(await table()).toMatchObject([{ points: 2 }, { points: 1 }]);
});

test('a ranking needs a category and exactly one scope', async () => {
  const { owner, group, championship } = await openLeague(server);
  for (const query of [
    'year=2026',
    'category=corners&year=2026',
    'category=red',
    'category=red&year=soon',
    `category=red&year=2026&championshipId=${championship.id}`,
  ]) {
    expect(
      await owner.get(`/groups/${group.id}/rankings?${query}`),
    ).toMatchObject(refusal(400, 'invalid_input'));
  }
});
