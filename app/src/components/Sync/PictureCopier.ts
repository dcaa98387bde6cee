import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { dropCardImages } from '../../device/cardImage';
import { pictureCopyLoop } from '../../store/actions/pictureCopies';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectPictureNames, selectSyncStatus } from '../../store/selectors';
import type { RetryLoop } from '../../sync/retryLoop';

/** Keeps the phone's copies of crests and photos in step with its records. */
export const PictureCopier = (): null => {
  const dispatch = useStoreDispatch();
  const names = useStoreSelector(selectPictureNames, shallowEqual);
  const online = useStoreSelector(state => selectSyncStatus(state).online);
  const loop = useRef<RetryLoop>(undefined);

  useEffect(() => {
    dropCardImages().catch(() => {});
    loop.current = dispatch(pictureCopyLoop());
    return () => {
      loop.current?.stop();
    };
  }, [dispatch]);

  useEffect(() => {
    loop.current?.runNow();
  }, [names, online]);
  return null;
};
