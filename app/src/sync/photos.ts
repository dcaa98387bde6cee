import type { Athlete, Team } from '@league/rules';
import type { Operation, PhotoUpload } from '../database/rows';
import type { KeptPhoto } from '../device/types';
import { isPassing, toServerError, type ServerError } from './http';
import type { Requester } from './push';

export interface PhotoFiles {
  toFormPart: (photo: KeptPhoto) => unknown;
  discard: (photo: KeptPhoto) => Promise<void>;
}

const UPLOAD_TIMEOUT_MS = 180_000;

/** The picture's address or the server's refusal. Rejects when it is worth trying again. */
export const uploadPhoto = async (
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

export const withPicture = (record: Team | Athlete, url: string): Operation =>
  'crestUrl' in record
    ? { op: 'teams', payload: { ...record, crestUrl: url } }
    : { op: 'athletes', payload: { ...record, photoUrl: url } };
