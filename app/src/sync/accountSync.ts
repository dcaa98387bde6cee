import {
  writeTime,
  type SessionReply,
  type User,
  type WriteResult,
} from '@league/rules';
import type { AxiosInstance } from 'axios';
import isEqual from 'lodash-es/isEqual.js';
import type { LocalDatabase } from '../database/localDatabase';
import type { PendingWrite, QueuedWrite, Timing } from '../database/rows';
import type { PhotoFiles } from '../device/types';
import type { TimedWrite } from './decide';
import { Exchange, isToPush } from './exchange';
import { faultOf, isUnanswered, type SyncFault } from './faults';
import { bearer, toServerError } from './http';
import type { Ledger } from './ledger';
import { uploadPhotos } from './photos';
import type { Requester } from './push';
import { writesOf, type StuckWrite } from './queue';
import { Replica, type Snapshot } from './replica';
import { RetryLoop, type Schedule } from './retryLoop';
import type { ServerClock } from './serverClock';
import { timesSeenBy } from './stamp';
import { attemptWrites, requeue, type ReachedLimit } from './verdicts';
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
    const exchange = new Exchange({
      replica: this.replica,
      clock: parts.clock,
      request: this.watchdog.request,
      attempt: (writes, send) => this.attempt(writes, send),
      onPulled: pulled => this.takeUser(pulled),
    });
    this.records = new RetryLoop({
      work: async () => {
        await exchange.run();
        this.uploads.nudge();
      },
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

  private takeUser(user: User): void {
    // "Offline" goes only once the queue has, though a pull may come before the push.
    if (!this.replica.snapshot.live.some(isToPush)) {
      this.listener?.onReachable(true);
    }
    if (!isEqual(user, this.user)) {
      this.user = user;
      this.listener?.onUser(user);
    }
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
