import { compareText } from '../names';
import type { EventType, Match } from '../records/types';
import type { PublicEvent } from '../records/wire';
import { placeInPlay } from './minute';

export type Side = 'home' | 'away';
export type Sides = Pick<Match, 'homeTeamId' | 'awayTeamId'>;
export type Score = Pick<Match, 'homeGoals' | 'awayGoals'>;
export type Tally = Record<EventType, number>;

export interface TimelineEntry<E extends PublicEvent = PublicEvent> {
  /** For an automatic red, the second yellow. */
  event: E;
  type: Exclude<EventType, 'assist'>;
  /** The athlete's side, also for an own goal. */
  side: Side;
  automatic: boolean;
  assist: E | null;
  /** The running score, on goals and own goals. */
  score: Score | null;
}

export interface MatchReport<
  E extends PublicEvent = PublicEvent,
> extends Score {
  /** What counts, in the order played. */
  timeline: TimelineEntry<E>[];
  /** What each side's athletes did: an own goal is under the side that made it. */
  totals: Record<Side, Tally>;
  /** Everyone with an event that counts. */
  athletes: Map<string, { teamId: string; tally: Tally }>;
}

export const emptyTally = (): Tally => ({
  goal: 0,
  own_goal: 0,
  assist: 0,
  save: 0,
  yellow: 0,
  red: 0,
  foul: 0,
});

export const sideOf = (match: Sides, teamId: string): Side | null => {
  if (teamId === match.homeTeamId) {
    return 'home';
  }
  return teamId === match.awayTeamId ? 'away' : null;
};

export const otherSide = (side: Side): Side =>
  side === 'home' ? 'away' : 'home';

/** The side that a goal or an own goal counts for; null for any other event. */
export const scoringSide = (
  match: Sides,
  { type, teamId }: Pick<PublicEvent, 'type' | 'teamId'>,
): Side | null => {
  const side = sideOf(match, teamId);
  if (type === 'own_goal') {
    return side && otherSide(side);
  }
  return type === 'goal' ? side : null;
};

export const isCard = (type: EventType): boolean =>
  type === 'yellow' || type === 'red';

export const isGoal = ({ type }: Pick<PublicEvent, 'type'>): boolean =>
  type === 'goal' || type === 'own_goal';

/** All that bears on what one athlete did: their own events, and the goals and assists around them. */
export const eventsAround = <E extends PublicEvent>(
  events: readonly E[],
  {
    athleteId,
    relatedEventId,
  }: Partial<Pick<PublicEvent, 'athleteId' | 'relatedEventId'>>,
): E[] =>
  events.filter(
    event =>
      (athleteId && event.athleteId === athleteId) ||
      event.id === relatedEventId ||
      event.type === 'goal' ||
      event.type === 'assist',
  );

/** Neither removed nor held as a late twin. */
export const isStanding = ({
  deleted,
  heldFor,
}: Pick<PublicEvent, 'deleted' | 'heldFor'>): boolean => !deleted && !heldFor;

/** Cards and assists need an athlete; the rest can be the team's alone. */
export const needsAthlete = (type: EventType): boolean =>
  isCard(type) || type === 'assist';

/** Why this goal cannot take this assist, if it cannot. */
export const assistFault = (
  assist: Pick<PublicEvent, 'teamId' | 'athleteId'>,
  goal: Pick<PublicEvent, 'type' | 'teamId' | 'athleteId'>,
): 'own_goal' | 'not_a_goal' | 'other_team' | 'scorer' | null => {
  if (goal.type !== 'goal') {
    return goal.type === 'own_goal' ? 'own_goal' : 'not_a_goal';
  }
  if (goal.teamId !== assist.teamId) {
    return 'other_team';
  }
  return goal.athleteId === assist.athleteId ? 'scorer' : null;
};

/** By minute and added time. An event without one follows all that were entered before it. */
const inOrderPlayed = <E extends PublicEvent>(events: readonly E[]): E[] => {
  let latest = 0;
  return events
    .map(event => ({ event, entered: Date.parse(event.createdAt), place: 0 }))
    .sort(
      (a, b) => a.entered - b.entered || compareText(a.event.id, b.event.id),
    )
    .map(item => {
      item.place = placeInPlay(item.event) ?? latest;
      if (item.event.type !== 'assist') {
        latest = Math.max(latest, item.place);
      }
      return item;
    })
    .sort((a, b) => a.place - b.place)
    .map(item => item.event);
};

/**
 * The one reading of a match. It gives the same answer for any order of `events` and never
 * throws: an assist whose goal is gone, or a surplus card, does not count.
 */
export const readReport = <E extends PublicEvent>(
  match: Sides,
  events: readonly E[],
): MatchReport<E> => {
  const report: MatchReport<E> = {
    homeGoals: 0,
    awayGoals: 0,
    timeline: [],
    totals: { home: emptyTally(), away: emptyTally() },
    athletes: new Map(),
  };
  const { timeline, totals, athletes } = report;

  const count = (
    type: EventType,
    side: Side,
    { athleteId, teamId }: E,
  ): void => {
    totals[side][type] += 1;
    if (athleteId) {
      const athlete = athletes.get(athleteId) ?? {
        teamId,
        tally: emptyTally(),
      };
      athlete.tally[type] += 1;
      athletes.set(athleteId, athlete);
    }
  };

  const add = (
    type: TimelineEntry['type'],
    side: Side,
    event: E,
  ): TimelineEntry<E> => {
    const entry = {
      event,
      type,
      side,
      automatic: type !== event.type,
      assist: null,
      score: null,
    };
    timeline.push(entry);
    count(type, side, event);
    return entry;
  };

  const goals = new Map<string | null, TimelineEntry<E>>();
  const assists: E[] = [];

  for (const event of inOrderPlayed(events.filter(isStanding))) {
    const { type, athleteId } = event;
    const side = sideOf(match, event.teamId);
    if (!side || (needsAthlete(type) && !athleteId)) {
      continue;
    }
    const { yellow = 0, red = 0 } =
      (athleteId && athletes.get(athleteId)?.tally) || {};
    const scoring = scoringSide(match, event);
    if (type === 'assist') {
      assists.push(event);
    } else if (scoring) {
      report[`${scoring}Goals`] += 1;
      const entry = add(type, side, event);
      entry.score = {
        homeGoals: report.homeGoals,
        awayGoals: report.awayGoals,
      };
      goals.set(event.id, entry);
    } else if (
      !(type === 'yellow' && yellow === 2) &&
      !(type === 'red' && red === 1)
    ) {
      add(type, side, event);
      if (type === 'yellow' && yellow === 1 && red === 0) {
        add('red', side, event);
      }
    }
  }

  for (const assist of assists) {
    const goal = goals.get(assist.relatedEventId);
    if (goal && !goal.assist && !assistFault(assist, goal.event)) {
      goal.assist = assist;
      count('assist', goal.side, assist);
    }
  }
  return report;
};
