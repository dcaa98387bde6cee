import {
  NO_ROWS,
  readCareer,
  type Career,
  type MatchSheet,
  type SheetRows,
} from '@league/rules';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { StoredSheet } from '../../database/rows';
import type { LocalDatabase } from '../../database/localDatabase';
import type { StoreState, StoreThunk } from '../createStore';
import { selectMatch } from '../selectors/matches';
import { showStorageFault } from './session';

/** Loads a match's sheet and keeps it live, until the returned function is called. */
export const openSheet =
  (matchId: string): StoreThunk<() => void> =>
  (dispatch, _getState, { account }) => {
    account?.replica.sheets
      .hold(matchId)
      .catch(() => dispatch(showStorageFault()));
    const stopWatching = account?.watch();
    return () => {
      stopWatching?.();
      account?.replica.sheets.release(matchId);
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

const careersFor = weakMapMemoize(
  (..._sources: unknown[]) => new Map<string, Career>(),
);

/** Reads once while no match changes, so that a profile and its image share the work. */
export const readAthleteCareer =
  (athleteId: string): StoreThunk<Promise<Career>> =>
  async (dispatch, getState) => {
    const { ledger, historyVersion } = getState().replica;
    const careers = careersFor(
      ledger.matches,
      ledger.championships,
      historyVersion,
    );
    let career = careers.get(athleteId);
    if (!career) {
      const rows = await dispatch(
        readRows(database => database.readSheetsOf(athleteId)),
      );
      career = readCareer(athleteId, toSheets(getState(), rows.keys(), rows));
      careers.set(athleteId, career);
    }
    return career;
  };
