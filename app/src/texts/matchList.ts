import dayjs from 'dayjs';
import { matchTexts } from './setup';

export const dayText = (day: string): string =>
  dayjs(day).format('ddd D MMM YYYY');

export const matchListTexts = {
  add: matchTexts.add,
  emptyTitle: 'No matches yet',
  emptyMessage:
    'Add a match to record its goals and cards, now or after it was played.',
  sections: { fixtures: 'Fixtures', results: 'Results' },
  allFixtures: (count: number): string => `Show all ${count} fixtures`,
  dayTable: 'Day’s table',
  repeated: 'These teams meet twice. Cancel one of their matches.',
};
