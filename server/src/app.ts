import compress from '@fastify/compress';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { RoomCheck } from './database/room';
import type { Database } from './database/tables';
import './http/context';
import { NOT_FOUND, replyWithError } from './http/errorReplies';
import { addGuards } from './http/guards';
import { networkOrigin } from './http/origins';
import { ROUTES } from './routes';
import type { Settings } from './settings';

const BODY_LIMIT = 2 * 1024 * 1024;

/** The whole API, not yet listening. Closing it leaves the database open. */
export const buildServer = async (
  settings: Settings,
  database: Database,
): Promise<FastifyInstance> => {
  const app = fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: 120_000,
    // Chat apps and people add a slash to a link.
    routerOptions: { ignoreTrailingSlash: true },
    trustProxy: settings.TRUST_PROXY ?? false,
    logger: { level: settings.LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: replyWithError,
  });

  app.decorate('settings', settings);
  app.decorate('database', database);
  app.decorate('room', new RoomCheck(database));
  app.decorate('publicUrl', () => settings.PUBLIC_URL ?? networkOrigin(app));
  app.decorate('routeNames', []);
  app.addHook('onRoute', ({ method, url }) => {
    app.routeNames.push(`${method} ${url}`);
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('x-server-time', new Date().toISOString());
    done();
  });
  // The route's pattern is logged, never the address: invite and match links are secrets.
  app.addHook('onResponse', (request, { statusCode }, done) => {
    if (statusCode >= 400 || settings.LOG_LEVEL === 'debug') {
      const { method, ip, routeOptions } = request;
      request.log[statusCode < 400 ? 'debug' : 'info'](
        { method, route: routeOptions.url, statusCode, ip },
        'Answered',
      );
    }
    done();
  });
  // Some clients call every request JSON, also one that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send(NOT_FOUND));

  await addGuards(app);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 2 },
    globalDecompression: false,
  });
  for (const routes of ROUTES) {
    await app.register(routes);
  }
  return app;
};
