import { onForeground } from './foreground';
import type { Connection } from './types';

export const connection: Connection = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
  onForeground,
};
