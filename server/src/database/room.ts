import { randomBytes } from 'node:crypto';
import type { Database } from './tables';

/** SQLite reports a spent quota or file size limit as a failed write. The last is PostgreSQL's. */
const FULL_CODES = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', '53100'];

const PROBE_BYTES = 32 * 1024;
const GOOD_FOR_MS = 30_000;

export const isDiskFull = (error: unknown): boolean =>
  FULL_CODES.includes(Object(error).code);

/** Finds out whether the database can grow, by the only sure way: it commits a row. */
export class RoomCheck {
  private goodUntil = 0;
  private probing: Promise<void> | null = null;

  constructor(private readonly database: Database) {}

  /** Rejects as a write would. A success is remembered, so that asking often wears no disk. */
  async run(): Promise<void> {
    if (Date.now() >= this.goodUntil) {
      this.probing ??= this.probe().finally(() => {
        this.probing = null;
      });
      await this.probing;
    }
  }

  /** A write has failed, so the last success says nothing any more. */
  doubt(): void {
    this.goodUntil = 0;
  }

  private async probe(): Promise<void> {
    const bytes = randomBytes(PROBE_BYTES);
    await this.database.insertInto('probes').values({ bytes }).execute();
    await this.database.deleteFrom('probes').execute();
    this.goodUntil = Date.now() + GOOD_FOR_MS;
  }
}
