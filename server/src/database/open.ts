import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator, type Dialect } from 'kysely';
import type { Settings } from '../settings';
import { accountSafety } from './migrations/accountSafety';
import { commits } from './migrations/commits';
import { firstRelease } from './migrations/firstRelease';
import { probes } from './migrations/probes';
import { RECORD_TABLES } from './migrations/recordTables';
import { revisions } from './migrations/revisions';
import { withdrawnPictures } from './migrations/withdrawnPictures';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

/** Run in the order of their names. Add to the list; never edit one that was released. */
const MIGRATIONS = {
  '001-first-release': { up: firstRelease },
  '002-revisions': { up: revisions },
  ...RECORD_TABLES,
  '003-probes': { up: probes },
  '004-account-safety': { up: accountSafety },
  '005-commits': { up: commits },
  '006-withdrawn-pictures': { up: withdrawnPictures },
};

export const openMigrated = async (dialect: Dialect): Promise<Database> => {
  const database = new Kysely<Tables>({ dialect });
  const { error } = await new Migrator({
    db: database,
    // A later release's new kind sorts among the earlier ones.
    allowUnorderedMigrations: true,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    await database.destroy();
    throw new Error('The database cannot be opened', { cause: error });
  }
  return database;
};

export const openDatabase = async ({
  DATA_DIR,
  DATABASE_URL,
}: Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>): Promise<Database> => {
  if (DATABASE_URL) {
    // Its driver takes 3 MB, which a server on SQLite can spare.
    const { postgresDialect } = await import('./postgres');
    return openMigrated(postgresDialect(DATABASE_URL));
  }
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return openMigrated(sqliteDialect(join(DATA_DIR, 'league.sqlite')));
};

/** Where the data is, in words that hold no password. */
export const describeStore = ({ DATA_DIR, DATABASE_URL }: Settings): string =>
  DATABASE_URL ? 'PostgreSQL' : DATA_DIR;
