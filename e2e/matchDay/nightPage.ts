import type { Page } from '@playwright/test';
import { reportPage } from '../editor/reportPage';
import { paste } from '../season/effort';
import { setupPage } from '../setup/setupPage';
import {
  aChampionship,
  aGroup,
  anAthlete,
  aTeam,
  expect,
  signIn,
} from '../support';

export const KEEPERS = ['Gato', 'Muralha', 'Paredão'];
export const NAMES = [
  ...KEEPERS,
  ...'Beto Caio Didi Duda Edu Fred Gui Juca Kiko Léo Nando Nino Rafa Tico Zeca'.split(
    ' ',
  ),
];

export const chatMessage = (names: string[]) =>
  [
    '⚽ *Tuesday 20h* ⚽',
    '',
    ...names.map((name, at) => `${at + 1}. ${name}`),
  ].join('\n');

/** Three bibs, Blue, Green and Red, and athletes who are registered with none of them. */
export const createPickup = async (owner, names = NAMES) => {
  const group = aGroup({ name: 'Tuesday five-a-side', modality: 'society' });
  const teams = Object.entries({
    Blue: '#38BDF8',
    Green: '#22C55E',
    Red: '#EF4444',
  }).map(([name, color]) =>
    aTeam(group, { name, color, shortName: name.slice(0, 3).toUpperCase() }),
  );
  const athletes = names.map(name =>
    anAthlete(teams[0], {
      name,
      teamId: null,
      position: KEEPERS.includes(name) ? 'GK' : null,
    }),
  );
  const championship = aChampionship(teams, { name: 'Tuesdays' });
  await owner.saveAll({
    groups: [group],
    teams,
    athletes,
    championships: [championship],
  });
  const named = Object.fromEntries(
    [...teams, ...athletes].map(record => [record.name, record]),
  );
  return { group, championship, named };
};

/** Drives a pickup night. */
export const nightPage = (page: Page) => {
  const setup = setupPage(page);
  const report = reportPage(page);
  const chip = (name: string, team: string) =>
    page.getByRole('radio', {
      name: team === 'Out' ? `Out: ${name}` : `${name} plays for ${team}`,
    });

  const night = {
    setup,
    report,
    chip,
    sizes: page.getByTestId('team-sizes').getByRole('img'),

    /** Signs in, and ends on the championship's Table. */
    arrive: async account => {
      await signIn(page, account);
      await setup.row('Tuesday five-a-side').click();
      await setup.row('Tuesdays').click();
      await expect(page.getByRole('tab', { name: 'Matches' })).toBeVisible();
    },

    openTeams: () => setup.tap('Day’s teams'),

    pasteList: async (names: string[]) => {
      await setup.tap('Paste a list');
      await expect(setup.field('List')).toBeFocused();
      await paste(page, chatMessage(names));
      await setup.tap(
        `Add ${names.length} athlete${names.length > 1 ? 's' : ''}`,
      );
    },

    /** Each athlete's chosen chip, as `{Nando: 'Red', Tico: 'Out'}`. */
    drawn: async (athletes: number) => {
      const chosen = page.getByRole('radio', { checked: true });
      await expect(chosen).toHaveCount(athletes);
      const labels = await chosen.evaluateAll(all =>
        all.map(each => each.getAttribute('aria-label')),
      );
      return Object.fromEntries(
        labels.map(label => {
          const [, name, team = 'Out'] = label.match(
            /: (.+?)(?: plays for (.+))?$/,
          );
          return [name, team];
        }),
      );
    },

    /** From the Matches tab, as far as the report. */
    newMatch: async (home: string, away: string) => {
      await setup.tap('New match');
      await setup.choose('Home team', home);
      await setup.choose('Away team', away);
      await setup.tap('Save');
    },

    next: async (home: string, away: string) => {
      await setup.tap(`Next: ${home} v ${away}`);
      await night.expectRunning(home, away);
    },

    expectRunning: async (home: string, away: string) => {
      await expect(report.scoreboard).toContainText('In progress');
      await expect(report.scoreboard).toContainText(
        new RegExp(`${home}.*${away}`),
      );
      await expect(report.button('Pause clock')).toBeVisible();
    },

    /** The names in one column of the Attendance tab. */
    expectSide: (team: string, names: string[]) =>
      expect
        .poll(async () =>
          (
            await page
              .getByRole('group', { name: team, exact: true })
              .getByRole('checkbox')
              .allInnerTexts()
          )
            .map(text => text.split('\n')[0])
            .sort(),
        )
        .toEqual([...names].sort()),
  };
  return night;
};

export const membersOf = (drawn: Record<string, string>, team: string) =>
  Object.keys(drawn).filter(name => drawn[name] === team);
