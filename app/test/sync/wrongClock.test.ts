import { anEvent } from '../../../server/test/support/records';
import { holdTheClock, letTimePass } from '../support/clock';
import { standInForTests } from '../support/network';
import { DAY, settle } from '../support/phone';
import { everywhere, twoPhones } from './twoPhones';

holdTheClock();
const server = standInForTests();

describe.each([
  ['ahead', DAY],
  ['behind', -DAY],
])('a clock that jumps a day %s while offline', (_, jump) => {
  describe.each(['runs on', 'restarts'])('and the app %s', app => {
    const edits = async order => {
      const { first, second, match, a1, ...scene } = await twoPhones(server);
      const goal = first.save('events', anEvent(match, 'goal', a1));
      await scene.bothOnline();
      await first.goOffline();
      const steps = {
        jump: () => (first.clockError += jump),
        back: () => (first.clockError -= jump),
        edit: () => first.save('events', { ...goal, minute: 30 }),
        remove: async () => {
          second.save('events', { ...goal, deleted: true });
          await second.setStatus(match, 'finished');
          await second.sync();
        },
      };
      for (const name of order) {
        letTimePass();
        await steps[name]();
      }
      await settle();
      letTimePass();
      await (app === 'restarts' && first.start());
      await scene.bothOnline();
      return scene.results();
    };

    test.each([
      ['jump edit remove', '0–0 finished'],
      ['edit jump remove', '0–0 finished'],
      ['jump edit remove back', '0–0 finished'],
      ['jump remove edit back', '1–0 in_progress'],
      ['jump remove edit', '1–0 in_progress'],
      ['remove edit jump', '1–0 in_progress'],
    ])('lets what was really done last win: %s', async (order, result) => {
      expect(await edits(order.split(' '))).toEqual(everywhere(result));
    });
  });
});

test('a kick-off whose times are put right still does not beat a finish', async () => {
  const { first, second, match, ...scene } = await twoPhones(server);
  await first.goOffline();
  letTimePass();
  await second.setStatus(match, 'finished');
  await second.sync();
  letTimePass();
  first.clockError = -DAY;
  first.edit('matches', match, { venue: 'North pitch' });
  await first.setStatus(match, 'in_progress');
  await scene.bothOnline();
  expect(await scene.results()).toEqual(everywhere('0–0 finished'));
});
