import { snapshotOfGroup } from '../../../server/test/support/history';
import { aDay } from '../../../server/test/support/records';
import { selectWholeDay } from '../../src/store/selectors/dayTeams';
import { standInForTests } from '../support/network';
import { twoPhones } from './twoPhones';

const server = standInForTests();
const DAY = '2026-05-03';

test.each([
  ['in the order made', ['first', 'second']],
  ['the other way round', ['second', 'first']],
])(
  'two offline phones’ changes to one day merge athlete by athlete, arriving %s',
  async (_, order) => {
    const world = await twoPhones(server);
    const { championship, teamA, teamB, a1, a2, a3, owner } = world;
    await world.bothOffline();
    world[order[0]].save(
      'dayTeams',
      aDay(championship, [
        [a1, teamB],
        [a2, teamB],
      ]),
    );
    world[order[1]].clockError += 10_000;
    world[order[1]].save('dayTeams', aDay(championship, [[a2, teamA], [a3]]));
    await world.bothOnline();

    const { dayTeams } = await owner.pull();
    expect(dayTeams).toHaveLength(1);
    for (const places of [
      dayTeams[0].places,
      ...[world.first, world.second].map(phone => [
        ...phone.select(selectWholeDay, championship.id, DAY).places.values(),
      ]),
    ]) {
      expect(
        Object.fromEntries(
          places.map(place => [place.athleteId, place.teamId]),
        ),
      ).toEqual({
        [a1.id]: teamB.id,
        [a2.id]: teamA.id,
        [a3.id]: null,
      });
    }
  },
);

test('a restored server gets each athlete’s latest place back, whichever phone is staler', async () => {
  const { first, second, owner, group, championship, teamA, teamB, a1, a2 } =
    await twoPhones(server);
  const restore = await snapshotOfGroup(server.database, group);
  first.save('dayTeams', aDay(championship, [[a2, teamA]]));
  first.save('dayTeams', aDay(championship, [[a1, teamA]]));
  await first.sync();
  await second.sync();
  await second.goOffline();
  first.save('dayTeams', aDay(championship, [[a1, teamB]]));
  await first.sync();
  const { dayTeams } = await owner.pull();
  expect(dayTeams[0].places).toMatchObject([
    { teamId: teamA.id },
    { teamId: teamB.id },
  ]);

  await restore();
  await second.goOnline();
  await first.sync();
  await second.sync();
  expect((await owner.pull()).dayTeams).toEqual(dayTeams);
});
