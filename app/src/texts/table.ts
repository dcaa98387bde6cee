import type { Tiebreak } from '@league/rules';

const STEP_NAMES: Record<Tiebreak, string> = {
  won: 'wins',
  goalDifference: 'goal difference',
  goalsFor: 'goals scored',
  headToHead: 'head-to-head points',
  name: 'name',
};

export const standingsTexts = {
  label: 'Standings',
  position: ['#', 'Position'],
  team: 'Team',
  columns: {
    played: ['P', 'Played'],
    won: ['W', 'Won'],
    drawn: ['D', 'Drawn'],
    lost: ['L', 'Lost'],
    goalsFor: ['GF', 'Goals for'],
    goalsAgainst: ['GA', 'Goals against'],
    goalDifference: ['GD', 'Goal difference'],
    points: ['Pts', 'Points'],
  },
  moved: (places: number): string =>
    `${places > 0 ? 'Up' : 'Down'} ${Math.abs(places)}`,
  tiebreaks: 'Level on points',
  ahead: (team: string, of: string, step: Tiebreak): string =>
    step === 'name'
      ? `${team} is above ${of} by name, being level on everything else.`
      : `${team} is above ${of} on ${STEP_NAMES[step]}.`,
  order: (steps: readonly Tiebreak[]): string =>
    `Ties go by ${steps.map(step => STEP_NAMES[step]).join(', ')}, then name.`,
  opensTeam: "Opens the team's matches",
  leavesOut: (matches: number): string =>
    matches === 1
      ? 'One unfinished match is not counted.'
      : `${matches} unfinished matches are not counted.`,
  countedTwice: (pairs: readonly string[][]): string =>
    `Counted twice in this round-robin: ${pairs.map(names => names.join(' v ')).join(', ')}.`,
  cancelOne: 'Cancel one result of each pair',
} as const;
