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

const STATUSES: Record<string, number> = {
  invalid_input: 400,
  tier_limit: 402,
  owner_only: 403,
  id_taken: 403,
  no_access: 404,
};

/** The HTTP status for what a rule refused. */
export const statusOf = ({ code }: Refusal): number => STATUSES[code] ?? 422;

/** Fields bring their own messages. This one is for a request that has no fields at all. */
const PARSING: z.core.ParseContext<z.core.$ZodIssue> = {
  error: issue =>
    issue.code === 'invalid_type' && issue.expected === 'object'
      ? 'Send the fields as a JSON object.'
      : undefined,
};

const invalidInput = ({ issues, message }: z.ZodError): ApiError =>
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
