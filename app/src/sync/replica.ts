import type { SyncReply, User } from '@league/rules';
import type { LocalDatabase, QueueChange } from '../database/localDatabase';
import type { Bookmark, PendingWrite } from '../database/rows';
import { applyWrite } from './applyWrite';
import {
  EMPTY_LEDGER,
  EMPTY_SHEET,
  findMatch,
  keeping,
  withLists,
  withoutGroups,
  withSheets,
  type Ledger,
} from './ledger';
import { matchIdOf, sortQueue, type SortedQueue } from './queue';
import { bringsNothing, readPage } from './readPage';

export interface Snapshot extends SortedQueue {
  /** The server's copy with the live writes on top. */
  ledger: Ledger;
  bookmark: Bookmark | null;
  /** Rises whenever rankings or careers may have changed, and not for a match in progress. */
  historyVersion: number;
}

export const EMPTY_SNAPSHOT: Snapshot = {
  ledger: EMPTY_LEDGER,
  live: [],
  stuck: [],
  bookmark: null,
  historyVersion: 0,
};

const matchIdsOf = (writes: readonly PendingWrite[]): string[] =>
  writes.flatMap(write => matchIdOf(write) ?? []);

/**
 * One user's data on this phone. The server's copy and the queue are kept apart, and what the
 * screens show is the one replayed over the other: a pull cannot hide a pending change, and a
 * refused one falls back to the server's version.
 */
export class Replica {
  snapshot = EMPTY_SNAPSHOT;
  server = EMPTY_LEDGER;
  private queue: readonly PendingWrite[] = [];
  private lastPosition = 0;
  /** How many screens hold each match open. */
  private readonly holds = new Map<string, number>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private queueStored: Promise<unknown> = Promise.resolve();

  constructor(
    readonly database: LocalDatabase,
    private readonly author: () => User,
    private readonly onChange: (snapshot: Snapshot) => void,
  ) {}

  async load(): Promise<void> {
    const [records, queue, bookmark] = await Promise.all([
      this.database.readRecords(),
      this.database.readQueue(),
      this.database.readBookmark(),
    ]);
    this.server = withLists(EMPTY_LEDGER, records);
    this.queue = queue;
    this.lastPosition = queue[queue.length - 1]?.position ?? 0;
    await this.loadSheets(matchIdsOf(queue));
    this.publish({ ...this.replayed(), bookmark });
  }

  nextPosition(): number {
    this.lastPosition += 1;
    return this.lastPosition;
  }

  /** The ledger that checks of these writes start from: a new match has an empty sheet. */
  private withNewSheets(
    ledger: Ledger,
    writes: readonly PendingWrite[],
  ): Ledger {
    return withSheets(
      ledger,
      matchIdsOf(writes)
        .filter(id => !findMatch(this.snapshot.ledger, id))
        .map(matchId => ({ matchId, ...EMPTY_SHEET })),
    );
  }

  /** Shows the writes at once. If they cannot be stored, takes them back and rejects. */
  async add(writes: readonly PendingWrite[]): Promise<void> {
    const stored = this.store({ added: writes });
    const { ledger, live } = this.snapshot;
    const matchIds = matchIdsOf(writes);
    this.server = this.withNewSheets(this.server, writes);
    this.queue = [...this.queue, ...writes];
    this.publish(
      {
        ledger: this.applied(this.withNewSheets(ledger, writes), writes),
        live: [...live, ...writes],
      },
      matchIds,
    );
    try {
      await stored;
    } catch (error) {
      this.queue = this.queue.filter(write => !writes.includes(write));
      this.publish(this.replayed());
      throw error;
    }
    await this.showSheets(matchIds);
  }

  /** Stores verdicts, retries and discards, then shows them. */
  changeQueue({ changed = [], removed = [] }: QueueChange): Promise<void> {
    return this.inTurn(async () => {
      const queued = new Map(this.queue.map(write => [write.id, write]));
      const present = changed.filter(write => queued.has(write.id));
      await this.store({ changed: present, removed });
      const versions = new Map(present.map(write => [write.id, write]));
      const removedIds = new Set(removed.map(write => write.id));
      const latest = (write: PendingWrite): PendingWrite =>
        versions.get(write.id) ?? write;
      this.queue = this.queue
        .filter(write => !removedIds.has(write.id))
        .map(latest);

      const { live, stuck } = this.snapshot;
      const countsAsBefore =
        stuck.length + removed.length === 0 &&
        present.every(write => write.verdict.state !== 'refused');
      this.publish(
        countsAsBefore ? { live: live.map(latest) } : this.replayed(),
        countsAsBefore ? [] : undefined,
      );
    });
  }

  /** The live writes that are on the disk: only those may be sent. */
  async storedWrites(): Promise<PendingWrite[]> {
    const upTo = this.lastPosition;
    await this.queueStored;
    return this.snapshot.live.filter(write => write.position <= upTo);
  }

  /** `landed` are accepted writes that the server's copy holds once this page is in. */
  takePage(reply: SyncReply, landed: readonly PendingWrite[]): Promise<void> {
    return this.inTurn(async () => {
      const { database, server, snapshot } = this;
      const { bookmark } = snapshot;
      if (landed.length === 0 && bringsNothing(reply, bookmark)) {
        return;
      }
      const page = await readPage(reply, { database, server, bookmark });
      const landedWriteIds = landed.map(write => write.id);
      await database.storePage({ ...page, landedWriteIds });

      const landedIds = new Set(landedWriteIds);
      this.queue = this.queue.filter(write => !landedIds.has(write.id));
      this.server = withSheets(
        withLists(withoutGroups(this.server, page.lostGroupIds), page.records),
        page.sheets.filter(sheet => this.server.sheets.has(sheet.matchId)),
      );
      this.publish(
        { ...this.replayed(), bookmark: page.bookmark },
        page.lostGroupIds.length > 0
          ? undefined
          : [...page.sheets.map(sheet => sheet.matchId), ...matchIdsOf(landed)],
      );
    });
  }

  /** Keeps the match's sheet in the ledger until `release`. */
  hold(matchId: string): Promise<void> {
    this.holds.set(matchId, (this.holds.get(matchId) ?? 0) + 1);
    return this.showSheets([matchId]);
  }

  release(matchId: string): void {
    const others = (this.holds.get(matchId) ?? 0) - 1;
    if (others > 0) {
      this.holds.set(matchId, others);
    } else {
      this.holds.delete(matchId);
    }
  }

  async settled(): Promise<void> {
    await Promise.all([this.lastTask, this.queueStored]);
  }

  private async showSheets(matchIds: readonly string[]): Promise<void> {
    if (matchIds.some(id => !this.server.sheets.has(id))) {
      await this.inTurn(async () => {
        await this.loadSheets(matchIds);
        this.publish(this.replayed(), []);
      });
    }
  }

  private async loadSheets(matchIds: readonly string[]): Promise<void> {
    const missing = [...new Set(matchIds)].filter(
      id => !this.server.sheets.has(id),
    );
    const stored = await this.database.readSheets(missing);
    this.server = withSheets(this.server, [
      ...missing.map(matchId => ({ matchId, ...EMPTY_SHEET })),
      ...stored,
    ]);
  }

  /** Also unloads the sheets that neither a screen nor the queue needs any more. */
  private replayed(): Pick<Snapshot, 'ledger' | 'live' | 'stuck'> {
    const needed = new Set([...this.holds.keys(), ...matchIdsOf(this.queue)]);
    this.server = {
      ...this.server,
      sheets: keeping(this.server.sheets, (_, id) => needed.has(id)),
    };
    const sorted = sortQueue(this.queue, this.server);
    return { ...sorted, ledger: this.applied(this.server, sorted.live) };
  }

  private applied(ledger: Ledger, writes: readonly PendingWrite[]): Ledger {
    const author = this.author();
    return writes.reduce(
      (sofar, write) => applyWrite(sofar, write, author),
      ledger,
    );
  }

  /** `matchIds` are the matches that may have changed; without it, any may have. */
  private publish(
    change: Partial<Snapshot>,
    matchIds?: readonly string[],
  ): void {
    const before = this.snapshot;
    const after = { ...before, ...change };
    const changesHistory =
      matchIds?.some(id =>
        [before, after].some(
          ({ ledger }) => findMatch(ledger, id)?.status === 'finished',
        ),
      ) ?? true;
    after.historyVersion += Number(changesHistory);
    this.snapshot = after;
    this.onChange(after);
  }

  private store(change: QueueChange): Promise<void> {
    const stored = this.database.changeQueue(change);
    this.queueStored = Promise.allSettled([this.queueStored, stored]).then(
      () => {},
    );
    return stored;
  }

  /** Work that reads the database and then changes `server` must not overlap. */
  private inTurn(task: () => Promise<void>): Promise<void> {
    const done = this.lastTask.then(task);
    this.lastTask = done.catch(() => {});
    return done;
  }
}
