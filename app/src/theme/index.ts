import { StyleSheet } from 'react-native';
import { tokens } from '@league/cards';

export const { colors, fonts } = tokens;

export type ColorName = keyof typeof colors;

/** Real gaps: NativeWind 2 fakes `gap-*` with negative margins. */
export const gaps = StyleSheet.create({
  small: { gap: 8 },
  medium: { gap: 12 },
});
