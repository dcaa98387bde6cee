import type { Page } from '@playwright/test';
import { expect } from '../support';
import { test } from './fixtures';

const side = (page: Page, team: string) =>
  page.getByRole('group', { name: team, exact: true }).getByRole('checkbox');

test('an athlete with an event cannot be absent, and an event for an absent one asks first', async ({
  page,
  report,
}) => {
  const box = (name: string) => page.getByRole('checkbox', { name });
  await report.record('foul', 'Caio');
  await report.tab('Attendance');
  await box('Caio').click();
  await expect(page.getByRole('alert')).toContainText(
    'has events in this match',
  );
  await expect(box('Caio')).toBeChecked();
  await box('Duda').click();
  await box('Tico').click();
  await report.undo.click();
  await expect(page.getByText('6 of 7 present')).toBeVisible();

  await report.tab('Events');
  await report.chooseType('goal');
  await expect(report.athlete('Duda')).toHaveAccessibleName('5 Duda, absent');
  await report.athlete('Duda').click();
  await expect(page.getByText('Duda is marked absent')).toBeVisible();
  await report.button('Cancel').click();
  await expect(report.score).toHaveText('0–0');
  await report.athlete('Duda').click();
  await report.button('Mark present').click();
  await expect(report.score).toHaveText('1–0');
  await report.tab('Attendance');
  await expect(box('Duda')).toBeChecked();
});

test('moving an absent athlete, or taking them off, asks before the absence goes', async ({
  page,
  report,
}) => {
  const chip = (team: string) =>
    report.panel.getByRole('checkbox', { name: `Duda plays for ${team}` });
  await report.tab('Attendance');
  await page.getByRole('checkbox', { name: 'Duda' }).click();
  await report.button('Guests and sides').click();
  await chip('Vila Nova').click();
  await expect(
    page.getByText(/off this match removes the absence/),
  ).toBeVisible();
  await report.button('Cancel').click();
  await chip('Praia FC').click();
  await report.button('Cancel').click();
  await expect(chip('Vila Nova')).toBeChecked();
  await expect(report.panel).toContainText('absent');

  await chip('Praia FC').click();
  await report.button('Mark present').click();
  await report.button('Done').click();
  await expect(
    side(page, 'Praia FC').filter({ hasText: 'Duda' }),
  ).toBeChecked();
});

test('a new athlete is added by name in the middle of a goal, which keeps its minute', async ({
  page,
  owner,
  report,
}) => {
  await report.chooseType('goal');
  await report.minute.fill('18');
  await report.button('Add athlete').click();
  await page.getByRole('textbox').fill('  leo ');
  await report.button('PRA: Add leo to Praia FC').click();
  await expect(page.getByText('Léo is already in this group')).toBeVisible();
  await report.button('Cancel').click();
  await page.getByRole('textbox').fill('Bruninho');
  await report.button('PRA: Add Bruninho to Praia FC').click();
  await report.button('Done').click();
  await report.athlete('Bruninho').click();
  await report.expectTimeline(["Goal · Bruninho · 18' · 0–1 · Praia FC"]);
  await expect
    .poll(async () =>
      (await owner.pull()).athletes.find(({ name }) => name === 'Bruninho'),
    )
    .toMatchObject({ teamId: null });
});

test('anyone can change sides or be taken off, unless they have an event', async ({
  page,
  report,
}) => {
  const place = (name: string) =>
    report.panel.getByRole('checkbox', { name }).click();
  await report.record('goal', 'Nando');
  await report.tab('Attendance');
  await report.button('Guests and sides').click();
  await place('Caio plays for Praia FC');
  await place('Duda plays for Vila Nova');
  await place('Nando plays for Praia FC');
  await expect(report.panel.getByRole('alert')).toContainText(
    'has events for the other team',
  );
  await report.button('Done').click();
  await expect(side(page, 'Vila Nova')).toHaveText([
    /Tico/,
    /Léo/,
    /Nando/,
    /Zeca/,
    /Gato/,
  ]);
  await expect(
    side(page, 'Praia FC').filter({ hasText: 'Caio' }),
  ).toContainText('guest');
});
