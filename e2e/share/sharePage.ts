import { expect, type Page } from '@playwright/test';
import { play } from '../setup/setupPage';
import { createLeague } from '../support';

export { decode } from '../../server/test/support/pictures';

/** The league of `createLeague`, and a match that A won 2–1: A1, A1 and B1 scored. */
export const playedLeague = async owner => {
  const league = await createLeague(owner);
  const { championship, teamA, teamB, a1, b1 } = league;
  const played = await play(owner, championship, [teamA, teamB], [a1, a1, b1]);
  return { ...league, played };
};

/**
 * Desktop Chromium has no share sheet, so this gives the page one. Call it before the first
 * `goto`; the result waits for the next thing that the app hands to it.
 */
export const addSystemShare = async (page: Page) => {
  const received = [];
  await page.exposeFunction('onShared', shared => received.push(shared));
  await page.addInitScript(`
    navigator.canShare = () => true;
    navigator.share = async ({ text, files: [file] = [] }) => onShared({
      text,
      image: file && await new Promise(resolve => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result.split(',')[1]);
        reader.readAsDataURL(file);
      }),
    });`);
  return async () => {
    await expect.poll(() => received.length).toBe(1);
    const { text, image } = received.pop();
    return { link: text, image: image && Buffer.from(image, 'base64') };
  };
};

/** The card on screen, by the start of its spoken description. */
export const shownCard = (page: Page, name: string | RegExp) =>
  page.getByRole('img', { name });

/** A link that arrives while the app is running. */
export const openLinkWarm = (page: Page, { shareToken }) =>
  page.evaluate(path => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/m/${shareToken}`);
