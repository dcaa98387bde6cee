import { test } from '../editor/fixtures';
import { reportPage } from '../editor/reportPage';
import { setupPage } from '../setup/setupPage';
import { expect, expectAccessible, signIn } from '../support';
import { attentionBanner } from './banner';

const offlinePhone = async (newPhone, owner, match) => {
  const page = await newPhone();
  await signIn(page, owner);
  const report = reportPage(page);
  await report.open(match);
  await page.context().setOffline(true);
  return { page, report, reconnect: () => page.context().setOffline(false) };
};

const linkOf = async (server, match) =>
  (
    await server.nobody.get(`/m/${match.shareToken}`, {
      accept: 'application/json',
    })
  ).body;

test('a late twin is held, and "Check result" shows everywhere until a member confirms again', async ({
  page,
  server,
  owner,
  league: { match, championship },
  report,
  newPhone,
}) => {
  const other = await offlinePhone(newPhone, owner, match);
  for (const phone of [report, other.report]) {
    await phone.record('goal', 'Nando', { minute: 30 });
    await phone.record('yellow', 'Beto', { minute: 40 });
  }
  await report.record('goal', 'Didi', { minute: 60 });
  await report.finish();
  await other.reconnect();
  await expect(report.scoreboard).toContainText('Check result');
  await expect(other.report.score).toHaveText('1–1');
  expect((await linkOf(server, match)).events).toHaveLength(3);

  const app = setupPage(page);
  await app.tap('Share result card');
  await expect(
    page.getByText(/^Check result: something came in/),
  ).toBeVisible();
  await page.goto(`/app/championships/${championship.id}`);
  await app.tab('Table');
  await expect(
    page.getByText(/^Check result: Vila Nova 1–1 Praia FC/),
  ).toBeVisible();
  await app.tab('Matches');
  await expect(app.row('Check result')).toContainText('1–1');
  await page.goto('/app/groups');
  await app.row('Check result').click();

  const twins = page.getByRole('group', { name: 'Possible duplicate' });
  await expect(twins).toHaveCount(2);
  await expectAccessible(page);
  for (const left of [1, 0]) {
    await twins.first().getByRole('button', { name: 'Remove one' }).click();
    await expect(twins).toHaveCount(left);
  }
  await app.tap('Confirm again');
  await app.answer('Confirm result');
  await expect(other.report.scoreboard).toContainText('Finished');
  await expect(other.report.score).toHaveText('1–1');
  await app.tap('Back');
  await expect(app.heading('Groups')).toBeVisible();
  await expect(page.getByText('Check result')).toHaveCount(0);
});

test('a report is not published under a team that did not play, and goes in place with one tap', async ({
  page,
  server,
  owner,
  league: { match, championship },
  newPhone,
}) => {
  const other = await offlinePhone(newPhone, owner, match);
  for (const scorer of ['Nando', 'Didi', 'Nino']) {
    await other.report.record('goal', scorer);
  }
  await other.report.finish();

  const app = setupPage(page);
  await signIn(page, owner);
  await page.goto(
    `/app/championships/${championship.id}/match?matchId=${match.id}`,
  );
  await app.choose('Away team', 'Unidos');
  await app.tap('Save');
  await expect
    .poll(async () => (await linkOf(server, match)).awayTeam.name)
    .toBe('Unidos');

  await other.reconnect();
  await attentionBanner(other.page).click();
  expect(await linkOf(server, match)).toMatchObject({
    match: { status: 'scheduled' },
    events: [],
  });
  await expect(other.page.getByText('Vila Nova v Praia FC')).toBeVisible();
  await expectAccessible(other.page);
  await setupPage(other.page).tap('Put this report in place');
  await expect(reportPage(page).score).toHaveText('1–2');
  await expect(reportPage(page).scoreboard).toContainText(/Praia FC/);
  await expect(reportPage(page).scoreboard).toContainText('Finished');
});

test("another phone's finish withdraws the assist offer", async ({
  owner,
  league: { match },
  report,
  newPhone,
}) => {
  await report.record('goal', 'Nando');
  const other = await offlinePhone(newPhone, owner, match);
  await other.reconnect();
  await expect(other.report.score).toHaveText('1–0');
  await expect(report.offer).toBeVisible();

  await other.report.finish();
  await expect(report.scoreboard).toContainText('Finished');
  await expect(report.offer).toBeHidden();
  await expect(report.score).toHaveText('1–0');
});
