import type { Page } from '@playwright/test';
import { reportPage } from '../editor/reportPage';
import {
  anEvent,
  edited,
  expect,
  expectAccessible,
  newId,
  signIn,
  test,
} from '../support';
import { openLinkWarm, playedLeague, shownCard } from './sharePage';

test('the page shows the card and names as typed, without JavaScript', async ({
  owner,
  server,
  newPhone,
}) => {
  const { played, teamA } = await playedLeague(owner);
  const name = `<script>&"'`;
  await owner.save('teams', edited(teamA, { name }));
  const page = await newPhone({ javaScriptEnabled: false });
  await page.goto(`${server.url}/m/${played.shareToken}`);

  await expect(page.getByRole('heading')).toHaveText(`${name} 2–1 B`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    `${name} 2–1 B`,
  );
  await expect(page.getByRole('img')).toHaveJSProperty('naturalWidth', 1080);
  await expect(page.getByRole('row').last()).toHaveText('A1 ×2GoalsB1');
});

/** A text's letters as they are painted from the left, where its first letter sets the direction, as in a chat. */
const painted = (page: Page, text: string) =>
  page.evaluate(letters => {
    const line = document.body.appendChild(document.createElement('pre'));
    line.dir = 'auto';
    const node = line.appendChild(new Text(letters));
    return letters
      .split('')
      .map((letter, at) => {
        const range = new Range();
        range.setStart(node, at);
        range.setEnd(node, at + 1);
        return { letter, left: range.getBoundingClientRect().left };
      })
      .sort((a, b) => a.left - b.left)
      .map(({ letter }) => letter)
      .join('')
      .replace(/\p{Cf}/gu, '');
  }, text);

test.describe('a right-to-left name moves no figure on the page or in its preview', () => {
  const NAMES = ['المصري', 'الزمالك', 'محمد'];
  const [home, away, scorer] = NAMES.map(name => [...name].reverse().join(''));

  // Copied text brings invisible direction controls along, often without their closing one.
  for (const [title, control] of Object.entries({
    'as typed': '',
    'pasted with an embedding': '\u202B',
    'pasted with an isolate': '\u2067',
  })) {
    test(title, async ({ page, owner }) => {
      const { played, teamA, teamB, a1 } = await playedLeague(owner);
      const [renamedA, renamedB, renamedScorer] = [teamA, teamB, a1].map(
        (record, at) => edited(record, { name: control + NAMES[at] }),
      );
      await owner.saveAll({
        teams: [renamedA, renamedB],
        athletes: [renamedScorer],
      });
      await page.goto(`/m/${played.shareToken}`);
      const tag = name =>
        page.locator(`meta[property="og:${name}"]`).getAttribute('content');

      for (const result of [
        await page.title(),
        await tag('title'),
        await tag('image:alt'),
      ]) {
        expect.soft(await painted(page, result)).toBe(`${home} 2–1 ${away}`);
      }
      expect
        .soft(await painted(page, await tag('description')))
        .toContain(` · ${home}: ${scorer} ×2 · ${away}: B1`);
      const credit = await page.getByRole('listitem').first().textContent();
      expect(await painted(page, credit)).toBe(`${scorer} ×2`);
    });
  }

  test('the heading has the score between two whole names, also when they wrap', async ({
    page,
    owner,
  }) => {
    const { played, teamA, teamB } = await playedLeague(owner);
    for (const names of [
      ['\u202Bالمصري', 'Rovers'],
      ['نادي شباب الأهلي الرياضي الثقافي', 'نادي اتحاد الزمالك الرياضي'],
    ]) {
      await owner.saveAll({
        teams: [teamA, teamB].map((team, at) =>
          edited(team, { name: names[at] }),
        ),
      });
      await page.goto(`/m/${played.shareToken}`);
      const boxes = await page.getByRole('heading').evaluate(
        (heading, parts) =>
          parts.map(part => {
            const texts = document.createTreeWalker(
              heading,
              NodeFilter.SHOW_TEXT,
            );
            while (!texts.nextNode().textContent.includes(part)) {}
            const start = texts.currentNode.textContent.indexOf(part);
            const range = new Range();
            range.setStart(texts.currentNode, start);
            range.setEnd(texts.currentNode, start + part.length);
            return range.getBoundingClientRect().toJSON();
          }),
        [names[0].replace('\u202B', ''), '2', '1', names[1]],
      );
      const followsOn = boxes.slice(1).map((box, at) => {
        const { right, bottom } = boxes[at];
        return box.left >= right || box.top >= bottom - 1;
      });
      expect.soft(followsOn, names[0]).toEqual([true, true, true]);
    }
  });
});

test('signed out, a link shows the result card, and the report after signing in', async ({
  page,
  owner,
  server,
}) => {
  const { played } = await playedLeague(owner);
  const friend = await server.signUp();
  const report = reportPage(page);
  await page.goto(`/m/${played.shareToken}`);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Open in the browser' }).click();
  await expect(shownCard(page, 'A 2–1 B')).toContainText('FULL TIME');
  await expectAccessible(page);

  await report.button('Sign in for the full report').click();
  const form = page.getByRole('main');
  await form.getByRole('textbox', { name: 'E-mail' }).fill(friend.email);
  await form.getByLabel('Password', { exact: true }).fill(friend.password);
  await report.button('Sign in').click();
  await expect(report.score).toHaveText('2–1');
  await report.button('Back').click();
  await expect(page.getByRole('heading', { name: 'Groups' })).toBeVisible();
});

test("a member's link opens read-only while the app runs, offline too, and leads to the editor", async ({
  page,
  context,
  owner,
}) => {
  const { group, played } = await playedLeague(owner);
  const report = reportPage(page);
  await signIn(page, owner);
  await expect(page.getByText(group.name)).toBeVisible();
  await context.setOffline(true);
  await openLinkWarm(page, played);

  await expect(report.score).toHaveText('2–1');
  await expect(page.getByRole('tab')).toHaveCount(3);
  await expect(report.pad).toBeHidden();
  await report.button('Edit').click();
  await expect(report.button('Share result card')).toBeVisible();
  await report.button('Edit').click();
  await expect(report.pad).toBeVisible();
});

test("a visitor's report follows the match until it is cancelled", async ({
  page,
  owner,
  server,
}) => {
  const { match, b1 } = await playedLeague(owner);
  const report = reportPage(page);
  await owner.save('events', anEvent(match, 'goal', b1));
  await page.clock.install();
  await signIn(page, await server.signUp());
  await openLinkWarm(page, match);
  await expect(report.score).toHaveText('0–1');

  await owner.save('events', anEvent(match, 'goal', b1));
  await page.clock.fastForward(10_000);
  await expect(report.score).toHaveText('0–2');

  await owner.save('matches', edited(match, { status: 'cancelled' }));
  await page.clock.fastForward(10_000);
  await expect(page.getByText('Match unavailable')).toBeVisible();
});

test('an unknown or cancelled match is unavailable, to a member too', async ({
  page,
  owner,
}) => {
  const { played } = await playedLeague(owner);
  await owner.save('matches', edited(played, { status: 'cancelled' }));
  await signIn(page, owner);
  for (const token of [played.shareToken, newId()]) {
    await page.goto(`/app/m/${token}`);
    await expect(page.getByText('Match unavailable')).toBeVisible();
  }
});

test('a link that cannot be loaded says so, and can be tried again', async ({
  page,
  owner,
  server,
}) => {
  const { played } = await playedLeague(owner);
  await page.route(`${server.url}/m/*`, route => route.abort(), { times: 1 });
  await page.goto(`/app/m/${played.shareToken}`);
  await expect(page.getByText('Could not load the match')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(shownCard(page, 'A 2–1 B')).toBeVisible();
});

test.describe('a viewer is told while the refresh fails', () => {
  for (const isSignedIn of [false, true]) {
    test(
      isSignedIn ? 'signed in' : 'signed out',
      async ({ page, owner, server }) => {
        const { played } = await playedLeague(owner);
        const warning = page.getByRole('alert').getByText('may be out of date');
        await page.clock.install();
        if (isSignedIn) {
          await signIn(page, await server.signUp());
        }
        await page.goto(`/app/m/${played.shareToken}/`);
        await expect(page.getByText('Spring Cup').first()).toBeVisible();

        await page.route(`${server.url}/m/*`, route => route.abort(), {
          times: 1,
        });
        await page.clock.fastForward(10_000);
        await expect(warning).toBeVisible();
        await page.clock.fastForward(10_000);
        await expect(warning).toBeHidden();
      },
    );
  }
});
