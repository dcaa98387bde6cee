import {
  groupOrParentOf,
  KINDS,
  kickoffYear,
  tombstoneOf,
  withDefaults,
  type Change,
  type ChildKind,
  type RecordKind,
  type StoredRecords,
  type Write,
} from '@league/rules';
import { sql } from 'kysely';
import memoize from 'lodash-es/memoize.js';
import omit from 'lodash-es/omit.js';
import { precompile, precompileStatement } from '../database/precompile';
import { sharedLookup } from '../database/sharedLookups';
import { keyColumns, type Database } from '../database/tables';
import type { LockedGroup } from './groupLock';

type Columns = Record<string, string | number | null>;

/** Adds those of a record's fields to `row`. */
const withFields = (
  row: Columns,
  record: object,
  fields: readonly string[],
): Columns => {
  for (const field of fields) {
    row[field] = (record as Columns)[field] ?? null;
  }
  return row;
};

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
    await selectByKey(kind)(database, withFields({}, key, KINDS[kind].key)),
  )[0];

/** A record of any group, a deleted one too. */
export const findRecord = <K extends RecordKind>(
  database: Database,
  kind: K,
  id: string,
): Promise<StoredRecords[K] | undefined> => findByKey(database, kind, { id });

const findParent = memoize((kind: ChildKind) =>
  sharedLookup(['id'], database =>
    database.selectFrom(kind as 'matches').select(['id', 'groupId']),
  ),
);

/** The group that a write is for, read without parsing its parent. */
export const findGroupId = async (
  database: Database,
  write: Write,
): Promise<string | undefined> => {
  const parent = groupOrParentOf(write);
  return typeof parent === 'string'
    ? parent
    : (await findParent(parent.kind)(database, parent))?.groupId;
};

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

/** Setting a key, even to itself, would rewrite its indexes and visit every row that refers to it. */
const upsert = memoize((kind: ChildKind) =>
  precompileStatement((database, row: Columns) =>
    database
      .withTables<Record<string, Columns>>()
      .insertInto<string>(kind)
      .values(row)
      .onConflict(conflict =>
        conflict
          .columns(KINDS[kind].key)
          .doUpdateSet(omit(row, 'groupId', ...keyColumns(kind)))
          .whereRef(`${kind}.groupId`, '=', 'excluded.groupId'),
      ),
  ),
);

/** Creates or replaces a record, and numbers it for the next pull. */
export const storeRecord = async <K extends ChildKind>(
  group: LockedGroup,
  kind: K,
  record: StoredRecords[K],
): Promise<void> => {
  const row = columnsOf({ kind, record } as Change);
  row.groupId = group.id;
  row.revision = group.nextRevision();
  const { numAffectedRows } = await upsert(kind)(
    group.transaction,
    withFields(row, record, keyColumns(kind)),
  );
  if (!numAffectedRows) {
    throw new Error('Another group took this id during the write.');
  }
};
