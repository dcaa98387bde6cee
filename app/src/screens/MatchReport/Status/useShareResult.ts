import { useCallback } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';

export const useShareResult = (matchId: string): (() => void) => {
  const navigation = useAppNavigation();
  return useCallback(
    () =>
      navigation.navigate('SharePreview', {
        subject: { kind: 'result', matchId },
      }),
    [matchId, navigation],
  );
};
