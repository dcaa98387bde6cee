import {
  deriveMatch,
  mapKinds,
  mergeRows,
  NO_ROWS,
  RECORD_KINDS,
  withDefaults,
  type Group,
  type SheetRows,
  type SyncReply,
} from '@league/rules';
import type { LocalDatabase } from '../database/localDatabase';
import {
  noRecords,
  type Bookmark,
  type PulledPage,
  type RecordLists,
  type SheetArrival,
} from '../database/rows';
import {
  findMatch,
  LedgerDraft,
  withLists,
  withoutGroups,
  type Ledger,
} from './ledger';

export interface Source {
  database: LocalDatabase;
  copy: Ledger;
  bookmark: Bookmark | null;
}

/** A page as this release reads it, whatever the release of the server or of its rows. */
export const readReply = (sent: SyncReply): SyncReply =>
  Object.assign(
    {
      ...sent,
      format: sent.format ?? 1,
      rewoundGroupIds: sent.rewoundGroupIds ?? [],
      unknownGroupIds: sent.unknownGroupIds ?? [],
    },
    mapKinds(kind => (sent[kind] ?? []).map(row => withDefaults(kind, row))),
  );

const countRecords = (reply: SyncReply): number =>
  RECORD_KINDS.reduce(
    (sum, kind) => sum + reply[kind].length,
    reply.memberships.length,
  );

const nextBookmark = (reply: SyncReply, last: Bookmark | null): Bookmark => ({
  cursor: reply.cursor,
  userId: reply.user.id,
  unknownGroupIds: reply.unknownGroupIds,
  format: reply.format,
  progress: reply.hasMore
    ? {
        received: (last?.progress?.received ?? 0) + countRecords(reply),
        remaining: reply.remaining,
      }
    : null,
});

/** The page's matches, events and marks by match, after what earlier pages left waiting. */
const gatherArrivals = (
  reply: SyncReply,
  held: readonly SheetArrival[],
): SheetArrival[] => {
  const arrivals = new Map(held.map(arrival => [arrival.matchId, arrival]));
  const of = (matchId: string, groupId: string): SheetArrival => {
    const arrival = arrivals.get(matchId) ?? {
      matchId,
      groupId,
      match: null,
      events: [],
      attendance: [],
    };
    arrivals.set(matchId, arrival);
    return arrival;
  };
  for (const match of reply.matches) {
    of(match.id, match.groupId).match = match;
  }
  for (const event of reply.events) {
    of(event.matchId, event.groupId).events.push(event);
  }
  for (const mark of reply.attendance) {
    of(mark.matchId, mark.groupId).attendance.push(mark);
  }
  return [...arrivals.values()];
};

const matchIdsIn = (reply: SyncReply): string[] => [
  ...new Set([
    ...reply.matches.map(match => match.id),
    ...[...reply.events, ...reply.attendance].map(row => row.matchId),
  ]),
];

/** Loaded sheets come from memory, so that rows which did not change keep their identity. */
const readStoredSheets = async (
  { database, copy }: Source,
  matchIds: readonly string[],
): Promise<ReadonlyMap<string, SheetRows>> => {
  const unloaded = matchIds.filter(id => !copy.sheets.has(id));
  const read = unloaded.length > 0 ? await database.readSheets(unloaded) : [];
  return new Map<string, SheetRows>([
    ...copy.sheets,
    ...read.map(sheet => [sheet.matchId, sheet] as const),
  ]);
};

/**
 * What to store of one page. A match and its events can come on different pages, so until the
 * last page a match is held back for as long as its events do not give the server's score.
 */
export const readPage = async (
  reply: SyncReply,
  source: Source,
  replacedGroupIds: string[],
): Promise<PulledPage> => {
  const { database, copy, bookmark } = source;
  const readable = new Set(reply.groupIds);
  const isReadable = ({ groupId }: { groupId: string }): boolean =>
    readable.has(groupId);

  const held = bookmark?.progress
    ? await database.readHeld(reply.hasMore ? matchIdsIn(reply) : undefined)
    : [];
  const heldIds = new Set(held.map(arrival => arrival.matchId));
  const isKept = ({ groupId }: { groupId: string }): boolean =>
    !replacedGroupIds.includes(groupId);
  const arrivals = gatherArrivals(reply, held.filter(isKept)).filter(
    isReadable,
  );
  const stored = await readStoredSheets(
    source,
    arrivals.map(arrival => arrival.matchId),
  );

  const records = noRecords();
  for (const kind of Object.keys(records) as (keyof RecordLists)[]) {
    if (kind !== 'groups' && kind !== 'matches') {
      Object.assign(records, { [kind]: reply[kind].filter(isReadable) });
    }
  }
  const page: PulledPage = {
    records: {
      ...records,
      groups: reply.groups.filter(
        (group): group is Group => !group.deleted && readable.has(group.id),
      ),
    },
    sheets: [],
    held: [],
    releasedMatchIds: [],
    lostGroupIds: reply.groups
      .filter(({ deleted }) => deleted)
      .map(({ id }) => id),
    replacedGroupIds,
    bookmark: nextBookmark(reply, bookmark),
  };

  for (const arrival of arrivals) {
    const { matchId, groupId } = arrival;
    const match = arrival.match ?? findMatch(copy, matchId);
    const rows = mergeRows(
      (isKept(arrival) && stored.get(matchId)) || NO_ROWS,
      arrival,
    );
    if (
      reply.hasMore &&
      (!match || deriveMatch({ match, ...rows }) !== match)
    ) {
      page.held.push(arrival);
      continue;
    }
    page.sheets.push({ matchId, groupId, ...rows });
    if (arrival.match) {
      page.records.matches.push(arrival.match);
    }
    if (heldIds.has(matchId)) {
      page.releasedMatchIds.push(matchId);
    }
  }
  return page;
};

/** The copy with the page in it. Sheets that are not loaded stay so. */
export const withPage = (copy: Ledger, page: PulledPage): Ledger => {
  const draft = new LedgerDraft(
    withoutGroups(copy, [...page.lostGroupIds, ...page.replacedGroupIds]),
  );
  for (const sheet of page.sheets) {
    draft.renew(sheet.matchId);
    if (copy.sheets.has(sheet.matchId)) {
      draft.putRows(sheet.matchId, sheet);
    }
  }
  return withLists(draft.ledger, page.records);
};

/** A poll that brings nothing is not written to the disk. */
export const bringsNothing = (
  reply: SyncReply,
  bookmark: Bookmark | null,
): boolean =>
  bookmark?.cursor === reply.cursor &&
  bookmark.format === reply.format &&
  !bookmark.progress &&
  !reply.hasMore &&
  countRecords(reply) === 0 &&
  bookmark.userId === reply.user.id;
