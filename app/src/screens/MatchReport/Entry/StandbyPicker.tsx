import { useCallback, type ReactElement } from 'react';
import { StandbyPanel } from '../../../components/Layout/Panel';
import type { AthleteStep, Step, StepProps } from '../model/steps';
import type { Stage } from '../useStage';
import { AthletePicker } from './AthletePicker';
import { useKeysShape } from './useKeysShape';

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
  const { open, goTo, stage } = props;
  const shape = useKeysShape(open, stage);
  const close = useCallback(() => goTo(null), [goTo]);
  // Opened sooner, it would miss who is suspended.
  const isOpen = step?.kind === 'athlete' && !open.isReadingCards;
  return (
    <StandbyPanel
      isOpen={isOpen}
      shape={isExpected ? shape : null}
      onClose={close}
    >
      <AthletePicker {...props} step={isOpen ? step : LIKELY_STEP} />
    </StandbyPanel>
  );
};
