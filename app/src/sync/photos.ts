import {
  pictureName,
  writeTime,
  type User,
  type Write,
  type WriteResult,
} from '@league/rules';
import type { PendingWrite, PhotoUpload } from '../database/rows';
import type { PhotoFiles } from '../device/types';
import { replay } from './decide';
import { isPassing, toServerError, type ServerError } from './http';
import type { Ledger } from './ledger';
import type { Requester } from './push';
import type { Replica } from './replica';
import type { ServerClock } from './serverClock';

const UPLOAD_TIMEOUT_MS = 180_000;

/** The picture's address or the server's refusal. Rejects when it is worth trying again. */
const uploadPhoto = async (
  request: Requester,
  files: PhotoFiles,
  { groupId, photo }: PhotoUpload,
): Promise<{ url: string } | ServerError> => {
  const form = new FormData();
  form.append('purpose', 'photo');
  form.append('groupId', groupId);
  form.append('file', files.toFormPart(photo) as Blob);
  try {
    const { data } = await request<{ url: string }>({
      method: 'POST',
      url: '/media',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return { url: data.url.trim() };
  } catch (error) {
    const refusal = toServerError(error);
    if (isPassing(refusal.status)) {
      throw error;
    }
    return refusal;
  }
};

/** What uploading needs of the account's sync. */
interface Account {
  user: User;
  replica: Replica;
  request: Requester;
  enqueue(writes: readonly Write[], ledger: Ledger): Promise<void>;
  discard(writes: readonly PendingWrite[]): Promise<void>;
  attempt(
    writes: readonly PendingWrite[],
    send: () => Promise<WriteResult[]>,
  ): Promise<void>;
}

const PICTURE_FIELDS = { teams: 'crestUrl', athletes: 'photoUrl' } as const;

/** The edit that gives a team or an athlete this picture, or none. */
export const pictureEdit = (
  { kind, id, groupId }: Omit<PhotoUpload, 'photo'>,
  url: string | null,
): { kind: PhotoUpload['kind']; record: { id: string; groupId: string } } => ({
  kind,
  record: { id, groupId, [PICTURE_FIELDS[kind]]: url },
});

/** A photo that went up leaves the queue, and a write of its address takes its place. */
export const uploadPhotos = async (
  account: Account,
  { photos, clock }: { photos: PhotoFiles; clock: ServerClock },
): Promise<void> => {
  const { replica } = account;
  // Undefined once the team or athlete is deleted, or its group is lost.
  const lastChangeOf = ({ kind, id }: PhotoUpload): string | undefined => {
    const pictured = replica.snapshot.ledger[kind].get(id);
    return pictured?.deleted ? undefined : pictured?.updatedAt;
  };

  const upload = async (
    queued: PendingWrite & { kind: 'photo' },
  ): Promise<WriteResult[]> => {
    const result = await uploadPhoto(account.request, photos, queued.record);
    if ('code' in result) {
      return [{ ok: false, ...result }];
    }
    const { live, ledger } = replica.snapshot;
    const lastChange = lastChangeOf(queued.record);
    if (lastChange && live.some(({ id }) => id === queued.id)) {
      const { kind, record } = pictureEdit(queued.record, result.url);
      const updatedAt = writeTime(clock.now(), [lastChange]);
      const writes = [{ kind, record: { ...record, updatedAt } }];
      await account.enqueue(writes, replay(ledger, writes, account.user));
    } else {
      // Removed on its way up. No record names it, so no later edit would erase it.
      await account
        .request({ method: 'DELETE', url: `/media/${pictureName(result.url)}` })
        .catch(() => {});
    }
    await account.discard([queued]);
    return [];
  };

  for (const write of await replica.storedWrites()) {
    if (write.kind !== 'photo') {
      continue;
    }
    if (!lastChangeOf(write.record)) {
      await account.discard([write]);
    } else if (replica.copy.groups.has(write.record.groupId)) {
      await account.attempt([write], () => upload(write));
    }
  }
};
