import type { ViewStyle } from 'react-native';

/** Hides a view and keeps it built, where `display: 'none'` would take its native views down. */
export const UNSEEN: ViewStyle = { opacity: 0, pointerEvents: 'none' };
