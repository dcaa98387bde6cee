import { useRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSpoken } from '../../device/useSpoken';
import { useAppNavigation } from '../../navigation/hooks';
import { useStoreSelector, type StoreState } from '../../store/hooks';
import {
  selectIsSyncStalled,
  selectSessionPhase,
  selectSyncStatus,
  selectUser,
} from '../../store/selectors';
import { syncTexts, withPending } from '../../texts/sync';
import { FAULT_NAMES, troubleTexts } from '../../texts/trouble';
import { colors, gaps } from '../../theme';
import { Tappable } from '../Button/Tappable';
import { AppText } from '../Text/AppText';

interface StripProps {
  icon: LucideIcon;
  text: string;
}

const StatusStrip = ({ icon: Icon, text }: StripProps): ReactElement => {
  // By its icon, so that a count that changes is not said again.
  useSpoken(text, Icon);
  return (
    <View
      role="status"
      className="flex-row items-center justify-center bg-line px-4 py-1"
      style={gaps.small}
    >
      <Icon color={colors.ink} size={15} />
      <AppText className="shrink text-[13px]">{text}</AppText>
    </View>
  );
};

const ActionStrip = ({
  icon: Icon,
  text,
  route,
}: StripProps & {
  route: 'NeedsAttention' | 'RenewSession';
}): ReactElement | null => {
  const navigation = useAppNavigation();
  useSpoken(text, Icon);
  return useRoute().name === route ? null : (
    <Tappable
      className="min-h-[44px] flex-row items-center justify-center bg-amber px-4"
      style={gaps.small}
      onPress={() => navigation.navigate(route)}
    >
      <Icon color={colors.inkDark} size={17} />
      <AppText weight="semibold" className="shrink text-sm text-inkDark">
        {text}
      </AppText>
      <ChevronRight color={colors.inkDark} size={17} />
    </Tappable>
  );
};

/** Null while all is well: a banner that came and went with each goal would move the buttons. */
const selectTrouble = (
  state: StoreState,
): ReturnType<typeof selectSyncStatus> | null => {
  const status = selectSyncStatus(state);
  const { attention, progress, outdated } = status;
  return selectUser(state) &&
    (selectIsSyncStalled(state) ||
      attention > 0 ||
      progress !== null ||
      outdated)
    ? status
    : null;
};

/** Says, at the top of every screen, when changes are not reaching the server. */
export const SyncBanner = memo((): ReactElement | null => {
  const status = useStoreSelector(selectTrouble);
  const isExpired = useStoreSelector(selectSessionPhase) === 'expired';
  const isStalled = useStoreSelector(selectIsSyncStalled);
  if (!status) {
    return null;
  }
  const { online, fault, pending, attention, progress, outdated } = status;
  return (
    <>
      {!online && (
        <StatusStrip icon={CloudOff} text={syncTexts.offline(pending)} />
      )}
      {online && fault && (
        <StatusStrip
          icon={CloudAlert}
          text={withPending(FAULT_NAMES[fault], pending)}
        />
      )}
      {online && isExpired && (
        <ActionStrip
          icon={LogIn}
          text={syncTexts.expired(pending)}
          route="RenewSession"
        />
      )}
      {outdated && (
        <StatusStrip
          icon={CloudAlert}
          text={
            outdated === 'app'
              ? syncTexts.updateApp
              : syncTexts.updateServer(pending)
          }
        />
      )}
      {progress !== null && (
        <StatusStrip
          icon={CloudDownload}
          text={(isStalled ? troubleTexts.incomplete : syncTexts.downloading)(
            progress,
          )}
        />
      )}
      {attention > 0 && (
        <ActionStrip
          icon={TriangleAlert}
          text={syncTexts.attention(attention)}
          route="NeedsAttention"
        />
      )}
    </>
  );
});
