import {
  LIMITS,
  readWrite,
  RECORD_KINDS,
  refuse,
  type BatchReply,
} from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ApiError, readInput } from '../http/errors';
import { readSince } from '../sync/cursor';
import { hasLostChanges } from '../sync/standing';
import { writerTo } from './apply';
import type { ReadWrite } from './runs';

const batchError = 'Send {"writes": [{"kind", "record"}, ...]}.';
const batchSchema = z.object(
  {
    writes: z.array(z.unknown(), batchError),
    cursor: z.string(batchError).nullish(),
  },
  batchError,
);

const entrySchema = z.object({
  kind: z.enum(RECORD_KINDS),
  record: z.unknown(),
});

const PULL_FIRST = refuse(
  'pull_first',
  'The server has lost changes since this cursor. Pull, and give them back first.',
);

const NO_KIND = refuse(
  'invalid_input',
  `A write needs a record and a kind, one of: ${RECORD_KINDS.join(', ')}.`,
);

const readEntry = (input: unknown): ReadWrite => {
  const { data } = entrySchema.safeParse(input);
  return data ? readWrite(data.kind, data.record) : NO_KIND;
};

export const writeRoutes = async (app: FastifyInstance): Promise<void> => {
  const applyWrites = writerTo(app.database);

  for (const kind of RECORD_KINDS) {
    app.post(`/${kind}`, async ({ user, body }, reply) => {
      const [result] = await applyWrites(user.id, [readWrite(kind, body)]);
      if (result?.ok === false) {
        const { status, code, message, limit } = result;
        return reply.code(status).send({ code, message, limit });
      }
      return result;
    });
  }

  app.post('/writes', async ({ user, body }): Promise<BatchReply> => {
    const { writes, cursor } = readInput(batchSchema, body);
    if (writes.length > LIMITS.writesPerBatch) {
      throw new ApiError(
        413,
        refuse(
          'too_large',
          `A batch can hold at most ${LIMITS.writesPerBatch} writes.`,
        ),
      );
    }
    if (
      cursor &&
      (await hasLostChanges(app.database, user.id, readSince(cursor, 1)))
    ) {
      throw new ApiError(409, PULL_FIRST);
    }
    return {
      results: await applyWrites(user.id, writes.map(readEntry)),
    };
  });
};
