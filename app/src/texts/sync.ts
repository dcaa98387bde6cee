const changes = (count: number): string =>
  `${count} ${count === 1 ? 'change' : 'changes'}`;

export const withPending = (text: string, pending: number): string =>
  pending > 0 ? `${text} – ${changes(pending)} pending` : text;

export const notSent = (count: number): string =>
  `${changes(count)} ${count === 1 ? 'has' : 'have'} not been sent`;

const attention = (count: number): string =>
  `${changes(count)} ${count === 1 ? 'needs' : 'need'} attention`;

export const syncTexts = {
  unreachable:
    'The server cannot be reached. Check your connection and try again.',
  serverFault: 'The server could not do that. Try again in a moment.',
  notSaved:
    'That could not be saved on this phone, so it was taken back. Free some storage, restart the app and enter it again.',
  storageFault:
    'The data on this phone could not be read or changed. Free some storage and restart the app.',
  unavailable: 'This is no longer available. It may have been deleted.',
  offline: (pending: number): string => withPending('Offline', pending),
  expired: (pending: number): string => withPending('Sign in again', pending),
  attention,
  updateApp: 'Update the app to see everything. You can keep recording.',
  updateServer: (pending: number): string =>
    withPending('The server must be updated', pending),
  unknownGroup:
    'The server was restored and no longer has you in this group. Ask its owner to invite you again. What you recorded stays on this phone until then.',
  downloading: (progress: number): string =>
    `Downloading your history – ${Math.floor(progress * 100)}%`,
  queue: {
    title: 'Offline queue',
    send: 'Send now',
    state: (pending: number, refused: number): string =>
      [
        pending > 0 && `${changes(pending)} pending`,
        refused > 0 && attention(refused),
      ]
        .filter(Boolean)
        .join(', ') || 'No changes pending',
  },
  otherTab: {
    title: 'Open in another tab',
    message:
      'League Manager runs in one tab at a time, so that two cannot overwrite each other. Nothing was lost.',
    action: 'Use it here',
  },
  denied: {
    title: 'This browser cannot save',
    message:
      'Its storage is blocked or full, so what you record would be lost. Allow cookies and site data for this site, or use another browser.',
    action: 'Try again',
  },
};

export const attentionTexts = {
  title: 'Needs attention',
  intro:
    'The server refused these changes. They count nowhere until they go through.',
  empty: {
    title: 'Nothing needs attention',
    message:
      'A change that the server refuses waits here for you to retry or discard it.',
  },
  retry: 'Retry',
  retryAll: 'Retry all',
  discard: 'Discard',
  upgrade: 'See the tiers',
  placeReport: 'Put this report in place',
  placed: 'The report is in place, under the teams that played.',
  passed:
    'What it was refused for no longer stands in its way. Retry sends it.',
  refusedAgain: 'The server refused it again.',
  dependents: (count: number): string =>
    `${changes(count)} made after it ${count === 1 ? 'waits' : 'wait'} with it.`,
  confirmDiscard: (
    count: number,
  ): {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel: string;
  } => ({
    title: `Discard ${count === 1 ? 'this change' : changes(count)}?`,
    message: 'This cannot be undone.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
  }),
  kinds: {
    groups: 'Group',
    teams: 'Team',
    athletes: 'Athlete',
    championships: 'Championship',
    matches: 'Match',
    dayTeams: 'The day’s teams',
    adjustments: 'Points adjustment',
    photo: 'Photo',
  },
  present: 'Present',
  absent: 'Absent',
  offMatch: 'Taken off the match',
  removal: 'Removal',
  versus: (home: string, away: string): string => `${home} v ${away}`,
};
