import {isPassing, NO_CONNECTION, readReply, type ApiError} from '../api/http';
import {selectCan} from '../auth/profile';
import {mayBeBackOnline, pollDue} from '../connection/connectionSlice';
import {selectNextToSend} from '../outbox/selectors';
import type {SessionScope} from '../session/scope';
import {createTask} from '../session/task';
import {removePhoto} from './photos';
import {photoSent, type KeptPhoto} from './photosSlice';

/** Uploads photos one at a time, apart from the outbox, until each has a final answer. */
export function keepUploadingPhotos(scope: SessionScope): void {
  const {dispatch, getState, services, session} = scope;
  /** They take turns, so that one photo that keeps failing holds up no other. */
  const tries = new WeakMap<KeptPhoto, number>();
  const triesOf = (photo: KeptPhoto): number => tries.get(photo) ?? 0;

  function nextPhoto(): KeptPhoto | undefined {
    const state = getState();
    const [photo] = Object.values(state.photos.kept)
      .filter(({held}) => !held)
      .sort((a, b) => triesOf(a) - triesOf(b));
    // On a weak signal an upload would starve the outbox, so that goes first.
    return photo && selectCan(state, 'delivery') && !selectNextToSend(state)
      ? photo
      : undefined;
  }

  function upload({id, order_id}: KeptPhoto): Promise<ApiError | undefined> {
    return services.photoFiles
      .upload(id, {
        url: `${session.server}/orders/${order_id}/photos`,
        token: session.token,
      })
      .then(
        ({status, body}) => readReply(status, body, 'storage_path').error,
        () => NO_CONNECTION,
      );
  }

  const task = createTask(scope, async () => {
    const photo = nextPhoto();
    if (!photo) {
      return 'done';
    }
    tries.set(photo, triesOf(photo) + 1);
    const error = await upload(photo);
    if (!scope.isActive() || (error && isPassing(error))) {
      return 'retry';
    }
    if (error?.status === 401 || error?.status === 403) {
      // The poll ends the session or hides Driver, and the photo waits for their return.
      dispatch(pollDue());
      return 'retry';
    }
    if (error) {
      services.toast({
        level: 'error',
        title: `The photo of order ${photo.order_number} was not sent`,
        detail: error.message,
      });
    } else {
      dispatch(photoSent(photo));
    }
    dispatch(removePhoto(photo));
    return 'done';
  });

  scope.on(() => nextPhoto() !== undefined, task.run);
  scope.on(mayBeBackOnline, task.runNow);
}
