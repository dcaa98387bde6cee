import { appSchema, tableSchema } from '@nozbe/watermelondb';
import {
  addColumns,
  schemaMigrations,
} from '@nozbe/watermelondb/Schema/migrations';

const groupId = { name: 'group_id', type: 'string' } as const;
const body = { name: 'body', type: 'string' } as const;

const origin = { name: 'origin', type: 'string', isOptional: true } as const;

export const schema = appSchema({
  version: 2,
  tables: [
    // The server's last version of everything but events and attendance.
    tableSchema({
      name: 'records',
      columns: [{ name: 'kind', type: 'string' }, groupId, body],
    }),
    // One row per match, so that opening it reads one row however long the history is.
    tableSchema({
      name: 'sheets',
      columns: [{ name: 'athlete_ids', type: 'string' }, groupId, body],
    }),
    // Parts of a match that wait for the rest of it on a later page of a pull.
    tableSchema({ name: 'held_sheets', columns: [groupId, body] }),
    tableSchema({ name: 'bookmarks', columns: [body] }),
    tableSchema({
      name: 'pending_writes',
      columns: [
        { name: 'position', type: 'number' },
        { name: 'op', type: 'string' },
        { name: 'payload', type: 'string' },
        { name: 'attempts', type: 'number' },
        { name: 'created_at', type: 'number' },
        { name: 'verdict', type: 'string' },
        origin,
      ],
    }),
  ],
});

/** WatermelonDB erases a database that it cannot migrate, so every new version needs a step here. */
export const migrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [addColumns({ table: 'pending_writes', columns: [origin] })],
    },
  ],
});
