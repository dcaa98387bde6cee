import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** Scrolls by keyboard too, and lets a tap reach its button while the keypad is open. */
export const Scroll = (
  props: ScrollViewProps & { ref?: Ref<ScrollView> },
): ReactElement => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    showsVerticalScrollIndicator={false}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 16 },
});
