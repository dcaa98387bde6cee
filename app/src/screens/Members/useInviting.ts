import type { InviteReply, Membership, Refusal } from '@league/rules';
import { useAppNavigation } from '../../navigation/hooks';
import { syncNow } from '../../store/actions/session';
import { membersApi } from '../../store/api/members';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectTierRefusal } from '../../store/selectors';

/** A tier limit is neither sent nor a refusal to show: it opens Subscription. */
export type Invite = (
  email: string,
) => Promise<{ isSent: boolean; refusal?: Partial<Refusal> }>;

interface Inviting {
  invite: Invite;
  sent: InviteReply | undefined;
  dismiss: () => void;
}

export const useInviting = (
  groupId: string,
  members: readonly Membership[],
): Inviting => {
  const dispatch = useStoreDispatch();
  const navigation = useAppNavigation();
  const [request, { data, reset }] = membersApi.useInviteMemberMutation();
  const overLimit = useStoreSelector(state =>
    selectTierRefusal(state, { kind: 'coorganizer', groupId }),
  );

  const send = async (email: string): Promise<Partial<Refusal> | undefined> => {
    if (members.length === 0) {
      // Not even the owner is listed: the group has yet to reach the server.
      await dispatch(syncNow());
    }
    const { error } = await request({ groupId, email });
    dispatch(syncNow());
    return error;
  };

  const invite: Invite = async email => {
    const takesPlace = members.every(member => member.email !== email);
    const refusal = takesPlace && overLimit ? overLimit : await send(email);
    if (refusal?.limit) {
      navigation.navigate('Subscription', { limit: refusal.limit, groupId });
      return { isSent: false };
    }
    return { isSent: !refusal, refusal };
  };

  return { invite, sent: data, dismiss: reset };
};
