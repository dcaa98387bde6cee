import { DATA_FORMAT, type User } from '@league/rules';
import { createSelector } from '@reduxjs/toolkit';
import type { SyncFault } from '../../sync/faults';
import { isWaiting, matchIdOf, type StuckWrite } from '../../sync/queue';
import { billedGroup, type ReachedLimit } from '../../sync/verdicts';
import type { StoreState } from '../createStore';
import type { AskedSwitch, SessionPhase } from '../slices/session';
import type { ToastMessage } from '../slices/toast';
import type { ByIdSelector } from './setUp';

export interface SyncStatus {
  online: boolean;
  fault: SyncFault | null;
  /** Changes that the server has not answered yet. */
  pending: number;
  /** Changes that it refused, with those that depend on them. */
  attention: number;
  /** False until the first pull on this phone is complete: an empty list means nothing yet. */
  hasSynced: boolean;
  /** From 0 to 1 while a pull of several pages is under way. */
  progress: number | null;
  /** Which side knows an older data format than the other. */
  outdated: 'app' | 'server' | null;
}

export const selectUser = (state: StoreState): User | null =>
  state.session.user;

export const selectSessionPhase = (state: StoreState): SessionPhase =>
  state.session.phase;

export const selectIsErased = (state: StoreState): boolean =>
  state.session.isErased;

export const selectDeviceId = (state: StoreState): string =>
  state.session.deviceId;

export const selectReachedLimit = (state: StoreState): ReachedLimit | null =>
  state.session.reachedLimit;

export const selectAskedSwitch = (state: StoreState): AskedSwitch | null =>
  state.session.askedSwitch;

export const selectToast = (state: StoreState): ToastMessage | null =>
  state.toast;

export const selectStuckWrites = (state: StoreState): readonly StuckWrite[] =>
  state.replica.stuck;

export const selectSyncStatus = createSelector(
  [
    (state: StoreState) => state.session.online,
    (state: StoreState) => state.session.fault,
    (state: StoreState) => state.replica.live.filter(isWaiting).length,
    (state: StoreState) =>
      state.replica.stuck.reduce(
        (sum, { dependents }) => sum + 1 + dependents.length,
        0,
      ),
    (state: StoreState) => state.replica.bookmark !== null,
    (state: StoreState) => state.replica.bookmark?.progress,
    (state: StoreState) => state.replica.bookmark?.format ?? DATA_FORMAT,
  ],
  (
    online,
    fault,
    pending,
    attention,
    hasBookmark,
    progress,
    format,
  ): SyncStatus => ({
    online,
    fault,
    pending,
    attention,
    outdated:
      format === DATA_FORMAT ? null : format > DATA_FORMAT ? 'app' : 'server',
    hasSynced: hasBookmark && !progress,
    progress: progress
      ? progress.received / (progress.received + progress.remaining || 1)
      : null,
  }),
);

export const selectHasSynced = (state: StoreState): boolean =>
  selectSyncStatus(state).hasSynced;

/** Whether nothing will arrive until something changes. */
export const selectIsSyncStalled = ({ session }: StoreState): boolean =>
  !session.online || session.fault !== null || session.phase === 'expired';

/** The changes that exist on this phone alone. */
export const selectUnsentCount = (state: StoreState): number => {
  const { pending, attention } = selectSyncStatus(state);
  return pending + attention;
};

/** Those of them that belong to one group. */
export const selectUnsentInGroup: ByIdSelector<number> = (
  { replica: { live, stuck, ledger } },
  groupId,
) =>
  [
    ...live.filter(isWaiting).map(write => ({ write, dependents: [] })),
    ...stuck,
  ]
    .filter(({ write }) => billedGroup(ledger, write) === groupId)
    .reduce((sum, { dependents }) => sum + 1 + dependents.length, 0);

/** Whether the server has all of this phone's changes to the match, so that its link is right. */
export const selectIsMatchSynced: ByIdSelector<boolean> = (state, matchId) =>
  !state.replica.live.some(
    write => isWaiting(write) && matchIdOf(write) === matchId,
  );

/** Whether a restored server has lost the group, or that the user joined it. */
export const selectIsUnknownGroup: ByIdSelector<boolean> = (
  { replica: { bookmark } },
  groupId,
) => bookmark?.unknownGroupIds?.some(id => id === groupId) ?? false;
