import {
  refuse,
  type InvitePreview,
  type InviteReply,
  type User,
} from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { requireRole } from '../access/roles';
import { fingerprint, randomToken } from '../access/secrets';
import { countAttempt } from '../accounts/attempts';
import type { Database } from '../database/tables';
import { ApiError } from '../http/errors';
import { changeGroup, type LockedGroup } from '../league/groupLock';
import { listMemberships } from '../league/memberships';
import { enforceTier } from '../league/tiers';
import { inviteLetter } from '../mail/letters';
import { sendLetter } from '../mail/mailer';

const OWNER_ONLY = refuse(
  'owner_only',
  "Only the group's owner can invite people.",
);

const ALREADY_MEMBER = refuse(
  'already_member',
  'That person is already a member of this group.',
);

const INVITE_GONE = refuse(
  'invite_unavailable',
  "This invite was already used, replaced or withdrawn. Ask the group's owner for a new one.",
);

const inviteGone = (): ApiError => new ApiError(404, INVITE_GONE);

/** Inviting an address again replaces its link and takes no second place. */
const storeInvite = async (
  group: LockedGroup,
  email: string,
  token: string,
): Promise<InviteReply['membership']> => {
  const { transaction, id: groupId } = group;
  const members = await listMemberships(transaction, groupId, 'owner');
  const earlier = members.find(member => member.email === email);
  if (earlier?.status === 'active') {
    throw new ApiError(422, ALREADY_MEMBER);
  }
  if (!earlier) {
    await enforceTier(group, [{ kind: 'coorganizer', groupId }]);
  }
  await countAttempt(transaction, { action: `invite to ${groupId}`, email });

  const invite = {
    id: earlier?.id ?? randomToken(),
    groupId,
    userId: null,
    role: 'coorganizer',
    status: 'invited',
    email,
  } as const;
  const link = {
    inviteHash: fingerprint(token),
    revision: group.nextRevision(),
  };
  await transaction
    .insertInto('memberships')
    .values({ ...invite, ...link, deleted: 0 })
    .onConflict(conflict => conflict.column('id').doUpdateSet(link))
    .execute();
  return { ...invite, displayName: null, deleted: false };
};

/** What an invite's link shows before it is accepted. */
export const previewInvite = async (
  database: Database,
  token: string,
): Promise<InvitePreview> => {
  const row = await database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('users', 'users.id', 'groups.ownerId')
    .select(['groups.body', 'users.displayName'])
    .where('inviteHash', '=', fingerprint(token))
    .where('status', '=', 'invited')
    .executeTakeFirstOrThrow(inviteGone);
  return { groupName: JSON.parse(row.body).name, ownerName: row.displayName };
};

export const inviteMember = async (
  app: FastifyInstance,
  caller: User,
  { groupId, email }: Record<'groupId' | 'email', string>,
): Promise<InviteReply> => {
  const token = randomToken();
  const link = `${app.publicUrl()}/invite/${token}`;
  const { membership, preview } = await changeGroup(
    app.database,
    groupId,
    async group => {
      const { transaction } = group;
      if ((await requireRole(transaction, groupId, caller.id)) !== 'owner') {
        throw new ApiError(403, OWNER_ONLY);
      }
      if (email === caller.email) {
        throw new ApiError(422, ALREADY_MEMBER);
      }
      return {
        membership: await storeInvite(group, email, token),
        preview: await previewInvite(transaction, token),
      };
    },
  );
  const mailed = await sendLetter(app, inviteLetter(email, preview, link));
  return { membership, link, mailed };
};

/** Gives the group's id. Someone who is already in the group leaves the invite as it is. */
export const acceptInvite = async (
  database: Database,
  userId: string,
  token: string,
): Promise<string> => {
  const inviteHash = fingerprint(token);
  const { groupId } = await database
    .selectFrom('memberships')
    .select('groupId')
    .where('inviteHash', '=', inviteHash)
    .executeTakeFirstOrThrow(inviteGone);

  await changeGroup(database, groupId, async group => {
    const members = await listMemberships(group.transaction, groupId, 'owner');
    if (members.some(member => member.userId === userId && !member.deleted)) {
      return;
    }
    await group.transaction
      .updateTable('memberships')
      .set({ userId, status: 'active', revision: group.nextRevision() })
      .where('inviteHash', '=', inviteHash)
      .where('status', '=', 'invited')
      .returning('id')
      .executeTakeFirstOrThrow(inviteGone);
  });
  return groupId;
};
