import { archiveInstead } from '../records/merge';
import { ask } from '../writes/facts';
import { appears, newPhoto, OF_GROUP, type Kind } from './kind';

export const athletes: Kind<'athletes'> = {
  noun: 'athlete',
  key: ['id'],
  parent: OF_GROUP,
  replaces: 'fields',
  // For guests.
  coorganizerMay: 'create',
  references: ({ teamId }) => ({ teams: [teamId] }),
  additions: ({ next, stored }) => [
    appears(next, stored) && { kind: 'athlete', groupId: next.groupId },
    newPhoto(next.photoUrl, stored?.photoUrl, next),
  ],
  *revise({ next }) {
    if (!next.deleted) {
      return next;
    }
    return (yield* ask(facts => facts.hasAppeared(next.id)))
      ? archiveInstead(next)
      : { ...next, photoUrl: null };
  },
};
