import type { Locator } from '@playwright/test';
import { setupPage } from '../setup/setupPage';
import { playedLeague, shownCard } from '../share/sharePage';
import { anAdjustment, edited, expect, signIn, test } from '../support';

const NAME = 'الأهلي';

/** Where each part of an element's text is painted, from the left. */
const placesOf = (element: Locator, parts: string[]) =>
  element.evaluate(
    (node, wanted) =>
      wanted.map(part => {
        const texts = document.createTreeWalker(node, NodeFilter.SHOW_TEXT);
        while (!texts.nextNode().textContent.includes(part)) {}
        const start = texts.currentNode.textContent.indexOf(part);
        const range = new Range();
        range.setStart(texts.currentNode, start);
        range.setEnd(texts.currentNode, start + part.length);
        return range.getBoundingClientRect().left;
      }),
    parts,
  );

const expectInOrder = async (element: Locator, parts: string[]) => {
  const places = await placesOf(element, parts);
  expect.soft(places).toEqual([...places].sort((a, b) => a - b));
};

test('an Arabic name starts where the others do, and moves no word or figure beside it', async ({
  page,
  owner,
}) => {
  const { championship, teamA, teamB } = await playedLeague(owner);
  await owner.saveAll({
    teams: [edited(teamA, { name: NAME }), edited(teamB, { name: 'Rovers' })],
    adjustments: [anAdjustment(championship, teamA)],
  });
  await signIn(page, owner);
  await page.goto(`/app/championships/${championship.id}`);

  const startOf = name =>
    placesOf(page.getByText(name, { exact: true }), [name]);
  expect.soft(await startOf(NAME)).toEqual(await startOf('Rovers'));
  await expectInOrder(page.getByText(`${NAME} is above`), [NAME, 'is above']);
  const footnote = ['*', NAME, '−', '3', 'points'];
  await expectInOrder(page.getByText('Ineligible athlete'), footnote);

  await setupPage(page).tap('Share');
  await expectInOrder(
    shownCard(page, 'Table').getByText('Ineligible athlete'),
    footnote,
  );
});
