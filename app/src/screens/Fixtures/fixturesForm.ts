import { kickoffDay, type Match } from '@league/rules';
import dayjs from 'dayjs';
import findLast from 'lodash-es/findLast.js';
import range from 'lodash-es/range.js';
import { z } from 'zod';
import { typedNumber } from '../../components/Input/TextField';
import { fixtureTexts as texts } from '../../texts/fixtures';
import { kickoffForm, kickoffValues } from '../Match/kickoffForm';

const WEEK = 7;
const LONGEST_INTERVAL = 90;
const intervalError = texts.intervalError(LONGEST_INTERVAL);

export const fixturesForm = kickoffForm.extend({
  legs: z.literal([1, 2]),
  interval: typedNumber(
    z
      .number(intervalError)
      .min(1, intervalError)
      .max(LONGEST_INTERVAL, intervalError),
  ),
});

const daysAfter = (day: string, days: number): string =>
  dayjs(day).add(days, 'day').format('YYYY-MM-DD');

/** Counted in calendar days, so that a clock change moves no kickoff. */
export const roundDays = (
  { day, interval }: z.output<typeof fixturesForm>,
  rounds: number,
): string[] => range(rounds).map(round => daysAfter(day, round * interval));

/** Weekly, carrying on from the last match's weekday and time, and never starting in the past. */
export const fixturesValues = (
  inOrder: readonly Match[],
  today: string,
): z.input<typeof fixturesForm> => {
  const last = findLast(inOrder, match => match.status !== 'cancelled');
  let start = `${today}T10:00`;
  if (last) {
    const lastDay = kickoffDay(last.kickoff);
    const weeks = Math.ceil(dayjs(today).diff(lastDay, 'day') / WEEK);
    const day = daysAfter(lastDay, Math.max(weeks, 1) * WEEK);
    start = last.kickoff.replace(lastDay, day);
  }
  return { ...kickoffValues(start), legs: 1, interval: String(WEEK) };
};
