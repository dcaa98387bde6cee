import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { serverApi } from './api/serverApi';
import { holdable, type Holdable } from './holdScreens';
import { createServices, type PhoneParts, type Services } from './services';
import { replicaReducer } from './slices/replica';
import { session } from './slices/session';
import { toast } from './slices/toast';

const reducer = combineReducers({
  session: session.reducer,
  replica: replicaReducer,
  toast: toast.reducer,
  [serverApi.reducerPath]: serverApi.reducer,
});

export type StoreState = ReturnType<typeof reducer>;
export type StoreDispatch = ThunkDispatch<StoreState, Services, UnknownAction>;
export type StoreThunk<R = void> = ThunkAction<
  R,
  StoreState,
  Services,
  UnknownAction
>;
export type LeagueStore = Omit<Store<StoreState>, 'dispatch'> & {
  dispatch: StoreDispatch;
} & Holdable;

export const createStore = (parts: PhoneParts): LeagueStore =>
  holdable(
    configureStore({
      reducer,
      middleware: defaults =>
        defaults({
          thunk: { extraArgument: createServices(parts) },
          // Both would walk every match on every action, and the ledger is made of Maps.
          immutableCheck: false,
          serializableCheck: false,
        }).concat(serverApi.middleware),
      devTools: false,
    }),
  );
