import { randomBytes } from './randomBytes';

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const LENGTH = 22;
// Bytes from here up would favour the first letters.
const EVEN_LIMIT = 256 - (256 % ALPHABET.length);

/** 22 letters and digits (130 bits) that nobody can guess: an id or a share token. */
export function randomId(): string {
  let id = '';
  while (id.length < LENGTH) {
    for (const byte of randomBytes(LENGTH * 2)) {
      id += byte < EVEN_LIMIT ? ALPHABET.charAt(byte % ALPHABET.length) : '';
    }
  }
  return id.slice(0, LENGTH);
}
