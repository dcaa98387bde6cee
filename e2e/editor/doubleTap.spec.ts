import { setupPage } from '../setup/setupPage';
import { doubleTap, expect } from '../support';
import { test } from './fixtures';

test('a double tap on Restore match does not reach Undo', async ({
  report,
}) => {
  await report.record('goal', 'Nando');
  await report.cancel();
  await doubleTap(report.button('Restore match'), { x: 0.2 });
  await expect(report.undo).toHaveAccessibleName('Undo: Goal · Nando');
  await expect(report.score).toHaveText('1–0');
});

test('a double tap on a side places one athlete, once', async ({
  page,
  report,
}) => {
  await report.tab('Attendance');
  await report.button('Guests and sides').click();
  const side = name => page.getByRole('checkbox', { name });
  await doubleTap(side('PRA: Caio plays for Praia FC'));
  await expect(side('PRA: Caio plays for Praia FC')).toBeChecked();

  await page.getByRole('textbox').fill('Guto');
  await doubleTap(report.button('VIL: Add Guto to Vila Nova'));
  await expect(side('VIL: Guto plays for Vila Nova')).toBeChecked();
  await report.button('Done').click();
  await report.undo.click();
  await report.undo.click();
  await expect(report.undo).toBeDisabled();
});

test('a double tap on Save in New match opens its report and nothing else', async ({
  page,
  owner,
  league,
  report,
}) => {
  await page.goto(`/app/championships/${league.championship.id}/match`);
  await setupPage(page).choose('Home team', 'Unidos');
  await setupPage(page).choose('Away team', 'Ferro');
  await doubleTap(report.button('Save'), { x: 0.8 });
  await expect(report.scoreboard).toContainText('Unidos');
  await expect(report.panel).toBeHidden();
  await expect.poll(async () => (await owner.pull()).matches).toHaveLength(2);
});

test('two quick taps on neighbouring controls both count', async ({
  page,
  report,
}) => {
  await report.tab('Attendance');
  const boxes = ['Caio', 'Duda'].map(name =>
    page.getByRole('checkbox', { name }),
  );
  const places = await Promise.all(boxes.map(box => box.boundingBox()));
  for (const { x, y, height } of places) {
    await page.touchscreen.tap(x + 12, y + height / 2);
  }
  for (const box of boxes) {
    await expect(box).not.toBeChecked();
  }
});

test('a second tap that comes before the first is painted does not count', async ({
  report,
}) => {
  await report.record('goal', 'Nando');
  await report.record('goal', 'Tico');
  await expect(report.undo).toHaveAccessibleName('Undo: Goal · Tico');
  await report.undo.evaluate(async key => {
    for (const clientX of [100, 104]) {
      const tap = { bubbles: true, cancelable: true, detail: 1, clientX };
      key.dispatchEvent(new MouseEvent('click', tap));
      // React renders here, and the browser does not paint.
      await null;
    }
  });
  await expect(report.undo).toHaveAccessibleName('Undo: Goal · Nando');
  await expect(report.score).toHaveText('1–0');
});
