import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from '../support';
import { CROWDED, seedMatch } from './fixtures';
import { reportPage } from './reportPage';
import { enlargeText, visitEditorStates } from './states';

/** Whatever can be tapped and is smaller than a thumb or sticks out of the window. */
const misfits = (page: Page) =>
  page
    .locator('[role=button],[role=checkbox],[role=radio],button,input')
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const { width, height, left, right } =
            control.getBoundingClientRect();
          return (
            width > 0 &&
            (Math.min(width, height) < 43.5 ||
              left < 0 ||
              right > window.innerWidth)
          );
        })
        .map(
          control => control.getAttribute('aria-label') ?? control.textContent,
        ),
    );

const SETTINGS = [
  { name: 'a usual phone', width: 390, height: 844, data: {} },
  {
    name: 'the smallest phone, with 25 a side',
    width: 320,
    height: 568,
    data: CROWDED,
  },
  { name: 'a tablet, with 25 a side', width: 820, height: 1180, data: CROWDED },
  {
    name: 'a phone with text at 150%',
    width: 390,
    height: 844,
    data: CROWDED,
    textScale: 1.5,
  },
];

for (const { name, width, height, data, textScale } of SETTINGS) {
  test(`every state fits and is accessible on ${name}`, async ({
    page,
    owner,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    const league = await seedMatch(owner, data);
    const report = reportPage(page);
    await signIn(page, owner);
    await report.open(league.match);
    if (textScale) {
      await enlargeText(page, textScale);
    }
    await visitEditorStates(page, owner, league, async state => {
      expect(await misfits(page), state).toEqual([]);
      await expectAccessible(page);
      if (['who-scored', 'who-assisted', 'change-event'].includes(state)) {
        const board = await report.scoreboard.boundingBox();
        const title = await report.panel.getByRole('heading').boundingBox();
        expect(title.y, state).toBeGreaterThan(board.y + board.height);
      }
    });
  });
}

test('both 25-athlete squads are in view without scrolling on a usual phone', async ({
  page,
  owner,
}) => {
  const report = reportPage(page);
  const { match } = await seedMatch(owner, CROWDED);
  await signIn(page, owner);
  await report.open(match);
  await report.chooseType('goal');
  for (const name of ['Caio', CROWDED.homeNames[24], CROWDED.awayNames[24]]) {
    await expect(report.athlete(name)).toBeInViewport({ ratio: 1 });
  }
});

test('a window turned on its side keeps the offer, both squads and the timeline in view', async ({
  page,
  owner,
}) => {
  const report = reportPage(page);
  const { match } = await seedMatch(owner);
  await signIn(page, owner);
  await report.open(match);
  await report.record('goal', 'Nando');
  await expect(report.offer).toBeVisible();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(report.assister('Gato')).toBeInViewport({ ratio: 1 });
  await report.assister('Gato').click();
  await expect(report.row(/assist Gato/)).toBeInViewport({ ratio: 1 });

  await report.chooseType('goal');
  for (const name of ['Caio', 'Gato', 'Muralha']) {
    await expect(report.athlete(name)).toBeInViewport({ ratio: 1 });
  }
});
