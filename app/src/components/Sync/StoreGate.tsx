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
import { launch, signOut } from '../../store/actions/session';
import { createStore } from '../../store/createStore';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectSessionPhase } from '../../store/selectors';
import { thisPhone } from '../../store/thisPhone';
import { settingsTexts } from '../../texts/settings';
import { syncTexts } from '../../texts/sync';
import { troubleTexts } from '../../texts/trouble';
import { Button } from '../Button/Button';
import { Halt } from '../Feedback/Halt';
import { Loading } from '../Feedback/Loading';
import { PictureCopier } from './PictureCopier';

const Launched = ({
  onRetry,
  children,
}: PropsWithChildren<{ onRetry: () => void }>): ReactElement => {
  const dispatch = useStoreDispatch();
  useEffect(() => dispatch(launch()), [dispatch]);
  switch (useStoreSelector(selectSessionPhase)) {
    case 'starting':
      return (
        <View className="flex-1 bg-screen">
          <Loading />
        </View>
      );
    case 'unreadable':
      return (
        <Halt icon={HardDrive} {...troubleTexts.unreadable}>
          <Button label={troubleTexts.retry} onPress={onRetry} />
          <Button
            variant="link"
            label={settingsTexts.signOut}
            onPress={() => dispatch(signOut())}
          />
        </Halt>
      );
    default:
      return (
        <>
          <PictureCopier />
          {children}
        </>
      );
  }
};

/** Provides the store, and shows the app once the last user's data is read, and only while it can save. */
export const StoreGate = ({ children }: PropsWithChildren): ReactElement => {
  const [store, setStore] = useState(() => createStore(thisPhone));
  const access = useSyncExternalStore(
    storageAccess.subscribe,
    storageAccess.state,
  );
  if (access !== 'granted') {
    const { action, ...texts } = syncTexts[access];
    return (
      <Halt icon={access === 'denied' ? HardDrive : AppWindow} {...texts}>
        <Button label={action} onPress={storageAccess.claim} />
      </Halt>
    );
  }
  return (
    <Provider store={store}>
      <Launched onRetry={() => setStore(createStore(thisPhone))}>
        {children}
      </Launched>
    </Provider>
  );
};
