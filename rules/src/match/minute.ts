import { LIMITS } from '../limits';

export type TypedMinute = { minute: number | null } | { error: string };

/** Reads a minute as people type it: `34`, `34'`, `45+2`, or nothing. */
export const readMinute = (typed: string): TypedMinute => {
  const text = typed.normalize('NFKC').trim();
  if (text === '') {
    return { minute: null };
  }
  const parts = /^(\d+)\s*['’′]?\s*(?:\+\s*(\d+)\s*['’′]?)?$/.exec(text);
  const minute = parts ? Number(parts[1]) + Number(parts[2] ?? 0) : Infinity;
  const { min, max } = LIMITS.minute;
  return minute <= max
    ? { minute }
    : {
        error: `Enter a minute from ${min} to ${max}, such as 34 or 45+2, or leave it empty.`,
      };
};
