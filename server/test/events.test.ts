import { LIMITS } from '@league/rules';
import { fillWithCopies } from './support/history';
import { openLeague, refusal } from './support/league';
import { addCoorganizer } from './support/members';
import { aMark, aMatch, anEvent, edited, tick } from './support/records';
import { serverForTests } from './support/server';

const server = serverForTests();

test('no card follows two yellows', async () => {
  const { a1, record, attempt, finish, ranking } = await openLeague(server);
  await record('yellow', a1);
  await record('yellow', a1);
  expect(await attempt('red', a1)).toMatchObject(refusal(422, 'second_red'));
  expect(await attempt('yellow', a1)).toMatchObject(
    refusal(422, 'third_yellow'),
  );
  await finish();
  expect(await ranking('red')).toEqual({ [a1.id]: 1 });
  expect(await ranking('yellow')).toEqual({ [a1.id]: 2 });
});

test('after a red and a yellow, a second yellow is refused', async () => {
  const { a1, record, attempt } = await openLeague(server);
  await record('red', a1);
  await record('yellow', a1);
  expect(await attempt('yellow', a1)).toMatchObject(refusal(422, 'second_red'));
});

test('the automatic red goes with either yellow', async () => {
  const { owner, a1, record, finish, ranking } = await openLeague(server);
  const first = await record('yellow', a1);
  await record('yellow', a1);
  await owner.save('events', edited(first, { deleted: true }));
  await finish();
  expect(await ranking('yellow')).toEqual({ [a1.id]: 1 });
  expect(await ranking('red')).toEqual({});
});

test('each wrong assist is refused with its own message', async () => {
  const { owner, championship, teamA, teamB, a1, a2, a3, b1, record, attempt } =
    await openLeague(server);
  const other = await owner.save('matches', aMatch(championship, teamA, teamB));
  const assisted = await record('goal', a1);
  await record('assist', a3, { relatedEventId: assisted.id });
  const goals = {
    assist_on_own_goal: await record('own_goal', b1),
    assist_by_other_team: await record('goal', b1),
    assist_goal_elsewhere: await owner.save(
      'events',
      anEvent(other, 'goal', a1),
    ),
    assist_by_scorer: await record('goal', a2),
    second_assist: assisted,
  };
  const messages = new Set();
  for (const [code, goal] of Object.entries(goals)) {
    const reply = await attempt('assist', a2, { relatedEventId: goal.id });
    expect(reply).toMatchObject(refusal(422, code));
    messages.add(reply.body.message);
  }
  expect(messages.size).toBe(5);
});

test('a write sent twice counts once', async () => {
  const { owner, a1, record, result } = await openLeague(server);
  const goal = await record('goal', a1);
  const { cursor } = await owner.pull();
  await owner.save('events', goal);
  expect(await result()).toBe('1-0 in_progress');
  expect((await owner.pull(cursor)).events).toEqual([]);
});

test('a goal from before the finish counts without reopening the match', async () => {
  const { owner, match, b1, finish } = await openLeague(server);
  const lateGoal = anEvent(match, 'goal', b1);
  await finish();
  const { cursor } = await owner.pull();
  await owner.save('events', lateGoal);
  expect(await owner.pull(cursor)).toMatchObject({
    events: [{ id: lateGoal.id, updatedAt: lateGoal.updatedAt }],
    matches: [{ status: 'finished', homeGoals: 0, awayGoals: 1 }],
  });
});

test.each(['before', 'after'])(
  'an absence that arrives %s the finish stands',
  async when => {
    const { owner, match, a3, result, ranking } = await openLeague(server);
    const attendance = [aMark(match, a3, false)];
    const lineUp = [{ athleteId: a3.id, teamId: a3.teamId }];
    const matches = [edited(match, { status: 'finished', lineUp })];
    await owner.saveAll(
      when === 'before' ? { attendance, matches } : { matches, attendance },
    );
    expect(await result()).toBe('0-0 finished');
    expect(await ranking('absences')).toEqual({ [a3.id]: 1 });
  },
);

test('an assist for a removed goal is accepted, and hidden until the goal is back', async () => {
  const { owner, a1, a2, record, finish, result, ranking } =
    await openLeague(server);
  const goal = await record('goal', a1);
  await owner.save('events', edited(goal, { deleted: true }));
  await record('assist', a2, { relatedEventId: goal.id });
  await finish();
  expect(await result()).toBe('0-0 finished');
  expect(await ranking('assists')).toEqual({});

  await owner.save('events', edited(goal));
  await finish();
  expect(await ranking('assists')).toEqual({ [a2.id]: 1 });
});

test.each(['finished', 'cancelled'])(
  'a stale change of venue leaves a match %s',
  async status => {
    const { owner, match, pulled } = await openLeague(server);
    await owner.save('matches', { ...match, status, statusAt: tick() });
    await owner.save(
      'matches',
      edited(match, { venue: 'North pitch', statusAt: match.updatedAt }),
    );
    expect(await pulled('matches', match.id)).toMatchObject({
      status,
      venue: 'North pitch',
    });
  },
);

test('a goal by a deleted athlete brings them back, archived', async () => {
  const { owner, a1, record, result, pulled } = await openLeague(server);
  await owner.save('athletes', edited(a1, { deleted: true }));
  expect(await pulled('athletes', a1.id)).toMatchObject({ deleted: true });
  await record('goal', a1);
  expect(await result()).toBe('1-0 in_progress');
  expect(await pulled('athletes', a1.id)).toMatchObject({
    deleted: false,
    archived: true,
  });
});

test('an older or equally old version is answered 2xx and ignored', async () => {
  const { owner, match, a1, pulled } = await openLeague(server);
  const older = anEvent(match, 'goal', a1, { minute: 1 });
  const newer = await owner.save('events', edited(older, { minute: 2 }));
  await owner.save('events', older);
  await owner.save('events', { ...newer, minute: 3 });
  expect(await pulled('events', older.id)).toMatchObject({ minute: 2 });
});

test('an event keeps its first author and time through a correction', async () => {
  const { owner, group, a1, record, pulled } = await openLeague(server);
  const helper = await server.signUp();
  await addCoorganizer(owner, group, helper);
  const goal = await record('goal', a1, { authorId: helper.user.id });
  await helper.save('events', edited(goal, { minute: 9, createdAt: tick() }));
  expect(await pulled('events', goal.id)).toMatchObject({
    minute: 9,
    authorId: owner.user.id,
    createdAt: goal.updatedAt,
  });
});

test('an event cannot move to another match', async () => {
  const { owner, championship, teamA, teamB, a1, record } =
    await openLeague(server);
  const goal = await record('goal', a1);
  const other = await owner.save('matches', aMatch(championship, teamA, teamB));
  expect(
    await owner.post('/events', edited(goal, { matchId: other.id })),
  ).toMatchObject(refusal(422, 'event_moved'));
});

test('an athlete with an event cannot be absent', async () => {
  const { owner, match, a1, a2, record, finish, ranking } =
    await openLeague(server);
  await record('foul', a1);
  expect(
    await owner.post('/attendance', aMark(match, a1, false)),
  ).toMatchObject(refusal(422, 'athlete_has_events'));
  await owner.save('attendance', aMark(match, a2, false));
  await record('foul', a2);
  await finish();
  expect(await ranking('absences')).toEqual({});
});

test('a change of attendance reopens a finished match', async () => {
  const { owner, match, a1, finish, result } = await openLeague(server);
  await finish();
  await owner.save('attendance', aMark(match, a1, false));
  expect(await result()).toBe('0-0 in_progress');
});

test('of ten reds sent at once for one athlete, one is kept', async () => {
  const { a1, attempt } = await openLeague(server);
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => attempt('red', a1)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([
    200,
    ...Array(9).fill(422),
  ]);
});

test('a full match refuses a new event but still takes corrections', async () => {
  const { owner, a1, record, attempt, pulled } = await openLeague(server);
  const foul = await record('foul', a1);
  await fillWithCopies(
    server,
    await pulled('events', foul.id),
    LIMITS.eventsPerMatch - 1,
  );
  expect(await attempt('goal', a1)).toMatchObject(
    refusal(422, 'too_many_events'),
  );
  expect(
    (await owner.post('/events', edited(foul, { minute: 3 }))).status,
  ).toBe(200);
});
