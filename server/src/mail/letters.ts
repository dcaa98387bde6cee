import type { InvitePreview } from '@league/rules';
import { CODE_MINUTES } from '../accounts/codes';
import type { Letter } from './mailer';

const codeLetter = (
  to: string,
  subject: string,
  { code, use }: Record<'code' | 'use', string>,
  ...more: string[]
): Letter => ({
  to,
  subject,
  text: [
    `Your code is ${code}`,
    `Enter it in the app within ${CODE_MINUTES} minutes to ${use}.`,
    ...more,
  ].join('\n\n'),
});

export const resetLetter = (to: string, code: string, link: string): Letter =>
  codeLetter(
    to,
    'Your League Manager password reset code',
    { code, use: 'choose a new password' },
    `If the code is refused, open this link within two hours:\n${link}`,
    'If you did not ask for it, ignore this message: your password stays as it is.',
  );

/** Neither repeats anything that the person who signed up typed: the reader may be a stranger. */
export const ADDRESS_LETTERS = {
  confirm: (to: string, code: string): Letter =>
    codeLetter(
      to,
      'Confirm your address for League Manager',
      { code, use: 'confirm this address' },
      'If you did not sign up, ignore this message.',
    ),
  claim: (to: string, code: string): Letter =>
    codeLetter(
      to,
      'Your League Manager sign-up code',
      { code, use: 'start a new account with this address' },
      'An earlier account gave this address and never confirmed it. That account then loses the address.',
      'If you did not ask for it, ignore this message: nothing changes.',
    ),
};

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
    'The link works once, for whoever accepts it first, so keep it to yourself.',
  ].join('\n\n'),
});
