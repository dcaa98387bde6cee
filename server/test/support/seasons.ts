// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  aChampionship,
  aGroup,
  aMatch,
  anAdjustment,
  anEvent,
  aTeam,
  edited,
} from './records';

const folder = join(__dirname, '../../../../shared/tables');

/** Real seasons with their published tables. Empty where their folder is absent. */
export const publishedSeasons = (existsSync(folder) ? readdirSync(folder) : [])
  .filter(name => name.endsWith('.json'))
  .map(name => JSON.parse(readFileSync(join(folder, name), 'utf8')));

const COLORS = ['#EF4444', '#38BDF8', '#FACC15', '#22C55E', '#000000'];

/** A championship of these teams. A result is `[home, away, home goals, away goals]`, by name. */
export const seedSeason = async (owner, names, results, fields = {}) => {
  const group = aGroup();
  const teams = names.map((name, index) =>
    aTeam(group, { name, color: COLORS[index % COLORS.length] }),
  );
  const named = Object.fromEntries(teams.map(team => [team.name, team]));
  const championship = aChampionship(teams, fields);
  const matches = results.map(([home, away]) =>
    aMatch(championship, named[home], named[away]),
  );
  const events = results.flatMap(([home, away, homeGoals, awayGoals], index) =>
    [...Array(homeGoals).fill(home), ...Array(awayGoals).fill(away)].map(name =>
      anEvent(matches[index], 'goal', named[name]),
    ),
  );
  await owner.saveAll({
    groups: [group],
    teams,
    championships: [championship],
    matches,
    events,
  });
  await owner.saveAll({
    matches: matches.map(match => edited(match, { status: 'finished' })),
  });
  return { group, named, championship, matches };
};

export const seedPublishedSeason = async (
  owner,
  { table, results, tiebreak },
) => {
  const season = await seedSeason(
    owner,
    table.map(row => row.team).sort(),
    results,
    { tiebreak },
  );
  await owner.saveAll({
    adjustments: table
      .filter(row => row.adjustment)
      .map(({ team, adjustment }) =>
        anAdjustment(season.championship, season.named[team], {
          points: adjustment,
        }),
      ),
  });
  return season;
};
