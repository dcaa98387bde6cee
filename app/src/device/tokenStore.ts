import { MMKVLoader } from 'react-native-mmkv-storage';
import { randomId } from './randomId';
import { settingsStore } from './settingsStore';
import type { TokenStore } from './types';

const VAULT = 'tokenVault';
const TOKEN = 'token';

type Vault = ReturnType<MMKVLoader['initialize']>;

// The key is used only when the vault is new; from then on it is read from the platform keychain.
const openVault = (id: string): Vault =>
  new MMKVLoader()
    .withInstanceID(id)
    .withEncryption()
    .encryptWithCustomKey(randomId(), true)
    .initialize();

function currentVault(): Vault | null {
  const id = settingsStore.get(VAULT);
  return id === null ? null : openVault(id);
}

/**
 * A restored phone may have the vault without its key. That reads as signed out,
 * and the vault can never be written again, so each session gets a new one.
 */
export const tokenStore: TokenStore = {
  get: () => currentVault()?.getString(TOKEN) ?? null,
  set(token) {
    const id = randomId();
    openVault(id).setString(TOKEN, token);
    tokenStore.remove();
    settingsStore.set(VAULT, id);
  },
  remove() {
    currentVault()?.removeItem(TOKEN);
    settingsStore.remove(VAULT);
  },
};
