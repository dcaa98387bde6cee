// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { AxiosError, getAdapter } from 'axios';
import { openMigrated } from '../../../server/src/database/open';
import { sqliteDialect } from '../../../server/src/database/sqlite';
import { serverForTests } from '../../../server/test/support/server';

/** The API's stand-in is the real server on a database in memory. A `Network` makes it misbehave. */
export const standInForTests = () =>
  serverForTests({}, () => openMigrated(sqliteDialect(':memory:')));

const overHttp = getAdapter('http');

const failure = (config, response = undefined) =>
  new AxiosError('Request failed', 'ERR_NETWORK', config, null, response);

/** One phone's way to the server. */
export class Network {
  /** A slow request waits in `held` until the test lets it go. */
  mode: 'online' | 'offline' | 'slow' | 'refusing' = 'online';
  /** What `refusing` answers. */
  refusal = { status: 503, code: 'busy', message: 'Try again later.' };
  held = [];
  /** Every request that the phone made, as 'POST /writes'. */
  log: string[] = [];
  /** Runs before each request, and may change the mode. */
  onRequest = (_config): unknown => undefined;

  adapter = async config => {
    this.log.push(`${config.method.toUpperCase()} ${config.url}`);
    this.onRequest(config);
    switch (this.mode) {
      case 'online':
        return overHttp(config);
      case 'offline':
        throw failure(config);
      case 'refusing': {
        const { status, ...data } = this.refusal;
        throw failure(config, { status, data, headers: {}, config });
      }
      case 'slow':
        return this.hold(config);
    }
  };

  private hold(config) {
    return new Promise((resolve, reject) => {
      let outcome;
      const abort = () => reject(failure(config));
      const end = settle => {
        config.signal?.removeEventListener('abort', abort);
        this.held = this.held.filter(other => other !== request);
        settle();
      };
      const request = {
        config,
        hasArrived: false,
        /** The server gets the request, again if it had it, and the reply is still on its way. */
        arrive: async () => {
          request.hasArrived = true;
          outcome = overHttp({ ...config, signal: undefined }).then(
            response => ({ ...response, config }),
          );
          return outcome.catch(error => error.response);
        },
        answer: async () => {
          await (request.hasArrived || request.arrive());
          end(() => resolve(outcome));
        },
        lose: () => end(() => reject(failure(config))),
      };
      config.signal?.addEventListener('abort', abort);
      this.held.push(request);
    });
  }
}
