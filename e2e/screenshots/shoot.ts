import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { madeUpLeague } from '../../demo/league';
import { expect, expectAccessible, test } from '../support';
import { repository } from '../support/buildApp';

/** Writes screenshots/SIZE/NAME.png once nothing is loading, and checks the screen with axe. */
export const shoot = async (page: Page, name: string) => {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  const size = test.info().project.name;
  await page.screenshot({
    path: join(repository, 'screenshots', size, `${name}.png`),
  });
  await expectAccessible(page);
};

/** Gives `owner` the demo's league, and returns its records. */
export const seedDemoLeague = async owner => {
  for (const batch of madeUpLeague()) {
    await owner.saveAll(batch);
  }
  const { groups, championships, teams, athletes, matches } =
    await owner.pull();
  const withStatus = status => matches.find(match => match.status === status);
  return {
    group: groups[0],
    championship: championships[0],
    teams,
    athletes,
    finished: withStatus('finished'),
    inProgress: withStatus('in_progress'),
  };
};
