import type { Database } from './tables';

/** Runs `work` in a transaction, or in the one that `database` already is. */
export const inTransaction = <T>(
  database: Database,
  work: (transaction: Database) => Promise<T>,
): Promise<T> =>
  database.isTransaction
    ? work(database)
    : database.transaction().execute(work);
