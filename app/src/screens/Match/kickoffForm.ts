import { kickoffDay, LIMITS, matchSchema } from '@league/rules';
import dayjs from 'dayjs';
import { z } from 'zod';
import { matchTexts as texts } from '../../texts/setup';
import { readClock, readDay } from './typedKickoff';

export const DAY_SHOWN = 'D MMM YYYY';

export const kickoffForm = z.object({
  day: z
    .string()
    .transform(readDay)
    .pipe(z.string(texts.dateError))
    .refine(
      day => matchSchema.shape.kickoff.safeParse(`${day}T12:00:00Z`).success,
      texts.dateOutOfRange(LIMITS.year.min, LIMITS.year.max),
    ),
  clock: z.string().transform(readClock).pipe(z.string(texts.timeError)),
});

export const kickoffValues = (
  kickoff: string,
): z.input<typeof kickoffForm> => ({
  day: dayjs(kickoffDay(kickoff)).format(DAY_SHOWN),
  clock: kickoff.slice(11, 16),
});
