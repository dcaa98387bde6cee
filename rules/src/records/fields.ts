import { z } from 'zod';
import { LIMITS } from '../limits';

interface Range {
  min: number;
  max: number;
}

const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** One line of text, with spare spaces and control characters taken out. */
export const line = (label: string, max: number): z.ZodString =>
  z
    .string({ error: `${label} is required.` })
    .overwrite(tidy)
    .max(max, `${label} can have at most ${max} characters.`);

export const requiredLine = (label: string, max: number): z.ZodString =>
  line(label, max).min(1, `${label} is required.`);

export const optional = <T, Input>(
  schema: z.ZodType<T, Input>,
): z.ZodType<T | null, Input | null | undefined> =>
  schema.nullish().transform(value => (value === '' ? null : (value ?? null)));

export const withDefault = <T>(
  schema: z.ZodType<T, T>,
  fallback: T,
): z.ZodType<T, T | null | undefined> =>
  schema.nullish().transform(value => value ?? fallback);

export const flag = (
  label: string,
): z.ZodType<boolean, boolean | null | undefined> =>
  withDefault(z.boolean({ error: `${label} must be true or false.` }), false);

export const wholeNumber = (
  label: string,
  { min, max }: Range,
): z.ZodNumber => {
  const error = `${label} must be a whole number from ${min} to ${max}.`;
  return z.number({ error }).int({ error }).min(min, error).max(max, error);
};

export const oneOf = <const T extends readonly [string, ...string[]]>(
  label: string,
  values: T,
): z.ZodType<T[number], T[number]> =>
  z.enum(values, { error: `${label} must be one of: ${values.join(', ')}.` });

const lettersAndDigits = (label: string, min: number): z.ZodString => {
  const error = `${label} must be ${min} to 40 letters and digits.`;
  return z
    .string({ error })
    .regex(new RegExp(`^[A-Za-z0-9]{${min},40}$`), error);
};

export const id = (label: string): z.ZodString => lettersAndDigits(label, 16);

export const shareToken = lettersAndDigits('The share token', 22);

export const time = (label: string): z.ZodType<string, string> =>
  z.iso
    .datetime({
      offset: true,
      error: `${label} must be a date and time with its UTC offset, such as 2027-03-14T09:30:00-03:00.`,
    })
    .max(40)
    .refine(value => {
      const year = Number(value.slice(0, 4));
      return !(year < LIMITS.year.min || year > LIMITS.year.max);
    }, `${label} must be between the years ${LIMITS.year.min} and ${LIMITS.year.max}.`);

const colorError = 'Color must be a hex code such as #22C55E.';

/** Accepts `22c55e`, `#2c5` and ` #22C55E `, and gives the six-digit form. */
export const hexColor = z
  .string({ error: colorError })
  .trim()
  .regex(/^#?([0-9a-f]{3}){1,2}$/i, colorError)
  .overwrite(value => {
    const digits = value.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

export const pictureUrl = (label: string): z.ZodString =>
  line(label, LIMITS.url).regex(
    /^(https?:\/\/\S+|\/media\/\S+)?$/,
    `${label} must be the address of an uploaded picture.`,
  );
