import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '../../theme';
import { AppText } from '../Text/AppText';

interface BadgeProps {
  label: string;
  color?: ColorName;
}

export const Badge = memo(
  ({ label, color = 'gold' }: BadgeProps): ReactElement => (
    <View
      className="rounded-full border px-2.5 py-0.5"
      style={{ borderColor: colors[color] }}
    >
      <AppText
        weight="semibold"
        className="text-xs"
        style={{ color: colors[color] }}
      >
        {label}
      </AppText>
    </View>
  ),
);
