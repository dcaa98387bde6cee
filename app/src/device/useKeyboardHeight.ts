import { useSyncExternalStore } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';
const listeners = new Set<() => void>();
let reported = 0;

function follow(event: KeyboardEvent, height: number): void {
  Keyboard.scheduleLayoutAnimation(event);
  reported = height;
  listeners.forEach(listener => listener());
}

// Kept for the whole app: Android says nothing to a screen that opens under a keyboard already up.
Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', event =>
  follow(event, event.endCoordinates.height),
);
Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', event =>
  follow(event, 0),
);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** How much of the screen the keyboard covers, from the bottom edge. In a browser, nothing. */
export function useKeyboardHeight(): number {
  const height = useSyncExternalStore(subscribe, () => reported);
  const { bottom } = useSafeAreaInsets();
  // Android leaves its navigation bar out of the height.
  return height > 0 && !IS_IOS ? height + bottom : height;
}
