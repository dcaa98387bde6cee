import { LIMITS } from '../limits';
import { eventsAround, readReport, sideOf } from '../match/report';
import type { Attendance, MatchSheet } from '../records/types';
import { refuse, type Refusal } from '../refusal';
import { TEAM_NOT_IN_MATCH } from './event';

export type AttendanceDraft = Pick<
  Attendance,
  'athleteId' | 'teamId' | 'present' | 'deleted'
>;

export const checkAttendance = (
  mark: AttendanceDraft,
  sheet: MatchSheet,
): Refusal | null => {
  if (!sideOf(sheet.match, mark.teamId)) {
    return TEAM_NOT_IN_MATCH;
  }
  if (
    sheet.attendance.length >= LIMITS.athletesPerMatch &&
    !sheet.attendance.some(({ athleteId }) => athleteId === mark.athleteId)
  ) {
    return refuse(
      'too_many_athletes',
      `A match can have at most ${LIMITS.athletesPerMatch} athletes.`,
    );
  }
  const played = readReport(
    sheet.match,
    eventsAround(sheet.events, mark),
  ).athletes.get(mark.athleteId);
  if (!played) {
    return null;
  }
  if (mark.deleted || !mark.present) {
    return refuse(
      'athlete_has_events',
      'This athlete has events in this match, so they were present. Remove or change those events first.',
    );
  }
  return played.teamId === mark.teamId
    ? null
    : refuse(
        'athlete_on_other_side',
        'This athlete has events for the other team in this match. Remove or change those events first.',
      );
};
