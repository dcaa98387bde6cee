import {
  mayWrite,
  NO_ROWS,
  readWrite,
  RECORD_KINDS,
  recreate,
  recreateSheet,
  type Change,
  type Lookup,
  type Role,
  type SheetRows,
  type Write,
} from '@league/rules';
import type { ById, Ledger } from './ledger';
import { findStored } from './localFacts';

interface Loss {
  groupId: string;
  role: Role;
  /** What the phone had pulled, with every sheet of the group loaded. */
  mine: Ledger;
  /** What the server has now, likewise. */
  theirs: Ledger;
}

/** The writes that give a server what it has lost of a group, as far as the user may write it. */
export const giveBack = ({ groupId, role, mine, theirs }: Loss): Write[] => {
  const lookup: Lookup = (kind, key) => findStored(theirs, kind, key);
  const isOfGroup = (record: Change['record']): boolean =>
    ('groupId' in record ? record.groupId : record.id) === groupId;
  // Of a deleted championship, the server needs only what lets it be deleted there too.
  const isWanted = ({ kind, record }: Change): boolean =>
    !('championshipId' in record) ||
    !mine.championships.get(record.championshipId)?.deleted ||
    (kind === 'matches' && lookup(kind, record) !== undefined);

  const writesFor = (change: Change): Write[] => {
    const { kind, record } = change;
    if (kind === 'matches') {
      const isLive = !mine.championships.get(record.championshipId)?.deleted;
      const rows: SheetRows = (isLive && mine.sheets.get(record.id)) || NO_ROWS;
      return recreateSheet({ match: record, ...rows }, lookup);
    }
    const writes = recreate(change, lookup);
    if (mayWrite(role, kind, 'edit')) {
      return writes;
    }
    return mayWrite(role, kind, 'create') && !lookup(kind, record)
      ? writes.slice(0, 1)
      : [];
  };

  return RECORD_KINDS.flatMap((kind): Change[] => {
    if (kind === 'events' || kind === 'attendance') {
      return [];
    }
    const maps: Iterable<ById<Change['record']>> =
      kind === 'matches' ? mine.matches.values() : [mine[kind]];
    return [...maps]
      .flatMap(records => [...records.values()])
      .filter(isOfGroup)
      .map(record => ({ kind, record }) as Change);
  })
    .filter(isWanted)
    .flatMap(writesFor)
    .flatMap(({ kind, record }) => {
      // What is left of a deleted athlete cannot be written.
      const write = readWrite(kind, record);
      return 'code' in write ? [] : [write];
    });
};
