import type { Match, MatchSheet, RankingScope } from '@league/rules';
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

type SheetKind = 'events' | 'attendance';

/** A match's rows of one kind as a single JSON list, which is far less to allocate than rows. */
const listOf = (
  kind: SheetKind,
  matchId: Expression<string> | string,
): RawBuilder<string> =>
  sql`(select '[' || coalesce(string_agg(body, ','), '') || ']' from ${sql.table(kind)} where "matchId" = ${matchId})`;

const listsOf = (
  matchId: Expression<string> | string,
): AliasedRawBuilder<string, SheetKind>[] =>
  (['events', 'attendance'] as const).map(kind =>
    listOf(kind, matchId).as(kind),
  );

const toSheet = (
  match: Match,
  lists: Record<SheetKind, string>,
): MatchSheet => ({
  match,
  events: JSON.parse(lists.events),
  attendance: JSON.parse(lists.attendance),
});

const selectLists = precompile((database, args: { matchId: string }) =>
  database.selectNoFrom(listsOf(args.matchId)),
);

export const loadSheet = async (
  database: Database,
  match: Match,
): Promise<MatchSheet> => {
  const [lists] = await selectLists(database, { matchId: match.id });
  return toSheet(match, lists ?? { events: '[]', attendance: '[]' });
};

export const findMatchByToken = async (
  database: Database,
  shareToken: string,
): Promise<Match | undefined> =>
  parseBodies<'matches'>(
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

/** The matches of one championship or year, whatever their status. */
export const listMatches = async (
  database: Database,
  groupId: string,
  scope: RankingScope,
): Promise<Match[]> =>
  parseBodies<'matches'>(
    await database
      .selectFrom('matches')
      .select('body')
      .where(inScope(groupId, scope))
      .execute(),
  );

/** Each sheet is parsed as it is reached, so that a whole year is never in memory as objects. */
export const listSheets = async (
  database: Database,
  groupId: string,
  scope: RankingScope,
): Promise<Iterable<MatchSheet>> => {
  const rows = await database
    .selectFrom('matches')
    .select('body')
    .select(listsOf(sql.ref('matches.id')))
    .where(inScope(groupId, scope))
    .execute();
  return {
    *[Symbol.iterator]() {
      for (const row of rows) {
        yield toSheet(JSON.parse(row.body), row);
      }
    },
  };
};
