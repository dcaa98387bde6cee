import type { Kysely } from 'kysely';

export const commits = async ({ schema }: Kysely<unknown>): Promise<void> => {
  await schema
    .createTable('commits')
    .addColumn('groupId', 'text', column =>
      column.notNull().references('groups.id').onDelete('cascade'),
    )
    .addColumn('id', 'text', column => column.notNull())
    .addPrimaryKeyConstraint('commits_key', ['groupId', 'id'])
    .execute();
  await schema.alterTable('groups').addColumn('lastCommit', 'text').execute();
};
