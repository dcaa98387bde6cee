import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../device/useKeyboardHeight';
import { commonTexts } from '../../texts/common';
import { gaps } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { AppText } from '../Text/AppText';
import { Heading } from '../Text/Heading';
import { Column } from './Column';
import { useDragDown } from './useDragDown';

/** What the highest panel leaves of the screen. */
export const LEAST_UNCOVERED = 24;

/** What stands on the frame's top edge. The panel gives way only if the room above is too little. */
export const AbovePanel = createContext<ReactNode>(null);

export interface PanelProps {
  title: string;
  subtitle?: string;
  /** Beside the title, before the close button. */
  accessory?: ReactNode;
  footer?: ReactNode;
  /** False leaves the screen behind undimmed. */
  dim?: boolean;
  /** How much of the window stays uncovered, while the keyboard is down. */
  clearTop?: number;
  /** Takes all the height it may, so that its rows stay put as a list in it shrinks. */
  fills?: boolean;
  onClose: () => void;
  /** Put whatever can be long in a `Scroll` or `List`. */
  children?: ReactNode;
}

/** What a bottom panel looks like. Its title drags it shut. */
export const PanelFrame = ({
  title,
  subtitle,
  accessory,
  footer,
  dim = true,
  clearTop,
  fills,
  onClose,
  children,
}: PanelProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const { gesture, offset } = useDragDown(onClose);
  const keyboard = useKeyboardHeight();
  const above = useContext(AbovePanel);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className={`absolute bottom-0 left-0 right-0 top-0 ${dim ? 'bg-inkDark/60' : ''}`}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        className={`justify-end ${fills ? '' : 'shrink grow'}`}
        style={{ minHeight: insets.top + (keyboard ? 0 : LEAST_UNCOVERED) }}
        onPress={onClose}
      >
        <View
          className="justify-end"
          style={[
            { paddingTop: insets.top },
            !keyboard && { minHeight: clearTop },
          ]}
        >
          {above}
        </View>
      </Pressable>
      <Animated.View
        style={[
          styles.sliding,
          fills && styles.filling,
          { transform: [{ translateY: offset }] },
        ]}
      >
        <Column
          className="shrink grow rounded-t-3xl border border-b-0 border-lineStrong bg-card"
          style={{ paddingBottom: (keyboard || insets.bottom) + 12 }}
        >
          <GestureDetector gesture={gesture}>
            <View
              collapsable={false}
              className="flex-row items-center justify-center pb-2 pt-4"
              style={gaps.small}
            >
              <View className="absolute top-1.5 h-1 w-10 rounded-full bg-keyLine" />
              <View className="flex-1">
                <Heading className="text-lg">{title}</Heading>
                {subtitle ? (
                  <AppText className="text-[13px] text-muted">
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              {accessory}
              <IconButton
                bare
                icon={X}
                label={commonTexts.close}
                onPress={onClose}
              />
            </View>
          </GestureDetector>
          {children}
          {footer ? (
            <View className="pt-2" style={gaps.small}>
              {footer}
            </View>
          ) : null}
        </Column>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  sliding: { minHeight: 180, flexShrink: 1000 },
  filling: { flex: 1 },
});
