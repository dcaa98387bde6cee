/** Calls `task` after `delay` milliseconds, and gives a function that cancels it. */
export type Schedule = (task: () => void, delay: number) => () => void;

const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 5 * 60_000;

export const retryDelay = (failures: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS);

interface LoopParts {
  /** Rejects to be tried again later. */
  work: () => Promise<void>;
  /** Hears how each run ended: its error, or null. */
  report: (error: unknown) => void;
  /** How long to rest after a success; null to wait until asked. */
  rest: () => number | null;
  schedule: Schedule;
}

/** Runs one job at a time, and after failures again in 2, 4, 8 s and so on up to 5 minutes. */
export class RetryLoop {
  private failures = 0;
  private isStopped = false;
  private isWanted = false;
  private running: Promise<void> | null = null;
  private cancelTimer = (): void => {};

  constructor(private readonly parts: LoopParts) {}

  /** Resolves, also on a failure, once a run that began after this call is over. */
  runNow(): Promise<void> {
    this.isWanted = true;
    this.running ??= this.run();
    return this.running;
  }

  /** There is new work. After a failure it waits for the next retry. */
  nudge(): void {
    if (this.failures === 0) {
      this.runNow();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelTimer();
    await this.running;
  }

  private async run(): Promise<void> {
    const { work, report, rest, schedule } = this.parts;
    this.cancelTimer();
    // Lets the tap that asked for this run finish first.
    await Promise.resolve();
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      const error = await work().then(
        () => null,
        (reason: unknown) => reason,
      );
      this.failures = error === null ? 0 : this.failures + 1;
      report(error);
    }
    this.running = null;
    const delay = this.failures > 0 ? retryDelay(this.failures) : rest();
    if (delay !== null && !this.isStopped) {
      this.cancelTimer = schedule(() => this.runNow(), delay);
    }
  }
}
