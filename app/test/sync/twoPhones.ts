import { createLeague } from '../../../server/test/support/league';
import { anEvent } from '../../../server/test/support/records';
import { Phone, resultOf, settle } from '../support/phone';

/** One account on two phones, each with the league's match open. */
export const twoPhones = async (
  server,
  { clockError = 0, tier = 'premium' } = {},
) => {
  const owner = await server.signUp({ tier });
  const league = await createLeague(owner);
  const first = await Phone.of(server, owner);
  const second = await Phone.of(server, owner, clockError);
  const phones = [first, second];
  await Promise.all(phones.map(phone => phone.open(league.match)));
  await Promise.all(phones.map(phone => phone.sync()));

  return {
    ...league,
    owner,
    first,
    second,
    bothOffline: () => Promise.all(phones.map(phone => phone.goOffline())),
    /** The first phone's changes arrive first, and both end up with everything. */
    bothOnline: async () => {
      await first.goOnline();
      await second.goOnline();
      await first.sync();
    },
    /** The match as both phones and the server have it. */
    results: async () => [
      ...phones.map(phone => phone.result(league.match)),
      resultOf((await owner.pull()).matches[0]),
    ],
  };
};

export const everywhere = result => [result, result, result];

export const expireSessions = (server, { user }) =>
  server.database
    .updateTable('sessions')
    .set({ expiresAt: 0 })
    .where('userId', '=', user.id)
    .execute();

/** The first phone is offline, with that many writes waiting. */
export const queueFouls = async (server, count) => {
  const scene = await twoPhones(server);
  const { first, match, a1 } = scene;
  await first.goOffline();
  for (let index = 0; index < count; index++) {
    first.save('events', anEvent(match, 'foul', a1));
  }
  await settle();
  return scene;
};
