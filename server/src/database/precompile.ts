import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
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
export const precompileStatement = <A extends Arguments, Row>(
  build: (database: Database, args: A) => Compilable<Row>,
): ((database: Database, args: A) => Promise<QueryResult<Row>>) => {
  const byDatabase = new WeakMap<object, CompiledQuery<Row>>();
  return (database, args) => {
    const executor = database.getExecutor();
    let compiled = byDatabase.get(executor.adapter);
    if (!compiled) {
      const slots: unknown = mapValues(args, (_, name) => new Slot(name));
      compiled = build(database, slots as A).compile();
      byDatabase.set(executor.adapter, compiled);
    }
    const { query, queryId, sql } = compiled;
    const parameters = compiled.parameters.map(parameter =>
      parameter instanceof Slot ? args[parameter.name] : parameter,
    );
    return executor.provideConnection(connection =>
      connection.executeQuery<Row>({ query, queryId, sql, parameters }),
    );
  };
};

/** The same, for a query of which only the rows matter. */
export const precompile = <A extends Arguments, Row>(
  build: (database: Database, args: A) => Compilable<Row>,
): Query<A, Row> => {
  const run = precompileStatement(build);
  return async (database, args) => (await run(database, args)).rows;
};
