import { play, setupPage } from '../setup/setupPage';
import {
  aMatch,
  doubleTap,
  edited,
  expect,
  expectAccessible,
  signIn,
  test,
} from '../support';
import { offlineBanner } from '../sync/banner';
import { countEffort } from './effort';
import { addAndClose, CLUBS, createSeason, listedMatches } from './seasonPage';

test.use({ timezoneId: 'Europe/Lisbon' });
test.beforeEach(({ page }) => page.clock.setSystemTime('2026-10-05T09:00:00Z'));

const open = async (page, owner) => {
  const setup = setupPage(page);
  await signIn(page, owner);
  await setup.row('Organizer').click();
  await setup.row('Spring Cup').click();
  await expect(setup.heading('Spring Cup')).toBeVisible();
  return setup;
};

const storedMatches = async (owner, count) => {
  await expect
    .poll(async () => (await owner.pull()).matches.length)
    .toBe(count);
  return (await owner.pull()).matches;
};

const kickoffsOf = matches =>
  [...new Set(matches.map(match => match.kickoff))].sort();

test('the toast that follows them keeps clear of New match', async ({
  page,
  owner,
}) => {
  await createSeason(owner);
  const setup = await open(page, owner);
  await setup.tab('Matches');
  await setup.tap('Add fixtures');
  await setup.tap('Add 28 fixtures');
  await expect(setup.alert('Added 28')).toBeVisible();
  const { y: top } = await setup.button('New match').boundingBox();
  await expect
    .poll(async () => {
      const toast = await setup.alert('Added 28').boundingBox();
      return toast.y + toast.height;
    })
    .toBeLessThan(top);
});

for (const connection of ['online', 'offline']) {
  test(`56 fixtures with a date and time of their own take 9 taps, ${connection}`, async ({
    page,
    context,
    owner,
  }) => {
    await createSeason(owner);
    const setup = await open(page, owner);
    await context.setOffline(connection === 'offline');

    const effort = await countEffort(page);
    await setup.tab('Matches');
    await setup.tap('Add fixtures');
    await setup.radio('Home and away').click();
    await setup.tap('Open the calendar');
    await setup.tap('Saturday 17 October 2026');
    await setup.field('Time').tap();
    await page.keyboard.type('15');
    await expect(setup.dialog).toContainText(
      '14 rounds, from Sat 17 Oct 2026 to Sat 16 Jan 2027.',
    );
    await setup.tap('Add 56 fixtures');
    await expect(page.getByTestId('match-row').first()).toContainText('15:00');
    expect(await effort()).toEqual({ taps: 9, pastes: 0 });

    if (connection === 'offline') {
      await expect(offlineBanner(page)).toContainText('56 changes pending');
      await context.setOffline(false);
    }
    const matches = await storedMatches(owner, 56);
    const pairings = matches.map(match => match.homeTeamId + match.awayTeamId);
    expect(new Set(pairings).size).toBe(56);
    expect(kickoffsOf(matches)).toHaveLength(14);
    // The clocks go back on 25 October.
    expect(kickoffsOf(matches).slice(0, 3)).toEqual([
      '2026-10-17T15:00:00+01:00',
      '2026-10-24T15:00:00+01:00',
      '2026-10-31T15:00:00+00:00',
    ]);
  });
}

test('a single round-robin gets its missing pairings once, carrying on from the last match', async ({
  page,
  owner,
}) => {
  const { championship, teams } = await createSeason(owner, CLUBS.slice(0, 5), {
    format: 'single_round_robin',
  });
  const [a, b, c, d, withdrawn] = teams;
  const first = { kickoff: '2026-09-27T09:30:00+01:00' };
  await play(owner, championship, [a, b], [a], first);
  await play(owner, championship, [c, d], [], first);
  await owner.save('teams', edited(withdrawn, { archived: true }));
  const setup = await open(page, owner);
  await setup.tab('Matches');
  await setup.tap('Add fixtures');

  await expect(setup.field('First date')).toHaveValue('11 Oct 2026');
  await expect(setup.radio('Home and away')).toHaveCount(0);
  await setup.fill({ 'Days between rounds': 0 });
  await setup.tap('Add 4 fixtures');
  await expect(setup.alert('from 1 to 90')).toBeVisible();
  await expectAccessible(page);
  await setup.fill({ 'Days between rounds': 14 });
  await setup.tap('Close');
  await setup.tap('Keep editing');
  await doubleTap(setup.button('Add 4 fixtures'));

  await setup.tap('Add fixtures');
  await expect(setup.dialog).toContainText('No pairing is missing.');
  expect(kickoffsOf(await storedMatches(owner, 6))).toEqual([
    first.kickoff,
    '2026-10-11T09:30:00+01:00',
    '2026-10-25T09:30:00+00:00',
  ]);
});

test('a match moved across the clock change keeps its local time and its place in the day', async ({
  page,
  owner,
}) => {
  const { championship, teams } = await createSeason(owner);
  const [a, b, c, d, e, f] = teams;
  const moved = aMatch(championship, a, b, {
    kickoff: '2026-10-17T15:00:00+01:00',
  });
  await owner.saveAll({
    matches: [
      moved,
      aMatch(championship, c, d, { kickoff: '2026-11-07T14:30:00+00:00' }),
      // As the first release stored a moved match.
      aMatch(championship, e, f, { kickoff: '2026-11-07T15:15:00+01:00' }),
    ],
  });
  const setup = await open(page, owner);
  const address = `/app/championships/${championship.id}`;
  await page.goto(`${address}/match?matchId=${moved.id}`);
  await setup.fill({ Date: '7 November' });
  await setup.tap('Save');

  await expect
    .poll(async () => kickoffsOf((await owner.pull()).matches))
    .toContain('2026-11-07T15:00:00+00:00');
  await page.goto(address);
  await setup.tab('Matches');
  await expect
    .poll(() => listedMatches(page))
    .toEqual([
      'Sat 7 Nov 2026',
      'County 14:30 Dynamo',
      'Athletic 15:00 Borough',
      'Eagles 15:15 Forest',
    ]);
});

test('Close straight after Add does not call the fixtures unsaved', async ({
  page,
  owner,
}) => {
  await createSeason(owner);
  const setup = await open(page, owner);
  await setup.tab('Matches');
  await setup.tap('Add fixtures');
  await setup.radio('Home and away').click();
  await addAndClose(setup.button('Add 56 fixtures'));
  await storedMatches(owner, 56);
  await expect(setup.button('Discard')).toBeHidden();
});

test('Escape closes the calendar and leaves the fixtures under it', async ({
  page,
  owner,
}) => {
  await createSeason(owner);
  const setup = await open(page, owner);
  await setup.tab('Matches');
  await setup.tap('Add fixtures');
  await setup.tap('Open the calendar');
  await expect(setup.dialog).toHaveCount(2);
  await page.keyboard.press('Escape');
  await expect(setup.dialog).toHaveAccessibleName('Add fixtures');
});
