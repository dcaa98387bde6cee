import { join } from 'node:path';

// The bundle in server/dist is as deep as this file, so these hold for both.
const root = join(__dirname, '..', '..');

export const FONTS_DIR = join(root, 'cards', 'fonts');
export const BUILT_WEB_DIR = join(root, 'app', 'dist');
