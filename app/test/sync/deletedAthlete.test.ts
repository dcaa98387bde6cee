import { snapshotOfGroup } from '../../../server/test/support/history';
import { anEvent } from '../../../server/test/support/records';
import { selectAthlete } from '../../src/store/selectors';
import { holdTheClock, letTimePass } from '../support/clock';
import { standInForTests } from '../support/network';
import { twoPhones } from './twoPhones';

holdTheClock();
const server = standInForTests();

const NAME = 'Joana Prado';

const athletesOn = phone =>
  JSON.stringify([...phone.store.getState().replica.ledger.athletes.values()]);

const withChild = async () => {
  const scene = await twoPhones(server);
  scene.first.edit('athletes', scene.a1, { name: NAME, birthYear: 2014 });
  await scene.bothOnline();
  expect(athletesOn(scene.second)).toContain(NAME);
  letTimePass();
  return scene;
};

test('a deleted athlete leaves both phones, with the edit that one had queued', async () => {
  const { first, second, a1, bothOnline } = await withChild();
  await second.goOffline();
  second.edit('athletes', a1, { nickname: NAME });
  first.edit('athletes', a1, { deleted: true });
  await bothOnline();
  expect(athletesOn(first) + athletesOn(second)).not.toContain(NAME);
});

test('a goal recorded offline brings a deleted athlete back by name', async () => {
  const { first, second, a1, match, bothOnline } = await withChild();
  second.network.mode = 'offline';
  second.save('events', anEvent(match, 'goal', a1));
  first.edit('athletes', a1, { deleted: true });
  await first.sync();
  await bothOnline();
  for (const phone of [first, second]) {
    expect(phone.select(selectAthlete, a1.id)).toMatchObject({
      name: NAME,
      archived: true,
    });
  }
});

test('a restored server gets the deletion back, and keeps the name that it had', async () => {
  const { first, second, owner, group, a1, match, bothOnline } =
    await withChild();
  const restore = await snapshotOfGroup(server.database, group);
  first.edit('athletes', a1, { name: 'Renamed' });
  first.edit('athletes', a1, { deleted: true });
  await bothOnline();
  await restore();
  letTimePass();
  await bothOnline();
  expect(JSON.stringify(await owner.pull())).not.toContain(NAME);
  expect(athletesOn(first) + athletesOn(second)).not.toContain(NAME);
  expect(first.status).toMatchObject({ pending: 0, attention: 0 });

  await owner.save('events', anEvent(match, 'goal', a1));
  await first.sync();
  expect(first.select(selectAthlete, a1.id).name).toBe(NAME);
});
