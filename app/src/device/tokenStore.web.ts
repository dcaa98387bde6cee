import { settingsStore } from './settingsStore';
import type { TokenStore } from './types';

const TOKEN = 'token';

/** A browser has no keychain. */
export const tokenStore: TokenStore = {
  get: () => settingsStore.get(TOKEN),
  set: token => settingsStore.set(TOKEN, token),
  remove: () => settingsStore.remove(TOKEN),
};
