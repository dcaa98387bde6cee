import type { SyncReply, User } from '@league/rules';
import type { LocalDatabase, QueueChange } from '../database/localDatabase';
import type {
  Bookmark,
  PendingWrite,
  QueuedWrite,
  Timing,
} from '../database/rows';
import type { PhotoFiles } from '../device/types';
import { replay } from './decide';
import { pageOfLeaving, planIntake } from './intake';
import { EMPTY_LEDGER, findMatch, withLists, type Ledger } from './ledger';
import { changedQueue, sortQueue, WAITING, type SortedQueue } from './queue';
import { bringsNothing, withPage } from './readPage';
import type { ServerClock } from './serverClock';
import { matchIdsOf, SheetKeeper } from './sheetKeeper';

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

/**
 * One user's data on this phone. The server's copy and the queue are kept apart, and what the
 * screens show is the one replayed over the other: a pull cannot hide a pending change, and a
 * refused one falls back to the server's version.
 */
export class Replica {
  snapshot = EMPTY_SNAPSHOT;
  /** What the server had at the last pull. */
  copy = EMPTY_LEDGER;
  readonly sheets: SheetKeeper;
  private queue: readonly PendingWrite[] = [];
  private lastPosition = 0;
  /** Starts each queued write's id: one draw for a paste of thousands. */
  private readonly runId: string;
  private lastTask: Promise<unknown> = Promise.resolve();
  private queueStored: Promise<unknown> = Promise.resolve();

  constructor(
    readonly database: LocalDatabase,
    private readonly parts: {
      randomId: () => string;
      clock: ServerClock;
      photos: PhotoFiles;
    },
    private readonly author: () => User,
    private readonly onChange: (snapshot: Snapshot) => void,
  ) {
    this.runId = parts.randomId();
    this.sheets = new SheetKeeper(this, {
      queue: () => this.queue,
      inTurn: task => this.inTurn(task),
      show: ledger => this.publish({ ledger }, []),
    });
  }

  async load(): Promise<void> {
    const [records, queue, bookmark] = await Promise.all([
      this.database.readRecords(),
      this.database.readQueue(),
      this.database.readBookmark(),
    ]);
    this.copy = withLists(EMPTY_LEDGER, records);
    this.queue = queue;
    this.lastPosition = Math.max(queue[queue.length - 1]?.position ?? 0, 0);
    await this.publishReplayed({ bookmark });
  }

  /** The write as the queue's next. */
  pending(write: QueuedWrite, timing?: Timing): PendingWrite {
    this.lastPosition += 1;
    return {
      ...({ kind: write.kind, record: write.record } as QueuedWrite),
      id: this.runId + this.lastPosition,
      position: this.lastPosition,
      attempts: 0,
      createdAt: this.parts.clock.now(),
      verdict: WAITING,
      timing,
    };
  }

  /** Shows `ledger`, which has the writes in it, at once. If they cannot be stored, takes them back and rejects. */
  async add(writes: readonly PendingWrite[], ledger: Ledger): Promise<void> {
    const stored = this.store({ added: writes });
    const matchIds = matchIdsOf(writes);
    this.sheets.startNew(matchIds);
    this.queue = [...this.queue, ...writes];
    this.publish(
      { ledger, live: [...this.snapshot.live, ...writes] },
      matchIds,
    );
    try {
      await stored;
    } catch (error) {
      const isKept = (write: PendingWrite): boolean => !writes.includes(write);
      this.queue = this.queue.filter(isKept);
      // At once, or a push could send what was never stored.
      this.publish({ live: this.snapshot.live.filter(isKept) }, []);
      await this.inTurn(() => this.publishReplayed());
      throw error;
    }
  }

  /** Stores verdicts, retries, new times and discards, then shows them. */
  changeQueue({
    added = [],
    changed = [],
    removed = [],
  }: QueueChange): Promise<void> {
    return this.inTurn(async () => {
      const queued = new Map(this.queue.map(write => [write.id, write]));
      const present = changed.filter(write => queued.has(write.id));
      // A verdict that a full phone cannot store only has its write sent again after a restart.
      await this.store({ added, changed: present, removed }).catch(error =>
        removed.length > 0 ? Promise.reject(error) : undefined,
      );
      const change = { added, changed: present, removed };
      this.queue = changedQueue(this.queue, change);

      const { live, stuck } = this.snapshot;
      const countsAsBefore =
        stuck.length + added.length + removed.length === 0 &&
        present.every(
          ({ id, verdict, record }) =>
            verdict.state !== 'refused' && record === queued.get(id)?.record,
        );
      if (countsAsBefore) {
        this.publish({ live: changedQueue(live, change) }, []);
      } else {
        await this.publishReplayed();
      }
    });
  }

  /** The live writes that are on the disk: only those may be sent. */
  async storedWrites(): Promise<PendingWrite[]> {
    const upTo = this.lastPosition;
    await this.queueStored;
    return this.snapshot.live.filter(write => write.position <= upTo);
  }

  /** `accepted` are the writes that the server's copy should hold once this page is in. */
  takePage(reply: SyncReply, accepted: readonly PendingWrite[]): Promise<void> {
    return this.inTurn(async () => {
      const { bookmark } = this.snapshot;
      if (accepted.length === 0 && bringsNothing(reply, bookmark)) {
        return;
      }
      await this.sheets.loadNeeded();
      const source = { database: this.database, copy: this.copy, bookmark };
      const { page, pulled, change } = await planIntake(reply, accepted, {
        ...source,
        shown: this.snapshot.ledger,
        queue: this.queue,
        pending: write => this.pending(write),
        photos: this.parts.photos,
      });
      await this.database.storePage(page, change);

      this.queue = changedQueue(this.queue, change);
      // A tap may have added a sheet meanwhile.
      this.copy =
        this.copy === source.copy ? pulled : withPage(this.copy, page);
      await this.publishReplayed(
        { bookmark: page.bookmark },
        page.lostGroupIds.length + page.replacedGroupIds.length > 0
          ? undefined
          : [
              ...page.sheets.map(sheet => sheet.matchId),
              ...matchIdsOf(accepted),
            ],
      );
    });
  }

  /** Erases a group that the server no longer knows the user to be in, and so cannot end. */
  leaveUnknownGroup(groupId: string): Promise<void> {
    return this.inTurn(async () => {
      const { copy, queue } = this;
      const { bookmark } = this.snapshot;
      if (bookmark?.unknownGroupIds?.includes(groupId)) {
        const page = pageOfLeaving(groupId, { copy, queue, bookmark });
        await this.database.storePage(page, {});
        this.copy = withPage(this.copy, page);
        await this.publishReplayed({ bookmark: page.bookmark });
      }
    });
  }

  async settled(): Promise<void> {
    await Promise.all([this.lastTask, this.queueStored]);
  }

  private async publishReplayed(
    change: Partial<Snapshot> = {},
    matchIds?: readonly string[],
  ): Promise<void> {
    await this.sheets.loadNeeded();
    const sorted = sortQueue(this.queue, this.copy);
    const ledger = replay(this.copy, sorted.live, this.author());
    this.publish({ ...change, ...sorted, ledger }, matchIds);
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

  /** Work that reads the database and then changes `copy` must not overlap. */
  private inTurn(task: () => Promise<void>): Promise<void> {
    const done = this.lastTask.then(task);
    this.lastTask = done.catch(() => {});
    return done;
  }
}
