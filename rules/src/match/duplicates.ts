import type { MatchEvent } from '../records/types';
import { isLater } from '../time';
import { minutesPlayed } from './minute';
import type { MatchReport, TimelineEntry } from './report';

const NEAR_MINUTES = 3;

export interface PossibleDuplicate {
  original: MatchEvent;
  /** The one to remove, or to mark `notDuplicate`: the one that says less, else the later. */
  copy: MatchEvent;
}

type Entry = TimelineEntry<MatchEvent>;

const minutesApart = (a: MatchEvent, b: MatchEvent): number => {
  const first = minutesPlayed(a);
  const second = minutesPlayed(b);
  return first !== null && second !== null
    ? Math.abs(first - second)
    : Math.abs(Date.parse(a.createdAt) - Date.parse(b.createdAt)) / 60_000;
};

/** By phone where that is known: an event given back to a restored server gets a new author. */
export const recorderOf = (event: MatchEvent): string | null =>
  event.deviceId ?? event.authorId;

export const lookAlike = (a: MatchEvent, b: MatchEvent): boolean =>
  a.type === b.type &&
  a.teamId === b.teamId &&
  recorderOf(a) !== recorderOf(b) &&
  (a.athleteId === b.athleteId || !a.athleteId || !b.athleteId) &&
  minutesApart(a, b) <= NEAR_MINUTES;

const detail = ({ event, assist }: Entry): number =>
  Number(event.athleteId !== null) * 2 + Number(assist !== null);

const pair = (a: Entry, b: Entry): PossibleDuplicate => {
  const aIsCopy =
    detail(a) === detail(b)
      ? isLater(a.event.createdAt, b.event.createdAt)
      : detail(a) < detail(b);
  return aIsCopy
    ? { original: b.event, copy: a.event }
    : { original: a.event, copy: b.event };
};

/** Pairs of similar events from different recorders. Every phone finds the same pairs. */
export const findPossibleDuplicates = (
  report: MatchReport<MatchEvent>,
): PossibleDuplicate[] => {
  const unpaired: Entry[] = [];
  const pairs: PossibleDuplicate[] = [];
  for (const entry of report.timeline) {
    if (entry.automatic || entry.event.notDuplicate) {
      continue;
    }
    const twinIndex = unpaired.findIndex(other =>
      lookAlike(other.event, entry.event),
    );
    const [twin] = twinIndex < 0 ? [] : unpaired.splice(twinIndex, 1);
    if (twin) {
      pairs.push(pair(twin, entry));
    } else {
      unpaired.push(entry);
    }
  }
  return pairs;
};
