import type { ViewStyle } from 'react-native';

/** Neither is inherited, so the views inside keep their style and layout. The second turns the Tab key away. */
export const UNSEEN = {
  transform: 'translateY(-200vh)',
  contentVisibility: 'hidden',
} as ViewStyle;
