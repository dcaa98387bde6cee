import type { Athlete, Attendance, Match, MatchSheet } from '../records/types';
import { DEFAULT_TIME } from '../time';
import { readReport, sideOf, type MatchReport, type Sides } from './report';

export interface Place {
  athleteId: string;
  teamId: string;
}

export interface LineUpEntry extends Place {
  present: boolean;
}

type Rostered = Pick<Athlete, 'id' | 'teamId' | 'archived' | 'deleted'>;

/** Both teams' current athletes. */
export const rosterPlaces = (
  match: Sides,
  athletes: readonly Rostered[],
): Place[] =>
  athletes.flatMap(({ id, teamId, archived, deleted }) =>
    teamId && !archived && !deleted && sideOf(match, teamId)
      ? [{ athleteId: id, teamId }]
      : [],
  );

/** A mark for a team that no longer plays this match says nothing. */
export const currentMarks = ({ match, attendance }: MatchSheet): Attendance[] =>
  attendance.filter(mark => sideOf(match, mark.teamId));

/**
 * Who is in the match, by athlete id: the rosters until the first finish, overruled by
 * attendance marks, overruled by events.
 */
export const readLineUp = (
  sheet: MatchSheet,
  athletes: readonly Rostered[],
  report: Pick<MatchReport, 'athletes'> = readReport(sheet.match, sheet.events),
): Map<string, LineUpEntry> => {
  const lineUp = new Map<string, LineUpEntry>();
  if (!sheet.match.lineUpFixed) {
    for (const place of rosterPlaces(sheet.match, athletes)) {
      lineUp.set(place.athleteId, { ...place, present: true });
    }
  }
  for (const { athleteId, teamId, present, deleted } of currentMarks(sheet)) {
    if (deleted) {
      lineUp.delete(athleteId);
    } else {
      lineUp.set(athleteId, { athleteId, teamId, present });
    }
  }
  for (const [athleteId, { teamId }] of report.athletes) {
    lineUp.set(athleteId, { athleteId, teamId, present: true });
  }
  return lineUp;
};

export const needsLineUpFixed = (match: Match): boolean =>
  match.declaredStatus === 'finished' && !match.lineUpFixed;

/**
 * The first finish turns `places` into attendance, only where nobody has made a mark. The new
 * marks are older than any real one, so a mark that arrives later still beats them.
 */
export const fixLineUp = (
  sheet: MatchSheet,
  places: readonly Place[],
): { match: Match; added: Attendance[] } => {
  const { match } = sheet;
  if (!needsLineUpFixed(match)) {
    return { match, added: [] };
  }
  const marked = new Set(currentMarks(sheet).map(mark => mark.athleteId));
  const added: Attendance[] = [];
  for (const { athleteId, teamId } of places) {
    if (!marked.has(athleteId) && sideOf(match, teamId)) {
      marked.add(athleteId);
      added.push({
        groupId: match.groupId,
        matchId: match.id,
        athleteId,
        teamId,
        present: true,
        deleted: false,
        createdAt: DEFAULT_TIME,
        updatedAt: DEFAULT_TIME,
      });
    }
  }
  return { match: { ...match, lineUpFixed: true }, added };
};
