import { refuse } from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../http/errors';
import { cardPngs } from './cardPng';
import { matchPage, UNAVAILABLE, UNAVAILABLE_PAGE } from './matchPage';
import { sendPage, wantsJson } from './page';
import { findSharedMatch } from './sharedMatch';

interface LinkRequest {
  Params: { shareToken: string };
}

const OPEN = { config: { open: true } };

const unavailable = (): ApiError =>
  new ApiError(404, refuse('match_unavailable', UNAVAILABLE));

export const linkRoutes = async (app: FastifyInstance): Promise<void> => {
  const pngOf = cardPngs(app.database);

  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  });

  app.get<LinkRequest>('/m/:shareToken', OPEN, async (request, reply) => {
    const shared = await findSharedMatch(
      app.database,
      request.params.shareToken,
    );
    if (wantsJson(request)) {
      if (!shared) {
        throw unavailable();
      }
      return shared;
    }
    return shared
      ? sendPage(reply, matchPage(shared, app.publicUrl()))
      : sendPage(reply.code(404), UNAVAILABLE_PAGE);
  });

  app.get<LinkRequest>(
    '/m/:shareToken/card.png',
    OPEN,
    async ({ params }, reply) => {
      const shared = await findSharedMatch(app.database, params.shareToken);
      if (!shared) {
        throw unavailable();
      }
      const png = await pngOf(shared);
      return reply.type('image/png').send(png);
    },
  );
};
