import { newId } from './records';

export const newEmail = () => `${newId()}@example.com`;

/** The reply to an invite, with the `token` from its link. */
export const invite = async (owner, group, email = newEmail()) => {
  const reply = await owner.must('POST', `/groups/${group.id}/invites`, {
    email,
  });
  return { ...reply, token: reply.link.split('/').at(-1) };
};

/** Makes `member` an active co-organizer, and gives the path that removes them. */
export const addCoorganizer = async (owner, group, member) => {
  const { token, membership } = await invite(owner, group, member.user.email);
  await member.must('POST', '/invites/accept', { token });
  return `/groups/${group.id}/members/${membership.id}`;
};
