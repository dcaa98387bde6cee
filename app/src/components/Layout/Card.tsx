import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const Card = (props: ViewProps): ReactElement => (
  <View className="rounded-2xl border border-line bg-card p-4" {...props} />
);
