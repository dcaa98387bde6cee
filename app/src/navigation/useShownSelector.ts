import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useLeagueStore, type StoreState } from '../store/hooks';
import { useAppNavigation } from './hooks';

/**
 * Selects only while its screen is on top, and keeps the last value meanwhile. Screens under
 * the match report use it for whatever follows scores, so that a tap there costs them nothing.
 * `select` must give the same value until the state changes.
 */
export const useShownSelector = <T>(select: (state: StoreState) => T): T => {
  const store = useLeagueStore();
  // Not `useIsFocused`, which would draw a screen again just as another one covers it.
  const navigation = useAppNavigation();
  const last = useRef<{ value: T }>(undefined);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        store.subscribe(onChange),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach(stop => stop());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => {
    if (navigation.isFocused() || !last.current) {
      last.current = { value: select(store.getState()) };
    }
    return last.current.value;
  });
};
