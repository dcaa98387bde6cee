import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { storageAccess } from '../../device/storageAccess';
import { launch } from '../../store/actions/session';
import { createStore } from '../../store/createStore';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectSessionPhase } from '../../store/selectors';
import { thisPhone } from '../../store/thisPhone';
import { syncTexts } from '../../texts/sync';
import { Button } from '../Button/Button';
import { EmptyState } from '../Feedback/EmptyState';
import { Loading } from '../Feedback/Loading';

const NoAccess = ({
  reason,
}: {
  reason: 'otherTab' | 'denied';
}): ReactElement => {
  const { action, ...texts } = syncTexts[reason];
  return (
    <View role="main" className="flex-1 bg-screen px-5">
      <EmptyState icon={reason === 'denied' ? HardDrive : AppWindow} {...texts}>
        <Button label={action} onPress={storageAccess.claim} />
      </EmptyState>
    </View>
  );
};

const Launched = ({ children }: PropsWithChildren): ReactElement => {
  const dispatch = useStoreDispatch();
  useEffect(() => dispatch(launch()), [dispatch]);
  return useStoreSelector(selectSessionPhase) === 'starting' ? (
    <View className="flex-1 bg-screen">
      <Loading />
    </View>
  ) : (
    <>{children}</>
  );
};

/** Provides the store, and shows the app once the last user's data is read. */
export const StoreGate = ({ children }: PropsWithChildren): ReactElement => {
  const [store] = useState(() => createStore(thisPhone));
  const access = useSyncExternalStore(
    storageAccess.subscribe,
    storageAccess.state,
  );
  return access === 'granted' ? (
    <Provider store={store}>
      <Launched>{children}</Launched>
    </Provider>
  ) : (
    <NoAccess reason={access} />
  );
};
