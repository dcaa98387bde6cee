import type { InvitePreview } from '@league/rules';
import type { Letter } from './mailer';

export const resetLetter = (
  to: string,
  code: string,
  minutes: number,
): Letter => ({
  to,
  subject: 'Your League Manager password reset code',
  text: [
    `Your code is ${code}`,
    `Enter it in the app within ${minutes} minutes to choose a new password.`,
    'If you did not ask for it, ignore this message: your password stays as it is.',
  ].join('\n\n'),
});

export const inviteLetter = (
  to: string,
  { ownerName, groupName }: InvitePreview,
  link: string,
): Letter => ({
  to,
  subject: `${ownerName} invites you to ${groupName}`,
  text: [
    `${ownerName} invites you to record the matches of ${groupName} in League Manager, as a co-organizer.`,
    `Open this link to join:\n${link}`,
    'The link works once, for whoever opens it first, so keep it to yourself.',
  ].join('\n\n'),
});
