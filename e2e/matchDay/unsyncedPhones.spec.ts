import { addCoorganizer } from '../../server/test/support/members';
import { paste } from '../season/effort';
import { aMatch, edited, expect, test as base } from '../support';
import { attentionBanner, offlineBanner } from '../sync/banner';
import { createPickup, NAMES, nightPage } from './nightPage';

const EVENING = '2026-03-03T20:00:00Z';

const test = base.extend<{ scene }>({
  /** The owner's phone and a co-organizer's, both offline in the Matches tab, after one game. */
  scene: async ({ page, owner, server, newPhone }, use) => {
    const { group, championship, named } = await createPickup(owner, []);
    const member = await server.signUp();
    await addCoorganizer(owner, group, member);
    await owner.save(
      'matches',
      aMatch(championship, named.Blue, named.Green, {
        kickoff: EVENING,
        status: 'finished',
      }),
    );
    const phones = [page, await newPhone()].map(each => ({
      page: each,
      ...nightPage(each),
    }));
    for (const [at, phone] of phones.entries()) {
      await phone.arrive([owner, member][at]);
      await phone.setup.tab('Matches');
      await expect(phone.page.getByTestId('match-row')).toHaveCount(1);
      await phone.page.context().setOffline(true);
    }
    const reconnect = async () => {
      for (const phone of phones) {
        await expect(offlineBanner(phone.page)).toContainText('pending');
        await phone.page.context().setOffline(false);
        await expect(offlineBanner(phone.page)).toHaveCount(0);
      }
    };
    await use({ phones, reconnect });
    for (const phone of phones) {
      await expect(attentionBanner(phone.page)).toHaveCount(0);
    }
  },
});

const results = async owner =>
  (await owner.pull()).matches
    .map(match => `${match.homeGoals}–${match.awayGoals} ${match.status}`)
    .sort();

test('a list that two phones paste adds each athlete once', async ({
  owner,
  scene: { phones, reconnect },
}) => {
  const lists = [NAMES, [...NAMES.map(name => name.toUpperCase()), 'Tardio']];
  for (const [at, phone] of phones.entries()) {
    await phone.openTeams();
    await phone.pasteList(lists[at]);
    await phone.setup.tap('Shuffle');
    await phone.setup.tap('Save');
  }
  await reconnect();
  await expect
    .poll(async () => (await owner.pull()).dayTeams[0]?.places.length)
    .toBe(19);
  expect((await owner.pull()).athletes.map(({ name }) => name).sort()).toEqual(
    [...NAMES, 'Tardio'].sort(),
  );
});

test('fixtures that two phones add are added once, and a later kick-off undoes no result', async ({
  owner,
  scene: { phones, reconnect },
}) => {
  const [first, second] = phones;
  const addFixtures = async ({ setup }, time) => {
    await setup.tap('Add fixtures');
    await setup.fill({ Time: time });
    await setup.tap('Add 2 fixtures');
  };
  await addFixtures(first, '19:00');
  await first.setup
    .button(/^Enter result/)
    .first()
    .click();
  await first.page.getByRole('radio', { name: '2' }).first().click();
  await first.page.getByRole('radio', { name: '1' }).last().click();
  await first.setup.tap('Save result');
  await addFixtures(second, '21:00');
  await second.page.getByTestId('match-row').first().click();
  await second.setup.tap('Kick off');
  await reconnect();

  await expect(second.report.score).toHaveText('2–1');
  await expect(second.report.scoreboard).toContainText('Finished');
  expect(await results(owner)).toEqual([
    '0–0 finished',
    '0–0 scheduled',
    '2–1 finished',
  ]);
  expect(
    (await owner.pull()).matches
      .map(({ kickoff }) => kickoff.slice(11, 16))
      .sort(),
  ).toEqual(['19:00', '19:00', '20:00']);
});

for (const { minutes, games, title } of [
  { minutes: 0, games: ['1–1 in_progress'], title: 'together is one game' },
  {
    minutes: 10,
    games: ['0–1 in_progress', '1–0 in_progress'],
    title: 'a game apart is a rematch',
  },
]) {
  test(`Next on two phones ${title}`, async ({
    owner,
    scene: { phones, reconnect },
  }) => {
    // Halfway through a span, which the phones' small offsets from the server cannot leave.
    const time = Math.floor(Date.now() / 300_000) * 300_000 + 150_000;
    for (const [at, phone] of phones.entries()) {
      await phone.page.clock.setSystemTime(time + at * minutes * 60_000);
      await phone.page.getByTestId('match-row').click();
      await phone.next('Blue', 'Red');
      await phone.report.record('goal', null, { team: ['Blue', 'Red'][at] });
    }
    await reconnect();
    await expect.poll(() => results(owner)).toEqual(['0–0 finished', ...games]);
  });
}

test('someone deleted or renamed is added anew by the same paste, on a new phone too', async ({
  owner,
  newPhone,
}) => {
  const { group } = await createPickup(owner, []);
  const living = async () =>
    (await owner.pull()).athletes.filter(({ deleted }) => !deleted);
  const pasteOnNewPhone = async (expected: string[]) => {
    const page = await newPhone();
    const { arrive, setup } = nightPage(page);
    await arrive(owner);
    await page.goto(`/app/groups/${group.id}`);
    await setup.tab('Athletes');
    await setup.tap('Paste a list');
    await expect(setup.field('List')).toBeFocused();
    await paste(page, 'Ivo\nRui');
    await setup.tap('Add 2 athletes');
    await expect
      .poll(async () => (await living()).map(({ name }) => name).sort())
      .toEqual(expected);
  };
  await pasteOnNewPhone(['Ivo', 'Rui']);
  const [one, other] = await living();
  await owner.saveAll({
    athletes: [edited(one, { deleted: true }), edited(other, { name: 'Gil' })],
  });
  await pasteOnNewPhone(['Gil', 'Ivo', 'Rui']);
});
