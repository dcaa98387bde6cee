import { isStanding } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { checkTexts as texts } from '../../../texts/checkResult';
import { describeEvent } from '../model/reportView';
import type { StepProps } from '../model/steps';
import { Flag } from './Flag';

/** Says what came in after the finish, and leads to confirming the result again. */
export const CheckResult = ({
  open,
  goTo,
}: Omit<StepProps, 'apply'>): ReactElement => {
  const late = open.sheet.events
    .filter(event => event.late && isStanding(event))
    .map(event => describeEvent(event, open));
  return (
    <Flag
      title={texts.title}
      text={
        late.length > 0
          ? `${texts.inReport} ${texts.lateEvents(late)}`
          : texts.inReport
      }
    >
      <Button
        variant="link"
        label={texts.confirmAgain}
        onPress={() => goTo({ kind: 'finish' })}
      />
    </Flag>
  );
};
