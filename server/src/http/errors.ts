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

/** Fields bring their own messages. This one is for a request that has no fields at all. */
export const PARSING: z.core.ParseContext<z.core.$ZodIssue> = {
  error: issue =>
    issue.code === 'invalid_type' && issue.expected === 'object'
      ? 'Send the fields as a JSON object.'
      : undefined,
};

export const invalidInput = ({ issues, message }: z.ZodError): ApiError =>
  new ApiError(400, {
    code: 'invalid_input',
    message: issues[0]?.message ?? message,
  });

/** A body, query or parameter as its schema reads it, or a 400 with the first fault. */
export const readInput = <S extends z.ZodType>(
  schema: S,
  input: unknown,
): z.output<S> => {
  const result = schema.safeParse(input, PARSING);
  if (!result.success) {
    throw invalidInput(result.error);
  }
  return result.data;
};
