import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

export const healthRoute = async (app: FastifyInstance): Promise<void> => {
  app.get('/health', { config: { open: true, rateLimit: false } }, async () => {
    await sql`select 1`.execute(app.database);
    await app.room.run();
    return { status: 'ok', publicUrl: app.publicUrl() };
  });
};
