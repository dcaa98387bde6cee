import { weakMapMemoize } from '@reduxjs/toolkit';

const memoryOf = weakMapMemoize(
  (..._sources: unknown[]): { read?: Promise<unknown> } => ({}),
);

/** Shares a reading among all who give the same `sources`, unless it fails or calls `forget`. */
export const readOnce = <T>(
  sources: readonly unknown[],
  read: (forget: () => void) => Promise<T>,
): Promise<T> => {
  const memory = memoryOf(...sources);
  const forget = (): unknown => delete memory.read;
  if (!memory.read) {
    memory.read = read(forget);
    memory.read.catch(forget);
  }
  return memory.read as Promise<T>;
};
