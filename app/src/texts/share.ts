export const shareTexts = {
  titles: {
    table: 'Share table',
    ranking: 'Share ranking',
    player: 'Player card',
    result: 'Result card',
  },
  imageOnly: 'Image only',
  linkOnly: 'Link only',
  asLink: 'Share as a link',
  whoSeesLink: 'Anyone with this link can see it:',
  notSynced:
    'The link will not work, or will show an older score, until this match has synced. The image is up to date.',
  cancelled: 'This match is cancelled, so it has no link.',
  outcomes: {
    downloaded: 'Image saved to your downloads.',
    copied: 'Link copied.',
    downloadedAndCopied: 'Image saved to your downloads, and link copied.',
  },
  failed: 'That could not be shared. Try again.',
  linkNeedsConnection:
    'Making a link needs a connection. You can share the image itself now.',
};

export const matchLinkTexts = {
  title: 'Shared match',
  unavailable: {
    title: 'Match unavailable',
    message:
      "It was cancelled or removed, or has not synced from the organizer's phone yet.",
  },
  notLoaded: 'Could not load the match',
  notRefreshed:
    'Could not refresh, so the score may be out of date. Trying again.',
  tryAgain: 'Try again',
  signIn: 'Sign in for the full report',
};

export const profileTexts = {
  title: 'Athlete profile',
  edit: 'Edit athlete',
  share: 'Share player card',
  career: 'Career',
  byYear: 'Year by year',
  year: 'Year',
  noMatches: 'Totals appear here after their first finished match.',
  number: (number: number): string => `No. ${number}`,
  born: (year: number): string => `Born ${year}`,
  columns: {
    played: 'M',
    scorers: 'G',
    assists: 'A',
    saves: 'S',
    yellow: 'YC',
    red: 'RC',
    fouls: 'F',
    ownGoals: 'OG',
    absences: 'Abs',
  },
};
