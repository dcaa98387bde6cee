import { useContext, useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { afterPaint } from '../../device/afterPaint';
import { allowSecondTap } from '../../device/DoubleTapGuard';
import { PRESS_TIMING } from '../../device/pressTiming';
import { InReach } from './inReach';

export type TappableProps = Omit<PressableProps, 'style' | 'children'> &
  Pick<ViewProps, 'style' | 'children' | 'className'> & {
    /** For a stepper: each of two quick taps counts, where elsewhere they are one. */
    repeats?: boolean;
  };

/** The base of whatever can be tapped: a button that dims while it is pressed. */
export const Tappable = ({
  style,
  repeats,
  onPress,
  ...props
}: TappableProps): ReactElement => {
  const inReach = useContext(InReach);
  const [isPressed, setPressed] = useState(false);
  return (
    <Pressable
      role="button"
      {...PRESS_TIMING}
      {...props}
      onPress={event => {
        if (repeats) {
          allowSecondTap();
        }
        // A finger can lift, or Enter go down, after the key was hidden.
        if (inReach.current) {
          onPress?.(event);
        }
      }}
      onPressIn={() => setPressed(true)}
      // Not `Pressable`'s own state, which would brighten the key in the tap's frame.
      onPressOut={() => afterPaint(() => setPressed(false))}
      style={isPressed || props.disabled ? [style, styles.dimmed] : style}
    />
  );
};

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
