import {
  createPickup,
  KEEPERS,
  membersOf,
  NAMES,
  nightPage,
} from '../matchDay/nightPage';
import { aDay, aMatch, test } from '../support';
import { shoot } from './shoot';

test('a pickup night', async ({ page, owner }) => {
  const { championship, named } = await createPickup(owner, KEEPERS);
  await owner.save('dayTeams', aDay(championship, [[named.Gato, named.Red]]));
  const night = nightPage(page);
  const { setup, report } = night;
  await night.arrive(owner);
  await setup.tab('Matches');
  await shoot(page, 'night-no-matches');
  await night.newMatch('Blue', 'Green');
  await shoot(page, 'night-draw-forgotten');
  await setup.tap('Draw the day’s teams');
  await night.pasteList(NAMES);
  await shoot(page, 'night-pasted');
  await setup.tap('Shuffle');
  const drawn = await night.drawn(NAMES.length);
  await shoot(page, 'night-shuffled');
  await setup.tap('Save');
  await setup.tap('Kick off');
  await report.tab('Attendance');
  await page
    .getByRole('checkbox', { name: membersOf(drawn, 'Blue')[0] })
    .click();
  await report.tab('Events');
  await report.record('goal', membersOf(drawn, 'Blue')[1]);
  await report.finish();
  await shoot(page, 'night-next');
  await night.next('Blue', 'Red');
  await shoot(page, 'night-next-begun');
  await report.tab('Attendance');
  await shoot(page, 'night-left-out');
  await setup.tap('Guests and sides');
  await page.getByRole('textbox').fill('Tardio');
  await setup.tap('BLU: Add Tardio to Blue');
  await shoot(page, 'night-newcomer');
  await setup.tap('Done');
  await report.tab('Events');
  await report.finish();
  await shoot(page, 'night-who-stays-on');
  await setup.tap('Other pairing');
  await shoot(page, 'night-other-pairing');
});

test('entering results', async ({ page, owner }) => {
  const { championship, named } = await createPickup(owner);
  const { Blue, Green, Red } = named;
  await owner.saveAll({
    matches: [
      aMatch(championship, Blue, Green),
      aMatch(championship, Red, Blue),
    ],
  });
  const { arrive, setup } = nightPage(page);
  await arrive(owner);
  await setup.tab('Matches');
  await shoot(page, 'result-fixtures');
  await setup.tap('Enter result: Blue v Green');
  await setup.choose('Blue', '3');
  await setup.field('Goals of Green').fill('12');
  await shoot(page, 'result-entry');
  await setup.tap('Save result');
  await shoot(page, 'result-next');
});
