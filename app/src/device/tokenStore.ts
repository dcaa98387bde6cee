import { MMKVLoader } from 'react-native-mmkv-storage';
import { randomId } from './randomId';
import { settingsStore } from './settingsStore';
import type { TokenStore } from './types';

const TOKEN = 'token';

type Vault = ReturnType<MMKVLoader['initialize']>;

// The key is used only when the vault is new; from then on it is read from the platform keychain.
const openVault = (id: string): Vault =>
  new MMKVLoader()
    .withInstanceID(id)
    .withEncryption()
    .encryptWithCustomKey(randomId(), true)
    .initialize();

/**
 * A restored phone may have the vault without its key. That reads as empty,
 * and the vault can never be written again, so each value gets a new one.
 */
const storeNamedIn = (setting: string): TokenStore => {
  const currentVault = (): Vault | null => {
    const id = settingsStore.get(setting);
    return id === null ? null : openVault(id);
  };
  const remove = (): void => {
    currentVault()?.removeItem(TOKEN);
    settingsStore.remove(setting);
  };
  return {
    get: () => currentVault()?.getString(TOKEN) ?? null,
    set(token) {
      const id = randomId();
      openVault(id).setString(TOKEN, token);
      remove();
      settingsStore.set(setting, id);
    },
    remove,
  };
};

export const tokenStore = storeNamedIn('tokenVault');
export const endedTokenStore = storeNamedIn('endedTokenVault');
