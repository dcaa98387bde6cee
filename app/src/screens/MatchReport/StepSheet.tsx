import type { ReactElement } from 'react';
import { LineUpSheet } from './Attendance/LineUpSheet';
import { AssistSheet } from './Entry/AssistSheet';
import { AthletePicker } from './Entry/AthletePicker';
import { EventSheet } from './Entry/EventSheet';
import { GoalPicker } from './Entry/GoalPicker';
import { entryOf, type Step, type StepProps } from './model/steps';
import { ClockSheet } from './Scoreboard/ClockSheet';
import type { MatchClock } from './Scoreboard/useMatchClock';
import { FinishSheet } from './Status/FinishSheet';
import { MatchMenu } from './Status/MatchMenu';
import type { Stage } from './useStage';

interface StepSheetProps extends StepProps {
  step: Step | null;
  stage: Stage;
  clock: MatchClock;
  onFinish: () => Promise<void>;
}

export const StepSheet = ({
  step,
  clock,
  onFinish,
  ...props
}: StepSheetProps): ReactElement | null => {
  const { open, apply, goTo } = props;
  const close = (): void => goTo(null);
  switch (step?.kind) {
    case 'athlete':
      return step.eventId && !entryOf(open, step.eventId) ? null : (
        <AthletePicker {...props} step={step} />
      );
    case 'goal':
      return <GoalPicker {...props} />;
    case 'assist': {
      const goal = entryOf(open, step.goalId);
      return goal ? <AssistSheet {...props} step={step} goal={goal} /> : null;
    }
    case 'event': {
      const entry = entryOf(open, step.eventId);
      return entry ? (
        <EventSheet key={entry.event.updatedAt} {...props} entry={entry} />
      ) : null;
    }
    case 'lineUps':
      return (
        <LineUpSheet
          open={open}
          apply={apply}
          onDone={() => goTo(step.from ?? null)}
        />
      );
    case 'clock':
      return (
        <ClockSheet
          clock={clock}
          groupId={open.match.groupId}
          onClose={close}
        />
      );
    case 'menu':
      return <MatchMenu match={open.match} onClose={close} />;
    case 'finish':
      return (
        <FinishSheet
          open={open}
          onFinish={() => onFinish().then(step.leave)}
          onLeave={step.leave}
          onClose={close}
        />
      );
    default:
      return null;
  }
};
