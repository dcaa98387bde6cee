import type { MatchStatus, Tiebreak } from '@league/rules';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const commonTexts = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  share: 'Share',
  loading: 'Loading',
  archived: 'Archived',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  discardForm: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  missing: {
    header: 'Not available',
    title: 'This is not on your phone',
    message:
      'It was deleted, you no longer have access to it, or it has not synced yet.',
  },
};

export const STATUS_NAMES: Record<MatchStatus | 'reopened', string> = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  reopened: 'Reopened',
  finished: 'Finished',
  cancelled: 'Cancelled',
};

const TIEBREAK_NAMES: Record<Tiebreak, string> = {
  won: 'on wins',
  goalDifference: 'on goal difference',
  goalsFor: 'on goals scored',
  headToHead: 'on head-to-head points',
  name: 'by name, being level on everything else',
};

export const standingsTexts = {
  label: 'Standings',
  position: ['#', 'Position'],
  team: 'Team',
  columns: {
    played: ['P', 'Played'],
    won: ['W', 'Won'],
    drawn: ['D', 'Drawn'],
    lost: ['L', 'Lost'],
    goalsFor: ['GF', 'Goals for'],
    goalsAgainst: ['GA', 'Goals against'],
    goalDifference: ['GD', 'Goal difference'],
    points: ['Pts', 'Points'],
  },
  moved: (places: number): string =>
    `${places > 0 ? 'Up' : 'Down'} ${Math.abs(places)}`,
  tiebreaks: 'Level on points',
  ahead: (team: string, of: string, tiebreak: Tiebreak): string =>
    `${team} is above ${of} ${TIEBREAK_NAMES[tiebreak]}.`,
} as const;
