export const FAULT_NAMES = {
  server: 'Server problem',
  serverFull: "The server's disk is full",
  storage: 'Cannot save on this phone. Free some storage and restart',
  unexpected: 'Sync failed with an error in the app',
};

export const troubleTexts = {
  retry: 'Try again',
  incomplete: (progress: number): string =>
    `History incomplete – ${Math.floor(progress * 100)}% downloaded`,
  notLoaded: {
    title: 'Your groups have not loaded',
    message:
      'This phone could not download them yet. Nothing is lost, and it keeps trying.',
  },
  unreadable: {
    title: 'Your data cannot be opened',
    message:
      "This device's storage is blocked, full or failing, so what you record could not be saved. Nothing was erased. Free some storage; in a browser, also allow site data and leave private browsing.",
  },
};
