import {
  mayWrite,
  NO_ROWS,
  readWrite,
  RECORD_KINDS,
  recreate,
  recreateSheet,
  referencesOf,
  type Change,
  type Lookup,
  type Role,
  type SheetRows,
  type Write,
} from '@league/rules';
import mapValues from 'lodash-es/mapValues.js';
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

/** Naming a deleted team or athlete would bring it back, or be refused by a server that never had it. */
const withoutDeleted = (
  change: Change,
  { teams, athletes }: Ledger,
): Change => {
  const deleted: unknown[] = referencesOf(change.kind, change.record)
    .map(({ id }) => id)
    .filter(id => (teams.get(id) ?? athletes.get(id))?.deleted);
  const namesOne = (value: unknown): boolean =>
    deleted.includes(value) ||
    (value instanceof Object && Object.values(value).some(namesOne));
  const record = mapValues(change.record, (value: unknown) => {
    if (Array.isArray(value)) {
      return value.filter(each => !namesOne(each));
    }
    return namesOne(value) ? null : value;
  });
  return { ...change, record } as Change;
};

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
    const writes = recreate(withoutDeleted(change, mine), lookup);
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
    .flatMap(change => {
      const writes = writesFor(change).map(({ kind, record }) =>
        readWrite(kind, record),
      );
      // What is left of a deleted athlete cannot be created, and so cannot be edited either.
      return !lookup(change.kind, change.record) && 'code' in (writes[0] ?? {})
        ? []
        : writes.filter((write): write is Write => !('code' in write));
    });
};
