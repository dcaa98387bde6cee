import type { ViewStyle } from 'react-native';

/** Keeps the layout, and unlike opacity also turns the Tab key away. */
export const UNSEEN = { visibility: 'hidden' } as ViewStyle;
