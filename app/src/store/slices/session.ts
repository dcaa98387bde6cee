import type { User } from '@league/rules';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReachedLimit } from '../../sync/verdicts';

/** When `expired`, the user keeps their data and can record; only syncing waits for a sign-in. */
export type SessionPhase = 'starting' | 'signedOut' | 'active' | 'expired';

interface Session {
  phase: SessionPhase;
  user: User | null;
  deviceId: string;
  online: boolean;
  /** Set when the server refuses a queued write for a tier limit, until Subscription is shown. */
  reachedLimit: ReachedLimit | null;
}

const initialState: Session = {
  phase: 'starting',
  user: null,
  deviceId: '',
  online: true,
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
      state.user = payload;
    },
    sessionExpired(state) {
      state.phase = 'expired';
    },
    sessionClosed(state) {
      state.phase = 'signedOut';
      state.user = null;
      state.reachedLimit = null;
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
  userChanged,
  onlineChanged,
  limitReached,
  limitShown,
} = session.actions;
