import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { writerLock } from '../device/writerLock';
import { migrations, schema } from './schema';

/** LokiJS works in memory and saves later. This one answers a batch only once it is in IndexedDB. */
class DurableLokiAdapter extends LokiJSAdapter {
  /** After a failed save, memory is ahead of the disk in ways that a later save would not mend. */
  private failure: Error | null = null;

  batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    if (!writerLock.isHeld()) {
      this.failure = new Error('Another tab is using the database.');
    }
    if (this.failure) {
      callback({ error: this.failure });
      return;
    }
    const saved = (error?: Error): void => {
      this.failure ??= error ?? null;
      callback(this.failure ? { error: this.failure } : { value: undefined });
    };
    super.batch(operations, result => {
      if ('error' in result) {
        saved(result.error);
      } else {
        this.unsafeExecute(
          { loki: loki => loki.saveDatabase(saved) },
          () => {},
        );
      }
    });
  }
}

export const openAdapter = (dbName: string): DatabaseAdapter =>
  new DurableLokiAdapter({
    dbName,
    schema,
    migrations,
    useWebWorker: false,
    // Saves only the rows near a change, where the plain adapter would save them all.
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosave: false },
  });
