import NetInfo from '@react-native-community/netinfo';
import { onForeground } from './foreground';
import type { Connection } from './types';

// By default NetInfo polls an outside host. Our own requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

let online = true;
const listeners = new Set<(online: boolean) => void>();

NetInfo.addEventListener(({ isConnected }) => {
  if (isConnected !== null && isConnected !== online) {
    online = isConnected;
    listeners.forEach(listener => listener(online));
  }
});

export const connection: Connection = {
  isOnline: () => online,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  onForeground,
};
