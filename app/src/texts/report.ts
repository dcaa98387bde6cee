import {
  writeMinute,
  type EventType,
  type MatchTime,
  type Score,
} from '@league/rules';
import type { Question } from './common';

export const EVENT_NAMES: Record<EventType, string> = {
  goal: 'Goal',
  own_goal: 'Own goal',
  assist: 'Assist',
  save: 'Save',
  yellow: 'Yellow card',
  red: 'Red card',
  foul: 'Foul',
};

export const SHORT_EVENT_NAMES: Record<EventType, string> = {
  ...EVENT_NAMES,
  yellow: 'Yellow',
  red: 'Red',
};

export const scoreText = ({ homeGoals, awayGoals }: Score): string =>
  `${homeGoals}–${awayGoals}`;

export const minuteText = (time: MatchTime): string =>
  time.minute === null ? '' : `${writeMinute(time)}'`;

export const reportTexts = {
  title: 'Match report',
  readOnly: 'Read-only',
  edit: 'Edit',
  doneEditing: 'Done',
  share: 'Share result card',
  tabs: { events: 'Events', attendance: 'Attendance', table: 'Table' },
  scoreboard: 'Scoreboard',
  spokenScore: (home: string, away: string, score: Score): string =>
    `${home} ${score.homeGoals}, ${away} ${score.awayGoals}`,
  unknown: 'Unknown',
  asItStands: 'As it stands, if the match ended now',
  withThisResult: 'With this result',
  withoutThisMatch: 'This match is cancelled and does not count',
};

export const timelineTexts = {
  totals: 'Team totals',
  totalNames: {
    goal: 'Goals',
    assist: 'Assists',
    save: 'Saves',
    yellow: 'Yellow',
    red: 'Red',
    foul: 'Fouls',
  },
  spokenTotal: (name: string, home: string, away: string): string =>
    `${name}: ${home}, ${away}`,
  kickoff: (when: string): string => `Kickoff ${when}`,
  nothingYet: 'Nothing recorded yet',
  howToRecord: 'Tap what happened, then who did it.',
  assistBy: (name: string): string => `assist ${name}`,
  ownGoalFor: (team: string): string => `own goal for ${team}`,
  automaticRed: 'automatic red',
  plainLabels: { save: 'save', foul: 'foul', yellow: '', red: '' },
  enteredBy: (who: string): string => `entered by ${who}`,
  yourOtherPhone: 'your other phone',
  formerMember: 'a former member',
  duplicate: 'Possible duplicate',
  enteredTwice: (what: string): string =>
    `${what} may have been entered on two phones.`,
  removeOne: 'Remove one',
  keepBoth: 'Keep both',
};

export const entryTexts = {
  pad: 'Record an event',
  questions: {
    goal: 'Who scored?',
    own_goal: 'Own goal by?',
    save: 'Who saved?',
    yellow: 'Yellow for?',
    red: 'Red for?',
    foul: 'Who fouled?',
  },
  countsFor: (team: string): string => `counts for ${team}`,
  whose: (type: EventType): string =>
    `this ${SHORT_EVENT_NAMES[type].toLowerCase()} is theirs`,
  changesScore: 'changes the score',
  otherTeam: 'Other team',
  nowCountsFor: (team: string): string => `That goal now counts for ${team}.`,
  unknownFor: (team: string): string => `Unknown, ${team}`,
  addAthlete: 'Add athlete',
  emptySide: 'No athletes yet',
  states: {
    booked: 'booked',
    sentOff: 'sent off',
    absent: 'absent',
    suspended: 'suspended',
    scorer: 'scorer',
    refused: 'not allowed',
  },
  minute: 'Minute',
  minutePlaceholder: 'min',
  earlier: 'One minute earlier',
  later: 'One minute later',
  whichGoal: 'Assist for which goal?',
  noGoalYet: 'An assist belongs to a goal. Record the goal first.',
  whoAssisted: 'Who assisted?',
  offer: 'Assist?',
  noAssist: 'No assist',
  removeAssist: 'Remove assist',
  secondYellow: (name: string): string =>
    `Second yellow for ${name}: a red card was added.`,
  assistRemoved: (name: string): string =>
    `The assist by ${name} no longer fits this goal, so it was removed.`,
  afterRed: (name: string, red: MatchTime, time: MatchTime): Question => ({
    title: `${name} was sent off at ${minuteText(red)}`,
    message: `This event is at ${minuteText(time)}. Record it all the same?`,
    confirmLabel: 'Record it',
  }),
};

export const correctionTexts = {
  title: 'Change event',
  type: 'Type',
  athlete: 'Change athlete',
  changeAssist: 'Change assist',
  addAssist: 'Add assist',
  save: 'Save changes',
  remove: 'Remove',
  undo: 'Undo',
  redo: 'Redo',
  changed: (what: string): string => `Change to ${what}`,
  removed: (what: string): string => `Removal of ${what}`,
};

export const attendanceTexts = {
  present: (present: number, all: number): string =>
    `${present} of ${all} present`,
  absent: 'absent',
  guest: 'guest',
  namesake: (name: string): Question => ({
    title: `${name} is already in this group`,
    message: 'Add another athlete with the same name?',
    confirmLabel: 'Add another',
  }),
  marked: (name: string, present: boolean): string =>
    `${name} ${present ? 'present' : 'absent'}`,
  lineUps: 'Line-ups',
  editLineUps: 'Guests and sides',
  howToPlace: 'Tap a side to add someone, again to take them off.',
  search: 'Find or add by name',
  newAthlete: 'New athlete',
  playsFor: (name: string, team: string): string => `${name} plays for ${team}`,
  addTo: (name: string, team: string): string => `Add ${name} to ${team}`,
  takenOff: (name: string): string => `${name} taken off`,
  done: 'Done',
};

export const statusTexts = {
  finish: 'Finish match',
  finishQuestion: 'Finish with this result?',
  confirmFinish: 'Confirm result',
  finished: 'Match finished. The table is up to date.',
  duplicatesLeft: 'Some events may have been entered twice. Check them first.',
  scorer: (name: string, minute: string, type: EventType): string =>
    [name, minute, type === 'own_goal' && '(own goal)']
      .filter(Boolean)
      .join(' '),
  absent: (names: string): string => `Absent: ${names}`,
  reopened: 'Out of the table until you finish it again.',
  cancelled: 'This match is cancelled. Its events are kept but count nowhere.',
  finishAgain: 'Finish again?',
  finishAgainReason:
    'This match was reopened, so it is out of the table and the rankings.',
  leaveOpen: 'Leave it open',
  menu: 'Match options',
  editDetails: 'Edit match details',
  reopen: 'Reopen match',
  takeBackStart: 'Take back the start',
  cancel: 'Cancel match',
  restore: 'Restore match',
  replayQuestion: (home: string, away: string): Question => ({
    title: 'These teams have another match',
    message: `${home} and ${away} meet once in this round-robin. If you restore this match, both will count.`,
    confirmLabel: 'Restore it too',
    cancelLabel: 'Leave it cancelled',
  }),
  swapSides: 'Swap home and away',
  cancelQuestion: {
    title: 'Cancel this match?',
    message:
      'It leaves the table and the rankings, and its link stops working. You can restore it later.',
    confirmLabel: 'Cancel match',
    cancelLabel: 'Keep it',
    danger: true,
  },
};
