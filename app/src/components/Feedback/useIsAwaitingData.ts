import { useStoreSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../store/selectors';

/** True during a phone's first sync, when having nothing does not mean that there is nothing. */
export const useIsAwaitingData = (): boolean =>
  useStoreSelector(state => {
    const { online, hasSynced } = selectSyncStatus(state);
    return online && !hasSynced;
  });
