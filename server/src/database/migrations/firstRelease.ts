import type {
  ColumnDefinitionBuilder as Column,
  CreateTableBuilder,
  Kysely,
} from 'kysely';

const key = (column: Column): Column => column.notNull().primaryKey();
const required = (column: Column): Column => column.notNull();
const unique = (column: Column): Column => column.notNull().unique();
const mayBelongTo =
  (table: string) =>
  (column: Column): Column =>
    column.references(`${table}.id`).onDelete('cascade');
const belongsTo =
  (table: string) =>
  (column: Column): Column =>
    mayBelongTo(table)(column.notNull());

const INDEXES: [table: string, ...columns: string[]][] = [
  ['sessions', 'userId'],
  ['attempts', 'lastAt'],
  ['groups', 'ownerId'],
  ['memberships', 'groupId', 'mark'],
  ['memberships', 'userId'],
  ['teams', 'groupId', 'mark'],
  ['athletes', 'groupId', 'mark'],
  ['championships', 'groupId', 'mark'],
  ['matches', 'groupId', 'mark'],
  ['matches', 'championshipId'],
  ['attendance', 'groupId', 'mark'],
  ['attendance', 'athleteId'],
  ['events', 'groupId', 'mark'],
  ['events', 'matchId'],
  ['events', 'athleteId'],
  ['media', 'userId'],
  ['media', 'groupId'],
];

export const firstRelease = async ({
  schema,
}: Kysely<unknown>): Promise<void> => {
  const recordTable = (name: string): CreateTableBuilder<string, string> =>
    schema
      .createTable(name)
      .addColumn('groupId', 'text', belongsTo('groups'))
      .addColumn('mark', 'bigint', required)
      .addColumn('body', 'text', required);

  const tables = [
    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('authId', 'text', unique)
      .addColumn('email', 'text', required)
      .addColumn('displayName', 'text', required)
      .addColumn('tier', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('passwordHash', 'text'),
    schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('expiresAt', 'bigint', required),
    schema
      .createTable('resetCodes')
      .addColumn('userId', 'text', column => key(belongsTo('users')(column)))
      .addColumn('codeHash', 'text', required)
      .addColumn('expiresAt', 'bigint', required)
      .addColumn('tries', 'integer', required),
    schema
      .createTable('attempts')
      .addColumn('key', 'text', key)
      .addColumn('count', 'integer', required)
      .addColumn('lastAt', 'bigint', required),
    schema
      .createTable('groups')
      .addColumn('id', 'text', key)
      .addColumn('ownerId', 'text', belongsTo('users'))
      .addColumn('lastMark', 'bigint', required)
      .addColumn('mark', 'bigint', required)
      .addColumn('body', 'text', required),
    schema.createTable('deletedGroups').addColumn('idHash', 'text', key),
    schema
      .createTable('memberships')
      .addColumn('id', 'text', key)
      .addColumn('groupId', 'text', belongsTo('groups'))
      .addColumn('userId', 'text', column =>
        column.references('users.id').onDelete('set null'),
      )
      .addColumn('role', 'text', required)
      .addColumn('status', 'text', required)
      .addColumn('email', 'text')
      .addColumn('inviteHash', 'text', column => column.unique())
      .addColumn('deleted', 'integer', required)
      .addColumn('mark', 'bigint', required),
    recordTable('teams').addColumn('id', 'text', key),
    recordTable('athletes').addColumn('id', 'text', key),
    recordTable('championships').addColumn('id', 'text', key),
    recordTable('matches')
      .addColumn('id', 'text', key)
      .addColumn('championshipId', 'text', belongsTo('championships'))
      .addColumn('shareToken', 'text', unique)
      .addColumn('year', 'integer', required),
    recordTable('attendance')
      .addColumn('matchId', 'text', belongsTo('matches'))
      .addColumn('athleteId', 'text', belongsTo('athletes'))
      .addPrimaryKeyConstraint('attendance_key', ['matchId', 'athleteId']),
    recordTable('events')
      .addColumn('id', 'text', key)
      .addColumn('matchId', 'text', belongsTo('matches'))
      .addColumn('athleteId', 'text', mayBelongTo('athletes')),
    schema
      .createTable('media')
      .addColumn('name', 'text', key)
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('groupId', 'text', mayBelongTo('groups'))
      .addColumn('purpose', 'text', required)
      .addColumn('contentType', 'text', required)
      .addColumn('size', 'integer', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('bytes', 'bytea', required),
  ];
  const indexes = INDEXES.map(([table, ...columns]) =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns),
  );
  for (const statement of [...tables, ...indexes]) {
    await statement.execute();
  }
};
