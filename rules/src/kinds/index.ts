import mapValues from 'lodash-es/mapValues.js';
import type { z } from 'zod';
import { RECORD_SCHEMAS, UNSTORED_FIELDS } from '../records/schemas';
import type { RecordKind, Role, StoredRecords } from '../records/types';
import { adjustments } from './adjustments';
import { athletes } from './athletes';
import { attendance } from './attendance';
import { championships } from './championships';
import { dayTeams } from './dayTeams';
import { events } from './events';
import { groups } from './groups';
import type { Kind } from './kind';
import { matches } from './matches';
import { teams } from './teams';

export type { Writer } from './kind';

export const KINDS: { [K in RecordKind]: Kind<K> } = {
  groups,
  teams,
  athletes,
  championships,
  dayTeams,
  matches,
  attendance,
  events,
  adjustments,
};

/** Parents before children. */
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export const mapKinds = <T>(
  make: (kind: RecordKind) => T,
): Record<RecordKind, T> =>
  mapValues(RECORD_SCHEMAS, (_, kind) => make(kind as RecordKind));

export const fieldsOf = (kind: RecordKind): Record<string, z.ZodType> =>
  RECORD_SCHEMAS[kind].shape;

const valueOf = (record: object, field: string): string =>
  (record as Record<string, string>)[field] ?? '';

/** Unique within the kind. */
export const keyOf = (kind: RecordKind, record: object): string => {
  const { key } = KINDS[kind];
  return key.length === 1
    ? valueOf(record, key[0]!)
    : key.map(field => valueOf(record, field)).join('.');
};

export const parentOf = (
  kind: RecordKind,
  record: object,
): { kind: RecordKind; id: string } | null => {
  const { parent } = KINDS[kind];
  return parent && { kind: parent.kind, id: valueOf(record, parent.field) };
};

export const referencesOf = <K extends RecordKind>(
  kind: K,
  record: object,
): { kind: RecordKind; id: string }[] => {
  const references = KINDS[kind].references?.(record) ?? {};
  const found = [];
  for (const referred of Object.keys(references) as RecordKind[]) {
    for (const id of references[referred] ?? []) {
      if (id) {
        found.push({ kind: referred, id });
      }
    }
  }
  return found;
};

export const mayWrite = (
  role: Role | undefined,
  kind: RecordKind,
  action: 'create' | 'edit',
): boolean =>
  role === 'owner' ||
  (role === 'coorganizer' &&
    [action, 'edit'].includes(KINDS[kind].coorganizerMay));

const DEFAULTS = mapKinds((kind): [string, unknown][] => [
  ...Object.entries(fieldsOf(kind)).flatMap(([field, schema]) => {
    const { success, data } = schema.safeParse(undefined);
    return success && !UNSTORED_FIELDS[kind]?.includes(field)
      ? [[field, data] as [string, unknown]]
      : [];
  }),
  ...Object.entries(KINDS[kind].derived ?? {}),
]);

/** Fills in, in place, the fields that a row lacks because it is older than they are. */
export const withDefaults = <K extends RecordKind>(
  kind: K,
  row: object,
): StoredRecords[K] => {
  const fields = row as Record<string, unknown>;
  for (const [field, value] of DEFAULTS[kind]) {
    if (fields[field] === undefined) {
      fields[field] = value;
    }
  }
  return row as StoredRecords[K];
};
