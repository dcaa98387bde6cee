import * as fs from 'node:fs';
import { join } from 'node:path';
import type { StandIn } from './standIns';

/** The file library, on a real folder. */
export const filesIn = (folder: string): StandIn => ({
  constants: { CachesDirectoryPath: folder, DocumentDirectoryPath: folder },
  copyFile: (from: string, to: string) => fs.copyFileSync(from, to),
  exists: fs.existsSync,
  mkdir: (path: string) => fs.mkdirSync(path, { recursive: true }),
  readDir: (path: string) =>
    fs.readdirSync(path).map(name => ({ name, path: join(path, name) })),
  unlink: (path: string) => fs.rmSync(path, { recursive: true }),
});
