import { RECORD_KINDS, type RecordKind, type Role } from '@league/rules';
import { sql, type SelectQueryBuilder } from 'kysely';
import { precompile } from '../database/precompile';
import type { Database, Tables } from '../database/tables';

export interface ReadableGroup {
  id: string;
  role: Role;
  /** When the member joined. */
  joinedRevision: number;
  lastRevision: number;
  lastCommit: string | null;
}

export const selectReadableGroups = precompile<
  { userId: string },
  ReadableGroup
>((database, args) =>
  database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .select([
      'groups.id',
      'role',
      'memberships.revision as joinedRevision',
      'lastRevision',
      'lastCommit',
    ])
    .where('userId', '=', args.userId)
    .where('status', '=', 'active')
    .where('deleted', '=', 0)
    .orderBy('groups.id'),
);

type Range = { groupId: string; after: number };

interface Change {
  kind: RecordKind;
  revision: number;
  body: string;
}

/** One statement, so that every table is read at the same moment and no commit is seen in part. */
const changesIn = (
  database: Database,
  { groupId, after }: Range,
): SelectQueryBuilder<Tables, RecordKind, Change> => {
  const changed = (
    kind: RecordKind,
  ): SelectQueryBuilder<Tables, RecordKind, Change> =>
    database
      .selectFrom(kind)
      .select([sql.lit(kind).as('kind'), 'revision', 'body'])
      .where(kind === 'groups' ? 'id' : 'groupId', '=', groupId)
      .where('revision', '>', after);
  return RECORD_KINDS.map(changed).reduce((all, next) => all.unionAll(next));
};

/** The oldest `limit` changes after a revision. */
export const selectChanges = precompile(
  (database, args: Range & { limit: number }) =>
    changesIn(database, args).orderBy('revision').limit(args.limit),
);

export const countChanges = async (
  database: Database,
  range: Range,
): Promise<number> => {
  const { total } = await database
    .selectFrom(changesIn(database, range).as('changes'))
    .select(database.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return total;
};
