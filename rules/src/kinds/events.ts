import { checkEvent } from '../checks/event';
import { receiveEvent, upsetsResult } from '../match/confirmation';
import {
  askSheet,
  checkStillOpen,
  mergeRows,
  settleSheet,
} from '../match/sheet';
import { OF_MATCH, type Kind } from './kind';

export const events: Kind<'events'> = {
  noun: 'event',
  key: ['id'],
  parent: OF_MATCH,
  replaces: 'whole',
  derived: { authorId: null, late: false, heldFor: null },
  coorganizerMay: 'edit',
  references: ({ athleteId, relatedEventId }) => ({
    athletes: [athleteId],
    events: [relatedEventId],
  }),
  *revise({ write, next, stored, writer }) {
    const event = {
      ...next,
      // A correction keeps the name of whoever entered the event.
      authorId: stored ? stored.authorId : writer.userId,
      deviceId: (stored ?? next).deviceId,
      relatedEventId: next.type === 'assist' ? next.relatedEventId : null,
    };
    const sheet = yield* askSheet(next.matchId);
    return receiveEvent(event, stored, sheet, write.shown?.finished === false);
  },
  *check({ write, next }) {
    const sheet = yield* askSheet(next.matchId);
    return (
      (yield* checkStillOpen(sheet, write.shown)) ?? checkEvent(next, sheet)
    );
  },
  *store({ write, next }) {
    const before = yield* askSheet(next.matchId);
    const { match } = before;
    const sheet = { match, ...mergeRows(before, { events: [next] }) };
    if (!match.needsCheck && upsetsResult(next, before, sheet)) {
      sheet.match = { ...match, needsCheck: true };
    }
    return [
      { kind: 'events', record: next },
      ...(yield* settleSheet(match, sheet, write.lineUp)),
    ];
  },
};
