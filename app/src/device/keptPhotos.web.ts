import type { KeptPhoto, LocalFile } from './types';

// A data: address holds the whole photo, so storing it keeps the photo, and there is no file to remove.

export const keepPhoto = async (photo: LocalFile): Promise<KeptPhoto> => ({
  location: photo.uri,
  type: photo.type,
});

export const keptPhotoFile = ({ location, type }: KeptPhoto): LocalFile => ({
  uri: location,
  type,
  name: 'photo',
});

export async function discardPhoto(_kept: KeptPhoto): Promise<void> {}
