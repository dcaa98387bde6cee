import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const appFolder = path.dirname(import.meta.dirname);
const cacheFolder = path.join(appFolder, '../node_modules/.cache/nativewind');
const tailwindConfigPath = path.join(appFolder, 'tailwind.config.js');
const tailwindConfig = require(tailwindConfigPath);

const compile = (source, filename) =>
  require('@babel/core').transformSync(source, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'],
    },
    plugins: [[require('nativewind/babel'), { tailwindConfigPath }]],
  }).code;

/** Turns class names into styles. Tailwind runs once per file, so results are kept by content. */
export const nativewind = () => ({
  name: 'nativewind',
  enforce: 'pre',
  transform: {
    filter: { id: tailwindConfig.content },
    handler(source, filename) {
      const key = createHash('sha256')
        .update(JSON.stringify([tailwindConfig, filename, source]))
        .digest('hex');
      const cached = path.join(cacheFolder, key);
      if (!fs.existsSync(cached)) {
        // Renamed into place, so that a build running beside this one never reads half a file.
        const partial = `${cached}.${randomUUID()}`;
        fs.mkdirSync(cacheFolder, { recursive: true });
        fs.writeFileSync(partial, compile(source, filename));
        fs.renameSync(partial, cached);
      }
      return { code: fs.readFileSync(cached, 'utf8'), map: null };
    },
  },
});
