import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

/** Both at their least, so that no row in sight is left out. */
export interface RowFit {
  rowHeight: number;
  /** What the screen has above and below the rows as it opens. */
  taken: number;
}

export const useRowsInView = ({ rowHeight, taken }: RowFit): number =>
  Math.max(1, Math.ceil((useWindowDimensions().height - taken) / rowHeight));

/** For rows in a `Scroll`: those in sight as the screen opens, and all of them straight after. */
export const useSightFirst = <T>(
  rows: readonly T[],
  fit: RowFit,
): readonly T[] => {
  const inView = useRowsInView(fit);
  return useDeferredValue(true, false) ? rows : rows.slice(0, inView);
};
