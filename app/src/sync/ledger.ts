import {
  isSheetRow,
  keyOf,
  kickoffYear,
  mergeRows,
  NO_ROWS,
  type Match,
  type MatchSheet,
  type SheetRows,
  type Tier,
  type User,
  type Change,
} from '@league/rules';
import mapValues from 'lodash-es/mapValues.js';
import { noRecords, type RecordLists, type Records } from '../database/rows';

export type ById<T> = ReadonlyMap<string, T>;
type FlatKind = Exclude<keyof Records, 'matches'>;

/** One championship's matches of one year. */
export type Shelf = ById<Match>;

/**
 * A user's groups, each kind by its key, never changed in place. Matches are filed on shelves and
 * only some sheets are loaded, so that a change to one match copies nothing that grows with the years.
 */
export type Ledger = { [K in FlatKind]: ById<Records[K]> } & {
  matches: ById<Shelf>;
  sheets: ById<SheetRows>;
};

export const EMPTY_LEDGER: Ledger = {
  ...mapValues(noRecords(), () => new Map()),
  sheets: new Map(),
};

export const keeping = <T>(
  map: ById<T>,
  keep: (value: T, key: string) => boolean,
): ById<T> => new Map([...map].filter(([key, value]) => keep(value, key)));

const shelfKey = (championshipId: string, day: string): string =>
  `${championshipId}.${kickoffYear(day)}`;

const NO_MATCHES: Shelf = new Map();

/** The one that has the championship's matches of that day. */
export const shelfFor = (
  { matches }: Ledger,
  championshipId: string,
  day: string,
): Shelf => matches.get(shelfKey(championshipId, day)) ?? NO_MATCHES;

/** From the earliest year. */
export const shelvesOf = (
  { matches }: Ledger,
  championshipId: string,
): Shelf[] =>
  [...matches.keys()]
    .filter(key => key.startsWith(`${championshipId}.`))
    .sort()
    .map(key => matches.get(key) ?? NO_MATCHES);

export const matchesOn = (shelves: Iterable<Shelf>): Match[] =>
  [...shelves].flatMap(shelf => [...shelf.values()]);

export const findMatch = (
  { matches }: Pick<Ledger, 'matches'>,
  matchId: string,
): Match | undefined => {
  for (const shelf of matches.values()) {
    const match = shelf.get(matchId);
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

type Entry = Change | { kind: 'memberships'; record: Records['memberships'] };

/** Makes the next ledger, copying each map once however many of its records change. */
export class LedgerDraft {
  readonly ledger: Ledger;
  private readonly copies = new Set<unknown>();

  constructor(base: Ledger) {
    this.ledger = { ...base };
  }

  put(entry: Entry): void {
    const { ledger } = this;
    if (entry.kind === 'matches') {
      this.putMatch(entry.record);
    } else if (entry.kind !== 'memberships' && isSheetRow(entry)) {
      const { matchId } = entry.record;
      const rows = ledger.sheets.get(matchId) ?? NO_ROWS;
      this.putRows(matchId, mergeRows(rows, { [entry.kind]: [entry.record] }));
      this.renew(matchId);
    } else {
      const { kind, record } = entry;
      const key = kind === 'memberships' ? record.id : keyOf(kind, record);
      Object.assign(ledger, {
        [kind]: this.with<unknown>(ledger[kind], key, record),
      });
    }
  }

  putRows(matchId: string, { events, attendance }: SheetRows): void {
    const { ledger } = this;
    ledger.sheets = this.with(ledger.sheets, matchId, { events, attendance });
  }

  /** For a change to its sheet: what was read of a finished match is remembered by its identity. */
  renew(matchId: string): void {
    const match = findMatch(this.ledger, matchId);
    if (match?.status === 'finished') {
      this.putMatch({ ...match });
    }
  }

  private putMatch(match: Match): void {
    const { ledger } = this;
    const { id, championshipId, kickoff } = match;
    const key = shelfKey(championshipId, kickoff);
    const before = findMatch(ledger, id);
    const oldKey = before && shelfKey(before.championshipId, before.kickoff);
    if (oldKey && oldKey !== key) {
      const rest = new Map(ledger.matches.get(oldKey));
      rest.delete(id);
      ledger.matches = this.with(ledger.matches, oldKey, rest);
    }
    const shelf = this.with(ledger.matches.get(key), id, match);
    ledger.matches = this.with(ledger.matches, key, shelf);
  }

  private with<T>(map: ById<T> | undefined, key: string, value: T): ById<T> {
    const copy = this.copies.has(map) ? (map as Map<string, T>) : new Map(map);
    this.copies.add(copy);
    return copy.set(key, value);
  }
}

export const withSheets = (
  ledger: Ledger,
  sheets: readonly (SheetRows & { matchId: string })[],
): Ledger => {
  const draft = new LedgerDraft(ledger);
  sheets.forEach(sheet => draft.putRows(sheet.matchId, sheet));
  return draft.ledger;
};

export const withLists = (ledger: Ledger, lists: RecordLists): Ledger => {
  const draft = new LedgerDraft(ledger);
  for (const [kind, records] of Object.entries(lists)) {
    records.forEach(record => draft.put({ kind, record } as Entry));
  }
  return draft.ledger;
};

export const withoutGroups = (
  ledger: Ledger,
  groupIds: readonly string[],
): Ledger => {
  if (groupIds.length === 0) {
    return ledger;
  }
  const { matches, sheets, ...flat } = ledger;
  const stays = (
    record: Records[keyof Records] | { groupId: string },
  ): boolean =>
    !groupIds.includes('groupId' in record ? record.groupId : record.id);
  return {
    ...(mapValues(flat, (records: ById<Records[FlatKind]>) =>
      keeping(records, stays),
    ) as typeof flat),
    matches: keeping(matches, shelf => [...shelf.values()].every(stays)),
    sheets: new Map(
      [...sheets].map(([matchId, { events, attendance }]) => [
        matchId,
        { events: events.filter(stays), attendance: attendance.filter(stays) },
      ]),
    ),
  };
};
