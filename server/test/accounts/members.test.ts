import { createLeague } from '../support/league';
import { addCoorganizer, invite, newEmail } from '../support/members';
import { aGroup, anEvent } from '../support/records';
import { serverWithMailbox, statusCounts, times } from './support';

const server = serverWithMailbox({ PUBLIC_URL: 'https://league.example.com' });

const AS_JSON = { accept: 'application/json' };

const ownedGroup = async (account = {}, fields = {}) => {
  const owner = await server.signUp(account);
  return { owner, group: await owner.save('groups', aGroup(fields)) };
};

const tryInvite = (caller, group, email = newEmail()) =>
  caller.post(`/groups/${group.id}/invites`, { email });

const accept = (caller, token) => caller.post('/invites/accept', { token });

describe('an invite', () => {
  test('is mailed, and its link brings the whole history to a phone that had already synced', async () => {
    const owner = await server.signUp({ displayName: 'Olga' });
    const { group, match, a1 } = await createLeague(owner);
    const goal = await owner.save('events', anEvent(match, 'goal', a1));
    const member = await server.signUp({ tier: 'free', displayName: 'Caio' });
    const { email } = member.user;

    const { link, token, mailed } = await invite(owner, group, email);
    const letter = await server.mailbox.nextFor(email);
    expect(mailed).toBe(true);
    expect(link).toMatch(/^https:\/\/league\.example\.com\/invite\/\w{32}$/);
    expect(letter.subject).toBe('Olga invites you to Sunday League');
    expect(letter.text).toContain(link);

    const before = await member.pull();
    expect(before.groupIds).toEqual([]);
    expect((await accept(member, token)).body).toEqual({ groupId: group.id });
    const after = await member.pull(before.cursor);
    expect(after.athletes).toHaveLength(6);
    expect(after.events).toMatchObject([{ id: goal.id }]);
    expect(after.memberships).toMatchObject([
      { displayName: 'Olga', role: 'owner', email: null },
      { displayName: 'Caio', status: 'active', email: null },
    ]);
  });

  test('admits one of several people who accept at once, who may then repeat it', async () => {
    const { owner, group } = await ownedGroup();
    const { token } = await invite(owner, group);
    const people = await times(4, () => server.signUp());
    const replies = await times(4, index => accept(people[index], token));
    expect(statusCounts(replies)).toEqual({ 200: 1, 404: 3 });
    const winner = people[replies.findIndex(({ status }) => status === 200)];
    expect((await accept(winner, token)).status).toBe(200);
  });

  test('is not spent by its page, nor by the owner trying it', async () => {
    const { owner, group } = await ownedGroup();
    const { token } = await invite(owner, group);
    await server.nobody.must('GET', `/invite/${token}`);
    expect((await accept(owner, token)).status).toBe(200);
    const member = await server.signUp();
    await accept(member, token);
    expect((await member.pull()).groupIds).toEqual([group.id]);
  });

  test('sent again replaces the link, and is slowed when repeated', async () => {
    const { owner, group } = await ownedGroup();
    const email = newEmail();
    const first = await invite(owner, group, email);
    const second = await invite(owner, group, ` ${email.toUpperCase()}`);
    expect(second.membership).toEqual(first.membership);
    expect((await accept(await server.signUp(), first.token)).status).toBe(404);
    const preview = await server.nobody.get(`/invite/${second.token}`, AS_JSON);
    expect(preview.body).toEqual({ groupName: group.name, ownerName: 'Sam' });

    const replies = await times(4, () => tryInvite(owner, group, email));
    expect(statusCounts(replies)).toEqual({ 200: 3, 429: 1 });
  });

  test('can be asked for 200 times an hour by one account', async () => {
    const { owner, group } = await ownedGroup({ tier: 'free' });
    const replies = await times(201, () => tryInvite(owner, group));
    expect(statusCounts(replies)).toEqual({ 402: 200, 429: 1 });
  });

  test('is refused for someone who is already in the group', async () => {
    const { owner, group } = await ownedGroup();
    const member = await server.signUp();
    await addCoorganizer(owner, group, member);
    for (const { user } of [owner, member]) {
      const { body } = await tryInvite(owner, group, user.email);
      expect(body.code).toBe('already_member');
    }
  });

  test('is refused for a member who joined by an invite to another address', async () => {
    const { owner, group } = await ownedGroup();
    const member = await server.signUp();
    await accept(member, (await invite(owner, group)).token);
    const { body } = await tryInvite(owner, group, member.user.email);
    expect(body.code).toBe('already_member');
  });

  test("frees its place when its person has joined by another, and leaves other people's", async () => {
    const { owner, group } = await ownedGroup();
    const member = await server.signUp();
    await invite(owner, group, member.user.email);
    const [first, second, other] = await times(3, () => invite(owner, group));
    await accept(member, first.token);
    expect((await accept(member, second.token)).status).toBe(200);

    const { memberships } = await owner.pull();
    const places = memberships.filter(
      one => !one.deleted && one.role !== 'owner',
    );
    expect(places).toMatchObject([
      { id: other.membership.id, status: 'invited' },
      { userId: member.user.id, status: 'active' },
    ]);
  });

  test('keeps names as text in the letter and on the page', async () => {
    const name = `<script>&"' Ação`;
    const { owner, group } = await ownedGroup(
      { displayName: 'Eve\r\nBcc: other@example.com' },
      { name },
    );
    const email = newEmail();
    const { token } = await invite(owner, group, email);
    const letter = await server.mailbox.nextFor(email);
    expect(letter.recipients).toEqual([email]);
    expect(letter.subject).toContain(name);
    expect(letter.html).toBeUndefined();

    const { body } = await server.nobody.get(`/invite/${token}`);
    expect(body).toContain('<h1>Join &lt;script&gt;&amp;&quot;&#39; Ação</h1>');
    expect(body).toContain(`href="leaguemanager://invite/${token}"`);
    expect(body).not.toContain('<script>');
    expect(body).not.toContain(email);
  });

  test('that was withdrawn no longer opens', async () => {
    const { owner, group } = await ownedGroup();
    const { token, membership } = await invite(owner, group);
    await owner.must('DELETE', `/groups/${group.id}/members/${membership.id}`);
    const page = await server.nobody.get(`/invite/${token}`);
    expect(page.status).toBe(404);
    expect(page.body).toContain('<h1>Invite unavailable</h1>');
    const { body } = await accept(await server.signUp(), token);
    expect(body.code).toBe('invite_unavailable');
  });
});

describe('the limit on co-organizers', () => {
  test.each([
    ['free', { 402: 8 }],
    ['basic', { 402: 8 }],
    ['pro', { 200: 5, 402: 3 }],
    ['premium', { 200: 8 }],
  ])('holds on %s when invites race', async (tier, counts) => {
    const { owner, group } = await ownedGroup({ tier });
    const replies = await times(8, () => tryInvite(owner, group));
    expect(statusCounts(replies)).toEqual(counts);
    expect((await owner.pull()).memberships).toHaveLength(
      1 + (counts[200] ?? 0),
    );
  });

  test('lets an invite be sent again, and frees the place of a withdrawn one', async () => {
    const { owner, group } = await ownedGroup({ tier: 'pro' });
    const [{ membership }] = await times(5, () => invite(owner, group));
    expect((await tryInvite(owner, group)).body.limit).toBe('coorganizers');
    expect((await tryInvite(owner, group, membership.email)).status).toBe(200);
    await owner.must('DELETE', `/groups/${group.id}/members/${membership.id}`);
    expect((await tryInvite(owner, group)).status).toBe(200);
  });

  test('holds a pending invite back after a downgrade, until the next upgrade', async () => {
    const { owner, group } = await ownedGroup({ tier: 'pro' });
    const member = await server.signUp();
    const { token, membership } = await invite(owner, group);
    await owner.must('POST', '/me/tier', { tier: 'free' });

    const refused = { status: 402, body: { limit: 'coorganizers' } };
    expect(await tryInvite(owner, group, membership.email)).toMatchObject(
      refused,
    );
    expect(await accept(member, token)).toMatchObject(refused);
    await owner.must('POST', '/me/tier', { tier: 'pro' });
    expect((await accept(member, token)).status).toBe(200);
  });

  test('admits five of seven pending invites after a move from Premium to Pro', async () => {
    const { owner, group } = await ownedGroup();
    const invites = await times(7, () => invite(owner, group));
    await owner.must('POST', '/me/tier', { tier: 'pro' });
    const replies = await times(7, async index =>
      accept(await server.signUp(), invites[index].token),
    );
    expect(statusCounts(replies)).toEqual({ 200: 5, 402: 2 });
  });

  test('leaves a member recording after a downgrade', async () => {
    const [owner, member] = await times(2, () => server.signUp());
    const { group, match, a1 } = await createLeague(owner);
    await addCoorganizer(owner, group, member);
    await owner.must('POST', '/me/tier', { tier: 'free' });
    await member.save('events', anEvent(match, 'goal', a1));
    expect((await member.pull()).groups).toMatchObject([{ tier: 'free' }]);
    expect((await tryInvite(owner, group)).status).toBe(402);
  });
});

describe('a membership', () => {
  test.each(['owner', 'member'])(
    'ended by the %s takes the group away, keeps what was recorded and needs a new invite',
    async actor => {
      const [owner, member] = await times(2, () => server.signUp());
      const { group, match, a1 } = await createLeague(owner);
      const { token, membership } = await invite(owner, group);
      await accept(member, token);
      await member.save('events', anEvent(match, 'goal', a1));
      const { cursor } = await member.pull();

      const path = `/groups/${group.id}/members/${membership.id}`;
      await { owner, member }[actor].must('DELETE', path);
      expect(await member.pull(cursor)).toMatchObject({
        groupIds: [],
        groups: [{ id: group.id, deleted: true }],
      });
      expect((await owner.pull()).matches).toMatchObject([{ homeGoals: 1 }]);
      expect((await accept(member, token)).status).toBe(404);

      await addCoorganizer(owner, group, member);
      expect((await member.pull()).events).toHaveLength(1);
    },
  );

  test("cannot be ended by another co-organizer, through another group, or if it is the owner's", async () => {
    const { owner, group } = await ownedGroup();
    const [first, second] = await times(2, () => server.signUp());
    const firstPath = await addCoorganizer(owner, group, first);
    await addCoorganizer(owner, group, second);
    const ownGroup = await second.save('groups', aGroup());
    const [{ id }] = (await owner.pull()).memberships;

    const replies = [
      await second.delete(firstPath),
      await second.delete(firstPath.replace(group.id, ownGroup.id)),
      await owner.delete(`/groups/${group.id}/members/${id}`),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 404, 422]);
    expect((await first.pull()).groupIds).toEqual([group.id]);
  });
});
