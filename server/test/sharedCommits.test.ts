import { sql } from 'kysely';
import { SharedCommits } from '../src/database/sharedCommits';
import { changeGroup } from '../src/league/groupLock';
import { storeRecord } from '../src/league/records';
import { writeCursor } from '../src/sync/cursor';
import { snapshotOfGroup } from './support/history';
import { openLeague } from './support/league';
import { addCoorganizer } from './support/members';
import { anEvent, edited, newId } from './support/records';
import { serverForTests } from './support/server';

const server = serverForTests();

const commitsOf = async ({ id }) =>
  (
    await server.database
      .selectFrom('commits')
      .select('id')
      .where('groupId', '=', id)
      .execute()
  ).length;

test('writes that arrive together share commits, and each is decided against those before it', async () => {
  const { owner, group, match, a1, b1, result } = await openLeague(server);
  const before = await commitsOf(group);
  const events = Array.from({ length: 32 }, (_, index) =>
    index % 2 ? anEvent(match, 'goal', a1) : anEvent(match, 'red', b1),
  );
  // Opens the connections first, so that the writes do arrive together.
  await Promise.all(events.map(() => owner.get('/me')));
  const replies = await Promise.all(
    events.map(event => owner.post('/events', event)),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(17);
  expect(await result()).toBe('16-0 in_progress');
  expect((await commitsOf(group)) - before).toBeLessThan(17);
});

test("one job's failure undoes only that job", async () => {
  const commits = new SharedCommits(
    server.database,
    async (transaction, jobs) => {
      for (const { idHash, fails } of jobs) {
        await transaction
          .insertInto('deletedGroups')
          .values({ idHash })
          .execute();
        await (fails && sql`select * from nowhere`.execute(transaction));
      }
      return new Map(jobs.map(job => [job, 'done']));
    },
  );
  const jobs = [false, true, false].map(fails => ({ idHash: newId(), fails }));
  const outcomes = await Promise.allSettled(
    jobs.map(job => commits.add(job, 'lock')),
  );
  expect(outcomes.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  const stored = await server.database
    .selectFrom('deletedGroups')
    .select('idHash')
    .execute();
  expect(
    jobs.map(({ idHash }) => stored.some(row => row.idHash === idHash)),
  ).toEqual([true, false, true]);
});

test('what was remembered of a match is not used once the group has been put back', async () => {
  const { owner, group, a1, record, attempt } = await openLeague(server);
  await owner.save('athletes', edited(a1, { number: 9 }));
  const putBack = await snapshotOfGroup(server.database, group);
  await record('red', a1);
  expect((await attempt('red', a1)).status).toBe(422);
  await putBack();
  expect((await attempt('red', a1)).status).toBe(200);
});

test('each of the writes that arrive together is judged by its own session and role, as they are now', async () => {
  const { owner, group, match, a1, result } = await openLeague(server);
  const [removed, signedOut] = [await server.signUp(), await server.signUp()];
  const removal = await addCoorganizer(owner, group, removed);
  await addCoorganizer(owner, group, signedOut);
  const scoreTogether = async () =>
    (
      await Promise.all(
        [owner, removed, signedOut, server.nobody].map(client =>
          client.post('/events', anEvent(match, 'goal', a1)),
        ),
      )
    ).map(({ status }) => status);

  expect(await scoreTogether()).toEqual([200, 200, 200, 401]);
  await owner.must('DELETE', removal);
  await signedOut.must('POST', '/auth/signout');
  expect(await scoreTogether()).toEqual([200, 404, 401, 401]);
  expect(await result()).toBe('4-0 in_progress');
});

test('writes that arrive together each go to their own group, with their own cursor checked', async () => {
  const [kept, rewound] = [await openLeague(server), await openLeague(server)];
  const putBack = await snapshotOfGroup(server.database, rewound.group);
  const { cursor: before } = await rewound.owner.pull();
  await rewound.record('goal', rewound.a1);
  const { cursor: lost } = await rewound.owner.pull();
  await putBack();
  const cases = [
    [kept, (await kept.owner.pull()).cursor, 200],
    [rewound, lost, 409],
    [rewound, before, 200],
    [kept, writeCursor({ marks: [['\0', 0, '\0']], remaining: 0 }), 400],
  ];
  const requests = Array(20).fill(cases).flat();
  await Promise.all(requests.map(([{ owner }]) => owner.get('/me')));

  const replies = await Promise.all(
    requests.map(([{ owner, match, a1 }, cursor]) =>
      owner.post('/writes', {
        writes: [{ kind: 'events', record: anEvent(match, 'goal', a1) }],
        cursor,
      }),
    ),
  );
  expect(replies.map(({ status }) => status)).toEqual(
    requests.map(([, , status]) => status),
  );
  expect(await kept.result()).toBe('20-0 in_progress');
  expect(await rewound.result()).toBe('20-0 in_progress');
});

test('a record whose id another group has just taken is not stored over it', async () => {
  const [first, second] = [await openLeague(server), await openLeague(server)];
  const { id } = await first.record('goal', first.a1);
  const taken = await first.pulled('events', id);
  await expect(
    changeGroup(server.database, second.group.id, group =>
      storeRecord(group, 'events', { ...taken, groupId: group.id, minute: 9 }),
    ),
  ).rejects.toThrow('Another group took this id');
  expect(await first.pulled('events', id)).toEqual(taken);
});
