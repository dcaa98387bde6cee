import { addCoorganizer } from '../../../server/test/support/members';
import { createLeague } from '../../../server/test/support/league';
import {
  aMatch,
  anAthlete,
  anEvent,
  edited,
} from '../../../server/test/support/records';
import {
  describeDependents,
  describeWrite,
} from '../../src/screens/Sync/describeWrite';
import { discardWrite, retryWrites } from '../../src/store/actions/queue';
import { selectStuckWrites } from '../../src/store/selectors';
import { standInForTests } from '../support/network';
import { Phone } from '../support/phone';

const server = standInForTests();

test('a match and a guest made offline in a group that is then lost keep their names, and no others stay', async () => {
  const [owner, member] = [await server.signUp(), await server.signUp()];
  const { group, championship, teamA, teamB, a1 } = await createLeague(owner);
  await addCoorganizer(owner, group, member);
  const phone = await Phone.of(server, member);
  await phone.goOffline();
  const match = phone.save('matches', aMatch(championship, teamB, teamA));
  const guest = phone.save('athletes', anAthlete(teamB, { name: 'Guest' }));
  phone.save('events', anEvent(match, 'goal', a1, { minute: 4 }));
  phone.save('events', anEvent(match, 'goal', guest, { minute: 9 }));
  await owner.save('groups', edited(group, { deleted: true }));
  await phone.goOnline();
  await phone.dispatch(retryWrites(phone.select(selectStuckWrites)));
  await phone.start();

  const [report] = phone.select(selectStuckWrites);
  expect(phone.select(describeWrite, report.write).detail).toMatch(/^B v A · /);
  expect(phone.select(describeDependents, report).split('\n')).toEqual([
    "Goal · A1 · A · 4'",
    "Goal · Guest · B · 9'",
  ]);
  const keptNames = () =>
    Object.values(phone.store.getState().replica.bookmark.lastKnown ?? {})
      .map(({ name }) => name)
      .sort();
  expect(keptNames()).toEqual(
    ['A', 'A1', 'B', championship.name, group.name].sort(),
  );

  for (const stuck of phone.select(selectStuckWrites)) {
    await phone.dispatch(discardWrite(stuck));
  }
  await createLeague(member);
  await phone.sync();
  expect(keptNames()).toEqual([]);
});
