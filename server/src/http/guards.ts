import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate } from '../access/sessions';
import { nextTurn } from './nextTurn';
import { SECURITY_HEADERS } from './securityHeaders';

const isOpen = (request: FastifyRequest): boolean =>
  request.is404 || request.routeOptions.config.open === true;

/** What every request passes before its body is read: headers, session and rate. */
export const addGuards = async (app: FastifyInstance): Promise<void> => {
  const { ACCOUNT_RATE_LIMIT, ADDRESS_RATE_LIMIT } = app.settings;

  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(SECURITY_HEADERS);
    if (!isOpen(request)) {
      reply.header('cache-control', 'no-store');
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
  });
};
