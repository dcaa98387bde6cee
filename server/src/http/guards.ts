import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate } from '../access/sessions';
import { nextTurn } from './nextTurn';
import { OPEN_HEADERS, SESSION_HEADERS } from './securityHeaders';

const isOpen = (request: FastifyRequest): boolean =>
  request.is404 || request.routeOptions.config.open === true;

/** What every request passes before its body is read: headers, session and rate. */
export const addGuards = async (app: FastifyInstance): Promise<void> => {
  const { ACCOUNT_RATE_LIMIT, ADDRESS_RATE_LIMIT } = app.settings;

  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    if (isOpen(request)) {
      reply.headers(OPEN_HEADERS);
    } else {
      reply.headers(SESSION_HEADERS);
      await nextTurn();
      request.user = await authenticate(
        app.database,
        request.headers.authorization,
      );
    }
  });

  await app.register(rateLimit, {
    timeWindow: 60_000,
    keyGenerator: request => request.user?.id ?? request.ip,
    max: ({ user }) => (user ? ACCOUNT_RATE_LIMIT : ADDRESS_RATE_LIMIT),
    // Only a 429 tells of the limit, which is far above real use.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
};
