import { createAction, type Reducer } from '@reduxjs/toolkit';
import { EMPTY_SNAPSHOT, type Snapshot } from '../../sync/replica';
import { sessionClosed } from './session';

export const replicaChanged = createAction<Snapshot>('replica/changed');

/** Not a `createSlice`: snapshots are immutable already, and Immer would walk each one to freeze it. */
export const replicaReducer: Reducer<Snapshot> = (
  state = EMPTY_SNAPSHOT,
  action,
) => {
  if (replicaChanged.match(action)) {
    return action.payload;
  }
  return sessionClosed.match(action) ? EMPTY_SNAPSHOT : state;
};
