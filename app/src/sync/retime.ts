import { isLater, keyOf, shiftTime, writeTime } from '@league/rules';
import type { PendingWrite } from '../database/rows';
import { CLOCK_TOLERANCE_MS, type ServerClock } from './serverClock';

const TIME_FIELDS = ['updatedAt', 'statusAt', 'createdAt'] as const;

type Times = Partial<Record<(typeof TIME_FIELDS)[number], string | null>>;

/**
 * Once the server's time is known again, the writes with the times at which they were really made.
 * Gives none unless the phone's clock was wrong for one of them. They stay in their order, and
 * later than all that had been pulled when they were made.
 */
export const retime = (
  queue: readonly PendingWrite[],
  clock: ServerClock,
): PendingWrite[] => {
  const isOff = ({ timing, createdAt }: PendingWrite): boolean =>
    timing !== undefined &&
    Math.abs(clock.trueTimeOf(timing.reading) - createdAt) > CLOCK_TOLERANCE_MS;
  if (!queue.some(isOff)) {
    return [];
  }
  /** By record and former time. */
  const moved = new Map<string, string>();
  let earlier: string[] = [];

  return queue.flatMap(({ timing, ...write }): PendingWrite[] => {
    if (write.kind === 'photo' || !timing) {
      return [];
    }
    const key = keyOf(write.kind, write.record);
    const createdAt = clock.trueTimeOf(timing.reading);
    const now = writeTime(createdAt, [...earlier, timing.after]);
    // A time that was set just after a queued one follows it, and one just after a pulled one stays.
    const follow = (time: string): string => {
      const before = shiftTime(time, -1);
      const anchor = isLater(before, timing.after) && moved.get(key + before);
      return anchor ? shiftTime(anchor, 1) : time;
    };

    const former: Times = write.record;
    const times = TIME_FIELDS.flatMap(field => {
      const time = former[field];
      if (!time) {
        return [];
      }
      const next =
        field === 'createdAt' ? (moved.get(key + time) ?? time) : follow(time);
      return [
        { field, time, next: timing.fields.includes(field) ? now : next },
      ];
    });
    times.forEach(({ time, next }) => moved.set(key + time, next));
    earlier = [now, ...times.map(({ next }) => next)];
    const record = {
      ...write.record,
      ...Object.fromEntries(times.map(({ field, next }) => [field, next])),
    };
    return [{ ...write, createdAt, record } as PendingWrite];
  });
};
