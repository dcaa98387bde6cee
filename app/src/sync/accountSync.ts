import {
  writeTime,
  type Athlete,
  type SessionReply,
  type SyncReply,
  type Team,
  type User,
  type WriteResult,
} from '@league/rules';
import type { AxiosInstance } from 'axios';
import isEqual from 'lodash-es/isEqual.js';
import type { LocalDatabase } from '../database/localDatabase';
import type { Operation, PendingWrite } from '../database/rows';
import { bearer, toServerError } from './http';
import { uploadPhoto, withPicture, type PhotoFiles } from './photos';
import { nextBatch, pushBatch, type Requester } from './push';
import { isWaiting, writesOf, type StuckWrite } from './queue';
import { Replica, type Snapshot } from './replica';
import { RetryLoop, type Schedule } from './retryLoop';
import type { ServerClock } from './serverClock';
import {
  attemptWrites,
  requeue,
  underNewTier,
  type ReachedLimit,
} from './verdicts';

type PendingPhoto = PendingWrite & { op: 'photo' };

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
  onExpired: () => void;
  onLimit: (reached: ReachedLimit) => void;
}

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

  constructor(
    { token, user }: SessionReply,
    database: LocalDatabase,
    private readonly parts: SyncParts,
  ) {
    this.token = token;
    this.user = user;
    this.replica = new Replica(
      database,
      () => this.user,
      snapshot => this.listener?.onSnapshot(snapshot),
    );
    this.records = new RetryLoop({
      work: () => this.exchange(),
      rest: () => (this.watchers > 0 ? LIVE_POLL_MS : IDLE_POLL_MS),
      schedule: parts.schedule,
    });
    this.uploads = new RetryLoop({
      work: () => this.uploadPhotos(),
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

  async enqueue(operations: readonly Operation[]): Promise<void> {
    const { randomId, clock } = this.parts;
    await this.replica.add(
      operations.map(operation => ({
        ...operation,
        id: randomId(),
        position: this.replica.nextPosition(),
        attempts: 0,
        createdAt: clock.now(),
        verdict: { state: 'waiting' },
      })),
    );
    this.records.nudge();
  }

  async retry(stuck: readonly StuckWrite[]): Promise<void> {
    await requeue(this.replica, stuck);
    await this.syncNow();
  }

  async discard(writes: readonly PendingWrite[]): Promise<void> {
    await this.replica.changeQueue({ removed: writes });
    for (const { op, payload } of writes) {
      if (op === 'photo') {
        await this.parts.photos.discard(payload.photo);
      }
    }
  }

  private readonly request: Requester = async config => {
    const { token, requests } = this;
    try {
      return await this.parts.http.request({
        ...config,
        headers: { ...config.headers, ...bearer(token) },
        signal: requests.signal,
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
        await this.push();
      } while (await this.pull());
    } catch (error) {
      this.listener?.onReachable(toServerError(error).status === 401);
      throw error;
    }
    this.uploads.nudge();
  }

  private async push(): Promise<void> {
    for (;;) {
      const batch = nextBatch(
        (await this.replica.storedWrites()).filter(
          write => isWaiting(write) && write.op !== 'photo',
        ),
      );
      if (batch.length === 0) {
        return;
      }
      await this.attempt(batch, () => pushBatch(this.request, batch));
    }
  }

  /** Takes one page, and tells whether there is more to do at once. */
  private async pull(): Promise<boolean> {
    const { live, bookmark } = this.replica.snapshot;
    const accepted = live.filter(write => !isWaiting(write));
    const { data: reply } = await this.request<SyncReply>({
      url: '/sync',
      params: { since: bookmark?.cursor },
    });
    await this.replica.takePage(reply, reply.hasMore ? [] : accepted);
    this.listener?.onReachable(true);
    if (!isEqual(reply.user, this.user)) {
      this.user = reply.user;
      this.listener?.onUser(reply.user);
    }
    const upgraded = underNewTier(this.replica, this.user);
    await requeue(this.replica, upgraded);
    return reply.hasMore || upgraded.length > 0;
  }

  private async uploadPhotos(): Promise<void> {
    for (const write of await this.replica.storedWrites()) {
      if (write.op !== 'photo') {
        continue;
      }
      if (!this.pictured(write)) {
        await this.discard([write]);
      } else if (this.replica.server.groups.has(write.payload.groupId)) {
        await this.attempt([write], () => this.upload(write));
      }
    }
  }

  /** A photo that went up leaves the queue, and a write of its address takes its place. */
  private async upload(write: PendingPhoto): Promise<WriteResult[]> {
    const { photos, clock } = this.parts;
    const result = await uploadPhoto(this.request, photos, write.payload);
    if ('code' in result) {
      return [{ ok: false, ...result }];
    }
    const record = this.pictured(write);
    const { live } = this.replica.snapshot;
    if (record && live.some(({ id }) => id === write.id)) {
      const updatedAt = writeTime(clock.now(), [record.updatedAt]);
      await this.enqueue([withPicture({ ...record, updatedAt }, result.url)]);
    }
    await this.discard([write]);
    return [];
  }

  /** Undefined once the team or athlete is deleted, or its group is lost. */
  private pictured({ payload }: PendingPhoto): Team | Athlete | undefined {
    const record = this.replica.snapshot.ledger[payload.kind].get(payload.id);
    return record?.deleted ? undefined : record;
  }

  private async attempt(
    writes: readonly PendingWrite[],
    send: () => Promise<WriteResult[]>,
  ): Promise<void> {
    const reached = await attemptWrites(this.replica, this.user, writes, send);
    if (reached) {
      this.listener?.onLimit(reached);
    }
  }
}
