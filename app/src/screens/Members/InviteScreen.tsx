import MailX from 'lucide-react-native/icons/mail-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Loading } from '../../components/Feedback/Loading';
import { RefusalNotice } from '../../components/Feedback/RefusalNotice';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { AppText } from '../../components/Text/AppText';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { syncNow } from '../../store/actions/session';
import { membersApi } from '../../store/api/members';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectUser } from '../../store/selectors';
import { inviteTexts as texts } from '../../texts/members';

/** This screen stays in the stack through a sign-in, and is shown again after it. */
const Acceptance = ({ token }: { token: string }): ReactElement => {
  const dispatch = useStoreDispatch();
  const navigation = useAppNavigation();
  const user = useStoreSelector(selectUser);
  const [request, { error, isLoading, isSuccess }] =
    membersApi.useAcceptInviteMutation();

  const accept = async (): Promise<void> => {
    const { data } = await request({ token });
    if (data) {
      await dispatch(syncNow());
      navigation.reset({
        index: 1,
        routes: [{ name: 'Groups' }, { name: 'Group', params: data }],
      });
    }
  };

  return user ? (
    <>
      <RefusalNotice refusal={error} />
      <Button
        label={texts.accept}
        busy={isLoading || isSuccess}
        onPress={accept}
      />
      <AppText className="text-center text-[13px] text-muted">
        {texts.joiningAs(user.email || user.displayName)}
      </AppText>
    </>
  ) : (
    <>
      <Button label={texts.signIn} onPress={() => navigation.push('SignIn')} />
      <Button
        variant="outline"
        label={texts.signUp}
        onPress={() => navigation.push('SignUp')}
      />
    </>
  );
};

export const InviteScreen = ({
  route,
}: ScreenProps<'Invite'>): ReactElement => {
  const { token } = route.params;
  const { currentData, error, isFetching, refetch } =
    membersApi.usePreviewInviteQuery(token);

  const content = (): ReactElement => {
    if (currentData) {
      return (
        <EmptyState
          icon={Users}
          title={texts.title(currentData)}
          message={texts.message(currentData)}
        >
          <Acceptance key={token} token={token} />
        </EmptyState>
      );
    }
    return error && !isFetching ? (
      <EmptyState
        icon={MailX}
        title={texts.unavailable}
        message={error.message}
      >
        {error.code !== 'invite_unavailable' && (
          <Button label={texts.retry} onPress={() => refetch()} />
        )}
      </EmptyState>
    ) : (
      <Loading />
    );
  };

  return (
    <Screen scroll header={<Header title={texts.header} />}>
      {content()}
    </Screen>
  );
};
