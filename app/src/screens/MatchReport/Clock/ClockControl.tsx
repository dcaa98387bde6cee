import { MINUTE_MS, type ClockReading } from '@league/rules';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import { useKeepAwake } from '../../../device/useKeepAwake';
import { clockTexts } from '../../../texts/clock';
import { colors } from '../../../theme';
import type { MatchClock } from './useMatchClock';
import { useTicking } from './useTicking';

const minutesAndSeconds = (ms: number): string =>
  `${Math.floor(ms / MINUTE_MS)}:${String(Math.floor(ms / 1000) % 60).padStart(2, '0')}`;

/** Such as 07:15, or 45+1:20 in added time. */
const faceOf = ({ phase, elapsed, overrun }: ClockReading): string => {
  if (phase === 'halfTime') {
    return clockTexts.halfTime;
  }
  return overrun === null
    ? minutesAndSeconds(elapsed).padStart(5, '0')
    : `${(elapsed - overrun) / MINUTE_MS}+${minutesAndSeconds(overrun)}`;
};

interface ClockControlProps {
  clock: MatchClock;
  onSet: () => void;
}

export const ClockControl = memo(
  ({ clock, onSet }: ClockControlProps): ReactElement => {
    const reading = useTicking(clock);
    const { isRunning } = reading;
    useKeepAwake(isRunning);

    const face = faceOf(reading);
    const isAddedTime = isRunning && reading.overrun !== null;
    const color = isAddedTime ? colors.inkDark : colors.amber;
    const Icon = isRunning ? Pause : Play;
    return (
      <View className="flex-row">
        <View
          className={`absolute bottom-1.5 left-0 right-0 top-1.5 rounded-full border ${isAddedTime ? 'border-amber bg-amber' : 'border-lineStrong bg-screen'}`}
        />
        <Tappable
          aria-label={isRunning ? clockTexts.pause : clockTexts.start}
          className="h-11 w-11 items-center justify-center"
          onPress={isRunning ? clock.pause : clock.start}
        >
          <Icon color={color} fill={color} size={16} />
        </Tappable>
        <Tappable
          aria-label={clockTexts.setFrom(face)}
          className="h-11 min-w-[44px] justify-center pr-3.5"
          onPress={onSet}
        >
          <AppText
            tabular
            weight="semibold"
            maxFontSizeMultiplier={1.3}
            className="text-[15px]"
            style={{ color: clock.isSet ? color : colors.muted }}
          >
            {face}
          </AppText>
        </Tappable>
      </View>
    );
  },
);
