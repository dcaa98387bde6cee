import { countEffort } from '../season/effort';
import { aDay, aMatch, expect, test } from '../support';
import { offlineBanner } from '../sync/banner';
import {
  createPickup,
  KEEPERS,
  membersOf,
  NAMES,
  nightPage,
} from './nightPage';

const today = () => new Date().toISOString().slice(0, 10);
const TEAMS = ['Blue', 'Green', 'Red'];

/** Each athlete's team in the latest day's teams that the server has. */
const storedDraw = async owner => {
  const { dayTeams, teams, athletes } = await owner.pull();
  const nameIn = (records, id) => records.find(each => each.id === id)?.name;
  const { places = [] } = dayTeams.find(({ day }) => day === today()) ?? {};
  return Object.fromEntries(
    places.map(({ athleteId, teamId }) => [
      nameIn(athletes, athleteId),
      nameIn(teams, teamId) ?? 'Out',
    ]),
  );
};

const storedResults = async owner =>
  (await owner.pull()).matches
    .sort(
      (a, b) =>
        a.kickoff.localeCompare(b.kickoff) ||
        a.createdAt.localeCompare(b.createdAt),
    )
    .map(match => `${match.homeGoals}–${match.awayGoals} ${match.status}`);

for (const connection of ['online', 'offline']) {
  test.describe(connection, () => {
    const isOffline = connection === 'offline';
    const reconnect = async page => {
      if (isOffline) {
        await expect(offlineBanner(page)).toContainText('pending');
        await page.context().setOffline(false);
      }
    };

    test('from the final whistle to the next game’s clock takes 3 taps, after a draw too', async ({
      page,
      context,
      owner,
    }) => {
      const { championship, named } = await createPickup(owner);
      const { Blue, Green, Red, Nando, Rafa, Tico } = named;
      const length = { periods: 1, minutes: 10 };
      await owner.saveAll({
        dayTeams: [
          aDay(
            championship,
            [
              [Nando, Blue],
              [Rafa, Green],
              [Tico, Red],
            ],
            { day: today() },
          ),
        ],
        matches: [
          aMatch(championship, Blue, Green, {
            kickoff: `${today()}T00:00:00Z`,
            venue: 'Pitch 2',
            length,
          }),
        ],
      });
      const night = nightPage(page);
      const { report, setup } = night;
      await night.arrive(owner);
      await setup.tab('Matches');
      await setup.tap('Blue 00:00 Green');
      await context.setOffline(isOffline);
      await setup.tap('Kick off');
      await report.record('goal', 'Rafa');

      const afterWin = await countEffort(page);
      await report.finish();
      await night.next('Green', 'Red');
      expect(await afterWin()).toEqual({ taps: 3, pastes: 0 });
      await expect(report.scoreboard).toContainText(/00:(?!00)\d\d/);

      const afterDraw = await countEffort(page);
      await report.finish();
      await expect(page.getByText('Who stays on?')).toBeVisible();
      await expect(report.button(/^Next/)).toHaveText([
        'Next: Green v Blue',
        'Next: Red v Blue',
      ]);
      await night.next('Red', 'Blue');
      expect(await afterDraw()).toEqual({ taps: 3, pastes: 0 });
      await report.tab('Attendance');
      await night.expectSide('Red', ['Tico']);
      await night.expectSide('Blue', ['Nando']);

      await reconnect(page);
      await expect
        .poll(() => storedResults(owner))
        .toEqual(['0–1 finished', '0–0 finished', '0–0 in_progress']);
      expect((await owner.pull()).matches).toMatchObject(
        Array(3).fill({ venue: 'Pitch 2', length }),
      );
    });

    test('18 names from a chat are drawn into three teams with one paste and 6 taps', async ({
      page,
      context,
      owner,
    }) => {
      await createPickup(owner, []);
      const night = nightPage(page);
      await night.arrive(owner);
      await context.setOffline(isOffline);

      const effort = await countEffort(page);
      await night.setup.tab('Matches');
      await night.openTeams();
      await night.pasteList(NAMES);
      await night.setup.tap('Shuffle');
      const drawn = await night.drawn(18);
      await night.setup.tap('Save');
      expect(await effort()).toEqual({ taps: 6, pastes: 1 });

      expect(TEAMS.map(team => membersOf(drawn, team).length)).toEqual([
        6, 6, 6,
      ]);
      await reconnect(page);
      await expect.poll(() => storedDraw(owner)).toEqual(drawn);
      expect((await owner.pull()).athletes).toMatchObject(
        Array(18).fill({ teamId: null }),
      );
    });

    test('next week’s draw takes 4 taps, and 1 for each athlete who is out', async ({
      page,
      context,
      owner,
    }) => {
      const { championship, named } = await createPickup(owner);
      // Zeca missed last week, and needs no tap to be back.
      const lastWeek = NAMES.map((name, at) => [
        named[name],
        name === 'Zeca' ? null : named[TEAMS[at % 3]],
      ]);
      await owner.save('dayTeams', aDay(championship, lastWeek));
      const night = nightPage(page);
      await night.arrive(owner);
      await context.setOffline(isOffline);

      const effort = await countEffort(page);
      await night.setup.tab('Matches');
      await night.openTeams();
      await night.chip('Caio', 'Out').click();
      await night.chip('Tico', 'Out').click();
      await night.setup.tap('Shuffle');
      const drawn = await night.drawn(18);
      await night.setup.tap('Save');
      expect(await effort()).toEqual({ taps: 4 + 2, pastes: 0 });

      expect(membersOf(drawn, 'Out')).toEqual(['Caio', 'Tico']);
      expect(TEAMS.map(team => membersOf(drawn, team).length).sort()).toEqual([
        5, 5, 6,
      ]);
      expect(KEEPERS.map(name => drawn[name]).sort()).toEqual(TEAMS);
      await reconnect(page);
      await expect.poll(() => storedDraw(owner)).toEqual(drawn);
    });

    test('a result with no scorers takes 5 taps, and each next one 3', async ({
      page,
      context,
      owner,
    }) => {
      const { championship, named } = await createPickup(owner);
      const { Blue, Green, Red } = named;
      await owner.saveAll({
        matches: [
          [Blue, Green],
          [Green, Red],
          [Red, Blue],
        ].map(([home, away], at) =>
          aMatch(championship, home, away, {
            kickoff: `2026-05-1${at}T10:00:00Z`,
          }),
        ),
      });
      const night = nightPage(page);
      const { setup } = night;
      await night.arrive(owner);
      await context.setOffline(isOffline);
      const enter = async (goals: Record<string, string>) => {
        for (const [team, count] of Object.entries(goals)) {
          await setup.choose(team, count);
        }
        await setup.tap('Save result');
      };

      const effort = await countEffort(page);
      await setup.tab('Matches');
      await setup.tap('Enter result: Blue v Green');
      await enter({ Blue: '3', Green: '1' });
      expect((await effort()).taps).toBe(5);
      await enter({ Green: '0', Red: '0' });
      await enter({ Red: '2', Blue: '9' });
      expect((await effort()).taps).toBe(5 + 3 + 3);

      await expect(page.getByTestId('match-row')).toContainText([
        '2–9',
        '0–0',
        '3–1',
      ]);
      await reconnect(page);
      await expect
        .poll(() => storedResults(owner))
        .toEqual(['3–1 finished', '0–0 finished', '2–9 finished']);
    });
  });
}
