import type {
  Athlete,
  Championship,
  Format,
  Modality,
  Position,
  RankingCategory,
} from '@league/rules';

type Wording = Record<'title' | 'message' | 'confirmLabel', string>;

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const MODALITY_NAMES: Record<Modality, string> = {
  field: 'Field',
  society: 'Society',
};

export const groupTexts = {
  title: 'Groups',
  settings: 'Settings',
  inProgress: 'In progress',
  allInProgress: (count: number): string => `Show all ${count} in progress`,
  nextToday: 'Next today',
  yours: 'Your groups',
  emptyTitle: 'Create your first group',
  emptyMessage:
    'A group holds the teams, athletes and championships of one league, school or weekly game.',
  add: 'New group',
  edit: 'Edit group',
  name: 'Name',
  nameExample: 'e.g. Sunday League',
  modality: 'Modality',
  modalityHint:
    'Field is full-pitch football. Society is small-sided football.',
  subtitle: (modality: Modality): string =>
    `${MODALITY_NAMES[modality]} football`,
  remove: 'Delete group',
  removeMessage:
    'Its teams, athletes, championships and matches are deleted for every member, and its match links stop working. This cannot be undone.',
  tabs: {
    championships: 'Championships',
    teams: 'Teams',
    athletes: 'Athletes',
    members: 'Members',
  },
  ownerAdds: "The group's owner adds them.",
};

export const editorTexts = {
  notSaved: (cause = 'Check the form.'): string => `Not saved yet. ${cause}`,
  addAnother: 'Add another',
  added: (name: string): string => `${name} was added.`,
  archive: 'Archive',
  restore: 'Restore from archive',
  remove: 'Delete',
  removeQuestion: (name: string): Wording => ({
    title: `Delete ${name}?`,
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
  }),
  staysArchived: (name: string): string =>
    `${name} is part of past matches, and stays in the archive.`,
  archiveTitle: (name: string): string => `Archive ${name} instead?`,
  archived: (name: string): string =>
    `${name} was archived. Past matches are unchanged.`,
  restored: (name: string): string => `${name} was restored.`,
};

export const teamTexts = {
  add: 'New team',
  edit: 'Edit team',
  emptyTitle: 'No teams yet',
  emptyMessage: 'Add the teams that play in this group.',
  size: (athletes: number): string => counted(athletes, 'athlete'),
  name: 'Name',
  shortName: 'Short name',
  shortNameHint: 'Up to 4 characters, shown on the badge.',
  color: 'Color',
  colorCode: 'Color code',
  // New teams take them in this order, so neighbours must be easy to tell apart.
  colors: {
    '#EF4444': 'Red',
    '#38BDF8': 'Sky blue',
    '#FACC15': 'Yellow',
    '#22C55E': 'Green',
    '#FFFFFF': 'White',
    '#2563EB': 'Blue',
    '#F97316': 'Orange',
    '#A78BFA': 'Violet',
    '#14532D': 'Dark green',
    '#F472B6': 'Pink',
    '#7F1D1D': 'Claret',
    '#000000': 'Black',
  },
  roster: 'Roster',
  emptyRoster: 'No athletes yet.',
  addAthletes: 'Add athletes',
  saveAndAddAthletes: 'Save and add athletes',
  namesake: (name: string): Wording => ({
    title: `There is already a team called ${name}`,
    message: 'Is this another team?',
    confirmLabel: 'Save anyway',
  }),
};

export const POSITION_NAMES: Record<Position, string> = {
  GK: 'Goalkeeper',
  DEF: 'Defender',
  MID: 'Midfielder',
  FWD: 'Forward',
};

export const athleteTexts = {
  add: 'New athlete',
  edit: 'Edit athlete',
  editNamed: (name: string): string => `Edit ${name}`,
  emptyTitle: 'No athletes yet',
  emptyMessage:
    'Add athletes to credit them with goals, assists and cards. A name is enough.',
  search: 'Search athletes',
  noResult: 'No athlete matches that search',
  noResultMessage: 'Try part of a name, a nickname or a team.',
  name: 'Name',
  nickname: 'Nickname',
  number: 'Shirt number',
  position: 'Position',
  noPosition: 'None',
  birthYear: 'Birth year',
  birthYearAhead: 'Birth year cannot be in the future.',
  optional: 'Optional',
  team: 'Team',
  noTeam: 'No team',
  hasHistory:
    'This athlete has been in a match, so they cannot be deleted. Archiving takes them off the roster and keeps their record.',
  numberTaken: ({ name, number }: Athlete): Wording => ({
    title: `${name} already has number ${number}`,
    message: 'Two team-mates with one number are easily mixed up in a match.',
    confirmLabel: 'Save anyway',
  }),
  namesake: (name: string): Wording => ({
    title: `There is already an athlete called ${name}`,
    message:
      'Goals and cards would be split between the two. Is this someone else?',
    confirmLabel: 'Save anyway',
  }),
};

export const FORMAT_NAMES: Record<Format, string> = {
  league: 'League',
  single_round_robin: 'Single round-robin',
};

export const championshipTexts = {
  add: 'New championship',
  edit: 'Edit championship',
  season: ({ year, seasonLabel }: Championship): string =>
    seasonLabel.includes(String(year))
      ? seasonLabel
      : `${seasonLabel} ${year}`.trim(),
  emptyTitle: 'No championships yet',
  emptyMessage: 'A championship holds the matches and table of one season.',
  needsTeamsTitle: (teams: number): string =>
    teams === 0 ? 'Start with the teams' : 'Add one more team',
  needsTeamsMessage:
    'With two teams you can create a championship and record its first match.',
  name: 'Name',
  year: 'Year',
  seasonLabel: 'Season label',
  seasonLabelExample: 'e.g. Spring',
  format: 'Format',
  formatHint:
    'In a league, teams meet any number of times. In a single round-robin, once.',
  points: {
    ptsWin: 'Win points',
    ptsDraw: 'Draw points',
    ptsLoss: 'Loss points',
  },
  pointsRequired: 'Enter the points, or 0.',
  tooFewTeams: 'A championship needs at least 2 teams.',
  tickAll: 'Choose all',
  tickNone: 'Choose none',
  teams: 'Participating teams',
  remove: 'Delete championship',
  tabs: { table: 'Table', matches: 'Matches', rankings: 'Rankings' },
  notCounted: 'Not in the table until finished',
  nothingPlayed: 'The table fills in as matches are finished.',
};

export const matchTexts = {
  add: 'New match',
  edit: 'Edit match',
  homeTeam: 'Home team',
  awayTeam: 'Away team',
  teamRequired: 'Choose a team.',
  date: 'Date',
  dateError: 'Enter a day that exists, day first, such as 14/03/2027.',
  dateOutOfRange: (min: number, max: number): string =>
    `The year must be from ${min} to ${max}.`,
  calendar: 'Open the calendar',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  time: 'Time',
  timeHint: 'The time where the match is played.',
  timeError: 'Enter a time such as 19:30, 1930 or 7:30 pm.',
  venue: 'Venue',
};

export const CATEGORY_NAMES: Record<RankingCategory, string> = {
  scorers: 'Scorers',
  assists: 'Assists',
  yellow: 'Yellow',
  red: 'Red',
  fouls: 'Fouls',
  absences: 'Absences',
  saves: 'Saves',
};

export const rankingTexts = {
  category: 'Category',
  scope: 'Scope',
  season: 'This season',
  wholeYear: 'Whole year',
  year: 'Year',
  emptyTitle: 'Nobody is ranked yet',
  emptyMessage: 'Rankings count finished matches only.',
};
