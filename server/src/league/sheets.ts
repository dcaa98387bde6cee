import type { Match, MatchSheet, RankingScope } from '@league/rules';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import groupBy from 'lodash-es/groupBy.js';
import memoize from 'lodash-es/memoize.js';
import { precompile } from '../database/precompile';
import type { Database, Tables } from '../database/tables';
import { parseBodies } from './records';

type SheetKind = 'events' | 'attendance';

const selectOfMatch = memoize((kind: SheetKind) =>
  precompile((database, args: { matchId: string }) =>
    database
      .selectFrom(kind)
      .select('body')
      .where('matchId', '=', args.matchId),
  ),
);

export const loadSheet = async (
  database: Database,
  match: Match,
): Promise<MatchSheet> => {
  const args = { matchId: match.id };
  const events = await selectOfMatch('events')(database, args);
  const attendance = await selectOfMatch('attendance')(database, args);
  return {
    match,
    events: parseBodies<'events'>(events),
    attendance: parseBodies<'attendance'>(attendance),
  };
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

export const listSheets = async (
  database: Database,
  groupId: string,
  scope: RankingScope,
): Promise<MatchSheet[]> => {
  const matchIds = database
    .selectFrom('matches')
    .select('id')
    .where(inScope(groupId, scope));
  const rowsOf = (kind: SheetKind): Promise<{ body: string }[]> =>
    database
      .selectFrom(kind)
      .select('body')
      .where('matchId', 'in', matchIds)
      .execute();

  const matches = await listMatches(database, groupId, scope);
  const events = groupBy(
    parseBodies<'events'>(await rowsOf('events')),
    'matchId',
  );
  const marks = groupBy(
    parseBodies<'attendance'>(await rowsOf('attendance')),
    'matchId',
  );
  return matches.map(match => ({
    match,
    events: events[match.id] ?? [],
    attendance: marks[match.id] ?? [],
  }));
};
