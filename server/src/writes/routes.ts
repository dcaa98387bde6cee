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
import { applyWrites, type ReadWrite } from './apply';

const batchError = 'Send {"writes": [{"kind", "record"}, ...]}.';
const batchSchema = z.object(
  { writes: z.array(z.unknown(), batchError) },
  batchError,
);

const entrySchema = z.object({
  kind: z.enum(RECORD_KINDS),
  record: z.unknown(),
});

const NO_KIND = refuse(
  'invalid_input',
  `A write needs a record and a kind, one of: ${RECORD_KINDS.join(', ')}.`,
);

const readEntry = (input: unknown): ReadWrite => {
  const { data } = entrySchema.safeParse(input);
  return data ? readWrite(data.kind, data.record) : NO_KIND;
};

export const writeRoutes = async (app: FastifyInstance): Promise<void> => {
  for (const kind of RECORD_KINDS) {
    app.post(`/${kind}`, async ({ user, body }, reply) => {
      const [result] = await applyWrites(app.database, user.id, [
        readWrite(kind, body),
      ]);
      if (result?.ok === false) {
        const { status, code, message, limit } = result;
        return reply.code(status).send({ code, message, limit });
      }
      return result;
    });
  }

  app.post('/writes', async ({ user, body }): Promise<BatchReply> => {
    const { writes } = readInput(batchSchema, body);
    if (writes.length > LIMITS.writesPerBatch) {
      throw new ApiError(
        413,
        refuse(
          'too_large',
          `A batch can hold at most ${LIMITS.writesPerBatch} writes.`,
        ),
      );
    }
    return {
      results: await applyWrites(app.database, user.id, writes.map(readEntry)),
    };
  });
};
