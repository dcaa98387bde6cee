import { PHOTO_SIZE } from './photoSize';
import type { LocalFile, PhotoPick } from './types';

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

async function shrink(file: File): Promise<LocalFile> {
  const bitmap = await createImageBitmap(file);
  const longestSide = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, PHOTO_SIZE.longestSide / longestSide);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  // PNG keeps a crest's transparent background.
  const type = file.type === 'image/jpeg' ? 'image/jpeg' : 'image/png';
  const uri = canvas.toDataURL(type, PHOTO_SIZE.quality);
  return { uri, type, name: 'photo' };
}

export async function pickPhoto(): Promise<PhotoPick> {
  const file = await chooseFile();
  if (!file) {
    return { outcome: 'cancelled' };
  }
  try {
    return { outcome: 'picked', photo: await shrink(file) };
  } catch {
    return { outcome: 'failed' };
  }
}
