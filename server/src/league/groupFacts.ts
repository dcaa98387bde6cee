import {
  isSheetRow,
  keyOf,
  mergeRows,
  parentOf,
  type Change,
  type ChildKind,
  type Match,
  type RecordKind,
  type Role,
  type SheetRows,
  type StoredRecords,
} from '@league/rules';
import { LRUCache } from 'lru-cache';
import { findRole } from '../access/roles';
import { StoredFacts, type Answer } from './facts';
import type { LockedGroup } from './groupLock';

/** What has been read of one group. */
class Memory {
  /** By user. Like every change to the group, one to its members makes a new commit. */
  readonly roles = new Map<string, Role>();
  readonly records = new Map<string, unknown>();
  readonly sheets = new Map<string, SheetRows>();
  /** Each by its kind and its parent's id, then by key. */
  readonly lists = new Map<string, Map<string, unknown>>();
  /** A row that is read or stored again counts again. */
  rowsTaken = 0;
}

const ROWS_REMEMBERED = 10_000;

/** By the commit that it is true of: after a rollback or another process's write, nobody asks for it. */
const memories = new LRUCache<string, Memory>({
  maxSize: ROWS_REMEMBERED,
  sizeCalculation: ({ rowsTaken }) => 1 + rowsTaken,
});

const nameOf = (kind: RecordKind, key: object): string =>
  `${kind}.${keyOf(kind, key)}`;

/** Reads a record or a match's rows once, so a match is not parsed again for each event. */
export class GroupFacts extends StoredFacts {
  constructor(
    private readonly group: LockedGroup,
    private readonly memory: Memory,
  ) {
    super(group.transaction);
  }

  override find<K extends RecordKind>(
    kind: K,
    key: object,
  ): Answer<StoredRecords[K] | undefined> {
    const known = this.memory.records.get(nameOf(kind, key));
    return (known as StoredRecords[K] | undefined) ?? this.read(kind, key);
  }

  override rowsOf(matchId: string): Answer<SheetRows> {
    return this.memory.sheets.get(matchId) ?? this.readRows(matchId);
  }

  override inGroup<K extends ChildKind>(
    kind: K,
    groupId: string,
  ): Promise<StoredRecords[K][]> {
    return groupId === this.group.id
      ? this.listOf(kind, groupId, () => super.inGroup(kind, groupId))
      : super.inGroup(kind, groupId);
  }

  override matchesOf(id: string): Promise<Match[]> {
    return this.listOf('matches', id, () => super.matchesOf(id));
  }

  async roleOf(userId: string): Promise<Role | undefined> {
    const { roles } = this.memory;
    const role =
      roles.get(userId) ??
      (await findRole(this.database, this.group.id, userId));
    if (role) {
      roles.set(userId, role);
    }
    return role;
  }

  /** Tell it of each record that is stored. */
  learn(change: Change): void {
    const { records, sheets, lists } = this.memory;
    const { kind, record } = change;
    if (isSheetRow(change)) {
      const rows = sheets.get(change.record.matchId);
      if (rows) {
        sheets.set(
          change.record.matchId,
          mergeRows(rows, { [kind]: [record] }),
        );
      }
    }
    for (const parentId of [this.group.id, parentOf(kind, record)?.id]) {
      lists.get(`${kind} of ${parentId}`)?.set(keyOf(kind, record), record);
    }
    const name = nameOf(kind, record);
    if (records.has(name)) {
      records.set(name, record);
    }
    this.memory.rowsTaken += 1;
  }

  private async read<K extends RecordKind>(
    kind: K,
    key: object,
  ): Promise<StoredRecords[K] | undefined> {
    const record = await super.find(kind, key);
    // Only this group's are under its lock.
    if (record && 'groupId' in record && record.groupId === this.group.id) {
      this.memory.records.set(nameOf(kind, key), record);
      this.memory.rowsTaken += 1;
    }
    return record;
  }

  private async readRows(matchId: string): Promise<SheetRows> {
    const rows = await super.rowsOf(matchId);
    this.memory.sheets.set(matchId, rows);
    this.memory.rowsTaken += 1 + rows.events.length + rows.attendance.length;
    return rows;
  }

  private async listOf<Row extends object>(
    kind: RecordKind,
    parentId: string,
    read: () => Promise<Row[]>,
  ): Promise<Row[]> {
    const name = `${kind} of ${parentId}`;
    let list = this.memory.lists.get(name);
    if (!list) {
      list = new Map((await read()).map(row => [keyOf(kind, row), row]));
      this.memory.lists.set(name, list);
      this.memory.rowsTaken += list.size;
    }
    return [...list.values()] as Row[];
  }
}

/** Runs `work` on what is remembered of the group, and remembers what it read and stored. */
export const withGroupFacts = async <T>(
  group: LockedGroup,
  work: (facts: GroupFacts) => Promise<T>,
): Promise<T> => {
  const before = group.head();
  const memory = memories.get(before) ?? new Memory();
  memories.delete(before);
  const result = await work(new GroupFacts(group, memory));
  memories.set(group.head(), memory);
  return result;
};
