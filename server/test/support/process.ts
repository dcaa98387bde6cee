// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const MAIN = ['--import', 'tsx', 'server/src/main.ts'];

// The developer's own settings, such as DATABASE_URL, must not reach it.
const optionsWith = environment => ({
  cwd: join(__dirname, '../../..'),
  env: { PATH: process.env.PATH, ...environment },
});

/** Runs `league-manager` to its end, and gives `{code, stdout, stderr}`. */
export const runCommand = (args, environment = {}) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      [...MAIN, ...args],
      optionsWith(environment),
      (error, stdout, stderr) =>
        resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });

/** The server in a process of its own. `onLog` gets each line of its log. */
export const launch = async (environment, onLog = console.log, main = MAIN) => {
  const child = spawn(process.execPath, main, {
    ...optionsWith({ PORT: '0', LOG_LEVEL: 'error', ...environment }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (line.startsWith('{')) {
        onLog(line);
      } else if (address) {
        resolve(address);
      }
    });
    void closed.then(() => reject(new Error('The server did not start.')));
  });
  /** Gives the exit code. */
  const halt = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await closed)[0];
  };
  return { url, halt, pid: child.pid };
};
