import type { LocalFile } from './types';

/** What FormData takes for a file. React Native reads it from its address when it sends. */
export const formPart = (file: LocalFile): LocalFile => file;
