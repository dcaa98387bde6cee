import { Vibration } from 'react-native';

/** A short buzz, for someone who is watching the game and not the screen. */
export const vibrate = (): void => Vibration.vibrate(30);

/** Long enough to be felt in a pocket. An iPhone's buzz always has this length. */
export const vibrateLong = (): void => Vibration.vibrate(400);
