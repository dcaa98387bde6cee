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

/** A record as its writer sends it, after its schema has read it. */
export type Written<K extends RecordKind> = z.output<
  (typeof RECORD_SCHEMAS)[K]
>;

export type Write = {
  [K in RecordKind]: { kind: K; record: Written<K> };
}[RecordKind];

type Stored<K extends RecordKind, Owned = unknown> = Omit<
  Written<K>,
  'createdAt'
> & {
  createdAt: string;
} & Owned;

/** `tier` is the owner's. */
export type Group = Stored<'groups', { ownerId: string; tier: Tier }>;
export type Team = Stored<'teams'>;
export type Athlete = Stored<'athletes'>;
export type Championship = Stored<'championships'>;

/** `deleted` takes the athlete off the match without an absence. */
export type Attendance = Stored<'attendance', { groupId: string }>;
export type MatchEvent = Stored<
  'events',
  { groupId: string; authorId: string | null }
>;

export interface Match extends Omit<
  Stored<'matches'>,
  'lineUp' | 'statusAt' | 'deleted'
> {
  groupId: string;
  /** The status to show, which follows the events. */
  status: MatchStatus;
  /** The status that someone last set, at `statusAt`. */
  declaredStatus: MatchStatus;
  statusAt: string;
  /** After the first finish, attendance no longer follows the rosters. */
  lineUpFixed: boolean;
  homeGoals: number;
  awayGoals: number;
}

export interface StoredRecords {
  groups: Group;
  teams: Team;
  athletes: Athlete;
  championships: Championship;
  matches: Match;
  attendance: Attendance;
  events: MatchEvent;
}

export interface User {
  id: string;
  authId: string;
  email: string;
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
