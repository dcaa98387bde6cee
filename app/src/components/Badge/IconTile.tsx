import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme';
import { sharedStyle } from '../../theme/sharedStyle';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
}

export const IconTile = ({
  icon: Icon,
  size = 40,
}: IconTileProps): ReactElement => (
  <View
    className="items-center justify-center border border-lineStrong bg-raised"
    style={sharedStyle({ width: size, height: size, borderRadius: size * 0.3 })}
  >
    <Icon color={colors.gold} size={size / 2} strokeWidth={1.75} />
  </View>
);
