import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import { selectReachedLimit } from '../store/selectors';
import { limitShown } from '../store/slices/session';
import type { Routes } from '../navigation/routes';

/** Opens Subscription when the server refuses a queued write for a tier limit. */
export const useReachedLimit = (
  container: NavigationContainerRefWithCurrent<Routes>,
  isReady: boolean,
): void => {
  const dispatch = useStoreDispatch();
  const reached = useStoreSelector(selectReachedLimit);
  useEffect(() => {
    if (reached && isReady) {
      container.navigate('Subscription', reached);
      dispatch(limitShown());
    }
  }, [container, dispatch, isReady, reached]);
};
