import {
  byKickoff,
  countsInScope,
  playedBefore,
  readCardRecords,
  totalsByAthlete,
  type CardRecords,
  type Championship,
  type RankedTotals,
  type RankingScope,
  type Timed,
} from '@league/rules';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { StoreThunk } from '../createStore';
import {
  selectAthletes,
  selectGroupMatches,
  selectMatches,
} from '../selectors';
import { foldSheets } from './foldSheets';

/** Cards are read behind the editor, and totals behind a spinner. */
const ROWS_AT_A_TIME = { cards: 1500, totals: 6000 };

const NO_TOTALS: ReadonlyMap<string, RankedTotals> = new Map();

/** A new one for each change to what bans follow from, the matches aside. */
const noCards = weakMapMemoize(
  (..._sources: object[]): CardRecords => new Map(),
);

export const readAthleteTotals =
  (
    groupId: string,
    scope: RankingScope,
  ): StoreThunk<Promise<ReadonlyMap<string, RankedTotals>>> =>
  (dispatch, getState) => {
    const matches =
      'year' in scope
        ? selectGroupMatches(getState(), groupId)
            .filter(match => countsInScope(match, scope))
            .sort(byKickoff)
        : playedBefore(selectMatches(getState(), scope.championshipId));
    return dispatch(
      foldSheets(matches, {
        first: NO_TOTALS,
        add: totalsByAthlete,
        rowsAtATime: ROWS_AT_A_TIME.totals,
      }),
    );
  };

/** As they stand now, or before the match `until`. */
export const readChampionshipCards =
  (
    championship: Championship,
    until?: Timed,
  ): StoreThunk<Promise<CardRecords>> =>
  (dispatch, getState) => {
    const state = getState();
    const athletes = selectAthletes(state, championship.groupId);
    const { dayTeams } = state.replica.ledger;
    const draws = [...dayTeams.values()];
    return dispatch(
      foldSheets(playedBefore(selectMatches(state, championship.id), until), {
        first: noCards(championship, athletes, dayTeams),
        add: (sheets, earlier) =>
          readCardRecords(championship, sheets, athletes, draws, earlier),
        rowsAtATime: ROWS_AT_A_TIME.cards,
      }),
    );
  };
