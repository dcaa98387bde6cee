import {
  checkAttendance,
  checkEvent,
  deriveMatch,
  nextEventVersion,
  nextVersion,
  refuse,
  supersedes,
  type MatchSheet,
  type Written,
} from '@league/rules';
import { noAccess } from '../access/roles';
import { ApiError, enforce } from '../http/errors';
import { findRecord, storeRecord } from '../league/records';
import { loadSheet } from '../league/sheets';
import {
  enforceAllowance,
  findReplaced,
  referTo,
  type Writer,
} from './context';

const openSheet = async (
  { group }: Writer,
  matchId: string,
): Promise<MatchSheet> => {
  const { transaction } = group;
  const match = await findRecord(transaction, 'matches', matchId);
  const championship =
    match &&
    (await findRecord(transaction, 'championships', match.championshipId));
  if (!championship || championship.deleted) {
    throw noAccess();
  }
  return loadSheet(transaction, match);
};

const replacing = <T>(
  items: readonly T[],
  old: T | undefined,
  next: T,
): T[] => [...items.filter(item => item !== old), next];

/** The match goes out again only when its score or status has changed. */
const refreshMatch = async (
  { group }: Writer,
  sheet: MatchSheet,
): Promise<void> => {
  const match = deriveMatch(sheet);
  if (match !== sheet.match) {
    await storeRecord(group, 'matches', match);
  }
};

export const writeEvent = async (
  writer: Writer,
  record: Written<'events'>,
): Promise<void> => {
  const { group, userId } = writer;
  const sheet = await openSheet(writer, record.matchId);
  const stored = sheet.events.find(({ id }) => id === record.id);
  if (!stored && (await findReplaced(writer, 'events', record.id))) {
    throw new ApiError(
      422,
      refuse('event_moved', 'An event cannot move to another match.'),
    );
  }
  if (!supersedes(record, stored)) {
    return;
  }
  await enforceAllowance(writer, { kind: 'events', record }, stored);
  enforce(checkEvent(record, sheet));
  await referTo(writer, 'athletes', [record.athleteId]);

  const event = nextEventVersion(record, stored, {
    groupId: group.id,
    authorId: userId,
  });
  await storeRecord(group, 'events', event);
  await refreshMatch(writer, {
    ...sheet,
    events: replacing(sheet.events, stored, event),
  });
};

export const writeAttendance = async (
  writer: Writer,
  record: Written<'attendance'>,
): Promise<void> => {
  const { group } = writer;
  const sheet = await openSheet(writer, record.matchId);
  const stored = sheet.attendance.find(
    ({ athleteId }) => athleteId === record.athleteId,
  );
  if (!supersedes(record, stored)) {
    return;
  }
  await enforceAllowance(writer, { kind: 'attendance', record }, stored);
  enforce(checkAttendance(record, sheet));
  await referTo(writer, 'athletes', [record.athleteId]);

  const mark = { ...nextVersion(record, stored), groupId: group.id };
  await storeRecord(group, 'attendance', mark);
  await refreshMatch(writer, {
    ...sheet,
    attendance: replacing(sheet.attendance, stored, mark),
  });
};
