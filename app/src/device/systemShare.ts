import Share from 'react-native-share';
import type { ShareContent, ShareOutcome } from './types';

/** The image must lie in the app's cache folder: Android can share from nowhere else. */
export async function systemShare({
  image,
  link,
}: ShareContent): Promise<ShareOutcome> {
  const { success } = await Share.open({
    ...(image && { url: image.uri, type: image.type }),
    ...(link && { message: link }),
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}
