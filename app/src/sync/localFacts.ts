import {
  answerAtOnce,
  groupIdOf,
  keyOf,
  NO_ROWS,
  type Facts,
  type RecordKind,
  type Role,
  type SheetRows,
  type StoredRecords,
  type User,
  type Write,
  type Writer,
} from '@league/rules';
import once from 'lodash-es/once.js';
import {
  findMatch,
  matchesOn,
  ownerTier,
  shelfFor,
  shelvesOf,
  type ById,
  type Ledger,
} from './ledger';

const find = (ledger: Ledger, kind: RecordKind, key: object): unknown => {
  if (kind === 'matches') {
    return findMatch(ledger, keyOf(kind, key));
  }
  const { id, matchId, athleteId } = key as Record<string, string | undefined>;
  const rows = ledger.sheets.get(matchId ?? '') ?? NO_ROWS;
  if (kind === 'events') {
    return rows.events.find(event => event.id === id);
  }
  return kind === 'attendance'
    ? rows.attendance.find(mark => mark.athleteId === athleteId)
    : ledger[kind].get(keyOf(kind, key));
};

/** The version in the ledger, removed or not. */
export const findStored = <K extends RecordKind>(
  ledger: Ledger,
  kind: K,
  key: object,
): StoredRecords[K] | undefined =>
  find(ledger, kind, key) as StoredRecords[K] | undefined;

export const loadedRows = ({ sheets }: Ledger, matchId: string): SheetRows => {
  const rows = sheets.get(matchId);
  if (!rows) {
    throw new Error('This write needs its match open, or `loadAndSave`.');
  }
  return rows;
};

/** What the rules ask, answered from the ledger as it is at that moment. */
export const factsOf = (ledger: Ledger): Facts => {
  const allMatches = (): StoredRecords['matches'][] =>
    matchesOn(ledger.matches.values());
  // Read once for a whole season's fixtures, whose own tokens are fresh.
  const byToken = once(
    () => new Map(allMatches().map(match => [match.shareToken, match])),
  );
  const ofGroup = <T extends { groupId: string }>(
    records: Iterable<T>,
    groupId: string,
  ): T[] => [...records].filter(record => record.groupId === groupId);

  return {
    find: (kind, key) => findStored(ledger, kind, key),
    inGroup: (kind, groupId) =>
      ofGroup<StoredRecords[typeof kind]>(
        (kind === 'matches'
          ? allMatches()
          : (ledger[kind] as ById<unknown>).values()) as Iterable<
          StoredRecords[typeof kind]
        >,
        groupId,
      ),
    matchesOf: (id, day) =>
      matchesOn(day ? [shelfFor(ledger, id, day)] : shelvesOf(ledger, id)),
    matchWithToken: token => byToken().get(token),
    rowsOf: matchId => loadedRows(ledger, matchId),
    rowsInView: matchId => ledger.sheets.get(matchId) ?? NO_ROWS,
    hasAppeared: athleteId =>
      [...ledger.sheets.values()].some(({ events, attendance }) =>
        [...events, ...attendance].some(row => row.athleteId === athleteId),
      ),
    groupsOf: ownerId =>
      [...ledger.groups.values()].filter(group => group.ownerId === ownerId),
    membersOf: groupId => ofGroup(ledger.memberships.values(), groupId),
    wasDeleted: groupId => ledger.groups.get(groupId)?.deleted ?? false,
  };
};

export const groupOf = (ledger: Ledger, write: Write): string | undefined =>
  answerAtOnce(groupIdOf(write), factsOf(ledger));

/** Only groups that the user belongs to are on the phone. */
export const roleIn = (
  { groups }: Ledger,
  groupId: string,
  user: User,
): Role | undefined => {
  const group = groups.get(groupId);
  if (!group || group.deleted) {
    return undefined;
  }
  return group.ownerId === user.id ? 'owner' : 'coorganizer';
};

export const writerOf = (
  ledger: Ledger,
  write: Write,
  user: User,
): Writer | undefined => {
  const groupId = groupOf(ledger, write) ?? '';
  const group = ledger.groups.get(groupId);
  const role =
    write.kind === 'groups' && !group ? 'owner' : roleIn(ledger, groupId, user);
  return (
    role && {
      userId: user.id,
      role,
      groupId,
      ownerId: group?.ownerId ?? user.id,
      tier: ownerTier(ledger, groupId, user),
    }
  );
};
