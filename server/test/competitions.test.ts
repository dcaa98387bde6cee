import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS, totalsByAthlete } from '@league/rules';
import {
  aChampionship,
  aGroup,
  aMatch,
  anAthlete,
  anEvent,
  aTeam,
  edited,
} from './support/records';
import { serverForTests } from './support/server';

const folder = join(__dirname, '../../../shared/competitions');
const files = existsSync(folder)
  ? readdirSync(folder).filter(name => name.endsWith('.json'))
  : [];

const CATEGORIES = {
  goals: 'scorers',
  assists: 'assists',
  yellow: 'yellow',
  red: 'red',
};

const server = serverForTests();

const byKey = (items, build) =>
  Object.fromEntries(items.map(item => [item.key, build(item)]));

/** Enters a file as a person would: one request for each event. */
const replay = async (owner, file) => {
  const group = await owner.save('groups', aGroup());
  const teams = byKey(file.teams, ({ name, shortName }) =>
    aTeam(group, { name, shortName }),
  );
  const athletes = byKey(file.athletes, ({ name, team }) =>
    anAthlete(teams[team], { name }),
  );
  await owner.saveAll({
    teams: Object.values(teams),
    athletes: Object.values(athletes),
  });

  const championships = [];
  for (const source of file.championships) {
    const { name, year, points } = source;
    const championship = await owner.save(
      'championships',
      aChampionship(
        source.teams.map(key => teams[key]),
        {
          name,
          year,
          ptsWin: points.win,
          ptsDraw: points.draw,
          ptsLoss: points.loss,
        },
      ),
    );
    const scores = {};
    for (const { home, away, kickoff, events, expected } of source.matches) {
      const match = await owner.save(
        'matches',
        aMatch(championship, teams[home], teams[away], { kickoff }),
      );
      const ids = {};
      for (const { key, type, team, athlete, minute, goal } of events) {
        const event = anEvent(match, type, teams[team], {
          athleteId: athletes[athlete]?.id,
          minute,
          relatedEventId: ids[goal],
        });
        ids[key] = (await owner.save('events', event)).id;
      }
      await owner.save('matches', edited(match, { status: 'finished' }));
      scores[match.id] = { ...expected, status: 'finished' };
    }
    championships.push({ id: championship.id, source, scores });
  }
  return { group, teams, athletes, championships };
};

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

if (files.length === 0) {
  test.skip('real competitions (their folder is absent)', () => {});
}

for (const name of files) {
  test(`${name}, replayed through the API, gives what was published`, async () => {
    const file = JSON.parse(readFileSync(join(folder, name), 'utf8'));
    const owner = await server.signUp();
    const { group, teams, athletes, championships } = await replay(owner, file);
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
