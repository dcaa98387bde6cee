import type { Page } from '@playwright/test';
import {
  afterDoubleTap,
  aMatch,
  anEvent,
  doubleTap,
  edited,
  expect,
  signIn,
  test,
} from '../support';
import { seedMatch } from './fixtures';
import { reportPage } from './reportPage';

const CONTROLS =
  'button, [role=button], [role=checkbox], [role=radio], [role=tab]';
/** These are there to be tapped again and again. */
const STEPPERS = /^One minute/;

/** The controls that a finger can reach: those of the topmost dialog, or else of the screen. */
const reachable = async (page: Page) => {
  const dialog = page.getByRole('dialog').last();
  const top = (await dialog.count()) ? dialog : page.getByRole('main').last();
  const controls = top
    .locator(CONTROLS)
    .and(page.locator(':not([aria-disabled=true])'))
    .filter({ visible: true });
  const names = await controls.evaluateAll(all =>
    all.map(each => each.getAttribute('aria-label') ?? each.textContent),
  );
  return { controls, names };
};

/** Double-taps each control of a state, which `reach` makes afresh whenever one has left it. */
const expectOneTapEach = async (
  page: Page,
  reach: () => Promise<unknown>,
  only = /./,
) => {
  await page.addInitScript(() =>
    document.addEventListener('click', () => ((window as any).taps += 1), true),
  );
  await reach();
  const { names } = await reachable(page);
  expect(names).toContainEqual(expect.stringMatching(only));
  for (const [index, name] of names.entries()) {
    if (!only.test(name)) {
      continue;
    }
    if (String((await reachable(page)).names) !== String(names)) {
      await reach();
    }
    await page.evaluate(() => ((window as any).taps = 0));
    await doubleTap((await reachable(page)).controls.nth(index));
    expect(await page.evaluate(() => (window as any).taps), name).toBe(
      STEPPERS.test(name) ? 2 : 1,
    );
  }
};

const tap =
  (...names: (string | RegExp)[]) =>
  async (report: ReturnType<typeof reportPage>) => {
    for (const name of names) {
      await report.button(name).click();
    }
  };

/** Each starts from a match with one goal, changed by `match`. `only` leaves out what another state has. */
const EDITOR_STATES = {
  'before the start': { events: 0 },
  'in progress': {
    only: /^(Undo|Redo|Goal ·)/,
    open: async report => {
      await report.record('foul', 'Rafa');
      await report.record('foul', 'Rafa');
      await report.undo.click();
    },
  },
  'choosing an athlete': { open: tap('Goal') },
  'the assist offer': {
    only: /^(No assist|\d)/,
    open: report => report.record('goal', 'Caio'),
  },
  'choosing an assist': { open: tap('Assist') },
  'changing an event': { open: report => report.rows.click() },
  attendance: {
    only: /^\d|Guests/,
    open: report => report.tab('Attendance'),
  },
  'the line-ups': { open: tap('Goal', 'Add athlete') },
  'the clock': { events: 0, open: tap('Kick off', /^Set clock/) },
  'the length': { events: 0, open: tap('Match length') },
  'half-time': {
    only: /half|clock/i,
    match: { length: { periods: 2, minutes: 25 } },
    open: tap('Start clock', 'Half-time'),
  },
  'the finish': { open: tap('Finish match') },
  finished: { only: /^(Edit|Share|Next)/, match: { status: 'finished' } },
  'the menu': { match: { status: 'finished' }, open: tap('Match options') },
  'a question': { open: tap('Match options', 'Cancel match') },
  cancelled: { only: /^Restore/, match: { status: 'cancelled' } },
};

const FORMS = {
  group: ({ group }) => `group-editor?groupId=${group.id}`,
  team: ({ group, home }) => `groups/${group.id}/team?teamId=${home.id}`,
  athlete: ({ group, named }) =>
    `groups/${group.id}/athlete?athleteId=${named.Caio.id}`,
  championship: ({ group, championship }) =>
    `groups/${group.id}/championship?championshipId=${championship.id}`,
  match: ({ championship }) => `championships/${championship.id}/match`,
};

const SMALL = { homeNames: ['Gato', 'Caio'], awayNames: ['Rafa'] };

test.slow();

for (const [state, setUp] of Object.entries<any>(EDITOR_STATES)) {
  test(`no double tap has a second effect in the editor: ${state}`, async ({
    page,
    owner,
  }) => {
    const { championship, home, away, named } = await seedMatch(owner, SMALL);
    const report = reportPage(page);
    let year = 2020;
    await signIn(page, owner);
    await expectOneTapEach(
      page,
      async () => {
        // Earlier each time, so that it has no match before it to take anything from.
        const match = aMatch(championship, home, away, {
          kickoff: `${year--}-05-03T10:00:00Z`,
        });
        await owner.saveAll({
          matches: [match],
          events:
            setUp.events === 0 ? [] : [anEvent(match, 'goal', named.Gato)],
        });
        await owner.save('matches', edited(match, setUp.match ?? {}));
        await report.open(match);
        await setUp.open?.(report);
        await afterDoubleTap(page);
      },
      setUp.only,
    );
  });
}

for (const [form, pathOf] of Object.entries(FORMS)) {
  test(`no double tap has a second effect in the ${form} form`, async ({
    page,
    owner,
  }) => {
    const league = await seedMatch(owner, SMALL);
    await signIn(page, owner);
    await expectOneTapEach(page, async () => {
      await page.goto(`/app/${pathOf(league)}`);
      await expect(reportPage(page).button('Save')).toBeVisible();
    });
  });
}
