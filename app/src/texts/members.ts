import type { InvitePreview, Role } from '@league/rules';
import { notSent } from './sync';

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Organizer',
  coorganizer: 'Co-organizer',
};

export const memberTexts = {
  you: (name: string): string => `${name} (you)`,
  someone: 'Invited person',
  invited: 'Invited',
  tapToResend: 'Tap to send again',
  email: 'Invite by e-mail',
  emailHint: "A co-organizer records and edits this group's matches.",
  send: 'Send invite',
  readOnly: "Only the group's owner can invite and remove members.",
  resend: (email: string) => ({
    title: 'Send the invite again?',
    message: `${email} gets a new link, and the earlier one stops working.`,
    confirmLabel: 'Send again',
  }),
  sent: {
    mailed: 'Invite sent',
    notMailed: 'Send this link yourself',
    mailedTo: (email: string): string =>
      `It is on its way to ${email}. You can also send the link in a message.`,
    notMailedTo: (email: string): string =>
      `The server could not send e-mail, so pass this link on to ${email}.`,
    once: 'The link works once, for whoever accepts it first.',
    share: 'Share link',
    copied: 'Link copied.',
    shareFailed: 'The link could not be shared. Copy it from here.',
  },
  removeLabel: (name: string): string => `Remove ${name}`,
  remove: (name: string) => ({
    title: `Remove ${name}?`,
    message:
      'They lose this group, with any changes that their phone has not sent yet. What they recorded stays.',
    confirmLabel: 'Remove',
  }),
  withdraw: (name: string) => ({
    title: 'Withdraw this invite?',
    message: `The link sent to ${name} stops working.`,
    confirmLabel: 'Withdraw',
  }),
  leave: {
    title: 'Leave this group?',
    message:
      'It is removed from your phone. What you recorded stays, and you need a new invite to come back.',
    confirmLabel: 'Leave',
  },
  leaveUnsent: (count: number) => ({
    title: notSent(count),
    message:
      'Whatever has not reached the server when you leave never counts in this group. Stay until it is sent.',
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Stay in the group',
  }),
  leaveUnknown: {
    title: 'Leave this group?',
    message:
      'It is removed from your phone, which may hold the last copy of what the server lost. To give that back, stay until you are invited again.',
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Stay in the group',
  },
  leaveLabel: 'Leave group',
};

export const inviteTexts = {
  header: 'Invite',
  title: ({ groupName }: InvitePreview): string => `Join ${groupName}`,
  message: ({ ownerName }: InvitePreview): string =>
    `${ownerName} invites you to record this group's matches as a co-organizer.`,
  joiningAs: (name: string): string => `You are signed in as ${name}.`,
  accept: 'Accept invite',
  signIn: 'Sign in to accept',
  signUp: 'Create an account',
  unavailable: 'Invite unavailable',
  retry: 'Try again',
};
