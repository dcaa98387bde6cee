import type { MatchStatus } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { useConfirm } from '../../../components/Feedback/Confirm';
import { Panel } from '../../../components/Layout/Panel';
import { Scroll } from '../../../components/Layout/Scroll';
import { useAppNavigation } from '../../../navigation/hooks';
import { resultTexts } from '../../../texts/matchDay';
import { statusTexts as texts } from '../../../texts/report';
import { gaps } from '../../../theme';
import { AwardButton } from '../Award/AwardButton';
import type { MatchClock } from '../Clock/useMatchClock';
import type { StepProps } from '../model/steps';
import { SwapSidesButton } from './SwapSidesButton';
import { TakeBackStartButton } from './TakeBackStartButton';
import { useSetStatus } from './useSetStatus';

export const MatchMenu = ({
  open,
  goTo,
  clock,
}: StepProps & { clock: MatchClock }): ReactElement => {
  const { match } = open;
  const onClose = (): void => goTo(null);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const setStatus = useSetStatus(match.id);
  const change = async (status: MatchStatus): Promise<void> => {
    onClose();
    if (status !== 'cancelled' || (await confirm(texts.cancelQuestion))) {
      await setStatus(status);
    }
  };
  const editDetails = (): void => {
    onClose();
    navigation.navigate('MatchEditor', {
      championshipId: match.championshipId,
      matchId: match.id,
    });
  };
  const enterResult = (): void => {
    onClose();
    navigation.navigate('ResultEntry', { matchId: match.id });
  };

  return (
    <Panel title={texts.menu} onClose={onClose}>
      <Scroll tabIndex={undefined} contentContainerStyle={gaps.small}>
        <Button
          variant="outline"
          label={texts.editDetails}
          onPress={editDetails}
        />
        {match.status === 'scheduled' && (
          <Button
            variant="outline"
            label={resultTexts.title}
            onPress={enterResult}
          />
        )}
        <SwapSidesButton open={open} goTo={goTo} />
        {clock.phase !== 'lastPeriod' && (
          <Button
            variant="outline"
            label={texts.finish}
            onPress={() => goTo({ kind: 'finish' })}
          />
        )}
        <TakeBackStartButton open={open} goTo={goTo} clock={clock} />
        {match.status === 'finished' && !match.award && (
          <Button
            variant="outline"
            label={texts.reopen}
            onPress={() => change('in_progress')}
          />
        )}
        {match.status !== 'cancelled' && (
          <AwardButton open={open} goTo={goTo} />
        )}
        {match.status !== 'cancelled' && (
          <Button
            variant="danger"
            label={texts.cancel}
            onPress={() => change('cancelled')}
          />
        )}
      </Scroll>
    </Panel>
  );
};
