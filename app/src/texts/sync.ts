const changes = (count: number): string =>
  `${count} ${count === 1 ? 'change' : 'changes'}`;

const withPending = (text: string, pending: number): string =>
  pending > 0 ? `${text} – ${changes(pending)} pending` : text;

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
  attention: (count: number): string =>
    `${changes(count)} ${count === 1 ? 'needs' : 'need'} attention`,
  downloading: (progress: number): string =>
    `Downloading your history – ${Math.floor(progress * 100)}%`,
  queue: {
    title: 'Offline queue',
    empty: 'Everything is synced',
    sending: (pending: number): string => withPending('Sending', pending),
  },
  otherTab: {
    title: 'Open in another tab',
    message:
      'League Manager runs in one tab at a time, so that two cannot overwrite each other. Nothing was lost.',
    takeOver: 'Use it here',
  },
};
