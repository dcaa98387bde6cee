import { refuse } from '@league/rules';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/errors';
import { MEDIA_LIMITS, MEGABYTE } from './limits';
import { takeTurns, type Turns } from './turns';

const LARGEST = MEDIA_LIMITS.fileMegabytes * MEGABYTE;

export type UploadQueue = <T>(
  request: FastifyRequest,
  take: () => Promise<T>,
) => Promise<T>;

/**
 * Leaves an upload unread, so with its sender, until there is room for it. An account's uploads
 * go one at a time, so that a crowd of them holds up nobody else's.
 */
export const uploadQueue = (): UploadQueue => {
  const inMemory = takeTurns(MEDIA_LIMITS.heldMegabytes * MEGABYTE);
  const accounts = new Map<string, { inOrder: Turns; count: number }>();

  return async ({ user, headers }, take) => {
    const account = accounts.get(user.id) ?? { inOrder: takeTurns(), count: 0 };
    if (account.count === MEDIA_LIMITS.uploadsAtOnce) {
      throw new ApiError(
        429,
        refuse('too_fast', `Send at most ${account.count} pictures at once.`),
      );
    }
    accounts.set(user.id, account);
    account.count += 1;
    const size = Math.min(
      Number(headers['content-length'] ?? LARGEST),
      LARGEST,
    );
    try {
      return await account.inOrder(() => inMemory(take, size));
    } finally {
      account.count -= 1;
      if (account.count === 0) {
        accounts.delete(user.id);
      }
    }
  };
};
