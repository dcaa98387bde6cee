import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { noteTap } from './lastTap';

export type TappableProps = Omit<PressableProps, 'style' | 'children'> &
  Pick<ViewProps, 'style' | 'children' | 'className'>;

/** The base of whatever can be tapped: a button that dims while it is pressed. */
export const Tappable = ({
  style,
  onPress,
  ...props
}: TappableProps): ReactElement => (
  <Pressable
    role="button"
    {...props}
    onPress={event => {
      noteTap(event);
      onPress?.(event);
    }}
    style={({ pressed }) => [
      style,
      (pressed || props.disabled) && styles.dimmed,
    ]}
  />
);

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
