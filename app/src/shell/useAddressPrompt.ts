import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Routes } from '../navigation/routes';
import { useStoreSelector } from '../store/hooks';
import { selectUser } from '../store/selectors';

/** Asks for the mailed code after signing up or in, but not at each start of the app. */
export const useAddressPrompt = (
  container: NavigationContainerRefWithCurrent<Routes>,
): void => {
  const user = useStoreSelector(selectUser);
  const lastId = useRef(user?.id);
  useEffect(() => {
    if (user?.emailUnconfirmed && user.id !== lastId.current) {
      container.navigate('ConfirmAddress');
    }
    lastId.current = user?.id;
  }, [container, user]);
};
