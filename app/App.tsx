import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/components/Feedback/Confirm';
import { CrashGuard } from './src/components/Feedback/CrashGuard';
import { StoreGate } from './src/components/Sync/StoreGate';
import { DoubleTapGuard } from './src/device/DoubleTapGuard';
import { Navigator } from './src/shell/Navigator';

const App = (): ReactElement => (
  <GestureHandlerRootView>
    <DoubleTapGuard>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <StoreGate>
          <CrashGuard>
            <ConfirmProvider>
              <Navigator />
            </ConfirmProvider>
          </CrashGuard>
        </StoreGate>
      </SafeAreaProvider>
    </DoubleTapGuard>
  </GestureHandlerRootView>
);

export default App;
