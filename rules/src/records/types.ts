import type { z } from 'zod';
import type {
  EVENT_TYPES,
  FORMATS,
  MATCH_STATUSES,
  MODALITIES,
  POSITIONS,
  RECORD_SCHEMAS,
} from './schemas';
import type { TIERS } from './accounts';

export type Modality = (typeof MODALITIES)[number];
export type Position = (typeof POSITIONS)[number];
export type Format = (typeof FORMATS)[number];
export type MatchStatus = (typeof MATCH_STATUSES)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type Tier = (typeof TIERS)[number];
export type Role = 'owner' | 'coorganizer';

export type RecordKind = keyof typeof RECORD_SCHEMAS;

/** A whole record as its writer sends it, after its schema has read it. */
export type Written<K extends RecordKind> = z.output<
  (typeof RECORD_SCHEMAS)[K]
>;

type Edits = {
  [K in RecordKind]: K extends 'events' | 'attendance'
    ? Written<K>
    : Partial<Written<K>> & { updatedAt: string };
};

/** What a write holds: an event or a mark whole, and of another kind the fields that change. */
export type Edit<K extends RecordKind> = Edits[K];

export type Write<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: { kind: K; record: Edit<K> };
}[Kind];

/** When each field last changed, with `rest` for those not named. Null while all are as old as `updatedAt`. */
export type FieldTimes = Readonly<Record<string, string>> | null;

type Stored<K extends RecordKind, Derived = unknown> = Omit<
  Written<K>,
  'createdAt' | 'shown' | 'lineUp' | 'confirmed' | 'ifMissing'
> & { createdAt: string; editedAt?: FieldTimes } & Derived;

type InGroup<K extends RecordKind> = Stored<K, { groupId: string }>;

/** `tier` is the owner's. */
export type Group = Stored<'groups', { ownerId: string; tier: Tier }>;
export type Team = InGroup<'teams'>;
export type Athlete = InGroup<'athletes'>;
export type Championship = InGroup<'championships'>;
export type Adjustment = InGroup<'adjustments'>;

export type DayPlace = Written<'dayTeams'>['places'][number] & { at: string };

export interface DayTeams extends InGroup<'dayTeams'> {
  places: DayPlace[];
}

/** `deleted` takes the athlete off the match without an absence. */
export type Attendance = InGroup<'attendance'>;

export interface MatchEvent extends InGroup<'events'> {
  authorId: string | null;
  /** Whoever confirmed the result had not seen it. */
  late: boolean;
  /** The confirmed event that this late one looks like. While set, it counts nowhere. */
  heldFor: string | null;
}

export interface Match extends Omit<
  InGroup<'matches'>,
  'statusAt' | 'deleted'
> {
  /** The status to show, which follows the events. */
  status: MatchStatus;
  /** The status that someone last set, at `statusAt`. */
  declaredStatus: MatchStatus;
  statusAt: string;
  /** While it is cancelled, the status that it showed before. */
  cancelledFrom: MatchStatus | null;
  /** The report is no longer the one that was confirmed. */
  needsCheck: boolean;
  /** After the first finish, attendance no longer follows the rosters. */
  lineUpFixed: boolean;
  homeGoals: number;
  awayGoals: number;
}

interface WithDerivedFields {
  groups: Group;
  dayTeams: DayTeams;
  matches: Match;
  events: MatchEvent;
}

export type StoredRecords = {
  [K in RecordKind]: K extends keyof WithDerivedFields
    ? WithDerivedFields[K]
    : InGroup<K>;
};

/** A record to store. */
export type Change<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: { kind: K; record: StoredRecords[K] };
}[Kind];

export interface User {
  id: string;
  authId: string;
  email: string;
  /** Set until the code that was mailed at sign-up is entered. */
  emailUnconfirmed?: true;
  displayName: string;
  tier: Tier;
  createdAt: string;
}

export interface Membership {
  id: string;
  groupId: string;
  /** Null until the invite is accepted. */
  userId: string | null;
  role: Role;
  status: 'invited' | 'active';
  displayName: string | null;
  /** The invited address. Only the group's owner receives it. */
  email: string | null;
  deleted: boolean;
}

/** A match with everything recorded in it, removed events and marks included. */
export interface MatchSheet {
  match: Match;
  events: readonly MatchEvent[];
  attendance: readonly Attendance[];
}

export type SheetRows = Omit<MatchSheet, 'match'>;
