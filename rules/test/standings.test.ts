import fc from 'fast-check';
import { computeStandings, projectStandings } from '../src';
import { POINTS } from './builders';

const teamsOf = names => [...names].map(name => ({ id: name, name }));

const result = text => {
  const [, homeTeamId, homeGoals, awayGoals, awayTeamId] =
    /(\w) (\d+)-(\d+) (\w)/.exec(text);
  return {
    id: text,
    homeTeamId,
    awayTeamId,
    homeGoals: +homeGoals,
    awayGoals: +awayGoals,
    status: 'finished',
  };
};

const table = (names, results) =>
  computeStandings(teamsOf(names), results.split(', ').map(result), POINTS);
const order = rows => rows.map(row => row.teamId).join('');

test('head-to-head is a mini-table of exactly the level teams', () => {
  const rows = table(
    'ABCDE',
    'C 1-0 A, C 1-0 B, B 1-0 A, B 1-0 D, A 1-0 D, A 1-0 E, D 1-0 C, E 1-0 B, E 1-0 C',
  );
  expect(order(rows)).toBe('ECBAD');
  expect(rows.map(row => row.aheadOn)).toEqual([
    'goalDifference',
    'headToHead',
    'headToHead',
    null,
    null,
  ]);
});

test('goal difference comes before head-to-head', () => {
  expect(order(table('ABC', 'B 1-0 A, A 4-0 C'))).toBe('ABC');
});

test('wins come before goal difference', () => {
  const rows = table(
    'ABCDE',
    'A 1-0 C, A 0-5 D, A 0-5 E, B 0-0 C, B 0-0 D, B 0-0 E',
  );
  expect(rows.slice(2, 4)).toMatchObject([
    { teamId: 'A', points: 3, goalDifference: -9, aheadOn: 'won' },
    { teamId: 'B', points: 3, goalDifference: 0 },
  ]);
});

test('a circle of wins goes by name', () => {
  const rows = table('CBA', 'A 1-0 B, B 1-0 C, C 1-0 A');
  expect(order(rows)).toBe('ABC');
  expect(rows[0].aheadOn).toBe('name');
});

test('names sort without case or accents', () => {
  const rows = computeStandings(
    teamsOf(['Zebra', 'bravo', 'Águia', 'Øster']),
    [],
    POINTS,
  );
  expect(rows.map(row => row.teamId)).toEqual([
    'Águia',
    'bravo',
    'Øster',
    'Zebra',
  ]);
});

test('only finished matches count', () => {
  const results = [
    { ...result('A 0-0 B'), status: 'scheduled' },
    { ...result('A 2-0 B'), status: 'cancelled' },
    { ...result('A 3-0 B'), status: 'in_progress' },
    result('A 0-0 B'),
  ];
  const each = { played: 1, points: 1, goalsFor: 0 };
  expect(computeStandings(teamsOf('AB'), results, POINTS)).toMatchObject([
    each,
    each,
  ]);
});

test('the projected table counts the open match once and says who moves', () => {
  const live = { ...result('C 2-0 B'), status: 'in_progress' };
  for (const stored of [live, { ...live, status: 'finished' }]) {
    const rows = projectStandings(
      teamsOf('ABC'),
      [result('A 1-0 C'), stored],
      POINTS,
      live,
    );
    expect(rows.map(row => [row.teamId, row.played, row.moved])).toEqual([
      ['C', 2, 2],
      ['A', 1, -1],
      ['B', 1, -1],
    ]);
  }
});

const naiveTable = (names, results, scheme) => {
  const record = (team, among) => {
    const games = results
      .filter(
        r =>
          r.status === 'finished' &&
          among.includes(r.homeTeamId) &&
          among.includes(r.awayTeamId),
      )
      .flatMap(r => [
        [r.homeTeamId, r.homeGoals, r.awayGoals],
        [r.awayTeamId, r.awayGoals, r.homeGoals],
      ])
      .filter(([who]) => who === team);
    const sum = value =>
      games.reduce((total, [, us, them]) => total + value(us, them), 0);
    return [
      sum((us, them) =>
        us > them
          ? scheme.ptsWin
          : us === them
            ? scheme.ptsDraw
            : scheme.ptsLoss,
      ),
      sum((us, them) => Number(us > them)),
      sum((us, them) => us - them),
      sum(us => us),
    ];
  };
  const key = team => {
    const own = record(team, names);
    const level = names.filter(
      other => String(record(other, names)) === String(own),
    );
    return [...own, record(team, level)[0], -team.charCodeAt(0)];
  };
  return names
    .map(team => ({ team, key: key(team) }))
    .sort((a, b) => a.key.map((value, i) => b.key[i] - value).find(Boolean))
    .map(({ team, key: figures }) => [team, ...figures.slice(0, 4)]);
};

test('the table agrees with a naive reference on tie-heavy leagues, and its goals balance', () => {
  const names = [...'FBDACE'];
  const goals = fc.integer({ min: 0, max: 1 });
  const results = fc.array(
    fc
      .tuple(
        fc.shuffledSubarray(names, { minLength: 2, maxLength: 2 }),
        goals,
        goals,
        fc.nat(9),
      )
      .map(([[home, away], h, a, roll]) => ({
        ...result(`${home} ${h}-${a} ${away}`),
        status: roll ? 'finished' : 'in_progress',
      })),
    { maxLength: 14, size: 'max' },
  );
  const schemes = fc.constantFrom(
    POINTS,
    { ptsWin: 2, ptsDraw: 1, ptsLoss: 0 },
    { ptsWin: 3, ptsDraw: 2, ptsLoss: 1 },
  );
  const tiebreaks = new Set();
  fc.assert(
    fc.property(results, schemes, (played, scheme) => {
      const rows = computeStandings(teamsOf(names), played, scheme);
      rows.forEach(row => tiebreaks.add(row.aheadOn));
      expect(
        rows.map(r => [
          r.teamId,
          r.points,
          r.won,
          r.goalDifference,
          r.goalsFor,
        ]),
      ).toEqual(naiveTable(names, played, scheme));
      expect(
        rows.reduce((sum, row) => sum + row.goalsFor - row.goalsAgainst, 0),
      ).toBe(0);
    }),
    { seed: 1994, numRuns: 1500 },
  );
  expect(tiebreaks).toEqual(
    new Set([null, 'won', 'goalDifference', 'goalsFor', 'headToHead', 'name']),
  );
});
