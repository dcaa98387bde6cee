import { sharedLookup } from '../database/sharedLookups';
import type { Database } from '../database/tables';
import { wasDeleted } from '../league/groups';
import { selectReadableGroups, type ReadableGroup } from './changes';
import type { Position, Since } from './cursor';

// Every commit to a group has a random id, and a cursor holds the last that its phone has seen.
// A server that does not have it has lost changes, however it was put back and whatever its clock.

/** In a cursor, for a group that the phone was told the server does not know it to be in. */
export const NO_COMMIT = '';

export type Standing =
  /** The cursor holds. */
  | 'current'
  /** The group has lost changes that the phone had pulled. */
  | 'rewound'
  /** The group was deleted, or the user has left it or was removed. */
  | 'ended'
  /** The server has lost the group, or that the user joined it. */
  | 'unknown';

const findCommit = sharedLookup(['groupId', 'id'], database =>
  database.selectFrom('commits').select(['groupId', 'id']),
);

/** Whether the server still has the commit that a position names. */
const hasCommit = async (
  database: Database,
  [groupId, , id]: Position,
): Promise<boolean> =>
  typeof id === 'string' &&
  (await findCommit(database, { groupId, id })) !== undefined;

const hasEnded = async (
  database: Database,
  groupId: string,
  userId: string,
): Promise<boolean> => {
  const membership = await database
    .selectFrom('memberships')
    .select('id')
    .where(row => row.and({ groupId, userId, deleted: 1 }))
    .executeTakeFirst();
  return membership !== undefined || wasDeleted(database, groupId);
};

export const standingOf = async (
  database: Database,
  userId: string,
  position: Position,
  readable: readonly ReadableGroup[],
): Promise<Standing> => {
  const [groupId, revision, id] = position;
  const group = readable.find(each => each.id === groupId);
  if (!group) {
    return (await hasEnded(database, groupId, userId)) ? 'ended' : 'unknown';
  }
  const isKept =
    typeof id === 'string' && id !== group.lastCommit
      ? await hasCommit(database, position)
      : revision <= group.lastRevision;
  return isKept ? 'current' : 'rewound';
};

/** Whether the server has lost changes and has not yet told this cursor's phone. */
export const hasLostChanges = async (
  database: Database,
  userId: string,
  since: Since,
): Promise<boolean> => {
  for (const position of since.marks) {
    if (!(await hasCommit(database, position))) {
      const groups = await selectReadableGroups(database, { userId });
      const standing = await standingOf(database, userId, position, groups);
      if (
        standing === 'rewound' ||
        (standing === 'unknown' && position[2] !== NO_COMMIT)
      ) {
        return true;
      }
    }
  }
  return false;
};
