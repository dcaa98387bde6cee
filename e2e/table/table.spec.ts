import { addCoorganizer } from '../../server/test/support/members';
import { expectTable } from '../setup/championshipPage';
import { expectStored, play, setupPage } from '../setup/setupPage';
import { shownCard } from '../share/sharePage';
import {
  aChampionship,
  aMatch,
  anAdjustment,
  anEvent,
  createLeague,
  doubleTap,
  edited,
  expect,
  expectAccessible,
  publishedSeasons,
  seedPublishedSeason,
  seedSeason,
  signIn,
  test,
} from '../support';

const openChampionship = async (page, account, { championship }) => {
  await signIn(page, account);
  await page.goto(`/app/championships/${championship.id}`);
};

const teamRow = (page, name) => page.getByRole('row').filter({ hasText: name });

for (const file of publishedSeasons) {
  test(`the Table tab shows ${file.name} as published`, async ({
    page,
    owner,
  }) => {
    await openChampionship(page, owner, await seedPublishedSeason(owner, file));
    const column = place =>
      page.locator(`[role=row] > [role=cell]:nth-child(${place})`);
    await expect(column(10)).toHaveText(
      file.table.map(row => String(row.points).replace('-', '−')),
    );
    await expect(column(2)).toHaveText(file.table.map(row => row.team));
    await expect(page.getByText(/^\* .* points?: /)).toHaveCount(
      file.table.filter(row => row.adjustment).length,
    );
  });
}

test('the owner deducts points offline, and the table and its image say why', async ({
  page,
  context,
  owner,
}) => {
  const app = setupPage(page);
  const season = await seedSeason(
    owner,
    ['Ferro', 'Unidos', 'Praia'],
    [
      ['Ferro', 'Unidos', 1, 0],
      ['Unidos', 'Praia', 0, 0],
    ],
  );
  await openChampionship(page, owner, season);
  await expect(teamRow(page, 'Ferro')).toContainText('+1');
  await context.setOffline(true);
  await teamRow(page, 'Ferro').click();
  await expect(page.getByTestId('match-row')).toHaveText([
    /Ferro.*1–0.*Unidos/,
  ]);
  await app.tap('Adjust points');
  await app.tap('Save');
  await expect(app.errors).toContainText(['from 1 to 999', 'Reason']);
  await app.fill({ Points: '+2' });
  await expect(app.radio('Add')).toBeChecked();
  await app.fill({ Points: ' −4', Reason: 'Ineligible athlete' });
  await expectAccessible(page);
  await doubleTap(app.button('Save'));
  await expect(app.row('−4 points')).toBeVisible();
  await expectAccessible(page);

  await app.tap('Back');
  await expectTable(page, [
    [1, 'Praia', 1, 0, 1, 0, 0, 0, 0, 1],
    [2, 'Unidos', 2, 0, 1, 1, 0, 1, '−1', 1],
    [3, 'Ferro', 1, 1, 0, 0, 1, 0, '+1', '−1'],
  ]);
  await expect(teamRow(page, '*')).toContainText('Ferro');
  await expect(
    page.getByText('* Ferro −4 points: Ineligible athlete'),
  ).toBeVisible();
  await expectAccessible(page);
  await app.tap('Share');
  await expect(shownCard(page, /Ferro −4 points: Ineligible/)).toBeVisible();
  await context.setOffline(false);
  await expectStored(owner, 'adjustments', { points: -4 });

  await app.tap('Back');
  await teamRow(page, 'Ferro').click();
  await app.row('−4 points').click();
  await app.radio('Add').click();
  await app.tap('Save');
  await app.row('+4 points').click();
  await app.tap('Remove adjustment');
  await app.answer('Remove');
  await expect(app.heading('Points adjustments')).toHaveCount(0);
  await expectStored(owner, 'adjustments', { deleted: true });
});

test("a co-organizer reads a team's adjustments and cannot change them", async ({
  page,
  owner,
  server,
}) => {
  const league = await createLeague(owner);
  await owner.save(
    'adjustments',
    anAdjustment(league.championship, league.teamA),
  );
  const member = await server.signUp();
  await addCoorganizer(owner, league.group, member);
  await openChampionship(page, member, league);
  await teamRow(page, '*').click();
  await expect(page.getByText('−3 points', { exact: true })).toBeVisible();
  await expect(setupPage(page).row(/points/)).toHaveCount(0);
});

test('the chosen tiebreak orders the table, and is explained under it', async ({
  page,
  owner,
}) => {
  const app = setupPage(page);
  await openChampionship(
    page,
    owner,
    await seedSeason(
      owner,
      [...'ABC'],
      [
        ['B', 'A', 1, 0],
        ['A', 'C', 4, 0],
      ],
    ),
  );
  await expect(
    page.getByText('A is above B on goal difference.'),
  ).toBeVisible();
  await expect(app.heading('Suspended')).toHaveCount(0);
  await app.tap('Edit championship');
  await expect(app.radio('Wins')).toBeChecked();
  await app.radio('Head-to-head').click();
  await expectAccessible(page);
  await app.tap('Save');
  await expect(
    page.getByText('B is above A on head-to-head points.'),
  ).toBeVisible();
  await expect(
    page.getByText(
      'Ties go by head-to-head points, goal difference, goals scored, then name.',
    ),
  ).toBeVisible();
});

test('a pair that counts twice and an unfinished match are named, also on the image', async ({
  page,
  owner,
}) => {
  const season = await seedSeason(
    owner,
    ['Ferro', 'Unidos', 'Praia'],
    [
      ['Ferro', 'Unidos', 1, 0],
      ['Unidos', 'Ferro', 2, 0],
    ],
    { format: 'single_round_robin' },
  );
  const { Ferro, Praia } = season.named;
  const live = await owner.save(
    'matches',
    aMatch(season.championship, Ferro, Praia),
  );
  await owner.save('events', anEvent(live, 'goal', Ferro));
  await openChampionship(page, owner, season);
  await expect(
    page.getByText('Counted twice in this round-robin: Ferro v Unidos.'),
  ).toBeVisible();
  await expect(
    page.getByTestId('match-row').filter({ visible: true }),
  ).toHaveCount(3);
  await setupPage(page).tap('Share');
  await expect(
    shownCard(page, /One unfinished match is not counted.*Counted twice/),
  ).toBeVisible();
});

for (const width of [390, 320]) {
  test(`names and figures are whole at ${width} px`, async ({
    page,
    owner,
  }) => {
    const names = [
      'Internacional Azul',
      'Internacional Branco',
      'Borussia Mönchengladbach Altherren 1900',
    ];
    await page.setViewportSize({ width, height: 568 });
    await openChampionship(
      page,
      owner,
      await seedSeason(owner, names, [[names[0], names[1], 104, 2]]),
    );
    await expect(teamRow(page, names[0])).toContainText('+102');
    const spilling = await page
      .getByRole('table')
      .locator('div')
      .evaluateAll(all =>
        all
          .filter(
            each =>
              each.scrollWidth > each.clientWidth + 1 ||
              each.scrollHeight > each.clientHeight + 1,
          )
          .map(each => each.textContent),
      );
    expect(spilling).toEqual([]);
    await expect(page.getByText(names[0], { exact: true })).toHaveCSS(
      'font-size',
      '15px',
    );
  });
}

test("after a transfer a past season's ranking keeps the old team, in a list that a small phone can show", async ({
  page,
  owner,
}) => {
  const league = await createLeague(owner);
  const { championship, teamA, teamB, a1, a2, b1 } = league;
  await play(owner, championship, [teamA, teamB], [a1, a1, a2, b1]);
  await owner.save('athletes', edited(a1, { teamId: teamB.id }));
  const autumn = await owner.save(
    'championships',
    aChampionship([teamA, teamB]),
  );
  await play(owner, autumn, [teamA, teamB], [], {
    kickoff: '2026-09-01T10:00:00Z',
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await openChampionship(page, owner, league);
  const app = setupPage(page);
  const rows = page.getByTestId('ranking-row');
  await app.tab('Rankings');
  await expect(rows.first()).toHaveText('1A1A2');
  await app.radio('Whole year').click();
  await expect(rows.first()).toHaveText('1A1B2');
  await expect(rows.nth(2)).toBeInViewport({ ratio: 1 });
});

test("a win worth less than a loss, and a team-mate's number, are saved only after a question", async ({
  page,
  owner,
}) => {
  const app = setupPage(page);
  const league = await createLeague(owner);
  await openChampionship(page, owner, league);
  await app.tap('Edit championship');
  await app.fill({ 'Loss points': 4 });
  await app.tap('Save');
  await expect(app.dialog).toContainText('A win is worth less than a loss');
  await app.answer('Save anyway');
  await expectStored(owner, 'championships', { ptsLoss: 4 });

  await page.goto(
    `/app/groups/${league.group.id}/athlete?athleteId=${league.a1.id}`,
  );
  await app.fill({ 'Shirt number': 2 });
  await app.tap('Save');
  await expect(app.dialog).toContainText('A2 already has number 2');
  await app.answer('Cancel');
  await app.fill({ 'Shirt number': 1, Nickname: 'Ace' });
  await app.tap('Save');
  await expectStored(owner, 'athletes', { nickname: 'Ace', number: 1 });
});
