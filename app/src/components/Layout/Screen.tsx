import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { gaps } from '../../theme';
import { Toast } from '../Feedback/Toast';
import { SyncBanner } from '../Sync/SyncBanner';
import { Column } from './Column';
import { Glow } from './Glow';
import { Scroll } from './Scroll';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Leave it off when the content brings a `List` or `Scroll` of its own. */
  scroll?: boolean;
  children?: ReactNode;
}

export const Screen = ({
  header,
  footer,
  scroll,
  children,
}: ScreenProps): ReactElement => (
  <KeyboardAvoidingView
    role="main"
    behavior="padding"
    className="flex-1 bg-screen"
  >
    <Glow />
    <SafeAreaView className="flex-1">
      <SyncBanner />
      <Column className="flex-1">
        {header}
        <View className="flex-1">
          {scroll ? <Scroll>{children}</Scroll> : children}
          <Toast />
        </View>
        {footer ? (
          <View className="pb-3 pt-2" style={gaps.small}>
            {footer}
          </View>
        ) : null}
      </Column>
    </SafeAreaView>
  </KeyboardAvoidingView>
);
