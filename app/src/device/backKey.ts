import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button for as long as the caller is mounted. */
export const useBackKey = (onBack: () => void): void =>
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
