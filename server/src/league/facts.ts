import type {
  ChildKind,
  Facts,
  Group,
  Match,
  Membership,
  RecordKind,
  SheetRows,
  StoredRecords,
} from '@league/rules';
import type { Database } from '../database/tables';
import { listOwnedGroups, wasDeleted } from './groups';
import { listMemberships } from './memberships';
import { findByKey, listRecords } from './records';
import { findMatchByToken, hasAppeared, listMatches, loadRows } from './sheets';

export type Answer<T> = T | Promise<T>;

/** Answers each of a decision's questions with a query. */
export class StoredFacts implements Facts {
  constructor(protected readonly database: Database) {}

  find<K extends RecordKind>(
    kind: K,
    key: object,
  ): Answer<StoredRecords[K] | undefined> {
    return findByKey(this.database, kind, key);
  }

  rowsOf(matchId: string): Answer<SheetRows> {
    return loadRows(this.database, matchId);
  }

  rowsInView(matchId: string): Answer<SheetRows> {
    return this.rowsOf(matchId);
  }

  inGroup<K extends ChildKind>(
    kind: K,
    groupId: string,
  ): Promise<StoredRecords[K][]> {
    return listRecords(this.database, kind, groupId);
  }

  matchesOf(championshipId: string): Promise<Match[]> {
    return listMatches(this.database, championshipId);
  }

  matchWithToken(shareToken: string): Promise<Match | undefined> {
    return findMatchByToken(this.database, shareToken);
  }

  hasAppeared(athleteId: string): Promise<boolean> {
    return hasAppeared(this.database, athleteId);
  }

  groupsOf(ownerId: string): Promise<Group[]> {
    return listOwnedGroups(this.database, ownerId);
  }

  membersOf(groupId: string): Promise<Membership[]> {
    return listMemberships(this.database, groupId, 'owner');
  }

  wasDeleted(groupId: string): Promise<boolean> {
    return wasDeleted(this.database, groupId);
  }
}
