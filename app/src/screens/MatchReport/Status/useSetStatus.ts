import type { MatchStatus } from '@league/rules';
import { useCallback } from 'react';
import { setMatchStatus } from '../../../store/actions/save';
import { useStoreDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/slices/toast';

/** Resolves to whether the status was set, having shown the reason if it was not. */
export const useSetStatus = (
  matchId: string,
): ((status: MatchStatus) => Promise<boolean>) => {
  const dispatch = useStoreDispatch();
  return useCallback(
    async status => {
      const refusal = await dispatch(setMatchStatus(matchId, status));
      if (refusal) {
        dispatch(showToast({ tone: 'error', text: refusal.message }));
      }
      return !refusal;
    },
    [dispatch, matchId],
  );
};
