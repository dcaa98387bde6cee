import {
  hasSuspensions,
  type CardRecords,
  type Career,
  type Championship,
  type MatchSheet,
  type RankedTotals,
  type RankingScope,
  type Timed,
} from '@league/rules';
import isEqual from 'lodash-es/isEqual.js';
import { useEffect, useMemo, useState } from 'react';
import { readAthleteTotals, readChampionshipCards } from './actions/history';
import { showStorageFault } from './actions/session';
import { openSheet, readAthleteCareer } from './actions/sheets';
import { useStoreDispatch, useStoreSelector, type StoreThunk } from './hooks';
import { selectSheet } from './selectors/matches';

/** The match with its events and marks, kept live. Undefined while loading, or if there is none. */
export const useMatchSheet = (
  matchId: string | undefined,
): MatchSheet | undefined => {
  const dispatch = useStoreDispatch();
  useEffect(
    () => (matchId ? dispatch(openSheet(matchId)) : undefined),
    [dispatch, matchId],
  );
  // A pull brings back what this phone sent, which must not draw the editor again.
  return useStoreSelector(state => selectSheet(state, matchId), isEqual);
};

/** Reads again when a finished match changes, and shows the last answer meanwhile. */
const useHistory = <T>(
  read: StoreThunk<Promise<T>> | undefined,
): T | undefined => {
  const dispatch = useStoreDispatch();
  const version = useStoreSelector(
    state => read && state.replica.historyVersion,
  );
  const [answer, setAnswer] = useState<{ read: unknown; value: T }>();
  useEffect(() => {
    if (!read) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(read).then(
      value => isCurrent && setAnswer({ read, value }),
      () => dispatch(showStorageFault()),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, read, version]);
  return answer && answer.read === read ? answer.value : undefined;
};

/** For `rankAthletes`. Undefined while loading. */
export const useAthleteTotals = (
  groupId: string,
  scope: RankingScope,
): ReadonlyMap<string, RankedTotals> | undefined => {
  const within = 'year' in scope ? scope.year : scope.championshipId;
  return useHistory(
    useMemo(
      () =>
        readAthleteTotals(
          groupId,
          typeof within === 'number'
            ? { year: within }
            : { championshipId: within },
        ),
      [groupId, within],
    ),
  );
};

/** Undefined while loading. */
export const useCareer = (athleteId: string): Career | undefined =>
  useHistory(useMemo(() => readAthleteCareer(athleteId), [athleteId]));

/** Now, or before one match. Undefined while loading, and in a championship with no suspensions. */
export const useCardRecords = (
  championship: Championship | undefined,
  until?: Timed,
): CardRecords | undefined => {
  // Not the match itself, which every goal replaces.
  const { id, kickoff = '', createdAt = '' } = until ?? {};
  return useHistory(
    useMemo(
      () =>
        championship && hasSuspensions(championship)
          ? readChampionshipCards(
              championship,
              id ? { id, kickoff, createdAt } : undefined,
            )
          : undefined,
      [championship, createdAt, id, kickoff],
    ),
  );
};
