import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

// Revisions, times and counts all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const postgresDialect = (connectionString: string): Dialect => {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails its query and is replaced. Unheard, it would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return new PostgresDialect({ pool });
};
