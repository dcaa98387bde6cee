import { clientOf } from '../../../server/test/support/client';
import { createLeague } from '../../../server/test/support/league';
import { anEvent } from '../../../server/test/support/records';
import { signOut } from '../../src/store/actions/session';
import {
  selectGroups,
  selectIsErased,
  selectSessionPhase,
} from '../../src/store/selectors';
import { standInForTests } from '../support/network';
import { Phone } from '../support/phone';

const server = standInForTests();

/** A phone with no connection, holding a league and one unsent goal. */
const offlinePhone = async () => {
  const owner = await server.signUp();
  const { group, match, a1 } = await createLeague(owner);
  const phone = await Phone.of(server, owner);
  await phone.open(match);
  await phone.goOffline();
  phone.save('events', anEvent(match, 'goal', a1));
  await phone.sync();
  const session = clientOf(server.url, phone.disk.strings.get('token'));
  return { owner, group, phone, session };
};

const eventually = async check => {
  while (!(await check())) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
};

const isEnded = async session => (await session.get('/me')).status === 401;

/** What the phone still holds of the user, read by opening their data with no connection. */
const heldFor = async (phone, { user }) => {
  phone.network.mode = 'offline';
  phone.disk.strings.set('token', 'any');
  phone.disk.strings.set('user', JSON.stringify(user));
  await phone.start();
  await eventually(() => phone.select(selectSessionPhase) === 'active');
  return [phone.select(selectGroups).length, phone.status.pending];
};

const deleteAccount = owner =>
  owner.must('DELETE', '/account', { confirm: 'DELETE' });

describe('signing out offline ends the session on the server', () => {
  test.each([
    ['on reconnecting', phone => phone.reconnect()],
    ['after a restart', phone => phone.start()],
    ['at the next retry', phone => phone.fireTimers()],
  ])('%s', async (_, resume) => {
    const { owner, phone, session } = await offlinePhone();
    await phone.dispatch(signOut());
    await phone.start();
    expect(await isEnded(session)).toBe(false);

    phone.network.mode = 'online';
    await resume(phone);
    await eventually(() => isEnded(session));
    expect(await isEnded(owner)).toBe(false);
    expect(await heldFor(phone, owner)).toEqual([1, 1]);
  });

  test('and leaves alone the session that the same user has started since', async () => {
    const { owner, phone, session } = await offlinePhone();
    await phone.dispatch(signOut());
    await phone.signIn(owner);
    await phone.goOnline();
    await eventually(() => !phone.disk.strings.has('endedTokens'));
    expect(await isEnded(session)).toBe(true);
    await phone.sync();
    expect(phone.select(selectSessionPhase)).toBe('active');
    expect(phone.status.pending).toBe(0);
  });
});

describe("a deleted account's other phone erases its copy", () => {
  const expire = ({ session }) => session.must('POST', '/auth/signout');

  test.each([
    ['while signed in', () => {}],
    ['after its session had ended', expire],
    ['after it had signed out', ({ phone }) => phone.dispatch(signOut())],
  ])('%s', async (_, before) => {
    const world = await offlinePhone();
    const { owner, phone } = world;
    await before(world);
    await deleteAccount(owner);

    await phone.goOnline();
    await eventually(() => phone.select(selectIsErased));
    expect(phone.select(selectSessionPhase)).toBe('signedOut');
    const settings = JSON.stringify([...phone.disk.strings]);
    expect(settings).not.toContain(owner.user.id);
    expect(await heldFor(phone, owner)).toEqual([0, 0]);
  });

  test('while someone else is signed in, whose data stays', async () => {
    const { owner, phone } = await offlinePhone();
    const other = await server.signUp();
    await createLeague(other);
    await phone.dispatch(signOut());
    await phone.signIn(other);
    await deleteAccount(owner);

    await phone.goOnline();
    await eventually(() => !phone.disk.strings.has('endedTokens'));
    expect(phone.select(selectSessionPhase)).toBe('active');
    expect(phone.select(selectIsErased)).toBe(false);
    expect(await heldFor(phone, owner)).toEqual([0, 0]);
    expect(await heldFor(phone, other)).toEqual([1, 0]);
  });

  test('once its storage works again', async () => {
    const { owner, phone } = await offlinePhone();
    await deleteAccount(owner);
    phone.disk.isFull = true;
    await phone.goOnline();
    await eventually(() => phone.select(selectSessionPhase) === 'signedOut');

    phone.disk.isFull = false;
    await phone.start();
    await eventually(() => !phone.disk.strings.has('endedTokens'));
    expect(await heldFor(phone, owner)).toEqual([0, 0]);
  });
});

test.each([
  ['a session that has expired', 'sessions', 'userId'],
  ['a restored server that never knew the account', 'users', 'id'],
])('%s erases nothing', async (_, table, column) => {
  const { owner, phone } = await offlinePhone();
  const lose =
    table === 'users'
      ? server.database.deleteFrom(table)
      : server.database.updateTable(table).set({ expiresAt: 1 });
  await lose.where(column, '=', owner.user.id).execute();

  await phone.goOnline();
  expect(phone.select(selectSessionPhase)).toBe('expired');
  expect(await heldFor(phone, owner)).toEqual([1, 1]);
});
