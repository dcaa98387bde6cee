import type { Compilable, CompiledQuery } from 'kysely';
import mapValues from 'lodash-es/mapValues.js';
import type { Database } from './tables';

type Arguments = Record<string, string | number | null>;

export type Query<A, Row> = (database: Database, args: A) => Promise<Row[]>;

class Slot {
  constructor(readonly name: string) {}
}

/**
 * Builds a query's SQL once per database, which costs more than running it does on SQLite.
 * `build` gets stand-ins for the arguments: it may pass them to Kysely, but not look at them.
 */
export const precompile = <A extends Arguments, Row>(
  build: (database: Database, args: A) => Compilable<Row>,
): Query<A, Row> => {
  const byDatabase = new WeakMap<object, CompiledQuery<Row>>();
  return async (database, args) => {
    const { adapter } = database.getExecutor();
    let query = byDatabase.get(adapter);
    if (!query) {
      const slots: unknown = mapValues(args, (_, name) => new Slot(name));
      query = build(database, slots as A).compile();
      byDatabase.set(adapter, query);
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Slot ? args[parameter.name] : parameter,
    );
    return (await database.executeQuery<Row>({ ...query, parameters })).rows;
  };
};
