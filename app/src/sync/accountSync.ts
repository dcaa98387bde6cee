import {
  DATA_FORMAT,
  writeTime,
  type SessionReply,
  type SyncReply,
  type User,
  type WriteResult,
} from '@league/rules';
import type { AxiosInstance } from 'axios';
import isEqual from 'lodash-es/isEqual.js';
import type { LocalDatabase } from '../database/localDatabase';
import type {
  ClockReading,
  PendingWrite,
  QueuedWrite,
  Timing,
} from '../database/rows';
import type { TimedWrite } from './decide';
import { faultOf, isUnanswered, type SyncFault } from './faults';
import { bearer, toServerError } from './http';
import type { Ledger } from './ledger';
import { uploadPhotos, type PhotoFiles } from './photos';
import { mustPullFirst, nextBatch, pushBatch, type Requester } from './push';
import { isWaiting, writesOf, type StuckWrite } from './queue';
import { readReply } from './readPage';
import { groupsToRecover, joinPages, worthRetrying } from './recovery';
import { Replica, type Snapshot } from './replica';
import { retime } from './retime';
import { RetryLoop, type Schedule } from './retryLoop';
import type { ServerClock } from './serverClock';
import { timesSeenBy } from './stamp';
import {
  attemptWrites,
  requeue,
  underNewTier,
  type ReachedLimit,
} from './verdicts';
import { Watchdog } from './watchdog';

export interface SyncParts {
  http: AxiosInstance;
  clock: ServerClock;
  schedule: Schedule;
  randomId: () => string;
  photos: PhotoFiles;
}

export interface SyncListener {
  onSnapshot: (snapshot: Snapshot) => void;
  onUser: (user: User) => void;
  onReachable: (reachable: boolean) => void;
  onFault: (fault: SyncFault | null) => void;
  onExpired: () => void;
  onLimit: (reached: ReachedLimit) => void;
}

type Loop = 'records' | 'uploads';

const LIVE_POLL_MS = 1500;
const IDLE_POLL_MS = 30_000;

/** Keeps one signed-in user's replica in step with the server, with that user's token only. */
export class AccountSync {
  readonly replica: Replica;
  token: string;
  user: User;
  private listener: SyncListener | null = null;
  private watchers = 0;
  private readonly requests = new AbortController();
  private readonly records: RetryLoop;
  /** Apart from the records, so that a slow upload never holds up a goal. */
  private readonly uploads: RetryLoop;
  private readonly faults: Record<Loop, SyncFault | null> = {
    records: null,
    uploads: null,
  };
  private readonly watchdog: Watchdog;
  /** As this run last heard it, which a full phone cannot store. */
  private serverFormat: number | undefined;
  /** When the last pull that was answered was sent. */
  private lastHeard: ClockReading | undefined;

  constructor(
    { token, user }: SessionReply,
    database: LocalDatabase,
    private readonly parts: SyncParts,
  ) {
    this.token = token;
    this.user = user;
    this.replica = new Replica(
      database,
      parts,
      () => this.user,
      snapshot => this.listener?.onSnapshot(snapshot),
    );
    this.watchdog = new Watchdog({
      ...parts,
      send: this.request,
      onSilence: () => this.listener?.onReachable(false),
      onBack: () => this.syncNow(),
    });
    this.records = new RetryLoop({
      work: () => this.exchange(),
      report: error => this.report('records', error),
      rest: () => (this.watchers > 0 ? LIVE_POLL_MS : IDLE_POLL_MS),
      schedule: parts.schedule,
    });
    this.uploads = new RetryLoop({
      work: () => uploadPhotos(this, parts),
      report: error => this.report('uploads', error),
      rest: () => null,
      schedule: parts.schedule,
    });
  }

  start(listener: SyncListener): void {
    this.listener = listener;
    this.syncNow();
  }

  /** The same user has signed in again. */
  renew({ token, user }: SessionReply): void {
    this.token = token;
    this.user = user;
    this.syncNow();
  }

  /** Resolves when nothing more will be written to the database. */
  async close(): Promise<void> {
    this.listener = null;
    const stopped = [this.records.stop(), this.uploads.stop()];
    this.requests.abort();
    this.watchdog.close();
    await Promise.all(stopped);
    await this.replica.settled();
  }

  async erase(): Promise<void> {
    const { live, stuck } = this.replica.snapshot;
    await this.discard([...live, ...stuck.flatMap(writesOf)]);
    await this.replica.database.erase();
  }

  async syncNow(): Promise<void> {
    await this.records.runNow();
    await this.uploads.runNow();
  }

  /** Polls often until the returned function is called. */
  watch(): () => void {
    this.watchers += 1;
    this.records.nudge();
    return () => {
      this.watchers -= 1;
    };
  }

  /** `ledger` is the one on screen with the writes in it. */
  async enqueue(
    writes: readonly (QueuedWrite | TimedWrite)[],
    ledger: Ledger,
  ): Promise<void> {
    const { replica } = this;
    await replica.add(
      writes.map(write => replica.pending(write, this.timingOf(write))),
      ledger,
    );
    this.records.nudge();
  }

  /** Queues `writes` in place of refused ones, in one step. */
  async replace(
    stuck: StuckWrite,
    writes: readonly (QueuedWrite | TimedWrite)[],
  ): Promise<void> {
    const { replica } = this;
    await replica.changeQueue({
      removed: writesOf(stuck),
      added: writes.map(write => replica.pending(write, this.timingOf(write))),
    });
    await this.syncNow();
  }

  async retry(stuck: readonly StuckWrite[]): Promise<void> {
    await requeue(this.replica, stuck);
    await this.syncNow();
  }

  async discard(writes: readonly PendingWrite[]): Promise<void> {
    await this.replica.changeQueue({ removed: writes });
    for (const { kind, record } of writes) {
      if (kind === 'photo') {
        await this.parts.photos.discard(record.photo);
      }
    }
  }

  readonly request: Requester = async config => {
    const { token, requests } = this;
    try {
      return await this.parts.http.request({
        signal: requests.signal,
        ...config,
        headers: { ...config.headers, ...bearer(token) },
      });
    } catch (error) {
      if (toServerError(error).status === 401 && token === this.token) {
        this.listener?.onExpired();
      }
      throw error;
    }
  };

  private async exchange(): Promise<void> {
    try {
      // Pages and writes take turns, so a long first sync holds up no write.
      do {
        await this.push().catch(
          error => mustPullFirst(error) || Promise.reject(error),
        );
      } while (await this.pull());
    } catch (error) {
      // A server with a full disk takes no writes, but has what others sent before.
      for (let more = faultOf(error) === 'serverFull'; more;) {
        await this.pull();
        more = Boolean(this.replica.snapshot.bookmark?.progress);
      }
      throw error;
    }
    this.uploads.nudge();
  }

  /** `error` is null after a run that went well. */
  private report(loop: Loop, error: unknown): void {
    const fault = error === null ? null : faultOf(error);
    if (fault === 'unexpected') {
      console.error(error);
    }
    this.faults[loop] = fault;
    this.listener?.onFault(this.faults.records ?? this.faults.uploads);
    if (loop === 'records') {
      this.listener?.onReachable(!isUnanswered(error));
      if (isUnanswered(error) || fault === 'server' || fault === 'serverFull') {
        this.watchdog.probeUntilBack();
      } else {
        this.watchdog.stopProbing();
      }
    }
  }

  private timingOf(write: QueuedWrite | TimedWrite): Timing | undefined {
    return 'fieldsNow' in write
      ? {
          reading: this.parts.clock.read(),
          fields: write.fieldsNow,
          after: writeTime(0, timesSeenBy(this.replica.copy, write)),
        }
      : undefined;
  }

  /**
   * A pull must come first: an older server would drop what it does not know, and a clock that
   * was set since the last one may have put wrong times on the queue.
   */
  private canPush(): boolean {
    const { serverFormat = 0, lastHeard, parts } = this;
    return (
      serverFormat >= DATA_FORMAT &&
      lastHeard !== undefined &&
      parts.clock.isSteadySince(lastHeard)
    );
  }

  private async push(): Promise<void> {
    const { replica } = this;
    for (;;) {
      const waiting = (await replica.storedWrites()).filter(
        write => isWaiting(write) && write.kind !== 'photo',
      );
      if (waiting.length === 0 || !this.canPush()) {
        return;
      }
      const changed = retime(waiting, this.parts.clock);
      if (changed.length > 0) {
        await replica.changeQueue({ changed });
        continue;
      }
      const batch = nextBatch(waiting);
      const cursor = replica.snapshot.bookmark?.cursor;
      await this.attempt(batch, () =>
        pushBatch(this.watchdog.request, batch, cursor),
      );
    }
  }

  private async fetchPage(since: string | undefined): Promise<SyncReply> {
    const sent = this.parts.clock.read();
    const { data } = await this.watchdog.request<SyncReply>({
      url: '/sync',
      params: { since, format: DATA_FORMAT },
    });
    const reply = readReply(data);
    this.serverFormat = reply.format;
    this.lastHeard = sent;
    return reply;
  }

  /** Takes one page, and tells whether there is more to do at once. */
  private async pull(): Promise<boolean> {
    const { replica } = this;
    const { live, bookmark } = replica.snapshot;
    const accepted = live.filter(write => !isWaiting(write));
    let reply = await this.fetchPage(bookmark?.cursor);
    // What a server has lost shows only against all that it still has.
    while (
      reply.hasMore &&
      groupsToRecover(reply, { copy: replica.copy, bookmark }).length > 0
    ) {
      reply = joinPages(reply, await this.fetchPage(reply.cursor));
    }
    await replica.takePage(reply, reply.hasMore ? [] : accepted);
    this.listener?.onReachable(true);
    if (!isEqual(reply.user, this.user)) {
      this.user = reply.user;
      this.listener?.onUser(reply.user);
    }
    await requeue(replica, [
      ...underNewTier(replica, this.user),
      ...worthRetrying(replica.snapshot.stuck, reply),
    ]);
    return (
      reply.hasMore ||
      (reply.format >= DATA_FORMAT &&
        replica.snapshot.live.some(
          write => isWaiting(write) && write.kind !== 'photo',
        ))
    );
  }

  async attempt(
    writes: readonly PendingWrite[],
    send: () => Promise<WriteResult[]>,
  ): Promise<void> {
    const reached = await attemptWrites(this.replica, this.user, writes, send);
    if (reached) {
      this.listener?.onLimit(reached);
    }
  }
}
