import { matchSchema, type MatchLength } from '@league/rules';
import isEqual from 'lodash-es/isEqual.js';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Choices } from '../../../components/Input/Choices';
import { Panel } from '../../../components/Layout/Panel';
import { Scroll } from '../../../components/Layout/Scroll';
import { AppText } from '../../../components/Text/AppText';
import { clockTexts as texts } from '../../../texts/clock';
import { gaps } from '../../../theme';
import { MinuteStepper } from '../Entry/MinuteStepper';
import { Problem } from '../Entry/Problem';
import type { StepProps } from '../model/steps';
import type { MatchClock } from './useMatchClock';
import { useUsualLengths } from './useUsualLengths';

interface LengthPanelProps extends StepProps {
  clock: MatchClock;
}

/** A usual length is one tap; any other is typed. */
export const LengthPanel = ({
  open,
  goTo,
  clock,
}: LengthPanelProps): ReactElement => {
  const usual = useUsualLengths(open.match.groupId);
  const current = clock.length ?? usual[0];
  const [periods, setPeriods] = useState(current.periods);
  const [minutes, setMinutes] = useState(String(current.minutes));
  const typed = matchSchema.shape.length.safeParse({
    periods,
    minutes: Number(minutes),
  });
  const choose = (length: MatchLength | null): void => {
    clock.setLength(length);
    goTo(null);
  };

  return (
    <Panel
      title={texts.matchLength}
      subtitle={texts.lengthHint}
      onClose={() => goTo(null)}
      footer={
        <Button
          variant="outline"
          label={texts.setLength}
          onPress={() => typed.success && choose(typed.data)}
        />
      }
    >
      <Problem text={typed.error?.issues[0]?.message} />
      <Scroll tabIndex={undefined} contentContainerStyle={gaps.small}>
        <Choices
          inThirds
          label={texts.matchLength}
          options={[...usual, null].map(value => ({
            value,
            label: texts.lengthOf(value),
          }))}
          value={
            usual.find(length => isEqual(length, clock.length)) ?? clock.length
          }
          onChange={choose}
        />
        <AppText className="mt-2 text-[13px] text-muted">
          {texts.otherLength}
        </AppText>
        <Choices
          label={texts.periods}
          options={texts.periodOptions}
          value={periods}
          onChange={setPeriods}
        />
        <View className="flex-row items-center justify-between">
          <AppText className="flex-1 text-sm">{texts.periodMinutes}</AppText>
          <MinuteStepper
            label={texts.periodMinutes}
            value={minutes}
            onChange={setMinutes}
          />
        </View>
      </Scroll>
    </Panel>
  );
};
