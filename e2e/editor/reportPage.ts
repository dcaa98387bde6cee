// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { expect, type Locator, type Page } from '@playwright/test';
import escapeRegExp from 'lodash-es/escapeRegExp.js';

export const TYPE_KEYS = {
  goal: 'Goal',
  own_goal: 'Own goal',
  assist: 'Assist',
  save: 'Save',
  yellow: 'Yellow card',
  red: 'Red card',
  foul: 'Foul',
};

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** An athlete's key reads "9 Nando", then any state such as ", booked". */
const athleteKey = (name: string) =>
  new RegExp(`^(\\d+ )?${escapeRegExp(name)}(, .*)?$`);

/** Drives the match report editor that is open on `page`. Athletes go by the name on their key. */
export const reportPage = (page: Page) => {
  const panel = page.getByRole('dialog');
  const offer = page.getByRole('group', { name: 'Assist?' });
  const pad = page.getByRole('group', { name: 'Record an event' });
  const rows = page.getByTestId('timeline-row');

  const report = {
    panel,
    offer,
    pad,
    /** Newest first. */
    rows,
    scoreboard: page.getByRole('region', { name: 'Scoreboard' }),
    /** Such as "2–1". */
    score: page.getByTestId('score'),
    minute: panel.getByRole('textbox', { name: 'Minute' }),
    undo: page.getByRole('button', { name: /^Undo/ }),
    redo: page.getByRole('button', { name: /^Redo/ }),
    button: (name: string | RegExp) => button(page, name),
    row: (name: string | RegExp) => rows.and(page.getByLabel(name)),
    athlete: (name: string, team?: string) =>
      button(
        team ? panel.getByRole('group', { name: team, exact: true }) : panel,
        athleteKey(name),
      ),
    assister: (name: string) => button(offer, athleteKey(name)),

    open: async (match: { id: string }) => {
      await page.goto(`/app/matches/${match.id}`);
      await expect(report.score).toBeVisible();
    },
    tab: (name: 'Events' | 'Attendance' | 'Table') =>
      page.getByRole('tab', { name }).click(),
    /** On a finished report it brings out the pad first. */
    chooseType: async (type: string) => {
      const edit = button(page, 'Edit');
      await expect(pad.or(edit)).toBeVisible();
      if (await edit.isVisible()) {
        await edit.click();
      }
      await button(pad, TYPE_KEYS[type]).click();
    },

    /** A null `name` with a `team` records for an unknown athlete. */
    record: async (
      type: string,
      name: string | null,
      {
        minute,
        team,
        assist,
      }: {
        minute?: number | string | null;
        team?: string;
        assist?: string;
      } = {},
    ) => {
      await report.chooseType(type);
      if (minute !== undefined && minute !== null) {
        await report.minute.fill(String(minute));
      }
      await (
        name ? report.athlete(name, team) : button(panel, `Unknown, ${team}`)
      ).click();
      if (assist) {
        await report.assister(assist).click();
      }
    },

    /** `goal` matches the goal's line, such as /Nando.*34'/. */
    addAssist: async (goal: string | RegExp, name: string) => {
      await report.chooseType('assist');
      await panel.getByRole('button', { name: goal }).click();
      await report.athlete(name).click();
    },

    remove: async (row: Locator) => {
      await row.click();
      await button(panel, 'Remove').click();
    },

    finish: async () => {
      await button(page, 'Finish match').click();
      await button(panel, 'Confirm result').click();
      await expect(report.scoreboard).toContainText('Finished');
    },

    cancel: async () => {
      await button(page, 'Match options').click();
      await button(page, 'Cancel match').click();
      await expect(button(page, 'Keep it')).toBeVisible();
      await button(page, 'Cancel match').click();
      await expect(report.scoreboard).toContainText('Cancelled');
    },

    /** What a screen reader says of each timeline row, newest first. */
    expectTimeline: (lines: (string | RegExp)[]) =>
      expect
        .poll(() =>
          rows.evaluateAll(all =>
            all.map(row => row.getAttribute('aria-label')),
          ),
        )
        .toEqual(
          lines.map(line =>
            typeof line === 'string' ? line : expect.stringMatching(line),
          ),
        ),
  };
  return report;
};
