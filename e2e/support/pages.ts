// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Signs in through the form, from the start, and waits for Groups. */
export const signIn = async (page: Page, { email, password }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(
    page.getByRole('heading', { name: 'Groups', exact: true }),
  ).toBeVisible();
};

/** Resolves once the app can start with no connection. Needs `serviceWorkers: 'allow'`. */
export const waitForOfflineCopy = (page: Page) =>
  // A page that was loading while the worker took over has no controller, but the next load has.
  page.evaluate(async () => {
    await navigator.serviceWorker.ready;
  });

/** Fails on any breach of WCAG 2.2 A or AA that axe finds in what is on screen. */
export const expectAccessible = async (page: Page) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] })`,
  );
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
    ),
  ).toEqual([]);
};

/** For a reload after going back, which changes the browser's address a moment after the screen. */
export const reloadAt = async (page: Page, path: string) => {
  await expect(page).toHaveURL(({ pathname }) => pathname === `/app/${path}`);
  await page.reload();
};
