import type { DatabaseAdapter, RawRecord } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { writerLock } from '../device/writerLock';
import { migrations, schema } from './schema';

const QUEUE = 'pending_writes';

/** A photo is left out: it could fill localStorage, and its form takes longer to close than to save. */
const newWrites = (operations: BatchOperation[]): RawRecord[] =>
  operations.flatMap(([action, table, row]) =>
    action === 'create' && table === QUEUE && 'op' in row && row.op !== 'photo'
      ? [row]
      : [],
  );

/**
 * LokiJS works in memory and saves later. This one answers a batch only once it is in IndexedDB.
 * A reload can come sooner than that, so a new write also waits in localStorage, which is instant.
 */
class DurableLokiAdapter extends LokiJSAdapter {
  /** After a failed save, memory is ahead of the disk in ways that a later save would not mend. */
  private failure: Error | null = null;
  private readonly journal = `${this.dbName}.unsaved.`;

  /** Queues again what the last page had shown but not saved. */
  recover(): void {
    const rows = Object.keys(localStorage)
      .filter(key => key.startsWith(this.journal))
      .map((key): RawRecord => JSON.parse(localStorage[key]));
    this.unsafeExecute(
      {
        loki: loki => {
          const queue = loki.getCollection(QUEUE);
          queue.insert(rows.filter(row => !queue.by('id', row.id)));
          loki.saveDatabase((error?: Error) => {
            this.failure ??= error ?? null;
            this.clearJournal(error ? [] : rows);
          });
        },
      },
      () => {},
    );
  }

  batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    if (!writerLock.isHeld()) {
      this.failure = new Error('Another tab is using the database.');
    }
    if (this.failure) {
      callback({ error: this.failure });
      return;
    }
    const rows = newWrites(operations);
    for (const row of rows) {
      localStorage.setItem(this.journal + row.id, JSON.stringify(row));
    }
    const saved = (error?: Error): void => {
      this.failure ??= error ?? null;
      this.clearJournal(rows);
      callback(this.failure ? { error: this.failure } : { value: undefined });
    };
    super.batch(operations, result => {
      if ('error' in result) {
        saved(result.error);
      } else {
        // The journal holds a new write meanwhile, so the tap can paint first.
        setTimeout(() =>
          this.unsafeExecute(
            { loki: loki => loki.saveDatabase(saved) },
            () => {},
          ),
        );
      }
    });
  }

  private clearJournal(rows: readonly RawRecord[]): void {
    rows.forEach(row => localStorage.removeItem(this.journal + row.id));
  }
}

export const openAdapter = (dbName: string): DatabaseAdapter => {
  const adapter = new DurableLokiAdapter({
    dbName,
    schema,
    migrations,
    useWebWorker: false,
    // Saves only the rows near a change, where the plain adapter would save them all.
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosave: false },
  });
  adapter.recover();
  return adapter;
};
