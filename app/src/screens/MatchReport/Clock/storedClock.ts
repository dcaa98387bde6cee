import type { Clock } from '@league/rules';
import { settingsStore } from '../../../device/settingsStore';

export interface StoredClock extends Clock {
  /** The match's `statusAt` when the clock was last touched, which shows a finish since. */
  statusAt?: string;
}

const keyOf = (matchId: string): string => `clock.${matchId}`;

export const loadClock = (matchId: string): StoredClock | null =>
  JSON.parse(settingsStore.get(keyOf(matchId)) ?? 'null');

export const storeClock = (matchId: string, clock: StoredClock): void =>
  settingsStore.set(keyOf(matchId), JSON.stringify(clock));

export const clearClock = (matchId: string): void =>
  settingsStore.remove(keyOf(matchId));
