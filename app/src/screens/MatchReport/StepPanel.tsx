import type { ReactElement } from 'react';
import { LineUpPanel } from './Attendance/LineUpPanel';
import { AwardPanel } from './Award/AwardPanel';
import { ClockPanel } from './Clock/ClockPanel';
import { LengthPanel } from './Clock/LengthPanel';
import type { MatchClock } from './Clock/useMatchClock';
import { AssistPanel } from './Entry/AssistPanel';
import { EventPanel } from './Entry/EventPanel';
import { GoalPicker } from './Entry/GoalPicker';
import { entryOf, type Step, type StepProps } from './model/steps';
import { FinishPanel } from './Status/FinishPanel';
import { MatchMenu } from './Status/MatchMenu';
import type { Stage } from './useStage';

interface StepPanelProps extends StepProps {
  step: Step | null;
  stage: Stage;
  clock: MatchClock;
  onFinish: () => Promise<void>;
}

export const StepPanel = ({
  step,
  clock,
  onFinish,
  ...props
}: StepPanelProps): ReactElement | null => {
  const { open, apply, goTo } = props;
  const close = (): void => goTo(null);
  // Opened sooner, a panel would miss who is suspended.
  if (open.isReadingCards) {
    return null;
  }
  switch (step?.kind) {
    case 'goal':
      return <GoalPicker {...props} />;
    case 'assist': {
      const goal = entryOf(open, step.goalId);
      return goal ? <AssistPanel {...props} step={step} goal={goal} /> : null;
    }
    case 'event': {
      const entry = entryOf(open, step.eventId);
      return entry ? (
        <EventPanel
          key={entry.event.updatedAt}
          {...props}
          entry={entry}
          step={step}
        />
      ) : null;
    }
    case 'lineUps':
      return (
        <LineUpPanel
          open={open}
          apply={apply}
          onDone={() => goTo(step.from ?? null)}
        />
      );
    case 'clock':
      return <ClockPanel {...props} clock={clock} />;
    case 'length':
      return <LengthPanel {...props} clock={clock} />;
    case 'menu':
      return <MatchMenu {...props} clock={clock} />;
    case 'award':
      return <AwardPanel {...props} />;
    case 'finish':
      return (
        <FinishPanel
          open={open}
          apply={apply}
          onFinish={() => onFinish().then(step.leave)}
          onLeave={step.leave}
          onClose={close}
        />
      );
    default:
      return null;
  }
};
