import { MINUTE_MS, readMinute, type MatchTime } from '@league/rules';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Panel } from '../../../components/Layout/Panel';
import { Scroll } from '../../../components/Layout/Scroll';
import { ListRow } from '../../../components/List/ListRow';
import { clockTexts as texts } from '../../../texts/clock';
import { colors, gaps } from '../../../theme';
import { MinuteStepper } from '../Entry/MinuteStepper';
import { Problem } from '../Entry/Problem';
import type { StepProps } from '../model/steps';
import { TakeBackStartButton } from '../Status/TakeBackStartButton';
import type { MatchClock } from './useMatchClock';
import { useUsualLengths } from './useUsualLengths';

interface ClockPanelProps extends StepProps {
  clock: MatchClock;
}

export const ClockPanel = ({
  open,
  goTo,
  clock,
}: ClockPanelProps): ReactElement => {
  const [usual] = useUsualLengths(open.match.groupId);
  const { periods, minutes } = clock.length ?? usual;
  const [typed, setTyped] = useState(() => {
    const { elapsed, overrun } = clock.read();
    const played = Math.floor(elapsed / MINUTE_MS);
    const added = Math.floor((overrun ?? 0) / MINUTE_MS);
    return overrun === null ? `${played}` : `${played - added}+${added}`;
  });
  const read = readMinute(typed);
  const andClose = (action: () => void) => (): void => {
    action();
    goTo(null);
  };
  const setTo = (time: MatchTime): (() => void) =>
    andClose(() => clock.setTo(time));

  return (
    <Panel
      title={texts.set}
      subtitle={texts.hint}
      onClose={() => goTo(null)}
      footer={
        <Button
          label={texts.set}
          onPress={'error' in read ? undefined : setTo(read)}
        />
      }
    >
      <Problem text={'error' in read ? read.error : undefined} />
      <Scroll tabIndex={undefined} contentContainerStyle={gaps.small}>
        <View
          className="flex-row flex-wrap items-center justify-between"
          style={gaps.small}
        >
          <MinuteStepper value={typed} onChange={setTyped} />
          <View className="flex-row">
            {[0, minutes].slice(0, periods).map(minute => (
              <Button
                key={minute}
                variant="link"
                label={texts.shortcut(minute)}
                onPress={setTo({ minute, addedTime: null })}
              />
            ))}
          </View>
        </View>
        <ListRow
          title={texts.matchLength}
          subtitle={texts.lengthOf(clock.length)}
          leading={<Timer color={colors.gold} size={20} />}
          onPress={() => goTo({ kind: 'length' })}
        />
        {clock.phase === 'halfTime' && (
          <Button
            variant="outline"
            label={texts.backToFirstHalf}
            onPress={andClose(clock.resumeFirstHalf)}
          />
        )}
        <TakeBackStartButton open={open} goTo={goTo} clock={clock} />
        {clock.isSet && (
          <Button
            variant="link"
            label={texts.clear}
            onPress={andClose(clock.clear)}
          />
        )}
      </Scroll>
    </Panel>
  );
};
