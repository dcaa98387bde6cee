import { createPrivateKey } from 'node:crypto';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import mapValues from 'lodash-es/mapValues.js';
import { z } from 'zod';
import { BUILT_WEB_DIR } from './paths';

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const folder = z.string().overwrite(path => resolve(path));

const appleId = z
  .string()
  .regex(/^[A-Z0-9]{10}$/, 'must be 10 capitals and digits');

const privateKey = z.string().transform((text, context) => {
  try {
    return createPrivateKey(text);
  } catch {
    context.addIssue('must be the text of the .p8 file');
    return z.NEVER;
  }
});

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const originError = 'must be an address such as https://league.example.com';
const proxyError = 'must list the addresses or ranges of your proxies';

/** Each key is an environment variable. */
const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: folder.default(() => join(homedir(), '.league-manager')),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: originError, abort: true })
      .refine(
        url => new URL(url).pathname === '/',
        `${originError}, with no path`,
      )
      .transform(url => new URL(url).origin)
      .optional(),
    /** The browser build. */
    WEB_DIR: folder.default(BUILT_WEB_DIR),
    TRUST_PROXY: z
      .string()
      .transform(list => list.split(/\s*,\s*/))
      .pipe(
        z.array(
          z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], proxyError),
        ),
      )
      .optional(),
    /** Requests a minute. */
    ACCOUNT_RATE_LIMIT: wholeNumber(1, 1e9).default(180_000),
    ADDRESS_RATE_LIMIT: wholeNumber(1, 1e9).default(6_000),
    /** Without it, messages are written to the data folder. */
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'must start with smtp:// or smtps://',
      })
      .optional(),
    MAIL_FROM: z.string().default('League Manager <no-reply@localhost>'),
    /** The iOS app's bundle id. Without it, Sign in with Apple is off. */
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_KEYS_URL: z
      .url({ protocol: /^https?$/, error: 'must be a web address' })
      .default('https://appleid.apple.com/auth/keys'),
    /** The publisher's key, with which a deleted account's Apple token is revoked. */
    APPLE_PRIVATE_KEY: privateKey.optional(),
    APPLE_KEY_ID: appleId.optional(),
    APPLE_TEAM_ID: appleId.optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.identifier')
      .optional(),
    ANDROID_PACKAGE: z.string().default('com.leaguemanager'),
    ANDROID_CERT_SHA256: z
      .string()
      .toUpperCase()
      .transform(list => list.split(/[\s,]+/))
      .pipe(
        z.array(
          z
            .string()
            .regex(
              /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
              'must list fingerprints of 32 hex pairs, such as 14:6D:...:E5',
            ),
        ),
      )
      .optional(),
    LOG_LEVEL: z
      .enum(LOG_LEVELS, `must be one of: ${LOG_LEVELS.join(', ')}`)
      .default('info'),
  })
  .refine(
    set =>
      !set.APPLE_PRIVATE_KEY ||
      (set.APPLE_KEY_ID && set.APPLE_TEAM_ID && set.APPLE_CLIENT_ID),
    {
      path: ['APPLE_PRIVATE_KEY'],
      error: 'needs APPLE_KEY_ID, APPLE_TEAM_ID and APPLE_CLIENT_ID too',
    },
  );

export type Settings = z.output<typeof settingsSchema>;

/** A blank variable counts as unset. Errors never repeat a value, which may hold a password. */
export const readSettings = (
  environment: Record<string, string | undefined>,
): Settings => {
  const result = settingsSchema.safeParse(
    mapValues(environment, value => value?.trim() || undefined),
  );
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(({ path, message }) => `${String(path[0])} ${message}.`)
        .join('\n'),
    );
  }
  return result.data;
};
