import type { ClockReading } from '@league/rules';
import { useEffect, useReducer, useRef } from 'react';
import { announce } from '../../../device/announce';
import { vibrateLong } from '../../../device/vibrate';
import { clockTexts } from '../../../texts/clock';
import type { MatchClock } from './useMatchClock';

/** The clock's reading, second by second. The phone buzzes as a period's time is up. */
export const useTicking = (clock: MatchClock): ClockReading => {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const reading = clock.read();
  const { isRunning, elapsed, overrun } = reading;
  const wasInTime = useRef(false);

  useEffect(() => {
    if (wasInTime.current && overrun !== null) {
      vibrateLong();
      announce(clockTexts.timeIsUp);
    }
    wasInTime.current = isRunning && overrun === null;
    const timer = isRunning
      ? setTimeout(tick, 1000 - (elapsed % 1000))
      : undefined;
    return () => clearTimeout(timer);
  });
  return reading;
};
