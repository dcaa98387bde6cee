import { startTransition, useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';
import { useSightFirst } from '../../../components/List/rowsInView';
import type { TimelineLine } from './timelineLines';

const ROWS = { rowHeight: 48, taken: 460 };

/**
 * The lines down to a window's height past the last that was scrolled to. A `List` would draw
 * every row again for each new event, and dozens more while the assist offer squeezes it.
 */
export const useReachedLines = (
  lines: readonly TimelineLine[],
): [readonly TimelineLine[], ScrollViewProps] => {
  const { height } = useWindowDimensions();
  const [scrolled, setScrolled] = useState(0);
  const count = Math.ceil(((scrolled + 1) * height) / ROWS.rowHeight);
  return [
    useSightFirst(lines.slice(0, count), ROWS),
    {
      scrollEventThrottle: 50,
      onScroll: ({ nativeEvent: { contentOffset } }) =>
        startTransition(() => setScrolled(Math.ceil(contentOffset.y / height))),
    },
  ];
};
