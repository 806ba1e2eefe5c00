import {SHOULD_AUTOBATCH} from '@reduxjs/toolkit';
import {newClientId} from '../../utils/newClientId';
import type {AppThunk} from '../state';
import {writePut} from './outboxSlice';
import {selectQueue} from './selectors';
import type {NewWrite} from './writes';

/**
 * The write is in the state at once. It is stored next, and sent after that. Screens hear
 * of it in the next task, so that the control that was pressed can be painted first.
 */
export const enqueue =
  (write: NewWrite): AppThunk =>
  (dispatch, getState) => {
    const now = new Date();
    // The clock places it after stored writes not yet read; the +1 survives a clock set back.
    const seq = Math.max(
      now.getTime(),
      (selectQueue(getState()).at(-1)?.seq ?? 0) + 1,
    );
    const put = writePut({
      ...write,
      client_id: newClientId(),
      seq,
      made_at: now.toISOString(),
      set_aside: false,
    });
    dispatch({...put, meta: {[SHOULD_AUTOBATCH]: true}});
  };
