import {
  checkMeeting,
  isReopened,
  deriveMatch,
  shownStatus,
  writeTime,
} from '../src';
import { changed, event, finished, mark, sheet } from './builders';

test('an event starts a scheduled match, and undoing it goes back', () => {
  const goal = event('goal', 'A9');
  expect(shownStatus(sheet([goal]))).toBe('in_progress');
  expect(shownStatus(sheet([changed(goal, { deleted: true })]))).toBe(
    'scheduled',
  );
  expect(shownStatus(sheet([goal], { status: 'cancelled' }))).toBe('cancelled');
});

test('only a change made after the finish reopens a match', () => {
  const early = event('goal', 'A9');
  const done = finished();
  expect(deriveMatch({ ...done, events: [early] })).toMatchObject({
    status: 'finished',
    homeGoals: 1,
  });
  expect(
    isReopened(
      deriveMatch({ ...done, events: [changed(early, { deleted: true })] }),
    ),
  ).toBe(true);
  expect(shownStatus({ ...done, attendance: [mark('A3')] })).toBe(
    'in_progress',
  );
});

test('a slow clock still writes after everything seen', () => {
  expect(
    writeTime(Date.parse('2026-03-13T12:00:00Z'), [
      '2026-03-14T09:00:00-03:00',
    ]),
  ).toBe('2026-03-14T12:00:00.001Z');
});

test('a single round-robin allows one meeting, unless it was cancelled', () => {
  const { match } = sheet();
  const rematch = { ...match, id: 'rematch', homeTeamId: 'B', awayTeamId: 'A' };
  const single = { format: 'single_round_robin' };
  expect(checkMeeting(rematch, single, [match]).code).toBe('already_met');
  expect(checkMeeting(match, single, [match])).toBeNull();
  expect(
    checkMeeting(rematch, single, [{ ...match, status: 'cancelled' }]),
  ).toBeNull();
  expect(checkMeeting(rematch, { format: 'league' }, [match])).toBeNull();
});
