import type { Kysely } from 'kysely';

export const probes = ({ schema }: Kysely<unknown>): Promise<void> =>
  schema
    .createTable('probes')
    .addColumn('bytes', 'bytea', column => column.notNull())
    .execute();
