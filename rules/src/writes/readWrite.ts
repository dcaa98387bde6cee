import { fieldsOf, KINDS, mapKinds } from '../kinds';
import type { RecordKind, Write } from '../records/types';
import { refuse, type Refusal } from '../refusal';

const invalid = (message: string): Refusal => refuse('invalid_input', message);

/** The fields that say which record a write is for, and when it was made. */
export const NAMING_FIELDS = mapKinds((kind): string[] => {
  const { key, parent } = KINDS[kind];
  return [...key, ...(parent ? [parent.field] : []), 'updatedAt'];
});

const FIELDS = mapKinds(kind => Object.entries(fieldsOf(kind)));

/** Reads a write as it was sent. A field that an edit leaves out stays out. */
export const readWrite = (
  kind: RecordKind,
  input: unknown,
): Write | Refusal => {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return invalid('Send the fields as a JSON object.');
  }
  const unmerged: readonly string[] = KINDS[kind].unmerged ?? [];
  const record: Record<string, unknown> = {};
  for (const [field, schema] of FIELDS[kind]) {
    const value: unknown = (input as Record<string, unknown>)[field];
    // What merges by a rule of its own, such as a match's status, cannot be cleared.
    const isLeftOut =
      value === undefined || (value === null && unmerged.includes(field));
    if (
      !isLeftOut ||
      KINDS[kind].replaces === 'whole' ||
      NAMING_FIELDS[kind].includes(field)
    ) {
      const { data, error } = schema.safeParse(value);
      if (error) {
        return invalid(error.issues[0]?.message ?? error.message);
      }
      record[field] = data;
    }
  }
  return { kind, record } as Write;
};

/** What creating a record cannot do without, and what to say when it is left out. */
const REQUIRED = mapKinds(kind =>
  FIELDS[kind].flatMap(([field, schema]) => {
    const message = schema.safeParse(undefined).error?.issues[0]?.message;
    return message ? [{ field, refusal: invalid(message) }] : [];
  }),
);

export const checkComplete = ({ kind, record }: Write): Refusal | null =>
  REQUIRED[kind].find(({ field }) => !(field in record))?.refusal ?? null;
