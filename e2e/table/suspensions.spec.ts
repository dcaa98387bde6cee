import { seedMatch } from '../editor/fixtures';
import { reportPage } from '../editor/reportPage';
import { expectRanking } from '../setup/championshipPage';
import { expectStored, setupPage } from '../setup/setupPage';
import {
  aDay,
  aMatch,
  anEvent,
  edited,
  expect,
  expectAccessible,
  signIn,
  test,
} from '../support';

/** Nando was sent off and Didi booked in the first match, and two more are to play. */
const afterASendingOff = async (owner, rules) => {
  const league = await seedMatch(owner);
  const { championship, match, home, away, named } = league;
  const [second, third] = [10, 17].map(day =>
    aMatch(championship, home, away, {
      kickoff: `2026-05-${day}T10:00:00-03:00`,
    }),
  );
  await owner.saveAll({
    championships: [edited(championship, rules)],
    events: [
      anEvent(match, 'red', named.Nando),
      anEvent(match, 'yellow', named.Didi),
    ],
    matches: [edited(match, { status: 'finished' }), second, third],
  });
  return { ...league, second, third };
};

test('a ban is listed, marked, asked about and served, offline and on a second phone', async ({
  page,
  context,
  owner,
  newPhone,
}) => {
  const { championship, second, third } = await afterASendingOff(owner, {});
  const app = setupPage(page);
  const report = reportPage(page);
  await signIn(page, owner);
  await page.goto(`/app/championships/${championship.id}`);
  await app.tap('Edit championship');
  await context.setOffline(true);
  await app.fill({ 'Matches for a red': 1, 'Yellows for a ban': 2 });
  await app.tap('Save');
  await expect(app.row('Nando')).toContainText('1 match to serve');
  await expect(app.heading('One card away')).toBeVisible();
  await expect(page.getByText('Praia FC: Didi')).toBeVisible();
  await expectAccessible(page);

  await app.tab('Matches');
  await page
    .getByTestId('match-row')
    .filter({ hasText: '10:00', visible: true })
    .first()
    .click();
  await expect(page).toHaveURL(new RegExp(second.id));
  await report.tab('Attendance');
  await expect(page.getByRole('checkbox', { name: /Nando/ })).toContainText(
    'Suspended',
  );
  await report.tab('Events');
  await report.chooseType('yellow');
  await expect(report.athlete('Nando')).toHaveAccessibleName(/suspended/);
  await expectAccessible(page);
  await report.athlete('Nando').click();
  await expect(app.heading('Nando is suspended')).toBeVisible();
  await app.tap('Cancel');
  await report.athlete('Didi').click();
  await expect(report.rows).toHaveCount(1);

  await app.tap('Finish match');
  await expect(report.panel).toContainText('Didi is banned for 1 match');
  await expect(report.panel).toContainText(
    'Nando is suspended, and still ticked present',
  );
  await expectAccessible(page);
  await app.tap('Nando did not play');
  await expect(report.panel).not.toContainText('Nando');
  await app.tap('Confirm result');
  await context.setOffline(false);
  await expectStored(owner, 'matches', { id: second.id, status: 'finished' });

  const other = await newPhone();
  await signIn(other, owner);
  await reportPage(other).open(third);
  await reportPage(other).tab('Attendance');
  await expect(other.getByRole('checkbox', { name: /Suspended/ })).toHaveText([
    /Didi/,
  ]);
  await other.goto(`/app/championships/${championship.id}`);
  await expectRanking(other, 'Absences', []);
});

test('a suspended athlete may still play, and then has the ban yet to serve', async ({
  page,
  owner,
}) => {
  const { second, third } = await afterASendingOff(owner, { redBanMatches: 1 });
  const app = setupPage(page);
  const report = reportPage(page);
  await signIn(page, owner);
  await report.open(second);
  await report.chooseType('foul');
  await expect(report.athlete('Nando')).toHaveAccessibleName(/suspended/);
  await report.athlete('Nando').click();
  await app.tap('Record anyway');
  await report.record('goal', 'Nando');
  await expect(report.score).toHaveText('1–0');
  await app.tap('Finish match');
  await expect(report.panel).toContainText('Nando played while suspended');
  await app.tap('Confirm result');
  await expectStored(owner, 'matches', { id: second.id, status: 'finished' });

  await report.open(third);
  await report.tab('Attendance');
  await expect(page.getByRole('checkbox', { name: /Suspended/ })).toHaveText([
    /Nando/,
  ]);
});

test("drawn into another team for the day, an athlete serves nothing in their old team's game", async ({
  page,
  owner,
}) => {
  const { championship, second, named, teams } = await afterASendingOff(owner, {
    redBanMatches: 1,
  });
  await owner.save(
    'dayTeams',
    aDay(championship, [[named.Nando, teams[2]]], { day: '2026-05-10' }),
  );
  await owner.save('matches', edited(second, { status: 'finished' }));
  expect(
    await owner.must('GET', `/championships/${championship.id}/suspensions`),
  ).toMatchObject({ rows: [{ athleteId: named.Nando.id, matchesLeft: 1 }] });
  await signIn(page, owner);
  await page.goto(`/app/championships/${championship.id}`);
  await expect(setupPage(page).row('Nando')).toContainText('1 match to serve');
});

test('an event for a suspended athlete asks first, also while the season is still being read', async ({
  page,
  owner,
}) => {
  const { second } = await afterASendingOff(owner, { redBanMatches: 1 });
  const report = reportPage(page);
  await signIn(page, owner);
  await report.open(second);
  // The reading pauses after every few days, and on a slow phone for long.
  await page.addInitScript(() => {
    const later = window.setTimeout;
    window.setTimeout = ((run, ms, ...rest) =>
      later(run, ms === 0 ? 1500 : ms, ...rest)) as typeof later;
  });
  await report.open(second);
  await report.record('foul', 'Nando');
  await expect(setupPage(page).heading('Nando is suspended')).toBeVisible();
});

test('with suspensions off, a sending-off changes nothing in the next match', async ({
  page,
  owner,
}) => {
  const { second } = await afterASendingOff(owner, {});
  const report = reportPage(page);
  await signIn(page, owner);
  await report.open(second);
  await report.record('red', 'Nando');
  await report.button('Finish match').click();
  await expect(report.button('Confirm result')).toBeVisible();
  await expect(page.getByText(/suspended|banned/i)).toHaveCount(0);
});
