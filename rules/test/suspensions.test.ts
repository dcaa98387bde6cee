import fc from 'fast-check';
import {
  bansEarned,
  listCardRecords,
  playedBefore,
  readCardRecords,
  readReport,
} from '../src';
import { athlete, changed, event, finished, mark } from './builders';

const RULES = {
  id: 'season',
  redBanMatches: 2,
  yellowsPerBan: 3,
  teamIds: [...'ABCD'],
};

/** "AB" on a day of March, with athlete 1 of each side. A9 is in it only by an event or a mark. */
const game = (day, [home, away], events = [], fields = {}) =>
  finished(events, {
    id: `${home}${away}${day}`,
    homeTeamId: home,
    awayTeamId: away,
    kickoff: `2026-03-${10 + day}T10:00:00Z`,
    lineUp: [home, away].map(teamId => ({ athleteId: `${teamId}1`, teamId })),
    ...fields,
  });

const cards = (...types) => types.map(type => event(type, 'A9'));
const out = (teamId = 'A') => ({
  attendance: [mark('A9', { teamId, present: false })],
});
const sentOff = game(1, 'AB', cards('red'));

const recordOf = (sheets, { rules = RULES, teamId = 'A' } = {}) =>
  readCardRecords(rules, sheets, [athlete('A9', { teamId })]).get('A9');
const listed = (sheets, { rules = RULES, athletes = [athlete('A9')] } = {}) =>
  listCardRecords(rules, readCardRecords(rules, sheets, athletes), athletes);
const left = (sheets, options) => recordOf(sheets, options)?.matchesLeft ?? 0;

test('a ban is not used up by the match that earned it, and is by those missed after it', () => {
  const sheets = [sentOff, ...[2, 3, 4].map(day => game(day, 'CA', [], out()))];
  expect([1, 2, 3, 4].map(count => left(sheets.slice(0, count)))).toEqual([
    2, 1, 0, 0,
  ]);
});

test.each([
  ['a cancelled match', game(2, 'AC', [], { ...out(), status: 'cancelled' })],
  [
    'an unfinished match',
    game(2, 'AC', [], { ...out(), status: 'in_progress' }),
  ],
  [
    'another championship',
    game(2, 'AC', [], { ...out(), championshipId: 'cup' }),
  ],
  ["other teams' match", game(2, 'BC')],
  ['an earlier match', game(0, 'AC', [], out())],
  [
    'a match that they played in',
    game(2, 'AC', [], { attendance: [mark('A9')] }),
  ],
  [
    'a match in which they were marked absent but scored',
    game(2, 'AC', cards('goal'), out()),
  ],
  [
    'an overturned match that they played in',
    game(2, 'AC', cards('foul'), { award: { to: 'away', goals: 3 } }),
  ],
])('a ban is not served in %s', (_, sheet) => {
  expect(left([sentOff, sheet])).toBe(2);
});

test.each([
  ['they were taken off', { attendance: [mark('A9', { deleted: true })] }],
  ["they were left out of the day's teams", {}],
  ['only the score was entered', { lineUp: [] }],
  [
    'the match was a walkover',
    { attendance: [mark('A9')], award: { to: 'home', goals: 3 } },
  ],
])('a ban is served when %s', (_, fields) => {
  expect(left([sentOff, game(2, 'AC', [], fields)])).toBe(1);
});

test('cards in a cancelled match or another championship bring no ban, and in an awarded one they do', () => {
  expect(
    [
      { status: 'cancelled' },
      { championshipId: 'cup' },
      { award: { to: 'away', goals: 3 } },
    ].map(fields => left([game(1, 'AB', cards('red'), fields)])),
  ).toEqual([0, 0, 2]);
});

test('every third yellow brings one match, and the count starts again', () => {
  const booked = day => game(day, 'AB', cards('yellow'));
  const sheets = [
    ...[1, 2, 3].map(booked),
    game(4, 'AC', [], out()),
    ...[5, 6, 7].map(booked),
  ];
  expect(
    sheets.map((_, index) => {
      const [row] = listed(sheets.slice(0, index + 1));
      return row
        ? `${row.yellows} yellows, ${row.matchesLeft} to serve`
        : 'not listed';
    }),
  ).toEqual([
    'not listed',
    '2 yellows, 0 to serve',
    '0 yellows, 1 to serve',
    'not listed',
    'not listed',
    '2 yellows, 0 to serve',
    '0 yellows, 1 to serve',
  ]);
});

test("a sending-off's two yellows do not count towards the next ban, and earlier ones stay", () => {
  const sheets = [
    game(1, 'AB', cards('yellow')),
    game(2, 'AC', cards('yellow', 'yellow')),
  ];
  expect(recordOf(sheets)).toMatchObject({ yellows: 1, matchesLeft: 2 });
  expect(
    recordOf(sheets, { rules: { ...RULES, redBanMatches: null } }),
  ).toMatchObject({ yellows: 1, matchesLeft: 0 });
});

test('a last yellow and a straight red in one match bring both bans', () => {
  const before = [1, 2].map(day => game(day, 'AB', cards('yellow')));
  const last = game(3, 'AC', [
    ...cards('yellow', 'red'),
    event('yellow', 'C1'),
  ]);
  expect(left([...before, last])).toBe(3);
  expect(
    bansEarned(
      readReport(last.match, last.events),
      readCardRecords(RULES, before, []),
      RULES,
    ),
  ).toMatchObject([
    { athleteId: 'A9', matches: 3, forRed: true, forYellows: true },
  ]);
});

test('with neither setting nobody is suspended', () => {
  const rules = { ...RULES, redBanMatches: null, yellowsPerBan: null };
  const sheets = [1, 2, 3, 4].map(day =>
    game(day, 'AB', cards('yellow', 'red')),
  );
  expect(listed(sheets, { rules })).toEqual([]);
});

test('a card corrected weeks later moves the ban, less the matches missed since', () => {
  const red = event('red', 'A9');
  const missed = game(2, 'AC', [], {
    attendance: [mark('A7', { present: false }), mark('A9')],
  });
  const banned = card =>
    [
      ...readCardRecords(RULES, [game(1, 'AB', [card]), missed], []).values(),
    ].map(record => `${record.athleteId} ${record.matchesLeft}`);
  expect(banned(red)).toEqual(['A9 2']);
  expect(banned(changed(red, { athleteId: 'A7' }))).toEqual(['A7 1']);
  expect(banned(changed(red, { type: 'yellow' }))).toEqual(['A9 0']);
  expect(banned(changed(red, { deleted: true }))).toEqual([]);
});

test("after a transfer in mid-ban the rest is served in the new team's matches from then on", () => {
  const sheets = [
    sentOff,
    game(2, 'CD'),
    game(2, 'AB', [], out()),
    // A9 has moved to C.
    game(3, 'AD'),
    game(4, 'CB', [], out('C')),
  ];
  expect(
    [2, 3, 4, 5].map(count => left(sheets.slice(0, count), { teamId: 'C' })),
  ).toEqual([2, 1, 1, 0]);
  expect(recordOf(sheets.slice(0, 4), { teamId: 'C' }).teamId).toBe('C');
});

test('the list puts an athlete under their new team at once, and leaves out the archived', () => {
  const teamsListed = fields =>
    listed([sentOff], { athletes: [athlete('A9', fields)] }).map(
      row => row.teamId,
    );
  expect(
    [{ teamId: 'C' }, { teamId: null }, { archived: true }].map(teamsListed),
  ).toEqual([['C'], ['A'], []]);
});

test('a ban that was served does not come back after a transfer', () => {
  const scoresOnly = [2, 3].map(day => game(day, 'AB', [], { lineUp: [] }));
  expect(left([sentOff, ...scoresOnly], { teamId: 'C' })).toBe(0);
});

test("a guest's ban is served in their own team's matches", () => {
  const loan = game(1, 'BC', [event('red', 'A9', { teamId: 'B' })]);
  expect(left([loan, game(2, 'BD')])).toBe(2);
  expect(left([loan, game(2, 'BD'), game(3, 'AC', [], out())])).toBe(1);
});

test('a guest from outside the championship serves the ban with the side that they played for', () => {
  expect(left([sentOff, game(2, 'AC'), game(3, 'AD')], { teamId: 'Z' })).toBe(
    0,
  );
});

test('for one match only those played before it count, whenever they were entered', () => {
  const [second, third, fourth] = [2, 3, 4].map(day =>
    game(day, 'AC', [], out()),
  );
  const sheets = [fourth, third, second, sentOff];
  expect(
    [sentOff, second, third, fourth].map(({ match }) => {
      const earlier = playedBefore(
        sheets.map(each => each.match),
        match,
      );
      return left(sheets.filter(each => earlier.includes(each.match)));
    }),
  ).toEqual([0, 2, 1, 0]);
});

test('reading a season in parts gives what reading it whole does', () => {
  const sheets = [
    sentOff,
    game(2, 'AC', cards('yellow')),
    game(3, 'AD', [], out()),
  ];
  const start = readCardRecords(RULES, sheets.slice(0, 2), []);
  expect(readCardRecords(RULES, sheets.slice(2), [], [], start)).toEqual(
    readCardRecords(RULES, sheets, []),
  );
  expect(start.get('A9')).toMatchObject({ yellows: 1, matchesLeft: 2 });
});

describe('on a day with teams of its own', () => {
  const leftAfter = (sheet, place) =>
    readCardRecords(
      RULES,
      [sentOff, sheet],
      [athlete('A9')],
      [
        {
          championshipId: RULES.id,
          day: '2026-03-12',
          places: [
            {
              athleteId: 'A9',
              teamId: 'C',
              out: false,
              at: '2000-01-01T00:00:00Z',
              ...place,
            },
          ],
        },
      ],
    ).get('A9').matchesLeft;

  test("a ban is served in the drawn team's games, and not in the former team's", () => {
    expect(leftAfter(game(2, 'AB'), {})).toBe(2);
    expect(leftAfter(game(2, 'CB'), {})).toBe(1);
  });

  test('a game finished before the athlete was drawn into its team serves nothing', () => {
    expect(leftAfter(game(2, 'CB'), { at: '2099-01-01T00:00:00Z' })).toBe(2);
  });

  test('someone who is out, or drawn on another day, serves with their own team', () => {
    expect(leftAfter(game(2, 'AB'), { out: true })).toBe(1);
    expect(leftAfter(game(3, 'AB'), {})).toBe(1);
  });
});

test('games with one kickoff time count in the order they were entered', () => {
  const first = game(1, 'AC', cards('red'));
  expect(left([game(1, 'AB', [], out()), first])).toBe(1);
});

test("an athlete's season, entered in any order, agrees with a count kept by hand", () => {
  const EVENTS = {
    yellow: ['yellow'],
    red: ['red'],
    twoYellows: ['yellow', 'yellow'],
    yellowAndRed: ['yellow', 'red'],
    played: ['foul'],
    missed: [],
    resting: [],
    cancelled: ['red'],
  };
  const seasons = fc.array(
    fc.tuple(
      fc.constantFrom(...Object.keys(EVENTS), 'missed', 'yellow'),
      fc.nat(),
    ),
    { minLength: 1, maxLength: 18, size: 'max' },
  );
  const settings = fc.record({
    id: fc.constant('season'),
    teamIds: fc.constant(RULES.teamIds),
    redBanMatches: fc.constantFrom(null, 1, 3),
    yellowsPerBan: fc.constantFrom(null, 2, 3),
  });
  fc.assert(
    fc.property(seasons, settings, (weeks, rules) => {
      let yellows = 0;
      let toServe = 0;
      for (const [week] of weeks) {
        if (week === 'missed' && toServe > 0) {
          toServe -= 1;
        }
        if (['red', 'twoYellows', 'yellowAndRed'].includes(week)) {
          toServe += rules.redBanMatches ?? 0;
        }
        if (['yellow', 'yellowAndRed'].includes(week)) {
          yellows += 1;
          toServe += Number(yellows % rules.yellowsPerBan === 0);
        }
      }
      const sheets = weeks
        .map(([week, entered], day) => ({ week, entered, day }))
        .sort((a, b) => a.entered - b.entered)
        .map(({ week, day }) =>
          game(day, week === 'resting' ? 'BC' : 'AB', cards(...EVENTS[week]), {
            ...(week === 'missed' && out()),
            ...(week === 'cancelled' && { status: 'cancelled' }),
          }),
        );
      const record = recordOf(sheets, { rules });
      expect([record?.matchesLeft ?? 0, record?.yellows ?? 0]).toEqual([
        toServe,
        yellows % (rules.yellowsPerBan ?? Infinity),
      ]);
    }),
    { seed: 14, numRuns: 300 },
  );
});
