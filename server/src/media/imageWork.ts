import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import sharp from 'sharp';

sharp.cache(false);
sharp.concurrency(1);
// Whatever a file calls itself, only these four decoders ever see its bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});

setFlagsFromString('--expose-gc');
const collectGarbage: () => void = runInNewContext('gc');

let lastJob: Promise<unknown> = Promise.resolve();

/**
 * Runs one image job at a time, and frees its pixels before the next. They live outside V8's
 * heap, so left alone it lets some 200 MB of them pile up.
 */
export const imageWork = <T>(job: () => Promise<T>): Promise<T> => {
  const result = lastJob.then(job);
  lastJob = result.then(
    () => collectGarbage(),
    () => collectGarbage(),
  );
  return result;
};
