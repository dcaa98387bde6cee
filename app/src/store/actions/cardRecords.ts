import {
  playedBefore,
  readCardRecords,
  type CardRecords,
  type Championship,
  type Timed,
} from '@league/rules';
import chunk from 'lodash-es/chunk.js';
import { shallowEqual } from 'react-redux';
import type { StoreThunk } from '../createStore';
import { selectAthletes, selectMatches } from '../selectors';
import { readSheets } from './sheets';

/** Few enough that a tap never waits long behind them. */
const MATCHES_AT_A_TIME = 8;

/** The Table tab and the next match's report want the same answer. */
const lastRead = new WeakMap<
  Championship,
  { from: unknown[]; records: CardRecords }
>();

/** As they stand now, or before the match `until`. */
export const readChampionshipCards =
  (
    championship: Championship,
    until?: Timed,
  ): StoreThunk<Promise<CardRecords>> =>
  async (dispatch, getState) => {
    const state = getState();
    const athletes = selectAthletes(state, championship.groupId);
    const matches = playedBefore(selectMatches(state, championship.id), until);
    const { historyVersion, ledger } = state.replica;
    const from = [historyVersion, matches.length, athletes, ledger.dayTeams];
    const last = lastRead.get(championship);
    if (last && shallowEqual(last.from, from)) {
      return last.records;
    }

    const dayTeams = [...ledger.dayTeams.values()];
    let records: CardRecords = new Map();
    for (const some of chunk(matches, MATCHES_AT_A_TIME)) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      const sheets = await dispatch(readSheets(some.map(match => match.id)));
      records = readCardRecords(
        championship,
        sheets,
        athletes,
        dayTeams,
        records,
      );
    }
    lastRead.set(championship, { from, records });
    return records;
  };
