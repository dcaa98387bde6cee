import { addCoorganizer } from '../../server/test/support/members';
import { setupPage } from '../setup/setupPage';
import {
  aGroup,
  createLeague,
  doubleTap,
  expect,
  expectAccessible,
  signIn,
  test,
} from '../support';
import { offlineBanner } from '../sync/banner';
import { countEffort, paste } from './effort';
import { addAndClose, CLUBS, createSeason } from './seasonPage';

const SQUADS = CLUBS.flatMap(team =>
  [...'ABCDEFGHIJKLMNOP'].map((initial, at) => ({
    team,
    name: `${initial}. of ${team}`,
    number: at * 2 + 1,
  })),
);
const CELLS = [
  'Team\tPlayer\tNo.',
  ...SQUADS.map(({ team, name, number }) => `${team}\t${name}\t${number}`),
].join('\r\n');

const openGroup = async (page, account) => {
  const setup = setupPage(page);
  await signIn(page, account);
  await setup.row('Sunday League').click();
  await expect(setup.heading('Sunday League')).toBeVisible();
  return setup;
};

const pasteList = async (page, text) => {
  const setup = setupPage(page);
  await setup.tab('Athletes');
  await setup.tap('Paste a list');
  await expect(setup.field('List')).toBeFocused();
  await paste(page, text);
};

const storedSquads = async account => {
  const { teams, athletes } = await account.pull();
  return athletes
    .map(({ teamId, name, number }) => ({
      team: teams.find(team => team.id === teamId)?.name,
      name,
      number,
    }))
    .sort((a, b) => a.team?.localeCompare(b.team) || a.number - b.number);
};

for (const connection of ['online', 'offline']) {
  test(`8 squads of 16 from a spreadsheet take one paste and 3 taps, ${connection}`, async ({
    page,
    context,
    server,
  }) => {
    const owner = await server.signUp({ tier: 'free' });
    await owner.save('groups', aGroup());
    const setup = await openGroup(page, owner);
    await context.setOffline(connection === 'offline');

    const effort = await countEffort(page);
    await pasteList(page, CELLS);
    await expect(setup.dialog).toContainText('128 new · 8 new teams');
    await setup.tap('Add 128 athletes');
    await expect(setup.row('A. of Athletic')).toBeVisible();
    expect(await effort()).toEqual({ taps: 3, pastes: 1 });

    if (connection === 'offline') {
      await expect(offlineBanner(page)).toContainText('136 changes pending');
      await context.setOffline(false);
    }
    await expect.poll(() => storedSquads(owner)).toEqual(SQUADS);
    const { teams } = await owner.pull();
    expect(new Set(teams.map(team => team.color)).size).toBe(8);
  });
}

test('neither a double tap nor a second paste adds anybody twice', async ({
  page,
  owner,
}) => {
  await createSeason(owner);
  const setup = await openGroup(page, owner);
  await pasteList(page, CELLS);
  await doubleTap(setup.button('Add 128 athletes'));
  await pasteList(page, CELLS.toUpperCase());

  await expect(setup.dialog).toContainText('128 already in the group');
  await expect(setup.button('Add 0 athletes')).toBeDisabled();
  await expect.poll(() => storedSquads(owner)).toEqual(SQUADS);
  expect((await owner.pull()).teams).toHaveLength(8);
});

test('a row that cannot be used shows its cause and can be mended, and closing asks first', async ({
  page,
  owner,
}) => {
  await createLeague(owner);
  const setup = await openGroup(page, owner);
  await pasteList(page, 'Name;Team;Number\nIvo;a;4\nb1;B;\nTó;A;100');

  await expect(page.getByTestId('list-row')).toHaveText([
    /Tó.*Shirt number must be a whole number from 0 to 99/,
    'IvoNo. 4 · A',
    'B1Already in the group',
  ]);
  await expectAccessible(page);
  await setup.tap('Close');
  await setup.tap('Keep editing');
  await setup.field('List').press('ControlOrMeta+End');
  await page.keyboard.press('Backspace');
  await setup.tap('Add 2 athletes');

  await expect
    .poll(() => storedSquads(owner))
    .toContainEqual({ team: 'A', name: 'Tó', number: 10 });
});

test('numbers that run 1, 2, 3 are places until the user says that they are shirts', async ({
  page,
  owner,
}) => {
  await owner.save('groups', aGroup());
  const setup = await openGroup(page, owner);
  await pasteList(page, '1. Ivo\n2. Rui');

  await expect(page.getByTestId('list-row')).toHaveText(['Ivo', 'Rui']);
  await setup.radio('Shirt numbers').click();
  await setup.tap('Add 2 athletes');

  await expect
    .poll(() => storedSquads(owner))
    .toEqual([
      { name: 'Ivo', number: 1 },
      { name: 'Rui', number: 2 },
    ]);
});

test('a ninth team is left out on the Free tier, and the list outlasts a look at the tiers', async ({
  page,
  server,
}) => {
  const owner = await server.signUp({ tier: 'free' });
  await createSeason(owner, CLUBS.slice(0, 7));
  const setup = await openGroup(page, owner);
  await pasteList(page, 'Name,Team\nIvo,Eighth\nRui,Ninth');

  await expect(page.getByTestId('list-row').first()).toHaveText(
    /Rui.*the Free tier includes 8 teams/,
  );
  await setup.tap('See the tiers');
  await expect(setup.heading('Subscription')).toBeVisible();
  await setup.tap('Back');
  await setup.tap('Add 1 athlete');

  await expect
    .poll(() => storedSquads(owner))
    .toEqual([{ team: 'Eighth', name: 'Ivo', number: null }]);
});

test('a co-organizer’s paste adds athletes, but no team', async ({
  page,
  owner,
  server,
}) => {
  const { group } = await createSeason(owner);
  const helper = await server.signUp();
  await addCoorganizer(owner, group, helper);
  const setup = await openGroup(page, helper);
  await pasteList(page, 'Name,Team\nIvo,Forest\nRui,Newcomers');

  await expect(page.getByTestId('list-row').first()).toHaveText(
    /Rui.*only the group's owner adds them/,
  );
  await setup.tap('Add 1 athlete');

  await expect
    .poll(() => storedSquads(owner))
    .toEqual([{ team: 'Forest', name: 'Ivo', number: null }]);
});

test('more than 2,000 rows are refused', async ({ page, owner }) => {
  await owner.save('groups', aGroup());
  const setup = await openGroup(page, owner);
  await pasteList(page, 'Ivo\n'.repeat(2001));

  await expect(setup.alert('at most 2,000 rows')).toBeVisible();
  await expect(setup.button('Add 0 athletes')).toBeDisabled();
});

test('Close straight after Add does not call the list unsaved', async ({
  page,
  owner,
}) => {
  await createSeason(owner);
  const setup = await openGroup(page, owner);
  await pasteList(page, 'Ivo\nRui');
  await addAndClose(setup.button('Add 2 athletes'));
  await expect.poll(() => storedSquads(owner)).toHaveLength(2);
  await expect(setup.button('Discard')).toBeHidden();
});

test('a tap on Close while the list is being added presses nothing beneath it', async ({
  page,
  owner,
}) => {
  await createSeason(owner);
  const setup = await openGroup(page, owner);
  const { x, y, width, height } = await setup
    .button('Edit group')
    .boundingBox();
  const close = [x + width / 2, y + height - 4] as const;
  await pasteList(page, 'Ivo\nRui');

  // The hash of the first new id keeps the page busy until the tap is on its way.
  const tapped = new Promise(resolve =>
    page.route('**/busy', route => {
      resolve(page.touchscreen.tap(...close));
      return route.fulfill();
    }),
  );
  await page.evaluate(() => {
    const { asUintN } = BigInt;
    BigInt.asUintN = (...given) => {
      BigInt.asUintN = asUintN;
      const request = new XMLHttpRequest();
      request.open('GET', '/busy', false);
      request.send();
      return asUintN(...given);
    };
  });
  await setup.tap('Add 2 athletes');
  await tapped;
  await expect.poll(() => storedSquads(owner)).toHaveLength(2);
  await expect(setup.row('Ivo')).toBeVisible();
  await setup.tap('Edit group');
  await expect(setup.field('Name')).toBeVisible();
});

test('Escape on an unsaved list asks, and a second Escape keeps the list', async ({
  page,
  owner,
}) => {
  await createSeason(owner);
  const setup = await openGroup(page, owner);
  await pasteList(page, 'Ivo\nRui');
  await page.keyboard.press('Escape');
  await expect(setup.button('Discard')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(setup.button('Discard')).toBeHidden();
  await expect(setup.button('Add 2 athletes')).toBeVisible();
});
