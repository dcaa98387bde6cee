import type {
  Match,
  MatchEvent,
  MatchSheet,
  MatchStatus,
} from '../records/types';
import { awardedScore } from './award';
import { isGoal, isStanding, readReport } from './report';

export const hasEvents = ({ events }: Pick<MatchSheet, 'events'>): boolean =>
  events.some(event => isStanding(event) && event.type !== 'assist');

/** An assist waits with its goal. */
const isHeld = (event: MatchEvent, { events }: MatchSheet): boolean =>
  Boolean(
    event.heldFor ||
    events.find(({ id }) => id === event.relatedEventId)?.heldFor,
  );

/** The status to show: recording starts a match, and a change after the finish reopens it. */
export const shownStatus = (sheet: MatchSheet): MatchStatus => {
  const { declaredStatus, statusAt } = sheet.match;
  if (declaredStatus === 'scheduled' && hasEvents(sheet)) {
    return 'in_progress';
  }
  if (declaredStatus === 'finished') {
    const finishedAt = Date.parse(statusAt);
    const changedSince = ({ updatedAt }: { updatedAt: string }): boolean =>
      Date.parse(updatedAt) > finishedAt;
    if (
      sheet.events.some(
        event => changedSince(event) && !isHeld(event, sheet),
      ) ||
      sheet.attendance.some(changedSince)
    ) {
      return 'in_progress';
    }
  }
  return declaredStatus;
};

/** In progress again after having been finished. */
export const isReopened = (
  match: Pick<Match, 'status' | 'lineUpFixed'>,
): boolean => match.status === 'in_progress' && match.lineUpFixed;

/** Cancelled under format 1, a match tells only whether it was ever finished. */
export const restoredStatus = (
  match: Pick<Match, 'cancelledFrom' | 'lineUpFixed'>,
): MatchStatus =>
  match.cancelledFrom ?? (match.lineUpFixed ? 'finished' : 'scheduled');

/** The match with its score and status read from its sheet; the same object if they are unchanged. */
export const deriveMatch = (sheet: MatchSheet): Match => {
  const { match } = sheet;
  const status = shownStatus(sheet);
  const { homeGoals, awayGoals } =
    status === 'finished' && match.award
      ? awardedScore(match.award)
      : readReport(match, sheet.events.filter(isGoal));
  return status === match.status &&
    homeGoals === match.homeGoals &&
    awayGoals === match.awayGoals
    ? match
    : { ...match, status, homeGoals, awayGoals };
};

/** Every time in a sheet, all of which the next write to it must be later than. */
export const timesSeen = ({
  match,
  events,
  attendance,
}: MatchSheet): string[] => [
  match.updatedAt,
  match.statusAt,
  ...events.map(event => event.updatedAt),
  ...attendance.map(mark => mark.updatedAt),
];
