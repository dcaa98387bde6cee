import { NO_ACCESS } from '../refusal';
import { ask } from '../writes/facts';
import { appears, type Kind } from './kind';

export const groups: Kind<'groups'> = {
  noun: 'group',
  key: ['id'],
  parent: null,
  replaces: 'fields',
  coorganizerMay: 'nothing',
  additions: ({ next, stored }) => [appears(next, stored) && { kind: 'group' }],
  *revise({ next, stored, writer: { ownerId, tier } }) {
    return stored ? next : { ...next, ownerId, tier };
  },
  // A queued write must not bring a deleted group back.
  *check({ next, stored }) {
    return appears(next, stored) &&
      (yield* ask(facts => facts.wasDeleted(next.id)))
      ? NO_ACCESS
      : null;
  },
};
