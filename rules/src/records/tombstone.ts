import { DEFAULT_TIME } from '../time';
import { timeOfField } from './merge';
import type { Athlete } from './types';

/**
 * What phones get of a deleted athlete. Built field by field, so that nothing added later leaks.
 * Its blanks are older than any edit, so giving it back to a restored server overwrites nothing.
 */
export const tombstoneOf = (athlete: Athlete): Athlete => ({
  id: athlete.id,
  groupId: athlete.groupId,
  name: '',
  nickname: null,
  number: null,
  position: null,
  birthYear: null,
  photoUrl: null,
  teamId: null,
  archived: athlete.archived,
  deleted: true,
  createdAt: athlete.createdAt,
  updatedAt: athlete.updatedAt,
  editedAt: {
    rest: DEFAULT_TIME,
    archived: timeOfField(athlete, 'archived'),
    deleted: timeOfField(athlete, 'deleted'),
  },
});
