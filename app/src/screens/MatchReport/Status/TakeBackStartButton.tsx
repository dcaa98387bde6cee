import { isReopened } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { statusTexts as texts } from '../../../texts/report';
import type { MatchClock } from '../Clock/useMatchClock';
import type { StepProps } from '../model/steps';
import { useSetStatus } from './useSetStatus';

interface TakeBackStartProps extends Omit<StepProps, 'apply'> {
  clock: MatchClock;
}

/** Shown for a match that was started and has no event. */
export const TakeBackStartButton = ({
  open: { match, report },
  goTo,
  clock,
}: TakeBackStartProps): ReactElement | null => {
  const setStatus = useSetStatus(match.id);
  const takeBack = async (): Promise<void> => {
    goTo(null);
    if (await setStatus('scheduled')) {
      clock.clear();
    }
  };
  return match.status === 'in_progress' &&
    !isReopened(match) &&
    report.timeline.length === 0 ? (
    <Button variant="outline" label={texts.takeBackStart} onPress={takeBack} />
  ) : null;
};
