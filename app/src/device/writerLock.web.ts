import { randomId } from './randomId';
import type { WriterLock } from './types';

const KEY = 'writingTab';
const thisTab = randomId();

localStorage.setItem(KEY, thisTab);

/**
 * Each tab holds the database in memory, so two would overwrite each other: the tab loaded last
 * is the writer. Web Locks are not used, because a page served over plain HTTP has none.
 */
export const writerLock: WriterLock = {
  isHeld: () => localStorage.getItem(KEY) === thisTab,
  subscribe: listener => {
    window.addEventListener('storage', listener);
    window.addEventListener('pageshow', listener);
    return () => {
      window.removeEventListener('storage', listener);
      window.removeEventListener('pageshow', listener);
    };
  },
  // Loading again also reads what the other tab has written meanwhile.
  takeOver: () => window.location.reload(),
};
