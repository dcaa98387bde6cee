import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Image } from 'react-native-svg';
import { colors } from '../../theme';

/** A crest is whole, on its plate. A round photo loses its bottom or sides, never its head. */
const LOOKS = {
  teams: {
    fit: 'xMidYMid meet',
    inset: 0.07,
    radius: 0.2,
    ground: colors.crestPlate,
  },
  athletes: {
    fit: 'xMidYMin slice',
    inset: 0,
    radius: 0.5,
    ground: colors.raised,
  },
};

export interface PictureProps {
  kind: keyof typeof LOOKS;
  uri: string;
  size: number;
}

export const Picture = ({ kind, uri, size }: PictureProps): ReactElement => {
  const { fit, inset, radius, ground } = LOOKS[kind];
  const margin = size * inset;
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size * radius,
        backgroundColor: ground,
      }}
    >
      <Svg width={size} height={size}>
        <Image
          href={uri}
          x={margin}
          y={margin}
          width={size - margin * 2}
          height={size - margin * 2}
          preserveAspectRatio={fit}
        />
      </Svg>
    </View>
  );
};
