import { useDispatch, useSelector, useStore } from 'react-redux';
import type { LeagueStore, StoreDispatch, StoreState } from './createStore';

export type { StoreDispatch, StoreState, StoreThunk } from './createStore';

export const useLeagueStore = useStore.withTypes<LeagueStore>();
export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();
