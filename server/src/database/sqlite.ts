import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDialectConfig,
  type TransactionSettings,
} from 'kysely';
import memoize from 'lodash-es/memoize.js';
import type { Database } from './tables';

class WriteLockingDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly sqlite: Sqlite.Database,
  ) {
    super(config);
  }

  /** Takes the write lock at once: upgrading to it later fails instead of waiting. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(
        settings?.accessMode === 'read only' ? 'begin' : 'begin immediate',
      ),
    );
  }

  /** On a full disk SQLite has rolled back by itself, and a second time would hide that error. */
  override async rollbackTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    if (this.sqlite.inTransaction) {
      await super.rollbackTransaction(connection);
    }
  }
}

/** Runs migrations in a transaction, so that a crash leaves no half-made schema. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** SQLite has one writer at a time, so a transaction holds every lock from its start. */
export const hasOneWriter = (database: Database): boolean =>
  database.getExecutor().adapter instanceof SqliteAdapter;

export const sqliteDialect = (file: string): Dialect => {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  // Copying the log into the database takes two more syncs, so it waits for 32 MB in place of 4.
  sqlite.pragma('wal_autocheckpoint = 8000');
  // 8 MB in place of 16: the system's own cache holds the same pages.
  sqlite.pragma('cache_size = -8000');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const config = {
    database: {
      prepare: memoize((sql: string) => sqlite.prepare(sql)),
      close: (): void => {
        sqlite.close();
      },
    },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockingDriver(config, sqlite),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
};
