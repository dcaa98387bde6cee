import type {
  Group,
  Match,
  Membership,
  RecordKind,
  SheetRows,
  StoredRecords,
} from '../records/types';

type Answer<T> = T | Promise<T>;

/** What a group holds. */
export type ChildKind = Exclude<RecordKind, 'groups'>;

/**
 * All that a decision can ask. The server answers by SQL and the phone from its copy, both with
 * raw rows, deleted ones included: only the rules filter them.
 */
export interface Facts {
  /** In any group. `key` holds the kind's key fields. */
  find<K extends RecordKind>(
    kind: K,
    key: object,
  ): Answer<StoredRecords[K] | undefined>;
  inGroup<K extends Exclude<ChildKind, keyof SheetRows>>(
    kind: K,
    groupId: string,
  ): Answer<readonly StoredRecords[K][]>;
  /** Given a `day`, it may leave out those of other days. */
  matchesOf(championshipId: string, day?: string): Answer<readonly Match[]>;
  matchWithToken(shareToken: string): Answer<Match | undefined>;
  rowsOf(matchId: string): Answer<SheetRows>;
  /** Of another match than the one written to. A phone has them only while a screen holds them. */
  rowsInView(matchId: string): Answer<SheetRows>;
  /** Whether any event or mark names the athlete. */
  hasAppeared(athleteId: string): Answer<boolean>;
  groupsOf(ownerId: string): Answer<readonly Group[]>;
  membersOf(groupId: string): Answer<readonly Membership[]>;
  wasDeleted(groupId: string): Answer<boolean>;
}

/**
 * A rule that pauses for each fact. So one text serves the phone, which must answer within the
 * tap, and the server, which waits for its database.
 */
export type Deciding<T> = Generator<(facts: Facts) => unknown, T, unknown>;

export function* ask<T>(question: (facts: Facts) => Answer<T>): Deciding<T> {
  return (yield question) as T;
}

/** For facts that answer without a promise. */
export const answerAtOnce = <T>(deciding: Deciding<T>, facts: Facts): T => {
  let step = deciding.next();
  while (!step.done) {
    step = deciding.next(step.value(facts));
  }
  return step.value;
};

export const answer = async <T>(
  deciding: Deciding<T>,
  facts: Facts,
): Promise<T> => {
  let step = deciding.next();
  while (!step.done) {
    const fact = step.value(facts);
    step = deciding.next(fact instanceof Promise ? await fact : fact);
  }
  return step.value;
};
