import { randomId } from './randomId';
import type { StorageAccess } from './types';

const KEY = 'writingTab';
const DENIED = 'storagedenied';
const CHANGES = ['storage', 'pageshow', DENIED];
const thisTab = randomId();

let isDenied = false;

/** localStorage throws where it is blocked or full. The app then stops, and says why. */
export const withLocalStorage = <T>(
  work: (storage: Storage) => T,
): T | null => {
  try {
    return isDenied ? null : work(localStorage);
  } catch {
    isDenied = true;
    window.dispatchEvent(new Event(DENIED));
    return null;
  }
};

withLocalStorage(storage => storage.setItem(KEY, thisTab));

/**
 * Each tab holds the database in memory, so two would overwrite each other: the tab loaded last
 * is the writer. Web Locks are not used, because a page served over plain HTTP has none.
 */
export const storageAccess: StorageAccess = {
  state: () => {
    const writer = withLocalStorage(storage => storage.getItem(KEY));
    if (isDenied) {
      return 'denied';
    }
    return writer === thisTab ? 'granted' : 'otherTab';
  },
  subscribe: listener => {
    CHANGES.forEach(name => window.addEventListener(name, listener));
    return () =>
      CHANGES.forEach(name => window.removeEventListener(name, listener));
  },
  // Loading again also reads what the other tab has written meanwhile.
  claim: () => window.location.reload(),
};
