import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();
const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().primaryKey();
const ofUser = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

/** Accounts that exist already count as confirmed. */
export const accountSafety = async (
  database: Kysely<unknown>,
): Promise<void> => {
  const { schema } = database;
  const statements = [
    schema
      .alterTable('users')
      .addColumn('unconfirmed', 'integer', column =>
        column.notNull().defaultTo(0),
      ),
    schema
      .createTable('mailedCodes')
      .addColumn('userId', 'text', ofUser)
      .addColumn('purpose', 'text', required)
      .addColumn('codeHash', 'text', required)
      .addColumn('expiresAt', 'bigint', required)
      .addColumn('tries', 'integer', required)
      .addPrimaryKeyConstraint('mailedCodes_key', ['userId', 'purpose']),
    schema
      .createTable('resetLinks')
      .addColumn('tokenHash', 'text', key)
      .addColumn('userId', 'text', ofUser)
      .addColumn('expiresAt', 'bigint', required),
    schema.createIndex('resetLinks_userId').on('resetLinks').column('userId'),
    schema.createTable('deletedSessions').addColumn('tokenHash', 'text', key),
    schema
      .createTable('appleTokens')
      .addColumn('token', 'text', key)
      .addColumn('userId', 'text', column =>
        column.unique().references('users.id').onDelete('set null'),
      ),
  ];
  for (const statement of statements) {
    await statement.execute();
  }
  await sql`insert into "mailedCodes"
    select "userId", 'reset', "codeHash", "expiresAt", "tries" from "resetCodes"`.execute(
    database,
  );
  await schema.dropTable('resetCodes').execute();
};
