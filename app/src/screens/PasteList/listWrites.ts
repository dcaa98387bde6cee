import type { Team } from '@league/rules';
import type { CommonId } from '../../store/actions/commonIds';
import type { DraftWrite } from '../../store/actions/save';
import { suggestColor, suggestShortName } from '../Team/teamForm';
import { nameKey } from './nameKey';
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
  commonId: CommonId,
): { writes: DraftWrite[]; named: NamedAthlete[] } => {
  const writes: DraftWrite[] = [];
  const teamIds = new Map(teams.map(({ id }) => [id, id]));
  const kits: Pick<Team, 'color'>[] = [...teams];
  newTeams.forEach((name, key) => {
    const team = {
      ...commonId('teams', groupId, key),
      groupId,
      name,
      shortName: suggestShortName(name) || ([...name][0] ?? ''),
      color: suggestColor(name, kits),
    };
    kits.push(team);
    teamIds.set(key, team.id);
    writes.push({ kind: 'teams', record: team });
  });

  const named: NamedAthlete[] = [];
  for (const row of rows) {
    if ('listed' in row) {
      const { name, number } = row.listed;
      const teamId = teamIds.get(row.listed.teamId ?? '') ?? null;
      if (row.outcome === 'found') {
        named.push({ athleteId: row.athleteId, teamId });
      } else {
        const record = {
          ...row.listed,
          ...commonId('athletes', groupId, nameKey(name), teamId, number),
          groupId,
          teamId,
        };
        named.push({ athleteId: record.id, teamId });
        writes.push({ kind: 'athletes', record });
      }
    }
  }
  return { writes, named };
};
