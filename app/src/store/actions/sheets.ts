import {
  countsInScope,
  NO_ROWS,
  readCareer,
  totalsByAthlete,
  type Career,
  type MatchSheet,
  type RankedTotals,
  type RankingScope,
  type SheetRows,
} from '@league/rules';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { StoredSheet } from '../../database/rows';
import type { LocalDatabase } from '../../database/localDatabase';
import type { StoreState, StoreThunk } from '../createStore';
import { selectGroupMatches, selectMatch } from '../selectors/matches';
import { showStorageFault } from './session';

/** Loads a match's sheet and keeps it live, until the returned function is called. */
export const openSheet =
  (matchId: string): StoreThunk<() => void> =>
  (dispatch, _getState, { account }) => {
    account?.replica.hold(matchId).catch(() => dispatch(showStorageFault()));
    const stopWatching = account?.watch();
    return () => {
      stopWatching?.();
      account?.replica.release(matchId);
    };
  };

/** Rows by match: the loaded ones, which include pending writes, in place of the stored ones. */
const readRows =
  (
    read: (database: LocalDatabase) => Promise<StoredSheet[]>,
  ): StoreThunk<Promise<Map<string, SheetRows>>> =>
  async (_dispatch, getState, { account }) => {
    const stored = account ? await read(account.replica.database) : [];
    return new Map<string, SheetRows>([
      ...stored.map(sheet => [sheet.matchId, sheet] as const),
      ...getState().replica.ledger.sheets,
    ]);
  };

const toSheets = (
  state: StoreState,
  matchIds: Iterable<string>,
  rows: ReadonlyMap<string, SheetRows>,
): MatchSheet[] =>
  [...matchIds].flatMap(id => {
    const match = selectMatch(state, id);
    const { events, attendance } = rows.get(id) ?? NO_ROWS;
    return match ? [{ match, events, attendance }] : [];
  });

export const readSheets =
  (matchIds: readonly string[]): StoreThunk<Promise<MatchSheet[]>> =>
  async (dispatch, getState) => {
    const rows = await dispatch(
      readRows(database => database.readSheets(matchIds)),
    );
    return toSheets(getState(), matchIds, rows);
  };

const answersFor = weakMapMemoize(
  (..._sources: unknown[]) => new Map<string, unknown>(),
);

/** Reads once while no match changes, so that a list, its other tabs and its image share the work. */
const remembered =
  <T>(
    question: unknown[],
    read: StoreThunk<Promise<T>>,
  ): StoreThunk<Promise<T>> =>
  async (dispatch, getState) => {
    const { ledger, historyVersion } = getState().replica;
    const answers = answersFor(
      ledger.matches,
      ledger.championships,
      historyVersion,
    );
    const key = JSON.stringify(question);
    if (!answers.has(key)) {
      answers.set(key, await dispatch(read));
    }
    return answers.get(key) as T;
  };

export const readAthleteTotals = (
  groupId: string,
  scope: RankingScope,
): StoreThunk<Promise<Map<string, RankedTotals>>> =>
  remembered(['totals', groupId, scope], async (dispatch, getState) => {
    const matchIds = selectGroupMatches(getState(), groupId)
      .filter(match => countsInScope(match, scope))
      .map(match => match.id);
    return totalsByAthlete(await dispatch(readSheets(matchIds)));
  });

export const readAthleteCareer = (
  athleteId: string,
): StoreThunk<Promise<Career>> =>
  remembered(['career', athleteId], async (dispatch, getState) => {
    const rows = await dispatch(
      readRows(database => database.readSheetsOf(athleteId)),
    );
    return readCareer(athleteId, toSheets(getState(), rows.keys(), rows));
  });
