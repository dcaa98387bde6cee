import { useState } from 'react';
import type { Step } from './steps';

/** State that starts afresh with each step, for a view that outlives its steps. */
export const useStepState = <T>(
  step: Step | null,
  initial: T,
): [T, (value: T) => void] => {
  const [kept, keep] = useState({ step, value: initial });
  return [
    kept.step === step ? kept.value : initial,
    value => keep({ step, value }),
  ];
};
