import {
  additionsOf,
  checkAttendance,
  checkChampionship,
  checkEvent,
  checkMatch,
  checkRole,
  checkTeam,
  hasEvents,
  RECORD_SCHEMAS,
  refuse,
  type RecordKind,
  type Refusal,
  type StoredRecords,
  type Write,
} from '@league/rules';
import type { Operation } from '../../database/rows';
import { findMatch, findSheet } from '../../sync/ledger';
import { groupIdOf } from '../../sync/queue';
import { syncTexts } from '../../texts/sync';
import type { StoreState } from '../createStore';
import { selectChampionship, selectRole } from '../selectors/setUp';
import { selectMatches, selectTeamHasMatches } from '../selectors/matches';
import { selectTierRefusal } from '../selectors/tiers';

export const UNAVAILABLE = refuse('unavailable', syncTexts.unavailable);

export const toOperation = ({ kind, record }: Write): Operation =>
  ({ op: kind, payload: record }) as Operation;

interface Key {
  id?: string;
  matchId?: string;
  athleteId?: string | null;
}

/** The version on screen, removed or not, that a write would replace. */
export const findStored = (
  { replica: { ledger } }: StoreState,
  kind: RecordKind,
  { id = '', matchId = '', athleteId }: Key,
): StoredRecords[RecordKind] | undefined => {
  const rows = ledger.sheets.get(matchId);
  switch (kind) {
    case 'events':
      return rows?.events.find(event => event.id === id);
    case 'attendance':
      return rows?.attendance.find(mark => mark.athleteId === athleteId);
    case 'matches':
      return findMatch(ledger, id);
    default:
      return ledger[kind].get(id);
  }
};

export const parseWrite = (
  kind: RecordKind,
  record: unknown,
): Write | Refusal => {
  const { data, error } = RECORD_SCHEMAS[kind].safeParse(record);
  return data
    ? ({ kind, record: data } as Write)
    : refuse('invalid_record', error.issues[0]?.message ?? error.message);
};

const checkRules = (
  state: StoreState,
  { kind, record }: Write,
): Refusal | null => {
  const { ledger } = state.replica;
  switch (kind) {
    case 'teams':
      return checkTeam(record, {
        hasMatches: selectTeamHasMatches(state, record.id),
      });
    case 'championships':
      return checkChampionship(record, {
        matches: selectMatches(state, record.id),
      });
    case 'matches': {
      const championship = ledger.championships.get(record.championshipId);
      const rows = ledger.sheets.get(record.id);
      return championship
        ? checkMatch(record, {
            stored: findMatch(ledger, record.id),
            championship,
            hasEvents: rows !== undefined && hasEvents(rows),
          })
        : UNAVAILABLE;
    }
    case 'attendance':
    case 'events': {
      const sheet = findSheet(ledger, record.matchId);
      if (!sheet || !selectChampionship(state, sheet.match.championshipId)) {
        return UNAVAILABLE;
      }
      return kind === 'events'
        ? checkEvent(record, sheet)
        : checkAttendance(record, sheet);
    }
    default:
      return null;
  }
};

/** The checks that the server will run, on what this phone knows. */
export const checkWrite = (state: StoreState, write: Write): Refusal | null => {
  const stored = findStored(state, write.kind, write.record);
  const groupId = groupIdOf(toOperation(write), state.replica.ledger) ?? '';
  const role =
    write.kind === 'groups' && !stored ? 'owner' : selectRole(state, groupId);
  if (!role) {
    return UNAVAILABLE;
  }
  return (
    checkRole(role, write.kind, !stored) ??
    checkRules(state, write) ??
    additionsOf(write, stored && { deleted: false, ...stored }, groupId)
      .map(addition => selectTierRefusal(state, addition))
      .find(refusal => refusal) ??
    null
  );
};
