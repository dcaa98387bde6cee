import type { ImageURISource } from 'react-native';
import { serverAddress } from '../../device/serverAddress';

/** Pictures load from our own server only, whatever host a record names. */
export const pictureSource = (
  url: string | null | undefined,
): ImageURISource | undefined => {
  const path = /^(?:https?:\/\/[^/]+)?(\/media\/\w[\w.-]*)$/.exec(url ?? '');
  return path ? { uri: `${serverAddress}${path[1]}` } : undefined;
};
