import {
  pictureName,
  pictureNameOf,
  refuse,
  type Athlete,
  type Team,
} from '@league/rules';
import { randomToken } from '../access/secrets';
import type { Database, Tables } from '../database/tables';
import { ApiError } from '../http/errors';
import { listOwnedGroups } from '../league/groups';
import { listRecords } from '../league/records';
import { MEDIA_LIMITS, MEGABYTE } from './limits';
import type { Picture } from './reencode';

type MediaRow = Tables['media'];

const DAY = 24 * 60 * 60 * 1000;

export const findPicture = async (
  database: Database,
  url: string | null,
): Promise<Pick<MediaRow, 'contentType' | 'bytes'> | undefined> =>
  database
    .selectFrom('media')
    .select(['contentType', 'bytes'])
    .where('name', '=', pictureName(url) ?? '')
    .executeTakeFirst();

/** The crests and photos in the groups that the user owns. */
export const namesInUse = async (
  database: Database,
  userId: string,
): Promise<Set<string | undefined>> => {
  const records: (Team | Athlete)[] = [];
  for (const { id } of await listOwnedGroups(database, userId)) {
    records.push(
      ...(await listRecords(database, 'teams', id)),
      ...(await listRecords(database, 'athletes', id)),
    );
  }
  return new Set(records.map(pictureNameOf));
};

/** Erases an account's old, unused pictures, and gives the size of the rest. */
const clearOut = async (
  transaction: Database,
  userId: string,
): Promise<number> => {
  const pictures = await transaction
    .selectFrom('media')
    .select(['name', 'size', 'createdAt'])
    .where('userId', '=', userId)
    .execute();
  const inUse = await namesInUse(transaction, userId);
  const keptSince = Date.now() - MEDIA_LIMITS.unusedDays * DAY;
  let total = 0;
  for (const { name, size, createdAt } of pictures) {
    if (inUse.has(name) || Date.parse(createdAt) > keptSince) {
      total += size;
    } else {
      await transaction.deleteFrom('media').where('name', '=', name).execute();
    }
  }
  return total;
};

/** Stores a picture and gives its unguessable name. It counts against its uploader's room. */
export const keepPicture = async (
  transaction: Database,
  { format, bytes }: Picture,
  holder: Pick<
    MediaRow,
    'userId' | 'groupId' | 'purpose' | 'athleteIds' | 'showsPhoto'
  >,
): Promise<string> => {
  const { accountMegabytes, unusedDays } = MEDIA_LIMITS;
  const used = await clearOut(transaction, holder.userId);
  if (used + bytes.length > accountMegabytes * MEGABYTE) {
    throw new ApiError(
      413,
      refuse(
        'storage_full',
        `The account's ${accountMegabytes} MB for pictures are full. Remove some photos. Shared images make room ${unusedDays} days after their upload.`,
      ),
    );
  }
  const name = `${randomToken()}.${format}`;
  await transaction
    .insertInto('media')
    .values({
      ...holder,
      name,
      contentType: `image/${format}`,
      size: bytes.length,
      bytes,
      createdAt: new Date().toISOString(),
    })
    .execute();
  return name;
};
