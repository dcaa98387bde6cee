export const checkTexts = {
  title: 'Check result',
  section: 'Results to check',
  inReport:
    'Something that another phone recorded came in after this result was confirmed. Read the report, then confirm it again.',
  lateEvents: (events: readonly string[]): string =>
    `Came in late: ${events.join(', ')}`,
  confirmAgain: 'Confirm again',
  held: (event: string): string =>
    `${event} came in late and looks like one that was confirmed. It does not count unless you keep both.`,
  inTable: (matches: readonly string[]): string =>
    `Check result: ${matches.join(', ')}. Something came in after it was confirmed.`,
  beforeSharing:
    'Check result: something came in after it was confirmed. Open the report before you share it.',
};
