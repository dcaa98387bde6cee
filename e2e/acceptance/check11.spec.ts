import { setupPage } from '../setup/setupPage';
import {
  addSystemShare,
  decode,
  playedLeague,
  shownCard,
} from '../share/sharePage';
import { edited, expect, signIn, test } from '../support';

test('check 11: the player card shows name, number and career totals, and the share sheet opens', async ({
  page,
  owner,
}) => {
  const { group, a1 } = await playedLeague(owner);
  await owner.save('athletes', edited(a1, { name: 'Ana Lima', number: 17 }));
  const nextShared = await addSystemShare(page);
  const app = setupPage(page);
  await signIn(page, owner);
  await app.row(group.name).click();
  await app.tab('Athletes');
  await app.row('Ana Lima').click();
  await app.tap('Share player card');

  await expect(shownCard(page, 'Ana Lima').locator('text')).toHaveText([
    ...['AL', '17', 'Ana Lima', 'A', 'Career · Sunday League'],
    ...['1', 'Matches', '2', 'Goals', '0', 'Assists', '0', 'Saves'],
    ...['0', 'Yellow cards', '0', 'Red cards', '0', 'Fouls'],
  ]);

  await app.tap('Share');
  const image = await decode((await nextShared()).image);
  expect([image.width, image.height]).toEqual([1080, 1350]);
  expect(image.at(540, 140)).toEqual([0x22, 0xc5, 0x5e, 255]);
  expect(image.count([0xff, 0xb4, 0x44])).toBeGreaterThan(3000);
});
