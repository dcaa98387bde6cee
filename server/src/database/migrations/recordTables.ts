import { KINDS, RECORD_KINDS, type RecordKind } from '@league/rules';
import type { CreateTableBuilder, Kysely, Migration } from 'kysely';
import { keyColumns } from '../tables';

const createTable = async (
  { schema, introspection }: Kysely<unknown>,
  kind: RecordKind,
): Promise<void> => {
  if ((await introspection.getTables()).some(({ name }) => name === kind)) {
    return;
  }
  await keyColumns(kind)
    .reduce(
      (table, name) =>
        table.addColumn(name, 'text', column => column.notNull()),
      schema.createTable(kind) as CreateTableBuilder<string, string>,
    )
    .addColumn('groupId', 'text', column =>
      column.notNull().references('groups.id').onDelete('cascade'),
    )
    .addColumn('revision', 'bigint', column => column.notNull())
    .addColumn('body', 'text', column => column.notNull())
    .addPrimaryKeyConstraint(`${kind}_key`, [...KINDS[kind].key])
    .execute();
  await schema
    .createIndex(`${kind}_groupId_revision`)
    .on(kind)
    .columns(['groupId', 'revision'])
    .execute();
};

/** One for each kind, so that a new kind gets its table with no migration of its own. */
export const RECORD_TABLES: Record<string, Migration> = Object.fromEntries(
  RECORD_KINDS.map(kind => [
    `002-table-${kind}`,
    { up: database => createTable(database, kind) },
  ]),
);
