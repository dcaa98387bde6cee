import { useEffect, useState, type ReactElement } from 'react';
import { useGoBack } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { accountsApi } from '../../store/api/accounts';
import { useStoreSelector } from '../../store/hooks';
import { selectUser } from '../../store/selectors';
import { NewPasswordPage } from './NewPasswordPage';

/** Opened by the link in a reset's e-mail, whoever is signed in, so it must leave by itself. */
export const ResetLinkScreen = ({
  navigation,
  route,
}: ScreenProps<'ResetLink'>): ReactElement => {
  const { token } = route.params;
  const goBack = useGoBack();
  const [save] = accountsApi.useSetPasswordByLinkMutation();
  const [ownerId, setOwnerId] = useState<string>();
  const isIn = useStoreSelector(
    state => ownerId !== undefined && selectUser(state)?.id === ownerId,
  );

  useEffect(() => {
    if (isIn) {
      navigation.reset({ routes: [{ name: 'Groups' }] });
    }
  }, [isIn, navigation]);

  return (
    <NewPasswordPage
      onSave={async password => {
        const answer = await save({ token, password });
        setOwnerId(answer.data?.user.id);
        return answer;
      }}
      onRestart={goBack}
    />
  );
};
