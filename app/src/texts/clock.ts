import type { MatchLength } from '@league/rules';

const lengthOf = (length: MatchLength | null): string =>
  length
    ? `${length.periods === 2 ? '2 × ' : ''}${length.minutes} min`
    : 'No length';

export const clockTexts = {
  kickOff: 'Kick off',
  halfTime: 'Half-time',
  secondHalf: 'Second half',
  backToFirstHalf: 'Back to the first half',
  timeIsUp: 'Time is up',
  start: 'Start clock',
  pause: 'Pause clock',
  set: 'Set clock',
  setFrom: (time: string): string => `Set clock, now ${time}`,
  hint: 'Minutes played. The clock fills in the minute of each event.',
  shortcut: (minute: number): string => `${minute}:00`,
  clear: 'Stop using the clock',
  length: 'Length',
  matchLength: 'Match length',
  lengthOf,
  lengthButton: (length: MatchLength | null): string =>
    length ? `Match length, ${lengthOf(length)}` : 'Match length',
  lengthHint: 'The phone buzzes when a period’s time is up.',
  otherLength: 'Another length',
  periods: 'Periods',
  periodOptions: [
    { value: 1, label: 'One period' },
    { value: 2, label: 'Two halves' },
  ],
  periodMinutes: 'Minutes in a period',
  setLength: 'Set length',
};
