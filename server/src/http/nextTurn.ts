import { setImmediate } from 'node:timers/promises';

let turn: Promise<void> | null = null;

/**
 * Resolves once the requests that have arrived are all read, for all who wait at the same time.
 * They then take each step together, while its code is in the processor's cache.
 */
export const nextTurn = (): Promise<void> =>
  (turn ??= setImmediate().then(() => {
    turn = null;
  }));
