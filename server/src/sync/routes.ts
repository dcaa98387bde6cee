import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { readInput } from '../http/errors';
import { readSince } from './cursor';
import { pullPage } from './pull';

const formatError = 'format must be a whole number from 1.';
const querySchema = z.object({
  since: z.string('Give since only once.').default(''),
  format: z.coerce
    .number(formatError)
    .int(formatError)
    .min(1, formatError)
    .default(1),
});

export const syncRoutes = async (app: FastifyInstance): Promise<void> => {
  app.get('/sync', async ({ user, query }, reply) => {
    const { since, format } = readInput(querySchema, query);
    const page = await pullPage(app.database, user, readSince(since, format));
    return reply.type('application/json; charset=utf-8').send(page);
  });
};
