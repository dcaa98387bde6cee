import { Vibration } from 'react-native';

export const vibrate = (): void => Vibration.vibrate(30);

export const vibrateLong = (): void => Vibration.vibrate(400);
