import { dotted } from '@league/cards';
import type { Athlete, Team } from '@league/rules';
import { commonTexts } from '../../texts/common';
import { pasteTexts as texts } from '../../texts/pasteList';
import { checkEntry } from './checkEntry';
import { findAthletes, type Listed } from './findAthletes';
import { nameKey } from './nameKey';
import { readList } from './reading/readList';
import type { Numbering } from './reading/rows';

export interface ListContext {
  athletes: readonly Athlete[];
  teams: readonly Team[];
  /** How many teams may be created, and what to say of one more. */
  teamRoom: number;
  noTeamRoom: string;
}

/** A row of the preview. */
export type PlannedRow = { title: string; detail: string } & (
  | { outcome: 'heading' | 'problem' }
  | { outcome: 'new'; listed: Listed }
  | { outcome: 'found'; listed: Listed; athleteId: string }
);

export interface ListPlan {
  rows: PlannedRow[];
  /** The names of the teams to create, by what rows have as their `teamId` meanwhile. */
  newTeams: Map<string, string>;
  numbering?: Numbering;
  /** Why none of the list can be used. */
  refusal?: string;
}

interface CheckedRow {
  source: string;
  team: string;
  listed: Listed;
}

const problem = (title: string, detail: string): PlannedRow => ({
  outcome: 'problem',
  title,
  detail,
});

/** What pasting this text would do. `chosen` overrules the guess at what its numbers are. */
export const planList = (
  text: string,
  { athletes, teams, teamRoom, noTeamRoom }: ListContext,
  chosen?: Numbering,
): ListPlan => {
  const teamNames = new Map(teams.map(team => [team.id, team.name]));
  // Of two teams with one name, the later entry wins: the one that is not archived.
  const teamIds = new Map(
    [...teams]
      .sort((a, b) => Number(b.archived) - Number(a.archived))
      .map(team => [nameKey(team.name), team.id]),
  );
  const newTeams = new Map<string, string>();
  const reading = readList(text, name => teamIds.has(nameKey(name)));
  if ('refusal' in reading) {
    return { rows: [], newTeams, refusal: reading.refusal };
  }
  const numbering = reading.numbering && (chosen ?? reading.numbering);

  const checked = reading.rows.map((row): PlannedRow | CheckedRow => {
    if (row.kind === 'heading') {
      const detail = row.note ?? texts.heading;
      return { outcome: 'heading', title: row.source, detail };
    }
    const result =
      row.kind === 'entry' ? checkEntry(row.entry, numbering) : row;
    if ('cause' in result) {
      return problem(row.source, result.cause);
    }
    const { details, team } = result;
    const teamId = team ? (teamIds.get(nameKey(team)) ?? nameKey(team)) : null;
    return { source: row.source, team, listed: { ...details, teamId } };
  });
  const findings = findAthletes(
    checked.flatMap(row => ('source' in row ? row.listed : [])),
    athletes,
  );

  const asFound = (listed: Listed, athlete: Athlete): PlannedRow => {
    const ownTeam = teamNames.get(athlete.teamId ?? '');
    const staysPut =
      ownTeam && listed.teamId && listed.teamId !== athlete.teamId;
    return {
      outcome: 'found',
      listed,
      athleteId: athlete.id,
      title: athlete.name,
      detail: staysPut
        ? texts.causes.otherTeam(ownTeam)
        : dotted(texts.found, athlete.archived && commonTexts.archived),
    };
  };

  const asNew = ({ listed, source, team }: CheckedRow): PlannedRow => {
    const { name, nickname, number, position, birthYear, teamId } = listed;
    if (teamId && !teamNames.has(teamId) && !newTeams.has(teamId)) {
      if (newTeams.size >= teamRoom) {
        return problem(source, noTeamRoom);
      }
      newTeams.set(teamId, team);
    }
    const detail = dotted(
      nickname && `“${nickname}”`,
      number !== null && texts.number(number),
      position,
      birthYear?.toString(),
      teamId &&
        (teamNames.get(teamId) ?? texts.newTeam(newTeams.get(teamId) ?? team)),
    );
    return { outcome: 'new', listed, title: name, detail };
  };

  const rows = checked.map((row): PlannedRow => {
    if (!('source' in row)) {
      return row;
    }
    const finding = findings.get(row.listed) ?? { is: 'new' };
    switch (finding.is) {
      case 'found':
        return asFound(row.listed, finding.athlete);
      case 'new':
        return asNew(row);
      default:
        return problem(row.source, texts.causes[finding.is]);
    }
  });
  return { rows, newTeams, numbering };
};
