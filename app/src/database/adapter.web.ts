import type { DatabaseAdapter, RawRecord } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import IncrementalIndexedDBAdapter from 'lokijs/src/incremental-indexeddb-adapter';
import { storageAccess } from '../device/storageAccess';
import { migrations, schema } from './schema';

const QUEUE = 'pending_writes';

/** A photo is left out: it could fill localStorage, and its form takes longer to close than to save. */
const newWrites = (operations: BatchOperation[]): RawRecord[] =>
  operations.flatMap(([action, table, row]) =>
    action === 'create' && table === QUEUE && 'op' in row && row.op !== 'photo'
      ? [row]
      : [],
  );

/** LokiJS takes IndexedDB's error event for an empty database, which WatermelonDB then erases. */
class StrictIndexedDB extends IncrementalIndexedDBAdapter {
  loadDatabase(name: string, callback: (loaded: unknown) => void): void {
    super.loadDatabase(name, loaded =>
      callback(
        loaded instanceof Event
          ? new Error('IndexedDB cannot be read.')
          : loaded,
      ),
    );
  }
}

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
    if (storageAccess.state() !== 'granted') {
      this.failure = new Error('This tab may not write to the database.');
    }
    if (this.failure) {
      callback({ error: this.failure });
      return;
    }
    const rows = newWrites(operations);
    try {
      for (const row of rows) {
        localStorage.setItem(this.journal + row.id, JSON.stringify(row));
      }
    } catch (error) {
      // Or a reload would bring back half of what was taken back.
      this.clearJournal(rows);
      throw error;
    }
    const saved = (error?: Error): void => {
      this.failure ??= error ?? null;
      this.clearJournal(rows);
      callback(this.failure ? { error: this.failure } : { value: undefined });
    };
    const save = (): void =>
      this.unsafeExecute({ loki: loki => loki.saveDatabase(saved) }, () => {});
    // The journal holds a new write meanwhile, so the tap can paint first.
    setTimeout(() =>
      super.batch(operations, result =>
        'error' in result ? saved(result.error) : save(),
      ),
    );
  }

  private clearJournal(rows: readonly RawRecord[]): void {
    rows.forEach(row => localStorage.removeItem(this.journal + row.id));
  }
}

export const openAdapter = (dbName: string): DatabaseAdapter => {
  // Left to choose, WatermelonDB works in memory alone where IndexedDB does not open.
  const extraLokiOptions = { autosave: false, adapter: new StrictIndexedDB() };
  const adapter = new DurableLokiAdapter({
    dbName,
    schema,
    migrations,
    useWebWorker: false,
    // Saves only the rows near a change, where the plain adapter would save them all.
    useIncrementalIndexedDB: true,
    extraLokiOptions,
  });
  adapter.recover();
  // Or the browser may clear the queue when it is short of room. Only secure pages can ask.
  navigator.storage?.persist().catch(console.warn);
  return adapter;
};
