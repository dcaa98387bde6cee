import multipart from '@fastify/multipart';
import { pictureName, refuse } from '@league/rules';
import type { FastifyInstance } from 'fastify';
import { requireRole } from '../access/roles';
import type { Database } from '../database/tables';
import { inTransaction } from '../database/transaction';
import { NOT_FOUND } from '../http/errorReplies';
import { ApiError } from '../http/errors';
import {
  changeGroup,
  lockAccount,
  type LockedGroup,
} from '../league/groupLock';
import { listRecords } from '../league/records';
import { enforceTier } from '../league/tiers';
import { findPicture, keepPicture } from './library';
import { reencode } from './reencode';
import { erasePicture } from './release';
import { FORM_LIMITS, readUpload, type Upload } from './upload';
import { uploadQueue } from './uploadQueue';

const checkInGroup = async (
  group: LockedGroup,
  userId: string,
  { purpose, athleteIds }: Omit<Upload, 'file'>,
): Promise<void> => {
  const { transaction, id } = group;
  const role = await requireRole(transaction, id, userId);
  if (purpose === 'photo') {
    if (role !== 'owner') {
      throw new ApiError(
        403,
        refuse(
          'owner_only',
          "Only the group's owner can add crests and photos.",
        ),
      );
    }
    await enforceTier(group, [{ kind: 'photo', groupId: id }]);
  }
  // The sender's phone may not have heard of the deletion yet.
  const athletes = athleteIds
    ? await listRecords(transaction, 'athletes', id)
    : [];
  if (athletes.some(each => each.deleted && athleteIds.includes(each.id))) {
    throw new ApiError(
      422,
      refuse('athlete_deleted', 'This image shows an athlete who was deleted.'),
    );
  }
};

export const mediaRoutes = async (app: FastifyInstance): Promise<void> => {
  const { database } = app;
  const queued = uploadQueue();
  await app.register(multipart, { limits: FORM_LIMITS });

  app.post('/media', async (request, reply) => {
    const userId = request.user.id;
    const { picture, ...upload } = await queued(request, async () => {
      const { file, ...fields } = await readUpload(request);
      return { ...fields, picture: await reencode(file, fields.purpose) };
    });
    const { groupId = null } = upload;
    const keep = (transaction: Database): Promise<string> =>
      keepPicture(transaction, picture, {
        ...upload,
        userId,
        groupId,
        showsPhoto: upload.showsPhoto ? 1 : 0,
      });

    const name = await (groupId
      ? changeGroup(database, groupId, async group => {
          await checkInGroup(group, userId, upload);
          return keep(group.transaction);
        })
      : inTransaction(database, async transaction => {
          await lockAccount(transaction, userId);
          return keep(transaction);
        }));
    return reply.code(201).send({ url: `${app.publicUrl()}/media/${name}` });
  });

  app.delete<{ Params: { name: string } }>(
    '/media/:name',
    async ({ user, params }) => {
      await inTransaction(database, async transaction => {
        await lockAccount(transaction, user.id);
        await erasePicture(
          { transaction, ownerId: user.id },
          pictureName(`/media/${params.name}`) ?? '',
        );
      });
      return { ok: true };
    },
  );

  app.get<{ Params: { name: string } }>(
    '/media/:name',
    { config: { open: true } },
    async (request, reply) => {
      const picture = await findPicture(
        database,
        `/media/${request.params.name}`,
      );
      if (!picture) {
        throw new ApiError(404, NOT_FOUND);
      }
      // Never cached, so that a removal takes effect at once. The app keeps copies of its own.
      return reply
        .type(picture.contentType)
        .header('cache-control', 'no-store')
        .header('x-robots-tag', 'noindex')
        .send(picture.bytes);
    },
  );
};
