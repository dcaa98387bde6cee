import {
  aDay,
  aMatch,
  anAthlete,
  anEvent,
  doubleTap,
  edited,
  expect,
  expectAccessible,
  signIn,
  test as base,
} from '../support';
import { createPickup, membersOf, NAMES, nightPage } from './nightPage';

const today = () => new Date().toISOString().slice(0, 10);
const statuses = async owner =>
  (await owner.pull()).matches.map(match => match.status).sort();

const test = base.extend<{ pickup; night: ReturnType<typeof nightPage> }>({
  pickup: async ({ owner }, use) => {
    const pickup = await createPickup(owner);
    const { championship, named } = pickup;
    const game = (home, away, time, fields = {}) =>
      owner.save(
        'matches',
        aMatch(championship, named[home], named[away], {
          kickoff: `${today()}T${time}:00Z`,
          ...fields,
        }),
      );
    /** Such as `{Nando: 'Red'}`. */
    const draw = (teams, day = today()) =>
      owner.save(
        'dayTeams',
        aDay(
          championship,
          Object.entries(teams).map(([name, team]) => [
            named[name],
            named[team],
          ]),
          { day },
        ),
      );
    await use({ ...pickup, game, draw });
  },
  night: async ({ page }, use) => use(nightPage(page)),
});

test('a game begun by mistake is taken back by Undo, and another pairing chosen', async ({
  page,
  owner,
  pickup,
  night,
}) => {
  const { report, setup } = night;
  const first = await pickup.game('Blue', 'Green', '00:00');
  await signIn(page, owner);
  await report.open(first);
  await report.record('goal', null, { team: 'Blue' });
  await report.finish();
  await doubleTap(report.button('Next: Blue v Red'));
  await night.expectRunning('Blue', 'Red');
  await expect(report.panel).toHaveCount(0);

  await doubleTap(report.button('Undo: Start of Blue v Red'));
  await expect(report.score).toHaveText('1–0');
  await expect.poll(() => statuses(owner)).toEqual(['cancelled', 'finished']);
  await setup.tap('Other pairing');
  await expectAccessible(page);
  await setup.tap('Red v Green');
  await night.expectRunning('Red', 'Green');
  await expect
    .poll(() => statuses(owner))
    .toEqual(['cancelled', 'finished', 'in_progress']);
});

test('the day’s next fixture comes first, and taken back it is a fixture again', async ({
  page,
  owner,
  pickup,
  night,
}) => {
  const { report } = night;
  const length = { periods: 1, minutes: 8 };
  const first = await pickup.game('Blue', 'Green', '00:00', {
    venue: 'Pitch 2',
    length,
  });
  const second = await pickup.game('Red', 'Green', '00:10');
  await signIn(page, owner);
  await report.open(first);
  await report.finish();
  await expect(report.button('Other pairing')).toBeVisible();
  await expect(report.button('Day’s teams')).toHaveCount(0);
  await night.next('Red', 'Green');
  await expect
    .poll(async () =>
      (await owner.pull()).matches.find(({ id }) => id === second.id),
    )
    .toMatchObject({ status: 'in_progress', venue: 'Pitch 2', length });

  await report.undo.click();
  await expect.poll(() => statuses(owner)).toEqual(['finished', 'scheduled']);
  await report.open(second);
  await expect(report.scoreboard).toContainText('00:00');
  await expect(report.button('Kick off')).toBeVisible();
});

test('after a draw, the two buttons shorten a long name', async ({
  page,
  owner,
  pickup,
  night: { report },
}) => {
  await owner.save(
    'teams',
    edited(pickup.named.Red, { name: 'Red Lion Rovers' }),
  );
  const match = await pickup.game('Blue', 'Green', '00:00');
  await signIn(page, owner);
  await report.open(match);
  await report.finish();
  await expect(report.button(/^Next/)).toHaveText([
    'Next: Blue v RED',
    'Next: Green v RED',
  ]);
});

test('Next joins the game that another phone began, and an old result offers none', async ({
  page,
  owner,
  pickup,
  night,
}) => {
  const { report } = night;
  const old = await pickup.game('Blue', 'Green', '00:00', {
    kickoff: '2026-05-03T10:00:00Z',
    status: 'finished',
    updatedAt: '2026-05-03T11:00:00Z',
  });
  const first = await pickup.game('Blue', 'Green', '00:00', {
    status: 'finished',
  });
  await pickup.game('Red', 'Green', '00:10', { status: 'in_progress' });
  await signIn(page, owner);
  await report.open(old);
  await expect(report.button('Share result card')).toBeVisible();
  await expect(report.button(/^Next/)).toHaveCount(0);

  await report.open(first);
  await report.button('Next: Red v Green').click();
  await expect(report.scoreboard).toContainText('In progress');
  await expect(report.undo).toBeDisabled();
  expect(await statuses(owner)).toEqual([
    'finished',
    'finished',
    'in_progress',
  ]);
});

test('a forgotten draw is asked for, and the last day’s teams come back in one action', async ({
  page,
  owner,
  pickup,
  night,
}) => {
  const { report, setup } = night;
  await pickup.draw(
    { Nando: 'Blue', Caio: 'Blue', Rafa: 'Green', Tico: 'Out' },
    '2026-05-03',
  );
  const match = await pickup.game('Blue', 'Green', '00:00');
  await signIn(page, owner);
  await report.open(match);
  await setup.tap('Kick off');
  await setup.tap('Draw the day’s teams');
  await setup.tap('Same as 3 May');
  await setup.tap('Back');
  await setup.answer('Keep editing');
  await doubleTap(setup.button('Save'));

  await expect(report.panel).toHaveCount(0);
  await report.tab('Attendance');
  await night.expectSide('Blue', ['Caio', 'Nando']);
  await night.expectSide('Green', ['Rafa']);
  await expect(page.getByText('guest', { exact: true })).toHaveCount(0);
  await expect(setup.button('Draw the day’s teams')).toHaveCount(0);
});

test('a day’s first list says who came, and a later one only adds', async ({
  page,
  owner,
  pickup,
  night,
}) => {
  const { setup } = night;
  await signIn(page, owner);
  await page.goto(`/app/championships/${pickup.championship.id}`);
  await setup.tab('Matches');
  await night.openTeams();
  await night.pasteList(['nando', 'LEO', 'Rafa']);
  await setup.tap('Save');
  await night.openTeams();
  await expect(page.getByText('3 to place, 15 out')).toBeVisible();
  await setup.tap('Shuffle');
  const drawn = await night.drawn(NAMES.length);
  await night.pasteList(['Tico', 'Tardio']);
  await expect(page.getByText('2 to place, 14 out')).toBeVisible();
  await night.chip('Tico', 'Red').click();
  await night.chip('Tardio', 'Red').click();
  expect(await night.drawn(NAMES.length + 1)).toEqual({
    ...drawn,
    Tico: 'Red',
    Tardio: 'Red',
  });
  expect(membersOf(drawn, 'Out')).toHaveLength(15);
  await expectAccessible(page);
});

test('an absence leaves the athlete out of later games, until they are put in one', async ({
  page,
  owner,
  pickup,
  night,
}) => {
  const { report, setup } = night;
  await pickup.draw({ Nando: 'Blue', Caio: 'Blue', Rafa: 'Green' });
  const first = await pickup.game('Blue', 'Green', '00:00');
  await signIn(page, owner);
  await report.open(first);
  await report.tab('Attendance');
  await setup.checkbox('Caio').click();
  await report.finish();
  await night.next('Blue', 'Green');
  await report.tab('Attendance');
  await night.expectSide('Blue', ['Nando']);
  await expect(page.getByText(/^Left out .*Caio/)).toBeVisible();
  await setup.tap('Guests and sides');
  await page.getByRole('textbox').fill('Caio');
  await setup.checkbox('BLU: Caio plays for Blue').click();
  await setup.tap('Done');
  await report.finish();
  await night.next('Blue', 'Green');
  await report.tab('Attendance');
  await night.expectSide('Blue', ['Caio', 'Nando']);
});

test('a transfer, an archive and a redraw move nobody in a match that has started', async ({
  page,
  owner,
  pickup,
  night,
}) => {
  const { report, setup } = night;
  const { Blue, Green, Nando, Caio, Tico } = pickup.named;
  await owner.saveAll({
    athletes: [
      edited(Nando, { teamId: Blue.id }),
      edited(Caio, { teamId: Blue.id }),
    ],
  });
  await pickup.draw({ Rafa: 'Green', Duda: 'Red' });
  const match = await pickup.game('Blue', 'Green', '00:00');
  await signIn(page, owner);
  await report.open(match);
  await setup.tap('Kick off');
  await expect.poll(() => statuses(owner)).toEqual(['in_progress']);

  await pickup.draw({ Rafa: 'Blue', Duda: 'Green' });
  await owner.saveAll({
    athletes: [
      edited(Nando, { teamId: Green.id }),
      edited(Caio, { teamId: Blue.id, archived: true }),
      edited(Tico, { teamId: Green.id }),
    ],
  });
  await report.tab('Attendance');
  await night.expectSide('Green', ['Rafa', 'Tico']);
  await night.expectSide('Blue', ['Caio', 'Nando']);
});

test('a score alone gives no appearance, and its scorers are named from squads registered later', async ({
  page,
  owner,
  pickup,
  night,
}) => {
  const { report, setup } = night;
  const { Blue, Green, Nando } = pickup.named;
  await owner.save('athletes', edited(Nando, { teamId: Blue.id }));
  const match = await pickup.game('Blue', 'Green', '00:00');
  await signIn(page, owner);
  await report.open(match);
  await setup.tap('Match options');
  await setup.tap('Enter result');
  await expect(setup.button('Save result')).toBeDisabled();
  await setup.fill({ 'Goals of Blue': '0', 'Goals of Green': '１1' });
  await doubleTap(setup.button('Save result'));
  await expect(report.score).toHaveText('0–11');
  await expect(report.scoreboard).toContainText('Finished');

  await owner.save('athletes', anAthlete(Green, { name: 'Novato' }));
  await report.rows.first().click();
  await report.panel.getByRole('button', { name: /athlete|scorer/ }).click();
  await expect(report.athlete('Novato')).toBeVisible();
  await report.athlete('Novato').click();
  await report.finish();
  await report.tab('Attendance');
  await night.expectSide('Green', ['Novato']);
  await night.expectSide('Blue', []);
  await expect
    .poll(async () =>
      (await owner.pull()).events.filter(event => event.athleteId),
    )
    .toHaveLength(1);
  expect((await owner.pull()).attendance).toEqual([]);
});

test('a fixture that another phone starts meanwhile takes no second result', async ({
  page,
  owner,
  pickup,
  night,
}) => {
  const { setup } = night;
  const match = await pickup.game('Blue', 'Green', '00:00');
  await signIn(page, owner);
  await page.goto(`/app/matches/${match.id}/result`);
  await setup.choose('Blue', '1');
  await setup.choose('Green', '0');
  await expectAccessible(page);
  await owner.save('events', anEvent(match, 'goal', pickup.named.Blue));
  await expect(page.getByText('no longer unplayed')).toBeVisible();
  await expect(setup.button('Save result')).toBeDisabled();
});
