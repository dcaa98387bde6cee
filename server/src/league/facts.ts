import {
  isSheetRow,
  keyOf,
  mergeRows,
  type Change,
  type Facts,
  type RecordKind,
  type SheetRows,
  type StoredRecords,
} from '@league/rules';
import type { Database } from '../database/tables';
import { listOwnedGroups, wasDeleted } from './groups';
import { listMemberships } from './memberships';
import { findByKey, listRecords } from './records';
import { findMatchByToken, hasAppeared, listMatches, loadRows } from './sheets';

export interface StoredFacts extends Facts {
  /** Tell it of each record that is stored while it is in use. */
  learn(change: Change): void;
}

/** Reads a record or a match's rows once, so it must not outlive the lock on their group. */
export const factsIn = (database: Database): StoredFacts => {
  const records = new Map<string, unknown>();
  const sheets = new Map<string, SheetRows>();
  const nameOf = (kind: RecordKind, key: object): string =>
    `${kind}.${keyOf(kind, key)}`;
  const rowsOf = async (matchId: string): Promise<SheetRows> => {
    const rows = sheets.get(matchId) ?? (await loadRows(database, matchId));
    sheets.set(matchId, rows);
    return rows;
  };

  return {
    async find<K extends RecordKind>(kind: K, key: object) {
      const name = nameOf(kind, key);
      if (!records.has(name)) {
        records.set(name, await findByKey(database, kind, key));
      }
      return records.get(name) as StoredRecords[K] | undefined;
    },
    rowsOf,
    rowsInView: rowsOf,
    inGroup: (kind, groupId) => listRecords(database, kind, groupId),
    matchesOf: id => listMatches(database, id),
    matchWithToken: token => findMatchByToken(database, token),
    hasAppeared: athleteId => hasAppeared(database, athleteId),
    groupsOf: ownerId => listOwnedGroups(database, ownerId),
    membersOf: groupId => listMemberships(database, groupId, 'owner'),
    wasDeleted: groupId => wasDeleted(database, groupId),

    learn(change) {
      const { kind, record } = change;
      records.set(nameOf(kind, record), record);
      const rows = isSheetRow(change) && sheets.get(change.record.matchId);
      if (rows) {
        sheets.set(
          change.record.matchId,
          mergeRows(rows, { [kind]: [record] }),
        );
      }
    },
  };
};
