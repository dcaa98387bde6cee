import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import { clockTexts as texts } from '../../../texts/clock';
import { colors, gaps } from '../../../theme';
import { useIsShort } from '../useIsShort';
import type { MatchClock } from './useMatchClock';

interface KickOffBarProps {
  clock: MatchClock;
  onLength: () => void;
}

/** Above the pad, so that no key moves when it goes. */
export const KickOffBar = ({
  clock,
  onLength,
}: KickOffBarProps): ReactElement => (
  <View
    className={`flex-row ${useIsShort() ? 'min-h-[52px]' : 'min-h-[68px]'}`}
    style={gaps.small}
  >
    <Tappable
      className="min-w-[96px] items-center justify-center rounded-2xl border border-keyLine bg-card px-2"
      aria-label={texts.lengthButton(clock.length)}
      onPress={onLength}
    >
      <Timer color={colors.gold} size={20} />
      <AppText
        weight="semibold"
        maxFontSizeMultiplier={1.5}
        className="mt-0.5 text-[13px]"
      >
        {clock.length ? texts.lengthOf(clock.length) : texts.length}
      </AppText>
    </Tappable>
    <Tappable
      className="flex-1 flex-row items-center justify-center rounded-2xl border border-actionLine bg-action"
      style={gaps.small}
      onPress={clock.start}
    >
      <Play color={colors.ink} fill={colors.ink} size={22} />
      <AppText
        weight="bold"
        maxFontSizeMultiplier={1.5}
        className="text-[22px]"
      >
        {texts.kickOff}
      </AppText>
    </Tappable>
  </View>
);
