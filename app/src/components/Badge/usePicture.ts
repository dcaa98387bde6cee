import { pictureName } from '@league/rules';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { keptPhotoFile } from '../../device/keptPhotos';
import { usePictureQuery } from '../../store/api/picturesApi';
import { useStoreSelector } from '../../store/hooks';
import { selectQueuedPhoto, selectSyncStatus } from '../../store/selectors';

/**
 * The crest or photo of the team or athlete with this id, at an address that needs no network.
 * One that waits to be uploaded comes first. Null until it is at hand, so nothing waits for it.
 */
export const usePicture = (
  id: string | undefined,
  url: string | null | undefined,
): string | null => {
  const queued = useStoreSelector(state => selectQueuedPhoto(state, id));
  const { currentData, isError, refetch } = usePictureQuery(
    pictureName(url) ?? skipToken,
  );
  const online = useStoreSelector(state => selectSyncStatus(state).online);
  useEffect(() => {
    if (online && isError) {
      refetch();
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once per reconnection, not per failure
  }, [online]);
  return queued ? keptPhotoFile(queued).uri : (currentData ?? null);
};
