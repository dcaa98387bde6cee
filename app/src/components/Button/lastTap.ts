import type { GestureResponderEvent } from 'react-native';

/** Where in the window, and when, a `Tappable` was last pressed. */
export const lastTap = { x: 0, y: 0, at: 0 };

/** A press by keyboard or screen reader may have no event or no place. */
export const noteTap = (event?: GestureResponderEvent): void => {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  Object.assign(lastTap, { x: pageX, y: pageY, at: Date.now() });
};
