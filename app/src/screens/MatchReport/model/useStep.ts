import { useEffect, useState } from 'react';
import { useWithdrawQuestion } from '../../../components/Feedback/Confirm';
import { isOvertaken, type Step, type StepProps } from './steps';
import type { OpenMatch } from './useOpenMatch';

/** The open step. One that another phone has overtaken closes, and takes its question along. */
export const useStep = (open: OpenMatch): [Step | null, StepProps['goTo']] => {
  const [step, goTo] = useState<Step | null>(null);
  const withdrawQuestion = useWithdrawQuestion();
  const isOver = step !== null && isOvertaken(open, step);
  useEffect(() => {
    if (isOver) {
      // This phone's own correction may have led on to the next step already.
      goTo(current => (current === step ? null : current));
      withdrawQuestion();
    }
  }, [isOver, step, withdrawQuestion]);
  return [isOver ? null : step, goTo];
};
