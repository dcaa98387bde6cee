import { keyOf, withDefaults, type SheetRows } from '@league/rules';
import { Q, type DatabaseAdapter } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { pack, unpack, type Packed } from './packing';
import {
  noRecords,
  type Bookmark,
  type PendingWrite,
  type PulledPage,
  type RecordLists,
  type Records,
  type SheetArrival,
  type StoredSheet,
} from './rows';
import {
  insert,
  remove,
  Tables,
  update,
  withId,
  type Row,
  type Table,
} from './tables';

interface BodyRow {
  id: string;
  body: string;
}

interface RecordRow extends BodyRow {
  kind: keyof Records;
  group_id: string;
}

interface PendingRow {
  id: string;
  position: number;
  op: PendingWrite['kind'];
  payload: string;
  attempts: number;
  created_at: number;
  verdict: string;
  origin?: string | null;
}

export interface QueueChange {
  added?: readonly PendingWrite[];
  changed?: readonly PendingWrite[];
  removed?: readonly PendingWrite[];
}

const inGroups = (groupIds: readonly string[]): Q.Clause =>
  Q.where('group_id', Q.oneOf([...groupIds]));

const recordRows = (lists: RecordLists): RecordRow[] =>
  (Object.keys(lists) as (keyof Records)[]).flatMap(kind =>
    lists[kind].map(record => ({
      id: `${kind}.${kind === 'memberships' ? (record as Records[typeof kind]).id : keyOf(kind, record)}`,
      kind,
      group_id: 'groupId' in record ? record.groupId : record.id,
      body: JSON.stringify(record),
    })),
  );

const sheetRow = (sheet: StoredSheet): BodyRow & { group_id: string } => ({
  id: sheet.matchId,
  group_id: sheet.groupId,
  body: JSON.stringify({
    ...sheet,
    events: pack(sheet.events),
    attendance: pack(sheet.attendance),
  }),
});

const readSheetRow = <T extends StoredSheet>(
  { body }: BodyRow,
  marksOf?: string,
): T => {
  const sheet: Record<keyof SheetRows, Packed> = JSON.parse(body);
  const rows: SheetRows = {
    events: unpack<object>(sheet.events).map(row =>
      withDefaults('events', row),
    ),
    attendance: unpack<object>(
      sheet.attendance,
      marksOf ? ['athleteId', marksOf] : undefined,
    ).map(row => withDefaults('attendance', row)),
  };
  return { ...sheet, ...rows } as T;
};

const athleteIds = ({ events, attendance }: StoredSheet): string =>
  [...new Set([...events, ...attendance].map(row => row.athleteId))].join();

const pendingRow = (write: PendingWrite): PendingRow => ({
  id: write.id,
  position: write.position,
  op: write.kind,
  payload: JSON.stringify(write.record),
  attempts: write.attempts,
  created_at: write.createdAt,
  verdict: JSON.stringify(write.verdict),
  origin: JSON.stringify({ timing: write.timing, givenBack: write.givenBack }),
});

const queueOperations = ({
  added = [],
  changed = [],
  removed = [],
}: QueueChange): BatchOperation[] => [
  ...added.map(write => insert('pending_writes', pendingRow(write))),
  ...changed.map(write => update('pending_writes', pendingRow(write))),
  ...removed.map(write => remove('pending_writes', write.id)),
];

/** One user's copy of their groups, and their queue. */
export class LocalDatabase {
  private readonly tables: Tables;

  constructor(adapter: DatabaseAdapter) {
    this.tables = new Tables(adapter);
  }

  async readRecords(): Promise<RecordLists> {
    const lists = noRecords();
    for (const { kind, body } of await this.tables.read<RecordRow>('records')) {
      const record = JSON.parse(body);
      lists[kind].push(
        kind === 'memberships' ? record : withDefaults(kind, record),
      );
    }
    return lists;
  }

  readSheets(matchIds: readonly string[]): Promise<StoredSheet[]> {
    return this.readSheetsIn('sheets', withId(matchIds));
  }

  /** The sheets in which the athlete has an event or a mark, or only `limit` of them, without the others' marks. */
  async readSheetsOf(
    athleteId: string,
    limit?: number,
  ): Promise<StoredSheet[]> {
    const rows = await this.tables.read<BodyRow>(
      'sheets',
      Q.where('athlete_ids', Q.includes(athleteId)),
      ...(limit ? [Q.take(limit)] : []),
    );
    return rows.map(row => readSheetRow(row, athleteId));
  }

  readSheetsOfGroups(groupIds: readonly string[]): Promise<StoredSheet[]> {
    return this.readSheetsIn('sheets', inGroups(groupIds));
  }

  /** Those of the given matches, or else all. */
  readHeld(matchIds?: readonly string[]): Promise<SheetArrival[]> {
    return this.readSheetsIn(
      'held_sheets',
      ...(matchIds ? [withId(matchIds)] : []),
    );
  }

  async readBookmark(): Promise<Bookmark | null> {
    const [row] = await this.tables.read<BodyRow>('bookmarks');
    return row ? JSON.parse(row.body) : null;
  }

  async readQueue(): Promise<PendingWrite[]> {
    const rows = await this.tables.read<PendingRow>(
      'pending_writes',
      Q.sortBy('position'),
    );
    return rows.map(row => ({
      id: row.id,
      position: row.position,
      kind: row.op,
      record: JSON.parse(row.payload),
      attempts: row.attempts,
      createdAt: row.created_at,
      verdict: JSON.parse(row.verdict),
      ...JSON.parse(row.origin ?? '{}'),
    }));
  }

  /** Reads nothing first, so a tap's write reaches the adapter before the screen paints. */
  changeQueue(change: QueueChange): Promise<void> {
    return this.tables.commit(queueOperations(change));
  }

  /** Callers store one page at a time. */
  async storePage(page: PulledPage, queue: QueueChange): Promise<void> {
    const { tables } = this;
    const records = recordRows(page.records);
    const sheets = page.sheets.map(sheet => ({
      ...sheetRow(sheet),
      athlete_ids: athleteIds(sheet),
    }));
    const cleared = [...page.lostGroupIds, ...page.replacedGroupIds];
    const clear = (
      table: Table,
      kept: readonly Row[],
    ): Promise<BatchOperation[]> | [] =>
      cleared.length > 0 ? tables.removals(table, inGroups(cleared), kept) : [];
    const operations = await Promise.all([
      clear('records', records),
      clear('sheets', sheets),
      clear(
        'held_sheets',
        page.releasedMatchIds.map(id => ({ id })),
      ),
      tables.upserts('records', records),
      tables.upserts('sheets', sheets),
      tables.upserts('held_sheets', page.held.map(sheetRow)),
      page.releasedMatchIds.map(id => remove('held_sheets', id)),
      queueOperations(queue),
      tables.upserts('bookmarks', [
        { id: 'pull', body: JSON.stringify(page.bookmark) } as BodyRow,
      ]),
    ]);
    await tables.commit(operations.flat());
  }

  erase(): Promise<void> {
    return this.tables.erase();
  }

  private async readSheetsIn<T extends StoredSheet>(
    table: Table,
    ...clauses: Q.Clause[]
  ): Promise<T[]> {
    const rows = await this.tables.read<BodyRow>(table, ...clauses);
    return rows.map(row => readSheetRow<T>(row));
  }
}
