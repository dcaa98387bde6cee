import { aChampionship, aGroup, aMatch, anAthlete, aTeam } from './records';

/** A group with teams A and B, three athletes each, a championship and a scheduled A v B. */
export const createLeague = async owner => {
  const group = aGroup();
  const [teamA, teamB] = ['A', 'B'].map(name => aTeam(group, { name }));
  const squad = team =>
    [1, 2, 3].map(number =>
      anAthlete(team, { name: team.name + number, number }),
    );
  const athletes = [...squad(teamA), ...squad(teamB)];
  const [a1, a2, a3, b1, b2, b3] = athletes;
  const championship = aChampionship([teamA, teamB]);
  const match = aMatch(championship, teamA, teamB);
  await owner.saveAll({
    groups: [group],
    teams: [teamA, teamB],
    athletes,
    championships: [championship],
    matches: [match],
  });
  return { group, teamA, teamB, a1, a2, a3, b1, b2, b3, championship, match };
};
