import {
  LIMITS,
  RECORD_SCHEMAS,
  refuse,
  type BatchReply,
  type RecordKind,
  type Write,
} from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ApiError, invalidInput, PARSING, readInput } from '../http/errors';
import { applyWrites, type ReadWrite } from './apply';

const KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

const batchError = 'Send {"writes": [{"kind", "record"}, ...]}.';
const batchSchema = z.object(
  { writes: z.array(z.unknown(), batchError) },
  batchError,
);

const entryError = `A write needs a record and a kind, one of: ${KINDS.join(', ')}.`;
const entrySchema = z.object(
  { kind: z.enum(KINDS, entryError), record: z.unknown() },
  entryError,
);

const readWrite = (input: unknown): ReadWrite => {
  const entry = entrySchema.safeParse(input);
  if (!entry.success) {
    return invalidInput(entry.error);
  }
  const { kind } = entry.data;
  const { data, error } = RECORD_SCHEMAS[kind].safeParse(
    entry.data.record,
    PARSING,
  );
  return error ? invalidInput(error) : ({ kind, record: data } as Write);
};

export const writeRoutes = async (app: FastifyInstance): Promise<void> => {
  for (const kind of KINDS) {
    app.post(`/${kind}`, async ({ user, body }, reply) => {
      const [result] = await applyWrites(app.database, user.id, [
        readWrite({ kind, record: body }),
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
      results: await applyWrites(app.database, user.id, writes.map(readWrite)),
    };
  });
};
