import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useRowsInView, type RowFit } from './rowsInView';

const USUAL_ROWS: RowFit = { rowHeight: 62, taken: 120 };

interface ListProps<T> extends FlatListProps<T> {
  ref?: Ref<FlatList<T>>;
  /** Decides how many rows the first frame draws. */
  fit?: RowFit;
}

/** A virtualized list whose last row can scroll clear of an `AddButton`. */
export const List = <T,>({
  fit = USUAL_ROWS,
  ...props
}: ListProps<T>): ReactElement => (
  <FlatList
    tabIndex={0}
    initialNumToRender={useRowsInView(fit)}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    showsVerticalScrollIndicator={false}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 88 },
});
