import { PAGE_SIZE } from '../src/sync/pull';
import { fillWithCopies } from './support/history';
import { createLeague, openLeague, refusal } from './support/league';
import { addCoorganizer, invite } from './support/members';
import { anEvent, edited } from './support/records';
import { serverForTests } from './support/server';

const server = serverForTests();

const NOTHING = {
  groups: [],
  memberships: [],
  teams: [],
  athletes: [],
  championships: [],
  matches: [],
  attendance: [],
  events: [],
  hasMore: false,
};
const LONG_AGO = '2001-01-01T00:00:00Z';

/** A time after every change so far, and not after any later one. */
const nextMillisecond = () => {
  const time = Date.now() + 1;
  while (Date.now() < time) {}
  return new Date(time);
};

test('a first pull brings everything, and its cursor repeats nothing', async () => {
  const { owner, group } = await openLeague(server, 'pro');
  const first = await owner.pull();
  expect(first).toMatchObject({
    groups: [{ id: group.id, tier: 'pro' }],
    memberships: [
      {
        userId: owner.user.id,
        role: 'owner',
        status: 'active',
        displayName: 'Sam',
      },
    ],
    teams: { length: 2 },
    athletes: { length: 6 },
    championships: { length: 1 },
    matches: { length: 1 },
    groupIds: [group.id],
    user: owner.user,
  });
  expect(await owner.pull(first.cursor)).toMatchObject({
    ...NOTHING,
    cursor: first.cursor,
  });
});

test('the cursor follows the order of arrival, not the clock of the writer', async () => {
  const { owner, a1, record } = await openLeague(server);
  await record('foul', a1, { updatedAt: '2100-01-01T00:00:00Z' });
  const { cursor } = await owner.pull();
  const late = await record('foul', a1, { updatedAt: LONG_AGO });
  expect(await owner.pull(cursor)).toMatchObject({
    ...NOTHING,
    events: [{ id: late.id }],
  });
});

test('a removal comes as a deleted record, with the new score', async () => {
  const { owner, a1, record } = await openLeague(server);
  const goal = await record('goal', a1);
  const { cursor } = await owner.pull();
  await owner.save('events', edited(goal, { deleted: true }));
  expect(await owner.pull(cursor)).toMatchObject({
    events: [{ id: goal.id, deleted: true }],
    matches: [{ homeGoals: 0, status: 'scheduled' }],
  });
});

test('a timestamp brings what the server accepted since then', async () => {
  const { owner, a1, record } = await openLeague(server);
  await record('foul', a1);
  const since = nextMillisecond();
  const late = await record('foul', a1, { updatedAt: LONG_AGO });
  const anHourEast = new Date(since.getTime() + 3_600_000)
    .toISOString()
    .replace('Z', '+01:00');
  const expected = { ...NOTHING, events: [{ id: late.id }] };

  expect(await owner.pull(since.toISOString())).toMatchObject(expected);
  expect(await owner.must('GET', `/sync?since=${anHourEast}`)).toMatchObject(
    expected,
  );
  expect((await owner.pull(LONG_AGO)).events).toHaveLength(2);
});

test('the cursor after a timestamp in the future misses nothing later', async () => {
  const { owner, a1, record } = await openLeague(server);
  const reply = await owner.pull('2100-01-01');
  expect(reply).toMatchObject(NOTHING);
  await record('foul', a1);
  expect((await owner.pull(reply.cursor)).events).toHaveLength(1);
});

test('what is neither a time nor a cursor is refused', async () => {
  const owner = await server.signUp();
  expect(await owner.get('/sync?since=yesterday')).toMatchObject(
    refusal(400, 'invalid_cursor'),
  );
});

test('a long history comes in pages that miss and repeat nothing while it changes', async () => {
  const { owner, a1, record, pulled } = await openLeague(server);
  const second = await createLeague(owner);
  const fouls = [
    await record('foul', a1),
    await owner.save('events', anEvent(second.match, 'foul', second.a1)),
  ];
  const stored = [
    await pulled('events', fouls[0].id),
    await pulled('events', fouls[1].id),
  ];
  for (const foul of stored) {
    await fillWithCopies(server, foul, PAGE_SIZE + 10);
  }

  const first = await owner.must('GET', '/sync');
  const seen = fouls.find(({ id }) =>
    first.events.some(event => event.id === id),
  );
  await owner.save('events', edited(seen, { minute: 7 }));
  const rest = await owner.pull(first.cursor);

  const ids = [...first.events, ...rest.events].map(event => event.id);
  expect(new Set(ids).size).toBe(2 * (PAGE_SIZE + 11));
  expect(ids).toHaveLength(2 * (PAGE_SIZE + 11) + 1);
  expect(rest.events).toContainEqual(
    expect.objectContaining({ id: seen.id, minute: 7 }),
  );
  expect([...first.memberships, ...rest.memberships]).toHaveLength(2);
  // Each group also has itself, two teams, six athletes with their marks, a championship and a match.
  expect([first, ...rest.pages].map(page => page.remaining)).toEqual([
    PAGE_SIZE + 56,
    56,
    0,
  ]);
});

test('a group just joined comes with its whole history, by cursor or by timestamp', async () => {
  const { owner, group, a1, record } = await openLeague(server);
  await record('goal', a1);
  const helper = await server.signUp();
  await createLeague(helper);
  const { cursor } = await helper.pull();
  const since = nextMillisecond().toISOString();
  await addCoorganizer(owner, group, helper);

  for (const from of [cursor, since]) {
    expect(await helper.pull(from)).toMatchObject({
      groups: [{ id: group.id }],
      athletes: { length: 6 },
      events: { length: 1 },
      memberships: { length: 2 },
    });
  }
});

test('a removed member and the owner of a deleted group are told once', async () => {
  const { owner, group, a1, record } = await openLeague(server);
  const helper = await server.signUp();
  const membership = await addCoorganizer(owner, group, helper);
  const lost = {
    ...NOTHING,
    groups: [{ id: group.id, deleted: true }],
    groupIds: [],
  };

  const helperCursor = (await helper.pull()).cursor;
  await owner.must('DELETE', membership);
  await record('goal', a1);
  const told = await helper.pull(helperCursor);
  expect(told).toMatchObject(lost);
  expect(await helper.pull(told.cursor)).toMatchObject(NOTHING);

  const { cursor } = await owner.pull();
  await owner.save('groups', edited(group, { deleted: true }));
  expect(await owner.pull(cursor)).toMatchObject(lost);
});

test('only the owner receives an invited address', async () => {
  const { owner, group } = await openLeague(server);
  const [helper, invited] = [await server.signUp(), await server.signUp()];
  await addCoorganizer(owner, group, helper);
  await invite(owner, group, invited.user.email);
  expect(JSON.stringify(await owner.pull())).toContain(invited.user.email);
  expect(JSON.stringify(await helper.pull())).not.toContain(invited.user.email);
});

test("a change of the owner's tier reaches a co-organizer", async () => {
  const { owner, group } = await openLeague(server);
  const helper = await server.signUp();
  await addCoorganizer(owner, group, helper);
  const { cursor } = await helper.pull();
  await owner.must('POST', '/me/tier', { tier: 'basic' });
  expect((await helper.pull(cursor)).groups).toMatchObject([
    { tier: 'basic', updatedAt: group.updatedAt },
  ]);
});
