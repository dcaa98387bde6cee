import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../device/useKeyboardHeight';
import { gaps } from '../../theme';
import { ToastArea } from '../Feedback/Toast';
import { SyncBanner } from '../Sync/SyncBanner';
import { Column } from './Column';
import { Glow } from './Glow';
import { Scroll } from './Scroll';

const EDGES = ['top', 'left', 'right'] as const;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Leave it off when the content brings a `List` or `Scroll` of its own. */
  scroll?: boolean;
  /** For a screen whose fields are all in panels: it stays put under the keyboard. */
  ignoresKeyboard?: boolean;
  children?: ReactNode;
}

export const Screen = ({
  header,
  footer,
  scroll,
  ignoresKeyboard,
  children,
}: ScreenProps): ReactElement => {
  const keyboard = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const paddingBottom = (!ignoresKeyboard && keyboard) || insets.bottom;
  return (
    <View role="main" className="flex-1 bg-screen" style={{ paddingBottom }}>
      <Glow />
      <SafeAreaView edges={EDGES} className="flex-1">
        <SyncBanner />
        <Column className="flex-1">
          {header}
          <ToastArea>
            {scroll ? <Scroll>{children}</Scroll> : children}
          </ToastArea>
          {footer ? (
            <View className="pb-3 pt-2" style={gaps.small}>
              {footer}
            </View>
          ) : null}
        </Column>
      </SafeAreaView>
    </View>
  );
};
