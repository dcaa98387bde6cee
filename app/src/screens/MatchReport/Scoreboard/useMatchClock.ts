import { LIMITS } from '@league/rules';
import { useMemo, useState } from 'react';
import { settingsStore } from '../../../device/settingsStore';

const MINUTE = 60_000;
const LONGEST = (LIMITS.minute.max + 1) * MINUTE - 1;

/** Kept as a starting point and not as ticks, so that it runs on while the app does not. */
interface ClockState {
  elapsed: number;
  runningSince: number | null;
}

export interface MatchClock {
  isSet: boolean;
  /** False when paused, and when it was left running past the last possible minute. */
  isRunning: () => boolean;
  elapsed: () => number;
  /** The minute to fill in; null without a clock, or with one that has run out. */
  minute: () => number | null;
  start: () => void;
  pause: () => void;
  setMinute: (minute: number) => void;
  clear: () => void;
}

export const useMatchClock = (matchId: string): MatchClock => {
  const key = `clock.${matchId}`;
  const [state, setState] = useState((): ClockState | null =>
    JSON.parse(settingsStore.get(key) ?? 'null'),
  );

  return useMemo(() => {
    const keep = (next: ClockState): void => {
      settingsStore.set(key, JSON.stringify(next));
      setState(next);
    };
    const elapsed = (): number => {
      const running = state?.runningSince
        ? Math.max(0, Date.now() - state.runningSince)
        : 0;
      return Math.min(LONGEST, (state?.elapsed ?? 0) + running);
    };
    const hasRunOut = (): boolean => elapsed() === LONGEST;
    const isRunning = (): boolean =>
      Boolean(state?.runningSince) && !hasRunOut();
    return {
      isSet: state !== null,
      isRunning,
      elapsed,
      minute: () =>
        state && !hasRunOut() ? Math.floor(elapsed() / MINUTE) : null,
      start: () =>
        keep({
          elapsed: hasRunOut() ? 0 : elapsed(),
          runningSince: Date.now(),
        }),
      pause: () => keep({ elapsed: elapsed(), runningSince: null }),
      setMinute: minute =>
        keep({
          elapsed: minute * MINUTE,
          runningSince: isRunning() ? Date.now() : null,
        }),
      clear: () => {
        settingsStore.remove(key);
        setState(null);
      },
    };
  }, [key, state]);
};
