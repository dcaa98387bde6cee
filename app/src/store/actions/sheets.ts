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

export const readAthleteTotals =
  (
    groupId: string,
    scope: RankingScope,
  ): StoreThunk<Promise<Map<string, RankedTotals>>> =>
  async (dispatch, getState) => {
    const matchIds = selectGroupMatches(getState(), groupId)
      .filter(match => countsInScope(match, scope))
      .map(match => match.id);
    return totalsByAthlete(await dispatch(readSheets(matchIds)));
  };

export const readAthleteCareer =
  (athleteId: string): StoreThunk<Promise<Career>> =>
  async (dispatch, getState) => {
    const rows = await dispatch(
      readRows(database => database.readSheetsOf(athleteId)),
    );
    return readCareer(athleteId, toSheets(getState(), rows.keys(), rows));
  };
