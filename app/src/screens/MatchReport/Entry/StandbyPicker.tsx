import { useCallback, type ReactElement } from 'react';
import { StandbyPanel } from '../../../components/Layout/Panel';
import {
  entryOf,
  type AthleteStep,
  type Step,
  type StepProps,
} from '../model/steps';
import type { Stage } from '../useStage';
import { AthletePicker } from './AthletePicker';

const LIKELY_STEP: AthleteStep = { kind: 'athlete', type: 'goal', minute: '' };

interface StandbyPickerProps extends StepProps {
  step: Step | null;
  stage: Stage;
  /** Whether to keep it built between events. */
  isExpected: boolean;
}

/** The picker, ready before the first tap asks for it. */
export const StandbyPicker = ({
  step,
  isExpected,
  ...props
}: StandbyPickerProps): ReactElement => {
  const { open, goTo } = props;
  const close = useCallback(() => goTo(null), [goTo]);
  const isOpen =
    step?.kind === 'athlete' &&
    // Opened sooner, it would miss who is suspended.
    !open.isReadingCards &&
    (!step.eventId || entryOf(open, step.eventId) !== undefined);
  return (
    <StandbyPanel isOpen={isOpen} onClose={close}>
      {(isOpen || isExpected) && (
        <AthletePicker {...props} step={isOpen ? step : LIKELY_STEP} />
      )}
    </StandbyPanel>
  );
};
