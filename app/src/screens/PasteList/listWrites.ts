import type { Team } from '@league/rules';
import { randomId } from '../../device/randomId';
import type { DraftWrite } from '../../store/actions/save';
import { blankTeam, suggestShortName } from '../Team/teamForm';
import type { ListPlan } from './planList';

/** `teamId` is the team that the list put them under. */
export interface NamedAthlete {
  athleteId: string;
  teamId: string | null;
}

/** The new teams and athletes, and everyone whom the list names, in its order. */
export const listWrites = (
  { rows, newTeams }: ListPlan,
  groupId: string,
  teams: readonly Team[],
): { writes: DraftWrite[]; named: NamedAthlete[] } => {
  const writes: DraftWrite[] = [];
  const teamIds = new Map(teams.map(({ id }) => [id, id]));
  const kits: Pick<Team, 'color'>[] = [...teams];
  newTeams.forEach((name, key) => {
    const team = {
      id: randomId(),
      groupId,
      name,
      shortName: suggestShortName(name) || ([...name][0] ?? ''),
      color: blankTeam(kits).color,
    };
    kits.push(team);
    teamIds.set(key, team.id);
    writes.push({ kind: 'teams', record: team });
  });

  const named: NamedAthlete[] = [];
  for (const row of rows) {
    if ('listed' in row) {
      const athleteId = 'athleteId' in row ? row.athleteId : randomId();
      const teamId = teamIds.get(row.listed.teamId ?? '') ?? null;
      named.push({ athleteId, teamId });
      if (row.outcome === 'new') {
        const record = { ...row.listed, id: athleteId, groupId, teamId };
        writes.push({ kind: 'athletes', record });
      }
    }
  }
  return { writes, named };
};
