import {
  kickoffYear,
  type RecordKind,
  type StoredRecords,
} from '@league/rules';
import memoize from 'lodash-es/memoize.js';
import { precompile } from '../database/precompile';
import type { Database, Tables } from '../database/tables';
import type { LockedGroup } from './groupLock';

/** What a group holds. */
export type ChildKind = Exclude<RecordKind, 'groups'>;

type KindWithId = Exclude<RecordKind, 'attendance'>;

export const parseBodies = <K extends RecordKind>(
  rows: readonly { body: string }[],
): StoredRecords[K][] => rows.map(({ body }) => JSON.parse(body));

const selectById = memoize((kind: KindWithId) =>
  precompile((database, args: { id: string }) =>
    database.selectFrom(kind).select('body').where('id', '=', args.id),
  ),
);

/** A record of any group, a deleted one too. */
export const findRecord = async <K extends KindWithId>(
  database: Database,
  kind: K,
  id: string,
): Promise<StoredRecords[K] | undefined> =>
  parseBodies<K>(await selectById(kind)(database, { id }))[0];

/** All of one kind in a group, deleted ones too. */
export const listRecords = async <K extends ChildKind>(
  database: Database,
  kind: K,
  groupId: string,
): Promise<StoredRecords[K][]> =>
  parseBodies<K>(
    await database
      .selectFrom<ChildKind>(kind)
      .select('body')
      .where('groupId', '=', groupId)
      .execute(),
  );

/** The columns that each kind is found by. */
const LOOKUP_COLUMNS: {
  [K in ChildKind]: (
    record: StoredRecords[K],
  ) => Omit<Tables[K], 'groupId' | 'revision' | 'body'>;
} = {
  teams: ({ id }) => ({ id }),
  athletes: ({ id }) => ({ id }),
  championships: ({ id }) => ({ id }),
  matches: ({ id, championshipId, shareToken, kickoff }) => ({
    id,
    championshipId,
    shareToken,
    year: kickoffYear(kickoff),
  }),
  attendance: ({ matchId, athleteId }) => ({ matchId, athleteId }),
  events: ({ id, matchId, athleteId }) => ({ id, matchId, athleteId }),
};

const upsert = memoize((kind: ChildKind) =>
  precompile(
    (database, row: Pick<Tables[ChildKind], 'groupId' | 'revision' | 'body'>) =>
      database
        .insertInto(kind)
        .values(row)
        .onConflict(conflict =>
          conflict
            .columns(kind === 'attendance' ? ['matchId', 'athleteId'] : ['id'])
            .doUpdateSet(row)
            .whereRef(`${kind}.groupId`, '=', 'excluded.groupId'),
        )
        .returning('revision'),
  ),
);

/** Creates or replaces a record, and revisions it for the next pull. */
export const storeRecord = async <K extends ChildKind>(
  group: LockedGroup,
  kind: K,
  record: StoredRecords[K],
): Promise<void> => {
  const stored = await upsert(kind)(group.transaction, {
    ...LOOKUP_COLUMNS[kind](record),
    groupId: group.id,
    revision: group.nextRevision(),
    body: JSON.stringify(record),
  });
  if (stored.length === 0) {
    throw new Error('Another group took this id during the write.');
  }
};
