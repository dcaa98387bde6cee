import { expectTable } from '../setup/championshipPage';
import { play } from '../setup/setupPage';
import { aChampionship, aGroup, aTeam, expect, signIn, test } from '../support';

test('check 5: level on points and wins, +3 ranks above +1', async ({
  page,
  owner,
}) => {
  const group = aGroup();
  const teams = ['Albion', 'Zenith', 'Rovers'].map(name =>
    aTeam(group, { name }),
  );
  const [albion, zenith, rovers] = teams;
  const cup = aChampionship(teams);
  await owner.saveAll({ groups: [group], teams, championships: [cup] });
  // Albion leads on name and on goals scored, so only the difference can put Zenith first.
  const fourThree = [...Array(4).fill(albion), ...Array(3).fill(rovers)];
  await play(owner, cup, [albion, rovers], fourThree);
  await play(owner, cup, [zenith, rovers], Array(3).fill(zenith));

  await signIn(page, owner);
  await page.goto(`/app/championships/${cup.id}`);

  await expectTable(page, [
    [1, 'Zenith', 1, 1, 0, 0, 3, 0, '+3', 3],
    [2, 'Albion', 1, 1, 0, 0, 4, 3, '+1', 3],
    [3, 'Rovers', 2, 0, 0, 2, 3, 7, '−4', 0],
  ]);
  await expect(
    page.getByText('Zenith is above Albion on goal difference.'),
  ).toBeVisible();
});
