import type { EventType } from '@league/rules';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/Text/AppText';
import { reportTexts } from '../../texts/report';
import { colors } from '../../theme';

const OUTLINES = { assist: Footprints, save: Hand, foul: Flag };
const BALL_PANELS =
  'M12 7.6l4.2 3-1.6 5H9.4l-1.6-5zM12 7.6V2M16.2 10.6l5.3-1.7M14.6 15.6l3.3 4.5M9.4 15.6l-3.3 4.5M7.8 10.6L2.5 8.9';

interface EventIconProps {
  type: EventType;
  size?: number;
}

export const EventIcon = memo(
  ({ type, size = 20 }: EventIconProps): ReactElement => {
    if (type === 'goal' || type === 'own_goal') {
      const color = type === 'goal' ? colors.ink : colors.danger;
      return (
        <Svg
          aria-hidden
          width={size}
          height={size}
          viewBox="0 0 24 24"
          stroke={color}
          strokeWidth={1.8}
        >
          <Circle cx={12} cy={12} r={10.2} fill="none" />
          <Path d={BALL_PANELS} fill={color} strokeLinejoin="round" />
        </Svg>
      );
    }
    if (type === 'yellow' || type === 'red') {
      return (
        <View
          aria-hidden
          className="items-center justify-center rounded-[3px]"
          style={{
            width: size * 0.76,
            height: size,
            backgroundColor: colors[`${type}Card`],
          }}
        >
          <AppText
            weight="bold"
            allowFontScaling={false}
            className="text-inkDark"
            style={{ fontSize: size * 0.58 }}
          >
            {reportTexts.cardLetters[type]}
          </AppText>
        </View>
      );
    }
    const Outline = OUTLINES[type];
    return <Outline aria-hidden color={colors.gold} size={size} />;
  },
);
