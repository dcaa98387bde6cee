import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { CARD_SIZE } from '@league/cards';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { cardLayoutSize } from './cardLayoutSize';
import { randomId } from './randomId';
import type { LocalFile, ShownCard } from './types';

const FOLDER = `${CachesDirectoryPath}/cards`;

/** The card on screen as a PNG in the cache folder, the only one that Android can share from. */
export async function cardImage({ view, name }: ShownCard): Promise<LocalFile> {
  const captured = await captureRef(view, {
    format: 'png',
    // view-shot takes points on iOS and pixels on Android.
    ...(Platform.OS === 'ios' ? cardLayoutSize() : CARD_SIZE),
  });
  // A new name each time: a chat app may still be reading the last one.
  const path = `${FOLDER}/${name}-${randomId()}.png`;
  await mkdir(FOLDER);
  await copyFile(captured, path);
  releaseCapture(captured);
  return { uri: `file://${path}`, type: 'image/png', name: `${name}.png` };
}

/** Cards that were shared may show a photo or a name that has since been removed. */
export async function dropCardImages(): Promise<void> {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
}
