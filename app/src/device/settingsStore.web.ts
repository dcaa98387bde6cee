import { withLocalStorage } from './storageAccess.web';
import type { SettingsStore } from './types';

export const settingsStore: SettingsStore = {
  get: key => withLocalStorage(storage => storage.getItem(key)),
  set: (key, value) => withLocalStorage(storage => storage.setItem(key, value)),
  remove: key => withLocalStorage(storage => storage.removeItem(key)),
};
