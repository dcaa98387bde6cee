import { startTransition, useDeferredValue, useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';
import { useRowsInView } from '../../../components/List/rowsInView';

const ROWS = { rowHeight: 48, taken: 460 };

/**
 * How many rows to draw: those in sight at first, then a window's height past the last scrolled to. A `List`
 * would draw every row again for each new event, and dozens more while the assist offer squeezes it.
 */
export const useRowsReached = (): [number, ScrollViewProps] => {
  const { height } = useWindowDimensions();
  const [scrolled, setScrolled] = useState(0);
  const inView = useRowsInView(ROWS);
  const reached = Math.ceil(((scrolled + 1) * height) / ROWS.rowHeight);
  return [
    useDeferredValue(true, false) ? reached : inView,
    {
      scrollEventThrottle: 50,
      onScroll: ({ nativeEvent: { contentOffset } }) =>
        startTransition(() => setScrolled(Math.ceil(contentOffset.y / height))),
    },
  ];
};
