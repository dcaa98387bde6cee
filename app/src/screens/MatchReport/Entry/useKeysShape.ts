import { useMemo } from 'react';
import type { OpenMatch } from '../model/useOpenMatch';
import type { Room } from './AthleteGrid';

/** For `Standby`: what decides which keys there are and where. An event changes one key at most, which can wait. */
export const useKeysShape = (
  { athletes, day, teams, sheet: { attendance } }: OpenMatch,
  room: Room,
): object =>
  useMemo(
    () => ({ athletes, day, teams, attendance, room }),
    [athletes, attendance, day, room, teams],
  );
