import { writeCursor } from '../src/sync/cursor';
import { everythingStored } from './support/history';
import { openLeague } from './support/league';
import { addCoorganizer } from './support/members';
import {
  aChampionship,
  aMark,
  aMatch,
  anAthlete,
  anEvent,
  edited,
} from './support/records';
import {
  addressOf,
  createWorld,
  ROUTE_TABLE,
  WEB_DIR,
} from './support/routeTable';
import { serverForTests } from './support/server';

const server = serverForTests({ WEB_DIR });

const statusOf = ({ status, body }) => body.results?.[0].status ?? status;

test('the table holds every route', () => {
  const served = server.app.routeNames.filter(name => !name.startsWith('HEAD'));
  expect(new Set(ROUTE_TABLE.map(row => row.route))).toEqual(new Set(served));
});

test.each(ROUTE_TABLE)(
  '$route answers each caller as row $# says',
  async ({ route, expected, request }) => {
    const world = await createWorld(server);
    const actual = {};
    for (const [name, caller] of Object.entries(world.callers)) {
      // Wrong passwords are counted, but no other refusal may leave a trace.
      const leavesNoTrace =
        expected[name] >= 400 && route !== 'POST /auth/signin';
      const before = leavesNoTrace && (await everythingStored(server.database));
      const parts = request(world);
      actual[name] = statusOf(
        await caller.send(...addressOf(route, parts), parts.body),
      );
      if (leavesNoTrace) {
        expect((await everythingStored(server.database)) === before).toBe(true);
      }
    }
    expect(actual).toEqual(expected);
  },
);

test('no outsider pulls anything of a group, even with a cursor that names it', async () => {
  const { callers, group } = await createWorld(server);
  const since = writeCursor({ marks: [[group.id, 0]], remaining: 0 });
  for (const outsider of [callers.stranger, callers.invited, callers.removed]) {
    expect(await outsider.pull(since)).toMatchObject({
      groups:
        outsider === callers.removed ? [{ id: group.id, deleted: true }] : [],
      memberships: [],
      teams: [],
      athletes: [],
      championships: [],
      matches: [],
      events: [],
    });
  }
});

test('a session that is unknown or has expired gets 401', async () => {
  const user = await server.signUp();
  const asking = authorization => server.nobody.get('/sync', { authorization });
  expect((await asking(`bearer ${user.token}`)).status).toBe(200);
  expect((await asking(`Bearer ${user.user.id}`)).status).toBe(401);

  await server.database
    .updateTable('sessions')
    .set({ expiresAt: Date.now() - 1 })
    .where('userId', '=', user.user.id)
    .execute();
  expect((await user.get('/sync')).status).toBe(401);
});

test('using a session prolongs it', async () => {
  const user = await server.signUp();
  const soon = Date.now() + 60_000;
  const mine = ['userId', '=', user.user.id];
  await server.database
    .updateTable('sessions')
    .set({ expiresAt: soon })
    .where(...mine)
    .execute();
  await user.must('GET', '/sync');
  const [{ expiresAt }] = await server.database
    .selectFrom('sessions')
    .select('expiresAt')
    .where(...mine)
    .execute();
  expect(expiresAt - soon).toBeGreaterThan(100 * 24 * 3_600_000);
});

describe.each(['a stranger to', 'a co-organizer of'])(
  'the owner of one group, %s another,',
  standing => {
    let mine;
    let theirs;
    beforeAll(async () => {
      [mine, theirs] = [await openLeague(server), await openLeague(server)];
      theirs.goal = await theirs.record('goal', theirs.a1);
      if (standing === 'a co-organizer of') {
        await addCoorganizer(theirs.owner, theirs.group, mine.owner);
      }
    });

    test.each([
      [
        'teams',
        'reuse an id',
        403,
        () => edited(mine.teamA, { id: theirs.teamA.id }),
      ],
      [
        'athletes',
        'reuse an id',
        403,
        () => edited(mine.a1, { id: theirs.a1.id }),
      ],
      [
        'championships',
        'reuse an id',
        403,
        () => edited(mine.championship, { id: theirs.championship.id }),
      ],
      [
        'matches',
        'reuse an id',
        403,
        () => edited(mine.match, { id: theirs.match.id }),
      ],
      [
        'events',
        'reuse an id',
        403,
        () => anEvent(mine.match, 'goal', mine.a1, { id: theirs.goal.id }),
      ],
      [
        'matches',
        'reuse a share token',
        422,
        () =>
          aMatch(mine.championship, mine.teamA, mine.teamB, {
            shareToken: theirs.match.shareToken,
          }),
      ],
      [
        'athletes',
        'name its team',
        422,
        () => anAthlete(mine.teamA, { teamId: theirs.teamA.id }),
      ],
      [
        'championships',
        'name its team',
        422,
        () => aChampionship([mine.teamA, theirs.teamA]),
      ],
      [
        'matches',
        'name its team',
        422,
        () => aMatch(mine.championship, mine.teamA, theirs.teamA),
      ],
      [
        'events',
        'name its team',
        422,
        () => anEvent(mine.match, 'goal', theirs.teamA),
      ],
      [
        'events',
        'name its athlete',
        422,
        () => anEvent(mine.match, 'goal', mine.a1, { athleteId: theirs.a1.id }),
      ],
      [
        'events',
        'name its goal',
        422,
        () =>
          anEvent(mine.match, 'assist', mine.a1, {
            relatedEventId: theirs.goal.id,
          }),
      ],
      [
        'attendance',
        'name its athlete',
        422,
        () => aMark(mine.match, mine.a1, true, { athleteId: theirs.a1.id }),
      ],
    ])(
      'cannot write %s that %s of the other',
      async (kind, _how, status, record) => {
        const before = await everythingStored(server.database);
        expect((await mine.owner.post(`/${kind}`, record())).status).toBe(
          status,
        );
        expect((await everythingStored(server.database)) === before).toBe(true);
      },
    );

    test("cannot rank the other's championship or remove its owner through their own group", async () => {
      const own = `/groups/${mine.group.id}`;
      const [{ id }] = (await theirs.owner.pull()).memberships;
      expect(
        (
          await mine.owner.get(
            `${own}/rankings?category=red&championshipId=${theirs.championship.id}`,
          )
        ).status,
      ).toBe(404);
      expect((await mine.owner.delete(`${own}/members/${id}`)).status).toBe(
        404,
      );
    });
  },
);
