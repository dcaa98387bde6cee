import {
  checkChampionship,
  checkMatch,
  checkMeeting,
  isReopened,
  deriveMatch,
  matchAsWritten,
  mergeMatch,
  shownStatus,
  writeTime,
} from '../src';
import { changed, event, finished, mark, sheet, tick } from './builders';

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

test('status and details merge apart, in either order', () => {
  const { match } = sheet();
  const finish = {
    ...matchAsWritten(match),
    status: 'finished',
    statusAt: tick(),
  };
  const move = changed(matchAsWritten(match), { venue: 'North pitch' });
  for (const writes of [
    [finish, move],
    [move, finish],
  ]) {
    const merged = writes.reduce(
      (stored, write) => mergeMatch(write, stored, 'group'),
      match,
    );
    expect(merged).toMatchObject({
      venue: 'North pitch',
      declaredStatus: 'finished',
    });
    expect(mergeMatch(finish, merged, 'group')).toBe(merged);
  }
});

test('deleting a match cancels it', () => {
  const { match } = finished();
  expect(
    mergeMatch(
      changed(matchAsWritten(match), { deleted: true }),
      match,
      'group',
    ).declaredStatus,
  ).toBe('cancelled');
});

test('a match needs two teams of its championship, and keeps them once it has events', () => {
  const { match: stored } = sheet();
  const championship = {
    id: 'season',
    teamIds: ['A', 'B', 'C'],
    deleted: false,
  };
  const code = (awayTeamId, hasEvents) =>
    checkMatch({ ...stored, awayTeamId }, { stored, championship, hasEvents })
      ?.code;
  expect([
    code('A'),
    code('D'),
    code('C', true),
    code('C', false),
    code('B', true),
  ]).toEqual([
    'same_team',
    'team_not_in_championship',
    'teams_locked',
    undefined,
    undefined,
  ]);
  expect(
    checkChampionship(
      { deleted: false, teamIds: ['A', 'C'] },
      { matches: [stored] },
    ).code,
  ).toBe('team_has_matches');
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
