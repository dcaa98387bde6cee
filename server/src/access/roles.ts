import { NO_ACCESS, type Role } from '@league/rules';
import { precompile } from '../database/precompile';
import type { Database } from '../database/tables';
import { ApiError } from '../http/errors';

export const noAccess = (): ApiError => new ApiError(404, NO_ACCESS);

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

export const findRole = async (
  database: Database,
  groupId: string,
  userId: string,
): Promise<Role | undefined> =>
  (await selectRole(database, { groupId, userId }))[0]?.role;

/** The user's role in the group, or a 404 unless they are an active member. */
export const requireRole = async (
  database: Database,
  groupId: string,
  userId: string,
): Promise<Role> => {
  const role = await findRole(database, groupId, userId);
  if (!role) {
    throw noAccess();
  }
  return role;
};
