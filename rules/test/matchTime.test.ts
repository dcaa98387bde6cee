import {
  findPossibleDuplicates,
  readMinute,
  readReport,
  sentOffBefore,
  writeMinute,
} from '../src';
import { event } from './builders';

const report = events =>
  readReport({ homeTeamId: 'A', awayTeamId: 'B' }, events);
const at = (typed, type, who, fields = {}) =>
  event(type, who, { ...readMinute(typed), ...fields });

test('minutes as people type them', () => {
  const typed = ['0', '130', '', ' 45 + 2 ', "90'+3'", '07', '３４', '45+0'];
  expect(typed.map(text => writeMinute(readMinute(text)))).toEqual([
    '0',
    '130',
    '',
    '45+2',
    '90+3',
    '7',
    '34',
    '45',
  ]);
  expect(readMinute('45+3')).toEqual({ minute: 45, addedTime: 3 });
  for (const text of ['131', '-1', '−1', '4x', '4.5', '131+2', '45+']) {
    expect(readMinute(text).error).toMatch(/from 0 to 130/);
  }
  expect(readMinute('45+31').error).toMatch(/at most 30/);
});

test('added time comes after its minute and before the next', () => {
  const { timeline } = report([
    at('47', 'goal', 'B4'),
    at('46', 'foul', 'B4'),
    at('45+30', 'foul', 'B4'),
    at('45+3', 'goal', 'A9'),
    at('45', 'foul', 'B4'),
  ]);
  expect(timeline.map(entry => writeMinute(entry.event))).toEqual([
    '45',
    '45+3',
    '45+30',
    '46',
    '47',
  ]);
  expect(timeline.flatMap(entry => entry.score ?? [])).toEqual([
    { homeGoals: 1, awayGoals: 0 },
    { homeGoals: 1, awayGoals: 1 },
  ]);
});

test('the red comes with the yellow that was shown second', () => {
  const { timeline } = report([
    at('47', 'yellow', 'A5'),
    at('45+3', 'yellow', 'A5'),
  ]);
  expect(timeline.find(entry => entry.automatic).event.minute).toBe(47);
});

test('a red in the first half’s added time is before the second half', () => {
  const red = at('45+3', 'red', 'A5');
  expect(
    ['45+1', '45+4', '46'].map(typed =>
      sentOffBefore(at(typed, 'foul', 'A5'), report([red])),
    ),
  ).toEqual([null, red, red]);
});

test('two phones’ goals are alike by the time played, added time included', () => {
  const areAlike = (first, second) =>
    findPossibleDuplicates(
      report([
        at(first, 'goal', 'A9'),
        at(second, 'goal', 'A9', { deviceId: 'other' }),
      ]),
    ).length > 0;
  expect(areAlike('90+1', '90+8')).toBe(false);
  expect(areAlike('90+7', '90+8')).toBe(true);
  expect(areAlike('45+6', '51')).toBe(true);
});
