import { clientOf } from '../support/client';
import { createLeague } from '../support/league';
import { addCoorganizer, invite } from '../support/members';
import { pictureForm, plainPicture } from '../support/pictures';
import { aMark, anEvent, edited } from '../support/records';
import {
  register,
  serverWithMailbox,
  signIn,
  signUp,
  statusCounts,
  times,
} from './support';

const server = serverWithMailbox();

const deleteAccount = account =>
  account.delete('/account', { confirm: 'DELETE' });

/** Every row of every table, whatever tables there are. */
const dump = async () => {
  const tables = await server.database.introspection.getTables();
  const rows = {};
  for (const { name } of tables) {
    rows[name] = await server.database.selectFrom(name).selectAll().execute();
  }
  return rows;
};

const upload = async (account, fields) => {
  const form = pictureForm(await plainPicture('red').png().toBuffer(), fields);
  return (await account.must('POST', '/media', form)).url;
};

test('no row, image or link of the account and its groups is left, and nothing else changes', async () => {
  const [bystander, member] = await times(2, () => server.signUp());
  await createLeague(bystander);
  const before = await dump();

  const owner = await register(server);
  await owner.must('POST', '/me/tier', { tier: 'pro' });
  const [{ group, teamA, match, a1, a2 }] = await times(2, () =>
    createLeague(owner),
  );
  await addCoorganizer(owner, group, member);
  await member.save('events', anEvent(match, 'goal', a1));
  await owner.save('attendance', aMark(match, a2, false));
  await owner.must('POST', '/auth/reset', { email: owner.email });
  const crestUrl = await upload(owner, { purpose: 'photo', groupId: group.id });
  await owner.save('teams', edited(teamA, { crestUrl }));
  const addresses = [
    crestUrl,
    await upload(owner, {}),
    await upload(member, { purpose: 'share', groupId: group.id }),
    (await invite(owner, group)).link,
    `${server.url}/m/${match.shareToken}`,
    `${server.url}/m/${match.shareToken}/card.png`,
  ];
  const open = () =>
    Promise.all(
      addresses.map(url => server.nobody.get(url.replace(server.url, ''))),
    );
  expect(statusCounts(await open())).toEqual({ 200: 6 });
  const { cursor } = await member.pull();

  expect((await deleteAccount(owner)).status).toBe(200);

  // What stays is hashes: of each group's id, of the session's token, and of what the slowing of mail counts.
  const after = await dump();
  const hash = expect.stringMatching(/^[\da-f]{64}$/);
  expect(after).toEqual({
    ...before,
    deletedGroups: [{ idHash: hash }, { idHash: hash }],
    deletedSessions: [{ tokenHash: hash }],
    attempts: Array(4).fill({
      key: hash,
      count: 1,
      lastAt: expect.any(Number),
    }),
  });
  expect(statusCounts(await open())).toEqual({ 404: 6 });
  expect((await owner.get('/me')).status).toBe(401);
  expect((await signIn(server, owner.email)).status).toBe(401);
  expect((await member.pull(cursor)).groupIds).toEqual([]);
  const again = await signUp(server, { email: owner.email });
  expect((await again.post('/groups', edited(group))).status).toBe(404);
});

test("each token that the account ever had says that it was deleted, and nobody else's does", async () => {
  const account = await register(server);
  const signedOut = clientOf(
    server.url,
    (await signIn(server, account.email)).body.token,
  );
  const bystander = await server.signUp();
  await signedOut.must('POST', '/auth/signout');
  await bystander.must('POST', '/auth/signout');
  await deleteAccount(account);

  const callers = [
    account,
    signedOut,
    bystander,
    clientOf(server.url, 'unknown'),
  ];
  const replies = await Promise.all(callers.map(one => one.get('/sync')));
  expect(statusCounts(replies)).toEqual({ 401: 4 });
  expect(replies.map(({ body }) => body.code)).toEqual([
    'account_deleted',
    'account_deleted',
    'signed_out',
    'signed_out',
  ]);
});

test.each([undefined, {}, { confirm: 'delete' }, { confirm: true }])(
  'nothing is deleted on %j',
  async body => {
    const account = await server.signUp();
    const reply = await account.delete('/account', body);
    expect(reply.status).toBe(400);
    expect(reply.body.message).toBe('Type DELETE to confirm.');
    expect((await account.get('/me')).status).toBe(200);
  },
);

test.each([
  ['a member', false],
  ['a former member', true],
])('what %s recorded elsewhere stays, without their name', async (_, left) => {
  const owner = await server.signUp();
  const member = await server.signUp({ displayName: 'Caio Prado' });
  const { group, match, a1 } = await createLeague(owner);
  const membership = await addCoorganizer(owner, group, member);
  await member.save('events', anEvent(match, 'goal', a1));
  if (left) {
    await member.must('DELETE', membership);
  }
  const { cursor } = await owner.pull();

  await deleteAccount(member);

  expect((await owner.pull(cursor)).memberships).toMatchObject([
    { userId: null, displayName: null, email: null, deleted: true },
  ]);
  expect((await owner.pull()).matches).toMatchObject([{ homeGoals: 1 }]);
  const stored = JSON.stringify(await dump());
  expect(stored).not.toContain('Caio Prado');
  expect(stored).not.toContain(member.user.email);
});

test("two people in each other's groups can delete their accounts at once", async () => {
  const people = await times(2, () => server.signUp());
  await times(2, async index => {
    const { group } = await createLeague(people[index]);
    await addCoorganizer(people[index], group, people[1 - index]);
  });
  const replies = await Promise.all(people.map(deleteAccount));
  expect(statusCounts(replies)).toEqual({ 200: 2 });
});
