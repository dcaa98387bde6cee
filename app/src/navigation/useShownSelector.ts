import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useStoreSelector, type StoreState } from '../store/hooks';

/**
 * Selects only while its screen is on top, and keeps the last value meanwhile. Screens under
 * the match report use it for whatever follows scores, so that a tap there costs them nothing.
 */
export const useShownSelector = <T>(select: (state: StoreState) => T): T => {
  const isFocused = useIsFocused();
  const last = useRef<{ value: T }>(undefined);
  return useStoreSelector(state => {
    if (isFocused || !last.current) {
      last.current = { value: select(state) };
    }
    return last.current.value;
  });
};
