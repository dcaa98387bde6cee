// Timers run only when Node moves the clock, so a slow machine changes no outcome.

interface Timer {
  due: number;
  run: () => void;
}
type Task = (...args: unknown[]) => unknown;

const realNow = Date.now;
const timers = new Map<number, Timer>();
let skipped = 0;
let lastId = 0;

const set = (run: () => void, ms = 0, id = ++lastId): number => {
  timers.set(id, { due: skipped + Math.max(0, ms), run });
  return id;
};
const clear = (id: number): boolean => timers.delete(id);
const now = (): number => realNow() + skipped;

const repeat = (task: Task, ms = 1, id = ++lastId): number =>
  set(() => [repeat(task, ms, id), task()], ms, id);

/** React's own tasks may each return the rest of their work. */
const schedule = (task: Task, id = ++lastId): number =>
  set(
    () => {
      const rest = task(false);
      if (typeof rest === 'function') {
        schedule(rest as Task, id);
      }
    },
    0,
    id,
  );

const firstTimer = (): [number, Timer] | undefined =>
  [...timers].sort(([a, one], [b, other]) => one.due - other.due || a - b)[0];

export function nextTimerMs(): number | null {
  const first = firstTimer();
  return first ? Math.max(0, first[1].due - skipped) : null;
}

export function skip(ms: number): void {
  skipped += ms;
  const [id, timer] = firstTimer() ?? [0];
  if (timer && timer.due <= skipped) {
    clear(id);
    timer.run();
  }
}

Date.now = now;
Object.assign(globalThis, {
  setTimeout: (task: Task, ms?: number, ...args: unknown[]) =>
    set(() => task(...args), ms),
  setInterval: (task: Task, ms?: number) => repeat(task, ms),
  requestAnimationFrame: (task: Task) => set(() => task(now()), 16),
  clearTimeout: clear,
  clearInterval: clear,
  cancelAnimationFrame: clear,
  nativePerformanceNow: now,
  nativeRuntimeScheduler: {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: 3,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_scheduleCallback: (_priority: number, task: Task) =>
      schedule(task),
    unstable_cancelCallback: clear,
    unstable_getCurrentPriorityLevel: () => 3,
    unstable_shouldYield: () => false,
    unstable_requestPaint: () => {},
    unstable_now: now,
  },
});
