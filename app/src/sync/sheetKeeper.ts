import { NO_ROWS } from '@league/rules';
import type { LocalDatabase } from '../database/localDatabase';
import type { QueuedWrite } from '../database/rows';
import { keeping, withSheets, type Ledger } from './ledger';
import { matchIdOf } from './queue';
import type { DraftWrite } from './stamp';

export type Writes = readonly (QueuedWrite | DraftWrite)[];

export const matchIdsOf = (writes: Writes): string[] =>
  writes.flatMap(write => matchIdOf(write) ?? []);

/** Keeps in memory only the sheets that a screen holds open or that the queue bears on. */
export class SheetKeeper {
  /** How many screens hold each match open. */
  private readonly holds = new Map<string, number>();

  constructor(private readonly database: LocalDatabase) {}

  hold(matchId: string): void {
    this.holds.set(matchId, (this.holds.get(matchId) ?? 0) + 1);
  }

  release(matchId: string): void {
    const others = (this.holds.get(matchId) ?? 0) - 1;
    if (others > 0) {
      this.holds.set(matchId, others);
    } else {
      this.holds.delete(matchId);
    }
  }

  /** For each athlete whom the writes delete, one match of theirs, which is what keeps them. Null if they delete none. */
  appearancesFor(writes: Writes): Promise<string[]> | null {
    const reads = writes.flatMap(({ kind, record }) =>
      kind === 'athletes' && record.deleted && record.id
        ? [this.database.readSheetsOf(record.id, 1)]
        : [],
    );
    return reads.length > 0
      ? Promise.all(reads).then(sheets =>
          sheets.flat().map(sheet => sheet.matchId),
        )
      : null;
  }

  /** Loads the needed sheets into the copy and drops the rest. A tap can change both it and the queue meanwhile. */
  async loadInto(
    replica: { copy: Ledger },
    queue: () => Writes,
  ): Promise<void> {
    const appearances = (await this.appearancesFor(queue())) ?? [];
    const needed = (): Set<string> =>
      new Set([...this.holds.keys(), ...matchIdsOf(queue()), ...appearances]);
    const missing = (): string[] =>
      [...needed()].filter(id => !replica.copy.sheets.has(id));
    for (let ids = missing(); ids.length > 0; ids = missing()) {
      const stored = await this.database.readSheets(ids);
      replica.copy = withSheets(replica.copy, [
        ...ids.map(matchId => ({ matchId, ...NO_ROWS })),
        ...stored,
      ]);
    }
    const kept = needed();
    replica.copy = {
      ...replica.copy,
      sheets: keeping(replica.copy.sheets, (_, id) => kept.has(id)),
    };
  }
}
