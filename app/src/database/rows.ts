import type {
  Attendance,
  Match,
  MatchEvent,
  MatchSheet,
  Membership,
  RecordKind,
  Refusal,
  StoredRecords,
  Tier,
  Written,
} from '@league/rules';
import type { KeptPhoto } from '../device/types';

export type SheetRows = Omit<MatchSheet, 'match'>;

export type Records = Omit<StoredRecords, keyof SheetRows> & {
  memberships: Membership;
};

export type RecordLists = { [K in keyof Records]: Records[K][] };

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

/** Where the last pull stopped. */
export interface Bookmark {
  cursor: string;
  groupIds: string[];
  /** Set while later pages are still to come. */
  progress: { received: number; remaining: number } | null;
}

export interface PhotoUpload {
  kind: 'teams' | 'athletes';
  id: string;
  groupId: string;
  photo: KeptPhoto;
}

export type Operation =
  | { [K in RecordKind]: { op: K; payload: Written<K> } }[RecordKind]
  | { op: 'photo'; payload: PhotoUpload };

export interface Refused extends Refusal {
  state: 'refused';
  /** The owner's tier at the time. A write refused for a limit is sent again when it changes. */
  tier?: Tier;
}

/** An accepted write stays in the queue until a pull has brought the server's copy. */
export type Verdict = { state: 'waiting' | 'accepted' } | Refused;

export type PendingWrite = Operation & {
  id: string;
  position: number;
  attempts: number;
  createdAt: number;
  verdict: Verdict;
};

/** One page of a pull, stored whole or not at all. */
export interface PulledPage {
  records: RecordLists;
  sheets: StoredSheet[];
  held: SheetArrival[];
  releasedMatchIds: string[];
  lostGroupIds: string[];
  landedWriteIds: string[];
  bookmark: Bookmark;
}
