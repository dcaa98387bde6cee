import { KINDS, mapKinds } from '@league/rules';
import { sql, type Transaction } from 'kysely';
import type { Database, Tables } from './tables';

/** Every table with its primary key, parents first. */
const TABLE_KEYS: Record<keyof Tables, readonly string[]> = {
  users: ['id'],
  sessions: ['tokenHash'],
  deletedSessions: ['tokenHash'],
  mailedCodes: ['userId', 'purpose'],
  resetLinks: ['tokenHash'],
  appleTokens: ['token'],
  attempts: ['key'],
  probes: ['bytes'],
  deletedGroups: ['idHash'],
  ...mapKinds(kind => KINDS[kind].key),
  commits: ['groupId', 'id'],
  memberships: ['id'],
  media: ['name'],
};

const ROWS_AT_ONCE = 100;

type Row = Record<string, unknown>;
type AnyTables = Record<string, Row>;
type Untyped = Transaction<Tables & AnyTables>;

const copyTable = async (
  from: Untyped,
  to: Untyped,
  table: string,
  key: readonly string[],
): Promise<void> => {
  const columns = sql.join(key.map(column => sql.ref(column)));
  const first = from
    .selectFrom(table)
    .selectAll()
    .orderBy(columns)
    .limit(ROWS_AT_ONCE);
  let rows = await first.execute();
  while (rows.length > 0) {
    await to.insertInto(table).values(rows).execute();
    const last = sql.join(key.map(column => rows.at(-1)?.[column]));
    rows = await first.where(sql<boolean>`(${columns}) > (${last})`).execute();
  }
};

/** Copies one moment of `source`, which may be in use, into an empty database: all or nothing. */
export const copyDatabase = (
  source: Database,
  target: Database,
): Promise<void> =>
  source
    .withTables<AnyTables>()
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(from =>
      target
        .withTables<AnyTables>()
        .transaction()
        .execute(async to => {
          for (const [table, key] of Object.entries(TABLE_KEYS)) {
            await copyTable(from, to, table, key);
          }
        }),
    );
