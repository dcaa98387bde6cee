import groupBy from 'lodash-es/groupBy.js';
import isEqual from 'lodash-es/isEqual.js';
import pick from 'lodash-es/pick.js';
import sortBy from 'lodash-es/sortBy.js';
import { fieldsOf, KINDS } from '../kinds';
import { confirmationOf } from '../match/confirmation';
import { currentMarks, isDefaultMark } from '../match/lineUp';
import { timeOfField } from '../records/merge';
import type {
  Change,
  Match,
  MatchEvent,
  MatchSheet,
  RecordKind,
  StoredRecords,
  Write,
} from '../records/types';
import { DEFAULT_TIME, isLater, shiftTime } from '../time';
import { editableFields } from './decideWrite';
import { NAMING_FIELDS } from './readWrite';

// Turns stored records back into the writes that made them, with their own times, so that giving
// them back to a server that lost them undoes nothing that it has taken since.

type AnyRecord = StoredRecords[RecordKind];

/** The server's version of a record, if it has one. */
export type Lookup = <K extends RecordKind>(
  kind: K,
  key: object,
) => StoredRecords[K] | undefined;

const written = (kind: RecordKind, record: object): Record<string, unknown> =>
  pick(record as Record<string, unknown>, Object.keys(fieldsOf(kind)));

/** One edit for each time at which a field changed that `theirs` has not heard of. */
const editsOf = (
  kind: RecordKind,
  mine: AnyRecord,
  theirs: AnyRecord,
): Write[] => {
  const fields = editableFields(kind, written(kind, mine));
  const newer = Object.keys(fields).filter(field =>
    isLater(timeOfField(mine, field), timeOfField(theirs, field)),
  );
  return Object.entries(groupBy(newer, field => timeOfField(mine, field))).map(
    ([updatedAt, names]) =>
      ({
        kind,
        record: {
          ...pick(mine, NAMING_FIELDS[kind]),
          ...pick(fields, names),
          updatedAt,
        },
      }) as Write,
  );
};

/** `first` goes into the write that creates the record. */
const recreateFields = (
  { kind, record }: Change,
  lookup: Lookup,
  first: object = {},
): Write[] => {
  const theirs = lookup(kind, record);
  const whole = { ...written(kind, record), ...first };
  if (KINDS[kind].replaces === 'whole') {
    return theirs && !isLater(record.updatedAt, theirs.updatedAt)
      ? []
      : [{ kind, record: whole } as Write];
  }
  if (theirs) {
    return editsOf(kind, record, theirs);
  }
  const updatedAt = timeOfField(record, 'rest');
  return [
    { kind, record: { ...whole, updatedAt } } as Write,
    ...editsOf(kind, record, { ...record, updatedAt, editedAt: null }),
  ];
};

/** What `lookup` lacks of a record that is no part of a sheet. */
export const recreate = (change: Change, lookup: Lookup): Write[] => {
  const { kind, record } = change;
  const theirs = lookup(kind, record);
  // Fields that a kind merges by a rule of its own carry their own times.
  const fields = KINDS[kind].unmerged ?? [];
  const differs =
    theirs && !isEqual(pick(record, fields), pick(theirs, fields));
  return [
    ...recreateFields(change, lookup),
    ...(differs
      ? [
          {
            kind,
            record: pick(record, [...NAMING_FIELDS[kind], ...fields]),
          } as Write,
        ]
      : []),
  ];
};

const statusWrites = (
  sheet: MatchSheet,
  theirs: Match | undefined,
  context: object,
): Write[] => {
  const {
    id,
    championshipId,
    declaredStatus,
    cancelledFrom,
    statusAt,
    needsCheck,
  } = sheet.match;
  const confirmed = confirmationOf(sheet);
  const write = (status: Match['status'], time: string): Write => ({
    kind: 'matches',
    record: {
      id,
      championshipId,
      updatedAt: time,
      status,
      ...context,
      // No report has an empty outcome, so the check is asked for again.
      confirmed: needsCheck ? { ...confirmed, outcome: '' } : confirmed,
    },
  });
  if (theirs && !isLater(statusAt, theirs.statusAt)) {
    return [];
  }
  return [
    ...(cancelledFrom && cancelledFrom !== 'scheduled'
      ? [write(cancelledFrom, shiftTime(statusAt, -1))]
      : []),
    write(declaredStatus, statusAt),
  ];
};

/** What `lookup` lacks of a match, in an order that the rules accept. */
export const recreateSheet = (sheet: MatchSheet, lookup: Lookup): Write[] => {
  const { match } = sheet;
  const { homeTeamId, awayTeamId } = match;
  const shown = { homeTeamId, awayTeamId, finished: false };
  const lineUp = currentMarks(sheet)
    .filter(isDefaultMark)
    .map(mark => pick(mark, ['athleteId', 'teamId']));
  const events = sortBy(sheet.events, [
    event => event.type === 'assist',
    event => Date.parse(event.createdAt),
  ]);
  const ofEvents = (keep: (event: MatchEvent) => boolean): Write[] =>
    events
      .filter(keep)
      .flatMap(record =>
        recreateFields({ kind: 'events', record }, lookup, { shown }),
      );
  const onTime = events.filter(event => !event.late);
  const [opening, ...others] = ofEvents(event => !event.deleted && !event.late);
  const isUnplayed =
    match.declaredStatus === 'cancelled' &&
    (match.cancelledFrom ?? 'scheduled') === 'scheduled';

  return [
    ...recreateFields({ kind: 'matches', record: match }, lookup, {
      status: isUnplayed ? 'cancelled' : 'scheduled',
      statusAt: DEFAULT_TIME,
    }).map(
      write => ({ ...write, record: { ...write.record, shown } }) as Write,
    ),
    ...ofEvents(event => event.deleted),
    ...currentMarks(sheet)
      .filter(mark => !isDefaultMark(mark))
      .flatMap(record =>
        recreateFields({ kind: 'attendance', record }, lookup, { shown }),
      ),
    ...(opening
      ? [{ ...opening, record: { ...opening.record, lineUp } } as Write]
      : []),
    ...others,
    ...statusWrites({ ...sheet, events: onTime }, lookup('matches', match), {
      shown,
      lineUp,
    }),
    // After the finish, as they first came, so that twins are held again.
    ...ofEvents(event => !event.deleted && event.late),
  ];
};
