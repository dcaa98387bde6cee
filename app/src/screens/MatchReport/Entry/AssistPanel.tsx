import type { MatchEvent, TimelineEntry } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { Panel } from '../../../components/Layout/Panel';
import { entryTexts as texts } from '../../../texts/report';
import { removeEvent } from '../model/edits';
import { describeEvent } from '../model/reportView';
import type { Step, StepProps } from '../model/steps';
import type { Stage } from '../useStage';
import { AssistChoices } from './AssistChoices';

const FRAME_HEIGHT = 140;

interface AssistPanelProps extends StepProps {
  goal: TimelineEntry<MatchEvent>;
  step: Step;
  stage: Stage;
}

export const AssistPanel = ({
  goal,
  step,
  stage,
  ...props
}: AssistPanelProps): ReactElement => {
  const { open, apply, goTo } = props;
  const { assist } = goal;
  return (
    <Panel
      dim={false}
      clearTop={stage.top}
      title={texts.whoAssisted}
      subtitle={describeEvent(goal.event, open)}
      onClose={() => goTo(null)}
      footer={
        assist ? (
          <Button
            variant="danger"
            label={texts.removeAssist}
            onPress={() => {
              apply(removeEvent(open, assist));
              goTo(null);
            }}
          />
        ) : (
          <Button
            variant="link"
            label={texts.addAthlete}
            onPress={() => goTo({ kind: 'lineUps', from: step })}
          />
        )
      }
    >
      <AssistChoices
        {...props}
        side={goal.side}
        goal={goal}
        step={step}
        room={{ width: stage.width, height: stage.height - FRAME_HEIGHT }}
      />
    </Panel>
  );
};
