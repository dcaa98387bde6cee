import { clientOf, register } from '../../server/test/support/client';
import { launch } from '../../server/test/support/process';
import { temporaryStorage } from '../../server/test/support/storage';

/** The real server in a process of its own, on a free port and an empty database. */
export const startServer = async (settings = {}) => {
  const storage = await temporaryStorage();
  const environment = {
    WEB_DIR: process.env.WEB_DIR,
    ...storage.environment,
    ...settings,
  };
  let running = await launch(environment);
  const { url } = running;
  const nobody = clientOf(url);

  return {
    url,
    nobody,
    dataDir: environment.DATA_DIR,

    /** A new account: an API client with its `user`, `email` and `password`. */
    signUp: (account = {}) => register(url, account),

    /** Takes the server down until `resume`, which keeps its address and data. */
    halt: (signal?: NodeJS.Signals) => running.halt(signal),
    resume: async (changes = {}) => {
      const PORT = new URL(url).port;
      running = await launch({ ...environment, PORT, ...changes });
    },

    stop: async () => {
      await running.halt();
      await storage.remove();
    },
  };
};

export type Server = Awaited<ReturnType<typeof startServer>>;
export type Account = Awaited<ReturnType<Server['signUp']>>;
