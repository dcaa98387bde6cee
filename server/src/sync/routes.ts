import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { readInput } from '../http/errors';
import { readSince } from './cursor';
import { pullPage } from './pull';

const querySchema = z.object({
  since: z.string('Give since only once.').optional(),
});

export const syncRoutes = async (app: FastifyInstance): Promise<void> => {
  app.get('/sync', async ({ user, query }, reply) => {
    const since = readSince(readInput(querySchema, query).since);
    const page = await pullPage(app.database, user, since);
    return reply.type('application/json; charset=utf-8').send(page);
  });
};
