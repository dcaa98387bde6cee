import type { PhotoUpload } from '../../database/rows';
import { keepPhoto } from '../../device/keptPhotos';
import type { LocalFile } from '../../device/types';
import { photoTexts } from '../../texts/photo';
import type { StoreThunk } from '../createStore';
import { selectAthlete, selectTeam } from '../selectors';
import { showToast } from '../slices/toast';
import { cancelPhoto, queuePhoto } from './queue';
import { save } from './save';

/** What an editor's photo field asks for. */
export type PhotoChange = LocalFile | 'unchanged' | 'removed';

const removePhoto =
  (id: string): StoreThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(cancelPhoto(id));
    const team = selectTeam(getState(), id);
    const athlete = selectAthlete(getState(), id);
    if (team?.crestUrl) {
      dispatch(save('teams', { ...team, crestUrl: null }));
    } else if (athlete?.photoUrl) {
      dispatch(save('athletes', { ...athlete, photoUrl: null }));
    }
  };

/** Follows the save of a team or an athlete, which never waits for the picture. */
export const changePhoto =
  (
    kind: PhotoUpload['kind'],
    id: string,
    change: PhotoChange,
  ): StoreThunk<Promise<void>> =>
  async dispatch => {
    if (change === 'removed') {
      await dispatch(removePhoto(id));
    } else if (change !== 'unchanged') {
      await keepPhoto(change).then(
        kept => dispatch(queuePhoto(kind, id, kept)),
        () => dispatch(showToast({ tone: 'error', text: photoTexts.notKept })),
      );
    }
  };
