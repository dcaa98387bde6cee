import {
  aChampionship,
  aGroup,
  aMatch,
  anEvent,
  aTeam,
  edited,
} from '../support';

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
