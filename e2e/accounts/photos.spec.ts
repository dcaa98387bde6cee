import { decode } from '../../server/test/support/pictures';
import { expectStored } from '../setup/setupPage';
import { createLeague, expect, signIn } from '../support';
import { accountPage, test } from './fixtures';

const UPLOADED = expect.stringContaining('/media/');

test('a crest chosen offline waits through a restart, is uploaded, and can be removed', async ({
  page,
  owner,
}) => {
  const { group, teamA } = await createLeague(owner);
  const editor = `/app/groups/${group.id}/team?teamId=${teamA.id}`;
  const app = accountPage(page);
  await signIn(page, owner);
  await page.route('**/media', route => route.abort());
  await page.goto(editor);
  await app.fill({ Name: 'Rovers' });
  await app.choosePhoto('Add crest');
  await expect(app.row('Change crest')).toBeVisible();
  const attempted = page.waitForRequest('**/media');
  await app.tap('Save');
  await attempted;
  await expectStored(owner, 'teams', { name: 'Rovers', crestUrl: null });

  await page.goto(editor);
  await expect(app.row('Waiting to be uploaded')).toBeVisible();
  await page.unroute('**/media');
  const { crestUrl } = await expectStored(owner, 'teams', {
    name: 'Rovers',
    crestUrl: UPLOADED,
  });
  const picture = await decode(
    (await owner.get(new URL(crestUrl).pathname)).body,
  );
  expect(picture.count([255, 0, 0])).toBe(picture.width * picture.height);

  await app.tap('Remove crest');
  await app.tap('Save');
  await expectStored(owner, 'teams', { name: 'Rovers', crestUrl: null });
});

test("a new athlete's photo is queued offline and is not carried over to the next one", async ({
  page,
  context,
  owner,
}) => {
  const { group } = await createLeague(owner);
  const app = accountPage(page);
  await signIn(page, owner);
  await expect(app.row(group.name)).toBeVisible();
  await page.goto(`/app/groups/${group.id}/athlete`);
  await app.fill({ Name: 'Nando' });
  await context.setOffline(true);
  await app.choosePhoto('Add photo');
  await expect(app.row('Change photo')).toBeVisible();
  await app.tap('Add another');
  await expect(app.row('Add photo')).toBeVisible();
  await expect(app.text('Offline – 2 changes pending')).toBeVisible();

  await app.choosePhoto('Add photo', Buffer.from('not a picture'));
  await expect(app.alert('could not be read')).toBeVisible();
  await app.fill({ Name: 'Zeca' });
  await app.tap('Save');
  await context.setOffline(false);
  await expectStored(owner, 'athletes', { name: 'Nando', photoUrl: UPLOADED });
  await expectStored(owner, 'athletes', { name: 'Zeca', photoUrl: null });
});

test('below Pro the photo field opens Subscription, and the form keeps what was typed', async ({
  page,
  server,
}) => {
  const owner = await server.signUp({ tier: 'free' });
  const { group } = await createLeague(owner);
  const app = accountPage(page);
  await signIn(page, owner);
  await page.goto(`/app/groups/${group.id}/team`);
  await app.fill({ Name: 'Rovers' });
  await app.row('Add crest').click();
  await app.tap('Choose Pro');

  await app.choosePhoto('Add crest');
  await expect(app.row('Change crest')).toBeVisible();
  await app.tap('Save');
  await expectStored(owner, 'teams', { name: 'Rovers', crestUrl: UPLOADED });
});
