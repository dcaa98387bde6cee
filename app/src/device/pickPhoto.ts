import { launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_SIZE } from './photoSize';
import type { PhotoPick } from './types';

export async function pickPhoto(): Promise<PhotoPick> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: PHOTO_SIZE.longestSide,
    maxHeight: PHOTO_SIZE.longestSide,
    quality: PHOTO_SIZE.quality,
    // JPEG in place of HEIC, which the server cannot read.
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return { outcome: 'cancelled' };
  }
  const { uri, type = 'image/jpeg' } = assets?.[0] ?? {};
  if (uri === undefined) {
    return { outcome: errorCode === 'permission' ? 'denied' : 'failed' };
  }
  return { outcome: 'picked', photo: { uri, type, name: 'photo' } };
}
