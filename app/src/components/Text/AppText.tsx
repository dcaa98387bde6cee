import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts } from '../../theme';

export interface AppTextProps extends TextProps {
  weight?: keyof typeof fonts;
  /** Digits of equal width, for scores and tables. */
  tabular?: boolean;
}

/** Each weight is a font family: with `fontWeight` Android falls back to the system font. */
export const AppText = ({
  weight = 'regular',
  tabular,
  style,
  ...props
}: AppTextProps): ReactElement => (
  <Text
    maxFontSizeMultiplier={2}
    {...props}
    style={[styles.base, styles[weight], tabular && styles.tabular, style]}
  />
);

const styles = StyleSheet.create({
  base: {
    color: colors.ink,
    fontSize: 16,
    // Android's padding would make each text taller than on iOS and in a browser.
    includeFontPadding: false,
    // Otherwise a text that starts with an Arabic name is laid out from the right.
    writingDirection: 'ltr',
  },
  regular: { fontFamily: fonts.regular },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
  tabular: { fontVariant: ['tabular-nums'] },
});
