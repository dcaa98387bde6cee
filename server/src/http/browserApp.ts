import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the browser build's files, and its page at every address that the app handles. */
export const browserApp = async (app: FastifyInstance): Promise<void> => {
  const root = app.settings.WEB_DIR;
  await app.register(fastifyStatic, { root, serve: false });
  const options = { config: { open: true, rateLimit: false } } as const;

  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, options, (_request, reply) => reply.sendFile('index.html'));
  }
  app.get<{ Params: { '*': string } }>('/*', options, (request, reply) => {
    const file = request.params['*'];
    // Their names change with their content.
    const forever = { maxAge: '1y', immutable: true };
    return reply.sendFile(file, file.startsWith('assets/') ? forever : {});
  });
};
