import { refuse, type User } from '@league/rules';
import { isDiskFull } from '../database/room';
import { sharedLookup } from '../database/sharedLookups';
import type { Database, Tables } from '../database/tables';
import { ApiError } from '../http/errors';
import { fingerprint, randomToken } from './secrets';

const DAY = 24 * 60 * 60 * 1000;

/** A session ends after this long without use. */
const SESSION_LIFE = 180 * DAY;

/** The columns of `users` that `toUser` needs. */
export const USER_COLUMNS = [
  'id',
  'authId',
  'email',
  'displayName',
  'tier',
  'createdAt',
  'unconfirmed',
] as const;

export const toUser = ({
  unconfirmed,
  ...user
}: Pick<Tables['users'], (typeof USER_COLUMNS)[number]>): User =>
  unconfirmed ? { ...user, emailUnconfirmed: true } : user;

/** Starts a session and gives its bearer token. */
export const createSession = async (
  database: Database,
  userId: string,
): Promise<string> => {
  const token = randomToken();
  await database
    .insertInto('sessions')
    .values({
      tokenHash: fingerprint(token),
      userId,
      expiresAt: Date.now() + SESSION_LIFE,
    })
    .execute();
  return token;
};

export const endSessions = async (
  database: Database,
  which: { tokenHash: string } | { userId: string },
): Promise<void> => {
  await database
    .updateTable('sessions')
    .set({ expiresAt: 0 })
    .where(row => row.and(which))
    .execute();
};

/** Lets each phone of an account learn that it was deleted. Only the tokens' hashes are kept. */
export const markSessionsDeleted = async (
  transaction: Database,
  userId: string,
): Promise<void> => {
  await transaction
    .insertInto('deletedSessions')
    .columns(['tokenHash'])
    .expression(
      transaction
        .selectFrom('sessions')
        .select('tokenHash')
        .where('userId', '=', userId),
    )
    .execute();
};

/** The key in `sessions` that an Authorization header stands for. */
export const sessionKey = (authorization = ''): string =>
  fingerprint(/^bearer +(\S+)$/i.exec(authorization)?.[1] ?? '');

const findSession = sharedLookup(['tokenHash'], database =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'tokenHash', 'expiresAt']),
);

export const signedOut = (): ApiError =>
  new ApiError(401, refuse('signed_out', 'Sign in to continue.'));

/** Only a recorded deletion says so: a token that is merely unknown, as after a restore, does not. */
const refusalOf = async (
  database: Database,
  tokenHash: string,
): Promise<ApiError> =>
  (await database
    .selectFrom('deletedSessions')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst())
    ? new ApiError(401, refuse('account_deleted', 'This account was deleted.'))
    : signedOut();

export const authenticate = async (
  database: Database,
  authorization: string | undefined,
): Promise<User> => {
  const key = sessionKey(authorization);
  const session = await findSession(database, { tokenHash: key });
  const now = Date.now();
  if (!session || session.expiresAt <= now) {
    throw await refusalOf(database, key);
  }
  const { tokenHash, expiresAt, ...user } = session;
  if (expiresAt < now + SESSION_LIFE - DAY) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: now + SESSION_LIFE })
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '=', expiresAt)
      .execute()
      // The session is valid as it is, so reading goes on, and a later request extends it.
      .catch(error => (isDiskFull(error) ? undefined : Promise.reject(error)));
  }
  return toUser(user);
};
