import type { Membership } from '@league/rules';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { useConfirm } from '../../components/Feedback/Confirm';
import type { Question } from '../../texts/common';
import { List } from '../../components/List/List';
import { AppText } from '../../components/Text/AppText';
import { useAppNavigation } from '../../navigation/hooks';
import { leaveUnknownGroup } from '../../store/actions/queue';
import { syncNow } from '../../store/actions/session';
import { membersApi } from '../../store/api/members';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import {
  selectIsUnknownGroup,
  selectMemberships,
  selectUnsentInGroup,
  selectUser,
} from '../../store/selectors';
import { showToast } from '../../store/slices/toast';
import { memberTexts as texts } from '../../texts/members';
import type { GroupTabProps } from '../Groups/tab';
import { InviteForm } from './InviteForm';
import { InvitePanel } from './InvitePanel';
import { MemberRow } from './MemberRow';
import { useInviting } from './useInviting';

export const MembersTab = ({
  groupId,
  mayEdit,
}: GroupTabProps): ReactElement => {
  const dispatch = useStoreDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const user = useStoreSelector(selectUser);
  const members = useStoreSelector(state => selectMemberships(state, groupId));
  const unsent = useStoreSelector(state => selectUnsentInGroup(state, groupId));
  const isUnknown = useStoreSelector(state =>
    selectIsUnknownGroup(state, groupId),
  );
  const [removeMember] = membersApi.useRemoveMemberMutation();
  const { invite, sent, dismiss } = useInviting(groupId, members);
  const own = members.find(member => member.userId === user?.id);

  useEffect(() => {
    dispatch(syncNow());
  }, [dispatch]);

  const complain = (text: string | undefined): void => {
    if (text) {
      dispatch(showToast({ tone: 'error', text }));
    }
  };

  const end = async (member: Membership, question: Question): Promise<void> => {
    if (!(await confirm({ ...question, danger: true }))) {
      return;
    }
    if (member === own) {
      // Someone who leaves must first hand in what they recorded.
      await dispatch(syncNow());
    }
    const { error } = await removeMember(member);
    complain(error?.message);
    if (!error && member === own) {
      navigation.popTo('Groups');
    }
    await dispatch(syncNow());
  };

  const leave = async (): Promise<void> => {
    if (own && !isUnknown) {
      await end(own, unsent > 0 ? texts.leaveUnsent(unsent) : texts.leave);
    } else if (await confirm({ ...texts.leaveUnknown, danger: true })) {
      navigation.popTo('Groups');
      await dispatch(leaveUnknownGroup(groupId));
    }
  };

  const resend = async (email: string): Promise<void> => {
    if (await confirm(texts.resend(email))) {
      complain((await invite(email)).refusal?.message);
    }
  };

  return (
    <>
      <List
        data={members}
        keyExtractor={member => member.id}
        ListHeaderComponent={mayEdit ? <InviteForm invite={invite} /> : null}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            isOwn={item === own}
            onResend={resend}
            onRemove={mayEdit ? question => end(item, question) : undefined}
          />
        )}
        ListFooterComponent={
          (own || isUnknown) && !mayEdit ? (
            <>
              <AppText className="mb-6 mt-1 text-[13px] text-muted">
                {texts.readOnly}
              </AppText>
              <Button
                variant="danger"
                icon={LogOut}
                label={texts.leaveLabel}
                onPress={leave}
              />
            </>
          ) : null
        }
      />
      {sent && <InvitePanel invite={sent} onClose={dismiss} />}
    </>
  );
};
