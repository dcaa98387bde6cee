/** From here on the time stands still, on the server too, until `letTimePass`. Timers stay real. */
export const holdTheClock = () => {
  beforeAll(() => {
    jest.useFakeTimers({
      doNotFake: [
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
        'setInterval',
        'clearInterval',
        'setTimeout',
        'clearTimeout',
      ],
    });
  });
};

export const letTimePass = (milliseconds = 600_000) =>
  jest.setSystemTime(Date.now() + milliseconds);
