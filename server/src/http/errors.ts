import type { Refusal } from '@league/rules';
import type { z } from 'zod';

/** Thrown anywhere under a route, it becomes the reply `{code, message}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
  ) {
    super(refusal.message);
  }
}

/** Throws what a rule refused: 402 for a tier limit, otherwise `status`. */
export const enforce = (refusal: Refusal | null, status = 422): void => {
  if (refusal) {
    throw new ApiError(refusal.limit ? 402 : status, refusal);
  }
};

/** A body, query or parameter as its schema reads it, or a 400 with the first fault. */
export const readInput = <S extends z.ZodType>(
  schema: S,
  input: unknown,
): z.output<S> => {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError(400, {
      code: 'invalid_input',
      message: result.error.issues[0]?.message ?? result.error.message,
    });
  }
  return result.data;
};
