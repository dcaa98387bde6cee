import { Q, type DatabaseAdapter, type RawRecord } from '@nozbe/watermelondb';
import DatabaseAdapterCompat from '@nozbe/watermelondb/adapters/compat';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';

export type Table =
  'records' | 'sheets' | 'held_sheets' | 'bookmarks' | 'pending_writes';

export interface Row {
  id: string;
}

/** The database did not take a write, as on a full phone. */
export class StorageError extends Error {}

export const withId = (ids: readonly string[]): Q.Clause =>
  Q.where('id', Q.oneOf([...ids]));

const query = (table: Table, clauses: Q.Clause[]): SerializedQuery => ({
  table,
  description: Q.buildQueryDescription(clauses),
  associations: [],
});

const raw = (row: Row): RawRecord => ({
  ...row,
  _status: 'synced',
  _changed: '',
});

export const insert = (table: Table, row: Row): BatchOperation => [
  'create',
  table,
  raw(row),
];

export const update = (table: Table, row: Row): BatchOperation => [
  'update',
  table,
  raw(row),
];

export const remove = (table: Table, id: string): BatchOperation => [
  'destroyPermanently',
  table,
  id,
];

/**
 * Plain rows in and out of a WatermelonDB adapter. Its model layer is left out because it keeps
 * every record that it has touched in memory.
 */
export class Tables {
  private readonly adapter: DatabaseAdapterCompat;

  constructor(adapter: DatabaseAdapter) {
    this.adapter = new DatabaseAdapterCompat(adapter);
  }

  read<T>(table: Table, ...clauses: Q.Clause[]): Promise<T[]> {
    return this.adapter.unsafeQueryRaw(query(table, clauses));
  }

  async upserts(table: Table, rows: Row[]): Promise<BatchOperation[]> {
    if (rows.length === 0) {
      return [];
    }
    const stored = new Set(
      await this.adapter.queryIds(
        query(table, [withId(rows.map(row => row.id))]),
      ),
    );
    return rows.map(row => (stored.has(row.id) ? update : insert)(table, row));
  }

  async removals(
    table: Table,
    clause: Q.Clause,
    except: readonly Row[],
  ): Promise<BatchOperation[]> {
    const kept = new Set(except.map(row => row.id));
    const ids = await this.adapter.queryIds(query(table, [clause]));
    return ids.filter(id => !kept.has(id)).map(id => remove(table, id));
  }

  /** One transaction, on disk when the promise resolves. */
  commit(operations: BatchOperation[]): Promise<void> {
    return this.adapter.batch(operations).catch(cause => {
      throw new StorageError('The database took no write.', { cause });
    });
  }

  erase(): Promise<void> {
    return this.adapter.unsafeResetDatabase();
  }
}
