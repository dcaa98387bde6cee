export const platformTexts = {
  plainHttp:
    'At this http address the app cannot start without a connection. Open it before you leave this network, and keep the tab open: it records offline and syncs when you are back.',
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. What you recorded is safe.',
  },
  tryAgain: 'Try again',
  copyDetails: 'Copy the details',
  copied: 'Copied',
};
