import type { Match, MatchSheet, Tier, User } from '@league/rules';
import groupBy from 'lodash-es/groupBy.js';
import type { RecordLists, Records, SheetRows } from '../database/rows';

export type ById<T> = ReadonlyMap<string, T>;
export type SetUpKind = Exclude<keyof Records, 'matches'>;

/**
 * A user's groups, never changed in place. Matches are filed by championship and only some
 * sheets are loaded, so that a change to one match copies nothing that grows with the years.
 */
export type Ledger = { [K in SetUpKind]: ById<Records[K]> } & {
  matches: ById<ById<Match>>;
  sheets: ById<SheetRows>;
};

export const EMPTY_SHEET: SheetRows = { events: [], attendance: [] };

export const EMPTY_LEDGER: Ledger = {
  groups: new Map(),
  memberships: new Map(),
  teams: new Map(),
  athletes: new Map(),
  championships: new Map(),
  matches: new Map(),
  sheets: new Map(),
};

export const withEntries = <T>(
  map: ById<T> | undefined,
  entries: readonly (readonly [string, T])[],
): ById<T> => {
  if (map && entries.length === 0) {
    return map;
  }
  const copy = new Map(map);
  entries.forEach(([key, value]) => copy.set(key, value));
  return copy;
};

export const withRecords = <T extends { id: string }>(
  map: ById<T> | undefined,
  records: readonly T[],
): ById<T> =>
  withEntries(
    map,
    records.map(record => [record.id, record]),
  );

export const keeping = <T>(
  map: ById<T>,
  keep: (value: T, key: string) => boolean,
): ById<T> => new Map([...map].filter(([key, value]) => keep(value, key)));

export const findMatch = (
  { matches }: Pick<Ledger, 'matches'>,
  matchId: string,
): Match | undefined => {
  for (const ofChampionship of matches.values()) {
    const match = ofChampionship.get(matchId);
    if (match) {
      return match;
    }
  }
  return undefined;
};

/** Undefined unless the sheet is loaded. */
export const findSheet = (
  ledger: Ledger,
  matchId: string,
): MatchSheet | undefined => {
  const match = findMatch(ledger, matchId);
  const rows = ledger.sheets.get(matchId);
  return match && rows && { match, ...rows };
};

/** The tier that applies in a group. The user's own is known first, straight after a purchase. */
export const ownerTier = (
  { groups }: Pick<Ledger, 'groups'>,
  groupId: string | undefined,
  user: User,
): Tier => {
  const group = groups.get(groupId ?? '');
  return group && group.ownerId !== user.id ? group.tier : user.tier;
};

export const withMatches = (
  ledger: Ledger,
  matches: readonly Match[],
): Ledger => ({
  ...ledger,
  matches: withEntries(
    ledger.matches,
    Object.entries(groupBy(matches, match => match.championshipId)).map(
      ([id, changed]) => [id, withRecords(ledger.matches.get(id), changed)],
    ),
  ),
});

export const withSheets = (
  ledger: Ledger,
  sheets: readonly (SheetRows & { matchId: string })[],
): Ledger => ({
  ...ledger,
  sheets: withEntries(
    ledger.sheets,
    sheets.map(({ matchId, events, attendance }) => [
      matchId,
      { events, attendance },
    ]),
  ),
});

export const withLists = (ledger: Ledger, lists: RecordLists): Ledger => ({
  ...withMatches(ledger, lists.matches),
  groups: withRecords(ledger.groups, lists.groups),
  memberships: withRecords(ledger.memberships, lists.memberships),
  teams: withRecords(ledger.teams, lists.teams),
  athletes: withRecords(ledger.athletes, lists.athletes),
  championships: withRecords(ledger.championships, lists.championships),
});

export const withoutGroups = (
  ledger: Ledger,
  groupIds: readonly string[],
): Ledger => {
  if (groupIds.length === 0) {
    return ledger;
  }
  const stays = ({ groupId }: { groupId: string }): boolean =>
    !groupIds.includes(groupId);
  return {
    groups: keeping(ledger.groups, ({ id }) => stays({ groupId: id })),
    memberships: keeping(ledger.memberships, stays),
    teams: keeping(ledger.teams, stays),
    athletes: keeping(ledger.athletes, stays),
    championships: keeping(ledger.championships, stays),
    matches: keeping(ledger.matches, ofChampionship =>
      [...ofChampionship.values()].every(stays),
    ),
    sheets: new Map(
      [...ledger.sheets].map(([matchId, { events, attendance }]) => [
        matchId,
        { events: events.filter(stays), attendance: attendance.filter(stays) },
      ]),
    ),
  };
};

const replacing = <T>(
  rows: readonly T[],
  newer: readonly T[],
  keyOf: (row: T) => string,
): T[] => [
  ...new Map([...rows, ...newer].map(row => [keyOf(row), row])).values(),
];

/** Each of `newer` takes the place of its older version. */
export const mergeRows = (
  rows: SheetRows,
  newer: Partial<SheetRows>,
): SheetRows => ({
  events: newer.events?.length
    ? replacing(rows.events, newer.events, event => event.id)
    : rows.events,
  attendance: newer.attendance?.length
    ? replacing(rows.attendance, newer.attendance, mark => mark.athleteId)
    : rows.attendance,
});
