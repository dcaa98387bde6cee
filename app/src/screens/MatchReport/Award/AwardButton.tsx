import { takeAwardBack } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { useSave } from '../../../components/Form/useSave';
import { awardTexts as texts } from '../../../texts/rulings';
import type { StepProps } from '../model/steps';

/** In the match's menu. */
export const AwardButton = ({
  open: { match, sheet },
  goTo,
}: Omit<StepProps, 'apply'>): ReactElement => {
  const save = useSave(match.groupId);
  const takeBack = (): void => {
    goTo(null);
    void save('matches', takeAwardBack(sheet));
  };
  return match.award ? (
    <Button variant="outline" label={texts.takeBack} onPress={takeBack} />
  ) : (
    <Button
      variant="outline"
      label={texts.open}
      onPress={() => goTo({ kind: 'award' })}
    />
  );
};
