import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { requireRole } from '../access/roles';
import { inTransaction } from '../database/transaction';
import { NOT_FOUND } from '../http/errorReplies';
import { ApiError } from '../http/errors';
import { changeGroup, lockAccount } from '../league/groupLock';
import { enforceTier } from '../league/tiers';
import { findPicture, keepPicture } from './library';
import { reencode } from './reencode';
import { FORM_LIMITS, readUpload } from './upload';
import { uploadQueue } from './uploadQueue';

export const mediaRoutes = async (app: FastifyInstance): Promise<void> => {
  const { database } = app;
  const queued = uploadQueue();
  await app.register(multipart, { limits: FORM_LIMITS });

  app.post('/media', async (request, reply) => {
    const userId = request.user.id;
    const { picture, purpose, groupId } = await queued(request, async () => {
      const { file, ...fields } = await readUpload(request);
      return { ...fields, picture: await reencode(file, fields.purpose) };
    });

    // A group's pictures are its owner's: they stay when a co-organizer's account goes.
    const name = await (groupId
      ? changeGroup(database, groupId, async group => {
          await requireRole(group.transaction, groupId, userId);
          await enforceTier(
            group,
            purpose === 'photo' ? [{ kind: 'photo', groupId }] : [],
          );
          const holder = { userId: group.ownerId, groupId, purpose };
          return keepPicture(group.transaction, picture, holder);
        })
      : inTransaction(database, async transaction => {
          await lockAccount(transaction, userId);
          const holder = { userId, groupId: null, purpose };
          return keepPicture(transaction, picture, holder);
        }));
    return reply.code(201).send({ url: `${app.publicUrl()}/media/${name}` });
  });

  app.get<{ Params: { name: string } }>(
    '/media/:name',
    { config: { open: true } },
    async (request, reply) => {
      const picture = await findPicture(database, request.params.name);
      if (!picture) {
        throw new ApiError(404, NOT_FOUND);
      }
      return reply
        .type(picture.contentType)
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('x-robots-tag', 'noindex')
        .send(picture.bytes);
    },
  );
};
