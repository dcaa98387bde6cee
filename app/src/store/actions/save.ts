import {
  NO_ACCESS,
  type MatchStatus,
  type RecordKind,
  type Refusal,
} from '@league/rules';
import type { QueuedWrite } from '../../database/rows';
import { decideDrafts, type Decided } from '../../sync/decide';
import type { Ledger } from '../../sync/ledger';
import type { Draft, DraftWrite, SaveOptions } from '../../sync/stamp';
import { syncTexts } from '../../texts/sync';
import type { StoreThunk } from '../createStore';
import { selectMatch } from '../selectors/matches';
import { showToast } from '../slices/toast';

export type { Draft, DraftWrite } from '../../sync/stamp';

interface Storing {
  /** Called when the phone could not store the writes, which the screen then no longer shows. */
  onTakenBack?: () => void;
}

/** Paints `ledger` now, and stores the writes straight after. */
export const enqueue =
  (
    writes: readonly QueuedWrite[],
    ledger: Ledger,
    { onTakenBack }: Storing = {},
  ): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, { account }) => {
    try {
      await account?.enqueue(writes, ledger);
    } catch {
      dispatch(showToast({ tone: 'error', text: syncTexts.notSaved }));
      onTakenBack?.();
    }
  };

const decide =
  (
    drafts: readonly DraftWrite[],
    options?: SaveOptions,
  ): StoreThunk<Decided | Refusal> =>
  (_dispatch, getState, { account, clock }) =>
    account
      ? decideDrafts(account.replica.snapshot.ledger, drafts, account.user, {
          ...options,
          now: clock.now(),
          deviceId: getState().session.deviceId,
        })
      : NO_ACCESS;

/** All or none, within the tap. A match whose sheet they touch must be open or among them. */
export const saveAll =
  (
    drafts: readonly DraftWrite[],
    options?: SaveOptions & Storing,
  ): StoreThunk<Refusal | null> =>
  dispatch => {
    const decided = dispatch(decide(drafts, options));
    if ('code' in decided) {
      return decided;
    }
    if (decided.writes.length > 0) {
      dispatch(enqueue(decided.writes, decided.ledger, options));
    }
    return null;
  };

export const save = <K extends RecordKind>(
  kind: K,
  record: Draft<K>,
  options?: SaveOptions,
): StoreThunk<Refusal | null> =>
  saveAll([{ kind, record } as DraftWrite], options);

/** Runs `action` once the sheets that the drafts bear on are loaded: at once, if they are. */
const withSheets =
  <T>(
    drafts: readonly DraftWrite[],
    action: StoreThunk<T>,
  ): StoreThunk<Promise<T>> =>
  async (dispatch, _getState, { account }) =>
    account
      ? account.replica.sheets.withSheetsOf(drafts, () => dispatch(action))
      : dispatch(action);

/** `saveAll` for any drafts, whether or not their matches are open. */
export const loadAndSave = (
  drafts: readonly DraftWrite[],
): StoreThunk<Promise<Refusal | null>> => withSheets(drafts, saveAll(drafts));

/** What saving would give, with nothing saved. */
export const preview = (
  drafts: readonly DraftWrite[],
): StoreThunk<Promise<Decided | Refusal>> => withSheets(drafts, decide(drafts));

/** Starts, finishes, reopens, cancels or restores. On an open match it takes effect at once. */
export const setMatchStatus =
  (id: string, status: MatchStatus): StoreThunk<Promise<Refusal | null>> =>
  async (dispatch, getState) => {
    const championshipId = selectMatch(getState(), id)?.championshipId;
    return championshipId
      ? dispatch(
          loadAndSave([
            { kind: 'matches', record: { id, championshipId, status } },
          ]),
        )
      : NO_ACCESS;
  };
