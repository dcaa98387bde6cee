import type { Locator, Page } from '@playwright/test';
import { aChampionship, aGroup, aTeam } from '../support';

export const CLUBS = [
  'Athletic',
  'Borough',
  'County',
  'Dynamo',
  'Eagles',
  'Forest',
  'Galaxy',
  'Harbour',
];

/** A group whose championship has these teams, and no athletes or matches. */
export const createSeason = async (owner, names = CLUBS, fields = {}) => {
  const group = aGroup();
  const teams = names.map(name =>
    aTeam(group, { name, shortName: name.slice(0, 3).toUpperCase() }),
  );
  const championship = aChampionship(teams, fields);
  await owner.saveAll({
    groups: [group],
    teams,
    championships: [championship],
  });
  return { group, teams, championship };
};

/** The day headings and matches on screen, such as "Sat 7 Nov 2026" and "Athletic 14:30 Borough". */
export const listedMatches = async (page: Page) => {
  const texts = await page
    .getByTestId(/^(day-heading|match-row)$/)
    .filter({ visible: true })
    .allInnerTexts();
  return texts.map(text =>
    text
      .split(/\n+/)
      .filter(part => !/^([A-Z]{3}|Day’s table)$/.test(part))
      .join(' '),
  );
};

/** Presses a panel's Add, and its Close before anything more is painted. */
export const addAndClose = (add: Locator) =>
  add.evaluate(async (key: HTMLElement) => {
    key.click();
    await null;
    key
      .closest('[role=dialog]')
      .querySelector<HTMLElement>('[aria-label=Close]')
      .click();
  });
