import { pictureNameOf, type Change } from '@league/rules';
import type { LockedGroup } from '../league/groupLock';
import { findRecord, storeRecord } from '../league/records';
import { namesInUse } from './library';

type Pictured = Extract<Change, { kind: 'teams' | 'athletes' }>;

/** The shared images that name the athlete, or only those that show their photo. */
const eraseSharedImages = async (
  { transaction, id }: LockedGroup,
  athleteId: string,
  which: 'all' | 'withPhoto',
): Promise<void> => {
  await transaction
    .deleteFrom('media')
    .where('groupId', '=', id)
    .where('athleteIds', 'like', `%${athleteId}%`)
    .$if(which === 'withPhoto', query => query.where('showsPhoto', '=', 1))
    .execute();
};

/** A record can name any address, so only the owner's own picture goes, and only if unused. */
export const erasePicture = async (
  { transaction, ownerId }: Pick<LockedGroup, 'transaction' | 'ownerId'>,
  name: string,
): Promise<void> => {
  if (!(await namesInUse(transaction, ownerId)).has(name)) {
    await transaction
      .deleteFrom('media')
      .where('name', '=', name)
      .where('userId', '=', ownerId)
      .execute();
  }
};

/** Stores a team or an athlete, and erases in the same commit the pictures that this withdraws. */
export const storePictured = async (
  group: LockedGroup,
  { kind, record }: Pictured,
): Promise<void> => {
  const before = await findRecord(group.transaction, kind, record.id);
  await storeRecord(group, kind, record);
  const name = before && pictureNameOf(before);
  const isWithdrawn = name !== undefined && name !== pictureNameOf(record);
  if (isWithdrawn) {
    await erasePicture(group, name);
  }
  if (kind === 'athletes' && (record.deleted || isWithdrawn)) {
    await eraseSharedImages(
      group,
      record.id,
      record.deleted ? 'all' : 'withPhoto',
    );
  }
};
