import { adjustmentSchema, LIMITS, type Adjustment } from '@league/rules';
import { z } from 'zod';
import { typedNumber } from '../../components/Input/TextField';
import { adjustmentTexts as texts } from '../../texts/rulings';

type Direction = keyof typeof texts.directions;

const SIGN = /^\s*[-+−–]/;

/** The phone's number pad has no sign, so a choice gives it. One that is typed moves that choice. */
export const typedDirection = (typed: string): Direction | undefined => {
  const sign = SIGN.exec(typed)?.[0].trim();
  return sign ? (sign === '+' ? 'add' : 'deduct') : undefined;
};

const { max } = LIMITS.adjustment;
const error = texts.pointsError(max);

export const adjustmentForm = z.object({
  direction: z.enum(['deduct', 'add']),
  points: z
    .string()
    .transform(typed => typed.replace(SIGN, ''))
    .pipe(typedNumber(z.int(error).min(1, error).max(max, error))),
  reason: adjustmentSchema.shape.reason,
});

export const adjustmentValues = (
  stored: Adjustment | undefined,
): z.input<typeof adjustmentForm> => ({
  direction: stored && stored.points > 0 ? 'add' : 'deduct',
  points: stored ? String(Math.abs(stored.points)) : '',
  reason: stored?.reason ?? '',
});
