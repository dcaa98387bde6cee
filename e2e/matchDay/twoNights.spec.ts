import type { Page } from '@playwright/test';
import { addCoorganizer } from '../../server/test/support/members';
import { expect, test } from '../support';
import { offlineBanner } from '../sync/banner';
import { createPickup, membersOf, NAMES, nightPage } from './nightPage';

const NIGHTS = ['2026-03-03', '2026-03-10'];

/** Worked out apart from the app, from the scores below: position, team, P, W, D, L, GF, GA, GD, Pts. */
const TABLES = [
  [
    '1 Red 5 2 2 1 7 4 +3 8',
    '2 Blue 5 2 1 2 5 6 −1 7',
    '3 Green 6 2 1 3 5 7 −2 7',
  ],
  [
    '1 Green 6 3 2 1 7 4 +3 11',
    '2 Red 5 2 1 2 4 4 0 7',
    '3 Blue 5 1 1 3 4 7 −3 4',
  ],
];

/** The organizers' notebook, kept apart from the app. */
const notebook = () => {
  const totals = {};
  const count = (name: string, what: 'Matches' | 'Goals' | 'Absences') => {
    totals[name] ??= { Matches: 0, Goals: 0, Absences: 0 };
    totals[name][what] += 1;
  };
  return { totals, count };
};

const synced = (page: Page) => expect(offlineBanner(page)).toHaveCount(0);

test('two members run two pickup nights, and every table and total is right', async ({
  page,
  owner,
  server,
  newPhone,
}) => {
  test.setTimeout(300_000);
  const { group, championship } = await createPickup(owner, []);
  const member = await server.signUp({ displayName: 'Alex' });
  await addCoorganizer(owner, group, member);
  const phones = [page, await newPhone()].map(each => ({
    page: each,
    ...nightPage(each),
  }));
  const [first, second] = phones;
  const { totals, count } = notebook();
  /** Who is on the pitch for whom. */
  let teams: Record<string, string> = {};
  const nth = (team: string, at: number) => membersOf(teams, team)[at];

  const setDay = (day: string) =>
    Promise.all(
      phones.map(phone => phone.page.clock.setSystemTime(`${day}T20:00:00Z`)),
    );
  const openMatches = async phone => {
    await phone.page.goto(`/app/championships/${championship.id}`);
    await phone.setup.tab('Matches');
  };
  const draw = async (phone, athletes: number) => {
    await phone.setup.tap('Shuffle');
    teams = await phone.drawn(athletes);
    await phone.setup.tap('Save');
  };
  /** `score` is such as "Blue 2-0 Green". Each side's scorers go down its list, after any `named`. */
  const play = async (
    phone,
    score: string,
    { loans = {}, named = [] } = {},
  ) => {
    const [, home, homeGoals, awayGoals, away] = score.match(
      /(\w+) (\d)-(\d) (\w+)/,
    );
    await phone.expectRunning(home, away);
    const sides = { ...teams, ...loans };
    await phone.report.tab('Events');
    for (const [team, goals] of [
      [home, homeGoals],
      [away, awayGoals],
    ]) {
      const squad = membersOf(sides, team);
      squad.forEach(name => count(name, 'Matches'));
      const scorers = [...named.filter(name => squad.includes(name)), ...squad];
      for (const scorer of scorers.slice(0, Number(goals))) {
        await phone.report.record('goal', scorer);
        count(scorer, 'Goals');
      }
    }
    await phone.report.finish();
    await expect(phone.report.score).toHaveText(`${homeGoals}–${awayGoals}`);
  };
  const playNext = async (phone, score: string, options = {}) => {
    await phone.setup.tap(`Next: ${score.replace(/\d-\d/, 'v')}`);
    await play(phone, score, options);
  };
  const markAbsent = async (phone, name: string) => {
    await phone.report.tab('Attendance');
    await phone.page.getByRole('checkbox', { name }).click();
    count(name, 'Absences');
    teams[name] = 'Out';
  };
  const openLineUps = async phone => {
    await phone.report.tab('Attendance');
    await phone.setup.tap('Guests and sides');
  };
  const takeOver = async (phone, games: number) => {
    const finished = async () =>
      (await owner.pull()).matches.filter(
        ({ status }) => status === 'finished',
      );
    await expect.poll(async () => (await finished()).length).toBe(games);
    const [latest] = (await finished()).sort((a, b) =>
      b.createdAt.localeCompare(a.createdAt),
    );
    await phone.report.open(latest);
    await expect(phone.report.scoreboard).toContainText('Finished');
  };

  await setDay(NIGHTS[0]);
  await first.arrive(owner);
  await second.arrive(member);

  await test.step('the first night: a no-show, a loan, a newcomer and a redraw', async () => {
    await first.setup.tab('Matches');
    await first.openTeams();
    await first.pasteList(NAMES);
    await draw(first, 18);
    await first.newMatch('Blue', 'Green');
    await first.setup.tap('Kick off');
    await markAbsent(first, nth('Blue', 5));
    await play(first, 'Blue 2-0 Green');

    const loaned = nth('Green', 0);
    await first.next('Blue', 'Red');
    await openLineUps(first);
    await first.page.getByRole('textbox').fill(loaned);
    await first.page
      .getByRole('checkbox', { name: `${loaned} plays for Blue` })
      .click();
    await first.setup.tap('Done');
    await play(first, 'Blue 1-1 Red', {
      loans: { [loaned]: 'Blue' },
      named: [loaned],
    });

    await first.next('Red', 'Green');
    await openLineUps(first);
    await first.page.getByRole('textbox').fill('Tardio');
    await first.setup.tap('RED: Add Tardio to Red');
    await first.setup.tap('Keep Tardio in Red all day');
    await first.setup.tap('Done');
    teams.Tardio = 'Red';
    await play(first, 'Red 0-1 Green', { named: [loaned] });

    await takeOver(second, 3);
    await playNext(second, 'Green 1-2 Blue');
    await playNext(second, 'Blue 0-3 Red', { named: ['Tardio'] });
    const out = membersOf(teams, 'Out');
    await second.openTeams();
    await draw(second, 19);
    expect(membersOf(teams, 'Out')).toEqual(out);
    await playNext(second, 'Red 2-2 Green');
    await playNext(second, 'Green 1-0 Blue');
    await playNext(second, 'Green 0-1 Red');
  });

  await test.step('the second night: a late arrival, and four games offline', async () => {
    await takeOver(first, 8);
    await setDay(NIGHTS[1]);
    await openMatches(second);
    await second.page.context().setOffline(true);
    await second.openTeams();
    await second.chip('Caio', 'Out').click();
    await second.chip('Duda', 'Out').click();
    await draw(second, 19);
    await second.newMatch('Red', 'Green');
    await second.setup.tap('Kick off');
    const late = nth('Green', 0);
    await markAbsent(second, late);
    await play(second, 'Red 0-1 Green');
    await playNext(second, 'Green 2-0 Blue');
    await second.openTeams();
    await second.chip(late, 'Green').click();
    await second.setup.tap('Save');
    teams[late] = 'Green';
    await playNext(second, 'Green 1-1 Red', { named: [late] });
    await playNext(second, 'Red 2-1 Blue');
    await second.page.context().setOffline(false);
    await synced(second.page);

    await takeOver(first, 12);
    await playNext(first, 'Red 0-1 Green');
    await playNext(first, 'Green 2-2 Blue');
    await playNext(first, 'Blue 0-1 Red');
    await first.setup.tap('Other pairing');
    await first.setup.tap('Green v Blue');
    await play(first, 'Green 0-1 Blue');
    await takeOver(second, 16);
  });

  for (const phone of phones) {
    await openMatches(phone);
    for (const [at, day] of ['Tue 3 Mar 2026', 'Tue 10 Mar 2026'].entries()) {
      await phone.setup.row(day).click();
      await expect(phone.page.getByRole('table').getByRole('cell')).toHaveText(
        TABLES[at].flatMap(row => row.split(' ')),
      );
      await phone.setup.tap('Back');
    }
  }

  const { athletes } = await owner.pull();
  expect(athletes.map(({ name }) => name).sort()).toEqual(
    Object.keys(totals).sort(),
  );
  for (const [at, { id, name }] of athletes.entries()) {
    const phone = phones[at % 2].page;
    await phone.goto(`/app/athletes/${id}`);
    for (const [what, value] of Object.entries(totals[name])) {
      await expect(
        phone.getByLabel(`${what}: ${value}`, { exact: true }),
        name,
      ).toBeVisible();
    }
  }
});
