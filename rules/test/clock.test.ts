import {
  clockAt,
  MINUTE_MS,
  pauseClock,
  previousLength,
  readClock,
  readMinute,
  runClock,
  writeMinute,
} from '../src';

const HALVES = { periods: 2, minutes: 45 };
const ONE_PERIOD = { periods: 1, minutes: 10 };
const KICKED_OFF = { elapsed: 0, runningSince: 0 };

const timesAt = (clock, length, minutes) =>
  minutes.map(now =>
    writeMinute(readClock(clock, length, now * MINUTE_MS).time),
  );

test('the first minute is the 1st, and 33:20 is the 34th', () => {
  expect(timesAt(KICKED_OFF, null, [0, 0.99, 1, 33.33, 46, 129.9])).toEqual([
    '1',
    '1',
    '2',
    '34',
    '47',
    '130',
  ]);
});

test('past the end of a period the clock runs on as added time', () => {
  expect(timesAt(KICKED_OFF, HALVES, [44.99, 45, 47.5, 74.9])).toEqual([
    '45',
    '45+1',
    '45+3',
    '45+30',
  ]);
  expect(timesAt(KICKED_OFF, ONE_PERIOD, [9.5, 10.5])).toEqual(['10', '10+1']);
});

test('a pause in added time stays in the first half', () => {
  const paused = pauseClock(KICKED_OFF, HALVES, 46 * MINUTE_MS);
  const resumed = runClock(paused, HALVES, 50 * MINUTE_MS);
  expect(timesAt(resumed, HALVES, [51])).toEqual(['45+3']);
});

test.each([43, 48, 200])(
  'the second half starts at 45:00 after a first that ended at %i:00',
  ended => {
    const halfTime = {
      ...pauseClock(KICKED_OFF, HALVES, ended * MINUTE_MS),
      phase: 'halfTime',
    };
    const second = runClock(halfTime, HALVES, 300 * MINUTE_MS);
    expect(timesAt(second, HALVES, [300, 344.5, 347])).toEqual([
      '46',
      '90',
      '90+3',
    ]);
  },
);

test('a clock that was left running gives no minute, and starts afresh', () => {
  expect(timesAt(KICKED_OFF, HALVES, [75])).toEqual(['']);
  expect(timesAt(KICKED_OFF, null, [130])).toEqual(['']);
  const again = runClock(KICKED_OFF, null, 600 * MINUTE_MS);
  expect(timesAt(again, null, [602])).toEqual(['3']);
});

test('a time that is set says which half it is', () => {
  expect(
    ['20', '45+2', '45', '90+2'].map(typed => {
      const clock = clockAt(readMinute(typed), HALVES, null);
      const { phase, time } = readClock(clock, HALVES, 0);
      return [phase, writeMinute(time)];
    }),
  ).toEqual([
    ['firstHalf', '21'],
    ['firstHalf', '45+3'],
    ['lastPeriod', '46'],
    ['lastPeriod', '90+3'],
  ]);
});

test('a match takes its length from the latest earlier one that has one', () => {
  const [first, second, third, fourth] = [HALVES, ONE_PERIOD, null, HALVES].map(
    (length, day) => ({
      id: `match${day}`,
      kickoff: `2026-03-1${day}T10:00:00Z`,
      length,
    }),
  );
  expect(previousLength(third, [first, second, third, fourth])).toEqual(
    ONE_PERIOD,
  );
  expect(previousLength(third, [third, fourth])).toBeNull();
});
