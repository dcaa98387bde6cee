import { findPossibleDuplicates } from '@league/rules';
import { anEvent } from '../../../server/test/support/records';
import { save } from '../../src/store/actions/save';
import { standInForTests } from '../support/network';
import { twoPhones } from './twoPhones';

const server = standInForTests();

describe.each(['goal', 'yellow'])('one %s on two phones', type => {
  const recordTwice = async () => {
    const scene = await twoPhones(server);
    const { first, second, match, a1 } = scene;
    await scene.bothOffline();
    first.save('events', anEvent(match, type, a1, { minute: 30 }));
    second.save('events', anEvent(match, type, a1, { minute: 31 }));
    await scene.bothOnline();
    const flags = () =>
      [first, second].map(phone => findPossibleDuplicates(phone.report(match)));
    const [onFirst, onSecond] = flags();
    expect(onFirst).toHaveLength(1);
    expect(onSecond).toEqual(onFirst);
    const counted = () => second.report(match).totals.home[type];
    return { ...scene, flags, counted, copy: onFirst[0].copy };
  };

  test('one write removes the copy', async () => {
    const { first, copy, flags, counted, bothOnline } = await recordTwice();
    first.save('events', { ...copy, deleted: true });
    await bothOnline();
    expect(flags()).toEqual([[], []]);
    expect(counted()).toBe(1);
  });

  test('one write keeps both, and reopens nothing', async () => {
    const { first, second, match, copy, flags, ...scene } = await recordTwice();
    await first.setStatus(match, 'finished');
    const kept = { ...copy, notDuplicate: true };
    first.dispatch(save('events', kept, { justAfterStored: true }));
    await scene.bothOnline();
    expect(flags()).toEqual([[], []]);
    expect(scene.counted()).toBe(2);
    expect(second.result(match)).toContain('finished');
  });
});
