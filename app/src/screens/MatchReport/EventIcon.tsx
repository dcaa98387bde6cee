import type { EventType } from '@league/rules';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const OUTLINES = { assist: Footprints, save: Hand, foul: Flag };
/** A Y and an R, so that colour is never the only difference. */
const CARD_LETTERS = {
  yellow: 'M5 7l4 5.5L13 7M9 12.5V17',
  red: 'M6 17V7h3.5a2.8 2.8 0 010 5.6H6M9.5 12.6l3 4.4',
};
const BALL_PANELS =
  'M12.0 8.0 15.8 10.8 14.4 15.2 9.6 15.2 8.2 10.8zM12.0 4.2 9.1 2.4 12.0 1.6 14.9 2.4zM19.4 9.6 20.2 6.3 21.9 8.8 22.0 11.8zM16.6 18.3 20.0 18.0 18.1 20.4 15.3 21.5zM7.4 18.3 8.7 21.5 5.9 20.4 4.0 18.0zM4.6 9.6 2.0 11.8 2.1 8.8 3.8 6.3zM12.0 8.0 12.0 4.2M15.8 10.8 19.4 9.6M14.4 15.2 16.6 18.3M9.6 15.2 7.4 18.3M8.2 10.8 4.6 9.6';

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
          strokeWidth={1.3}
        >
          <Circle cx={12} cy={12} r={10.6} fill="none" />
          <Path d={BALL_PANELS} fill={color} strokeLinejoin="round" />
        </Svg>
      );
    }
    if (type === 'yellow' || type === 'red') {
      return (
        <Svg aria-hidden width={size * 0.75} height={size} viewBox="0 0 18 24">
          <Rect width={18} height={24} rx={3.5} fill={colors[`${type}Card`]} />
          <Path
            d={CARD_LETTERS[type]}
            fill="none"
            stroke={colors.inkDark}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      );
    }
    const Outline = OUTLINES[type];
    return <Outline aria-hidden color={colors.gold} size={size} />;
  },
);
