import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { useEffect } from 'react';

export function useKeepAwake(active: boolean): void {
  useEffect(() => {
    if (active) {
      activateKeepAwake();
      return deactivateKeepAwake;
    }
  }, [active]);
}
