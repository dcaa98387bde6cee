import { Linking } from 'react-native';

/** Opens this app's page in the phone's settings. Only a phone ever denies access to photos. */
export const openSystemSettings = (): Promise<void> => Linking.openSettings();
