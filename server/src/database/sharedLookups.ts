import type { FilterObject, SelectQueryBuilder } from 'kysely';
import chunk from 'lodash-es/chunk.js';
import memoize from 'lodash-es/memoize.js';
import zipObject from 'lodash-es/zipObject.js';
import { precompile } from './precompile';
import type { Database, Tables } from './tables';

const MOST_KEYS = 32;

interface Batch<Row> {
  /** One key's values after another's. */
  values: string[];
  rows: Promise<Row[]>;
}

/**
 * Finds a row by its `columns`, which `select` must give. The lookups that are asked for at the
 * same moment share one query. It starts after the last was asked for, so no answer is stale.
 * Check a key's characters first: one that the database refuses would fail them all.
 */
export const sharedLookup = <
  Table extends keyof Tables,
  Column extends string,
  Row extends Record<Column, string>,
>(
  columns: readonly Column[],
  select: (database: Database) => SelectQueryBuilder<Tables, Table, Row>,
): ((
  database: Database,
  key: Record<Column, string>,
) => Promise<Row | undefined>) => {
  const queryFor = memoize((_length: number) =>
    precompile((database, values: Record<number, string>) =>
      select(database).where(({ and, or }) =>
        or(
          chunk(Object.values(values), columns.length).map(key =>
            and(zipObject(columns, key) as FilterObject<Tables, Table>),
          ),
        ),
      ),
    ),
  );
  const open = new WeakMap<Database, Batch<Row>>();

  const start = (database: Database): Batch<Row> => {
    const values: string[] = [];
    const rows = Promise.resolve().then(() => {
      open.delete(database);
      return queryFor(values.length)(database, values);
    });
    return { values, rows };
  };

  return async (database, key) => {
    let batch = open.get(database);
    if (!batch || batch.values.length === MOST_KEYS * columns.length) {
      batch = start(database);
      open.set(database, batch);
    }
    batch.values.push(...columns.map(column => key[column]));
    return (await batch.rows).find(row =>
      columns.every(column => row[column] === key[column]),
    );
  };
};
