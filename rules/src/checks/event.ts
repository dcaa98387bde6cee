import { LIMITS } from '../limits';
import { currentMarks, isDefaultMark } from '../match/lineUp';
import { placeInPlay, type MatchTime } from '../match/minute';
import {
  assistFault,
  eventsAround,
  isCard,
  isStanding,
  needsAthlete,
  readReport,
  sideOf,
  type MatchReport,
  type TimelineEntry,
} from '../match/report';
import type { MatchEvent, MatchSheet } from '../records/types';
import { refuse, type Refusal } from '../refusal';

export type EventDraft = Pick<
  MatchEvent,
  'type' | 'teamId' | 'athleteId' | 'relatedEventId'
>;

export const TEAM_NOT_IN_MATCH = refuse(
  'team_not_in_match',
  'That team is not playing in this match.',
);

const ASSIST_REFUSALS = {
  second: refuse('second_assist', 'That goal already has an assist.'),
  own_goal: refuse('assist_on_own_goal', 'An own goal cannot have an assist.'),
  not_a_goal: refuse('assist_not_on_goal', 'Only a goal can have an assist.'),
  other_team: refuse(
    'assist_by_other_team',
    'An assist must come from the team that scored.',
  ),
  scorer: refuse(
    'assist_by_scorer',
    'The scorer cannot assist their own goal.',
  ),
};

const checkAssist = (
  assist: EventDraft,
  sheet: MatchSheet,
  others: MatchReport,
): Refusal | null => {
  if (!assist.relatedEventId) {
    return refuse(
      'assist_without_goal',
      'An assist needs its goal. Record the goal first.',
    );
  }
  const goal = sheet.events.find(event => event.id === assist.relatedEventId);
  if (!goal) {
    return refuse(
      'assist_goal_elsewhere',
      'The goal for that assist is not in this match.',
    );
  }
  // It stays hidden with its goal, so a phone that had not heard of the removal is not stuck.
  if (!isStanding(goal)) {
    return null;
  }
  const fault = assistFault(assist, goal);
  if (fault) {
    return ASSIST_REFUSALS[fault];
  }
  return others.timeline.some(
    entry => entry.event.id === goal.id && entry.assist,
  )
    ? ASSIST_REFUSALS.second
    : null;
};

const checkCard = (
  { type, athleteId }: EventDraft,
  others: MatchReport,
): Refusal | null => {
  const { yellow = 0, red = 0 } =
    (athleteId && others.athletes.get(athleteId)?.tally) || {};
  if (yellow === 2) {
    return refuse(
      type === 'red' ? 'second_red' : 'third_yellow',
      'This athlete was already sent off for two yellow cards.',
    );
  }
  if (red === 1 && type === 'red') {
    return refuse(
      'second_red',
      'This athlete already has a red card in this match.',
    );
  }
  return red === 1 && yellow === 1
    ? refuse(
        'second_red',
        'A second yellow would bring a second red: this athlete already has one.',
      )
    : null;
};

const playsForOtherSide = (
  { athleteId, teamId }: EventDraft,
  sheet: MatchSheet,
  others: MatchReport,
): boolean => {
  const played = athleteId && others.athletes.get(athleteId);
  if (played) {
    return played.teamId !== teamId;
  }
  const attendance = sheet.attendance.filter(
    mark => mark.athleteId === athleteId,
  );
  return currentMarks({ match: sheet.match, attendance }).some(
    mark =>
      mark.teamId !== teamId &&
      mark.present &&
      !mark.deleted &&
      !isDefaultMark(mark),
  );
};

/**
 * Reads the sheet once and gives a check for any number of candidates: new events, or
 * corrections of the event `correctedId`.
 */
export const eventChecker = (
  sheet: MatchSheet,
  correctedId?: string,
): ((draft: EventDraft) => Refusal | null) => {
  const otherEvents = sheet.events.filter(event => event.id !== correctedId);
  const rest = { ...sheet, events: otherEvents };
  const others = readReport(sheet.match, otherEvents);

  return draft => {
    if (!sideOf(sheet.match, draft.teamId)) {
      return TEAM_NOT_IN_MATCH;
    }
    if (needsAthlete(draft.type) && !draft.athleteId) {
      return refuse('athlete_required', 'Cards and assists need an athlete.');
    }
    const refusal =
      (draft.type === 'assist' && checkAssist(draft, rest, others)) ||
      (isCard(draft.type) && checkCard(draft, others));
    if (refusal) {
      return refusal;
    }
    return playsForOtherSide(draft, sheet, others)
      ? refuse(
          'athlete_on_other_side',
          'This athlete is playing for the other team in this match.',
        )
      : null;
  };
};

/** Whether the sheet can take this version of an event. One that does not count breaks no football rule. */
export const checkEvent = (
  event: EventDraft &
    Pick<MatchEvent, 'id' | 'deleted'> &
    Partial<Pick<MatchEvent, 'heldFor'>>,
  sheet: MatchSheet,
): Refusal | null => {
  if (
    sheet.events.length >= LIMITS.eventsPerMatch &&
    !sheet.events.some(({ id }) => id === event.id)
  ) {
    return refuse(
      'too_many_events',
      `A match can hold at most ${LIMITS.eventsPerMatch} events.`,
    );
  }
  const around = { ...sheet, events: eventsAround(sheet.events, event) };
  return isStanding(event) ? eventChecker(around, event.id)(event) : null;
};

/** The assist that a correction of its goal would break, which is removed with it. */
export const assistBrokenBy = (
  corrected: EventDraft & Pick<MatchEvent, 'id'>,
  report: MatchReport<MatchEvent>,
): MatchEvent | null => {
  const assist = report.timeline.find(
    entry => entry.event.id === corrected.id,
  )?.assist;
  return assist && assistFault(assist, corrected) ? assist : null;
};

/** Why a goal can take no assist from anyone, if it cannot. */
export const checkGoalTakesAssist = ({
  type,
  assist,
}: TimelineEntry): Refusal | null => {
  if (type === 'own_goal') {
    return ASSIST_REFUSALS.own_goal;
  }
  return assist ? ASSIST_REFUSALS.second : null;
};

/** The time of the athlete's red, if this event is after it. Allowed, but worth a question. */
export const sentOffBefore = (
  entered: Pick<MatchEvent, 'id' | 'athleteId'> & MatchTime,
  { timeline }: MatchReport,
): MatchTime | null => {
  const { id, athleteId } = entered;
  const own = timeline.filter(({ event }) => event.athleteId === athleteId);
  const correctsCard = own.some(
    ({ type, event }) => event.id === id && isCard(type),
  );
  const red = own.find(({ type }) => type === 'red')?.event;
  return red &&
    !correctsCard &&
    (placeInPlay(entered) ?? 0) > (placeInPlay(red) ?? Infinity)
    ? red
    : null;
};
