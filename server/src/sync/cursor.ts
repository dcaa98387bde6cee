import { refuse } from '@league/rules';
import attempt from 'lodash-es/attempt.js';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import { revisionAt } from '../league/groupLock';

const count = z.int().nonnegative();
const name = z.string().regex(/^[A-Za-z0-9]{0,40}$/);

/** A group, the revision up to which the phone has all of it, and the last commit that it heard of. */
const positionSchema = z.tuple([name, count, name.nullish()]);

export type Position = z.output<typeof positionSchema>;

const cursorSchema = z.object({
  /** Phones have cursors stored, so this name stays. */
  marks: z.array(positionSchema),
  /** Counted on the first page of a long pull and carried along, so that later pages need not. */
  remaining: count,
  /** The format that its phone could read. */
  format: count.default(1),
});

export type Cursor = z.output<typeof cursorSchema>;

export interface Since extends Cursor {
  /** The revision of a timestamp, and otherwise 0. */
  time: number;
}

export const writeCursor = (cursor: Cursor): string =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url');

const timestampSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.date(),
]);

/** Reads nothing, a timestamp or a cursor, from a phone that can read `format`. */
export const readSince = (since: string, format: number): Since => {
  // No cursor starts with a digit. A plus that was not escaped in the address arrives as a space.
  const timestamp =
    /^\d/.test(since) &&
    timestampSchema.safeParse(since.replace(' ', '+')).data;
  if (!since || timestamp) {
    const time = timestamp ? Math.max(0, revisionAt(Date.parse(timestamp))) : 0;
    return { marks: [], remaining: 0, time, format };
  }
  const cursor = cursorSchema.safeParse(
    attempt(() => JSON.parse(Buffer.from(since, 'base64url').toString())),
  ).data;
  if (!cursor) {
    throw new ApiError(
      400,
      refuse(
        'invalid_cursor',
        'since must be an ISO 8601 time or the cursor of the last reply.',
      ),
    );
  }
  // An updated phone starts again, and so gets what it could not read before.
  const marks = cursor.marks.map(([id, revision, commit]): Position => [
    id,
    format > cursor.format ? 0 : revision,
    commit,
  ]);
  return { ...cursor, marks, format, time: 0 };
};
