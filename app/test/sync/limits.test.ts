import { addCoorganizer } from '../../../server/test/support/members';
import { plainPicture } from '../../../server/test/support/pictures';
import {
  aChampionship,
  aGroup,
  aMatch,
  anEvent,
  aTeam,
} from '../../../server/test/support/records';
import { cancelPhoto, queuePhoto } from '../../src/store/actions/queue';
import { save } from '../../src/store/actions/save';
import { setUser } from '../../src/store/actions/session';
import {
  selectQueuedPhoto,
  selectReachedLimit,
  selectStuckWrites,
  selectTeam,
} from '../../src/store/selectors';
import { standInForTests } from '../support/network';
import { Phone, settle } from '../support/phone';
import { twoPhones } from './twoPhones';

const server = standInForTests();

const changeTier = async (owner, tier) =>
  (await owner.must('POST', '/me/tier', { tier })).user;

describe('a tier limit', () => {
  test('is met on the phone, offline too', async () => {
    const { first, teamA, teamB } = await twoPhones(server, { tier: 'free' });
    await first.goOffline();
    const cup = aChampionship([teamA, teamB]);
    expect(first.dispatch(save('championships', cup)).limit).toBe(
      'championships',
    );
    expect(first.dispatch(save('groups', aGroup())).limit).toBe('groups');
  });

  const meetLimitInQueue = async () => {
    const scene = await twoPhones(server);
    const { first, owner, teamA, teamB, a1 } = scene;
    await first.goOffline();
    const cup = first.save('championships', aChampionship([teamA, teamB]));
    const final = first.save('matches', aMatch(cup, teamA, teamB));
    first.save('events', anEvent(final, 'goal', a1));
    await changeTier(owner, 'free');
    await first.goOnline();
    return { ...scene, final };
  };

  test('met by a queued write asks for Subscription and keeps the write', async () => {
    const { first, group, final } = await meetLimitInQueue();
    expect(first.select(selectReachedLimit)).toEqual({
      limit: 'championships',
      groupId: group.id,
    });
    expect(first.status).toMatchObject({ pending: 0, attention: 3 });
    expect(first.result(final)).toBeUndefined();
    first.network.log = [];
    await first.sync();
    expect(first.network.log).toEqual(['GET /sync']);
  });

  test.each(['this phone', 'another phone'])(
    'lets it through after an upgrade on %s',
    async where => {
      const { first, second, owner, final } = await meetLimitInQueue();
      await first.start();
      const user = await changeTier(owner, 'basic');
      (where === 'this phone' ? first : second).dispatch(setUser(user));
      await first.sync();
      await second.sync();
      expect(first.status).toMatchObject({ pending: 0, attention: 0 });
      expect(second.result(final)).toBe('1–0 in_progress');
    },
  );

  test("lets a co-organizer's write through after the owner's upgrade", async () => {
    const { owner, group, teamA, teamB } = await twoPhones(server);
    const cup = await owner.save(
      'championships',
      aChampionship([teamA, teamB]),
    );
    const member = await server.signUp({ tier: 'free' });
    await addCoorganizer(owner, group, member);
    const phone = await Phone.of(server, member);
    await changeTier(owner, 'free');
    const final = phone.save('matches', aMatch(cup, teamA, teamB));
    await phone.sync();
    expect(phone.status.attention).toBe(1);

    await changeTier(owner, 'pro');
    await phone.sync();
    expect(phone.status).toMatchObject({ pending: 0, attention: 0 });
    expect((await owner.pull()).matches.map(({ id }) => id)).toContain(
      final.id,
    );
  });
});

describe('a queued photo', () => {
  let photo;
  beforeAll(async () => {
    const png = await plainPicture('red').png().toBuffer();
    photo = { location: png.toString('base64'), type: 'image/png' };
  });

  test('of a group made offline is uploaded after a restart, and keeps later edits', async () => {
    const { first, second, owner } = await twoPhones(server);
    await first.goOffline();
    const team = first.save('teams', aTeam(first.save('groups', aGroup())));
    await first.dispatch(queuePhoto('teams', team.id, photo));
    first.save('teams', { ...team, name: 'Renamed' });
    await first.start();
    expect(first.select(selectQueuedPhoto, team.id)).toEqual(photo);

    await first.goOnline();
    await first.sync();
    await second.sync();
    const { name, crestUrl } = second.select(selectTeam, team.id);
    expect(name).toBe('Renamed');
    expect((await owner.get(new URL(crestUrl).pathname)).status).toBe(200);
    expect(first.status.pending).toBe(0);
    expect(first.discardedPhotos).toEqual([photo]);
  });

  test('holds up no goal while it is slow, and is dropped if cancelled meanwhile', async () => {
    const { first, owner, match, teamA, a1 } = await twoPhones(server);
    const uploading = new Promise(resolve => {
      first.network.onRequest = ({ url }) => {
        first.network.mode = url === '/media' ? 'slow' : 'online';
        return url === '/media' && resolve(undefined);
      };
    });
    await first.dispatch(queuePhoto('teams', teamA.id, photo));
    await uploading;
    first.save('events', anEvent(match, 'goal', a1));
    while (first.status.pending > 1) {
      await settle();
    }
    expect((await owner.pull()).events).toHaveLength(1);

    await first.dispatch(cancelPhoto(teamA.id));
    await first.network.held[0].answer();
    await first.sync();
    expect(first.select(selectTeam, teamA.id).crestUrl).toBeNull();
  });

  test.each(['teams', 'groups'])(
    'leaves the queue when one of the %s that it is for is deleted',
    async kind => {
      const { first, second, group, ...both } = await twoPhones(server);
      const team = first.save('teams', aTeam(group));
      await first.goOffline();
      await first.dispatch(queuePhoto('teams', team.id, photo));
      await second.sync();
      second.save(kind, {
        ...(kind === 'teams' ? team : group),
        deleted: true,
      });
      await second.sync();
      await both.bothOnline();
      expect(first.status).toMatchObject({ pending: 0, attention: 0 });
      expect(first.discardedPhotos).toEqual([photo]);
    },
  );

  test('that the server cannot read needs attention', async () => {
    const { first, teamA } = await twoPhones(server);
    const broken = { ...photo, location: 'bm90IGEgcGljdHVyZQ==' };
    await first.dispatch(queuePhoto('teams', teamA.id, broken));
    await first.sync();
    expect(first.select(selectStuckWrites)).toMatchObject([
      { write: { kind: 'photo' } },
    ]);
  });
});
