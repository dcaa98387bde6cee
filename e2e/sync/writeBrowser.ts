// Writes what this release keeps in a browser, with its server's database, for every later release to open:
//   npx tsx e2e/sync/writeBrowser.ts
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { chromium, type Page } from '@playwright/test';
import { version } from '../../package.json';
import { findBrowser } from '../../scripts/findBrowser';
import { seedMatch } from '../editor/fixtures';
import { reportPage } from '../editor/reportPage';
import { aMatch, anEvent, expect, signIn, startServer } from '../support';
import buildApp from '../support/buildApp';
import { attentionBanner } from './banner';

const JOURNAL = `Object.keys(localStorage).filter(key => key.includes('.unsaved.')).length`;

const record = async (page: Page, owner) => {
  const { championship, match, home, away, named } = await seedMatch(owner);
  const rematch = await owner.save('matches', aMatch(championship, away, home));
  const report = reportPage(page);
  await signIn(page, owner);

  // A synced goal and red card, and a refused one.
  await report.open(match);
  await page.context().setOffline(true);
  await report.record('goal', 'Nando', { minute: 9 });
  await report.record('red', 'Beto', { minute: 31 });
  await owner.save('events', anEvent(match, 'red', named.Beto, { minute: 30 }));
  await page.context().setOffline(false);
  await expect(attentionBanner(page)).toBeVisible();
  await expect(report.row(/Beto/)).toContainText("30'");

  // Queued: a goal, its assist and the finish.
  await page.route('**/writes', route => route.abort());
  await report.record('goal', 'Tico', { minute: 52, assist: 'Caio' });
  await report.finish();
  await page.waitForFunction(`${JOURNAL} === 0`);

  // A goal that IndexedDB never gets to save.
  await report.open(rematch);
  await page.evaluate(`IDBDatabase.prototype.transaction =
    () => ({ objectStore: () => ({ get: () => ({}) }) }); null`);
  await report.record('goal', 'Didi', { minute: 4 });
  await page.waitForFunction(`${JOURNAL} === 1`);
  return { matchId: match.id, rematchId: rematch.id };
};

const write = async (path: string) => {
  const removeBuild = await buildApp();
  const server = await startServer({ DATABASE_URL: '' });
  const browser = await chromium.launch({ executablePath: findBrowser() });
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width: 390, height: 844 },
      serviceWorkers: 'block',
    });
    const ids = await record(page, await server.signUp());
    const { origins } = await page.context().storageState({ indexedDB: true });
    await server.halt();
    const database = readFileSync(join(server.dataDir, 'league.sqlite'));
    writeFileSync(`${path}.sqlite.gz`, gzipSync(database));
    const known = JSON.stringify({ ...ids, storage: origins[0] });
    writeFileSync(`${path}.json.gz`, gzipSync(known));
  } finally {
    await browser.close();
    await server.stop();
    removeBuild();
  }
};

const path = join(__dirname, 'browsers', version);
if (existsSync(`${path}.json.gz`)) {
  throw new Error(`Release ${version} has its fixture, which must not change.`);
}
void write(path);
