import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsNarrow } from '../../theme/useIsNarrow';

/** The side padding of a screen, and its centred column on a tablet. */
export const Column = (props: ViewProps): ReactElement => (
  <View
    className={`w-full max-w-[720px] self-center ${useIsNarrow() ? 'px-3' : 'px-5'}`}
    {...props}
  />
);
