import {
  mapKinds,
  NO_ROWS,
  type Attendance,
  type Match,
  type MatchEvent,
  type Membership,
  type Refusal,
  type SheetRows,
  type StoredRecords,
  type Tier,
  type Write,
} from '@league/rules';
import omit from 'lodash-es/omit.js';
import type { KeptPhoto } from '../device/types';

/** What is stored one record to a row: all but the rows of a match's sheet. */
export type Records = Omit<StoredRecords, keyof SheetRows> & {
  memberships: Membership;
};

export type RecordLists = { [K in keyof Records]: Records[K][] };

export const noRecords = (): RecordLists => ({
  ...omit(
    mapKinds(() => []),
    Object.keys(NO_ROWS) as (keyof SheetRows)[],
  ),
  memberships: [],
});

export interface StoredSheet extends SheetRows {
  matchId: string;
  groupId: string;
}

/** What a pull has brought of one match. */
export interface SheetArrival extends StoredSheet {
  match: Match | null;
  events: MatchEvent[];
  attendance: Attendance[];
}

/** By id: just enough of a record to name it. */
export type LastKnown = Record<
  string,
  Partial<
    Pick<Match, 'homeTeamId' | 'awayTeamId' | 'kickoff'> & { name: string }
  >
>;

/** Where the last pull stopped. */
export interface Bookmark {
  cursor: string;
  /** Whose pull it was. Format 1 stored none. */
  userId?: string;
  /** Groups that the server has lost the user's place in. */
  unknownGroupIds?: string[];
  /** The server's data format. Format 1 stored none. */
  format?: number;
  /** Set while later pages are still to come. */
  progress: { received: number; remaining: number } | null;
  /** What queued writes refer to in groups that were lost. */
  lastKnown?: LastKnown;
}

export interface PhotoUpload {
  kind: 'teams' | 'athletes';
  id: string;
  groupId: string;
  photo: KeptPhoto;
}

export type QueuedWrite = Write | { kind: 'photo'; record: PhotoUpload };

export interface Refused extends Refusal {
  state: 'refused';
  /** The owner's tier at the time. A write refused for a limit is sent again when it changes. */
  tier?: Tier;
}

/** An accepted write stays in the queue until a pull has brought the server's copy. */
export type Verdict = { state: 'waiting' | 'accepted' } | Refused;

export interface ClockReading {
  phoneTime: number;
  offset: number;
  heardAt: number;
  /** The least time that has passed since `heardAt`. */
  sinceHeard: number;
  ticks: number;
  /** Ticks compare only within one run of the app. */
  run: string;
}

/** How a write got its times, kept until it is first sent in case the clock proves wrong. */
export interface Timing {
  reading: ClockReading;
  /** Its fields that say "now". */
  fields: string[];
  /** The latest time that had been pulled of its record and match. */
  after: string;
}

export type PendingWrite = QueuedWrite & {
  id: string;
  position: number;
  attempts: number;
  createdAt: number;
  verdict: Verdict;
  timing?: Timing;
  /** It repeats what a restored server had lost. */
  givenBack?: boolean;
};

/** One page of a pull, stored whole or not at all. */
export interface PulledPage {
  records: RecordLists;
  sheets: StoredSheet[];
  held: SheetArrival[];
  releasedMatchIds: string[];
  /** Deleted, or the user is out of them. */
  lostGroupIds: string[];
  /** Of these, the page holds all that the server still has. */
  replacedGroupIds: string[];
  bookmark: Bookmark;
}
