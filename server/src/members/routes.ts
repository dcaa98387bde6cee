import { addressSchema } from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ApiError, readInput } from '../http/errors';
import { sendPage, wantsJson } from '../links/page';
import { invitePage, refusalPage } from './invitePage';
import { acceptInvite, inviteMember, previewInvite } from './invites';
import { removeMember } from './removal';

const idError = 'An id has only letters and digits.';
const id = z.string().regex(/^[a-z\d]+$/i, idError);
const groupParams = z.object({ id });
const memberParams = z.object({ id, membershipId: id });

const tokenError = 'The token from the invite link is required.';
const tokenSchema = z.object({ token: z.string(tokenError) }, tokenError);

/** For each account. Every invite is mail to an address of the caller's choice. */
const INVITE_RATE = {
  config: { rateLimit: { max: 200, timeWindow: '1 hour' } },
};

export const memberRoutes = async (app: FastifyInstance): Promise<void> => {
  app.post('/groups/:id/invites', INVITE_RATE, ({ user, params, body }) =>
    inviteMember(app, user, {
      groupId: readInput(groupParams, params).id,
      email: readInput(addressSchema, body).email,
    }),
  );

  // Opening the link accepts nothing, since mail scanners and chat previews open links too.
  app.get(
    '/invite/:token',
    { config: { open: true } },
    async (request, reply) => {
      const { token } = readInput(tokenSchema, request.params);
      reply.header('cache-control', 'no-store');
      try {
        const preview = await previewInvite(app.database, token);
        return wantsJson(request)
          ? preview
          : sendPage(reply, invitePage(preview, token));
      } catch (error) {
        if (error instanceof ApiError && !wantsJson(request)) {
          return sendPage(reply.code(error.status), refusalPage(error.refusal));
        }
        throw error;
      }
    },
  );

  app.post('/invites/accept', async ({ user, body }) => {
    const { token } = readInput(tokenSchema, body);
    return { groupId: await acceptInvite(app.database, user, token) };
  });

  app.delete('/groups/:id/members/:membershipId', async ({ user, params }) => {
    const { id: groupId, membershipId } = readInput(memberParams, params);
    await removeMember(app.database, user.id, { groupId, membershipId });
    return { ok: true };
  });
};
