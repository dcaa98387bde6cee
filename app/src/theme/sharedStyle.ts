import memoize from 'lodash-es/memoize.js';
import { StyleSheet, type TextStyle } from 'react-native';

/** For a computed style that many views have in common. In a browser it becomes a class, not an inline style on each. */
export const sharedStyle = memoize(
  <T extends TextStyle>(style: T): T => StyleSheet.create({ style }).style,
  style => JSON.stringify(style),
);
