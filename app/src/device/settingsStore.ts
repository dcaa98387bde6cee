import { MMKVLoader } from 'react-native-mmkv-storage';
import type { SettingsStore } from './types';

const storage = new MMKVLoader().withInstanceID('settings').initialize();

export const settingsStore: SettingsStore = {
  get: key => storage.getString(key) ?? null,
  set: (key, value) => storage.setString(key, value),
  remove: key => storage.removeItem(key),
};
