import type { Question } from './common';

export const dayTeamsTexts = {
  title: 'The day’s teams',
  open: 'Day’s teams',
  otherDay: 'Choose another day',
  shuffle: 'Shuffle',
  repeat: (day: string): string => `Same as ${day}`,
  out: 'Out',
  isOut: (name: string): string => `Out: ${name}`,
  goalkeeper: 'goalkeeper',
  count: (name: string, athletes: number): string => `${name} ${athletes}`,
  rest: (unplaced: number, out: number): string =>
    `${unplaced > 0 ? `${unplaced} to place, ` : ''}${out} out`,
  emptyTitle: 'Who is playing?',
  emptyMessage:
    'Paste the names from your group chat, then shuffle them into teams.',
  notDrawn: 'Draw the day’s teams',
};

export const nextTexts = {
  next: (pairing: string): string => `Next: ${pairing}`,
  pairing: (home: string, away: string): string => `${home} v ${away}`,
  whoStaysOn: 'A draw. Who stays on?',
  other: 'Other pairing',
  otherTitle: 'Who plays next?',
  otherHint: 'The clock starts when you choose.',
  fixture: (time: string): string => `Fixture at ${time}`,
  start: (pairing: string): string => `Start of ${pairing}`,
};

export const resultTexts = {
  title: 'Enter result',
  enterFor: (pairing: string): string => `Enter result: ${pairing}`,
  goalsOf: (team: string): string => `Goals of ${team}`,
  save: 'Save result',
  skip: 'Skip',
  hint: 'Goals are saved as Unknown. Name the scorers later, in the match report.',
  saved: 'Saved',
  alreadyRecorded:
    'This match is no longer unplayed. Open its report to change it.',
};

export const lineUpTexts = {
  nobodyYet: 'Nobody is in this match yet.',
  scoreAlone: 'This result has no line-up, so it gives nobody an appearance.',
  onlyThisMatch: 'For this match only',
  keepAllDay: (name: string, team: string): string =>
    `Keep ${name} in ${team} all day`,
  leftOut: (names: string): string =>
    `Left out after an absence today: ${names}. Put them back with Guests and sides.`,
  wasAbsent: (name: string): Question => ({
    title: `${name} is marked absent`,
    message:
      'Going on makes them present in this match, and removes the absence.',
    confirmLabel: 'Mark present',
  }),
  takeOffAbsent: (name: string): Question => ({
    title: `${name} is marked absent`,
    message: 'Taking them off this match removes the absence.',
    confirmLabel: 'Take off',
  }),
};
