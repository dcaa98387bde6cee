import { refuse } from '@league/rules';
import { noAccess, requireRole } from '../access/roles';
import type { Database } from '../database/tables';
import { ApiError } from '../http/errors';
import { changeGroup, type LockedGroup } from '../league/groupLock';

const OWNER_ONLY = refuse(
  'owner_only',
  "Only the group's owner can remove a member.",
);

const OWNER_STAYS = refuse(
  'owner_stays',
  'The owner cannot leave the group. Delete the group instead.',
);

/** The row stays, so that phones learn of the removal and can still say who entered an event. */
export const endMembership = async (
  group: LockedGroup,
  id: string,
): Promise<void> => {
  await group.transaction
    .updateTable('memberships')
    .set({
      deleted: 1,
      email: null,
      inviteHash: null,
      revision: group.nextRevision(),
    })
    .where('id', '=', id)
    .execute();
};

/** The owner removes a member or withdraws an invite; a co-organizer removes only themselves. */
export const removeMember = (
  database: Database,
  callerId: string,
  { groupId, membershipId }: Record<'groupId' | 'membershipId', string>,
): Promise<void> =>
  changeGroup(database, groupId, async group => {
    const callerRole = await requireRole(group.transaction, groupId, callerId);
    const member = await group.transaction
      .selectFrom('memberships')
      .select(['userId', 'role'])
      .where('id', '=', membershipId)
      .where('groupId', '=', groupId)
      .executeTakeFirstOrThrow(noAccess);
    if (callerRole !== 'owner' && member.userId !== callerId) {
      throw new ApiError(403, OWNER_ONLY);
    }
    if (member.role === 'owner') {
      throw new ApiError(422, OWNER_STAYS);
    }
    await endMembership(group, membershipId);
  });
