// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { expect, type Page } from '@playwright/test';
import { aMatch, anEvent, edited } from '../support';

/** Drives the lists and editors that lead up to a match. */
export const setupPage = (page: Page) => {
  const named = (role: Parameters<Page['getByRole']>[0]) => name =>
    page.getByRole(role, { name, exact: true });
  const button = named('button');
  const field = named('textbox');
  const heading = named('heading');

  const setup = {
    button,
    field,
    heading,
    radio: named('radio'),
    checkbox: named('checkbox'),
    dialog: page.getByRole('dialog'),
    /** The messages beside the form's fields. */
    errors: page.getByRole('main').getByRole('alert'),
    /** Not the toast that repeats a field's error. */
    alert: (text: string | RegExp) =>
      page
        .getByRole('alert')
        .filter({ hasText: text, hasNotText: 'Not saved yet.' }),
    row: (text: string | RegExp) =>
      page.getByRole('button').filter({ hasText: text }),
    tap: (name: string | RegExp) => button(name).click(),
    tab: (name: string) => named('tab')(name).click(),
    answer: (name: string) =>
      setup.dialog.getByRole('button', { name, exact: true }).click(),

    fill: async (values: Record<string, string | number>) => {
      for (const [label, value] of Object.entries(values)) {
        await field(label).fill(String(value));
      }
    },

    /** One of a field's chips. */
    choose: (label: string, option: string) =>
      named('radiogroup')(label)
        .getByRole('radio', { name: option, exact: true })
        .click(),

    chooseTeam: async (label: string, team: string) => {
      await setup.tap(new RegExp(`^${label}:`));
      await setup.radio(team).click();
    },

    /** From Groups to the new group's dashboard. */
    addGroup: async (name: string) => {
      await setup.tap('New group');
      await setup.fill({ Name: name });
      await setup.tap('Save');
      await expect(heading(name)).toBeVisible();
    },

    /** From the Teams tab and back, entering the squad by keyboard. */
    addTeam: async (
      name: string,
      squad: { name: string; number?: number }[],
    ) => {
      await setup.tap('New team');
      await setup.fill({ Name: name });
      await setup.tap('Save and add athletes');
      await expect(heading('New athlete')).toBeVisible();
      for (const athlete of squad) {
        await expect(field('Name')).toBeFocused();
        await page.keyboard.insertText(athlete.name);
        await page.keyboard.press('Enter');
        await expect(field('Shirt number')).toBeFocused();
        await page.keyboard.type(String(athlete.number ?? ''));
        await page.keyboard.press('Enter');
        await expect(field('Name')).toHaveValue('');
      }
      await setup.tap('Save');
    },

    /** From the dashboard to the new championship, with all the group's teams. */
    addChampionship: async (name: string, fields = {}) => {
      await setup.tab('Championships');
      await setup.tap('New championship');
      await setup.fill({ Name: name, ...fields });
      await setup.tap('Save');
      await expect(heading(name)).toBeVisible();
    },

    /** From the championship, as far as Save. */
    addMatch: async (home: string, away: string, fields = {}) => {
      await setup.tap('New match');
      await setup.choose('Home team', home);
      await setup.choose('Away team', away);
      await setup.fill(fields);
      await setup.tap('Save');
    },
  };
  return setup;
};

/** Stores a finished match through the API. Each scorer is an athlete, or a team. */
export const play = async (
  owner,
  championship,
  [home, away],
  scorers,
  fields = {},
) => {
  const match = await owner.save(
    'matches',
    aMatch(championship, home, away, fields),
  );
  await owner.saveAll({
    events: scorers.map(scorer => anEvent(match, 'goal', scorer)),
  });
  return owner.save('matches', edited(match, { status: 'finished' }));
};

/** Waits until the server holds such a record, and gives it. */
export const expectStored = async (owner, kind: string, fields: object) => {
  const wanted = expect.objectContaining(fields);
  let records = [];
  await expect
    .poll(async () => (records = (await owner.pull())[kind]))
    .toContainEqual(wanted);
  return records.find(record => wanted.asymmetricMatch(record));
};
