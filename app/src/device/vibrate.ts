import { Vibration } from 'react-native';

/** A short buzz, for someone who is watching the game and not the screen. */
export const vibrate = (): void => Vibration.vibrate(30);
