import sortBy from 'lodash-es/sortBy.js';
import type { Edit, Match, MatchEvent, MatchSheet } from '../records/types';
import { isLater } from '../time';
import { lookAlike, recorderOf } from './duplicates';
import { isCard, isStanding, readReport } from './report';

// A finish confirms one report. What arrives that its finisher had not seen is late: a late twin
// of a confirmed event is held, and any late change to the score or the cards asks for a check.

export type Confirmation = NonNullable<Edit<'matches'>['confirmed']>;

/** Whether members are to see "Check result". */
export const isToCheck = ({
  status,
  needsCheck = false,
}: Pick<Match, 'status'> & Partial<Pick<Match, 'needsCheck'>>): boolean =>
  needsCheck && status === 'finished';

export const heldEvents = ({
  events,
}: Pick<MatchSheet, 'events'>): MatchEvent[] =>
  events.filter(event => event.heldFor && !event.deleted);

/** The score, any award and the cards, the same whichever team is at home. */
const outcomeOf = ({ match, events }: MatchSheet): string => {
  const { homeGoals, awayGoals, timeline } = readReport(match, events);
  const to = match.award?.to;
  return [
    ...(to ? [`awarded ${to === 'neither' ? to : match[`${to}TeamId`]}`] : []),
    `${match.homeTeamId} ${homeGoals}`,
    `${match.awayTeamId} ${awayGoals}`,
    ...timeline
      .filter(({ type }) => isCard(type))
      .map(({ type, event }) => `${event.athleteId} ${type}`),
  ]
    .sort()
    .join();
};

/** What finishing this sheet confirms. */
export const confirmationOf = (sheet: MatchSheet): Confirmation => ({
  eventIds: sheet.events.filter(isStanding).map(event => event.id),
  heldIds: heldEvents(sheet).map(event => event.id),
  outcome: outcomeOf(sheet),
});

/** A cancelled match keeps its confirmed result for when it is restored. */
const isConfirmed = (match: Match): boolean =>
  match.declaredStatus === 'finished' || match.cancelledFrom === 'finished';

/** A change made after the finish reopens the match, and so is noticed already. */
const passesUnnoticed = (match: Match, { updatedAt }: MatchEvent): boolean =>
  isConfirmed(match) &&
  (match.declaredStatus === 'cancelled' || !isLater(updatedAt, match.statusAt));

/** A confirmed event holds one twin from each other recorder, and is then never held itself. */
const findOriginal = (
  late: MatchEvent,
  events: readonly MatchEvent[],
): string | null => {
  const held = heldEvents({ events }).filter(({ id }) => id !== late.id);
  const isOriginal = held.some(({ heldFor }) => heldFor === late.id);
  if (late.notDuplicate || late.type === 'assist' || isOriginal) {
    return null;
  }
  const taken = new Set(
    held
      .filter(event => recorderOf(event) === recorderOf(late))
      .map(event => event.heldFor),
  );
  const [original = null] = events
    .filter(
      event =>
        !event.late &&
        isStanding(event) &&
        !taken.has(event.id) &&
        lookAlike(event, late),
    )
    .map(event => event.id)
    .sort();
  return original;
};

/** `isUnaware`: its recorder had not heard of the finish. */
export const receiveEvent = (
  event: MatchEvent,
  stored: MatchEvent | undefined,
  { match, events }: MatchSheet,
  isUnaware: boolean,
): MatchEvent => {
  const late = stored
    ? stored.late
    : passesUnnoticed(match, event) || (isUnaware && isConfirmed(match));
  if (!late || event.deleted) {
    // A held event stays held when it is removed, so that this reopens nothing.
    return { ...event, late, heldFor: stored?.heldFor ?? null };
  }
  return { ...event, late, heldFor: findOriginal(event, events) };
};

/** Whether storing `event`, which turns `before` into `after`, calls for a check. */
export const upsetsResult = (
  event: MatchEvent,
  before: MatchSheet,
  after: MatchSheet,
): boolean =>
  isConfirmed(before.match) &&
  (heldEvents(after).length > heldEvents(before).length ||
    (passesUnnoticed(before.match, event) &&
      outcomeOf(before) !== outcomeOf(after)));

/**
 * The events as a finish leaves them, and whether they still differ from what it confirmed.
 * A finish that does not say what it confirms is taken to have seen everything.
 */
export const receiveFinish = (
  sheet: MatchSheet,
  confirmation: Confirmation = confirmationOf(sheet),
): { events: MatchEvent[]; needsCheck: boolean } => {
  const seen = new Set(confirmation.eventIds);
  // In the order entered, so that every side holds the same twins.
  const events = sortBy(sheet.events, [
    event => Date.parse(event.createdAt),
    'id',
  ]).map(event => {
    const late = event.heldFor !== null || !seen.has(event.id);
    return late === event.late || event.deleted ? event : { ...event, late };
  });
  events.forEach((event, index) => {
    const heldFor =
      event.late && isStanding(event) && findOriginal(event, events);
    if (heldFor) {
      events[index] = { ...event, heldFor };
    }
  });
  return {
    events,
    needsCheck:
      outcomeOf({ ...sheet, events }) !== confirmation.outcome ||
      heldEvents({ events }).some(
        ({ id }) => !confirmation.heldIds.includes(id),
      ),
  };
};
