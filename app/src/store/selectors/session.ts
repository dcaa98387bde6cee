import type { User } from '@league/rules';
import { createSelector } from '@reduxjs/toolkit';
import type { KeptPhoto } from '../../device/types';
import { isWaiting, matchIdOf, type StuckWrite } from '../../sync/queue';
import type { ReachedLimit } from '../../sync/verdicts';
import type { StoreState } from '../createStore';
import type { SessionPhase } from '../slices/session';
import type { ToastMessage } from '../slices/toast';
import type { ByIdSelector } from './setUp';

export interface SyncStatus {
  online: boolean;
  /** Changes that the server has not answered yet. */
  pending: number;
  /** Changes that it refused, with those that depend on them. */
  attention: number;
  /** False until the first pull on this phone is complete: an empty list means nothing yet. */
  hasSynced: boolean;
  /** From 0 to 1 while a pull of several pages is under way. */
  progress: number | null;
}

export const selectUser = (state: StoreState): User | null =>
  state.session.user;

export const selectSessionPhase = (state: StoreState): SessionPhase =>
  state.session.phase;

export const selectDeviceId = (state: StoreState): string =>
  state.session.deviceId;

export const selectReachedLimit = (state: StoreState): ReachedLimit | null =>
  state.session.reachedLimit;

export const selectToast = (state: StoreState): ToastMessage | null =>
  state.toast;

export const selectStuckWrites = (state: StoreState): readonly StuckWrite[] =>
  state.replica.stuck;

export const selectSyncStatus = createSelector(
  [
    (state: StoreState) => state.session.online,
    (state: StoreState) => state.replica.live.filter(isWaiting).length,
    (state: StoreState) =>
      state.replica.stuck.reduce(
        (sum, { dependents }) => sum + 1 + dependents.length,
        0,
      ),
    (state: StoreState) => state.replica.bookmark !== null,
    (state: StoreState) => state.replica.bookmark?.progress,
  ],
  (online, pending, attention, hasBookmark, progress): SyncStatus => ({
    online,
    pending,
    attention,
    hasSynced: hasBookmark && !progress,
    progress: progress
      ? progress.received / (progress.received + progress.remaining || 1)
      : null,
  }),
);

/** Whether the server has all of this phone's changes to the match, so that its link is right. */
export const selectIsMatchSynced: ByIdSelector<boolean> = (state, matchId) =>
  !state.replica.live.some(
    write => isWaiting(write) && matchIdOf(write) === matchId,
  );

/** The photo picked for a team or athlete, while it waits to be uploaded. */
export const selectQueuedPhoto: ByIdSelector<KeptPhoto | undefined> = (
  state,
  id,
) =>
  state.replica.live
    .flatMap(({ kind, record }) =>
      kind === 'photo' && record.id === id ? [record.photo] : [],
    )
    .pop();
