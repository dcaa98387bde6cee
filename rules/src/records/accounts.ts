import { z } from 'zod';
import { LIMITS } from '../limits';
import { oneOf, requiredLine } from './fields';

export const TIERS = ['free', 'basic', 'pro', 'premium'] as const;

const emailError = 'Enter an e-mail address, such as name@example.com.';
const email = z
  .string({ error: emailError })
  .normalize('NFC')
  .trim()
  .toLowerCase()
  .max(LIMITS.email, emailError)
  .regex(/^[^\s\p{Cc}@<>(),;:"\\]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+$/u, emailError);

const password = (min: number, error: string): z.ZodString =>
  z
    .string({ error })
    .min(min, error)
    .max(
      LIMITS.password.max,
      `Password can have at most ${LIMITS.password.max} characters.`,
    );

const newPassword = password(
  LIMITS.password.min,
  `Password must have at least ${LIMITS.password.min} characters.`,
);

export const credentialsSchema = z.object({
  email,
  password: password(1, 'Enter your password.'),
});

const codeError = 'Enter the six digits from the e-mail.';
const code = z
  .string({ error: codeError })
  .overwrite(typed => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, codeError);

/** The code is needed only where an account holds the address without having confirmed it. */
export const registrationSchema = z.object({
  email,
  password: newPassword,
  displayName: requiredLine('Your name', LIMITS.name),
  code: code.nullish(),
});

export const addressSchema = z.object({ email });

export const codeSchema = z.object({ code });

export const newPasswordSchema = z.object({ password: newPassword });

/** An address alone asks for a code; with the code it checks it; with a password too it sets it. */
export const resetSchema = z.object({
  email,
  code: code.nullish(),
  password: newPassword.nullish(),
});

export const tierSchema = z.object({ tier: oneOf('Tier', TIERS) });

export const accountDeletionSchema = z.object({
  confirm: z.literal('DELETE', { error: 'Type DELETE to confirm.' }),
});
