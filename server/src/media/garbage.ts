import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { MEGABYTE } from './limits';

const WORTH_A_PAUSE = 5 * MEGABYTE;

setFlagsFromString('--expose-gc');
const collect: () => void = runInNewContext('gc');

let discarded = 0;

/**
 * Call it when done with a picture. Its bytes are outside V8's heap, so left alone V8 lets 64 MB
 * or more of them pile up, and Node 20 has no way to free one buffer.
 */
export const discard = ({ length }: Buffer): void => {
  discarded += length;
  if (discarded >= WORTH_A_PAUSE) {
    discarded = 0;
    setImmediate(collect);
  }
};
