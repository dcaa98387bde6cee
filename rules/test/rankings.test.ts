import {
  countsInScope,
  defaultPlaces,
  rankAthletes,
  readCareer,
  readLineUp,
  readMatchDay,
  totalsByAthlete,
} from '../src';
import {
  assist,
  athlete,
  changed,
  event,
  finished,
  mark,
  sheet,
} from './builders';

const ranking = (category, sheets) => {
  const totals = totalsByAthlete(sheets);
  return rankAthletes(
    category,
    totals,
    [...totals.keys()].map(id => athlete(id)),
  ).map(row => `${row.rank} ${row.athleteId} ${row.count}`);
};
const goals = (who, count) =>
  Array.from({ length: count }, () => event('goal', who));
const places = (...ids) =>
  ids.map(athleteId => ({ athleteId, teamId: athleteId[0] }));

test('unfinished and cancelled matches list no scorer', () => {
  expect(
    ranking('scorers', [
      sheet(goals('A9', 1)),
      sheet(goals('A9', 2), { status: 'cancelled' }),
      finished(),
    ]),
  ).toEqual([]);
});

test('an own goal is not a goal for its maker', () => {
  const match = finished([event('goal', 'B4'), event('own_goal', 'B4')]);
  expect(match.match).toMatchObject({ homeGoals: 1, awayGoals: 1 });
  expect(ranking('scorers', [match])).toEqual(['1 B4 1']);
});

test('a corrected goal moves to its scorer', () => {
  expect(
    ranking('scorers', [
      finished([changed(event('goal', 'A9'), { athleteId: 'A7' })]),
    ]),
  ).toEqual(['1 A7 1']);
});

test('a career follows an athlete across teams and years', () => {
  const first = finished(goals('A9', 2));
  const second = finished([event('goal', 'A9', { teamId: 'B' })], {
    kickoff: '2027-01-02T10:00:00Z',
  });
  const { totals, years } = readCareer('A9', [
    first,
    second,
    finished([], { kickoff: '2020-01-02T10:00:00Z' }),
  ]);
  expect(totals).toMatchObject({ scorers: 3, played: 2 });
  expect(years).toMatchObject([
    { year: 2027, scorers: 1 },
    { year: 2026, scorers: 2 },
  ]);
  expect(
    readLineUp(first, [{ athleteId: 'A9', teamId: 'B' }]).get('A9').teamId,
  ).toBe('A');
});

test('a match counts in the year where it was played', () => {
  const { match } = finished([], { kickoff: '2026-12-31T22:00:00-03:00' });
  expect([2026, 2027].map(year => countsInScope(match, { year }))).toEqual([
    true,
    false,
  ]);
  expect(
    ['season', 'other'].map(championshipId =>
      countsInScope(match, { championshipId }),
    ),
  ).toEqual([true, false]);
});

test('a later signing is in no finished match', () => {
  const roster = [
    athlete('A1'),
    athlete('A2'),
    athlete('A3', { archived: true }),
    athlete('C1'),
  ];
  const defaults = defaultPlaces(sheet(), roster, readMatchDay(undefined, []));
  expect([...readLineUp(sheet(), defaults).keys()]).toEqual(['A1', 'A2']);
  expect([
    ...readLineUp(finished([], { lineUp: places('A1') }), defaults).keys(),
  ]).toEqual(['A1']);
});

test('a mark beats the default, an event beats an absence, and taking off is no absence', () => {
  const match = finished([event('foul', 'A4')], {
    attendance: [
      mark('A3', { present: false }),
      mark('A4', { present: false }),
      mark('A5', { present: false, deleted: true }),
    ],
    lineUp: places('A2', 'A3', 'A4', 'A5'),
  });
  expect(ranking('absences', [match])).toEqual(['1 A3 1']);
  expect(
    ['A2', 'A3', 'A4', 'A5'].map(id => readCareer(id, [match]).totals.played),
  ).toEqual([1, 0, 1, 0]);
});

test('two marks on one day of a championship are one absence', () => {
  const missed = (kickoff, fields = {}) =>
    finished([], {
      kickoff,
      attendance: [mark('A3', { present: false })],
      ...fields,
    });
  const night = [
    missed('2026-05-05T20:00:00-03:00'),
    missed('2026-05-05T21:10:00-03:00'),
  ];
  expect(ranking('absences', night)).toEqual(['1 A3 1']);
  expect(readCareer('A3', night).totals.absences).toBe(1);
  expect(
    ranking('absences', [
      ...night,
      missed('2026-05-05T10:00:00-03:00', { championshipId: 'cup' }),
      missed('2026-05-06T20:00:00-03:00'),
    ]),
  ).toEqual(['1 A3 3']);
});

test('each category counts its own events, and unknown athletes none', () => {
  const goal = event('goal', 'A');
  const match = finished([
    goal,
    assist('A7', goal),
    event('save', 'B1'),
    event('foul', 'B2'),
    event('yellow', 'B3'),
    event('yellow', 'B3'),
  ]);
  expect(
    ['scorers', 'assists', 'saves', 'fouls', 'yellow', 'red'].map(category =>
      ranking(category, [match]),
    ),
  ).toEqual([[], ['1 A7 1'], ['1 B1 1'], ['1 B2 1'], ['1 B3 2'], ['1 B3 1']]);
});

test('ties share a rank', () => {
  const match = finished([
    ...goals('A4', 1),
    ...goals('A3', 2),
    ...goals('A2', 2),
    ...goals('A1', 3),
  ]);
  expect(ranking('scorers', [match])).toEqual([
    '1 A1 3',
    '2 A2 2',
    '2 A3 2',
    '4 A4 1',
  ]);
});

test('everyone tied with the 50th is shown, and nobody below', () => {
  const events = Array.from({ length: 60 }, (_, i) =>
    goals(`A${i}`, i < 49 ? 3 : i < 55 ? 2 : 1),
  ).flat();
  const rows = ranking('scorers', [finished(events)]);
  expect(rows).toHaveLength(55);
  expect(rows[54]).toBe('50 A54 2');
});

test('an overturned match keeps its appearances, cards and absences, and credits no goal', () => {
  const goal = event('goal', 'A9');
  const totals = totalsByAthlete([
    finished(
      [
        goal,
        assist('A7', goal),
        event('own_goal', 'B2'),
        event('yellow', 'B2'),
      ],
      {
        award: { to: 'away', goals: 3 },
        attendance: [mark('A3', { present: false })],
        lineUp: places('B1'),
      },
    ),
  ]);
  expect(Object.fromEntries(totals)).toMatchObject({
    A9: { played: 1, scorers: 0 },
    A7: { played: 1, assists: 0 },
    A3: { played: 0, absences: 1 },
    B1: { played: 1 },
    B2: { ownGoals: 0, yellow: 1 },
  });
});

test('a walkover gives nobody an appearance, and keeps the absences that were marked', () => {
  const totals = totalsByAthlete([
    finished([], {
      award: { to: 'home', goals: 3 },
      attendance: [mark('B3', { present: false })],
      lineUp: places('A1', 'B1'),
    }),
  ]);
  expect([...totals]).toMatchObject([['B3', { played: 0, absences: 1 }]]);
});

test('an athlete stands under the team that they last played for, in any order of matches', () => {
  const on = month => ({ kickoff: `2026-0${month}-01T10:00:00Z` });
  const absent = who => mark(who, { teamId: 'A', present: false });
  const sheets = [
    finished(goals('A9', 1), on(1)),
    finished([event('foul', 'A9', { teamId: 'B' })], on(2)),
    finished([], { ...on(3), attendance: [absent('A9'), absent('B5')] }),
  ];
  for (const order of [sheets, [...sheets].reverse()]) {
    expect(Object.fromEntries(totalsByAthlete(order))).toMatchObject({
      A9: { teamId: 'B' },
      B5: { teamId: 'A' },
    });
  }
});
