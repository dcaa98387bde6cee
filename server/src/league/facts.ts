import {
  isSheetRow,
  keyOf,
  mergeRows,
  parentOf,
  type Change,
  type Facts,
  type RecordKind,
  type Role,
  type SheetRows,
  type StoredRecords,
} from '@league/rules';
import sumBy from 'lodash-es/sumBy.js';
import { LRUCache } from 'lru-cache';
import { findRole } from '../access/roles';
import type { Database } from '../database/tables';
import type { LockedGroup } from './groupLock';
import { listOwnedGroups, wasDeleted } from './groups';
import { listMemberships } from './memberships';
import { findByKey, listRecords } from './records';
import { findMatchByToken, hasAppeared, listMatches, loadRows } from './sheets';

export const factsIn = (database: Database): Facts => ({
  find: (kind, key) => findByKey(database, kind, key),
  rowsOf: matchId => loadRows(database, matchId),
  rowsInView: matchId => loadRows(database, matchId),
  inGroup: (kind, groupId) => listRecords(database, kind, groupId),
  matchesOf: id => listMatches(database, id),
  matchWithToken: token => findMatchByToken(database, token),
  hasAppeared: athleteId => hasAppeared(database, athleteId),
  groupsOf: ownerId => listOwnedGroups(database, ownerId),
  membersOf: groupId => listMemberships(database, groupId, 'owner'),
  wasDeleted: groupId => wasDeleted(database, groupId),
});

/** What has been read of one group. */
interface Memory {
  /** By user. Like every change to the group, one to its members makes a new commit. */
  roles: Map<string, Role>;
  records: Map<string, unknown>;
  sheets: Map<string, SheetRows>;
  /** Each by its kind and its parent's id, then by key. */
  lists: Map<string, Map<string, unknown>>;
}

const ROWS_REMEMBERED = 10_000;

/** By the commit that it is true of: after a rollback or another process's write, nobody asks for it. */
const memories = new LRUCache<string, Memory>({
  maxSize: ROWS_REMEMBERED,
  sizeCalculation: ({ records, sheets, lists }) =>
    1 +
    records.size +
    sumBy([...lists.values()], list => list.size) +
    sumBy(
      [...sheets.values()],
      rows => 1 + rows.events.length + rows.attendance.length,
    ),
});

export interface GroupFacts extends Facts {
  roleOf(userId: string): Promise<Role | undefined>;
  /** Tell it of each record that is stored. */
  learn(change: Change): void;
}

/** Runs `work` on facts that read a record or a match's rows once, so a match is not parsed again for each event. */
export const withGroupFacts = async <T>(
  group: LockedGroup,
  work: (facts: GroupFacts) => Promise<T>,
): Promise<T> => {
  const stored = factsIn(group.transaction);
  const memory = memories.get(group.head()) ?? {
    roles: new Map(),
    records: new Map(),
    sheets: new Map(),
    lists: new Map(),
  };
  memories.delete(group.head());
  const { roles, records, sheets, lists } = memory;
  const nameOf = (kind: RecordKind, key: object): string =>
    `${kind}.${keyOf(kind, key)}`;
  const readRows = async (matchId: string): Promise<SheetRows> => {
    const rows = await stored.rowsOf(matchId);
    sheets.set(matchId, rows);
    return rows;
  };
  const rowsOf: Facts['rowsOf'] = id => sheets.get(id) ?? readRows(id);

  const readRecord = async <K extends RecordKind>(
    kind: K,
    key: object,
  ): Promise<StoredRecords[K] | undefined> => {
    const record = await stored.find(kind, key);
    // Only this group's are under its lock.
    if (record && 'groupId' in record && record.groupId === group.id) {
      records.set(nameOf(kind, key), record);
    }
    return record;
  };

  const listOf = async <Row extends object>(
    kind: RecordKind,
    parentId: string,
    read: () => Promise<readonly Row[]> | readonly Row[],
  ): Promise<Row[]> => {
    const name = `${kind} of ${parentId}`;
    const list =
      lists.get(name) ??
      new Map((await read()).map(record => [keyOf(kind, record), record]));
    lists.set(name, list);
    return [...list.values()] as Row[];
  };

  const result = await work({
    ...stored,
    rowsOf,
    rowsInView: rowsOf,
    find: (kind, key) =>
      (records.get(nameOf(kind, key)) as
        StoredRecords[typeof kind] | undefined) ?? readRecord(kind, key),
    inGroup: (kind, id) =>
      id === group.id
        ? listOf(kind, id, () => stored.inGroup(kind, id))
        : stored.inGroup(kind, id),
    matchesOf: id => listOf('matches', id, () => stored.matchesOf(id)),
    async roleOf(userId) {
      const role =
        roles.get(userId) ??
        (await findRole(group.transaction, group.id, userId));
      if (role) {
        roles.set(userId, role);
      }
      return role;
    },
    learn(change) {
      const { kind, record } = change;
      for (const parentId of [group.id, parentOf(kind, record)?.id]) {
        lists.get(`${kind} of ${parentId}`)?.set(keyOf(kind, record), record);
      }
      const name = nameOf(kind, record);
      if (records.has(name)) {
        records.set(name, record);
      }
      const rows = isSheetRow(change) && sheets.get(change.record.matchId);
      if (rows) {
        sheets.set(
          change.record.matchId,
          mergeRows(rows, { [kind]: [record] }),
        );
      }
    },
  });
  memories.set(group.head(), memory);
  return result;
};
