import type { Locator, Page, Route } from '@playwright/test';
import { pictureForm, plainPicture } from '../../server/test/support/pictures';
import { accountPage } from '../accounts/fixtures';
import { reportPage } from '../editor/reportPage';
import {
  anAthlete,
  edited,
  expect,
  signIn,
  test,
  waitForOfflineCopy,
} from '../support';
import { addSystemShare, decode, playedLeague, shownCard } from './sharePage';

const MAGENTA = [255, 0, 255];
const CYAN = [0, 255, 255];

const upload = async (owner, group, picture) => {
  const fields = { purpose: 'photo', groupId: group.id };
  const form = pictureForm(await picture.png().toBuffer(), fields);
  return (await owner.must('POST', '/media', form)).url;
};

/** The badge that holds a picture, as it is painted. */
const painted = async (within: Locator) =>
  decode(await within.locator('svg:has(image)').screenshot());

const copiesOn = (page: Page): Promise<string[]> =>
  page.evaluate(`new Promise(resolve => {
    const opening = indexedDB.open('pictures');
    opening.onsuccess = () => {
      const keys = opening.result.transaction('pictures').objectStore('pictures').getAllKeys();
      keys.onsuccess = () => resolve(keys.result);
    };
  })`);

test('a badge shows the ends of a wide crest and no letters behind it, and a portrait from the top', async ({
  page,
  owner,
}) => {
  const { group, teamA, a1 } = await playedLeague(owner);
  const wide = plainPicture('#00FFFF', 200, 100).extend({
    left: 100,
    right: 100,
    background: '#FF00FF',
  });
  const tall = plainPicture('#00FFFF', 200, 300).extend({
    top: 100,
    background: '#FF00FF',
  });
  await owner.saveAll({
    teams: [
      edited(teamA, {
        name: 'Unidos',
        shortName: 'XYZ',
        crestUrl: await upload(owner, group, wide),
      }),
    ],
    athletes: [edited(a1, { photoUrl: await upload(owner, group, tall) })],
  });
  const app = accountPage(page);
  await signIn(page, owner);
  await page.goto(`/app/groups/${group.id}`);
  await app.tab('Teams');

  const crest = await painted(app.row('Unidos'));
  expect(crest.count(MAGENTA) / crest.count(CYAN)).toBeGreaterThan(0.7);
  await expect(
    app.row('Unidos').getByText('XYZ', { exact: true }),
  ).toBeHidden();

  await app.tab('Athletes');
  const photo = await painted(app.row('A1'));
  expect(photo.at(photo.width / 2, 8)).toEqual([...MAGENTA, 255]);
});

test('a white crest on a transparent ground can be seen as soon as it is picked', async ({
  page,
  owner,
}) => {
  const { group, teamA } = await playedLeague(owner);
  const crest = plainPicture('white', 100, 100).ensureAlpha().extend({
    left: 50,
    right: 50,
    top: 50,
    bottom: 50,
    background: '#00000000',
  });
  const app = accountPage(page);
  await signIn(page, owner);
  await page.goto(`/app/groups/${group.id}/team?teamId=${teamA.id}`);
  await app.choosePhoto('Add crest', await crest.png().toBuffer());

  const { count, width, height } = await painted(app.row('Change crest'));
  expect(count([255, 255, 255]) / (width * height)).toBeCloseTo(0.2, 1);
});

test('a photo that waits for its upload is in the list and on the player card', async ({
  page,
  context,
  owner,
}) => {
  const { group, a1 } = await playedLeague(owner);
  const photoUrl = await upload(owner, group, plainPicture('#00FFFF'));
  await owner.save('athletes', edited(a1, { photoUrl }));
  const nextShared = await addSystemShare(page);
  const app = accountPage(page);
  await signIn(page, owner);
  await page.goto(`/app/groups/${group.id}`);
  await app.tab('Athletes');
  await app.row('A1').click();
  await app.tap('Edit athlete');
  await context.setOffline(true);
  await app.choosePhoto(
    'Change photo',
    await plainPicture('#FF00FF').png().toBuffer(),
  );
  await expect(app.row('uploaded after you save')).toBeVisible();
  await app.tap('Save');

  await app.tap('Share player card');
  await app.tap('Share');
  const card = await decode((await nextShared()).image);
  expect(card.at(540, 300)).toEqual([...MAGENTA, 255]);
  await app.tap('Back');
  await app.tap('Back');
  expect((await painted(app.row('A1'))).count(MAGENTA)).toBeGreaterThan(900);
});

test('a photo that is removed while it goes up does not stay on the server', async ({
  page,
  owner,
}) => {
  const { a1 } = await playedLeague(owner);
  const app = accountPage(page);
  await signIn(page, owner);
  await page.goto(`/app/athletes/${a1.id}`);
  const held = new Promise<Route>(hold => page.route('**/media', hold));
  await app.tap('Edit athlete');
  await app.choosePhoto('Add photo');
  await expect(app.row('uploaded after you save')).toBeVisible();
  await app.tap('Save');
  const sending = await held;
  await app.tap('Edit athlete');
  await app.tap('Remove photo');
  await app.tap('Save');
  await expect(app.heading('Athlete profile')).toBeVisible();

  const answered = page.waitForResponse('**/media');
  await sending.continue();
  const { url } = await (await answered).json();
  await expect.poll(async () => (await fetch(url)).status).toBe(404);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a crest that was never displayed is on a card made after a start offline', async ({
    page,
    context,
    owner,
  }) => {
    const { group, played, teamA } = await playedLeague(owner);
    const crestUrl = await upload(owner, group, plainPicture('#FF00FF'));
    await owner.save('teams', edited(teamA, { crestUrl }));
    const nextShared = await addSystemShare(page);
    const report = reportPage(page);
    await signIn(page, owner);
    await waitForOfflineCopy(page);
    await expect.poll(() => copiesOn(page)).toHaveLength(1);

    await context.setOffline(true);
    await report.open(played);
    await report.button('Share result card').click();
    await expect(shownCard(page, 'A 2–1 B').locator('image')).toHaveCount(1);
    await report.button('Share').click();
    const card = await decode((await nextShared()).image);
    expect(card.count(MAGENTA)).toBeGreaterThan(9000);
  });
});

test('the phone drops its copy of a photo that is removed elsewhere, and all of them at sign-out', async ({
  page,
  owner,
}) => {
  const { group, a1, a2 } = await playedLeague(owner);
  const photoOf = async athlete =>
    edited(athlete, {
      photoUrl: await upload(owner, group, plainPicture('red')),
    });
  const [first, second] = [await photoOf(a1), await photoOf(a2)];
  await owner.saveAll({ athletes: [first, second] });
  await signIn(page, owner);
  await expect.poll(() => copiesOn(page)).toHaveLength(2);

  await owner.save('athletes', edited(first, { photoUrl: null }));
  await page.goto('/app/settings');
  await expect
    .poll(() => copiesOn(page))
    .toEqual([second.photoUrl.split('/').pop()]);

  await accountPage(page).tap('Sign out');
  await expect.poll(() => copiesOn(page)).toEqual([]);
});

test("a player card's link ends with the athlete, and no trace of them stays on the phone", async ({
  page,
  owner,
}) => {
  const { group, teamA } = await playedLeague(owner);
  const photoUrl = await upload(owner, group, plainPicture('red'));
  const child = await owner.save(
    'athletes',
    anAthlete(teamA, { name: 'Joana Prado', teamId: null, photoUrl }),
  );
  const nextShared = await addSystemShare(page);
  const app = accountPage(page);
  const stored = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await signIn(page, owner);
  await page.goto(`/app/athletes/${child.id}`);
  await app.tap('Share player card');
  await app.tap('Share as a link');
  const { link } = await nextShared();
  expect((await fetch(link)).status).toBe(200);
  expect(await stored()).toContain('Joana');

  await owner.save('athletes', edited(child, { deleted: true }));
  expect((await fetch(link)).status).toBe(404);
  await page.goto('/app/groups');
  await expect.poll(stored).not.toMatch(/Joana|data:image/);
});
