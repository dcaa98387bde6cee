import { createHash } from 'node:crypto';
import fs from 'node:fs';

/** Emits the service worker with the list of this build's files, whose names follow their content. */
export const offlineCopy = () => ({
  name: 'offline-copy',
  enforce: 'post',
  generateBundle(_options, bundle) {
    const { 'index.html': page, ...files } = bundle;
    const assets = Object.keys(files).map(name => `/${name}`);
    const version = createHash('sha256')
      .update(page.source + assets)
      .digest('hex');
    const worker = fs.readFileSync(new URL('./sw.js', import.meta.url));
    this.emitFile({
      type: 'asset',
      fileName: 'sw.js',
      source: `const BUILD = ${JSON.stringify({ version, assets })};\n${worker}`,
    });
  },
});
