import {
  matchAsWritten,
  needsLineUpFixed,
  readLineUp,
  timesSeen,
  writeTime,
  type MatchStatus,
  type RECORD_SCHEMAS,
  type RecordKind,
  type Refusal,
  type Write,
} from '@league/rules';
import type { z } from 'zod';
import type { Operation } from '../../database/rows';
import { applyWrite } from '../../sync/applyWrite';
import { findMatch, findSheet } from '../../sync/ledger';
import { syncTexts } from '../../texts/sync';
import type { StoreState, StoreThunk } from '../createStore';
import { selectAthletes } from '../selectors/setUp';
import { showToast } from '../slices/toast';
import {
  checkWrite,
  findStored,
  parseWrite,
  toOperation,
  UNAVAILABLE,
} from './checkWrite';

type MayLeaveOut<T> = Partial<T> & {
  [K in keyof T as undefined extends T[K] ? never : K]: T[K];
};

/** A whole record without what the store sets. A match's status changes by `setMatchStatus`. */
export type Draft<K extends RecordKind> = Omit<
  MayLeaveOut<z.input<(typeof RECORD_SCHEMAS)[K]>>,
  'updatedAt' | 'createdAt' | 'deviceId' | 'status' | 'statusAt' | 'lineUp'
>;

export type DraftWrite = {
  [K in RecordKind]: { kind: K; record: Draft<K> };
}[RecordKind];

export interface SaveOptions {
  /** Beats only the version on screen: it neither reopens a match nor wins over a correction. */
  justAfterStored?: boolean;
}

/** The draft with a time that is later than all this phone has seen of the record and its match. */
const stamp = (
  state: StoreState,
  { kind, record: draft }: DraftWrite,
  now: number,
  { justAfterStored }: SaveOptions,
): object => {
  const stored = findStored(state, kind, draft);
  const sheet =
    'matchId' in draft && findSheet(state.replica.ledger, draft.matchId);
  const updatedAt =
    justAfterStored && stored
      ? writeTime(0, [stored.updatedAt])
      : writeTime(now, [
          ...(stored ? [stored.updatedAt] : []),
          ...(sheet ? timesSeen(sheet) : []),
        ]);
  const match = stored && 'declaredStatus' in stored ? stored : undefined;
  return {
    ...draft,
    updatedAt,
    createdAt: stored?.createdAt ?? updatedAt,
    deviceId: state.session.deviceId,
    status: match?.declaredStatus,
    statusAt: match?.statusAt ?? updatedAt,
  };
};

/** Paints now and stores straight after. */
export const enqueue =
  (operations: readonly Operation[]): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, { account }) => {
    try {
      await account?.enqueue(operations);
    } catch {
      dispatch(showToast({ tone: 'error', text: syncTexts.notSaved }));
    }
  };

/** All or none. Each write is checked as if those before it were saved. */
export const saveAll =
  (
    drafts: readonly DraftWrite[],
    options: SaveOptions = {},
  ): StoreThunk<Refusal | null> =>
  (dispatch, getState, { account, clock }) => {
    if (!account) {
      return UNAVAILABLE;
    }
    let state = getState();
    const operations: Operation[] = [];
    for (const draft of drafts) {
      const previous = operations[operations.length - 1];
      if (previous) {
        const ledger = applyWrite(state.replica.ledger, previous, account.user);
        state = { ...state, replica: { ...state.replica, ledger } };
      }
      const write = parseWrite(
        draft.kind,
        stamp(state, draft, clock.now(), options),
      );
      if ('code' in write) {
        return write;
      }
      const refusal = checkWrite(state, write);
      if (refusal) {
        return refusal;
      }
      operations.push(toOperation(write));
    }
    if (operations.length > 0) {
      dispatch(enqueue(operations));
    }
    return null;
  };

/** The one way to change a record. Events and marks need their match open (`useMatchSheet`). */
export const save = <K extends RecordKind>(
  kind: K,
  draft: Draft<K>,
  options?: SaveOptions,
): StoreThunk<Refusal | null> => {
  const write: { kind: RecordKind; record: object } = { kind, record: draft };
  return saveAll([write as DraftWrite], options);
};

/** Starts, finishes, reopens, cancels or restores. On an open match it takes effect at once. */
export const setMatchStatus =
  (matchId: string, status: MatchStatus): StoreThunk<Promise<Refusal | null>> =>
  async (dispatch, getState, { account, clock }) => {
    if (!account) {
      return UNAVAILABLE;
    }
    const { replica } = account;
    const loading = replica.hold(matchId);
    try {
      if (!replica.snapshot.ledger.sheets.has(matchId)) {
        await loading;
      }
      const sheet = findSheet(replica.snapshot.ledger, matchId);
      if (!sheet) {
        return UNAVAILABLE;
      }
      const { match } = sheet;
      const lineUp = needsLineUpFixed({ ...match, declaredStatus: status })
        ? [
            ...readLineUp(
              sheet,
              selectAthletes(getState(), match.groupId),
            ).values(),
          ]
            .filter(place => place.present)
            .map(({ athleteId, teamId }) => ({ athleteId, teamId }))
        : null;
      const write: Write = {
        kind: 'matches',
        record: {
          // With the server's details, so that a refused edit of them cannot take a finish along.
          ...matchAsWritten(findMatch(replica.server, matchId) ?? match),
          status,
          statusAt: writeTime(clock.now(), timesSeen(sheet)),
          lineUp,
        },
      };
      const refusal = checkWrite(getState(), {
        kind: 'matches',
        record: matchAsWritten(match),
      });
      if (!refusal) {
        dispatch(enqueue([toOperation(write)]));
      }
      return refusal;
    } finally {
      replica.release(matchId);
    }
  };
