/** Runs the job once its size fits beside those that are running. */
export type Turns = <T>(job: () => Promise<T>, size?: number) => Promise<T>;

/** With the default room and size, jobs run one at a time in order. A small job may pass a large one. */
export const takeTurns = (room = 1): Turns => {
  let free = room;
  const waiting = new Set<{ size: number; start: () => void }>();

  const admit = (): void => {
    for (const next of waiting) {
      if (next.size <= free) {
        free -= next.size;
        waiting.delete(next);
        next.start();
      }
    }
  };

  return async (job, size = 1) => {
    await new Promise<void>(start => {
      waiting.add({ size, start });
      admit();
    });
    try {
      return await job();
    } finally {
      free += size;
      admit();
    }
  };
};
