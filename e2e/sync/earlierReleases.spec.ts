import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { clientOf } from '../../server/test/support/client';
import { temporaryStorage } from '../../server/test/support/storage';
import { reportPage } from '../editor/reportPage';
import { expect, startServer, test } from '../support';
import { attentionBanner, offlineBanner } from './banner';

const FOLDER = join(__dirname, 'browsers');
const releases = readdirSync(FOLDER)
  .filter(name => name.endsWith('.json.gz'))
  .map(name => name.slice(0, -'.json.gz'.length));

const read = (name: string) => gunzipSync(readFileSync(join(FOLDER, name)));

/** Today's server on the release's database, whose sessions have not run out meanwhile. */
const upgradeServer = (release: string, DATA_DIR: string) => {
  const file = join(DATA_DIR, 'league.sqlite');
  writeFileSync(file, read(`${release}.sqlite.gz`));
  new Sqlite(file)
    .exec(`update sessions set expiresAt = ${Date.now() + 3_600_000}`)
    .close();
  return startServer({ DATA_DIR, DATABASE_URL: '' });
};

for (const release of releases) {
  test(`what release ${release} left in a browser opens whole, and its queue is sent`, async ({
    newPhone,
  }) => {
    const { matchId, rematchId, storage } = JSON.parse(
      read(`${release}.json.gz`).toString(),
    );
    const folder = await temporaryStorage();
    const server = await upgradeServer(release, folder.environment.DATA_DIR);
    try {
      const page = await newPhone({
        baseURL: server.url,
        storageState: {
          cookies: [],
          origins: [{ ...storage, origin: server.url }],
        },
      });
      const report = reportPage(page);
      await page.route(/\/(writes|sync|health)\b/, route => route.abort());

      await report.open({ id: matchId });
      await expect(report.score).toHaveText('2–0');
      await expect(report.scoreboard).toContainText('Finished');
      await report.expectTimeline([/Tico.*Caio/, /Beto.*30/, /Nando/]);
      await expect(attentionBanner(page)).toHaveText(
        '1 change needs attention',
      );
      await report.open({ id: rematchId });
      await expect(report.score).toHaveText('1–0');
      await expect(offlineBanner(page)).toHaveText(
        'Offline – 4 changes pending',
      );

      await page.unrouteAll();
      await expect(offlineBanner(page)).toHaveCount(0);
      const token = storage.localStorage.find(({ name }) => name === 'token');
      const owner = clientOf(server.url, token.value);
      await expect.poll(async () => (await owner.pull()).events.length).toBe(5);
      const sent = await owner.pull();
      const match = id => sent.matches.find(each => each.id === id);
      expect([match(matchId), match(rematchId)]).toMatchObject([
        { homeGoals: 2, awayGoals: 0, status: 'finished' },
        { homeGoals: 1, awayGoals: 0, status: 'in_progress' },
      ]);
      await expect(report.score).toHaveText('1–0');
      await attentionBanner(page).click();
      await expect(page.getByRole('group', { name: /Beto.*31/ })).toContainText(
        'already has a red card',
      );
    } finally {
      await server.stop();
      await folder.remove();
    }
  });
}
