import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
} from 'react-native';
import { DOUBLE_TAP, isSameSpot } from './doubleTap';

let lastTap: NativeTouchEvent | null = null;

/** For a control that is meant to be tapped in quick succession. Call it as it is pressed. */
export const allowSecondTap = (): void => {
  lastTap = null;
};

/** Call it after long work that changes the screen. On a phone, a tap that waited keeps the view that it was made on. */
export const dropWaitingTaps = (): void => {};

// By the touches' own times, which hold when a new screen keeps the second one waiting.
const isSecondTap = ({ nativeEvent: tap }: GestureResponderEvent): boolean => {
  if (
    lastTap &&
    tap.timestamp - lastTap.timestamp < DOUBLE_TAP.ms &&
    isSameSpot(lastTap, tap)
  ) {
    return true;
  }
  lastTap = tap;
  return false;
};

// A swipe is no tap, so the next swipe may start where it did.
const forgetSwipe = ({ nativeEvent }: GestureResponderEvent): void => {
  if (!isSameSpot(lastTap, nativeEvent)) {
    allowSecondTap();
  }
};

/** Takes the second half of a double tap before anything inside it can, modals included. */
export const DoubleTapGuard = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <View
    style={styles.fill}
    onStartShouldSetResponderCapture={isSecondTap}
    onTouchMove={forgetSwipe}
    onTouchCancel={allowSecondTap}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
