import {
  answerAtOnce,
  askMatchDay,
  kickoffDay,
  readMatchDay,
  type DayTeams,
  type Match,
  type MatchDay,
} from '@league/rules';
import { weakMapMemoize } from '@reduxjs/toolkit';
import maxBy from 'lodash-es/maxBy.js';
import takeRightWhile from 'lodash-es/takeRightWhile.js';
import type { ById, Ledger } from '../../sync/ledger';
import { factsOf, findStored } from '../../sync/localFacts';
import type { StoreState } from '../createStore';
import { selectDayMatches } from './days';
import { selectMatches, selectSheet } from './matches';

const latestBefore = weakMapMemoize(
  (all: ById<DayTeams>, championshipId: string, day: string) =>
    maxBy(
      [...all.values()].filter(
        teams => teams.championshipId === championshipId && teams.day < day,
      ),
      teams => teams.day,
    ),
);

/** Of the latest day before this one that has teams. */
export const selectLastDayTeams = (
  state: StoreState,
  championshipId: string,
  day: string,
): DayTeams | undefined =>
  latestBefore(state.replica.ledger.dayTeams, championshipId, day);

/** Whether the championship's last match day had teams of its own, and this one has none yet. */
export const selectDrawIsDue = (
  state: StoreState,
  championshipId: string,
  day: string,
): boolean => {
  const last = selectLastDayTeams(state, championshipId, day);
  return (
    last !== undefined &&
    !findStored(state.replica.ledger, 'dayTeams', { championshipId, day }) &&
    !takeRightWhile(
      selectMatches(state, championshipId),
      ({ kickoff }) => last.day < kickoffDay(kickoff),
    ).some(
      ({ status, kickoff }) =>
        status === 'finished' && kickoffDay(kickoff) < day,
    )
  );
};

const dayOf = weakMapMemoize((ledger: Ledger, match: Match, ofDay: Match[]) =>
  answerAtOnce(askMatchDay(match), {
    ...factsOf(ledger),
    matchesOf: () => ofDay,
  }),
);

// The next two read the sheets that `useDaySheets` holds, and give a new object after any change.

/** The day after all its games so far. */
export const selectWholeDay = (
  state: StoreState,
  championshipId: string,
  day: string,
): MatchDay =>
  readMatchDay(
    findStored(state.replica.ledger, 'dayTeams', { championshipId, day }),
    selectDayMatches(state, championshipId, day).flatMap(
      ({ id }) => selectSheet(state, id) ?? [],
    ),
  );

/** The day as it stands for one match. */
export const selectMatchDay = (state: StoreState, match: Match): MatchDay =>
  dayOf(
    state.replica.ledger,
    match,
    selectDayMatches(state, match.championshipId, kickoffDay(match.kickoff)),
  );
