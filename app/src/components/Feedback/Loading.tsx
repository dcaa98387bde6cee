import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { commonTexts } from '../../texts/common';
import { colors } from '../../theme';

export const Loading = (): ReactElement => (
  <View className="grow items-center justify-center py-8">
    <ActivityIndicator
      aria-label={commonTexts.loading}
      color={colors.amber}
      size="large"
    />
  </View>
);
