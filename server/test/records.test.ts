import { LIMITS } from '@league/rules';
import { everythingStored } from './support/history';
import { openLeague, refusal } from './support/league';
import {
  aChampionship,
  aGroup,
  aMatch,
  anAthlete,
  anEvent,
  aTeam,
  edited,
  newId,
} from './support/records';
import { serverForTests } from './support/server';

const server = serverForTests();

test('the server sets what it owns and keeps times as they were written', async () => {
  const { owner, group, match, pulled, result } = await openLeague(
    server,
    'free',
  );
  const updatedAt = '2100-01-01T09:00:00+09:00';
  await owner.save('groups', {
    ...group,
    updatedAt,
    ownerId: newId(),
    tier: 'premium',
  });
  await owner.save('matches', edited(match, { homeGoals: 5, awayGoals: 4 }));
  expect(await pulled('groups', group.id)).toMatchObject({
    ownerId: owner.user.id,
    tier: 'free',
    createdAt: group.updatedAt,
    updatedAt,
  });
  expect(await result()).toBe('0-0 scheduled');
});

test('an older version of any record is ignored', async () => {
  const { owner, group, teamA, a1, championship, match } =
    await openLeague(server);
  const { cursor } = await owner.pull();
  const stale = {
    name: 'Old',
    venue: 'Old',
    updatedAt: '2020-01-01T00:00:00Z',
  };
  await owner.saveAll({
    groups: [{ ...group, ...stale, deleted: true }],
    teams: [{ ...teamA, ...stale }],
    athletes: [{ ...a1, ...stale }],
    championships: [{ ...championship, ...stale }],
    matches: [{ ...match, ...stale }],
  });
  expect((await owner.pull(cursor)).cursor).toBe(cursor);
});

test('text is stored as text', async () => {
  const { owner, group, pulled } = await openLeague(server);
  const name = `'); drop table "teams"; -- \\ <b> $1 ⚽`;
  const team = await owner.save('teams', aTeam(group, { name }));
  expect(await pulled('teams', team.id)).toMatchObject({ name });
});

test('a team with matches can be neither deleted nor taken out of its championship', async () => {
  const { owner, group, teamA, teamB, championship } = await openLeague(server);
  const spare = await owner.save('teams', aTeam(group));
  expect(
    await owner.post('/teams', edited(teamA, { deleted: true })),
  ).toMatchObject(refusal(422, 'team_has_matches'));
  expect(
    await owner.post(
      '/championships',
      edited(championship, { teamIds: [teamB.id, spare.id] }),
    ),
  ).toMatchObject(refusal(422, 'team_has_matches'));
});

test('a deleted team leaves the table, and comes back archived for a late match', async () => {
  const { owner, group, teamA, championship, table, pulled } =
    await openLeague(server);
  const third = await owner.save('teams', aTeam(group));
  await owner.save(
    'championships',
    edited(championship, { teamIds: [...championship.teamIds, third.id] }),
  );
  await owner.save('teams', edited(third, { deleted: true }));
  expect(await table()).toHaveLength(2);

  await owner.save('matches', aMatch(championship, teamA, third));
  expect(await pulled('teams', third.id)).toMatchObject({
    deleted: false,
    archived: true,
  });
  expect(await table()).toHaveLength(3);
});

test('a refused write revives nothing', async () => {
  const { owner, group, pulled } = await openLeague(server);
  const gone = await owner.save('teams', aTeam(group, { deleted: true }));
  expect(
    await owner.post('/championships', aChampionship([gone, aTeam(group)])),
  ).toMatchObject(refusal(422, 'unknown_team'));
  expect(await pulled('teams', gone.id)).toMatchObject({ deleted: true });
});

test('a match needs two teams of its championship and a token of its own', async () => {
  const { owner, group, championship, teamA, teamB, match, a1, record } =
    await openLeague(server);
  const outsider = await owner.save('teams', aTeam(group));
  const third = await owner.save('teams', aTeam(group));
  await owner.save(
    'championships',
    edited(championship, { teamIds: [...championship.teamIds, third.id] }),
  );
  await record('goal', a1);
  const wrong = {
    same_team: aMatch(championship, teamA, teamA),
    team_not_in_championship: aMatch(championship, teamA, outsider),
    share_token_taken: aMatch(championship, teamA, teamB, {
      shareToken: match.shareToken,
    }),
    teams_locked: edited(match, { awayTeamId: third.id }),
  };
  for (const [code, written] of Object.entries(wrong)) {
    expect(await owner.post('/matches', written)).toMatchObject(
      refusal(422, code),
    );
  }
});

test('deleting a match cancels it, and restoring it brings its events back', async () => {
  const { owner, match, a1, record, result } = await openLeague(server);
  await record('goal', a1);
  await owner.save('matches', edited(match, { deleted: true }));
  expect(await result()).toBe('1-0 cancelled');
  await owner.save('matches', edited(match));
  expect(await result()).toBe('1-0 in_progress');
});

test('a deleted championship has no table and takes no writes', async () => {
  const { owner, championship, match, a1, attempt } = await openLeague(server);
  const deletion = edited(championship, { deleted: true });
  expect(await owner.post('/championships', deletion)).toMatchObject(
    refusal(422, 'championship_has_matches'),
  );
  await owner.saveAll({
    matches: [edited(match, { deleted: true })],
    championships: [deletion],
  });

  expect(
    (await owner.get(`/championships/${championship.id}/standings`)).status,
  ).toBe(404);
  expect((await attempt('goal', a1)).status).toBe(404);
  expect(await owner.post('/matches', edited(match))).toMatchObject(
    refusal(422, 'championship_deleted'),
  );
});

test('a finish keeps the line-up it carries, less athletes that the server never got', async () => {
  const { owner, match, teamA, a1, finish } = await openLeague(server);
  const lineUp = [a1, anAthlete(teamA)].map(({ id, teamId }) => ({
    athleteId: id,
    teamId,
  }));
  await finish(match, { lineUp });
  expect((await owner.pull()).attendance).toMatchObject([
    { athleteId: a1.id, present: true },
  ]);
});

test('a deleted group leaves no data, and a queued write cannot bring it back', async () => {
  const { owner, group, teamA, match, a1, record, finish } =
    await openLeague(server);
  const goal = await record('goal', a1);
  await finish();
  const deletion = await owner.save('groups', edited(group, { deleted: true }));

  await owner.save('groups', deletion);
  for (const [kind, queued] of Object.entries({
    groups: group,
    teams: teamA,
    matches: match,
    events: goal,
  })) {
    expect(await owner.post(`/${kind}`, edited(queued))).toMatchObject(
      refusal(404, 'no_access'),
    );
  }
  const stored = await everythingStored(server.database);
  expect(stored).toContain(owner.user.id);
  for (const { id } of [group, teamA, a1, match, goal]) {
    expect(stored).not.toContain(id);
  }
});

describe('a batch', () => {
  test('answers each write in order, and goes on after a refusal', async () => {
    const { owner, match, a1, result } = await openLeague(server);
    const group = aGroup();
    const { results } = await owner.must('POST', '/writes', {
      writes: [
        { kind: 'events', record: anEvent(match, 'red', a1) },
        { kind: 'events', record: anEvent(match, 'red', a1) },
        { kind: 'events', record: anEvent(match, 'goal', a1, { minute: 131 }) },
        { kind: 'trophies', record: {} },
        { kind: 'teams', record: aTeam(group) },
        { kind: 'groups', record: group },
        { kind: 'teams', record: aTeam(group) },
        { kind: 'events', record: anEvent(match, 'goal', a1) },
      ],
    });
    expect(results.map(each => each.status ?? 'ok')).toEqual([
      'ok',
      422,
      400,
      400,
      404,
      'ok',
      'ok',
      'ok',
    ]);
    expect(await result()).toBe('1-0 in_progress');
  });

  test('is refused whole when it is too long', async () => {
    const { owner, match, a1, result } = await openLeague(server);
    const writes = Array.from({ length: LIMITS.writesPerBatch + 1 }, () => ({
      kind: 'events',
      record: anEvent(match, 'goal', a1),
    }));
    expect(await owner.post('/writes', { writes })).toMatchObject(
      refusal(413, 'too_large'),
    );
    expect(await result()).toBe('0-0 scheduled');
  });
});

test('a status of null is no status, and leaves a finished match in the table', async () => {
  const { owner, match, finish, result } = await openLeague(server);
  await finish();
  await owner.save('matches', edited(match, { status: null, venue: 'Park' }));
  expect(await result()).toBe('0-0 finished');
});
