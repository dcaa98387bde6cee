import {
  keyOf,
  nameAthletes,
  parentOf,
  referencesOf,
  type RecordKind,
} from '@league/rules';
import pick from 'lodash-es/pick.js';
import type { LastKnown, QueuedWrite } from '../database/rows';
import type { Ledger } from './ledger';
import { findStored } from './localFacts';

export const NAMING_FIELDS = ['name', 'homeTeamId', 'awayTeamId', 'kickoff'];

/**
 * The names in a lost group that queued writes refer to, so that their user can still pass the
 * report on. Nothing else of the group stays on the phone.
 */
export const namesToKeep = (
  queue: readonly QueuedWrite[],
  copy: Ledger,
  lostGroupId: string,
): LastKnown => {
  const kept: LastKnown = {};
  const athleteNames = nameAthletes(
    [...copy.athletes.values()].filter(each => each.groupId === lostGroupId),
  );
  const keepReferred = (kind: RecordKind, record: object): void =>
    [parentOf(kind, record), ...referencesOf(kind, record)].forEach(
      referred => referred && keep(referred.kind, referred.id),
    );
  const keep = (kind: RecordKind, id: string): void => {
    const record = kept[id] ? undefined : findStored(copy, kind, { id });
    if (record && ('groupId' in record ? record.groupId : id) === lostGroupId) {
      const name = athleteNames.get(id);
      kept[id] = { ...pick(record, NAMING_FIELDS), ...(name && { name }) };
      keepReferred(kind, record);
    }
  };
  for (const { kind, record } of queue) {
    if (kind === 'photo') {
      keep(record.kind, record.id);
    } else {
      keepReferred(kind, record);
      keep(kind, keyOf(kind, record));
    }
  }
  return kept;
};
