import type { Page } from '@playwright/test';
import { PAGE_SIZE } from '../../server/src/sync/pull';
import {
  anAthlete,
  createLeague,
  edited,
  expect,
  signIn,
  test,
} from '../support';
import { setupPage } from './setupPage';

/** Opens the address on a phone that has no data yet, and only then lets the data come. */
const openBeforeSync = async (page: Page, owner, address: string) => {
  await page.route('**/sync*', () => {});
  await signIn(page, owner);
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/sync*', route => released.then(() => route.continue()));
  await page.goto(`/app/${address}`);
  await expect(setupPage(page).heading('Loading')).toBeVisible();
  release();
};

const EDITORS = {
  group: ({ group }) => [`group-editor?groupId=${group.id}`, group],
  team: ({ group, teamA }) => [
    `groups/${group.id}/team?teamId=${teamA.id}`,
    teamA,
  ],
  athlete: ({ group, a1 }) => [
    `groups/${group.id}/athlete?athleteId=${a1.id}`,
    a1,
  ],
};

for (const [kind, addressOf] of Object.entries(EDITORS)) {
  test(`the ${kind} editor opened during a first sync starts from the stored ${kind}`, async ({
    page,
    owner,
  }) => {
    const [address, record] = addressOf(await createLeague(owner));
    await openBeforeSync(page, owner, address);
    await expect(setupPage(page).field('Name')).toHaveValue(record.name);
  });
}

test('the championship editor waits for teams that come on a later page', async ({
  page,
  owner,
}) => {
  const setup = setupPage(page);
  const { group, championship, teamA, teamB } = await createLeague(owner);
  // A team that was edited after a page's worth of other changes.
  await owner.saveAll({
    athletes: Array.from({ length: PAGE_SIZE }, () => anAthlete(teamA)),
  });
  await owner.save('teams', edited(teamB, { name: 'Renamed' }));

  await openBeforeSync(
    page,
    owner,
    `groups/${group.id}/championship?championshipId=${championship.id}`,
  );

  await expect(setup.field('Name')).toHaveValue(championship.name);
  await expect(setup.checkbox(/Renamed/)).toBeChecked();
});
