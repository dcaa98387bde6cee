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
import { endMembership } from './removal';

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

const OWNER_MUST_UPGRADE =
  'This group has no place for another co-organizer. Ask its owner to upgrade, then open the link again.';

const inviteGone = (): ApiError => new ApiError(404, INVITE_GONE);

/** A member's own address need not be the one that their invite went to. */
const hasMemberAt = async (
  { transaction, id }: LockedGroup,
  email: string,
): Promise<boolean> =>
  (await transaction
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('users.id')
    .where('groupId', '=', id)
    .where('deleted', '=', 0)
    .where('users.email', '=', email)
    .executeTakeFirst()) !== undefined;

/** Inviting an address again replaces its link and takes no second place. */
const storeInvite = async (
  group: LockedGroup,
  email: string,
  token: string,
): Promise<InviteReply['membership']> => {
  const { transaction, id: groupId } = group;
  const members = await listMemberships(transaction, groupId, 'owner');
  const earlier = members.find(member => member.email === email);
  if (earlier?.status === 'active' || (await hasMemberAt(group, email))) {
    throw new ApiError(422, ALREADY_MEMBER);
  }
  const isInvited = earlier !== undefined;
  await enforceTier(group, [{ kind: 'coorganizer', groupId, isInvited }]);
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
      return {
        membership: await storeInvite(group, email, token),
        preview: await previewInvite(transaction, token),
      };
    },
  );
  const mailed = await sendLetter(app, inviteLetter(email, preview, link));
  return { membership, link, mailed };
};

/** The owner may have moved to a lower tier since the invite was sent. */
const admit = async (
  group: LockedGroup,
  id: string,
  userId: string,
): Promise<void> => {
  await enforceTier(group, [
    { kind: 'coorganizer', groupId: group.id, isInvited: true },
  ]).catch(error => {
    throw error instanceof ApiError
      ? new ApiError(402, { ...error.refusal, message: OWNER_MUST_UPGRADE })
      : error;
  });
  await group.transaction
    .updateTable('memberships')
    .set({ userId, status: 'active', revision: group.nextRevision() })
    .where('id', '=', id)
    .execute();
};

/** Gives the group's id. A person takes one place, so their further invites are withdrawn. */
export const acceptInvite = async (
  database: Database,
  { id: userId, email }: User,
  token: string,
): Promise<string> => {
  const findInvite = (
    source: Database,
  ): Promise<Record<'id' | 'groupId', string>> =>
    source
      .selectFrom('memberships')
      .select(['id', 'groupId'])
      .where('inviteHash', '=', fingerprint(token))
      .executeTakeFirstOrThrow(inviteGone);
  const { groupId } = await findInvite(database);

  await changeGroup(database, groupId, async group => {
    const { transaction } = group;
    const { id } = await findInvite(transaction);
    const members = await listMemberships(transaction, groupId, 'owner');
    const own = members.find(one => one.userId === userId && !one.deleted);
    if (own?.role === 'owner') {
      return;
    }
    const pending = members.filter(
      one => one.status === 'invited' && !one.deleted,
    );
    if (!own) {
      if (!pending.some(one => one.id === id)) {
        throw inviteGone();
      }
      await admit(group, id, userId);
    }
    for (const one of pending) {
      if (one.id === id ? own : one.email === email) {
        await endMembership(group, one.id);
      }
    }
  });
  return groupId;
};
