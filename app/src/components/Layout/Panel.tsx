import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackKey } from '../../device/backKey';
import { commonTexts } from '../../texts/common';
import { gaps } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { AppText } from '../Text/AppText';
import { Heading } from '../Text/Heading';
import { Column } from './Column';
import { OverScreen } from './PanelHost';

interface PanelProps {
  title: string;
  subtitle?: string;
  /** Beside the title, before the close button. */
  accessory?: ReactNode;
  footer?: ReactNode;
  /** False leaves the screen behind undimmed. */
  dim?: boolean;
  /** How much of the window stays uncovered, unless the keyboard leaves no room. */
  clearTop?: number;
  /** Takes all the height it may, so that its rows stay put as a list in it shrinks. */
  fills?: boolean;
  onClose: () => void;
  /** Put whatever can be long in a `Scroll` or `List`. */
  children?: ReactNode;
}

/** A bottom panel, open for as long as it is rendered anywhere in a screen. */
export const Panel = ({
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
  useBackKey(onClose);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <OverScreen>
      <KeyboardAvoidingView
        role="dialog"
        aria-modal
        aria-label={title}
        behavior="padding"
        className={`absolute bottom-0 left-0 right-0 top-0 ${dim ? 'bg-inkDark/60' : ''}`}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          className={fills ? '' : 'shrink grow'}
          style={{ minHeight: insets.top + 24, flexBasis: clearTop }}
          onPress={onClose}
        />
        <Column
          className={`min-h-[180px] shrink-[1000] rounded-t-3xl border border-b-0 border-lineStrong bg-card ${fills ? 'flex-1' : ''}`}
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="flex-row items-center py-3" style={gaps.small}>
            <View className="flex-1">
              <Heading className="text-lg">{title}</Heading>
              {subtitle ? (
                <AppText className="text-[13px] text-muted">{subtitle}</AppText>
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
          {children}
          {footer ? (
            <View className="pt-2" style={gaps.small}>
              {footer}
            </View>
          ) : null}
        </Column>
      </KeyboardAvoidingView>
    </OverScreen>
  );
};
