import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { gaps } from '../../theme';

/** Fields or buttons side by side. */
export const Row = ({ style, ...props }: ViewProps): ReactElement => (
  <View className="flex-row" style={[gaps.small, style]} {...props} />
);
