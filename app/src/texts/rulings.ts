import { dotted } from '@league/cards';
import type { Ban, Championship } from '@league/rules';
import type { Question } from './common';

const matches = (count: number): string =>
  count === 1 ? '1 match' : `${count} matches`;

export const awardTexts = {
  open: 'Award match',
  question: 'Who failed to show, or forfeits?',
  margin: 'Margin',
  smaller: 'Smaller margin',
  larger: 'Larger margin',
  confirm: (winner: string, goals: number): string =>
    `Award ${goals}–0 to ${winner}`,
  confirmBoth: 'Award a loss to both',
  choose: 'Choose a team first',
  eventsKept:
    'The report is kept. Its cards count, and its goals and assists count for nobody.',
  takeBack: 'Take back the award',
  recorded: (score: string): string =>
    `The recorded ${score} does not count, and its goals count for nobody.`,
  onceFinished: 'This holds once the match is finished again.',
};

export const adjustmentTexts = {
  title: 'Points adjustments',
  add: 'Adjust points',
  edit: 'Edit adjustment',
  direction: 'Adjustment',
  directions: { deduct: 'Deduct', add: 'Add' },
  points: 'Points',
  pointsError: (most: number): string =>
    `Enter a whole number of points, from 1 to ${most}.`,
  reason: 'Reason',
  reasonHint: 'Shown under the table and on its image.',
  remove: 'Remove adjustment',
  removeQuestion: {
    title: 'Remove this adjustment?',
    message: "The team's points change at once.",
    confirmLabel: 'Remove',
    danger: true,
  } satisfies Question,
  matches: 'Matches',
  noMatches: 'This team has no matches in the championship yet.',
};

export const suspensionTexts = {
  suspended: 'Suspended',
  oneCardAway: 'One card away',
  nobody: 'Nobody is suspended.',
  toServe: (count: number): string => `${matches(count)} to serve`,
  ofTeam: (team: string, names: readonly string[]): string =>
    `${team}: ${names.join(', ')}`,
  beforeEvent: (name: string, left: number, isAbsent: boolean): Question => ({
    title: `${name} is suspended`,
    message: `They have ${matches(left)} to serve. With an event here they have played, so this match is not one of them${isAbsent ? ', and their absence is removed' : ''}.`,
    confirmLabel: 'Record anyway',
  }),
  stillPresent: (name: string): string =>
    `${name} is suspended, and still ticked present. Did they play?`,
  didNotPlay: (name: string): string => `${name} did not play`,
  playedAnyway: (name: string): string =>
    `${name} played while suspended, so the ban is still to serve.`,
  ban: (name: string, ban: Ban): string =>
    dotted(
      `${name} is banned for ${matches(ban.matches)}`,
      ban.forRed && 'sent off',
      ban.forYellows && 'too many yellows',
    ),
};

export const tableRulesTexts = {
  tiebreak: 'Tiebreak',
  tiebreaks: {
    wins: 'Wins',
    goal_difference: 'Goal difference',
    head_to_head: 'Head-to-head',
  } satisfies Record<Championship['tiebreak'], string>,
  redBanMatches: {
    label: 'Matches for a red',
    hint: 'Suspends whoever is sent off.',
  },
  yellowsPerBan: {
    label: 'Yellows for a ban',
    hint: 'Suspends for one match.',
  },
  off: 'Off',
  oddPoints: (better: string, worse: string): Question => ({
    title: `A ${better.toLowerCase()} is worth less than a ${worse.toLowerCase()}`,
    message: 'Is that how this championship counts?',
    confirmLabel: 'Save anyway',
  }),
};
