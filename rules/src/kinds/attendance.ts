import { checkAttendance } from '../checks/attendance';
import {
  askSheet,
  checkStillOpen,
  mergeRows,
  settleSheet,
} from '../match/sheet';
import { OF_MATCH, type Kind } from './kind';

export const attendance: Kind<'attendance'> = {
  noun: 'mark',
  key: ['matchId', 'athleteId'],
  parent: OF_MATCH,
  replaces: 'whole',
  coorganizerMay: 'edit',
  references: ({ athleteId }) => ({ athletes: [athleteId] }),
  *check({ write, next }) {
    const sheet = yield* askSheet(next.matchId);
    return (
      (yield* checkStillOpen(sheet, write.shown)) ??
      checkAttendance(next, sheet)
    );
  },
  *store({ next }) {
    const { match, ...rows } = yield* askSheet(next.matchId);
    const sheet = { match, ...mergeRows(rows, { attendance: [next] }) };
    return [
      { kind: 'attendance', record: next },
      ...(yield* settleSheet(match, sheet, null)),
    ];
  },
};
