import difference from 'lodash-es/difference.js';
import { dropCardImages } from '../../device/cardImage';
import { pictureCopies } from '../../device/pictureCopies';
import { isPassing, toServerError } from '../../sync/http';
import { RetryLoop } from '../../sync/retryLoop';
import { downloadPicture } from '../api/picturesApi';
import type { StoreThunk } from '../createStore';
import { selectPictureNames } from '../selectors';

/** Each run leaves on the phone the pictures of the user's groups, for use offline, and no others. */
export const pictureCopyLoop =
  (): StoreThunk<RetryLoop> =>
  (_dispatch, getState, { http, schedule }) => {
    const wanted = (): string[] => selectPictureNames(getState());

    const copy = async (name: string): Promise<void> => {
      try {
        await pictureCopies.keep(name, await downloadPicture(http, name));
      } catch (error) {
        // One that the server no longer has must not hold up the rest.
        if (isPassing(toServerError(error).status)) {
          throw error;
        }
      }
    };

    const work = async (): Promise<void> => {
      const names = wanted();
      const kept = await pictureCopies.names();
      for (const name of difference(kept, names)) {
        await pictureCopies.drop(name);
        await dropCardImages();
      }
      for (const name of difference(names, kept)) {
        if (wanted().includes(name)) {
          await copy(name);
        }
      }
    };
    // Letters stand in for a missing picture, so a failure needs no message.
    return new RetryLoop({
      work,
      report: () => {},
      rest: () => null,
      schedule,
    });
  };
