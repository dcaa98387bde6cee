import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { clientOf } from '../../server/test/support/client';
import { newId } from '../../server/test/support/records';
import { temporaryStorage } from '../../server/test/support/storage';
import { repository } from './buildApp';

const launch = async environment => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts'],
    {
      cwd: repository,
      // The developer's own settings, such as DATABASE_URL, must not reach it.
      env: { PATH: process.env.PATH, ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (line.startsWith('{')) {
        console.log(line);
      } else if (address) {
        resolve(address);
      }
    });
    void exited.then(() => reject(new Error('The server did not start.')));
  });
  const halt = async () => {
    child.kill();
    await exited;
  };
  return { url, halt };
};

/** The real server in a process of its own, on a free port and an empty database. */
export const startServer = async (settings = {}) => {
  const storage = await temporaryStorage();
  const environment = {
    PORT: '0',
    LOG_LEVEL: 'error',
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
    signUp: async ({ tier = 'premium', displayName = 'Sam' } = {}) => {
      const email = `${newId()}@example.com`;
      const password = 'offside trap';
      const { token } = await nobody.must('POST', '/auth/signup', {
        email,
        password,
        displayName,
      });
      const client = clientOf(url, token);
      const { user } = await client.must('POST', '/me/tier', { tier });
      return { ...client, user, email, password };
    },

    /** Takes the server down until `resume`, which keeps its address and data. */
    halt: () => running.halt(),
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
