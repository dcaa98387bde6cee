import {
  NO_ROWS,
  readCareer,
  type Career,
  type MatchSheet,
  type SheetRows,
} from '@league/rules';
import type { StoredSheet } from '../../database/rows';
import type { LocalDatabase } from '../../database/localDatabase';
import type { StoreState, StoreThunk } from '../createStore';
import { selectMatch } from '../selectors/matches';
import { readOnce } from './readOnce';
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

/** Reads once while no finished match changes. No fold, since it needs only the athlete's own sheets. */
export const readAthleteCareer =
  (athleteId: string): StoreThunk<Promise<Career>> =>
  (dispatch, getState) => {
    const { ledger, historyVersion } = getState().replica;
    const sources = [ledger.championships, historyVersion, athleteId];
    return readOnce(sources, async () => {
      const rows = await dispatch(
        readRows(database => database.readSheetsOf(athleteId)),
      );
      return readCareer(athleteId, toSheets(getState(), rows.keys(), rows));
    });
  };
