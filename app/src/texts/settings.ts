import { notSent } from './sync';

export const settingsTexts = {
  title: 'Settings',
  appleAccount: 'Signed in with Apple',
  noAddress: 'No e-mail address',
  unconfirmed: 'Needed to reset your password',
  signOut: 'Sign out',
  unsent: (count: number) => ({
    title: notSent(count),
    message:
      'Unsent changes stay on this phone only. Nobody else sees them until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
  }),
  switchAccount: (count: number, recorder: string) => ({
    title: notSent(count),
    message: `That is another account. Unsent changes stay on this phone only, and nobody else sees them until ${recorder} signs in here again.`,
    confirmLabel: 'Switch account anyway',
  }),
  deletion: {
    open: 'Delete account',
    title: 'Delete your account?',
    message:
      'This removes the groups you own for everyone, with all their teams, athletes, matches, photos and links. It cannot be undone. Your other phones erase their copy when they next connect.',
    field: 'Type DELETE to confirm',
    confirm: 'Delete',
    unanswered:
      'The server did not answer, so the account may or may not be deleted. If it is, this phone erases its copy as soon as it connects.',
  },
};
