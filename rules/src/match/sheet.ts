import { startingPlaces } from '../matchDay/startingPlaces';
import type { Change, MatchSheet, SheetRows } from '../records/types';
import { NO_ACCESS, refuse, type Refusal } from '../refusal';
import { ask, type Deciding } from '../writes/facts';
import { pinLineUp, pinsLineUp, unpinLineUp, type Place } from './lineUp';
import { sideOf, type Sides } from './report';
import { deriveMatch } from './status';

export const NO_ROWS: SheetRows = { events: [], attendance: [] };

const replacing = <T>(
  rows: readonly T[],
  newer: readonly T[] | undefined,
  key: keyof T,
): readonly T[] => {
  if (!newer?.length) {
    return rows;
  }
  const unplaced = new Map(newer.map(row => [row[key], row]));
  const merged = rows.map(row => {
    const next = unplaced.get(row[key]);
    return next && unplaced.delete(row[key]) ? next : row;
  });
  return merged.concat([...unplaced.values()]);
};

/** Each of `newer` takes the place of its older version. */
export const mergeRows = (
  rows: SheetRows,
  newer: Partial<SheetRows>,
): SheetRows => ({
  events: replacing(rows.events, newer.events, 'id'),
  attendance: replacing(rows.attendance, newer.attendance, 'athleteId'),
});

export const isSheetRow = (change: Change): change is Change<keyof SheetRows> =>
  change.kind in NO_ROWS;

/** `decideWrite` has found the match before it calls on the kind of an event or a mark. */
export function* askSheet(matchId: string): Deciding<MatchSheet> {
  const match = yield* ask(facts => facts.find('matches', { id: matchId }));
  if (!match) {
    throw new Error('The match has gone during a write to it.');
  }
  return { match, ...(yield* ask(facts => facts.rowsOf(matchId))) };
}

/** Home and away may have swapped. */
export const hasSameTeams = (match: Sides, other: Sides): boolean =>
  Boolean(sideOf(match, other.homeTeamId) && sideOf(match, other.awayTeamId));

export const TEAMS_CHANGED = refuse(
  'teams_changed',
  "This match's teams were changed on another phone, so none of this report was published.",
);

/** Whether the match is still the one that an event or a mark was recorded in. */
export function* checkStillOpen(
  { match }: MatchSheet,
  shown: Sides | null | undefined,
): Deciding<Refusal | null> {
  const championship = yield* ask(facts =>
    facts.find('championships', { id: match.championshipId }),
  );
  if (!championship || championship.deleted) {
    return NO_ACCESS;
  }
  return shown && !hasSameTeams(match, shown) ? TEAMS_CHANGED : null;
}

/** An athlete whom the server never got is left out, so that the write still goes through. */
function* knownPlaces(
  places: readonly Place[],
  groupId: string,
): Deciding<Place[]> {
  const known: Place[] = [];
  for (const place of places) {
    const athlete = yield* ask(facts =>
      facts.find('athletes', { id: place.athleteId }),
    );
    if (athlete?.groupId === groupId) {
      known.push(place);
    }
  }
  return known;
}

/**
 * What follows from any change to a sheet: its score and status, and the line-up that starting
 * or finishing pins. The match is among the changes only if it differs from `before`.
 */
export function* settleSheet(
  before: MatchSheet['match'] | undefined,
  sheet: MatchSheet,
  lineUp: readonly Place[] | null | undefined,
): Deciding<Change[]> {
  let match = deriveMatch(sheet);
  let marks: SheetRows['attendance'] = [];
  if (match.status === 'scheduled') {
    marks = unpinLineUp(sheet);
    match = match.lineUpFixed ? { ...match, lineUpFixed: false } : match;
  } else if (pinsLineUp(before, match)) {
    marks = pinLineUp(
      sheet,
      lineUp
        ? yield* knownPlaces(lineUp, match.groupId)
        : yield* startingPlaces({ ...sheet, match }),
    );
    match = { ...match, lineUpFixed: match.declaredStatus === 'finished' };
  }
  return [
    ...(match === before ? [] : [{ kind: 'matches', record: match } as const]),
    ...marks.map(record => ({ kind: 'attendance', record }) as const),
  ];
}
