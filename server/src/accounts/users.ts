import type { SessionReply, User } from '@league/rules';
import { randomToken } from '../access/secrets';
import { createSession, toUser, USER_COLUMNS } from '../access/sessions';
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
  fields: Omit<Account, 'id' | 'tier' | 'createdAt'>,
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

export const readUser = async (
  database: Database,
  authId: string,
): Promise<User> =>
  toUser(
    await database
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where('authId', '=', authId)
      .executeTakeFirstOrThrow(),
  );

export const openSession = async (
  database: Database,
  authId: string,
): Promise<SessionReply> => {
  const user = await readUser(database, authId);
  return { token: await createSession(database, user.id), user };
};
