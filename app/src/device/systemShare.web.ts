import copy from 'copy-to-clipboard';
import { formPart } from './formPart.web';
import type { LocalFile, ShareContent, ShareOutcome } from './types';

function download({ uri, name }: LocalFile): void {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = name;
  anchor.click();
}

export async function systemShare({
  image,
  link,
}: ShareContent): Promise<ShareOutcome> {
  const data: ShareData = {
    ...(image && { files: [formPart(image)] }),
    ...(link && { text: link }),
  };
  // Desktop browsers often have no share sheet, and over plain http none has.
  if (navigator.canShare?.(data)) {
    return navigator.share(data).then(
      () => 'shared',
      (error: Error) =>
        error.name === 'AbortError' ? 'cancelled' : Promise.reject(error),
    );
  }
  if (image) {
    download(image);
  }
  if (!link) {
    return 'downloaded';
  }
  if (!(await copy(link, { fallbackToPrompt: true }))) {
    return image ? 'downloaded' : 'cancelled';
  }
  return image ? 'downloadedAndCopied' : 'copied';
}
