import type { SessionReply, User } from '@league/rules';
import { randomToken } from '../access/secrets';
import { createSession, USER_COLUMNS } from '../access/sessions';
import type { Database, Tables } from '../database/tables';

type Account = Tables['users'];

/** The two kinds of `authId` never meet, so an Apple account is never joined to one by e-mail. */
export const passwordAuthId = (email: string): string => `email:${email}`;
export const appleAuthId = (subject: string): string => `apple:${subject}`;

export const findAccount = (
  database: Database,
  authId: string,
): Promise<Account | undefined> =>
  database
    .selectFrom('users')
    .selectAll()
    .where('authId', '=', authId)
    .executeTakeFirst();

/** Gives nothing when the `authId` is taken. */
export const createAccount = (
  database: Database,
  fields: Pick<Account, 'authId' | 'email' | 'displayName' | 'passwordHash'>,
): Promise<Pick<User, 'id'> | undefined> =>
  database
    .insertInto('users')
    .values({
      ...fields,
      id: randomToken(),
      tier: 'free',
      createdAt: new Date().toISOString(),
    })
    .onConflict(conflict => conflict.column('authId').doNothing())
    .returning('id')
    .executeTakeFirst();

export const openSession = async (
  database: Database,
  authId: string,
): Promise<SessionReply> => {
  const user = await database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('authId', '=', authId)
    .executeTakeFirstOrThrow();
  return { token: await createSession(database, user.id), user };
};
