import { refuse, type Role } from '@league/rules';
import { precompile } from '../database/precompile';
import type { Database } from '../database/tables';
import { ApiError } from '../http/errors';

/** The same for what does not exist and what is someone else's. */
export const noAccess = (): ApiError =>
  new ApiError(
    404,
    refuse(
      'no_access',
      'This was not found in your groups. It may have been deleted, or you may no longer be a member.',
    ),
  );

const selectRole = precompile(
  (database, args: { groupId: string; userId: string }) =>
    database
      .selectFrom('memberships')
      .select('role')
      .where('userId', '=', args.userId)
      .where('groupId', '=', args.groupId)
      .where('status', '=', 'active')
      .where('deleted', '=', 0),
);

/** The user's role in the group, or a 404 unless they are an active member. */
export const requireRole = async (
  database: Database,
  groupId: string,
  userId: string,
): Promise<Role> => {
  const [membership] = await selectRole(database, { groupId, userId });
  if (!membership) {
    throw noAccess();
  }
  return membership.role;
};
