import type { LocalFile } from './types';

export function formPart({ uri, type, name }: LocalFile): File {
  const bytes = atob(uri.slice(uri.indexOf(',') + 1));
  return new File([Uint8Array.from(bytes, byte => byte.charCodeAt(0))], name, {
    type,
  });
}
