import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { randomId } from './randomId';
import type { KeptPhoto, LocalFile } from './types';

// Only the file's name is stored: on iOS the folder moves with every update of the app.
const pathOf = ({ location }: KeptPhoto): string =>
  `${DocumentDirectoryPath}/${location}`;

/** Copies a picked photo out of the cache, which the system may empty before the upload. */
export async function keepPhoto({ uri, type }: LocalFile): Promise<KeptPhoto> {
  const kept = { location: `photo-${randomId()}.jpg`, type };
  await copyFile(uri, pathOf(kept));
  return kept;
}

export const keptPhotoFile = (kept: KeptPhoto): LocalFile => ({
  uri: `file://${pathOf(kept)}`,
  type: kept.type,
  name: 'photo',
});

export async function discardPhoto(kept: KeptPhoto): Promise<void> {
  if (await exists(pathOf(kept))) {
    await unlink(pathOf(kept));
  }
}
