import { NO_ROWS, type SyncReply, type User } from '@league/rules';
import partition from 'lodash-es/partition.js';
import sortBy from 'lodash-es/sortBy.js';
import type { LocalDatabase, QueueChange } from '../database/localDatabase';
import type {
  Bookmark,
  PendingWrite,
  QueuedWrite,
  Timing,
} from '../database/rows';
import { hasLanded, replay } from './decide';
import { namesToKeep } from './lastKnown';
import {
  EMPTY_LEDGER,
  findMatch,
  keeping,
  withLists,
  withSheets,
  type Ledger,
} from './ledger';
import {
  changedQueue,
  matchIdOf,
  sortQueue,
  WAITING,
  type SortedQueue,
} from './queue';
import { bringsNothing, readPage, withPage } from './readPage';
import { groupsToRecover, writesToGiveBack } from './recovery';
import type { ServerClock } from './serverClock';
import type { DraftWrite } from './stamp';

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

type Writes = readonly (QueuedWrite | DraftWrite)[];

const matchIdsOf = (writes: Writes): string[] =>
  writes.flatMap(write => matchIdOf(write) ?? []);

const leavingAthletes = (writes: Writes): string[] =>
  writes.flatMap(({ kind, record }) =>
    kind === 'athletes' && record.deleted ? (record.id ?? []) : [],
  );

/**
 * One user's data on this phone. The server's copy and the queue are kept apart, and what the
 * screens show is the one replayed over the other: a pull cannot hide a pending change, and a
 * refused one falls back to the server's version.
 */
export class Replica {
  snapshot = EMPTY_SNAPSHOT;
  /** What the server had at the last pull. */
  copy = EMPTY_LEDGER;
  private queue: readonly PendingWrite[] = [];
  private lastPosition = 0;
  /** How many screens hold each match open. */
  private readonly holds = new Map<string, number>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private queueStored: Promise<unknown> = Promise.resolve();

  constructor(
    readonly database: LocalDatabase,
    private readonly parts: { randomId: () => string; clock: ServerClock },
    private readonly author: () => User,
    private readonly onChange: (snapshot: Snapshot) => void,
  ) {}

  async load(): Promise<void> {
    const [records, queue, bookmark] = await Promise.all([
      this.database.readRecords(),
      this.database.readQueue(),
      this.database.readBookmark(),
    ]);
    this.copy = withLists(EMPTY_LEDGER, records);
    this.queue = queue;
    this.lastPosition = queue[queue.length - 1]?.position ?? 0;
    await this.publishReplayed({ bookmark });
  }

  /** The write as the queue's next. */
  pending(write: QueuedWrite, timing?: Timing): PendingWrite {
    const { randomId, clock } = this.parts;
    this.lastPosition += 1;
    return {
      ...({ kind: write.kind, record: write.record } as QueuedWrite),
      id: randomId(),
      position: this.lastPosition,
      attempts: 0,
      createdAt: clock.now(),
      verdict: WAITING,
      timing,
    };
  }

  /** Shows `ledger`, which has the writes in it, at once. If they cannot be stored, takes them back and rejects. */
  async add(writes: readonly PendingWrite[], ledger: Ledger): Promise<void> {
    const stored = this.store({ added: writes });
    const matchIds = matchIdsOf(writes);
    // A new match has no sheet to load.
    this.copy = withSheets(
      this.copy,
      matchIds
        .filter(id => !findMatch(this.snapshot.ledger, id))
        .map(matchId => ({ matchId, ...NO_ROWS })),
    );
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
      const change = { changed: present, removed };
      this.queue = sortBy(
        [...changedQueue(this.queue, change), ...added],
        'position',
      );

      const { live, stuck } = this.snapshot;
      const countsAsBefore =
        stuck.length + removed.length === 0 &&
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

  /**
   * `accepted` writes leave the queue if the server's copy has them once this page is in. If it
   * does not, the server was restored since it accepted them, and they are sent again.
   */
  takePage(reply: SyncReply, accepted: readonly PendingWrite[]): Promise<void> {
    return this.inTurn(async () => {
      const { bookmark } = this.snapshot;
      if (accepted.length === 0 && bringsNothing(reply, bookmark)) {
        return;
      }
      await this.loadNeededSheets();
      const source = { database: this.database, copy: this.copy, bookmark };
      const page = await readPage(
        reply,
        source,
        groupsToRecover(reply, source),
      );
      const givenBack = await writesToGiveBack(page, source, reply.user);
      const first =
        (this.queue[0]?.position ?? this.lastPosition + 1) - givenBack.length;
      const added = givenBack.map((write, index): PendingWrite => ({
        ...this.pending(write),
        position: first + index,
        givenBack: true,
      }));
      const pulled = withPage(source.copy, page);
      const [landed, lost] = partition(accepted, write =>
        hasLanded(
          write,
          this.snapshot.ledger,
          pulled,
          page.lostGroupIds,
          reply.user,
        ),
      );
      const changed = lost.map(write => ({ ...write, verdict: WAITING }));
      if (this.queue.length > landed.length) {
        page.bookmark.lastKnown = Object.assign(
          { ...bookmark?.lastKnown },
          ...page.lostGroupIds.map(id =>
            namesToKeep(this.queue, source.copy, id),
          ),
        );
      }
      await this.database.storePage(page, { added, changed, removed: landed });

      this.queue = [
        ...added,
        ...changedQueue(this.queue, { changed, removed: landed }),
      ];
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

  /** Keeps the match's sheet in the ledger until `release`. */
  async hold(matchId: string): Promise<void> {
    this.holds.set(matchId, (this.holds.get(matchId) ?? 0) + 1);
    if (!this.snapshot.ledger.sheets.has(matchId)) {
      await this.inTurn(async () => {
        if (this.snapshot.ledger.sheets.has(matchId)) {
          return;
        }
        await this.loadNeededSheets();
        // Whatever the queue changes is loaded already, so nothing needs replaying.
        const { ledger } = this.snapshot;
        const sheets = new Map(
          [...this.copy.sheets].map(([id, rows]) => [
            id,
            ledger.sheets.get(id) ?? rows,
          ]),
        );
        this.publish({ ledger: { ...ledger, sheets } }, []);
      });
    }
  }

  /** Runs `work` with the sheets that deciding the drafts reads: at once, if they are loaded. */
  async withSheetsOf<T>(drafts: Writes, work: () => T): Promise<T> {
    const { ledger } = this.snapshot;
    const leaving = leavingAthletes(drafts);
    const matchIds = [
      ...matchIdsOf(drafts).filter(id => findMatch(ledger, id)),
      ...(leaving.length > 0 ? await this.appearancesOf(leaving) : []),
    ];
    const loading = matchIds.map(id => this.hold(id));
    try {
      if (matchIds.some(id => !this.snapshot.ledger.sheets.has(id))) {
        await Promise.all(loading);
      }
      return work();
    } finally {
      matchIds.forEach(id => this.release(id));
    }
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

  /** One match for each of the athletes who has any, which is what keeps them from being deleted. */
  private async appearancesOf(
    athleteIds: readonly string[],
  ): Promise<string[]> {
    const sheets = await Promise.all(
      athleteIds.map(id => this.database.readSheetsOf(id, 1)),
    );
    return sheets.flat().map(sheet => sheet.matchId);
  }

  /** Loads the sheets that the screens and the queue need, and drops the rest. */
  private async loadNeededSheets(): Promise<void> {
    const appearances = await this.appearancesOf(leavingAthletes(this.queue));
    const needed = (): Set<string> =>
      new Set([
        ...this.holds.keys(),
        ...matchIdsOf(this.queue),
        ...appearances,
      ]);
    const missing = (): string[] =>
      [...needed()].filter(id => !this.copy.sheets.has(id));
    // A tap can queue more while the database is read.
    for (let ids = missing(); ids.length > 0; ids = missing()) {
      const stored = await this.database.readSheets(ids);
      this.copy = withSheets(this.copy, [
        ...ids.map(matchId => ({ matchId, ...NO_ROWS })),
        ...stored,
      ]);
    }
    const kept = needed();
    this.copy = {
      ...this.copy,
      sheets: keeping(this.copy.sheets, (_, id) => kept.has(id)),
    };
  }

  private async publishReplayed(
    change: Partial<Snapshot> = {},
    matchIds?: readonly string[],
  ): Promise<void> {
    await this.loadNeededSheets();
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
