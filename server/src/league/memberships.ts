import type { Membership, Role } from '@league/rules';
import type { Database } from '../database/tables';

/** A group's memberships changed after revision `after`, up to `upTo`, as a member in `role` may see them. */
export const listMemberships = async (
  database: Database,
  groupId: string,
  role: Role,
  { after = 0, upTo = Number.MAX_SAFE_INTEGER } = {},
): Promise<Membership[]> => {
  const rows = await database
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select([
      'memberships.id',
      'groupId',
      'userId',
      'role',
      'status',
      'displayName',
      'memberships.email',
      'deleted',
    ])
    .where('groupId', '=', groupId)
    .where('revision', '>', after)
    .where('revision', '<=', upTo)
    .orderBy('revision')
    .execute();
  return rows.map(row => ({
    ...row,
    email: role === 'owner' ? row.email : null,
    deleted: row.deleted === 1,
  }));
};
