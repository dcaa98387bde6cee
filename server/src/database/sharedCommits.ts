import { setImmediate } from 'node:timers/promises';
import { hasOneWriter } from './sqlite';
import type { Database } from './tables';

const ENOUGH_JOBS = 64;

interface Waiting<Job, Result> {
  job: Job;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Gives `work` the jobs that arrive together, in one transaction and so with one disk sync.
 * A job is answered only after that commit.
 */
export class SharedCommits<Job, Result> {
  private readonly lanes = new Map<string, Waiting<Job, Result>[]>();

  /** `work` answers at least one of its jobs, and the rest wait for the next commit. */
  constructor(
    private readonly database: Database,
    private readonly work: (
      transaction: Database,
      jobs: readonly Job[],
    ) => Promise<Map<Job, Result>>,
  ) {}

  /** SQLite has one writer, so all jobs can share. Elsewhere only those that take the same `lock` do. */
  add(job: Job, lock: string): Promise<Result> {
    const lane = hasOneWriter(this.database) ? '' : lock;
    return new Promise((resolve, reject) => {
      const waiting = this.lanes.get(lane) ?? [];
      waiting.push({ job, resolve, reject });
      if (!this.lanes.has(lane)) {
        this.lanes.set(lane, waiting);
        void this.drain(lane, waiting);
      }
    });
  }

  private async drain(
    lane: string,
    waiting: Waiting<Job, Result>[],
  ): Promise<void> {
    while (waiting.length > 0) {
      // Lets in the requests that have arrived, for as long as they keep coming.
      for (let count = 0; count < waiting.length && count < ENOUGH_JOBS;) {
        count = waiting.length;
        await setImmediate();
      }
      waiting.unshift(...(await this.commit(waiting.splice(0))));
    }
    this.lanes.delete(lane);
  }

  /** Gives back those that are still to do. */
  private async commit(
    batch: Waiting<Job, Result>[],
  ): Promise<Waiting<Job, Result>[]> {
    try {
      const results = await this.database.transaction().execute(transaction =>
        this.work(
          transaction,
          batch.map(({ job }) => job),
        ),
      );
      for (const { job, resolve } of batch.filter(each =>
        results.has(each.job),
      )) {
        resolve(results.get(job) as Result);
      }
      return batch.filter(({ job }) => !results.has(job));
    } catch (error) {
      // One job's failure must not be the others'.
      for (const one of batch) {
        await (batch.length > 1 ? this.commit([one]) : one.reject(error));
      }
      return [];
    }
  }
}
