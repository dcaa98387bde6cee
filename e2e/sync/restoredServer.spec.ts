import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clientOf } from '../../server/test/support/client';
import { addCoorganizer } from '../../server/test/support/members';
import { pictureForm, plainPicture } from '../../server/test/support/pictures';
import { runCommand } from '../../server/test/support/process';
import { seedMatch, test as base } from '../editor/fixtures';
import { reportPage } from '../editor/reportPage';
import { expectStored, setupPage } from '../setup/setupPage';
import { edited, expect, signIn, reloadAt } from '../support';

const test = base.extend<{ folder: string }>({
  folder: async ({}, use) => {
    const folder = mkdtempSync(join(tmpdir(), 'league-restore-'));
    await use(folder);
    rmSync(folder, { recursive: true });
  },
});

// A server of their own, since they put its data back.
test.use({ serverSettings: { LOG_LEVEL: 'warn' } });

/** Each takes a backup, and gives the function that puts it back. */
const WAYS = {
  'the restore command': async ({ dataDir: DATA_DIR }, folder) => {
    const file = join(folder, 'backup');
    expect((await runCommand(['backup', file], { DATA_DIR })).code).toBe(0);
    return async () =>
      expect((await runCommand(['restore', file], { DATA_DIR })).code).toBe(0);
  },
  'a folder put back by hand': async ({ dataDir, halt, resume }, folder) => {
    await halt();
    cpSync(dataDir, folder, { recursive: true });
    await resume();
    return () => cpSync(folder, dataDir, { recursive: true });
  },
};

const restoring = async (server, putBack) => {
  await server.halt();
  rmSync(server.dataDir, { recursive: true });
  await putBack();
  await server.resume();
};

for (const [way, backUp] of Object.entries(WAYS)) {
  test(`after ${way}, the phone gives back its goals and a newer group`, async ({
    page,
    server,
    owner,
    league,
    report,
    folder,
  }) => {
    const putBack = await backUp(server, folder);
    const newer = await seedMatch(owner);
    await report.record('goal', 'Nando');
    await report.record('goal', 'Zeca');
    await expectStored(owner, 'matches', { homeGoals: 2 });
    await report.open(newer.match);
    await restoring(server, putBack);

    await report.record('goal', 'Didi');
    await report.open(league.match);
    await report.record('goal', 'Didi');
    await report.finish();
    await expectStored(owner, 'matches', {
      id: league.match.id,
      homeGoals: 2,
      awayGoals: 1,
      status: 'finished',
      needsCheck: false,
    });
    await expectStored(owner, 'matches', { id: newer.match.id, awayGoals: 1 });
    await expect(page.getByText(/attention/)).toHaveCount(0);
  });
}

test('an account made since the backup is created again, and its league comes back', async ({
  page,
  server,
  folder,
}) => {
  await server.signUp();
  const putBack = await WAYS['the restore command'](server, folder);
  const owner = await server.signUp();
  const { email, password } = owner;
  const { match } = await seedMatch(owner);
  const report = reportPage(page);
  await signIn(page, owner);
  await report.open(match);
  await restoring(server, putBack);
  await report.record('goal', 'Nando');

  const app = setupPage(page);
  await app.tap(/^Sign in again/);
  await app.tap(/Create it again$/);
  await app.fill({ 'Your name': 'Sam', 'E-mail': email });
  await page.getByLabel('Password', { exact: true }).last().fill(password);
  await app.tap('Create account');
  await expect(app.row('Vila Nova')).toContainText('1–0');

  const { token } = await server.nobody.must('POST', '/auth/signin', {
    email,
    password,
  });
  await expectStored(clientOf(server.url, token), 'matches', {
    id: match.id,
    homeGoals: 1,
  });
});

test('a co-organizer whom the server has forgotten can leave the group, and be invited again', async ({
  page,
  server,
  owner,
  league: { group, match },
  folder,
}) => {
  const member = await server.signUp();
  await signIn(page, member);
  const putBack = await WAYS['the restore command'](server, folder);
  await addCoorganizer(owner, group, member);
  const app = setupPage(page);
  await page.goto(`/app/groups/${group.id}`);
  await expect(app.heading(group.name)).toBeVisible();
  await restoring(server, putBack);

  await app.tab('Members');
  await expect(page.getByText(/no longer has you in this group/)).toBeVisible();
  await app.tap('Leave group');
  await expect(app.dialog).toContainText('the last copy');
  await app.answer('Leave anyway');
  await expect(page.getByText('Create your first group')).toBeVisible();
  await reloadAt(page, 'groups');
  await expect(page.getByText('Create your first group')).toBeVisible();

  await addCoorganizer(owner, group, member);
  await reportPage(page).open(match);
  await expect(reportPage(page).scoreboard).toContainText('Vila Nova');
});

test('a crest added since the backup is uploaded again from the phone', async ({
  page,
  server,
  owner,
  folder,
}) => {
  const { group, home } = await seedMatch(owner);
  await signIn(page, owner);
  const putBack = await WAYS['the restore command'](server, folder);
  const form = pictureForm(await plainPicture('red').png().toBuffer(), {
    purpose: 'photo',
    groupId: group.id,
  });
  const { url } = await owner.must('POST', '/media', form);
  await owner.save('teams', edited(home, { crestUrl: url }));
  const copied = page.waitForResponse(url);
  await page.reload();
  await copied;
  await restoring(server, putBack);
  await page.reload();

  const crestStatus = async () => {
    const { crestUrl } = (await owner.pull()).teams.find(
      ({ id }) => id === home.id,
    );
    return crestUrl && (await owner.get(new URL(crestUrl).pathname)).status;
  };
  await expect.poll(crestStatus).toBe(200);
  await expect(page.getByText(/attention/)).toHaveCount(0);
});
