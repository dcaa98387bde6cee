import { openLeague } from './support/league';
import { aMark, aMatch, anAdjustment, edited } from './support/records';
import {
  publishedSeasons,
  seedPublishedSeason,
  seedSeason,
} from './support/seasons';
import { serverForTests } from './support/server';

const server = serverForTests();

const standings = async (owner, { championship, named }) => {
  const { rows } = await owner.must(
    'GET',
    `/championships/${championship.id}/standings`,
  );
  return rows.map(({ teamId, points }) => [
    Object.values(named).find(team => team.id === teamId).name,
    points,
  ]);
};

const figures = rows =>
  rows.map(
    r =>
      `${r.won}-${r.drawn}-${r.lost} ${r.goalsFor}:${r.goalsAgainst} ${r.points}`,
  );

if (publishedSeasons.length === 0) {
  // eslint-disable-next-line jest/no-disabled-tests
  test.skip('published tables (their folder is absent)', () => {});
}

for (const file of publishedSeasons) {
  test(`${file.name} comes out as published`, async () => {
    const owner = await server.signUp();
    expect(
      await standings(owner, await seedPublishedSeason(owner, file)),
    ).toEqual(file.table.map(({ team, points }) => [team, points]));
  }, 120_000);
}

test('changing the tiebreak reorders the table', async () => {
  const owner = await server.signUp();
  const season = await seedSeason(
    owner,
    [...'ABC'],
    [
      ['B', 'A', 1, 0],
      ['A', 'C', 4, 0],
    ],
  );
  expect((await standings(owner, season))[0]).toEqual(['A', 3]);
  await owner.save(
    'championships',
    edited(season.championship, { tiebreak: 'head_to_head' }),
  );
  expect((await standings(owner, season))[0]).toEqual(['B', 3]);
});

test('an adjustment moves points in its own championship only, until it is removed', async () => {
  const { owner, championship, teamA, record, a1, finish, table } =
    await openLeague(server);
  await record('goal', a1);
  await finish();
  const cup = await owner.save(
    'championships',
    edited(championship, { id: `${championship.id}cup` }),
  );
  await owner.save('adjustments', anAdjustment(cup, teamA, { points: 50 }));
  const deduction = await owner.save(
    'adjustments',
    anAdjustment(championship, teamA, { points: -5 }),
  );
  expect(figures(await table())).toEqual(['0-0-1 0:1 0', '1-0-0 1:0 -2']);

  await owner.save('adjustments', edited(deduction, { deleted: true }));
  expect(figures(await table())).toEqual(['1-0-0 1:0 3', '0-0-1 0:1 0']);
});

test('an overturned result counts as awarded everywhere, and as recorded once the award is off', async () => {
  const { match, a1, teamB, record, finish, table, ranking, result } =
    await openLeague(server);
  const link = headers => server.nobody.get(`/m/${match.shareToken}`, headers);
  const shared = async () =>
    (await link({ accept: 'application/json' })).body.match;
  await record('goal', a1);
  await record('yellow', a1);
  await finish(match, { award: { to: 'away', statusBefore: 'finished' } });

  expect(await result()).toBe('0-3 finished');
  expect((await table())[0]).toMatchObject({
    teamId: teamB.id,
    points: 3,
    goalsFor: 3,
  });
  expect([await ranking('scorers'), await ranking('yellow')]).toEqual([
    {},
    { [a1.id]: 1 },
  ]);
  expect(await shared()).toMatchObject({ homeGoals: 0, awayGoals: 3 });
  expect((await shared()).award).toEqual({ to: 'away', goals: 3 });
  expect((await link()).body).toContain('Awarded 3–0 to B');
  expect((await link()).body).not.toContain('Full time');

  await finish(match, { award: null });
  expect(await shared()).toMatchObject({
    homeGoals: 1,
    awayGoals: 0,
    award: null,
  });
  expect(await ranking('scorers')).toEqual({ [a1.id]: 1 });
});

test('a match awarded to neither side is a loss for each', async () => {
  const { match, finish, table } = await openLeague(server);
  await finish(match, { award: { to: 'neither', goals: 3 } });
  expect(figures(await table())).toEqual(['0-0-1 0:0 0', '0-0-1 0:0 0']);
});

test('suspensions are listed once they are turned on, and until they are served', async () => {
  const { owner, championship, teamA, teamB, a1, b1, record, finish } =
    await openLeague(server);
  const listed = async () =>
    (await owner.must('GET', `/championships/${championship.id}/suspensions`))
      .rows;
  await record('red', a1);
  await record('yellow', b1);
  await finish();
  expect(await listed()).toEqual([]);

  await owner.save(
    'championships',
    edited(championship, { redBanMatches: 1, yellowsPerBan: 2 }),
  );
  const oneAway = {
    athleteId: b1.id,
    teamId: teamB.id,
    yellows: 1,
    matchesLeft: 0,
  };
  expect(await listed()).toEqual([
    { athleteId: a1.id, teamId: teamA.id, yellows: 0, matchesLeft: 1 },
    oneAway,
  ]);

  const next = await owner.save(
    'matches',
    aMatch(championship, teamB, teamA, {
      kickoff: '2026-05-10T10:00:00-03:00',
    }),
  );
  await owner.save('attendance', aMark(next, a1, false));
  await finish(next);
  expect(await listed()).toEqual([oneAway]);
});
