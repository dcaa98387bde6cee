import type { PhotoUpload } from '../../database/rows';
import { keepPhoto } from '../../device/keptPhotos';
import type { LocalFile } from '../../device/types';
import { pictureEdit } from '../../sync/photos';
import { photoTexts } from '../../texts/photo';
import type { StoreThunk } from '../createStore';
import { showToast } from '../slices/toast';
import { cancelPhoto, queuePhoto } from './queue';
import { saveAll } from './save';

/** What an editor's photo field asks for. */
export type PhotoChange = LocalFile | 'unchanged' | 'removed';

const removePhoto =
  (kind: PhotoUpload['kind'], id: string): StoreThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(cancelPhoto(id));
    const record = getState().replica.ledger[kind].get(id);
    if (record && ('crestUrl' in record ? record.crestUrl : record.photoUrl)) {
      dispatch(saveAll([pictureEdit({ ...record, kind }, null)]));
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
      await dispatch(removePhoto(kind, id));
    } else if (change !== 'unchanged') {
      await keepPhoto(change).then(
        kept => dispatch(queuePhoto(kind, id, kept)),
        () => dispatch(showToast({ tone: 'error', text: photoTexts.notKept })),
      );
    }
  };
