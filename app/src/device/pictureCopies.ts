import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PictureCopies } from './types';

// The cache stays out of the phone's backups. What the system clears from it is fetched again.
const FOLDER = `${CachesDirectoryPath}/pictures`;

const pathOf = (name: string): string => `${FOLDER}/${name}`;

export const pictureCopies: PictureCopies = {
  async names() {
    await mkdir(FOLDER);
    return readdir(FOLDER);
  },
  find: async name =>
    (await exists(pathOf(name))) ? `file://${pathOf(name)}` : undefined,
  keep: (name, data) =>
    writeFile(pathOf(name), data.slice(data.indexOf(',') + 1), 'base64'),
  drop: name => unlink(pathOf(name)),
};
