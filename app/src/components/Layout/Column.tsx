import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsNarrow } from '../../theme/useIsNarrow';

export const WIDEST_COLUMN = 720;

export const useSidePadding = (): number => (useIsNarrow() ? 12 : 20);

/** The side padding of a screen, and its centred column on a tablet. */
export const Column = ({ style, ...props }: ViewProps): ReactElement => (
  <View
    className="w-full self-center"
    style={[
      { maxWidth: WIDEST_COLUMN, paddingHorizontal: useSidePadding() },
      style,
    ]}
    {...props}
  />
);
