import { dayText } from './matchList';
import { counted } from './setup';

export const fixtureTexts = {
  open: 'Add fixtures',
  legs: 'Each pair meets',
  once: 'Once',
  homeAndAway: 'Home and away',
  firstDate: 'First date',
  interval: 'Days between rounds',
  intervalError: (most: number): string =>
    `Enter a number of days from 1 to ${most}.`,
  span: (days: readonly string[]): string => {
    const [first = '', last = ''] = [days[0], days[days.length - 1]];
    return first === last
      ? `One round, on ${dayText(first)}.`
      : `${days.length} rounds, from ${dayText(first)} to ${dayText(last)}.`;
  },
  noneMissing: 'No pairing is missing.',
  tooMany: (count: number, most: number): string =>
    `That would be ${count} fixtures, and at most ${most} can be added at once.`,
  add: (count: number): string => `Add ${counted(count, 'fixture')}`,
  added: (count: number): string => `Added ${counted(count, 'fixture')}.`,
};
