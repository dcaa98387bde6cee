import { isLater } from '../time';
import type { FieldTimes } from './types';

interface Version {
  updatedAt: string;
  editedAt?: FieldTimes;
}

export const timeOfField = (
  { editedAt, updatedAt }: Version,
  field: string,
): string => editedAt?.[field] ?? editedAt?.rest ?? updatedAt;

/** The record as changed at `time`, with the times of its other fields kept. */
export const touched = <T extends Version>(
  stored: T,
  time: string,
  fields: readonly string[] = [],
): T => ({
  ...stored,
  updatedAt: isLater(time, stored.updatedAt) ? time : stored.updatedAt,
  editedAt: {
    rest: stored.updatedAt,
    ...stored.editedAt,
    ...Object.fromEntries(fields.map(field => [field, time])),
  },
});

/** Each field keeps its latest value; at equal times the stored one. Gives `stored` if none is newer. */
export const mergeFields = <T extends Version>(
  stored: T,
  fields: Readonly<Record<string, unknown>>,
  time: string,
): T => {
  const newer = Object.keys(fields).filter(field =>
    isLater(time, timeOfField(stored, field)),
  );
  return newer.length === 0
    ? stored
    : {
        ...touched(stored, time, newer),
        ...Object.fromEntries(newer.map(field => [field, fields[field]])),
      };
};

/** A team or athlete that matches refer to is archived in place of being deleted. */
export const archiveInstead = <
  T extends { deleted: boolean; archived: boolean },
>(
  record: T,
): T => ({ ...record, deleted: false, archived: true });
