import type {AppThunk} from '../state';
import {kindOf} from './kinds';
import {writePut, writeRemoved} from './outboxSlice';
import type {Write} from './writes';

export const retryWrite = (write: Write): ReturnType<typeof writePut> =>
  writePut({...write, set_aside: false});

/** Settles like a refusal, so that later writes which built on this one go with it. */
export const discardWrite =
  (write: Write): AppThunk =>
  dispatch => {
    dispatch(
      kindOf(write).settle(write, {
        error: {status: 400, code: 'discarded', message: 'You discarded it.'},
      }),
    );
    dispatch(writeRemoved(write));
  };
