import type { WriterLock } from './types';

/** A phone runs one copy of the app, which is therefore always the writer. */
export const writerLock: WriterLock = {
  isHeld: () => true,
  subscribe: () => () => {},
  takeOver: () => {},
};
