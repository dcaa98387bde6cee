// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import logger from '@nozbe/watermelondb/utils/common/logger';
import memoize from 'lodash-es/memoize.js';
import { openAdapter } from '../../src/database/adapter';

logger.silence();

/** A phone's storage, which outlives its app: the real SQLite adapter, and small settings. */
export class Disk {
  strings = new Map<string, string>();
  /** While true, every write fails. */
  isFull = false;
  /** Called with each write before it is made. */
  onWrite = (_operations): unknown => undefined;
  /** Called with the table and the rows of each read. */
  onRead = (_table, _rows): unknown => undefined;
  private open;

  constructor(open = (_name: string) => openAdapter(':memory:')) {
    this.open = memoize(open);
  }

  /** The disk as one run of the app sees it. Once that is killed it writes nothing more. */
  partsFor(run: { isKilled: boolean }) {
    const settings = {
      get: key => this.strings.get(key) ?? null,
      set: (key, value) => run.isKilled || this.strings.set(key, value),
      remove: key => run.isKilled || this.strings.delete(key),
    };
    const storeAt = key => ({
      get: () => settings.get(key),
      set: token => settings.set(key, token),
      remove: () => settings.remove(key),
    });
    const batch = (adapter, operations, callback) => {
      this.onWrite(operations);
      if (this.isFull) {
        callback({ error: new Error('The disk is full.') });
      } else if (!run.isKilled) {
        adapter.batch(operations, callback);
      }
    };
    const read = (adapter, query, callback) =>
      adapter.unsafeQueryRaw(query, result => {
        this.onRead(query.table, result.value);
        callback(result);
      });
    return {
      settings,
      tokens: storeAt('token'),
      endedTokens: storeAt('endedTokens'),
      openAdapter: name => {
        const adapter = this.open(name);
        return Object.assign(Object.create(adapter), {
          batch: (...args) => batch(adapter, args[0], args[1]),
          unsafeQueryRaw: (...args) => read(adapter, args[0], args[1]),
        });
      },
    };
  }
}
