import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test as base } from '@playwright/test';
import kebabCase from 'lodash-es/kebabCase.js';
import { madeUpLeague } from '../../demo/league';
import { startServer } from '../../e2e/support/server';
import { MODELS } from './harness/models';
import { Phone } from './harness/phone';
import { serverAddress } from './release/app.json';

/** Opens a screen by the app's own kind of link. */
export const open = (phone: Phone, path: string) =>
  phone.openLink(`leaguemanager://${path}`);

export const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startServer({ PUBLIC_URL: serverAddress });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** An account with the demo league, as the server has it. */
  league: async ({ server }, use) => {
    const owner = await server.signUp();
    for (const batch of madeUpLeague()) {
      await owner.saveAll(batch);
    }
    const { groups, championships, athletes, matches } = await owner.pull();
    const [scheduled, finished] = ['scheduled', 'finished'].map(status =>
      matches
        .filter(match => match.status === status)
        .reduce((a, b) => (a.kickoff < b.kickoff ? a : b)),
    );
    const [group] = groups;
    const [championship] = championships;
    await use({ owner, group, championship, athletes, scheduled, finished });
  },

  /** Just launched, and signed out. */
  newPhone: async ({ server }, use, info) => {
    const model = MODELS[info.project.name];
    const phone = new Phone(model, server.url, info.outputPath('phone'));
    try {
      await phone.launch();
      await use(phone);
      if (info.status !== 'passed') {
        phone.writePicture(info.outputPath('failure.png'));
      }
    } finally {
      phone.kill();
    }
  },

  phone: async ({ newPhone: phone, league: { owner } }, use) => {
    await phone.type('E-mail', owner.email);
    await phone.type('Password', owner.password);
    await phone.tap('Sign in');
    await use(phone);
  },

  /** Writes the screen to the folder PICTURES, if that is set. */
  picture: async ({ newPhone }, use, info) =>
    use(name => {
      const folder = process.env.PICTURES;
      if (folder) {
        const file = join(folder, info.project.name, `${kebabCase(name)}.png`);
        mkdirSync(dirname(file), { recursive: true });
        newPhone.writePicture(file);
      }
    }),
});
