import {
  archiveInstead,
  checkChampionship,
  checkTeam,
  nextVersion,
  sideOf,
  supersedes,
  type Written,
} from '@league/rules';
import difference from 'lodash-es/difference.js';
import type { Database } from '../database/tables';
import { enforce } from '../http/errors';
import { listRecords, storeRecord } from '../league/records';
import { listMatches } from '../league/sheets';
import {
  enforceAllowance,
  findReplaced,
  referTo,
  type Writer,
} from './context';

export const writeTeam = async (
  writer: Writer,
  record: Written<'teams'>,
): Promise<void> => {
  const { group } = writer;
  const stored = await findReplaced(writer, 'teams', record.id);
  if (!supersedes(record, stored)) {
    return;
  }
  await enforceAllowance(writer, { kind: 'teams', record }, stored);
  if (record.deleted) {
    const matches = await listRecords(group.transaction, 'matches', group.id);
    const hasMatches = matches.some(match => sideOf(match, record.id));
    enforce(checkTeam(record, { hasMatches }));
  }
  await storeRecord(group, 'teams', nextVersion(record, stored));
};

const hasHistory = async (
  database: Database,
  athleteId: string,
): Promise<boolean> => {
  const appearsIn = (kind: 'events' | 'attendance'): Promise<unknown> =>
    database
      .selectFrom(kind)
      .select('revision')
      .where('athleteId', '=', athleteId)
      .limit(1)
      .executeTakeFirst();
  return Boolean(
    (await appearsIn('events')) ?? (await appearsIn('attendance')),
  );
};

export const writeAthlete = async (
  writer: Writer,
  written: Written<'athletes'>,
): Promise<void> => {
  const { group } = writer;
  const stored = await findReplaced(writer, 'athletes', written.id);
  if (!supersedes(written, stored)) {
    return;
  }
  const record =
    written.deleted && (await hasHistory(group.transaction, written.id))
      ? archiveInstead(written)
      : written;
  await enforceAllowance(writer, { kind: 'athletes', record }, stored);
  await referTo(
    writer,
    'teams',
    difference([record.teamId], [stored?.teamId ?? null]),
  );
  await storeRecord(group, 'athletes', nextVersion(record, stored));
};

export const writeChampionship = async (
  writer: Writer,
  record: Written<'championships'>,
): Promise<void> => {
  const { group } = writer;
  const stored = await findReplaced(writer, 'championships', record.id);
  if (!supersedes(record, stored)) {
    return;
  }
  await enforceAllowance(writer, { kind: 'championships', record }, stored);
  const matches = await listMatches(group.transaction, group.id, {
    championshipId: record.id,
  });
  enforce(checkChampionship(record, { matches }));
  await referTo(
    writer,
    'teams',
    difference(record.teamIds, stored?.teamIds ?? []),
  );
  await storeRecord(group, 'championships', nextVersion(record, stored));
};
