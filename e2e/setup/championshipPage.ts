import { expect, type Page } from '@playwright/test';

/** Rows read `[position, team, P, W, D, L, GF, GA, GD, Pts]`, with GD as shown: "+1", "−1". */
export const expectTable = async (page: Page, rows: (string | number)[][]) => {
  await page.getByRole('tab', { name: 'Table' }).click();
  await expect(page.getByRole('table').getByRole('cell')).toHaveText(
    rows.flat().map(String),
  );
};

/** Lines read "rank. name, count". */
export const expectRanking = async (
  page: Page,
  category: string,
  lines: string[],
) => {
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await page.getByRole('radio', { name: category, exact: true }).click();
  if (lines.length === 0) {
    await expect(page.getByText('Nobody is ranked yet')).toBeVisible();
  }
  await expect
    .poll(() =>
      page
        .getByTestId('ranking-row')
        .filter({ visible: true })
        .allInnerTexts()
        .then(rows =>
          rows.map(row => {
            const [rank, name, ...rest] = row.split(/\n+/);
            return `${rank}. ${name}, ${rest.at(-1)}`;
          }),
        ),
    )
    .toEqual(lines);
};
