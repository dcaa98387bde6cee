import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

/** A short buzz, for someone who is watching the game and not the screen. iOS has one only as a haptic. */
export const vibrate = (): void =>
  Platform.OS === 'ios' ? trigger('impactHeavy') : Vibration.vibrate(30);

/** Long enough to be felt in a pocket. An iPhone's buzz always has this length. */
export const vibrateLong = (): void => Vibration.vibrate(400);
