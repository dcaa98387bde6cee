import { contrast, tokens } from '../../cards/src';
import { anEvent, expect, signIn, test } from '../support';
import { CROWDED, seedMatch, SIXTEEN } from './fixtures';
import { reportPage } from './reportPage';

const openSixteen = async (page, owner, teams = {}) => {
  const league = await seedMatch(owner, { ...teams, ...SIXTEEN });
  const report = reportPage(page);
  await signIn(page, owner);
  await report.open(league.match);
  return { league, report };
};

const hexOf = (rgb: string) =>
  `#${rgb
    .match(/\d+/g)
    .map(channel => Number(channel).toString(16).padStart(2, '0'))
    .join('')}`;

test('with 16 a side every key shows a large number and a whole, telling name', async ({
  page,
  owner,
}) => {
  const { report } = await openSixteen(page, owner);
  await report.chooseType('goal');
  await page.evaluate(() => document.fonts.ready);
  const keys = report.panel.getByRole('group').getByRole('button');
  await expect(keys).toHaveCount(32);
  await expect(keys.last()).toBeInViewport({ ratio: 1 });
  const shown = await keys.evaluateAll(all =>
    all.map(({ children: [number, name] }) => ({
      name: name.textContent,
      isCut: name.scrollWidth > name.clientWidth,
      nameSize: parseFloat(getComputedStyle(name).fontSize),
      numberSize: parseFloat(getComputedStyle(number).fontSize),
    })),
  );
  expect(
    shown.filter(key => key.isCut || key.nameSize < 13 || key.numberSize < 20),
  ).toEqual([]);
  expect(shown.map(key => key.name)).toEqual(
    expect.arrayContaining(['João', 'José', 'Barbosa', 'Monteiro', 'Thiago']),
  );
});

test('every key’s edge stands out by 3:1, also for a black team', async ({
  page,
  owner,
}) => {
  const { report } = await openSixteen(page, owner, CROWDED);
  await report.chooseType('goal');
  const colorsOf = (keys, property) =>
    keys.evaluateAll(
      (all, name) => [...new Set(all.map(key => getComputedStyle(key)[name]))],
      property,
    );
  const athletes = report.panel.getByRole('group').getByRole('button');
  await expect(athletes).toHaveCount(32);
  expect(await colorsOf(athletes, 'backgroundColor')).toHaveLength(2);
  const keys = athletes
    .or(report.button(/^Unknown/))
    .or(report.pad.getByRole('button'));
  for (const edge of await colorsOf(keys, 'borderTopColor')) {
    expect(contrast(hexOf(edge), tokens.colors.card)).toBeGreaterThanOrEqual(3);
  }
});

test('two team-mates called Paulinho are told apart in the timeline, the link and the rankings', async ({
  page,
  owner,
}) => {
  const { league, report } = await openSixteen(page, owner);
  await report.chooseType('goal');
  await report.button('7 Paulinho').click();
  await report.button('No assist').click();
  await report.expectTimeline([/^Goal · Paulinho #7 ·/]);
  // Also while the other has no event.
  const link = () => page.request.get(`/m/${league.match.shareToken}`);
  await expect.poll(async () => (await link()).text()).toContain('Paulinho #7');

  await report.chooseType('goal');
  await report.button('8 Paulinho').click();
  await report.finish();
  await page.goto(`/app/championships/${league.championship.id}`);
  await page.getByRole('tab', { name: 'Rankings' }).click();
  for (const name of ['Paulinho #7', 'Paulinho #8']) {
    await expect(page.getByTestId('ranking-row').getByText(name)).toBeVisible();
  }
});

test('the smallest phone shows the latest three events', async ({
  page,
  owner,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { match, named } = await seedMatch(owner);
  await owner.saveAll({
    events: [1, 2, 3, 4].map(minute =>
      anEvent(match, 'goal', named.Nando, { minute }),
    ),
  });
  const report = reportPage(page);
  await signIn(page, owner);
  await report.open(match);
  await expect(report.rows.nth(2)).toBeInViewport({ ratio: 1 });
});
