import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, useEffect, useReducer, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import { useKeepAwake } from '../../../device/useKeepAwake';
import { clockTexts } from '../../../texts/report';
import { colors } from '../../../theme';
import type { MatchClock } from './useMatchClock';

const twoDigits = (value: number): string =>
  String(Math.floor(value)).padStart(2, '0');

interface ClockControlProps {
  clock: MatchClock;
  onStart: () => void;
  onSet: () => void;
}

export const ClockControl = memo(
  ({ clock, onStart, onSet }: ClockControlProps): ReactElement => {
    const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
    const isRunning = clock.isRunning();
    const elapsed = clock.elapsed();
    useKeepAwake(isRunning);
    useEffect(() => {
      const timer = isRunning
        ? setTimeout(tick, 1000 - (elapsed % 1000))
        : undefined;
      return () => clearTimeout(timer);
    });

    const time = `${twoDigits(elapsed / 60_000)}:${twoDigits((elapsed / 1000) % 60)}`;
    const Icon = isRunning ? Pause : Play;
    return (
      <View className="flex-row">
        <View className="absolute bottom-1.5 left-0 right-0 top-1.5 rounded-full border border-lineStrong bg-screen" />
        <Tappable
          aria-label={isRunning ? clockTexts.pause : clockTexts.start}
          className="h-11 w-11 items-center justify-center"
          onPress={isRunning ? clock.pause : onStart}
        >
          <Icon color={colors.amber} fill={colors.amber} size={16} />
        </Tappable>
        <Tappable
          aria-label={clockTexts.setFrom(time)}
          className="h-11 min-w-[44px] justify-center pr-3.5"
          onPress={onSet}
        >
          <AppText
            tabular
            weight="semibold"
            maxFontSizeMultiplier={1.3}
            className={`text-[15px] ${clock.isSet ? 'text-amber' : 'text-muted'}`}
          >
            {time}
          </AppText>
        </Tappable>
      </View>
    );
  },
);
