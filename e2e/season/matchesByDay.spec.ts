import { play, setupPage } from '../setup/setupPage';
import { shownCard } from '../share/sharePage';
import {
  aChampionship,
  aMatch,
  anEvent,
  expect,
  expectAccessible,
  signIn,
  test,
} from '../support';
import { createSeason, listedMatches } from './seasonPage';

const at = (day, clock = '10:00') => ({
  kickoff: `2026-05-${day}T${clock}:00Z`,
});

const openMatches = async (page, owner) => {
  const setup = setupPage(page);
  await signIn(page, owner);
  await setup.row('Organizer').click();
  await setup.row('Spring Cup').click();
  await setup.tab('Matches');
  return setup;
};

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-05-08T09:00:00Z'));

test('the whole next round is in view, and results follow from the latest day', async ({
  page,
  owner,
}) => {
  const { championship, teams } = await createSeason(owner);
  const [a, b, c, d, e, f, g, h] = teams;
  await owner.saveAll({
    matches: [
      aMatch(championship, a, b, at('09')),
      aMatch(championship, c, d, at('09', '12:00')),
      aMatch(championship, e, f, at('10')),
      aMatch(championship, g, h, at('10', '12:00')),
      aMatch(championship, b, c, at('16')),
    ],
  });
  await play(owner, championship, [a, c], [a], at('02'));
  await play(owner, championship, [b, d], [], at('03'));
  const round = [
    'Sat 9 May 2026',
    'Athletic 10:00 Borough',
    'County 12:00 Dynamo',
    'Sun 10 May 2026',
    'Eagles 10:00 Forest',
    'Galaxy 12:00 Harbour',
  ];
  const results = [
    'Sun 3 May 2026',
    'Borough 0–0 Dynamo',
    'Sat 2 May 2026',
    'Athletic 1–0 County',
  ];
  const setup = await openMatches(page, owner);

  await expect.poll(() => listedMatches(page)).toEqual([...round, ...results]);
  await expect(page.getByTestId('match-row').nth(3)).toBeInViewport({
    ratio: 1,
  });
  await expectAccessible(page);
  await setup.tap('Show all 5 fixtures');
  await expect
    .poll(() => listedMatches(page))
    .toEqual([...round, 'Sat 16 May 2026', 'Borough 10:00 County', ...results]);
});

test('a postponed match does not hide the next round', async ({
  page,
  owner,
}) => {
  const { championship, teams } = await createSeason(owner);
  const [a, b, c, d] = teams;
  await owner.saveAll({
    matches: [
      aMatch(championship, a, b, at('02')),
      aMatch(championship, a, c, at('09')),
      aMatch(championship, a, d, at('16')),
    ],
  });
  await play(owner, championship, [c, d], [], at('02'));
  await openMatches(page, owner);

  await expect
    .poll(() => listedMatches(page))
    .toEqual([
      'Sat 2 May 2026',
      'Athletic 10:00 Borough',
      'Sat 9 May 2026',
      'Athletic 10:00 County',
      'Sat 2 May 2026',
      'County 0–0 Dynamo',
    ]);
});

test('a day’s heading opens the table of that day alone, which can be shared offline', async ({
  page,
  context,
  owner,
}) => {
  const { championship, teams } = await createSeason(owner);
  const [a, b, c, d] = teams;
  await play(owner, championship, [a, d], [a, a, a], at('02'));
  await play(owner, championship, [a, b], [b, b], at('05', '20:00'));
  // Already the 6th in UTC, but played on the 5th.
  await play(owner, championship, [b, c], [b, c], {
    kickoff: '2026-05-05T22:30:00-03:00',
  });
  const setup = await openMatches(page, owner);
  await context.setOffline(true);

  await setup.tap(/^Tue 5 May 2026/);
  await expect(page.getByRole('table').getByRole('cell')).toHaveText(
    [
      [1, 'Borough', 2, 1, 1, 0, 3, 1, '+2', 4],
      [2, 'County', 1, 0, 1, 0, 1, 1, 0, 1],
      [3, 'Athletic', 1, 0, 0, 1, 0, 2, '−2', 0],
    ]
      .flat()
      .map(String),
  );
  await expectAccessible(page);

  await setup.tap('Share');
  const card = shownCard(page, /Spring Cup/);
  await expect(card).toContainText(
    /Tue 5 May 2026.*Borough.*County.*Athletic/i,
  );
  await expect(card).not.toContainText('Dynamo');
});

test('Groups shows each championship’s next match of today, and names the championship', async ({
  page,
  owner,
}) => {
  const { championship, teams } = await createSeason(owner);
  const [a, b, c, d] = teams;
  const veterans = aChampionship(teams, { name: 'Veterans' });
  const next = aMatch(championship, a, b, at('08', '19:00'));
  const forgotten = aMatch(veterans, d, a, at('01'));
  await owner.saveAll({
    championships: [veterans],
    matches: [
      forgotten,
      aMatch(championship, a, d, at('07')),
      aMatch(championship, a, c, { ...at('08'), status: 'cancelled' }),
      next,
      aMatch(championship, c, d, at('08', '20:00')),
      aMatch(veterans, b, c, at('08', '18:00')),
      aMatch(veterans, b, d, at('09')),
    ],
    events: [anEvent(forgotten, 'goal', d)],
  });
  await signIn(page, owner);

  await expect
    .poll(() => listedMatches(page))
    .toEqual([
      'Veterans · Fri 1 May 2026 In progress Dynamo 1–0 Athletic',
      'Veterans Borough 18:00 County',
      'Spring Cup Athletic 19:00 Borough',
    ]);
  await expectAccessible(page);
  await page.getByTestId('match-row').last().click();
  await expect(page).toHaveURL(new RegExp(`/matches/${next.id}`));
});
