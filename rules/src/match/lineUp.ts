import uniqBy from 'lodash-es/uniqBy.js';
import type { Attendance, Match, MatchSheet } from '../records/types';
import { DEFAULT_TIME } from '../time';
import { readReport, sideOf, type MatchReport, type Sides } from './report';

export interface Place {
  athleteId: string;
  teamId: string;
}

export interface LineUpEntry extends Place {
  present: boolean;
}

/** All of a sheet that its events leave alone. */
export type Marked = Pick<MatchSheet, 'attendance'> & { match: Sides };

/** Made by starting or finishing the match, and not by someone. */
export const isDefaultMark = ({ updatedAt }: Attendance): boolean =>
  updatedAt === DEFAULT_TIME;

/** A withdrawn default says nothing, nor does a mark for a team that no longer plays this match. */
export const currentMarks = ({ match, attendance }: Marked): Attendance[] =>
  attendance.filter(
    mark =>
      sideOf(match, mark.teamId) && !(mark.deleted && isDefaultMark(mark)),
  );

/** Whether starting or finishing the match gave it any athlete. A score entered alone gives none. */
export const isPinned = (sheet: Marked): boolean =>
  currentMarks(sheet).some(isDefaultMark);

/**
 * Who is in the match, by athlete id: `defaults` until the first finish, overruled by
 * attendance marks, overruled by events.
 */
export const readLineUp = (
  sheet: MatchSheet,
  defaults: readonly Place[],
  report: Pick<MatchReport, 'athletes'> = readReport(sheet.match, sheet.events),
): Map<string, LineUpEntry> => {
  const lineUp = new Map<string, LineUpEntry>();
  if (!sheet.match.lineUpFixed) {
    for (const place of defaults) {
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

/** Whether going from `before` to `match` starts it or finishes it for the first time. */
export const pinsLineUp = (before: Match | undefined, match: Match): boolean =>
  !match.lineUpFixed &&
  (match.declaredStatus === 'finished' ||
    (match.status === 'in_progress' && before?.status !== 'in_progress'));

/**
 * Turns `places` into attendance, only where nobody has made a mark. The new marks are older
 * than any real one, so a mark that arrives later still beats them.
 */
export const pinLineUp = (
  sheet: MatchSheet,
  places: readonly Place[],
): Attendance[] => {
  const { match } = sheet;
  const marked = new Set(currentMarks(sheet).map(mark => mark.athleteId));
  return uniqBy(places, place => place.athleteId)
    .filter(
      ({ athleteId, teamId }) =>
        !marked.has(athleteId) && sideOf(match, teamId),
    )
    .map(({ athleteId, teamId }) => ({
      groupId: match.groupId,
      matchId: match.id,
      athleteId,
      teamId,
      present: true,
      deleted: false,
      createdAt: DEFAULT_TIME,
      updatedAt: DEFAULT_TIME,
    }));
};

/** A match that is unplayed again follows the rosters again. */
export const unpinLineUp = ({ attendance }: MatchSheet): Attendance[] =>
  attendance
    .filter(mark => isDefaultMark(mark) && !mark.deleted)
    .map(mark => ({ ...mark, deleted: true }));
