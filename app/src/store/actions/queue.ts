import {
  answerAtOnce,
  decideWrite,
  NO_ACCESS,
  type Refusal,
} from '@league/rules';
import type { PendingWrite, PhotoUpload } from '../../database/rows';
import type { KeptPhoto } from '../../device/types';
import type { AccountSync } from '../../sync/accountSync';
import { factsOf, writerOf } from '../../sync/localFacts';
import { writesOf, type StuckWrite } from '../../sync/queue';
import { attentionTexts } from '../../texts/sync';
import type { StoreThunk } from '../createStore';
import { showToast } from '../slices/toast';
import { enqueue } from './save';
import { showStorageFault } from './session';

const changeQueue =
  (
    change: (account: AccountSync) => Promise<void>,
  ): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, { account }) => {
    try {
      await (account && change(account));
    } catch {
      dispatch(showStorageFault());
    }
  };

/** Sends refused writes again, with all that they took along. */
export const retryWrites =
  (stuck: readonly StuckWrite[]): StoreThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(changeQueue(account => account.retry(stuck)));
    const retried = new Set(stuck.map(({ write }) => write.id));
    const again = getState().replica.stuck.find(({ write }) =>
      retried.has(write.id),
    );
    if (again) {
      const text = `${attentionTexts.refusedAgain} ${again.refusal.message}`;
      dispatch(showToast({ tone: 'error', text }));
    }
  };

/** Decides a refused write again on this phone's data. Only the server can judge a photo, a limit or access. */
export const reasonNow =
  (write: PendingWrite, refusal: Refusal): StoreThunk<Promise<string | null>> =>
  async (_dispatch, _getState, { account }) => {
    if (
      !account ||
      write.kind === 'photo' ||
      refusal.limit ||
      refusal.code === NO_ACCESS.code
    ) {
      return refusal.message;
    }
    return account.replica.sheets.withSheetsOf([write], () => {
      const { ledger } = account.replica.snapshot;
      const decision = answerAtOnce(
        decideWrite(write, writerOf(ledger, write, account.user)),
        factsOf(ledger),
      );
      if ('code' in decision) {
        return decision.message;
      }
      // Held as a late twin, it would still count nowhere.
      const isHeld =
        write.kind === 'events' &&
        decision.some(({ record }) => 'heldFor' in record && record.heldFor);
      return isHeld ? refusal.message : null;
    });
  };

export const discardWrite = (stuck: StuckWrite): StoreThunk<Promise<void>> =>
  changeQueue(account => account.discard(writesOf(stuck)));

export const leaveUnknownGroup = (groupId: string): StoreThunk<Promise<void>> =>
  changeQueue(({ replica }) => replica.leaveUnknownGroup(groupId));

/** Drops the photo that still waits to be uploaded for this team or athlete, if there is one. */
export const cancelPhoto = (id: string): StoreThunk<Promise<void>> =>
  changeQueue(async account => {
    const { live, stuck } = account.replica.snapshot;
    const photos = [...live, ...stuck.flatMap(writesOf)].filter(
      ({ kind, record }) => kind === 'photo' && record.id === id,
    );
    if (photos.length > 0) {
      await account.discard(photos);
    }
  });

/** Uploads the photo when it can, then saves its address on the record, which must be saved first. */
export const queuePhoto =
  (
    kind: PhotoUpload['kind'],
    id: string,
    photo: KeptPhoto,
  ): StoreThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { ledger } = getState().replica;
    const groupId = ledger[kind].get(id)?.groupId;
    if (groupId) {
      const record = { kind, id, groupId, photo };
      await Promise.all([
        dispatch(cancelPhoto(id)),
        dispatch(enqueue([{ kind: 'photo', record }], ledger)),
      ]);
    }
  };
