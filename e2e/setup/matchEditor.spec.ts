import { reportPage } from '../editor/reportPage';
import {
  aMatch,
  anEvent,
  aTeam,
  createLeague,
  edited,
  expect,
  signIn,
  test,
} from '../support';
import { expectStored, play, setupPage } from './setupPage';

test.use({ timezoneId: 'Europe/Lisbon' });

const open = async (page, owner, championship, matchId = '') => {
  await signIn(page, owner);
  const editor = matchId && `/match?matchId=${matchId}`;
  await page.goto(`/app/championships/${championship.id}${editor}`);
  return setupPage(page);
};

test('a new match takes a typed or picked day, and the offset of that day', async ({
  page,
  owner,
}) => {
  const { championship, teamB } = await createLeague(owner);
  const setup = await open(page, owner, championship);
  await setup.tap('New match');

  await setup.choose('Home team', 'B');
  await expect(setup.alert('must be different teams')).toBeVisible();
  await setup.choose('Away team', 'A');
  await setup.fill({ Date: '31/06/2026', Time: '25:00' });
  await setup.tap('Save');
  await expect(setup.errors).toHaveText([
    /a day that exists/,
    /a time such as/,
  ]);
  await setup.fill({ Date: '1/6/1066' });
  await expect(setup.alert('from 1850 to 2200')).toBeVisible();
  await setup.fill({ Date: '30.6.26', Time: '7:30pm', Venue: ' Campo  2 ' });
  await setup.tap('Open the calendar');
  await setup.tap('Next month');
  await setup.tap('Tuesday 14 July 2026');
  await expect(setup.field('Date')).toHaveValue('14 Jul 2026');
  await setup.tap('Save');

  await expect(reportPage(page).score).toBeVisible();
  await expectStored(owner, 'matches', {
    homeTeamId: teamB.id,
    kickoff: '2026-07-14T19:30:00+01:00',
    venue: 'Campo 2',
    status: 'scheduled',
  });
  await setup.tap('Back');
  await expect(setup.heading('Spring Cup')).toBeVisible();
});

test('an edit keeps the offset and the result, and can swap but not change teams that have events', async ({
  page,
  owner,
}) => {
  const { group, championship, teamA, teamB, a1 } = await createLeague(owner);
  const teamC = aTeam(group, { name: 'C' });
  const teamIds = [...championship.teamIds, teamC.id];
  await owner.saveAll({
    teams: [teamC],
    championships: [edited(championship, { teamIds })],
  });
  const { id } = await play(owner, championship, [teamA, teamB], [a1]);
  const setup = await open(page, owner, championship, id);
  await expect(setup.field('Time')).toHaveValue('10:00');

  await setup.choose('Away team', 'C');
  await expect(setup.alert('can only swap home and away')).toBeVisible();
  await setup.choose('Home team', 'B');
  await setup.choose('Away team', 'A');
  await setup.fill({ Time: '1115' });
  await setup.tap('Save');

  await expectStored(owner, 'matches', {
    id,
    kickoff: '2026-05-03T11:15:00-03:00',
    status: 'finished',
    homeTeamId: teamB.id,
    homeGoals: 0,
    awayGoals: 1,
  });
});

test('a single round-robin refuses a second meeting until the first is cancelled', async ({
  page,
  owner,
}) => {
  const { championship, match } = await createLeague(owner);
  await owner.save(
    'championships',
    edited(championship, { format: 'single_round_robin' }),
  );
  const setup = await open(page, owner, championship);

  await setup.addMatch('B', 'A');
  await expect(
    setup.errors.filter({ hasText: 'already have a match' }),
  ).toBeVisible();

  await owner.save('matches', edited(match, { status: 'cancelled' }));
  await page.goto(`/app/championships/${championship.id}`);
  await setup.tab('Matches');
  await expect(setup.row('Cancelled')).toBeVisible();
  await setup.addMatch('B', 'A');
  await expect(reportPage(page).score).toBeVisible();
});

test('meetings repeated from two phones are flagged, and stay editable', async ({
  page,
  owner,
}) => {
  const { championship, teamA, teamB, b1 } = await createLeague(owner);
  const again = aMatch(championship, teamB, teamA);
  await owner.saveAll({
    championships: [edited(championship, { format: 'single_round_robin' })],
    matches: [again],
    events: [anEvent(again, 'goal', b1)],
  });
  const setup = await open(page, owner, championship, again.id);

  await setup.fill({ Venue: 'Back pitch' });
  await setup.tap('Save');
  await expectStored(owner, 'matches', { id: again.id, venue: 'Back pitch' });

  await page.goto(`/app/championships/${championship.id}`);
  await setup.tab('Matches');
  await expect(setup.row('These teams meet twice')).toHaveCount(2);
});

test('a new match keeps the last date and venue, and the next day starts from today', async ({
  page,
  owner,
}) => {
  const { championship } = await createLeague(owner);
  const setup = await open(page, owner, championship);
  await setup.addMatch('B', 'A', {
    Date: '1/3/2026',
    Time: '16',
    Venue: 'Top pitch',
  });
  await expect(reportPage(page).score).toBeVisible();
  await setup.tap('Back');

  await setup.tap('New match');
  await expect(setup.field('Date')).toHaveValue('1 Mar 2026');
  await expect(setup.field('Time')).toHaveValue('16:00');
  await expect(setup.field('Venue')).toHaveValue('Top pitch');
  await setup.tap('Back');

  await page.clock.setSystemTime('2100-02-03T20:00:00Z');
  await setup.tap('New match');
  await expect(setup.field('Date')).toHaveValue('3 Feb 2100');
  await expect(setup.field('Venue')).toHaveValue('Top pitch');
});

test('a key typed straight after tapping Date or Time is kept', async ({
  page,
  owner,
}) => {
  const { championship } = await createLeague(owner);
  await page.clock.install();
  const setup = await open(page, owner, championship);
  await setup.tap('New match');
  await expect(setup.field('Time')).toBeVisible();
  // No timer runs between the tap and the first key, as on a busy phone.
  await page.clock.pauseAt(Date.now() + 60_000);

  for (const label of ['Date', 'Time']) {
    await setup.field(label).click();
    await page.keyboard.type('1');
    await page.clock.runFor(1000);
    await page.keyboard.type('0');
    await expect(setup.field(label)).toHaveValue('10');
  }
});
