import type { Write, WriteResult } from '@league/rules';
import { noAccess, requireRole } from '../access/roles';
import type { Database } from '../database/tables';
import { ApiError } from '../http/errors';
import { changeGroup } from '../league/groupLock';
import { findRecord } from '../league/records';
import type { Writer } from './context';
import { writeGroup } from './groupWrites';
import { writeMatch } from './matchWrites';
import { writeAttendance, writeEvent } from './reportWrites';
import { writeAthlete, writeChampionship, writeTeam } from './setupWrites';

type ChildWrite = Exclude<Write, { kind: 'groups' }>;

/** A write as read from a request: what its schema refused is already an error. */
export type ReadWrite = Write | ApiError;

const isChildWrite = (write: ReadWrite | undefined): write is ChildWrite =>
  write !== undefined && 'kind' in write && write.kind !== 'groups';

const groupIdOf = async (
  database: Database,
  { kind, record }: ChildWrite,
): Promise<string | undefined> => {
  switch (kind) {
    case 'matches':
      return (
        await findRecord(database, 'championships', record.championshipId)
      )?.groupId;
    case 'attendance':
    case 'events':
      return (await findRecord(database, 'matches', record.matchId))?.groupId;
    default:
      return record.groupId;
  }
};

const applyInGroup = (
  writer: Writer,
  { kind, record }: ChildWrite,
): Promise<void> => {
  switch (kind) {
    case 'teams':
      return writeTeam(writer, record);
    case 'athletes':
      return writeAthlete(writer, record);
    case 'championships':
      return writeChampionship(writer, record);
    case 'matches':
      return writeMatch(writer, record);
    case 'attendance':
      return writeAttendance(writer, record);
    case 'events':
      return writeEvent(writer, record);
  }
};

const accepted = (): WriteResult => ({ ok: true });

const refused = (error: unknown): WriteResult => {
  if (error instanceof ApiError) {
    return { ok: false, status: error.status, ...error.refusal };
  }
  throw error;
};

/** Applies `first`, and those straight after it that are for the same group, in one commit. */
const applyRun = async (
  database: Database,
  userId: string,
  first: ReadWrite,
  rest: readonly ReadWrite[],
): Promise<WriteResult[]> => {
  if (first instanceof ApiError) {
    throw first;
  }
  if (first.kind === 'groups') {
    return [await writeGroup(database, userId, first.record).then(accepted)];
  }
  const groupId = await groupIdOf(database, first);
  if (!groupId) {
    throw noAccess();
  }
  return changeGroup(database, groupId, async group => {
    const { transaction } = group;
    const role = await requireRole(transaction, groupId, userId);
    const apply = (write: ChildWrite): Promise<WriteResult> =>
      applyInGroup({ group, userId, role }, write).then(accepted, refused);

    const results = [await apply(first)];
    for (const write of rest) {
      if (
        !isChildWrite(write) ||
        (await groupIdOf(transaction, write)) !== groupId
      ) {
        break;
      }
      results.push(await apply(write));
    }
    return results;
  });
};

/** Applies writes in order. A refused one changes nothing and does not stop the rest. */
export const applyWrites = async (
  database: Database,
  userId: string,
  writes: readonly ReadWrite[],
): Promise<WriteResult[]> => {
  const results: WriteResult[] = [];
  for (const [index, write] of writes.entries()) {
    if (index === results.length) {
      const run = applyRun(database, userId, write, writes.slice(index + 1));
      results.push(...(await run.catch(error => [refused(error)])));
    }
  }
  return results;
};
