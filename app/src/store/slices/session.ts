import type { SessionReply, User } from '@league/rules';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncFault } from '../../sync/faults';
import type { ReachedLimit } from '../../sync/verdicts';

/**
 * When `expired`, the user keeps their data and can record; only syncing waits for a sign-in.
 * When `unreadable`, their database did not open, so nothing can be shown or recorded.
 */
export type SessionPhase =
  'starting' | 'signedOut' | 'active' | 'expired' | 'unreadable';

/** A sign-in that waits for a yes, because the user before has unsent changes. */
export interface AskedSwitch {
  from: User;
  to: SessionReply;
  unsent: number;
}

interface Session {
  phase: SessionPhase;
  user: User | null;
  deviceId: string;
  online: boolean;
  fault: SyncFault | null;
  askedSwitch: AskedSwitch | null;
  /** Whether the last user's account was deleted, and erased here. Until the next sign-in. */
  isErased: boolean;
  /** Set when the server refuses a queued write for a tier limit, until Subscription is shown. */
  reachedLimit: ReachedLimit | null;
}

const initialState: Session = {
  phase: 'starting',
  user: null,
  deviceId: '',
  online: true,
  fault: null,
  askedSwitch: null,
  isErased: false,
  reachedLimit: null,
};

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    deviceNamed(state, { payload }: PayloadAction<string>) {
      state.deviceId = payload;
    },
    sessionOpened(state, { payload }: PayloadAction<User>) {
      state.phase = 'active';
      state.isErased = false;
      state.user = payload;
    },
    sessionExpired(state) {
      state.phase = 'expired';
    },
    sessionClosed(state) {
      state.phase = 'signedOut';
      state.user = null;
      state.fault = null;
      state.reachedLimit = null;
    },
    accountErased(state) {
      state.isErased = state.user === null;
    },
    databaseUnreadable(state) {
      state.phase = 'unreadable';
    },
    switchAsked(state, { payload }: PayloadAction<AskedSwitch | null>) {
      state.askedSwitch = payload;
    },
    faultChanged(state, { payload }: PayloadAction<SyncFault | null>) {
      state.fault = payload;
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    limitReached(state, { payload }: PayloadAction<ReachedLimit>) {
      state.reachedLimit = payload;
    },
    limitShown(state) {
      state.reachedLimit = null;
    },
  },
});

export const {
  deviceNamed,
  sessionOpened,
  sessionExpired,
  sessionClosed,
  accountErased,
  databaseUnreadable,
  switchAsked,
  faultChanged,
  userChanged,
  onlineChanged,
  limitReached,
  limitShown,
} = session.actions;
