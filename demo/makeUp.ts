import type { RecordKind } from '@league/rules';
import type { edited } from '../server/test/support/records';

export type Made = ReturnType<typeof edited>;
export type Batch = Partial<Record<RecordKind, Made[]>>;
export type Roll = (sides: number) => number;

/** The same numbers on every run. */
export const diceFrom = (seed: number): Roll => {
  let state = seed;
  return sides => {
    state = (state * 48271) % 2147483647;
    return state % sides;
  };
};
