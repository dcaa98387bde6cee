import { useDispatch, useSelector } from 'react-redux';
import type { StoreDispatch, StoreState } from './createStore';

export type { StoreDispatch, StoreState, StoreThunk } from './createStore';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();
