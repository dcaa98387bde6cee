import type { Store } from '@reduxjs/toolkit';

export interface Holdable {
  /** Keeps changes from the screens until the function that it returns is called. */
  holdScreens: () => () => void;
  /** Hears of a change even while the screens are held. */
  subscribeAtOnce: Store['subscribe'];
}

/** Lets a tap paint the one thing that matters before every mounted screen looks at the store. */
export const holdable = <S extends Pick<Store, 'subscribe'>>(
  store: S,
): S & Holdable => {
  const listeners = new Set<() => void>();
  let holds = 0;
  const notify = (): void => {
    if (holds === 0) {
      listeners.forEach(listener => listener());
    }
  };
  store.subscribe(notify);
  return {
    ...store,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    subscribeAtOnce: store.subscribe,
    holdScreens: () => {
      holds += 1;
      return () => {
        holds -= 1;
        notify();
      };
    },
  };
};
