import {
  withDefaults,
  type Match,
  type MatchSheet,
  type RankingScope,
  type SheetRows,
  type StoredRecords,
} from '@league/rules';
import {
  sql,
  type AliasedRawBuilder,
  type Expression,
  type ExpressionBuilder,
  type RawBuilder,
  type SqlBool,
} from 'kysely';
import { precompile } from '../database/precompile';
import type { Database, Tables } from '../database/tables';
import { parseBodies } from './records';

type SheetKind = keyof SheetRows;

/** A match's rows of one kind as a single JSON list, which is far less to allocate than rows. */
const listOf = (
  kind: SheetKind,
  matchId: Expression<string> | string,
): RawBuilder<string> =>
  sql`(select '[' || coalesce(string_agg(body, ','), '') || ']' from ${sql.table(kind)} where "matchId" = ${matchId})`;

const listsOf = (
  matchId: Expression<string> | string,
  withMarks = true,
): AliasedRawBuilder<string, SheetKind>[] => [
  listOf('events', matchId).as('events'),
  (withMarks ? listOf('attendance', matchId) : sql.lit<string>('[]')).as(
    'attendance',
  ),
];

const toRows = (lists: Record<SheetKind, string>): SheetRows => {
  const parse = <K extends SheetKind>(kind: K): StoredRecords[K][] =>
    JSON.parse(lists[kind]).map((row: object) => withDefaults(kind, row));
  return { events: parse('events'), attendance: parse('attendance') };
};

const selectLists = precompile((database, args: { matchId: string }) =>
  database.selectNoFrom(listsOf(args.matchId)),
);

export const loadRows = async (
  database: Database,
  matchId: string,
): Promise<SheetRows> => {
  const [lists] = await selectLists(database, { matchId });
  return toRows(lists ?? { events: '[]', attendance: '[]' });
};

export const loadSheet = async (
  database: Database,
  match: Match,
): Promise<MatchSheet> => ({ match, ...(await loadRows(database, match.id)) });

export const hasAppeared = async (
  database: Database,
  athleteId: string,
): Promise<boolean> => {
  const appearsIn = (kind: SheetKind): Promise<unknown> =>
    database
      .selectFrom(kind)
      .select('revision')
      .where('athleteId', '=', athleteId)
      .limit(1)
      .executeTakeFirst();
  return Boolean(
    (await appearsIn('events')) ?? (await appearsIn('attendance')),
  );
};

export const findMatchByToken = async (
  database: Database,
  shareToken: string,
): Promise<Match | undefined> =>
  parseBodies(
    'matches',
    await database
      .selectFrom('matches')
      .select('body')
      .where('shareToken', '=', shareToken)
      .execute(),
  )[0];

const inScope =
  (groupId: string, scope: RankingScope) =>
  (where: ExpressionBuilder<Tables, 'matches'>): Expression<SqlBool> =>
    where.and({ groupId, ...scope });

/** Whatever their status. */
export const listMatches = async (
  database: Database,
  championshipId: string,
): Promise<Match[]> =>
  parseBodies(
    'matches',
    await database
      .selectFrom('matches')
      .select('body')
      .where('championshipId', '=', championshipId)
      .execute(),
  );

/** Each sheet is parsed as it is reached, so that a whole year is never in memory as objects. */
export const listSheets = async (
  database: Database,
  groupId: string,
  scope: RankingScope,
  { withMarks = true } = {},
): Promise<Iterable<MatchSheet>> => {
  const rows = await database
    .selectFrom('matches')
    .select('body')
    .select(listsOf(sql.ref('matches.id'), withMarks))
    .where(inScope(groupId, scope))
    .execute();
  return {
    *[Symbol.iterator]() {
      for (const row of rows) {
        const match = withDefaults('matches', JSON.parse(row.body));
        yield { match, ...toRows(row) };
      }
    },
  };
};
