import fc from 'fast-check';
import { nextGames, nextKickoff, shuffleTeams } from '../src';

/** `AB 2-1` is finished; `AB` is a fixture; `AB live` and `AB cancelled` are as they say. */
const game = (text, index, day = '2027-03-09') => {
  const [[homeTeamId, awayTeamId], state = 'scheduled'] = text.split(' ');
  const score = state.match(/(\d)-(\d)/);
  return {
    id: `${day} ${index}`,
    homeTeamId,
    awayTeamId,
    kickoff: `${day}T20:${10 + index}:00-03:00`,
    status: score ? 'finished' : state.replace('live', 'in_progress'),
    homeGoals: Number(score?.[1] ?? 0),
    awayGoals: Number(score?.[2] ?? 0),
  };
};

const after = (
  texts,
  { teams = 'ABC', format = 'league', last = -1, otherDays = [] } = {},
) => {
  const games = texts.map((text, index) => game(text, index));
  const { proposed, others } = nextGames(
    games.filter(({ status }) => status === 'finished').at(last),
    { format, teamIds: [...teams], matches: [...otherDays, ...games] },
  );
  const name = next =>
    next.homeTeamId + next.awayTeamId + (next.id ? ` ${next.status}` : '');
  return { proposed: proposed.map(name), others: others.map(name) };
};

describe('the next game', () => {
  test('the winner meets the side that has waited longest', () => {
    expect(after(['AB 0-2'])).toEqual({
      proposed: ['BC'],
      others: ['CA', 'AB'],
    });
    expect(
      after(['AB 1-0', 'AC 0-1', 'CD 3-1'], { teams: 'ABCD' }).proposed,
    ).toEqual(['CB']);
  });

  test('after a draw either side can stay on', () => {
    expect(after(['AB 1-1'])).toEqual({
      proposed: ['AC', 'BC'],
      others: ['AB'],
    });
  });

  test('a winner that a redraw left without athletes does not stay on', () => {
    expect(after(['AB 1-0'], { teams: 'BC' }).proposed).toEqual(['CB']);
  });

  test('two teams play again, with nothing to ask after a draw', () => {
    expect(after(['BA 1-1'], { teams: 'AB' })).toEqual({
      proposed: ['BA'],
      others: [],
    });
  });

  test('neither another day nor a cancelled game counts as a turn', () => {
    const otherDays = [
      game('CA 1-0', 0, '2027-03-02'),
      game('BD', 0, '2027-03-16'),
    ];
    expect(
      after(['CB cancelled', 'AB 1-0'], { teams: 'ABCD', otherDays }).proposed,
    ).toEqual(['AC']);
  });

  test('the day’s next fixture comes first, and one that was skipped last', () => {
    expect(after(['BC', 'AB 1-1', 'CA'])).toEqual({
      proposed: ['CA scheduled'],
      others: ['BC scheduled', 'AB'],
    });
  });

  test('a single round-robin offers only its fixtures', () => {
    const format = 'single_round_robin';
    expect(after(['AB 1-0', 'CA'], { format })).toEqual({
      proposed: ['CA scheduled'],
      others: [],
    });
    expect(after(['AB 1-0'], { format }).proposed).toEqual([]);
  });

  test('a game that another member began is joined, not made twice', () => {
    expect(after(['AB 1-0', 'BC live'])).toEqual({
      proposed: ['BC in_progress'],
      others: [],
    });
  });

  test('a result that later games have followed leads to no new game', () => {
    expect(after(['AB 1-0', 'AC 1-0'], { last: 0 }).proposed).toEqual([]);
  });
});

test.each([
  [
    'is now',
    '2027-03-09T20:00:00-03:00',
    '2027-03-09T23:12:30.400Z',
    '2027-03-09T20:12:00-03:00',
  ],
  [
    'is now, in UTC',
    '2027-03-09T20:00:00.000Z',
    '2027-03-09T20:12:00Z',
    '2027-03-09T20:12:00Z',
  ],
  [
    'is never before a game that was played early',
    '2027-03-09T20:00:00+05:30',
    '2027-03-09T14:00:00Z',
    '2027-03-09T20:00:00+05:30',
  ],
  [
    'stays on its night after midnight',
    '2027-03-09T23:55:00-03:00',
    '2027-03-10T03:06:00Z',
    '2027-03-09T23:55:00-03:00',
  ],
])('the next kickoff %s', (_, previous, now, expected) => {
  expect(nextKickoff(previous, Date.parse(now))).toBe(expected);
});

describe('a shuffle', () => {
  const squad = positions =>
    positions.map((position, index) => ({ id: `a${index}`, position }));

  test('places everyone, evens the numbers and spreads the goalkeepers', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom('GK', 'DEF', null), {
          maxLength: 60,
          size: 'max',
        }),
        fc.integer({ min: 2, max: 8 }),
        fc.infiniteStream(fc.double({ min: 0, max: 1, noNaN: true })),
        (positions, teams, rolls) => {
          const athletes = squad(positions);
          const teamIds = [...'ABCDEFGH'.slice(0, teams)];
          const drawn = shuffleTeams(
            athletes,
            teamIds,
            () => rolls.next().value,
          );
          const keepers = athletes.filter(({ position }) => position === 'GK');
          for (const dealt of [athletes, keepers]) {
            const sizes = teamIds.map(
              teamId =>
                dealt.filter(({ id }) => drawn.get(id) === teamId).length,
            );
            expect(sizes.reduce((a, b) => a + b)).toBe(dealt.length);
            expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThan(2);
          }
        },
      ),
      { seed: 15 },
    );
  });

  test('can give every possible draw', () => {
    let state = 1;
    const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
    const athletes = squad(['GK', null, null]);
    const draws = Array.from({ length: 200 }, () => {
      const drawn = shuffleTeams(athletes, ['A', 'B'], random);
      return athletes.map(({ id }) => drawn.get(id)).join('');
    });
    expect([...new Set(draws)].sort()).toEqual(['AAB', 'ABA', 'BAB', 'BBA']);
  });
});
