import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { useSave } from '../../../components/Form/useSave';
import { statusTexts as texts } from '../../../texts/report';
import type { StepProps } from '../model/steps';

/** Events belong to teams, not to sides, so they follow and the match is not reopened. */
export const SwapSidesButton = ({
  open: { match },
  goTo,
}: Omit<StepProps, 'apply'>): ReactElement => {
  const save = useSave();
  const swap = (): void => {
    goTo(null);
    void save('matches', {
      id: match.id,
      championshipId: match.championshipId,
      homeTeamId: match.awayTeamId,
      awayTeamId: match.homeTeamId,
    });
  };
  return <Button variant="outline" label={texts.swapSides} onPress={swap} />;
};
