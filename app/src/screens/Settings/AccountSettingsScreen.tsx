import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBilling } from '../../billing/useBilling';
import { IconTile } from '../../components/Badge/IconTile';
import { Button } from '../../components/Button/Button';
import { useConfirm } from '../../components/Feedback/Confirm';
import { PlainHttpNotice } from '../../components/Feedback/PlainHttpNotice';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ListRow } from '../../components/List/ListRow';
import { QueueRow } from '../../components/Sync/QueueRow';
import type { ScreenProps } from '../../navigation/routes';
import { signOut } from '../../store/actions/session';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectUnsentCount, selectUser } from '../../store/selectors';
import { accountTexts } from '../../texts/account';
import { settingsTexts as texts } from '../../texts/settings';
import { subscriptionTexts } from '../../texts/subscription';
import { DeletionDialog } from './DeletionDialog';

export const AccountSettingsScreen = ({
  navigation,
}: ScreenProps<'Settings'>): ReactElement => {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const user = useStoreSelector(selectUser);
  const unsent = useStoreSelector(selectUnsentCount);
  const { tier } = useBilling();
  const [isDeleting, setDeleting] = useState(false);

  const leave = async (): Promise<void> => {
    if (user?.emailUnconfirmed && !user.email) {
      navigation.navigate('ConfirmAddress');
    } else if (
      unsent === 0 ||
      (await confirm({ ...texts.unsent(unsent), danger: true }))
    ) {
      await dispatch(signOut());
    }
  };

  return (
    <Screen scroll header={<Header title={texts.title} />}>
      <PlainHttpNotice />
      {user && (
        <ListRow
          title={user.displayName}
          subtitle={
            user.email ||
            (user.emailUnconfirmed ? texts.noAddress : texts.appleAccount)
          }
          leading={<IconTile icon={UserRound} />}
        />
      )}
      {user?.emailUnconfirmed && (
        <ListRow
          title={accountTexts.confirm.title}
          subtitle={texts.unconfirmed}
          leading={<IconTile icon={MailWarning} />}
          onPress={() => navigation.navigate('ConfirmAddress')}
        />
      )}
      <ListRow
        title={subscriptionTexts.title}
        subtitle={subscriptionTexts.currentTier(tier)}
        leading={<IconTile icon={Crown} />}
        onPress={() => navigation.navigate('Subscription')}
      />
      <QueueRow />
      <ListRow
        title={texts.signOut}
        leading={<IconTile icon={LogOut} />}
        onPress={leave}
      />
      <View className="grow justify-end pt-6">
        <Button
          variant="danger"
          icon={Trash}
          label={texts.deletion.open}
          onPress={() => setDeleting(true)}
        />
      </View>
      {isDeleting && <DeletionDialog onClose={() => setDeleting(false)} />}
    </Screen>
  );
};
