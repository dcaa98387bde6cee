import once from 'lodash-es/once.js';
import type { PictureCopies } from './types';

const STORE = 'pictures';

const resultOf = <T>(request: IDBRequest<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

const open = once(() => {
  const request = indexedDB.open(STORE);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  return resultOf(request);
});

const ask = async <T>(
  mode: IDBTransactionMode,
  question: (store: IDBObjectStore) => IDBRequest<T>,
): Promise<T> =>
  resultOf(
    question((await open()).transaction(STORE, mode).objectStore(STORE)),
  );

export const pictureCopies: PictureCopies = {
  names: async () =>
    (await ask('readonly', store => store.getAllKeys())).map(String),
  find: name => ask('readonly', store => store.get(name)),
  async keep(name, data) {
    await ask('readwrite', store => store.put(data, name));
  },
  drop: name => ask('readwrite', store => store.delete(name)),
};
