import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

/** A virtualized list whose last row can scroll clear of an `AddButton`. */
export const List = <T,>(
  props: FlatListProps<T> & { ref?: Ref<FlatList<T>> },
): ReactElement => (
  <FlatList
    tabIndex={0}
    initialNumToRender={14}
    windowSize={7}
    keyboardShouldPersistTaps="handled"
    showsVerticalScrollIndicator={false}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 88 },
});
