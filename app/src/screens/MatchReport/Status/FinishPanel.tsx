import { findPossibleDuplicates } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { Notice } from '../../../components/Feedback/Notice';
import { Scroll } from '../../../components/Layout/Scroll';
import { Panel } from '../../../components/Layout/Panel';
import { statusTexts as texts } from '../../../texts/report';
import { AwardNotice } from '../Award/AwardNotice';
import type { StepProps } from '../model/steps';
import { FinishBans } from '../Suspensions/FinishBans';
import { ResultSummary } from './ResultSummary';

interface FinishPanelProps extends Omit<StepProps, 'goTo'> {
  onFinish: () => void;
  /** Set when the recorder was leaving a reopened match. */
  onLeave?: () => void;
  onClose: () => void;
}

/** The result, to be read once more before it enters the table. */
export const FinishPanel = ({
  open,
  apply,
  onFinish,
  onLeave,
  onClose,
}: FinishPanelProps): ReactElement => {
  return (
    <Panel
      title={onLeave ? texts.finishAgain : texts.finishQuestion}
      subtitle={onLeave && texts.finishAgainReason}
      onClose={onClose}
      footer={
        <>
          <Button label={texts.confirmFinish} onPress={onFinish} />
          {onLeave && (
            <Button
              variant="outline"
              label={texts.leaveOpen}
              onPress={onLeave}
            />
          )}
        </>
      }
    >
      <Scroll>
        {findPossibleDuplicates(open.report).length > 0 && (
          <Notice text={texts.duplicatesLeft} className="mb-2" />
        )}
        <AwardNotice view={open} />
        <FinishBans open={open} apply={apply} />
        <ResultSummary open={open} />
      </Scroll>
    </Panel>
  );
};
