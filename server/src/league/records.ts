import {
  KINDS,
  kickoffYear,
  tombstoneOf,
  withDefaults,
  type Change,
  type ChildKind,
  type RecordKind,
  type StoredRecords,
} from '@league/rules';
import { sql } from 'kysely';
import memoize from 'lodash-es/memoize.js';
import pick from 'lodash-es/pick.js';
import { precompile } from '../database/precompile';
import { keyColumns, type Database } from '../database/tables';
import type { LockedGroup } from './groupLock';

type Columns = Record<string, string | number | null>;

export const parseBodies = <K extends RecordKind>(
  kind: K,
  rows: readonly { body: string }[],
): StoredRecords[K][] =>
  rows.map(({ body }) => withDefaults(kind, JSON.parse(body)));

const selectByKey = memoize((kind: RecordKind) =>
  precompile((database, key: Columns) =>
    database
      .selectFrom(kind)
      .select(
        sql
          .raw<string>(
            kind === 'athletes' ? 'coalesce(withheld, body)' : 'body',
          )
          .as('body'),
      )
      .where(row => row.and(key)),
  ),
);

export const findByKey = async <K extends RecordKind>(
  database: Database,
  kind: K,
  key: object,
): Promise<StoredRecords[K] | undefined> =>
  parseBodies(
    kind,
    await selectByKey(kind)(database, pick(key as Columns, KINDS[kind].key)),
  )[0];

/** A record of any group, a deleted one too. */
export const findRecord = <K extends RecordKind>(
  database: Database,
  kind: K,
  id: string,
): Promise<StoredRecords[K] | undefined> => findByKey(database, kind, { id });

/** All of one kind in a group, deleted ones too. */
export const listRecords = async <K extends ChildKind>(
  database: Database,
  kind: K,
  groupId: string,
): Promise<StoredRecords[K][]> =>
  parseBodies(
    kind,
    await database
      .selectFrom<ChildKind>(kind)
      .select('body')
      .where('groupId', '=', groupId)
      .execute(),
  );

/** A row's columns besides its key and its parent: what it is found by, and what phones pull. */
const columnsOf = ({ kind, record }: Change): Columns => {
  const body = JSON.stringify(record);
  if (kind === 'athletes') {
    return record.deleted
      ? { body: JSON.stringify(tombstoneOf(record)), withheld: body }
      : { body, withheld: null };
  }
  if (kind === 'matches') {
    return {
      body,
      shareToken: record.shareToken,
      year: kickoffYear(record.kickoff),
    };
  }
  return kind === 'events' ? { body, athleteId: record.athleteId } : { body };
};

const upsert = memoize((kind: ChildKind) =>
  precompile((database, row: Columns) =>
    database
      .withTables<Record<string, Columns>>()
      .insertInto<string>(kind)
      .values(row)
      .onConflict(conflict =>
        conflict
          .columns(KINDS[kind].key)
          .doUpdateSet(row)
          .whereRef(`${kind}.groupId`, '=', 'excluded.groupId'),
      )
      .returning('revision'),
  ),
);

/** Creates or replaces a record, and numbers it for the next pull. */
export const storeRecord = async <K extends ChildKind>(
  group: LockedGroup,
  kind: K,
  record: StoredRecords[K],
): Promise<void> => {
  const stored = await upsert(kind)(group.transaction, {
    ...(pick(record, keyColumns(kind)) as Columns),
    ...columnsOf({ kind, record } as Change),
    groupId: group.id,
    revision: group.nextRevision(),
  });
  if (stored.length === 0) {
    throw new Error('Another group took this id during the write.');
  }
};
