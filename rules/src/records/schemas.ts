import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  flag,
  hexColor,
  id,
  line,
  oneOf,
  optional,
  pictureUrl,
  requiredLine,
  shareToken,
  time,
  wholeNumber,
  withDefault,
} from './fields';

export const MODALITIES = ['field', 'society'] as const;
export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD'] as const;
export const FORMATS = ['league', 'single_round_robin'] as const;
export const TIEBREAKS = ['wins', 'goal_difference', 'head_to_head'] as const;
export const AWARDED_TO = ['home', 'away', 'neither'] as const;
export const MATCH_STATUSES = [
  'scheduled',
  'in_progress',
  'finished',
  'cancelled',
] as const;
export const EVENT_TYPES = [
  'goal',
  'own_goal',
  'assist',
  'save',
  'yellow',
  'red',
  'foul',
] as const;

const version = {
  updatedAt: time('updatedAt'),
  createdAt: optional(time('createdAt')),
  deleted: flag('deleted'),
};

/** For a record that another phone may create too: the first to arrive stands. It is not stored. */
const ifMissing = flag('ifMissing').optional();

const groupNameError = `Name must have ${LIMITS.groupName.min} to ${LIMITS.groupName.max} characters.`;

export const groupSchema = z.object({
  id: id('The id'),
  name: line('Name', LIMITS.groupName.max).min(
    LIMITS.groupName.min,
    groupNameError,
  ),
  modality: oneOf('Modality', MODALITIES),
  ...version,
});

export const teamSchema = z.object({
  id: id('The id'),
  groupId: id('The group id'),
  name: requiredLine('Name', LIMITS.name),
  shortName: requiredLine('Short name', LIMITS.shortName),
  color: hexColor,
  crestUrl: optional(pictureUrl('The crest')),
  archived: flag('archived'),
  ifMissing,
  ...version,
});

export const athleteSchema = z.object({
  id: id('The id'),
  groupId: id('The group id'),
  name: requiredLine('Name', LIMITS.name),
  nickname: optional(line('Nickname', LIMITS.nickname)),
  number: optional(wholeNumber('Shirt number', LIMITS.shirtNumber)),
  position: optional(oneOf('Position', POSITIONS)),
  birthYear: optional(wholeNumber('Birth year', LIMITS.year)),
  photoUrl: optional(pictureUrl('The photo')),
  teamId: optional(id('The team id')),
  archived: flag('archived'),
  ifMissing,
  ...version,
});

const { min: fewestTeams, max: mostTeams } = LIMITS.teamsPerChampionship;
const tooFewTeams = `Choose at least ${fewestTeams} teams.`;

export const championshipSchema = z.object({
  id: id('The id'),
  groupId: id('The group id'),
  name: requiredLine('Name', LIMITS.name),
  year: wholeNumber('Year', LIMITS.year),
  seasonLabel: withDefault(line('Season label', LIMITS.seasonLabel), ''),
  format: oneOf('Format', FORMATS),
  ptsWin: withDefault(wholeNumber('Points for a win', LIMITS.points), 3),
  ptsDraw: withDefault(wholeNumber('Points for a draw', LIMITS.points), 1),
  ptsLoss: withDefault(wholeNumber('Points for a loss', LIMITS.points), 0),
  tiebreak: withDefault(oneOf('Tiebreak', TIEBREAKS), 'wins'),
  /** With this and `yellowsPerBan` null, nobody is ever suspended. */
  redBanMatches: optional(wholeNumber('Matches for a red', LIMITS.banMatches)),
  yellowsPerBan: optional(
    wholeNumber('Yellows for a ban', LIMITS.yellowsPerBan),
  ),
  teamIds: z
    .array(id('A team id'), { error: tooFewTeams })
    .min(fewestTeams, tooFewTeams)
    .max(mostTeams, `A championship can have at most ${mostTeams} teams.`)
    .refine(
      ids => new Set(ids).size === ids.length,
      'A team can be in a championship only once.',
    ),
  ...version,
});

const dayPlaceSchema = z.object(
  {
    athleteId: id('The athlete id'),
    teamId: optional(id('The team id')),
    /** Without a team and not out, they wait for the draw. */
    out: flag('out'),
    /** The match whose absence no longer leaves them out. */
    backFrom: optional(id('The match id')),
    /** When this place was chosen, if that was before the write's `updatedAt`. */
    at: optional(time('at')),
  },
  'A place must be {athleteId, teamId}.',
);

export const dayTeamsSchema = z.object({
  championshipId: id('The championship id'),
  day: z.iso.date('The day must be a date such as 2027-03-14.'),
  places: z.array(dayPlaceSchema, 'places must be a list.'),
  updatedAt: version.updatedAt,
  createdAt: version.createdAt,
});

const placeSchema = z.object({
  athleteId: id('The athlete id'),
  teamId: id('The team id'),
});

const lineUpSchema = z
  .array(placeSchema)
  .max(
    LIMITS.athletesPerMatch,
    `A match can have at most ${LIMITS.athletesPerMatch} athletes.`,
  );

const sides = {
  homeTeamId: id('The home team id'),
  awayTeamId: id('The away team id'),
};

const eventIds = z.array(id('An event id')).max(LIMITS.eventsPerMatch);

/** What a write to a match says of the writer's screen. None of it is stored. */
const CONTEXT_FIELDS = {
  /** The match as the writer knew it. */
  shown: optional(
    z.object(
      { ...sides, finished: flag('finished') },
      'shown must be {homeTeamId, awayTeamId, finished}.',
    ),
  ),
  /** Who was present, with the write that starts or finishes the match. */
  lineUp: optional(lineUpSchema),
};

/** The report that a finish confirms. */
const confirmedSchema = z.object(
  { eventIds, heldIds: eventIds, outcome: z.string() },
  'confirmed must be {eventIds, heldIds, outcome}.',
);

const awardSchema = z.object(
  {
    to: oneOf("The award's side", AWARDED_TO),
    goals: wholeNumber('The margin', {
      min: 0,
      max: LIMITS.awardedGoals.max,
    }).default(LIMITS.awardedGoals.usual),
    /** What taking the award back restores. */
    statusBefore: oneOf('statusBefore', [
      ...MATCH_STATUSES,
      'reopened',
    ]).optional(),
  },
  'An award must be {to, goals}.',
);

const lengthSchema = z.object(
  {
    periods: wholeNumber('Periods', LIMITS.periods),
    minutes: wholeNumber('Minutes in a period', LIMITS.periodMinutes),
  },
  'A length must be {periods, minutes}.',
);

export const matchSchema = z.object({
  id: id('The id'),
  championshipId: id('The championship id'),
  ...sides,
  kickoff: time('Kickoff'),
  venue: optional(line('Venue', LIMITS.venue)),
  length: optional(lengthSchema),
  award: optional(awardSchema),
  status: withDefault(oneOf('Status', MATCH_STATUSES), 'scheduled'),
  statusAt: optional(time('statusAt')),
  shareToken,
  confirmed: optional(confirmedSchema),
  ifMissing,
  ...CONTEXT_FIELDS,
  ...version,
});

export const attendanceSchema = z.object({
  matchId: id('The match id'),
  ...placeSchema.shape,
  present: z.boolean({ error: 'present must be true or false.' }),
  shown: CONTEXT_FIELDS.shown,
  ...version,
});

export const eventSchema = z.object({
  id: id('The id'),
  matchId: id('The match id'),
  type: oneOf('The event type', EVENT_TYPES),
  teamId: id('The team id'),
  athleteId: optional(id('The athlete id')),
  relatedEventId: optional(id('The goal id')),
  minute: optional(wholeNumber('Minute', LIMITS.minute)),
  addedTime: optional(wholeNumber('Added time', LIMITS.addedTime)),
  /** The phone that entered it, which tells two recorders on one account apart. */
  deviceId: optional(id('The device id')),
  /** Someone looked at its lookalike from another recorder and kept both. */
  notDuplicate: flag('notDuplicate'),
  ...CONTEXT_FIELDS,
  ...version,
});

export const adjustmentSchema = z.object({
  id: id('The id'),
  championshipId: id('The championship id'),
  teamId: id('The team id'),
  points: wholeNumber('Points', LIMITS.adjustment),
  reason: requiredLine('Reason', LIMITS.reason),
  ...version,
});

/**
 * Rises with every release that adds a kind or a field. A phone that states a higher one than
 * before is sent everything again, and so gets what it had skipped.
 */
export const DATA_FORMAT = 2;

/** The one list of kinds, parents before children. Each key is also the record's route and its array in a sync reply. */
export const RECORD_SCHEMAS = {
  groups: groupSchema,
  teams: teamSchema,
  athletes: athleteSchema,
  championships: championshipSchema,
  dayTeams: dayTeamsSchema,
  matches: matchSchema,
  attendance: attendanceSchema,
  events: eventSchema,
  adjustments: adjustmentSchema,
} as const;

const CONTEXT = Object.keys(CONTEXT_FIELDS);

/** Fields that are read from a write and not kept. */
export const UNSTORED_FIELDS: {
  [K in keyof typeof RECORD_SCHEMAS]?: readonly string[];
} = {
  teams: ['ifMissing'],
  athletes: ['ifMissing'],
  matches: [...CONTEXT, 'confirmed', 'deleted', 'ifMissing'],
  attendance: CONTEXT,
  events: CONTEXT,
};
