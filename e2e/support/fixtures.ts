import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startServer, type Account, type Server } from './server';

interface TestFixtures {
  /** A new Premium account. The page is not yet signed in to it. */
  owner: Account;
  /** A further phone, with storage of its own. */
  newPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** Holds a context to the rules of every test: no uncaught error, no request to another host. */
  watch: (context: BrowserContext) => void;
}

interface WorkerFixtures {
  /** Environment variables for the server. */
  serverSettings: Record<string, string>;
  /** Shared by the tests of a worker, which keep apart by having accounts of their own. */
  server: Server;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings }, use) => {
      const server = await startServer(serverSettings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  owner: async ({ server }, use) => use(await server.signUp()),

  watch: async ({}, use) => {
    const problems: string[] = [];
    await use(context => {
      context.on('weberror', failure => {
        const error = failure.error();
        problems.push(`Uncaught: ${error.stack || error.message}`);
      });
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) {
          problems.push(message.text());
        }
      });
      context.on('request', request => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
          problems.push(`Request to another host: ${request.url()}`);
        }
      });
    });
    expect(problems).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  newPhone: async ({ browser, watch }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
