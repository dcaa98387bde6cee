import type { Award } from '../match/award';
import type { Refusal } from '../refusal';
import type {
  Athlete,
  Match,
  MatchEvent,
  Membership,
  RecordKind,
  StoredRecords,
  Team,
  User,
} from './types';

export interface SessionReply {
  token: string;
  user: User;
}

export interface InviteReply {
  membership: Membership;
  link: string;
  /** False when no mail server took the message, so the owner must pass the link on. */
  mailed: boolean;
}

export interface InvitePreview {
  groupName: string;
  ownerName: string;
}

/** One entry per write of `POST /writes {writes: Write[]}`, in the same order. */
export type WriteResult =
  { ok: true } | ({ ok: false; status: number } & Refusal);

export interface BatchReply {
  results: WriteResult[];
}

/** A group that was deleted, or that the caller has left or been removed from. */
export interface LostGroup {
  id: string;
  deleted: true;
}

type Pulled = { [K in Exclude<RecordKind, 'groups'>]: StoredRecords[K][] };

/** One page of `GET /sync`. A child can come on an earlier page than its parent. */
export interface SyncReply extends Pulled {
  groups: (StoredRecords['groups'] | LostGroup)[];
  memberships: Membership[];
  cursor: string;
  hasMore: boolean;
  /** About how many records the later pages hold. */
  remaining: number;
  /** Every group that the caller can still read. */
  groupIds: string[];
  /** Of those, the ones that have lost changes since the cursor. They start again with this page. */
  rewoundGroupIds: string[];
  /** Groups of the cursor that the server has lost, or does not know the caller to have joined. */
  unknownGroupIds: string[];
  user: User;
  serverTime: string;
  /** The server's `DATA_FORMAT`. */
  format: number;
}

export type PublicTeam = Pick<
  Team,
  'id' | 'name' | 'shortName' | 'color' | 'crestUrl'
>;

/** `name` is the one that `nameAthletes` gives. */
export type PublicAthlete = Pick<Athlete, 'id' | 'name' | 'number'>;

export type PublicEvent = Pick<
  MatchEvent,
  | 'id'
  | 'type'
  | 'teamId'
  | 'athleteId'
  | 'relatedEventId'
  | 'minute'
  | 'addedTime'
  | 'createdAt'
  | 'deleted'
> &
  Partial<Pick<MatchEvent, 'heldFor'>>;

/** All that a match link reveals. Youth teams use it, so it holds nothing personal. */
export interface SharedMatch {
  match: Pick<
    Match,
    | 'id'
    | 'homeTeamId'
    | 'awayTeamId'
    | 'kickoff'
    | 'venue'
    | 'status'
    | 'homeGoals'
    | 'awayGoals'
    | 'shareToken'
  > & {
    /** Only while it is the result, and so gives the goals. */
    award: Award | null;
  };
  championshipName: string;
  homeTeam: PublicTeam;
  awayTeam: PublicTeam;
  athletes: PublicAthlete[];
  events: PublicEvent[];
  showsFooter: boolean;
}
