import type { EventType } from '@league/rules';
import { memo, useCallback, type ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { clockTexts } from '../../../texts/clock';
import { statusTexts } from '../../../texts/report';
import { DrawReminder } from '../Attendance/DayNotices';
import { KickOffBar } from '../Clock/KickOffBar';
import type { MatchClock } from '../Clock/useMatchClock';
import { EventPad } from '../Entry/EventPad';
import type { StepProps } from '../model/steps';
import type { EditHistory } from '../model/useEditHistory';
import { useTakeBackNext } from '../Next/useTakeBackNext';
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
export const ReportFooter = memo(
  ({ open, goTo, history, clock, hasPad }: ReportFooterProps): ReactElement => {
    const chooseType = useCallback(
      (type: EventType) =>
        goTo(
          type === 'assist'
            ? { kind: 'goal' }
            : { kind: 'athlete', type, minute: clock.minute() },
        ),
      [clock, goTo],
    );
    const takeBack = useTakeBackNext(open);
    const andClose = (action: () => void) => (): void => {
      action();
      goTo(null);
    };
    const isScheduled = open.match.status === 'scheduled';
    const pad = hasPad && (
      <EventPad isCalm={isScheduled} onChoose={chooseType} />
    );
    // One key takes the match on to its next phase.
    const onward = {
      firstHalf: { label: clockTexts.halfTime, onPress: clock.endFirstHalf },
      halfTime: { label: clockTexts.secondHalf, onPress: clock.start },
      lastPeriod: {
        label: statusTexts.finish,
        onPress: () => goTo({ kind: 'finish' }),
      },
    }[clock.phase];

    switch (open.match.status) {
      case 'cancelled':
        return <RestoreButton open={open} />;
      case 'finished':
        return <FinishedBar open={open} pad={pad} />;
      default:
        return (
          <>
            <DrawReminder open={open} />
            {isScheduled && (
              <KickOffBar
                clock={clock}
                onLength={() => goTo({ kind: 'length' })}
              />
            )}
            {pad}
            <ActionBar
              undoLabel={(history.undoable ?? takeBack)?.label}
              redoLabel={history.redoable?.label}
              onUndo={andClose(
                (!history.undoable && takeBack?.undo) || history.undo,
              )}
              onRedo={andClose(history.redo)}
            >
              <Button
                variant={clock.phase === 'halfTime' ? 'main' : 'outline'}
                className="min-h-[48px] min-w-[134px] max-w-[48%] px-4 py-0"
                {...onward}
              />
            </ActionBar>
          </>
        );
    }
  },
);
