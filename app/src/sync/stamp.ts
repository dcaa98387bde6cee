import {
  answerAtOnce,
  confirmationOf,
  startingPlaces,
  timesSeen,
  writeTime,
  type Match,
  type MatchSheet,
  type MatchStatus,
  type Place,
  type RECORD_SCHEMAS,
  type RecordKind,
  type Sides,
  type SheetRows,
  type Write,
} from '@league/rules';
import type { z } from 'zod';
import { findMatch, findSheet, type Ledger } from './ledger';
import { factsOf, findStored, loadedRows } from './localFacts';
import { matchIdOf } from './queue';

type Input<K extends RecordKind> = z.input<(typeof RECORD_SCHEMAS)[K]>;

type MayLeaveOut<T> = Partial<T> & {
  [K in keyof T as undefined extends T[K] ? never : K]: T[K];
};

type Stamped =
  'updatedAt' | 'createdAt' | 'deviceId' | 'statusAt' | 'shown' | 'confirmed';

/**
 * An event or a mark whole. Of another kind, a new record whole, or else its key, its parent's id
 * and what changed: never a stored record spread out, which would undo other phones' edits.
 */
export type Draft<K extends RecordKind> = K extends keyof SheetRows
  ? Omit<MayLeaveOut<Input<K>>, Stamped>
  : Omit<Partial<Input<K>>, Stamped> & { updatedAt?: never };

export type DraftWrite = {
  [K in RecordKind]: { kind: K; record: Draft<K> };
}[RecordKind];

export interface SaveOptions {
  /** Beats only the version on screen: it neither reopens a match nor wins over a correction. */
  justAfterStored?: boolean;
}

export interface Stamping extends SaveOptions {
  now: number;
  deviceId: string;
}

const shownOf = ({
  match: { homeTeamId, awayTeamId, declaredStatus },
}: MatchSheet): Sides & { finished: boolean } => ({
  homeTeamId,
  awayTeamId,
  finished: declaredStatus === 'finished',
});

/** The server's rosters may have changed by the time that the write reaches it. */
const lineUpOf = (ledger: Ledger, sheet: MatchSheet): Place[] =>
  answerAtOnce(startingPlaces(sheet), factsOf(ledger));

/** Starting, or taking a start back, is timed just after the status before it: any finish or cancellation beats it. */
const isKickOff = (match: Match, to: MatchStatus): boolean =>
  !match.lineUpFixed &&
  [match.declaredStatus, to].every(
    status => status === 'scheduled' || status === 'in_progress',
  );

const stampStatus = (
  ledger: Ledger,
  sheet: MatchSheet,
  status: MatchStatus,
  now: number,
): object => {
  const { match } = sheet;
  const statusAt = isKickOff(match, status)
    ? writeTime(0, [match.statusAt])
    : writeTime(now, timesSeen(sheet));
  const pins = status !== 'scheduled' && status !== 'cancelled';
  return {
    statusAt,
    shown: shownOf(sheet),
    ...(status === 'finished' && { confirmed: confirmationOf(sheet) }),
    ...(pins && !match.lineUpFixed && { lineUp: lineUpOf(ledger, sheet) }),
  };
};

/** Every time that the ledger has of a write's record and its match. */
export const timesSeenBy = (
  ledger: Ledger,
  write: Write | DraftWrite,
): string[] => {
  const sheet = findSheet(ledger, matchIdOf(write) ?? '');
  if (sheet) {
    return timesSeen(sheet);
  }
  const stored = findStored(ledger, write.kind, write.record);
  return stored ? [stored.updatedAt] : [];
};

/** The fields that `stamp` sets by the clock, and not just after another time. */
export const fieldsNow = (
  ledger: Ledger,
  { kind, record }: DraftWrite,
  { justAfterStored }: SaveOptions,
): string[] => {
  const match = kind === 'matches' && findMatch(ledger, record.id ?? '');
  return [
    ...(justAfterStored ? [] : ['updatedAt']),
    ...(match && record.status && !isKickOff(match, record.status)
      ? ['statusAt']
      : []),
  ];
};

/** The draft with its times, each later than all this phone has seen, and what its screen showed. */
export const stamp = (
  ledger: Ledger,
  draft: DraftWrite,
  { now, deviceId, justAfterStored }: Stamping,
): object => {
  const { kind, record } = draft;
  const stored = findStored(ledger, kind, record);
  const sheet = 'matchId' in record && findSheet(ledger, record.matchId);
  const updatedAt =
    justAfterStored && stored
      ? writeTime(0, [stored.updatedAt])
      : writeTime(now, timesSeenBy(ledger, draft));
  if (sheet) {
    const starts = kind === 'events' && sheet.match.status === 'scheduled';
    return {
      lineUp: starts ? lineUpOf(ledger, sheet) : null,
      ...record,
      updatedAt,
      createdAt: stored?.createdAt,
      deviceId,
      shown: shownOf(sheet),
    };
  }
  const match = kind === 'matches' && findMatch(ledger, record.id ?? '');
  if (match && record.status) {
    const {
      homeTeamId = match.homeTeamId,
      awayTeamId = match.awayTeamId,
      award = match.award,
    } = record;
    const edited = {
      match: { ...match, homeTeamId, awayTeamId, award } as Match,
      ...loadedRows(ledger, match.id),
    };
    return {
      ...stampStatus(ledger, edited, record.status, now),
      ...record,
      updatedAt,
    };
  }
  return { ...record, updatedAt };
};
