import {
  joinKickoff,
  readClock,
  readDay,
} from '../../src/screens/Match/typedKickoff';

describe('a typed day', () => {
  test.each([
    '2027-03-04',
    '2027/3/4',
    '04/03/2027',
    '4/3/27',
    '4.3.2027',
    '04-03-27',
    '04032027',
    ' 4  mar 2027 ',
    '4 MARCH 2027',
    '4th of March, 2027',
    'March 4, 2027',
    'Thu 4 Mar 2027',
    'Thursday 4 March 2027',
    '０４／０３／２０２７',
  ])('%s is 4 March 2027', typed => {
    expect(readDay(typed)).toBe('2027-03-04');
  });

  test.each([
    ['29/02/2028', '2028-02-29'],
    ['4/3/09', '2009-03-04'],
    ['14/3', `${new Date().getFullYear()}-03-14`],
    ['14 sept', `${new Date().getFullYear()}-09-14`],
  ])('%s is %s', (typed, day) => {
    expect(readDay(typed)).toBe(day);
  });

  test.each([
    '',
    '14',
    '29/02/2027',
    '31/04/2027',
    '03/14/2027',
    '4/3/202',
    'soon',
  ])('"%s" is no day', typed => {
    expect(readDay(typed)).toBeUndefined();
  });
});

describe('a typed time', () => {
  test.each([
    ['19:30', '19:30'],
    ['1930', '19:30'],
    ['19.30', '19:30'],
    ['19h30', '19:30'],
    [' 19 30 ', '19:30'],
    ['7:30 PM', '19:30'],
    ['7.30p.m.', '19:30'],
    ['930', '09:30'],
    ['130', '01:30'],
    ['9', '09:00'],
    ['19', '19:00'],
    ['19h', '19:00'],
    ['0:00', '00:00'],
    ['12am', '00:00'],
    ['12 pm', '12:00'],
  ])('%s is %s', (typed, clock) => {
    expect(readClock(typed)).toBe(clock);
  });

  test.each(['', '24:00', '19:60', '19:3', '13pm', '0am', '-1', 'noon'])(
    '"%s" is no time',
    typed => {
      expect(readClock(typed)).toBeUndefined();
    },
  );
});

test('a changed kickoff keeps the offset of where it is played', () => {
  expect(joinKickoff('2027-01-02', '09:30', '2026-12-31T22:00:00-03:00')).toBe(
    '2027-01-02T09:30:00-03:00',
  );
});
