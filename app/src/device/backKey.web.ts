import { useEffect } from 'react';

/** Takes the Escape key for as long as the caller is mounted. */
export const useBackKey = (onBack: () => void): void =>
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') {
        onBack();
      }
    };
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onBack]);
