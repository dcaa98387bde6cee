import { createLeague, openLeague } from './support/league';
import { addCoorganizer } from './support/members';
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

const limited = limit => ({
  status: 402,
  body: { code: 'tier_limit', message: expect.any(String), limit },
});
const times = (length, make) => Array.from({ length }, make);
const setTier = (owner, tier) => owner.must('POST', '/me/tier', { tier });

/** How many of these writes, all sent at once, are accepted. The rest must get a 402. */
const acceptedOf = async (owner, kind, records) => {
  const replies = await Promise.all(
    records.map(record => owner.post(`/${kind}`, record)),
  );
  const others = replies.filter(reply => reply.status !== 200);
  expect(others).toMatchObject(others.map(() => limited(kind)));
  return replies.length - others.length;
};

test('Free has one group, one championship and eight teams, also in a race', async () => {
  const owner = await server.signUp({ tier: 'free' });
  expect(
    await acceptedOf(
      owner,
      'groups',
      times(6, () => aGroup()),
    ),
  ).toBe(1);
  const [group] = (await owner.pull()).groups;
  expect(
    await acceptedOf(
      owner,
      'teams',
      times(14, () => aTeam(group)),
    ),
  ).toBe(8);
  const { teams } = await owner.pull();
  expect(
    await acceptedOf(
      owner,
      'championships',
      times(6, () => aChampionship(teams)),
    ),
  ).toBe(1);
});

test.each(['basic', 'pro', 'premium'])('%s has three groups', async tier => {
  const owner = await server.signUp({ tier });
  expect(
    await acceptedOf(
      owner,
      'groups',
      times(6, () => aGroup()),
    ),
  ).toBe(3);
});

test('the same new group sent several times at once is not over the limit', async () => {
  const owner = await server.signUp({ tier: 'free' });
  expect(await acceptedOf(owner, 'groups', Array(5).fill(aGroup()))).toBe(5);
  expect((await owner.pull()).memberships).toHaveLength(1);
});

test('a batch counts its own teams, and its archiving frees a place', async () => {
  const { owner, group, teamA } = await openLeague(server, 'free');
  const records = [
    ...times(7, () => aTeam(group)),
    edited(teamA, { archived: true }),
    aTeam(group),
    edited(teamA, { archived: false }),
  ];
  const { results } = await owner.must('POST', '/writes', {
    writes: records.map(record => ({ kind: 'teams', record })),
  });
  expect(results.map(result => result.limit ?? 'ok')).toEqual([
    ...Array(6).fill('ok'),
    'teams',
    'ok',
    'ok',
    'teams',
  ]);
});

test("teams are counted over all of an owner's groups, also in a race", async () => {
  const { owner, group } = await openLeague(server, 'basic');
  await createLeague(owner);
  await setTier(owner, 'free');
  expect(
    await acceptedOf(
      owner,
      'teams',
      times(8, () => aTeam(group)),
    ),
  ).toBe(4);
});

test('a refused write goes through after an upgrade', async () => {
  const { owner, teamA, teamB } = await openLeague(server, 'free');
  const second = aChampionship([teamA, teamB]);
  expect(await owner.post('/championships', second)).toMatchObject(
    limited('championships'),
  );
  await setTier(owner, 'basic');
  expect((await owner.post('/championships', second)).status).toBe(200);
});

test('deleting a group frees its place', async () => {
  const { owner, group } = await openLeague(server, 'free');
  await owner.save('groups', edited(group, { deleted: true }));
  expect((await owner.post('/groups', aGroup())).status).toBe(200);
});

test('photos need Pro, and those that exist outlast a downgrade', async () => {
  const { owner, teamA, a1 } = await openLeague(server, 'basic');
  const crested = edited(teamA, { crestUrl: '/media/crest' });
  expect(await owner.post('/teams', crested)).toMatchObject(limited('photos'));
  expect(
    await owner.post('/athletes', edited(a1, { photoUrl: '/media/face' })),
  ).toMatchObject(limited('photos'));
  await setTier(owner, 'pro');
  await owner.save('teams', crested);
  await setTier(owner, 'free');
  expect(
    (await owner.post('/teams', edited(crested, { name: 'Renamed' }))).status,
  ).toBe(200);
});

test('after a downgrade all stays readable and recordable, but the newest group is closed', async () => {
  const { owner, ...oldest } = await openLeague(server, 'basic');
  const { championship, teamA, teamB, match, a1, a2 } =
    await createLeague(owner);
  await setTier(owner, 'free');

  expect(await owner.post('/athletes', anAthlete(teamA))).toMatchObject(
    limited('groups'),
  );
  expect(
    await owner.post('/matches', aMatch(championship, teamA, teamB)),
  ).toMatchObject(limited('groups'));
  await owner.saveAll({
    athletes: [anAthlete(oldest.teamA), edited(a1, { name: 'Renamed' })],
    events: [anEvent(match, 'goal', a1)],
    attendance: [aMark(match, a2, false)],
    matches: [
      edited(match, { status: 'finished' }),
      aMatch(oldest.championship, oldest.teamA, oldest.teamB),
    ],
  });
  const { rows } = await owner.must(
    'GET',
    `/championships/${championship.id}/standings`,
  );
  expect(rows[0]).toMatchObject({ teamId: teamA.id, points: 3 });
  expect((await owner.pull()).groups).toHaveLength(2);
});

test("a co-organizer writes under the owner's tier, not their own", async () => {
  const { owner, group, teamA, teamB } = await openLeague(server, 'pro');
  const helper = await server.signUp({ tier: 'premium' });
  await addCoorganizer(owner, group, helper);
  const newest = await owner.save(
    'championships',
    aChampionship([teamA, teamB]),
  );
  await setTier(owner, 'free');
  expect(
    await helper.post('/matches', aMatch(newest, teamA, teamB)),
  ).toMatchObject(limited('championships'));
});
