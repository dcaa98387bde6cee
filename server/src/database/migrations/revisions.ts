import type { Kysely } from 'kysely';

const SYNCED_TABLES = [
  'groups',
  'memberships',
  'teams',
  'athletes',
  'championships',
  'matches',
  'attendance',
  'events',
];

export const revisions = async ({ schema }: Kysely<unknown>): Promise<void> => {
  for (const table of SYNCED_TABLES) {
    await schema.alterTable(table).renameColumn('mark', 'revision').execute();
  }
  await schema
    .alterTable('groups')
    .renameColumn('lastMark', 'lastRevision')
    .execute();
};
