import type { InvitePreview, InviteReply, Membership } from '@league/rules';
import { serverApi } from './serverApi';

export const membersApi = serverApi.injectEndpoints({
  endpoints: ({ mutation, query }) => ({
    inviteMember: mutation<InviteReply, { groupId: string; email: string }>({
      query: ({ groupId, email }) => ({
        method: 'POST',
        url: `/groups/${groupId}/invites`,
        data: { email },
      }),
    }),
    previewInvite: query<InvitePreview, string>({
      query: token => ({ url: `/invite/${encodeURIComponent(token)}` }),
      keepUnusedDataFor: 0,
    }),
    acceptInvite: mutation<{ groupId: string }, { token: string }>({
      query: data => ({ method: 'POST', url: '/invites/accept', data }),
    }),
    removeMember: mutation<unknown, Membership>({
      query: ({ groupId, id }) => ({
        method: 'DELETE',
        url: `/groups/${groupId}/members/${id}`,
      }),
    }),
  }),
});
