import {
  deriveMatch,
  fixLineUp,
  mergeMatch,
  nextEventVersion,
  nextVersion,
  supersedes,
  type MatchSheet,
  type User,
  type Written,
} from '@league/rules';
import type { Operation, SheetRows } from '../database/rows';
import {
  findMatch,
  findSheet,
  mergeRows,
  withMatches,
  withRecords,
  withSheets,
  type ById,
  type Ledger,
} from './ledger';

interface Versioned {
  id: string;
  updatedAt: string;
  createdAt: string | null;
}

const withVersion = <T extends Versioned>(
  stored: ById<NoInfer<T> & { createdAt: string }>,
  write: T,
): ById<T & { createdAt: string }> =>
  supersedes(write, stored.get(write.id))
    ? withRecords(stored, [nextVersion(write, stored.get(write.id))])
    : stored;

const withSheet = (
  ledger: Ledger,
  sheet: MatchSheet,
  newer: Partial<SheetRows>,
): Ledger => {
  const rows = mergeRows(sheet, newer);
  const match = deriveMatch({ match: sheet.match, ...rows });
  return withSheets(
    match === findMatch(ledger, match.id)
      ? ledger
      : withMatches(ledger, [match]),
    [{ matchId: match.id, ...rows }],
  );
};

const applyMatch = (ledger: Ledger, write: Written<'matches'>): Ledger => {
  const championship = ledger.championships.get(write.championshipId);
  if (!championship) {
    return ledger;
  }
  const stored = findMatch(ledger, write.id);
  const merged = mergeMatch(write, stored, championship.groupId);
  const rows = ledger.sheets.get(write.id);
  if (!rows) {
    return withMatches(ledger, [merged]);
  }
  const { match, added } = fixLineUp(
    { match: merged, ...rows },
    write.lineUp ?? [],
  );
  return withSheet(ledger, { match, ...rows }, { attendance: added });
};

const applyMark = (ledger: Ledger, write: Written<'attendance'>): Ledger => {
  const sheet = findSheet(ledger, write.matchId);
  const stored = sheet?.attendance.find(
    mark => mark.athleteId === write.athleteId,
  );
  if (!sheet || !supersedes(write, stored)) {
    return ledger;
  }
  const { groupId } = sheet.match;
  return withSheet(ledger, sheet, {
    attendance: [{ ...nextVersion(write, stored), groupId }],
  });
};

const applyEvent = (
  ledger: Ledger,
  write: Written<'events'>,
  authorId: string,
): Ledger => {
  const sheet = findSheet(ledger, write.matchId);
  const stored = sheet?.events.find(event => event.id === write.id);
  if (!sheet || !supersedes(write, stored)) {
    return ledger;
  }
  const { groupId } = sheet.match;
  return withSheet(ledger, sheet, {
    events: [nextEventVersion(write, stored, { groupId, authorId })],
  });
};

/** The ledger as it will be once the server accepts the write. Applying it twice changes nothing. */
export const applyWrite = (
  ledger: Ledger,
  { op, payload }: Operation,
  author: Pick<User, 'id' | 'tier'>,
): Ledger => {
  switch (op) {
    case 'groups': {
      const { ownerId = author.id, tier = author.tier } =
        ledger.groups.get(payload.id) ?? {};
      const group = { ...payload, ownerId, tier };
      return { ...ledger, groups: withVersion(ledger.groups, group) };
    }
    case 'teams':
      return { ...ledger, teams: withVersion(ledger.teams, payload) };
    case 'athletes':
      return { ...ledger, athletes: withVersion(ledger.athletes, payload) };
    case 'championships':
      return {
        ...ledger,
        championships: withVersion(ledger.championships, payload),
      };
    case 'matches':
      return applyMatch(ledger, payload);
    case 'attendance':
      return applyMark(ledger, payload);
    case 'events':
      return applyEvent(ledger, payload, author.id);
    case 'photo':
      return ledger;
  }
};
