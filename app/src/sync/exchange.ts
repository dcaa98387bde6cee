import {
  DATA_FORMAT,
  type SyncReply,
  type User,
  type WriteResult,
} from '@league/rules';
import type { ClockReading, PendingWrite } from '../database/rows';
import { faultOf } from './faults';
import { mustPullFirst, nextBatch, pushBatch, type Requester } from './push';
import { isWaiting } from './queue';
import { readReply } from './readPage';
import { groupsToRecover, joinPages, worthRetrying } from './recovery';
import type { Replica } from './replica';
import { retime } from './retime';
import type { ServerClock } from './serverClock';
import { requeue, underNewTier } from './verdicts';

interface ExchangeParts {
  replica: Replica;
  clock: ServerClock;
  request: Requester;
  attempt: (
    writes: readonly PendingWrite[],
    send: () => Promise<WriteResult[]>,
  ) => Promise<void>;
  onPulled: (user: User) => void;
}

export const isToPush = (write: PendingWrite): boolean =>
  isWaiting(write) && write.kind !== 'photo';

/** Sends the queue's records and pulls what is new, until there is nothing more of either. */
export class Exchange {
  /** As this run last heard it, which a full phone cannot store. */
  private serverFormat: number | undefined;
  /** When the last pull that was answered was sent. */
  private lastHeard: ClockReading | undefined;
  /** The writes that a pull of this run should have brought. */
  private readonly expected = new Set<string>();

  constructor(private readonly parts: ExchangeParts) {}

  async run(): Promise<void> {
    this.expected.clear();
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
        more = Boolean(this.parts.replica.snapshot.bookmark?.progress);
      }
      throw error;
    }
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
    const { replica } = this.parts;
    for (;;) {
      const waiting = (await replica.storedWrites()).filter(isToPush);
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
      await this.parts.attempt(batch, () =>
        pushBatch(this.parts.request, batch, cursor),
      );
    }
  }

  private async fetchPage(since: string | undefined): Promise<SyncReply> {
    const sent = this.parts.clock.read();
    const { data } = await this.parts.request<SyncReply>({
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
    const { replica } = this.parts;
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
    this.parts.onPulled(reply.user);
    await requeue(replica, [
      ...underNewTier(replica, reply.user),
      ...worthRetrying(replica.snapshot.stuck, reply),
    ]);
    // A write that did not land goes again at once, but only once, so that no disagreement can make this spin.
    const isSpinning = accepted.some(({ id }) => this.expected.has(id));
    accepted.forEach(({ id }) => reply.hasMore || this.expected.add(id));
    return (
      reply.hasMore ||
      (reply.format >= DATA_FORMAT &&
        !isSpinning &&
        replica.snapshot.live.some(isToPush))
    );
  }
}
