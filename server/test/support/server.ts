// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { createSession } from '../../src/access/sessions';
import { buildServer } from '../../src/app';
import { openDatabase } from '../../src/database/open';
import { readSettings } from '../../src/settings';
import { clientOf } from './client';
import { newId, tick } from './records';
import { temporaryStorage } from './storage';

/** A real server on a free port and an empty database. `environment` overrides its settings. */
export const startServer = async (environment = {}, open = openDatabase) => {
  const storage = await temporaryStorage();
  const settings = readSettings({
    LOG_LEVEL: 'error',
    ...storage.environment,
    ...environment,
  });
  const database = await open(settings);
  const app = await buildServer(settings, database);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  return {
    app,
    url,
    settings,
    database,
    nobody: clientOf(url),

    /** A signed-in client with `user`, made without the cost of hashing a password. */
    signUp: async ({ tier = 'premium', displayName = 'Sam' } = {}) => {
      const id = newId();
      const email = `${id}@example.com`;
      const user = {
        id,
        authId: id,
        email,
        displayName,
        tier,
        createdAt: tick(),
      };
      await database.insertInto('users').values(user).execute();
      return { ...clientOf(url, await createSession(database, id)), user };
    },

    stop: async () => {
      await app.close();
      await database.destroy();
      await storage.remove();
    },
  };
};

/** One server for the tests of a file. Its fields are set once the tests start. */
export const serverForTests = (environment = {}, open = openDatabase) => {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer(environment, open));
  }, 60_000);
  afterAll(() => server.stop(), 60_000);
  return server;
};
