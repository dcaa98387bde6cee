import type { EventType } from '@league/rules';
import { useCallback, type ReactElement } from 'react';
import { EventPad } from '../Entry/EventPad';
import type { StepProps } from '../model/steps';
import type { EditHistory } from '../model/useEditHistory';
import type { MatchClock } from '../Scoreboard/useMatchClock';
import { ActionBar } from './ActionBar';
import { FinishedBar } from './FinishedBar';
import { RestoreButton } from './RestoreButton';

interface ReportFooterProps extends Omit<StepProps, 'apply'> {
  history: EditHistory;
  clock: MatchClock;
  /** False on a tab that needs the pad's room. */
  hasPad: boolean;
}

/** The keys under the thumb, which follow the match's status. */
export const ReportFooter = ({
  open,
  goTo,
  history,
  clock,
  hasPad,
}: ReportFooterProps): ReactElement => {
  const chooseType = useCallback(
    (type: EventType) =>
      goTo(
        type === 'assist'
          ? { kind: 'goal' }
          : { kind: 'athlete', type, minute: String(clock.minute() ?? '') },
      ),
    [clock, goTo],
  );
  const andClose = (action: () => void) => (): void => {
    action();
    goTo(null);
  };
  const pad = hasPad && <EventPad onChoose={chooseType} />;

  switch (open.match.status) {
    case 'cancelled':
      return <RestoreButton open={open} />;
    case 'finished':
      return <FinishedBar open={open} pad={pad} />;
    default:
      return (
        <>
          {pad}
          <ActionBar
            undoLabel={history.undoable?.label}
            redoLabel={history.redoable?.label}
            onUndo={andClose(history.undo)}
            onRedo={andClose(history.redo)}
            onFinish={() => goTo({ kind: 'finish' })}
          />
        </>
      );
  }
};
