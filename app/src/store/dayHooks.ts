import { kickoffDay, type Match, type MatchDay } from '@league/rules';
import isEqual from 'lodash-es/isEqual.js';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { openSheet } from './actions/sheets';
import { useStoreDispatch, useStoreSelector } from './hooks';
import { selectDayMatches } from './selectors/days';
import { selectMatchDay, selectWholeDay } from './selectors/dayTeams';

/** An absence in one game bears on the day's others, so their sheets are kept live together. */
const useDaySheets = (
  championshipId: string | undefined,
  day: string,
): void => {
  const dispatch = useStoreDispatch();
  const matchIds = useStoreSelector(
    state => selectDayMatches(state, championshipId, day).map(({ id }) => id),
    shallowEqual,
  );
  useEffect(() => {
    const closers = matchIds.map(id => dispatch(openSheet(id)));
    return () => closers.forEach(close => close());
  }, [dispatch, matchIds]);
};

/** As lists, since comparing maps in any order takes quadratic time. */
const isSameDay = (a: MatchDay | undefined, b: MatchDay | undefined): boolean =>
  isEqual(a && [...a.places, ...a.absences], b && [...b.places, ...b.absences]);

export const useWholeDay = (championshipId: string, day: string): MatchDay => {
  useDaySheets(championshipId, day);
  return useStoreSelector(
    state => selectWholeDay(state, championshipId, day),
    isSameDay,
  );
};

export const useMatchDay = (match: Match | undefined): MatchDay | undefined => {
  useDaySheets(match?.championshipId, kickoffDay(match?.kickoff ?? ''));
  return useStoreSelector(
    state => match && selectMatchDay(state, match),
    isSameDay,
  );
};
