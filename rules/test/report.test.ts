import fc from 'fast-check';
import {
  assistBrokenBy,
  checkAttendance,
  checkEvent,
  EVENT_TYPES,
  findPossibleDuplicates,
  LIMITS,
  readReport,
  sentOffBefore,
} from '../src';
import { assist, changed, event, finished, mark, sheet } from './builders';

const report = events =>
  readReport({ homeTeamId: 'A', awayTeamId: 'B' }, events);
const refusal = (candidate, events, fields) =>
  checkEvent(candidate, sheet(events, fields))?.code ?? null;
const cards = (...types) => types.map(type => event(type, 'A5'));

describe('score', () => {
  test('an own goal counts for the other team, and the timeline runs by minute', () => {
    const { timeline, homeGoals, awayGoals } = report([
      event('goal', 'B4', { minute: 70 }),
      event('own_goal', 'B4', { minute: 10 }),
      event('goal', 'A'),
    ]);
    expect([homeGoals, awayGoals]).toEqual([2, 1]);
    expect(
      timeline.map(({ type, side, score }) => [
        type,
        side,
        score.homeGoals,
        score.awayGoals,
      ]),
    ).toEqual([
      ['own_goal', 'away', 1, 0],
      ['goal', 'away', 1, 1],
      ['goal', 'home', 2, 1],
    ]);
  });

  test('only cards and assists need an athlete', () => {
    expect(EVENT_TYPES.filter(type => refusal(event(type, 'A'), []))).toEqual([
      'assist',
      'yellow',
      'red',
    ]);
  });

  test('a team outside the match is refused', () => {
    expect(refusal(event('goal', 'C1'), [])).toBe('team_not_in_match');
  });

  test('a full match takes corrections but no new event', () => {
    const fouls = Array.from({ length: LIMITS.eventsPerMatch }, () =>
      event('foul', 'A'),
    );
    expect(refusal(event('goal', 'A9'), fouls)).toBe('too_many_events');
    expect(refusal(changed(fouls[0], { type: 'goal' }), fouls)).toBeNull();
  });
});

describe('cards', () => {
  test('two yellows bring one automatic red, and no further card', () => {
    const yellows = cards('yellow', 'yellow');
    expect(
      report(yellows).timeline.map(entry => [entry.type, entry.automatic]),
    ).toEqual([
      ['yellow', false],
      ['yellow', false],
      ['red', true],
    ]);
    expect(refusal(event('red', 'A5'), yellows)).toBe('second_red');
    expect(refusal(event('yellow', 'A5'), yellows)).toBe('third_yellow');
  });

  test('a red and a yellow are allowed, a second yellow is not', () => {
    expect(refusal(event('yellow', 'A5'), cards('red'))).toBeNull();
    expect(refusal(event('yellow', 'A5'), cards('red', 'yellow'))).toBe(
      'second_red',
    );
    expect(refusal(event('red', 'A5'), cards('red'))).toBe('second_red');
  });

  test('the automatic red goes with either yellow', () => {
    const [first, second] = cards('yellow', 'yellow');
    expect(
      report([changed(first, { deleted: true }), second]).totals.home,
    ).toMatchObject({ yellow: 1, red: 0 });
  });

  test('a card is not checked against its own earlier version', () => {
    const yellows = cards('yellow', 'yellow');
    expect(refusal(changed(yellows[1], { type: 'red' }), yellows)).toBeNull();
  });

  test('an event after the red is allowed, and pointed out', () => {
    const events = [event('red', 'A5', { minute: 30 })];
    expect(refusal(event('goal', 'A5', { minute: 50 }), events)).toBeNull();
    expect(
      [50, 30, null].map(minute =>
        sentOffBefore(event('goal', 'A5', { minute }), report(events)),
      ),
    ).toEqual([events[0], null, null]);
  });
});

describe('assists', () => {
  const goal = event('goal', 'A9');

  test('an assist is hidden with its goal and comes back with it', () => {
    const pass = assist('A7', goal);
    const removed = changed(goal, { deleted: true });
    expect(refusal(pass, [removed])).toBeNull();
    expect(report([removed, pass]).athletes.size).toBe(0);
    expect(
      report([changed(removed, { deleted: false }), pass]).timeline[0].assist,
    ).toBe(pass);
  });

  test('each bad assist has its own message', () => {
    const ownGoal = event('own_goal', 'A3');
    const assisted = event('goal', 'A9');
    const foul = event('foul', 'A3');
    const match = sheet([
      goal,
      ownGoal,
      assisted,
      assist('A2', assisted),
      foul,
    ]);
    const messages = [
      assist('A7', ownGoal),
      assist('B7', goal),
      assist('A7', event('goal', 'A9')),
      assist('A7', assisted),
      assist('A9', goal),
      assist('A7', foul),
      event('assist', 'A7'),
    ].map(candidate => checkEvent(candidate, match).message);
    expect(messages).toEqual([
      'An own goal cannot have an assist.',
      'An assist must come from the team that scored.',
      'The goal for that assist is not in this match.',
      'That goal already has an assist.',
      'The scorer cannot assist their own goal.',
      'Only a goal can have an assist.',
      'An assist needs its goal. Record the goal first.',
    ]);
  });

  test('a correction names the assist that it would break', () => {
    const pass = assist('A7', goal);
    const broken = fields =>
      assistBrokenBy({ ...goal, ...fields }, report([goal, pass]));
    expect(
      [
        { athleteId: 'A7' },
        { type: 'own_goal' },
        { teamId: 'B' },
        { athleteId: 'A8' },
      ].map(broken),
    ).toEqual([pass, pass, pass, null]);
  });
});

describe('sides and attendance', () => {
  const forB = () => event('goal', 'A9', { teamId: 'B' });

  test('an athlete plays for one side', () => {
    expect(refusal(forB(), [event('foul', 'A9')])).toBe(
      'athlete_on_other_side',
    );
    expect(refusal(forB(), [], { attendance: [mark('A9')] })).toBe(
      'athlete_on_other_side',
    );
    expect(
      checkAttendance(mark('A9', { teamId: 'B' }), sheet([event('foul', 'A9')]))
        .code,
    ).toBe('athlete_on_other_side');
  });

  test('a default place does not stand in the way of an event', () => {
    expect(
      checkEvent(
        forB(),
        finished([], { lineUp: [{ athleteId: 'A9', teamId: 'A' }] }),
      ),
    ).toBeNull();
  });

  test('an athlete with an event can be neither absent nor taken off', () => {
    const match = sheet([event('save', 'A1')]);
    expect(checkAttendance(mark('A1', { present: false }), match).code).toBe(
      'athlete_has_events',
    );
    expect(checkAttendance(mark('A1', { deleted: true }), match).code).toBe(
      'athlete_has_events',
    );
    expect(checkAttendance(mark('A2', { present: false }), match)).toBeNull();
  });
});

describe('possible duplicates', () => {
  const elsewhere = (type, who, fields) =>
    event(type, who, { deviceId: 'other', ...fields });
  const pairs = events => findPossibleDuplicates(report(events));

  test('the same goal or card from two phones is paired once', () => {
    const events = [
      event('goal', 'A9', { minute: 10 }),
      elsewhere('goal', 'A9', { minute: 11 }),
      event('yellow', 'A5'),
      elsewhere('yellow', 'A5'),
    ];
    expect(pairs(events)).toEqual([
      { original: events[0], copy: events[1] },
      { original: events[2], copy: events[3] },
    ]);
  });

  test('the copy is the one that says less', () => {
    const events = [event('goal', 'A'), elsewhere('goal', 'A9')];
    expect(pairs(events)).toEqual([{ original: events[1], copy: events[0] }]);
  });

  test('one recorder, distant minutes, other athletes and kept pairs are not flagged', () => {
    const goal = event('goal', 'A9', { minute: 10 });
    const others = [
      event('goal', 'A9', { minute: 10 }),
      elsewhere('goal', 'A9', { minute: 20 }),
      elsewhere('goal', 'A7', { minute: 10 }),
      elsewhere('goal', 'A9', { minute: 10, notDuplicate: true }),
    ];
    expect(others.flatMap(other => pairs([goal, other]))).toEqual([]);
  });
});

test('event order never changes a report, and no report breaks a rule', () => {
  const anyEvent = fc.record({
    type: fc.constantFrom(...EVENT_TYPES),
    who: fc.constantFrom('A', 'A1', 'A2', 'B', 'B1', 'C1'),
    minute: fc.option(fc.nat(4), { freq: 3 }),
    relatedEventId: fc.nat(12).map(index => `e${index}`),
    deleted: fc.nat(6).map(roll => roll === 0),
    createdAt: fc.nat(5).map(second => `2026-03-14T12:00:0${second}Z`),
  });
  const twoOrders = fc
    .array(anyEvent, { maxLength: 30, size: 'max' })
    .map(drafts =>
      drafts.map(({ type, who, ...fields }, index) =>
        event(type, who, { ...fields, id: `e${index}` }),
      ),
    )
    .chain(events =>
      fc.tuple(
        fc.constant(events),
        fc.shuffledSubarray(events, { minLength: events.length }),
      ),
    );

  fc.assert(
    fc.property(twoOrders, ([events, shuffled]) => {
      const read = report(events);
      const counted = (type, teamId) =>
        events.filter(e => !e.deleted && e.type === type && e.teamId === teamId)
          .length;
      expect(report(shuffled)).toEqual(read);
      expect(read.homeGoals).toBe(
        counted('goal', 'A') + counted('own_goal', 'B'),
      );
      expect(read.awayGoals).toBe(
        counted('goal', 'B') + counted('own_goal', 'A'),
      );
      expect(read.totals.home.assist).toBeLessThanOrEqual(
        read.totals.home.goal,
      );
      for (const { tally } of read.athletes.values()) {
        expect(['00', '10', '01', '11', '21']).toContain(
          `${tally.yellow}${tally.red}`,
        );
      }
    }),
    { seed: 2018, numRuns: 500 },
  );
});
