import { NO_ROWS, type SheetRows } from '@league/rules';
import type { LocalDatabase } from '../database/localDatabase';
import type { QueuedWrite } from '../database/rows';
import { findMatch, keeping, withSheets, type Ledger } from './ledger';
import { matchIdOf } from './queue';
import type { DraftWrite } from './stamp';

type Writes = readonly (QueuedWrite | DraftWrite)[];

export const matchIdsOf = (writes: Writes): string[] =>
  writes.flatMap(write => matchIdOf(write) ?? []);

const emptySheet = (matchId: string): SheetRows & { matchId: string } => ({
  matchId,
  ...NO_ROWS,
});

/** The replica whose sheets are kept. */
interface Kept {
  copy: Ledger;
  readonly snapshot: { ledger: Ledger };
  readonly database: LocalDatabase;
}

interface KeeperParts {
  queue: () => Writes;
  inTurn: (task: () => Promise<void>) => Promise<void>;
  show: (ledger: Ledger) => void;
}

/** Keeps in memory only the sheets that a screen holds open or that the queue bears on. */
export class SheetKeeper {
  /** How many screens hold each match open. */
  private readonly holds = new Map<string, number>();

  constructor(
    private readonly replica: Kept,
    private readonly parts: KeeperParts,
  ) {}

  /** Keeps the match's sheet in the ledger until `release`. */
  async hold(matchId: string): Promise<void> {
    this.holds.set(matchId, (this.holds.get(matchId) ?? 0) + 1);
    if (!this.isShown(matchId)) {
      await this.parts.inTurn(() => this.show(matchId));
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

  /** Runs `work` with the sheets that deciding the drafts reads: at once, if they are loaded. */
  async withSheetsOf<T>(drafts: Writes, work: () => T): Promise<T> {
    const { ledger } = this.replica.snapshot;
    const appearances = this.appearancesFor(drafts);
    const matchIds = [
      ...matchIdsOf(drafts).filter(id => findMatch(ledger, id)),
      ...(appearances ? await appearances : []),
    ];
    const loading = matchIds.map(id => this.hold(id));
    try {
      if (matchIds.some(id => !this.isShown(id))) {
        await Promise.all(loading);
      }
      return work();
    } finally {
      matchIds.forEach(id => this.release(id));
    }
  }

  /** Gives an empty sheet to each of them that is not on screen yet: a new match has none to load. */
  startNew(matchIds: readonly string[]): void {
    const { replica } = this;
    replica.copy = withSheets(
      replica.copy,
      matchIds
        .filter(id => !findMatch(replica.snapshot.ledger, id))
        .map(emptySheet),
    );
  }

  /** Loads the needed sheets into the copy and drops the rest. A tap can change both it and the queue meanwhile. */
  async loadNeeded(): Promise<void> {
    const { replica } = this;
    const { queue } = this.parts;
    const appearances = (await this.appearancesFor(queue())) ?? [];
    const needed = (): Set<string> =>
      new Set([...this.holds.keys(), ...matchIdsOf(queue()), ...appearances]);
    const missing = (): string[] =>
      [...needed()].filter(id => !replica.copy.sheets.has(id));
    for (let ids = missing(); ids.length > 0; ids = missing()) {
      const stored = await replica.database.readSheets(ids);
      replica.copy = withSheets(replica.copy, [
        ...ids.map(emptySheet),
        ...stored,
      ]);
    }
    const kept = needed();
    replica.copy = {
      ...replica.copy,
      sheets: keeping(replica.copy.sheets, (_, id) => kept.has(id)),
    };
  }

  private isShown(matchId: string): boolean {
    return this.replica.snapshot.ledger.sheets.has(matchId);
  }

  private async show(matchId: string): Promise<void> {
    if (this.isShown(matchId)) {
      return;
    }
    await this.loadNeeded();
    // Whatever the queue changes is loaded already, so nothing needs replaying.
    const { ledger } = this.replica.snapshot;
    const sheets = new Map(
      [...this.replica.copy.sheets].map(([id, rows]) => [
        id,
        ledger.sheets.get(id) ?? rows,
      ]),
    );
    this.parts.show({ ...ledger, sheets });
  }

  /** For each athlete whom the writes delete, one match of theirs, which is what keeps them. Null if they delete none. */
  private appearancesFor(writes: Writes): Promise<string[]> | null {
    const reads = writes.flatMap(({ kind, record }) =>
      kind === 'athletes' && record.deleted && record.id
        ? [this.replica.database.readSheetsOf(record.id, 1)]
        : [],
    );
    return reads.length > 0
      ? Promise.all(reads).then(sheets =>
          sheets.flat().map(sheet => sheet.matchId),
        )
      : null;
  }
}
