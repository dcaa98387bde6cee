import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy.js';
import {
  AWARDED_TO,
  computeStandings,
  projectStandings,
  TIEBREAKS,
} from '../src';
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

test('numbers in names sort by value', () => {
  const names = ['Team 10', 'team 2', 'Team 1B', 'Team', 'Team 009', 'Team A'];
  expect(
    computeStandings(teamsOf(names), [], POINTS).map(row => row.teamId),
  ).toEqual(['Team', 'Team 1B', 'team 2', 'Team 009', 'Team 10', 'Team A']);
});

test('each tiebreak order puts another of three level teams first', () => {
  // On 6 points each: A has most wins, B the best goal difference, and C beat both.
  const results = [
    'C 1-0 A',
    'C 1-0 B',
    'A 1-0 D',
    'A 1-0 E',
    'A 1-0 F',
    'B 9-0 D',
  ].map(result);
  const adjustments = [
    { teamId: 'A', points: -3 },
    { teamId: 'B', points: 3 },
  ];
  expect(
    TIEBREAKS.map(tiebreak =>
      order(
        computeStandings(
          teamsOf('ABCDEF'),
          results,
          { ...POINTS, tiebreak },
          adjustments,
        ).slice(0, 3),
      ),
    ),
  ).toEqual(['ACB', 'BAC', 'CBA']);
});

test('an award replaces the recorded score, and to neither side it is two losses', () => {
  const awarded = (text, to, goals = 3) => ({
    ...result(text),
    award: { to, goals },
  });
  const rows = computeStandings(
    teamsOf('ABCDEF'),
    [
      awarded('A 5-1 B', 'away'),
      awarded('C 2-2 D', 'neither'),
      awarded('E 0-0 F', 'home', 0),
    ],
    POINTS,
  );
  expect(
    rows.map(
      r =>
        `${r.teamId} ${r.won}${r.drawn}${r.lost} ${r.goalsFor}-${r.goalsAgainst}`,
    ),
  ).toEqual([
    'B 100 3-0',
    'E 100 0-0',
    'C 001 0-0',
    'D 001 0-0',
    'F 001 0-0',
    'A 001 0-3',
  ]);
});

test('adjustments add up, can take a team below zero, and count in the projected table', () => {
  const live = { ...result('A 1-0 B'), status: 'in_progress' };
  const adjustments = [-4, -2].map(points => ({ teamId: 'A', points }));
  expect(
    projectStandings(teamsOf('AB'), [live], POINTS, live, adjustments),
  ).toMatchObject([
    { teamId: 'B', points: 0, moved: 0 },
    { teamId: 'A', points: -3, won: 1, moved: 0 },
  ]);
});

const NAIVE_STEPS = {
  wins: 'points won goalDifference goalsFor headToHead name',
  goal_difference: 'points goalDifference goalsFor headToHead name',
  head_to_head: 'points headToHead goalDifference goalsFor name',
};

const naiveTable = (names, results, rules, adjustments) => {
  const gamesOf = (team, among) =>
    results
      .filter(r => r.status === 'finished')
      .flatMap(r => [
        [r.homeTeamId, r.awayTeamId, r.homeGoals, r.awayGoals, r.award, 'home'],
        [r.awayTeamId, r.homeTeamId, r.awayGoals, r.homeGoals, r.award, 'away'],
      ])
      .filter(([who, opponent]) => who === team && among.includes(opponent))
      .map(([, , us, them, award, side]) => {
        if (!award) {
          return {
            us,
            them,
            as: ['Loss', 'Draw', 'Win'][Math.sign(us - them) + 1],
          };
        }
        return award.to === side
          ? { us: award.goals, them: 0, as: 'Win' }
          : {
              us: 0,
              them: award.to === 'neither' ? 0 : award.goals,
              as: 'Loss',
            };
      });
  const matchPoints = (team, among) =>
    sumBy(gamesOf(team, among), game => rules[`pts${game.as}`]);
  const rows = names.map(teamId => {
    const games = gamesOf(teamId, names);
    const count = as => games.filter(game => game.as === as).length;
    return {
      teamId,
      played: games.length,
      won: count('Win'),
      drawn: count('Draw'),
      lost: count('Loss'),
      goalsFor: sumBy(games, 'us'),
      goalsAgainst: sumBy(games, 'them'),
      goalDifference: sumBy(games, 'us') - sumBy(games, 'them'),
      points:
        matchPoints(teamId, names) +
        sumBy(
          adjustments.filter(each => each.teamId === teamId),
          'points',
        ),
    };
  });
  const steps = NAIVE_STEPS[rules.tiebreak].split(' ');
  const earlier = steps.slice(0, steps.indexOf('headToHead'));
  const figure = (row, step) => {
    if (step === 'headToHead') {
      const level = rows.filter(other =>
        earlier.every(key => other[key] === row[key]),
      );
      return matchPoints(
        row.teamId,
        level.map(other => other.teamId),
      );
    }
    return step === 'name' ? -row.teamId.charCodeAt(0) : row[step];
  };
  const decider = (a, b) =>
    steps.find(step => figure(a, step) !== figure(b, step));
  return [...rows]
    .sort((a, b) => figure(b, decider(a, b)) - figure(a, decider(a, b)))
    .map((row, index, sorted) => {
      const below = sorted[index + 1];
      return {
        ...row,
        position: index + 1,
        aheadOn: below?.points === row.points ? decider(row, below) : null,
      };
    });
};

test.each(TIEBREAKS)(
  'ranked by %s, tie-heavy leagues with awards and adjustments agree with a naive reference',
  tiebreak => {
    const names = [...'FBDACE'];
    const goals = fc.integer({ min: 0, max: 1 });
    const awards = fc.record({
      to: fc.constantFrom(...AWARDED_TO),
      goals: fc.nat(3),
    });
    const results = fc.array(
      fc
        .tuple(
          fc.shuffledSubarray(names, { minLength: 2, maxLength: 2 }),
          goals,
          goals,
          awards,
          fc.nat(9),
          fc.nat(4),
        )
        .map(([[home, away], h, a, award, finishes, isPlayed]) => ({
          ...result(`${home} ${h}-${a} ${away}`),
          status: finishes ? 'finished' : 'in_progress',
          award: isPlayed ? null : award,
        })),
      { maxLength: 14, size: 'max' },
    );
    const schemes = fc.constantFrom(
      POINTS,
      { ptsWin: 2, ptsDraw: 1, ptsLoss: 0 },
      { ptsWin: 3, ptsDraw: 2, ptsLoss: 1 },
    );
    const adjustments = fc.array(
      fc.record({
        teamId: fc.constantFrom(...names),
        points: fc.integer({ min: -3, max: 3 }),
      }),
      { maxLength: 3 },
    );
    const deciders = new Set();
    fc.assert(
      fc.property(results, schemes, adjustments, (played, scheme, changes) => {
        const rules = { ...scheme, tiebreak };
        const rows = computeStandings(teamsOf(names), played, rules, changes);
        rows.forEach(row => deciders.add(row.aheadOn ?? 'points'));
        expect(rows).toEqual(naiveTable(names, played, rules, changes));
      }),
      { seed: 1994, numRuns: 700 },
    );
    expect(deciders).toEqual(new Set(NAIVE_STEPS[tiebreak].split(' ')));
  },
);
