import {
  KINDS,
  type ChildKind,
  type Membership,
  type RecordKind,
  type Role,
  type User,
} from '@league/rules';
import type { Kysely } from 'kysely';
import memoize from 'lodash-es/memoize.js';
import union from 'lodash-es/union.js';

/** Neither database's boolean works on the other. */
type Flag = 0 | 1;

/** A row that phones pull. */
interface Synced {
  /** When the server accepted its last change, in microseconds. Unique within its group. */
  revision: number;
}

/** A record is kept as the JSON that phones receive; other columns are only for finding it. */
interface RecordRow extends Synced {
  groupId: string;
  body: string;
}

type Keyed = RecordRow & { id: string };

/** Times are ISO text where they are sent out, and milliseconds where they are compared. */
export interface Tables extends Record<ChildKind, RecordRow> {
  /** `authId` is unique; `email` is not, since an Apple account may share one. */
  users: Omit<User, 'emailUnconfirmed'> & {
    passwordHash: string | null;
    unconfirmed: Flag;
  };
  /** An ended session stays, so that its phone can learn of the account's deletion. */
  sessions: { tokenHash: string; userId: string; expiresAt: number };
  /** The sessions of deleted accounts. */
  deletedSessions: { tokenHash: string };
  mailedCodes: {
    userId: string;
    /** To reset the password, to confirm the address, or to take it from this account. */
    purpose: 'reset' | 'confirm' | 'claim';
    codeHash: string;
    expiresAt: number;
    tries: number;
  };
  resetLinks: { tokenHash: string; userId: string; expiresAt: number };
  /** Apple's refresh tokens. One whose account is gone waits to be revoked. */
  appleTokens: { token: string; userId: string | null };
  attempts: { key: string; count: number; lastAt: number };
  /** Empty but for the moment in which `/health` tries a write. */
  probes: { bytes: Buffer };
  groups: Synced & {
    id: string;
    ownerId: string;
    /** The highest revision of anything in the group. */
    lastRevision: number;
    lastCommit: string | null;
    body: string;
  };
  commits: { groupId: string; id: string };
  deletedGroups: { idHash: string };
  memberships: Synced & {
    id: string;
    groupId: string;
    userId: string | null;
    role: Role;
    status: Membership['status'];
    email: string | null;
    inviteHash: string | null;
    deleted: Flag;
  };
  /** A deleted athlete's body is a tombstone. The rest is withheld, in case they come back. */
  athletes: Keyed & { withheld: string | null };
  matches: Keyed & { championshipId: string; shareToken: string; year: number };
  attendance: RecordRow & { matchId: string; athleteId: string };
  events: Keyed & { matchId: string; athleteId: string | null };
  media: {
    name: string;
    userId: string;
    groupId: string | null;
    purpose: 'photo' | 'share';
    /** Whom a shared image names, joined by commas, and whether it has their photo. */
    athleteIds: string;
    showsPhoto: Flag;
    contentType: string;
    size: number;
    bytes: Buffer;
    createdAt: string;
  };
}

/** The database, or a transaction on it. Inside a transaction, use only the transaction. */
export type Database = Kysely<Tables>;

/** A record's key and its parent's id are columns, as its group's id always is. */
export const keyColumns = memoize((kind: RecordKind): readonly string[] => {
  const { key, parent } = KINDS[kind];
  return union(key, parent && parent.kind !== 'groups' ? [parent.field] : []);
});
