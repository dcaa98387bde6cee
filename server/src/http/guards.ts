import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { authenticate } from '../access/sessions';

const isOpen = (request: FastifyRequest): boolean =>
  request.is404 || request.routeOptions.config.open === true;

/** What every request passes before its body is read: headers, session and rate. */
export const addGuards = async (app: FastifyInstance): Promise<void> => {
  const { ACCOUNT_RATE_LIMIT, ADDRESS_RATE_LIMIT } = app.settings;

  // Made once: Fastify's plugin for it reads these options again for every request.
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        // It would break a server that is tried over plain http on a home network.
        'upgrade-insecure-requests': null,
      },
    },
    // Chat apps show our images on their own pages.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });

  app.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, () => done()),
  );

  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    if (!isOpen(request)) {
      reply.header('cache-control', 'no-store');
      request.user = await authenticate(
        app.database,
        request.headers.authorization,
      );
    }
  });

  await app.register(rateLimit, {
    timeWindow: 60_000,
    keyGenerator: request => (isOpen(request) ? request.ip : request.user.id),
    max: request => (isOpen(request) ? ADDRESS_RATE_LIMIT : ACCOUNT_RATE_LIMIT),
  });
};
