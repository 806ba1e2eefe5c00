import type {Order} from '@wfs/domain';
import type {PhotoSource} from '../../types/photos';
import {newClientId} from '../../utils/newClientId';
import type {AppThunk} from '../state';
import {photoDropped, photoKept, type KeptPhoto} from './photosSlice';
import {selectCanFinish, selectPhotoOf} from './selectors';

export const removePhoto =
  (photo: KeptPhoto): AppThunk =>
  (dispatch, _getState, {photoFiles}) => {
    dispatch(photoDropped(photo));
    // A file that stays behind costs space and nothing else.
    photoFiles.remove(photo.id).catch(() => {});
  };

/** Takes the place of a photo that is still held. Resolves to whether it could be kept. */
export const attachPhoto =
  (
    order: Pick<Order, 'id' | 'number'>,
    source: PhotoSource,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {photoFiles}) => {
    const id = newClientId();
    try {
      await photoFiles.keep(id, source);
    } catch {
      return false;
    }
    const earlier = selectPhotoOf(getState(), order.id);
    dispatch(
      photoKept({
        id,
        order_id: order.id,
        order_number: order.number,
        held: selectCanFinish(getState(), order.id),
      }),
    );
    if (earlier?.held) {
      dispatch(removePhoto(earlier));
    }
    return true;
  };
