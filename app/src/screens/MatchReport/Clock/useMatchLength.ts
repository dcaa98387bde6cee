import { previousLength, type Match, type MatchLength } from '@league/rules';
import isEqual from 'lodash-es/isEqual.js';
import { useCallback, useState } from 'react';
import { save } from '../../../store/actions/save';
import { useLeagueStore, useStoreDispatch } from '../../../store/hooks';
import { selectMatches } from '../../../store/selectors';
import { showToast } from '../../../store/slices/toast';

/** The match's length. Until its clock is used, that of the previous match stands in. */
export const useMatchLength = (
  match: Match,
  hasClock: boolean,
): [MatchLength | null, (length: MatchLength | null) => void] => {
  const { id, championshipId, length: stored = null } = match;
  const dispatch = useStoreDispatch();
  const store = useLeagueStore();
  // Read once: the championship's matches change with every goal.
  const [offered, setOffered] = useState(() =>
    hasClock
      ? null
      : previousLength(match, selectMatches(store.getState(), championshipId)),
  );

  const setLength = useCallback(
    (length: MatchLength | null) => {
      const refusal =
        !isEqual(length, stored) &&
        dispatch(save('matches', { id, championshipId, length }));
      if (refusal) {
        dispatch(showToast({ tone: 'error', text: refusal.message }));
      }
      setOffered(null);
    },
    [championshipId, dispatch, id, stored],
  );
  return [stored ?? offered, setLength];
};
