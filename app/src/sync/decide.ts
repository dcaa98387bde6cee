import {
  answerAtOnce,
  decideWrite,
  NO_ROWS,
  readWrite,
  replayWrite,
  type Change,
  type Refusal,
  type User,
  type Write,
} from '@league/rules';
import type { QueuedWrite } from '../database/rows';
import { findMatch, LedgerDraft, type Ledger } from './ledger';
import { factsOf, writerOf } from './localFacts';
import { fieldsNow, stamp, type DraftWrite, type Stamping } from './stamp';

const putAll = (draft: LedgerDraft, changes: readonly Change[]): void => {
  for (const change of changes) {
    const isNewMatch =
      change.kind === 'matches' && !findMatch(draft.ledger, change.record.id);
    if (isNewMatch) {
      draft.putRows(change.record.id, NO_ROWS);
    }
    draft.put(change);
  }
};

export type TimedWrite = Write & { fieldsNow: string[] };

export interface Decided {
  writes: TimedWrite[];
  /** With the writes in it. */
  ledger: Ledger;
}

/** The server's verdict, on what this phone knows. Each write is decided as if those before it were saved. */
export const decideDrafts = (
  base: Ledger,
  drafts: readonly DraftWrite[],
  user: User,
  stamping: Stamping,
): Decided | Refusal => {
  const next = new LedgerDraft(base);
  const { ledger } = next;
  const facts = factsOf(ledger);
  const writes: TimedWrite[] = [];
  for (const draft of drafts) {
    const write = readWrite(draft.kind, stamp(ledger, draft, stamping));
    if ('code' in write) {
      return write;
    }
    const decision = answerAtOnce(
      decideWrite(write, writerOf(ledger, write, user)),
      facts,
    );
    if ('code' in decision) {
      return decision;
    }
    if (decision.length > 0) {
      writes.push({ ...write, fieldsNow: fieldsNow(ledger, draft, stamping) });
      putAll(next, decision);
    }
  }
  return { writes, ledger };
};

/** The ledger as it will be once the server accepts the writes. Replaying one twice changes nothing. */
export const replay = (
  base: Ledger,
  writes: readonly QueuedWrite[],
  user: User,
): Ledger => {
  const next = new LedgerDraft(base);
  const { ledger } = next;
  const facts = factsOf(ledger);
  for (const write of writes) {
    if (write.kind !== 'photo') {
      const writer = writerOf(ledger, write, user);
      putAll(next, answerAtOnce(replayWrite(write, writer), facts));
    }
  }
  return ledger;
};
