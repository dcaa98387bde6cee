import { settingsStore } from './settingsStore';
import type { TokenStore } from './types';

/** A browser has no keychain. */
const storeAt = (key: string): TokenStore => ({
  get: () => settingsStore.get(key),
  set: token => settingsStore.set(key, token),
  remove: () => settingsStore.remove(key),
});

export const tokenStore = storeAt('token');
export const endedTokenStore = storeAt('endedTokens');
