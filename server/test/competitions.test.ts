import { LIMITS, totalsByAthlete } from '@league/rules';
import {
  competitionFiles,
  readCompetition,
  replayCompetition,
} from './support/competitions';
import { serverForTests } from './support/server';

const CATEGORIES = {
  goals: 'scorers',
  assists: 'assists',
  yellow: 'yellow',
  red: 'red',
};

const server = serverForTests();

/** The ranking that these counts should give, by athlete id. */
const rankingOf = counts => {
  const all = Object.values(counts);
  return Object.fromEntries(
    Object.entries(counts)
      .map(([id, count]) => [
        id,
        { count, rank: 1 + all.filter(other => other > count).length },
      ])
      .filter(([, { count, rank }]) => count > 0 && rank <= LIMITS.rankingRows),
  );
};

if (competitionFiles.length === 0) {
  // eslint-disable-next-line jest/no-disabled-tests
  test.skip('real competitions (their folder is absent)', () => {});
}

for (const name of competitionFiles) {
  test(`${name}, replayed through the API, gives what was published`, async () => {
    const file = readCompetition(name);
    const owner = await server.signUp();
    const { group, teams, athletes, championships } = await replayCompetition(
      owner,
      file,
    );
    const pulled = await owner.pull();
    const matches = Object.fromEntries(
      pulled.matches.map(match => [match.id, match]),
    );

    for (const { id, source, scores } of championships) {
      expect(matches).toMatchObject(scores);
      const { rows } = await owner.must(
        'GET',
        `/championships/${id}/standings`,
      );
      expect(rows).toEqual(
        source.expected.table.map(({ team, ...row }) => ({
          ...row,
          teamId: teams[team].id,
        })),
      );
    }

    // A ranking shows only the top of one scope, so whole totals are read from the pull.
    const totals = totalsByAthlete(
      pulled.matches.map(match => ({
        match,
        events: pulled.events.filter(event => event.matchId === match.id),
        attendance: [],
      })),
    );
    const years = new Set(
      pulled.matches.map(match => match.kickoff.slice(0, 4)),
    );
    const wholeFile =
      championships.length === 1
        ? `championshipId=${championships[0].id}`
        : years.size === 1 && `year=${[...years][0]}`;

    for (const [total, category] of Object.entries(CATEGORIES)) {
      if (!file.expectedTotals[total]) {
        continue;
      }
      const published = Object.fromEntries(
        Object.entries(file.expectedTotals[total]).map(([key, count]) => [
          athletes[key].id,
          count,
        ]),
      );
      const counted = [...totals].map(([id, each]) => [id, each[category]]);
      expect(Object.fromEntries(counted.filter(([, count]) => count))).toEqual(
        published,
      );
      if (wholeFile) {
        const { rows } = await owner.must(
          'GET',
          `/groups/${group.id}/rankings?category=${category}&${wholeFile}`,
        );
        expect(
          Object.fromEntries(
            rows.map(({ athleteId, ...row }) => [athleteId, row]),
          ),
        ).toEqual(rankingOf(published));
      }
    }
  }, 300_000);
}
