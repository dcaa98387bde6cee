import type { StorageAccess } from './types';

/** A phone runs one copy of the app, and never denies it its storage. */
export const storageAccess: StorageAccess = {
  state: () => 'granted',
  subscribe: () => () => {},
  claim: () => {},
};
