import { useEffect } from 'react';
import { onForeground } from './foreground';

// A browser may refuse (low battery), and offers no lock over plain http. The screen then dims as usual.
const requestLock = async (): Promise<WakeLockSentinel | undefined> =>
  navigator.wakeLock?.request().catch(() => undefined);

export function useKeepAwake(active: boolean): void {
  useEffect(() => {
    if (active) {
      let lock = requestLock();
      // The browser drops the lock whenever the tab is hidden.
      const stopListening = onForeground(() => {
        lock = requestLock();
      });
      return () => {
        stopListening();
        void lock.then(held => held?.release());
      };
    }
  }, [active]);
}
