import { openAdapter } from '../database/adapter';
import { connection } from '../device/connection';
import { formPart } from '../device/formPart';
import { discardPhoto, keepPhoto, keptPhotoFile } from '../device/keptPhotos';
import { pictureCopies } from '../device/pictureCopies';
import { randomId } from '../device/randomId';
import { serverAddress } from '../device/serverAddress';
import { settingsStore } from '../device/settingsStore';
import { endedTokenStore, tokenStore } from '../device/tokenStore';
import type { PhoneParts } from './services';

export const thisPhone: PhoneParts = {
  openAdapter,
  httpDefaults: { baseURL: serverAddress },
  phoneTime: () => Date.now(),
  ticks: () => performance.now(),
  schedule: (task, delay) => {
    const timer = setTimeout(task, delay);
    return () => clearTimeout(timer);
  },
  settings: settingsStore,
  tokens: tokenStore,
  endedTokens: endedTokenStore,
  connection,
  randomId,
  photos: {
    toFormPart: photo => formPart(keptPhotoFile(photo)),
    discard: discardPhoto,
    // A copy that cannot be read must not hold up the records.
    keepCopy: name =>
      pictureCopies
        .find(name)
        .then(uri =>
          uri ? keepPhoto({ uri, name, type: 'image/png' }) : undefined,
        )
        .catch(() => undefined),
  },
};
