import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { pictureForm, plainPicture } from '../../server/test/support/pictures';
import { reportPage } from '../editor/reportPage';
import { play, setupPage } from '../setup/setupPage';
import { edited, expect, signIn, test } from '../support';
import { addSystemShare, decode, playedLeague, shownCard } from './sharePage';

const MAGENTA = [255, 0, 255];

const uploadMagenta = async (owner, group) => {
  const bytes = await plainPicture('#FF00FF').png().toBuffer();
  const form = pictureForm(bytes, { purpose: 'photo', groupId: group.id });
  return (await owner.must('POST', '/media', form)).url;
};

/** The share of the picture in which two cards clearly differ. */
const difference = async (...cards: Buffer[]) => {
  const [first, second] = await Promise.all(
    cards.map(card => sharp(card).greyscale().raw().toBuffer()),
  );
  const apart = first.filter((value, at) => Math.abs(value - second[at]) > 96);
  return apart.length / first.length;
};

test('the result card goes with its link or alone, and is the image that the link shows', async ({
  page,
  owner,
  server,
}) => {
  const { group, played, teamA, teamB } = await playedLeague(owner);
  const name = `<script>&"'`;
  await owner.saveAll({
    teams: [
      edited(teamA, { name }),
      edited(teamB, { crestUrl: await uploadMagenta(owner, group) }),
    ],
  });
  const nextShared = await addSystemShare(page);
  const app = setupPage(page);
  await signIn(page, owner);
  await reportPage(page).open(played);
  await app.tap('Share result card');
  const card = shownCard(page, `${name} 2–1 B`);
  await expect(card.getByText(name, { exact: true })).toBeVisible();
  await expect(card.locator('image')).toHaveCount(1);

  const path = `/m/${played.shareToken}`;
  await app.tap('Share');
  const { image, link } = await nextShared();
  expect(link).toBe(server.url + path);
  expect((await decode(image)).count(MAGENTA)).toBeGreaterThan(9000);
  const fromServer = (await server.nobody.get(`${path}/card.png`)).body;
  expect(await difference(image, fromServer)).toBeLessThan(0.001);

  await app.tap('Image only');
  expect(await nextShared()).toEqual({ image });
  await app.tap('Link only');
  expect(await nextShared()).toEqual({ link });
});

test('offline, the card has the new goal and says that its link must wait', async ({
  page,
  context,
  owner,
}) => {
  const { match } = await playedLeague(owner);
  const nextShared = await addSystemShare(page);
  const report = reportPage(page);
  await signIn(page, owner);
  await report.open(match);
  await context.setOffline(true);
  await report.record('goal', 'B2', { assist: 'B3' });
  await report.button('Share result card').click();

  await expect(shownCard(page, 'A 0–1 B')).toContainText('IN PROGRESS');
  const warning = page.getByText('until this match has synced');
  await expect(warning).toBeVisible();
  await report.button('Share').click();
  expect((await decode((await nextShared()).image)).height).toBe(1350);

  await context.setOffline(false);
  await expect(warning).toBeHidden();
});

test('with no share sheet, the image is downloaded and the link copied', async ({
  page,
  context,
  owner,
}) => {
  const { played } = await playedLeague(owner);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const report = reportPage(page);
  await signIn(page, owner);
  await report.open(played);
  await report.button('Share result card').click();
  const downloading = page.waitForEvent('download');
  await report.button('Share').click();

  const download = await downloading;
  expect(download.suggestedFilename()).toBe('a-2-1-b.png');
  expect((await decode(await readFile(await download.path()))).width).toBe(
    1080,
  );
  await expect(page.getByText('and link copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(
    `/m/${played.shareToken}`,
  );
});

test('the table and a ranking are shared as an image, or as a link once online', async ({
  page,
  context,
  server,
}) => {
  const owner = await server.signUp({ tier: 'free' });
  const { championship } = await playedLeague(owner);
  const nextShared = await addSystemShare(page);
  const app = setupPage(page);
  await signIn(page, owner);
  await page.goto(`/app/championships/${championship.id}`);
  await app.tap('Share');
  await expect(shownCard(page, '1. A, 3 pts; 2. B, 0 pts')).toContainText(
    'Made with League Manager',
  );
  await app.tap('Share');
  const table = await nextShared();
  expect(table.link).toBeUndefined();

  await context.setOffline(true);
  await app.tap('Share as a link');
  await expect(
    page.getByText('Making a link needs a connection'),
  ).toBeVisible();
  await context.setOffline(false);
  await app.tap('Share as a link');
  const { pathname } = new URL((await nextShared()).link);
  const uploaded = (await server.nobody.get(pathname)).body;
  expect(await difference(table.image, uploaded)).toBe(0);

  await app.tap('Back');
  await app.tab('Rankings');
  await app.tap('Share');
  await expect(shownCard(page, '1. A1, 2; 2. B1, 1')).toContainText(
    'Top scorers',
  );
});

test('on a small phone the card makes room for its link', async ({
  page,
  owner,
}) => {
  const { championship } = await playedLeague(owner);
  const app = setupPage(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, owner);
  await page.goto(`/app/championships/${championship.id}`);
  await app.tap('Share');
  await app.tap('Share as a link');
  await expect(page.getByText('/media/')).toBeInViewport({ ratio: 0.95 });
});

test('a profile adds up its years, and its card has the photo', async ({
  page,
  owner,
}) => {
  const { group, championship, teamA, teamB, a1 } = await playedLeague(owner);
  await play(owner, championship, [teamB, teamA], [a1], {
    kickoff: '2025-12-31T22:00:00-03:00',
  });
  const photoUrl = await uploadMagenta(owner, group);
  await owner.save('athletes', edited(a1, { photoUrl }));
  const nextShared = await addSystemShare(page);
  const app = setupPage(page);
  await signIn(page, owner);
  await page.goto(`/app/athletes/${a1.id}`);

  await expect(page.getByRole('group', { name: 'Matches: 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Goals: 3/ })).toBeVisible();
  await expect(page.getByRole('cell')).toHaveText(
    '2026 1 2 0 0 0 0 0 0 0 2025 1 1 0 0 0 0 0 0 0'.split(' '),
  );

  await app.tap('Share player card');
  await expect(shownCard(page, 'A1').locator('image')).toHaveCount(1);
  await app.tap('Share');
  const image = await decode((await nextShared()).image);
  expect(image.at(540, 300)).toEqual([...MAGENTA, 255]);
});
