import type { MatchStatus } from '@league/rules';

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

export const STATUS_NAMES: Record<
  MatchStatus | 'reopened' | 'awarded',
  string
> = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  reopened: 'Reopened',
  finished: 'Finished',
  awarded: 'Awarded',
  cancelled: 'Cancelled',
};
