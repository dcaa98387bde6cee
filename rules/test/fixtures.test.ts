import fc from 'fast-check';
import { missingRounds } from '../src';

const SEEDED = { seed: 15, numRuns: 300 };
const SIZES = Array.from({ length: 23 }, (_, index) => index + 2);

const teamsOf = count => Array.from({ length: count }, (_, at) => `t${at}`);
const game = (homeTeamId, awayTeamId, status = 'finished') => ({
  homeTeamId,
  awayTeamId,
  status,
});
const sides = match => [match.homeTeamId, match.awayTeamId];
const pair = match => sides(match).sort().join();
const allPairs = teams =>
  teams.flatMap((a, at) => teams.slice(at + 1).map(b => game(a, b)));
const homeSurplus = (team, games) =>
  games.filter(match => match.homeTeamId === team).length -
  games.filter(match => match.awayTeamId === team).length;
const worstSurplus = (teams, games) =>
  Math.max(...teams.map(team => Math.abs(homeSurplus(team, games))));

const expectNobodyTwice = rounds =>
  expect(
    rounds.filter(
      round => new Set(round.flatMap(sides)).size !== round.length * 2,
    ),
  ).toEqual([]);

const shuffledTeams = fc
  .integer({ min: 2, max: 24 })
  .chain(count => fc.shuffledSubarray(teamsOf(count), { minLength: count }));

/** Part of a leg that could be even: each team hosts the half of the others that follows it. */
const partOfEvenLeg = shuffledTeams.chain(teams =>
  fc.record({
    teams: fc.constant([...teams].sort()),
    played: fc.shuffledSubarray(
      allPairs(teams).map(({ homeTeamId: a, awayTeamId: b }) =>
        teams.indexOf(b) - teams.indexOf(a) <= teams.length / 2
          ? game(a, b)
          : game(b, a),
      ),
      { size: 'max' },
    ),
  }),
);

const anyHistory = shuffledTeams.chain(teams =>
  fc.record({
    teams: fc.constant(teams),
    legs: fc.constantFrom(1, 2),
    matches: fc.array(
      fc
        .tuple(
          fc.shuffledSubarray(teams, { minLength: 2, maxLength: 2 }),
          fc.constantFrom('finished', 'in_progress', 'scheduled', 'cancelled'),
        )
        .map(([[home, away], status]) => game(home, away, status)),
      { maxLength: teams.length * 6, size: 'max' },
    ),
  }),
);

test.each(SIZES)('a new season of %i teams has full, even rounds', count => {
  const teams = teamsOf(count);
  const rounds = missingRounds(teams, [], 2);
  const perLeg = count % 2 ? count : count - 1;
  const [first, second] = [rounds.slice(0, perLeg), rounds.slice(perLeg)];

  expect(rounds.map(round => round.length)).toEqual(
    Array(perLeg * 2).fill(Math.floor(count / 2)),
  );
  expectNobodyTwice(rounds);
  expect(first.flat().map(pair).sort()).toEqual(
    allPairs(teams).map(pair).sort(),
  );
  expect(second.flat().map(sides)).toEqual(
    first.flat().map(match => sides(match).reverse()),
  );
  expect(worstSurplus(teams, first.flat())).toBe(count % 2 ? 0 : 1);
  expect(missingRounds(teams, [], 1)).toEqual(first);
  for (const team of teams) {
    const grounds = first
      .flat()
      .filter(match => sides(match).includes(team))
      .map(match => (match.homeTeamId === team ? 'H' : 'A'));
    expect(grounds.join('')).not.toMatch(/HHH|AAA/);
  }
});

test('whatever was played, just the missing meetings are added, and only once', () =>
  fc.assert(
    fc.property(anyHistory, ({ teams, legs, matches }) => {
      const rounds = missingRounds(teams, matches, legs);
      const added = rounds.flat();
      const counted = matches.filter(match => match.status !== 'cancelled');
      const byPair = games => {
        const map = new Map(allPairs(teams).map(one => [pair(one), []]));
        games.forEach(match => map.get(pair(match)).push(match));
        return map;
      };
      const before = byPair(counted);

      expectNobodyTwice(rounds);
      const wrong = [...byPair([...counted, ...added])].filter(([key, all]) => {
        const had = before.get(key).length;
        const sameGround = had < 2 && all[1]?.homeTeamId === all[0].homeTeamId;
        return all.length !== Math.max(had, legs) || sameGround;
      });
      expect(wrong).toEqual([]);
      expect(missingRounds(teams, [...matches, ...added], legs)).toEqual([]);
    }),
    SEEDED,
  ));

test('with the matches already played, home and away differ by one at most in each leg', () =>
  fc.assert(
    fc.property(partOfEvenLeg, ({ teams, played }) => {
      const once = missingRounds(teams, played, 1).flat();
      const secondLeg = missingRounds(teams, played, 2)
        .flat()
        .slice(once.length);

      expect(worstSurplus(teams, [...played, ...once])).toBeLessThan(2);
      expect(secondLeg).toHaveLength(allPairs(teams).length);
      expect(worstSurplus(teams, secondLeg)).toBeLessThan(2);
    }),
    SEEDED,
  ));

test('weeks that were paired by hand come off the length of the season', () =>
  fc.assert(
    fc.property(shuffledTeams, fc.nat(3), (byHand, weeks) => {
      const whole = missingRounds(byHand, [], 1);
      const played = whole.slice(0, weeks).flat();

      expect(missingRounds([...byHand].sort(), played, 1)).toHaveLength(
        Math.max(whole.length - weeks, 0),
      );
    }),
    SEEDED,
  ));

test('a team that has had too many home games plays the rest away', () => {
  const played = ['t1', 't2', 't3', 't4'].map(guest => game('t0', guest));
  const added = missingRounds(teamsOf(7), played, 1).flat();

  expect(homeSurplus('t0', added)).toBe(-2);
});
